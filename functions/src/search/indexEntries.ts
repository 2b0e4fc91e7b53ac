import {createHash} from 'node:crypto';
import {gunzipSync, gzipSync} from 'node:zlib';
import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  type Firestore,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import differenceBy from 'lodash/differenceBy';
import {getCollectionPath, getRecordPath} from '../../../core/records/collections';
import {formatRecordKey} from '../../../core/records/writes';
import {getSortKey} from '../../../core/search/ranking';
import type {
  SearchDocument,
  SearchedCollection,
  SearchGroup,
  SourceKey,
} from '../../../core/search/types';
import {getInteractionRef} from '../interactions/interactionRefs';
import {readSourceDocuments} from './sourceDocuments';
import {listDocumentTerms} from './terms';

/** Firestore refuses a document whose index entries pass 40,000 or 8 MiB; the emulator does not. */
export const MAX_ENTRY_TERM_COUNT = 14_000;
const MAX_CONTENT_BYTES = 200_000;

const MANIFESTS = 'searchManifests';
const ENTRY_COLLECTIONS: Record<SearchGroup, string> = {
  contacts: 'searchContacts',
  interactions: 'searchInteractions',
  notes: 'searchNotes',
  tasks: 'searchTasks',
  events: 'searchEvents',
};

interface IndexEntry {
  source: SourceKey;
  terms: Record<string, true>;
  /** Whether the document's terms are spread over several entries. */
  isSplit: boolean;
  /** The gzipped `SearchDocument`, or null when it is too large and must be built again. */
  content: Buffer | null;
}

export interface EntryChange {
  ref: DocumentReference;
  manifestRef: DocumentReference;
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

/** Lists the entries of one record, as their term counts by path. */
function getManifestRef(firestore: Firestore, ownerId: string, key: SourceKey): DocumentReference {
  return firestore.doc(getRecordPath(ownerId, MANIFESTS, formatRecordKey(key)));
}

/**
 * An entry's id starts with its sort key, because only the order by id needs no composite index
 * for each term. The content's hash follows, so an entry whose id exists is up to date.
 */
function buildEntryCreations(
  firestore: Firestore,
  ownerId: string,
  document: SearchDocument,
): EntryChange[] {
  const json = JSON.stringify(document);
  const hash = createHash('sha256').update(json).digest('hex').slice(0, 12);
  const content = gzipSync(json);
  const termLists = chunk(listDocumentTerms(document), MAX_ENTRY_TERM_COUNT);
  return termLists.map((terms, index) => ({
    // `+` sorts before every character of a record id, so ids and sort keys have the same order.
    ref: getEntriesRef(firestore, ownerId, document.group).doc(
      [getSortKey(document), hash, index].join('+'),
    ),
    manifestRef: getManifestRef(firestore, ownerId, document),
    termCount: terms.length,
    entry: {
      source: {collection: document.collection, id: document.id},
      terms: Object.fromEntries(terms.map(term => [term, true])),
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
  const manifests = await firestore.getAll(
    ...ids.map(id => getManifestRef(firestore, ownerId, {collection, id})),
  );
  const deletions = manifests.flatMap(manifest =>
    Object.entries<number>(manifest.get('termCounts') ?? {}).map(([path, termCount]) => ({
      ref: firestore.doc(path),
      manifestRef: manifest.ref,
      termCount,
      entry: null,
    })),
  );
  const documents = await readSourceDocuments(firestore, ownerId, collection, ids);
  const creations = documents.flatMap(document =>
    buildEntryCreations(firestore, ownerId, document),
  );
  return [
    ...differenceBy(deletions, creations, ({ref}) => ref.path),
    ...differenceBy(creations, deletions, ({ref}) => ref.path),
  ];
}

export function stageEntryChange(
  batch: WriteBatch,
  {ref, manifestRef, entry, termCount}: EntryChange,
): void {
  if (entry) {
    batch.set(ref, entry);
  } else {
    batch.delete(ref);
  }
  batch.set(
    manifestRef,
    {termCounts: {[ref.path]: entry ? termCount : FieldValue.delete()}},
    {merge: true},
  );
}

/** `snapshot` needs the entry's `source` and `content`. */
export async function readEntryDocument(
  firestore: Firestore,
  ownerId: string,
  group: SearchGroup,
  snapshot: QueryDocumentSnapshot,
): Promise<SearchDocument | undefined> {
  const {source, content} = snapshot.data() as IndexEntry;
  if (content) {
    return JSON.parse(gunzipSync(content).toString());
  }
  const documents = await readSourceDocuments(firestore, ownerId, source.collection, [source.id]);
  return documents.find(document => document.group === group);
}

/** It creates nothing, so it is also safe while the whole account is being deleted. */
export async function deleteInteractionEntries(
  firestore: Firestore,
  ownerId: string,
  interactionId: string,
): Promise<void> {
  const manifestRef = getManifestRef(firestore, ownerId, {
    collection: 'interactions',
    id: interactionId,
  });
  await firestore.runTransaction(async transaction => {
    const manifest = await transaction.get(manifestRef);
    // An upload's id follows from its content, so the id can be in use again before this runs.
    const interaction = await transaction.get(
      getInteractionRef(firestore, {ownerId, interactionId}),
    );
    if (manifest.exists && !interaction.exists) {
      // Each entry is a commit of its own, because together they can pass a commit's size limit.
      await Promise.all(
        Object.keys(manifest.get('termCounts')).map(path => firestore.doc(path).delete()),
      );
      transaction.delete(manifestRef);
    }
  });
}
