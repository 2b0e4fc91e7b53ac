import compact from 'lodash/compact';
import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import uniqWith from 'lodash/uniqWith';
import type {CalendarEvent} from '../calendar/types';
import type {Interaction} from '../interactions/types';
import {buildUpdateWrite, type Write} from '../records/writes';

/** The id that replaces each contact id. Null removes the reference. */
export type IdReplacements = Map<string, string | null>;

/** The collections with a `contactId` whose records outlive the contact. */
export const LINKED_COLLECTIONS = [
  'tasks',
  'exhibitors',
  'participants',
  'matches',
  'encounters',
] as const;

/** Returns the members of `ids` that are replaced, and their replacements. */
export function getIdChanges(
  ids: string[],
  replacements: IdReplacements,
): {removedIds: string[]; addedIds: string[]} {
  const removedIds = ids.filter(id => replacements.has(id));
  return {removedIds, addedIds: compact(removedIds.map(id => replacements.get(id)))};
}

/** Replaces the contact ids in the fields of `interaction` that its owner can write. */
export function buildInteractionReferenceWrites(
  interaction: Interaction,
  replacements: IdReplacements,
): Write[] {
  const linked = getIdChanges(interaction.contactIds, replacements);
  const dismissed = getIdChanges(interaction.dismissedContactIds, replacements);
  const speakerAssignments = mapValues(
    pickBy(interaction.speakerAssignments, id => replacements.has(id)),
    id => replacements.get(id) ?? null,
  );
  if ([linked.removedIds, dismissed.removedIds, speakerAssignments].every(isEmpty)) {
    return [];
  }
  const transforms = {
    arrayRemove: {contactIds: linked.removedIds, dismissedContactIds: dismissed.removedIds},
    arrayUnion: {contactIds: linked.addedIds, dismissedContactIds: dismissed.addedIds},
    mapEntries: {speakerAssignments},
  };
  return [buildUpdateWrite('interactions', interaction.id, {}, transforms)];
}

export function buildEventReferenceWrites(
  event: CalendarEvent,
  replacements: IdReplacements,
): Write[] {
  if (!event.attendees.some(({contactId}) => replacements.has(contactId ?? ''))) {
    return [];
  }
  const attendees = uniqWith(
    event.attendees.map(attendee => {
      const contactId = replacements.get(attendee.contactId ?? '');
      return contactId === undefined ? attendee : {...attendee, contactId};
    }),
    (a, b) => a.contactId !== null && a.contactId === b.contactId,
  );
  return [buildUpdateWrite('events', event.id, {attendees})];
}
