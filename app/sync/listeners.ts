import noop from 'lodash/noop';
import {
  type AnyRecord,
  COLLECTION_NAMES,
  type CollectionName,
  COLLECTIONS,
} from '../../core/records/collections';
import {TOMBSTONES} from '../../core/records/planMutations';
import type {RecordKey} from '../../core/records/writes';
import {MINUTE_MS, SECOND_MS} from '../../core/time/durations';
import type {Unsubscribe} from '../device/systemServices';
import {MAX_VERSION_SKEW, type RemoteDatabase, type VersionedDocument} from '../services/backend';
import type {ServerChange, ServerRecords} from './serverRecords';

/** Commits can land out of timestamp order, so the latest version becomes the cursor only after this long online. */
export const CURSOR_DELAY_MS = MINUTE_MS;
export const RESTART_DELAY_MS = 10 * SECOND_MS;

export type ListenedCollection = CollectionName | typeof TOMBSTONES;
type ChangeListener = (
  collection: ListenedCollection,
  changedKeys: RecordKey[],
  isCurrent: boolean,
) => void;
type ErrorListener = (collection: ListenedCollection) => void;

function convertToChange(
  collection: ListenedCollection,
  {data, version}: VersionedDocument,
): ServerChange {
  if (collection === TOMBSTONES) {
    return {...(data as RecordKey), record: undefined, version};
  }
  const record = data as AnyRecord;
  return {collection, id: record.id, record, version};
}

function startListener(
  database: RemoteDatabase,
  serverRecords: ServerRecords,
  collection: ListenedCollection,
  onChange: ChangeListener,
  onError: ErrorListener,
): Unsubscribe {
  let latestVersion = serverRecords.cursors[collection] ?? 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe = noop;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function saveCursor(version: number): void {
    // Without the new cursor, the next launch merely reads the same changes again.
    serverRecords.saveCursor(collection, version).catch(noop);
  }

  function applyDocuments(documents: VersionedDocument[], isCurrent: boolean): void {
    const changes = documents.map(document => convertToChange(collection, document));
    onChange(collection, serverRecords.applyChanges(changes), isCurrent);
    latestVersion = documents.reduce(
      (maxVersion, {version}) => Math.max(maxVersion, version),
      latestVersion,
    );
  }

  function handleCurrentDocuments(documents: VersionedDocument[]): void {
    applyDocuments(documents, true);
    const storedVersion = serverRecords.cursors[collection];
    if (latestVersion !== storedVersion) {
      saveCursor(Math.max(storedVersion ?? 0, latestVersion - MAX_VERSION_SKEW));
      setTimer(() => saveCursor(latestVersion), CURSOR_DELAY_MS);
    }
  }

  function listenFromCursor(): void {
    unsubscribe = database.listen(collection, serverRecords.cursors[collection], {
      onPage: documents => applyDocuments(documents, false),
      onCurrent: handleCurrentDocuments,
      onDisconnect: () => clearTimeout(timer),
      onError() {
        onError(collection);
        setTimer(listenFromCursor, RESTART_DELAY_MS);
      },
    });
  }

  listenFromCursor();
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Keeps `serverRecords` current, reading only what changed after each stored cursor. */
export function startListeners(
  database: RemoteDatabase,
  serverRecords: ServerRecords,
  onChange: ChangeListener,
  onError: ErrorListener,
): Unsubscribe {
  const collections: ListenedCollection[] = [
    ...COLLECTION_NAMES.filter(name => COLLECTIONS[name].sync === 'listener'),
    TOMBSTONES,
  ];
  const unsubscribes = collections.map(collection =>
    startListener(database, serverRecords, collection, onChange, onError),
  );
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
