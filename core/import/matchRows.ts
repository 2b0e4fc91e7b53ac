import {
  createDuplicateIndex,
  type DuplicateReason,
  type IdentityFields,
} from '../contacts/duplicates';
import {hasFallbackName} from '../contacts/names';
import type {Contact} from '../contacts/types';
import {splitQuery} from '../text/normalizeText';
import type {ImportedContact} from './types';

/** Bounds the second lookup, so that matching stays linear. */
const MAX_NAMESAKE_COUNT = 10;

/** An existing contact's id, or the index of an earlier row. */
export type MergeTarget = string | number;

export interface RowDuplicate {
  target: MergeTarget;
  reason: DuplicateReason;
  /** The name of the contact or row that matched. */
  name: string;
  /** Whether the two look like different people who share a switchboard, a landline or a site. */
  isSharedValue: boolean;
}

export interface RowMatcher {
  addContact(contact: Contact): void;
  /** Call it for each row in order, after adding the contacts. */
  matchRow(row: ImportedContact, rowIndex: number): RowDuplicate | null;
}

type Candidate = IdentityFields & {name: string};

/** `Maya` and `Chen, Maya` both agree with `Maya Chen`; `Tom Chen` does not. */
export function haveConflictingNames(a: Candidate, b: Candidate): boolean {
  if (a.name === b.name || hasFallbackName(a) || hasFallbackName(b)) {
    return false;
  }
  const [shorterName, longerName] = [a, b]
    .map(({name}) => splitQuery(name.replace(/[.,]/g, ' ')))
    .sort((x, y) => x.length - y.length);
  return !shorterName.every(word => longerName.includes(word));
}

/** Finds each row's duplicate among the existing contacts and the earlier rows. */
export function createRowMatcher(): RowMatcher {
  const index = createDuplicateIndex<Candidate>();
  const targets = new Map<Candidate, MergeTarget>();
  const candidatesByName = new Map<string, Candidate[]>();

  function addCandidate(candidate: Candidate, target: MergeTarget): void {
    index.addItem(candidate);
    targets.set(candidate, target);
    const namesakes = candidatesByName.get(candidate.name) ?? [];
    if (namesakes.length < MAX_NAMESAKE_COUNT) {
      candidatesByName.set(candidate.name, [...namesakes, candidate]);
    }
  }

  function findDuplicate(row: ImportedContact): RowDuplicate | null {
    const earliest = index.findDuplicate(row);
    if (!earliest) {
      return null;
    }
    // Among several people who share a value, the one with the row's name is its duplicate.
    const {item, reason} =
      (earliest.item.name !== row.name &&
        createDuplicateIndex(candidatesByName.get(row.name)).findDuplicate(row)) ||
      earliest;
    return {
      target: targets.get(item) as MergeTarget,
      reason,
      name: item.name,
      isSharedValue:
        (reason === 'phone' || reason === 'profileUrl') && haveConflictingNames(item, row),
    };
  }

  return {
    addContact: contact => addCandidate(contact, contact.id),
    matchRow(row, rowIndex) {
      const duplicate = findDuplicate(row);
      addCandidate(row, duplicate && !duplicate.isSharedValue ? duplicate.target : rowIndex);
      return duplicate;
    },
  };
}
