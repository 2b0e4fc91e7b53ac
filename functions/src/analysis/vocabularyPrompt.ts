import type {Firestore} from 'firebase-admin/firestore';
import compact from 'lodash/compact';
import type {Interaction} from '../../../core/interactions/types';
import {getCollectionRef, queryRecords, readRecord} from '../platform/records';

/** Whisper keeps only the end of a long prompt, so the linked contacts' names come last. */
export async function loadVocabularyPrompt(
  firestore: Firestore,
  {ownerId, contactIds}: Interaction,
): Promise<string> {
  const terms = await queryRecords(getCollectionRef(firestore, ownerId, 'vocabularyTerms'));
  const contacts = await Promise.all(
    contactIds.map(id => readRecord(firestore, ownerId, 'contacts', id)),
  );
  return [...terms.map(({term}) => term), ...compact(contacts).map(({name}) => name)].join(', ');
}
