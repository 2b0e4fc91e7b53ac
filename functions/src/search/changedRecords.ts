import {FieldPath, type Firestore, type Timestamp} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';
import {getCollectionPath} from '../../../core/records/collections';
import {TOMBSTONES} from '../../../core/records/planMutations';
import {formatRecordKey, type RecordKey} from '../../../core/records/writes';
import {SEARCHED_COLLECTIONS, type SourceKey} from '../../../core/search/types';

const MAX_IN_FILTER_VALUE_COUNT = 30;

/** The collections whose changes affect the index, with the number of changes read at a time. */
const PAGE_SIZES = {
  contacts: 500,
  enrichments: 500,
  interactions: 50,
  pings: 500,
  tasks: 500,
  events: 500,
  [TOMBSTONES]: 500,
};

type WatchedCollection = keyof typeof PAGE_SIZES;
export const WATCHED_COLLECTIONS = Object.keys(PAGE_SIZES) as WatchedCollection[];

/** The last indexed change of each collection. The documents of one commit share `updatedAt`. */
export type ChangeCursors = Partial<Record<WatchedCollection, [updatedAt: Timestamp, id?: string]>>;

interface ChangePage<Key> {
  keys: Key[];
  /** Only the cursors that have advanced. */
  cursors: ChangeCursors;
  hasMore: boolean;
}

async function readCollectionChanges(
  firestore: Firestore,
  ownerId: string,
  collection: WatchedCollection,
  {[collection]: cursor}: ChangeCursors,
): Promise<ChangePage<RecordKey>> {
  const query = firestore
    .collection(getCollectionPath(ownerId, collection))
    .orderBy('updatedAt')
    .orderBy(FieldPath.documentId())
    .select('updatedAt', 'collection', 'id')
    .limit(PAGE_SIZES[collection]);
  const {docs} = await (cursor ? query.startAfter(...cursor) : query).get();
  const lastDocument = docs.at(-1);
  return {
    keys: docs.map(snapshot => ({
      collection: collection === TOMBSTONES ? snapshot.get('collection') : collection,
      id: snapshot.get('id'),
    })),
    cursors: lastDocument ? {[collection]: [lastDocument.get('updatedAt'), lastDocument.id]} : {},
    hasMore: docs.length === PAGE_SIZES[collection],
  };
}

async function listPingIds(
  firestore: Firestore,
  ownerId: string,
  contactIds: string[],
): Promise<string[]> {
  const query = firestore.collection(getCollectionPath(ownerId, 'pings')).select();
  const snapshots = await Promise.all(
    chunk(contactIds, MAX_IN_FILTER_VALUE_COUNT).map(ids =>
      query.where('contactId', 'in', ids).get(),
    ),
  );
  return snapshots.flatMap(({docs}) => docs.map(({id}) => id));
}

/** An enrichment is part of its contact's document, and a ping is hidden with its contact. */
async function listAffectedKeys(
  firestore: Firestore,
  ownerId: string,
  changedKeys: RecordKey[],
): Promise<SourceKey[]> {
  const contactIds = changedKeys
    .filter(({collection}) => collection === 'contacts')
    .map(({id}) => id);
  const pingIds = await listPingIds(firestore, ownerId, contactIds);
  const keys: RecordKey[] = [
    ...changedKeys.map(({collection, id}) => ({
      collection: collection === 'enrichments' ? 'contacts' : collection,
      id,
    })),
    ...pingIds.map(id => ({collection: 'pings' as const, id})),
  ];
  return uniqBy(keys, formatRecordKey).filter((key): key is SourceKey =>
    SEARCHED_COLLECTIONS.some(name => name === key.collection),
  );
}

/** Returns the next records whose index entries may be out of date. */
export async function readChangedRecords(
  firestore: Firestore,
  ownerId: string,
  cursors: ChangeCursors,
): Promise<ChangePage<SourceKey>> {
  const pages = await Promise.all(
    WATCHED_COLLECTIONS.map(name => readCollectionChanges(firestore, ownerId, name, cursors)),
  );
  return {
    keys: await listAffectedKeys(
      firestore,
      ownerId,
      pages.flatMap(page => page.keys),
    ),
    cursors: Object.assign({}, ...pages.map(page => page.cursors)),
    hasMore: pages.some(page => page.hasMore),
  };
}
