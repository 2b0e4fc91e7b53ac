import type {Firestore} from 'firebase-admin/firestore';
import intersection from 'lodash/intersection';
import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';
import {createAttendeeMatcher, listAttendeeContacts} from '../../../core/calendar/attendees';
import {findCallerIds} from '../../../core/integrations/callRecordings';
import type {
  Interaction,
  SuggestionReason,
  TranscriptSegment,
} from '../../../core/interactions/types';
import {getCollectionRef, queryRecords, readRecord} from '../platform/records';
import {loadConcurrentEvents} from './concurrentEvents';
import {findMentionedIds} from './mentionedContacts';

const MAX_SUGGESTION_COUNT = 6;

/** Returns the reason for suggesting each contact, by contact id, the strongest evidence first. */
export async function loadContactSuggestions(
  firestore: Firestore,
  interaction: Interaction,
  segments: TranscriptSegment[],
): Promise<Record<string, SuggestionReason>> {
  const {
    ownerId,
    kind,
    title,
    contactIds,
    dismissedContactIds,
    suggestedContactIds,
    suggestionReasons,
  } = interaction;
  const [user, contacts, events] = await Promise.all([
    readRecord(firestore, ownerId, 'users', ownerId),
    queryRecords(getCollectionRef(firestore, ownerId, 'contacts').where('deletedAt', '==', null)),
    loadConcurrentEvents(firestore, interaction),
  ]);
  const attendees = events.flatMap(event => event.attendees);
  const attendeeIds = listAttendeeContacts(
    attendees,
    createAttendeeMatcher(keyBy(contacts, 'id')),
  ).map(({id}) => id);
  const mentionedIds = findMentionedIds(segments, contacts, [...contactIds, ...attendeeIds]);
  const candidates: [SuggestionReason, string[]][] = [
    ['caller', suggestedContactIds.filter(id => suggestionReasons[id] === 'caller')],
    [
      'caller',
      kind === 'call' && title && user ? findCallerIds(title, contacts, user.phoneRegion) : [],
    ],
    ['attendee', intersection(mentionedIds, attendeeIds)],
    ['attendee', attendeeIds],
    ['mentioned', mentionedIds],
  ];
  const suggestions = candidates
    .flatMap(([reason, ids]) => ids.map(id => [id, reason] as const))
    .filter(([id]) => !contactIds.includes(id) && !dismissedContactIds.includes(id));
  return Object.fromEntries(uniqBy(suggestions, ([id]) => id).slice(0, MAX_SUGGESTION_COUNT));
}
