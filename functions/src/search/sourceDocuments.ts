import type {Firestore} from 'firebase-admin/firestore';
import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import pMap from 'p-map';
import type {CollectionName, RecordTypes} from '../../../core/records/collections';
import {
  buildContactDocuments,
  buildEventDocuments,
  buildInteractionDocuments,
  buildPingDocuments,
  buildTaskDocuments,
} from '../../../core/search/documents';
import type {SearchDocument, SearchedCollection} from '../../../core/search/types';
import {readTranscript} from '../interactions/interactionRefs';
import {getRecordRef} from '../platform/records';

const TRANSCRIPT_CONCURRENCY = 10;

/** Builds the search documents of the records `ids`, as they are stored now. */
export async function readSourceDocuments(
  firestore: Firestore,
  ownerId: string,
  collection: SearchedCollection,
  ids: string[],
): Promise<SearchDocument[]> {
  async function readRecords<Name extends CollectionName>(
    name: Name,
    recordIds: string[] = ids,
  ): Promise<RecordTypes[Name][]> {
    const refs = [...new Set(recordIds)].map(id => getRecordRef(firestore, ownerId, name, id));
    const snapshots = refs.length > 0 ? await firestore.getAll(...refs) : [];
    return compact(snapshots.map(snapshot => snapshot.data() as RecordTypes[Name] | undefined));
  }

  switch (collection) {
    case 'contacts': {
      const [contacts, enrichments] = await Promise.all([
        readRecords('contacts'),
        readRecords('enrichments'),
      ]);
      const enrichmentsById = keyBy(enrichments, 'id');
      return contacts.flatMap(contact =>
        buildContactDocuments(contact, enrichmentsById[contact.id]),
      );
    }
    case 'interactions': {
      const documentLists = await pMap(
        await readRecords('interactions'),
        async interaction =>
          buildInteractionDocuments(
            interaction,
            await readTranscript(firestore, {ownerId, interactionId: interaction.id}),
          ),
        {concurrency: TRANSCRIPT_CONCURRENCY},
      );
      return documentLists.flat();
    }
    case 'pings': {
      const pings = await readRecords('pings');
      const contacts = await readRecords(
        'contacts',
        pings.map(({contactId}) => contactId),
      );
      const mergeTargets = await readRecords(
        'contacts',
        compact(contacts.map(({mergedIntoId}) => mergedIntoId)),
      );
      const contactsById = keyBy([...contacts, ...mergeTargets], 'id');
      return pings.flatMap(ping => buildPingDocuments(ping, contactsById));
    }
    case 'tasks':
      return (await readRecords('tasks')).flatMap(buildTaskDocuments);
    case 'events':
      return (await readRecords('events')).flatMap(buildEventDocuments);
  }
}
