import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import type {VocabularyTerm} from '../interactions/types';
import {deriveId} from '../records/ids';
import {buildCreateWrite, type Write} from '../records/writes';

export const MAX_TERM_COUNT = 200;
export const MAX_TERM_LENGTH = 60;

/** A comma between digits belongs to its term, as in `1,3-butadiene`. */
const TERM_SEPARATOR = /[\r\n\t;；，、]|,(?!\d)/;
const LIST_MARKER = /^(?:[-–*•]|\d+[.)])\s+/;
const ENCLOSING_QUOTES = /^["“](.*)["”]$/;

export interface VocabularyAddition {
  addedTerms: string[];
  duplicateTerms: string[];
  /** Longer than `MAX_TERM_LENGTH`. */
  oversizedTerms: string[];
  /** Beyond `MAX_TERM_COUNT`. */
  overflowTerms: string[];
}

function getTermKey(term: string): string {
  return term.toLowerCase();
}

function splitTerms(text: string): string[] {
  const terms = text
    .normalize('NFC')
    .split(TERM_SEPARATOR)
    .map(term => term.replace(/\s+/g, ' ').trim())
    .map(term => term.replace(LIST_MARKER, '').replace(ENCLOSING_QUOTES, '$1'));
  return uniqBy(terms.filter(Boolean), getTermKey);
}

/** Sorts the terms of a typed or pasted list by whether they can be added to `storedTerms`. */
export function planVocabularyAddition(
  text: string,
  storedTerms: VocabularyTerm[],
): VocabularyAddition {
  const storedKeys = new Set(storedTerms.map(({term}) => getTermKey(term)));
  const [duplicateTerms, newTerms] = partition(splitTerms(text), term =>
    storedKeys.has(getTermKey(term)),
  );
  const [oversizedTerms, validTerms] = partition(newTerms, term => term.length > MAX_TERM_LENGTH);
  const freeCount = Math.max(0, MAX_TERM_COUNT - storedTerms.length);
  return {
    addedTerms: validTerms.slice(0, freeCount),
    duplicateTerms,
    oversizedTerms,
    overflowTerms: validTerms.slice(freeCount),
  };
}

/** A term's id follows from its text, so two phones cannot add it twice. */
export function buildVocabularyWrites(
  ownerId: string,
  terms: string[],
  createdAt: number,
): Write[] {
  return terms.map(term =>
    buildCreateWrite('vocabularyTerms', {
      id: deriveId('term', getTermKey(term)),
      ownerId,
      term,
      createdAt,
    }),
  );
}
