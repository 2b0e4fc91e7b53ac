import type {Firestore} from 'firebase-admin/firestore';
import type {
  Interaction,
  SuggestionReason,
  TranscriptSegment,
} from '../../../core/interactions/types';
import {normalizeText} from '../../../core/text/normalizeText';
import {getCollectionRef, queryRecords} from '../platform/records';

/** Returns the reason for suggesting each contact, by contact id. */
export async function loadContactSuggestions(
  firestore: Firestore,
  interaction: Interaction,
  segments: TranscriptSegment[],
): Promise<Record<string, SuggestionReason>> {
  const words = new Set(segments.flatMap(({text}) => normalizeText(text).match(/\p{L}+/gu) ?? []));
  const contacts = await queryRecords(
    getCollectionRef(firestore, interaction.ownerId, 'contacts').where('deletedAt', '==', null),
  );
  const mentionedContacts = contacts.filter(({name}) =>
    words.has(normalizeText(name).split(' ')[0]),
  );
  return Object.fromEntries(mentionedContacts.slice(0, 5).map(({id}) => [id, 'mentioned']));
}
