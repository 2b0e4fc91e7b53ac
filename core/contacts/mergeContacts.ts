import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import unionWith from 'lodash/unionWith';
import type {AccountRecords} from '../records/collections';
import {buildDeleteWrite, buildSetWrite, buildUpdateWrite, type Write} from '../records/writes';
import {appendNotes, buildMergeFieldWrites, canMergeFields} from './mergeFields';
import {hasFallbackName} from './names';
import {buildEventReferenceWrites, buildInteractionReferenceWrites} from './references';
import {buildTouchWrites} from './touches';
import type {Contact, Enrichment, ProfileDimensions} from './types';

/** Returns the notes of `source`, and a line with its values that `target` has no room for. */
function getTransferredNotes(target: Contact, source: Contact): string {
  const hasTwoNames = !hasFallbackName(target) && !hasFallbackName(source);
  const conflictingValues = (['name', 'title', 'company', 'profileUrl'] as const)
    .filter(field => (field === 'name' ? hasTwoNames : target[field]))
    .map(field => source[field] !== target[field] && source[field]);
  return appendNotes(source.notes, compact(conflictingValues).join(' · '));
}

/** Whether the merged contact stays within `CONTACT_LIMITS`. */
export function canMergeContacts(target: Contact, source: Contact): boolean {
  return canMergeFields(target, {...source, notes: getTransferredNotes(target, source)});
}

/** The later capture wins for single values, and lists are joined. */
function mergeEnrichments(a: Enrichment, b: Enrichment): Enrichment {
  const [earlier, later] = sortBy([a, b], 'capturedAt');
  const dimensions = mapValues({...earlier.dimensions, ...later.dimensions}, (value, key) => {
    const earlierValue = earlier.dimensions[key as keyof ProfileDimensions];
    return Array.isArray(value) && Array.isArray(earlierValue)
      ? unionWith<unknown>(value, earlierValue, isEqual)
      : value;
  }) as Enrichment['dimensions'];
  const roleChanges = unionWith(earlier.roleChanges, later.roleChanges, isEqual);
  return {...later, dimensions, roleChanges};
}

function buildEnrichmentWrites(
  records: AccountRecords,
  targetId: string,
  sourceId: string,
): Write[] {
  const {[targetId]: target, [sourceId]: source} = records.enrichments;
  if (!source) {
    return [];
  }
  const enrichment = target ? mergeEnrichments(target, source) : source;
  return [
    buildSetWrite('enrichments', {...enrichment, id: targetId, contactId: targetId}),
    buildDeleteWrite('enrichments', sourceId),
  ];
}

function buildHistoryWrites(records: AccountRecords, targetId: string, sourceId: string): Write[] {
  const replacements = new Map([[sourceId, targetId]]);
  return [
    ...(['pings', 'tasks'] as const).flatMap(collection =>
      Object.values<{id: string; contactId: string | null}>(records[collection])
        .filter(({contactId}) => contactId === sourceId)
        .map(({id}) => buildUpdateWrite(collection, id, {contactId: targetId})),
    ),
    ...Object.values(records.interactions).flatMap(interaction =>
      buildInteractionReferenceWrites(interaction, replacements),
    ),
    ...Object.values(records.events)
      .filter(({calendarAccountId}) => calendarAccountId === null)
      .flatMap(event => buildEventReferenceWrites(event, replacements)),
  ];
}

/** Returns the part of a merge that changes contacts. Those that redirect to `source` follow it. */
export function buildContactPairWrites(
  target: Contact,
  source: Contact,
  contacts: Contact[],
  now: number,
): Write[] {
  const isPhotoMoved = target.photoUrl === null;
  return [
    ...buildMergeFieldWrites(target, {...source, notes: getTransferredNotes(target, source)}),
    buildUpdateWrite('contacts', target.id, {
      createdAt: Math.min(target.createdAt, source.createdAt),
      ...(isPhotoMoved && {photoUrl: source.photoUrl}),
    }),
    ...(source.lastTouchAt === null ? [] : buildTouchWrites([target.id], source.lastTouchAt)),
    buildUpdateWrite('contacts', source.id, {
      mergedIntoId: target.id,
      deletedAt: now,
      purgeAt: now,
      ...(isPhotoMoved && {photoUrl: null}),
    }),
    ...contacts
      .filter(({mergedIntoId}) => mergedIntoId === source.id)
      .map(({id}) => buildUpdateWrite('contacts', id, {mergedIntoId: target.id})),
  ];
}

/**
 * Moves the fields and history of `source` to `target`. `source` stays as a redirect, and its
 * `purgeAt` makes the server replace the references that only the server can write.
 */
export function buildContactMergeWrites(
  records: AccountRecords,
  target: Contact,
  source: Contact,
  now: number,
): Write[] {
  const dates = Object.values(records.importantDates);
  const sourceDates = dates.filter(({contactId}) => contactId === source.id);
  const targetDates = dates.filter(({contactId}) => contactId === target.id);
  return [
    ...buildContactPairWrites(target, source, Object.values(records.contacts), now),
    ...buildMergeFieldWrites(target, {importantDates: sourceDates}, targetDates),
    ...sourceDates.map(({id}) => buildDeleteWrite('importantDates', id)),
    ...buildEnrichmentWrites(records, target.id, source.id),
    ...buildHistoryWrites(records, target.id, source.id),
  ];
}
