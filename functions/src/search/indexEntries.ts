import {createHash} from 'node:crypto';
import {gunzipSync, gzipSync} from 'node:zlib';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import differenceBy from 'lodash/differenceBy';
import {getCollectionPath} from '../../../core/records/collections';
import {formatRecordKey} from '../../../core/records/writes';
import {getSortKey} from '../../../core/search/ranking';
import type {SearchDocument, SearchedCollection, SearchGroup} from '../../../core/search/types';
import {readSourceDocuments} from './sourceDocuments';
import {listDocumentTerms} from './terms';

/** Firestore refuses a document whose index entries pass 40,000 or 8 MiB; the emulator does not. */
export const MAX_ENTRY_TERM_COUNT = 14_000;
const MAX_CONTENT_BYTES = 200_000;
const MAX_IN_FILTER_VALUE_COUNT = 30;

const ENTRY_COLLECTIONS: Record<SearchGroup, string> = {
  contacts: 'searchContacts',
  interactions: 'searchInteractions',
  notes: 'searchNotes',
  tasks: 'searchTasks',
  events: 'searchEvents',
};

export const GROUPS_BY_COLLECTION: Record<SearchedCollection, SearchGroup[]> = {
  contacts: ['contacts', 'notes'],
  interactions: ['interactions'],
  pings: ['notes'],
  tasks: ['tasks'],
  events: ['events'],
};

interface IndexEntry {
  /** `{collection}:{id}` of the indexed record. */
  sourceKey: string;
  terms: Record<string, true>;
  termCount: number;
  /** Whether the document's terms are spread over several entries. */
  isSplit: boolean;
  /** The gzipped `SearchDocument`, or null when it is too large and must be built again. */
  content: Buffer | null;
}

export interface EntryChange {
  ref: DocumentReference;
  /** Null deletes the entry. */
  entry: IndexEntry | null;
  termCount: number;
}

export function getEntriesRef(
  firestore: Firestore,
  ownerId: string,
  group: SearchGroup,
): CollectionReference {
  return firestore.collection(getCollectionPath(ownerId, ENTRY_COLLECTIONS[group]));
}

/** Returns the documents of `query` whose `field` has one of `values`. */
export async function queryByValues(
  query: Query,
  field: string,
  values: string[],
): Promise<QueryDocumentSnapshot[]> {
  const snapshots = await Promise.all(
    chunk(values, MAX_IN_FILTER_VALUE_COUNT).map(part => query.where(field, 'in', part).get()),
  );
  return snapshots.flatMap(({docs}) => docs);
}

/**
 * An entry's id starts with its sort key, because only the order by id needs no composite index
 * for each term. The content's hash follows, so an entry whose id exists is up to date.
 */
function buildEntryCreations(
  entriesRef: CollectionReference,
  document: SearchDocument,
): EntryChange[] {
  const json = JSON.stringify(document);
  const hash = createHash('sha256').update(json).digest('hex').slice(0, 12);
  const content = gzipSync(json);
  const termLists = chunk(listDocumentTerms(document), MAX_ENTRY_TERM_COUNT);
  return termLists.map((terms, index) => ({
    // `+` sorts before every character of a record id, so ids and sort keys have the same order.
    ref: entriesRef.doc([getSortKey(document), hash, index].join('+')),
    termCount: terms.length,
    entry: {
      sourceKey: formatRecordKey(document),
      terms: Object.fromEntries(terms.map(term => [term, true])),
      termCount: terms.length,
      isSplit: termLists.length > 1,
      content: content.length <= MAX_CONTENT_BYTES ? content : null,
    },
  }));
}

/** Returns the changes that make the index agree with the records `ids`, deletions first. */
export async function planEntryChanges(
  firestore: Firestore,
  ownerId: string,
  collection: SearchedCollection,
  ids: string[],
): Promise<EntryChange[]> {
  const sourceKeys = ids.map(id => formatRecordKey({collection, id}));
  const storedEntryLists = await Promise.all(
    GROUPS_BY_COLLECTION[collection].map(group =>
      queryByValues(
        getEntriesRef(firestore, ownerId, group).select('termCount'),
        'sourceKey',
        sourceKeys,
      ),
    ),
  );
  const deletions = storedEntryLists
    .flat()
    .map(snapshot => ({ref: snapshot.ref, entry: null, termCount: snapshot.get('termCount')}));
  const documents = await readSourceDocuments(firestore, ownerId, collection, ids);
  const creations = documents.flatMap(document =>
    buildEntryCreations(getEntriesRef(firestore, ownerId, document.group), document),
  );
  return [
    ...differenceBy(deletions, creations, ({ref}) => ref.path),
    ...differenceBy(creations, deletions, ({ref}) => ref.path),
  ];
}

/** `snapshot` needs the entry's `sourceKey` and `content`. */
export async function readEntryDocument(
  firestore: Firestore,
  ownerId: string,
  group: SearchGroup,
  snapshot: QueryDocumentSnapshot,
): Promise<SearchDocument | undefined> {
  const {sourceKey, content} = snapshot.data() as IndexEntry;
  if (content) {
    return JSON.parse(gunzipSync(content).toString());
  }
  const [collection, id] = sourceKey.split(':') as [SearchedCollection, string];
  const documents = await readSourceDocuments(firestore, ownerId, collection, [id]);
  return documents.find(document => document.group === group);
}

/** It creates nothing, so it is also safe while the whole account is being deleted. */
export async function deleteInteractionEntries(
  firestore: Firestore,
  ownerId: string,
  interactionId: string,
): Promise<void> {
  const changes = await planEntryChanges(firestore, ownerId, 'interactions', [interactionId]);
  await Promise.all(changes.filter(({entry}) => entry === null).map(({ref}) => ref.delete()));
}
