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
import type {RemoteDatabase, VersionedDocument} from '../services/backend';
import type {ServerChange, ServerRecords} from './serverRecords';

/** Commits can land out of timestamp order, so a cursor is stored only after this long online. */
export const CURSOR_DELAY_MS = MINUTE_MS;
export const RESTART_DELAY_MS = 10 * SECOND_MS;

export type ListenedCollection = CollectionName | typeof TOMBSTONES;
type ChangeListener = (collection: ListenedCollection, changedKeys: RecordKey[]) => void;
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

  function handleDocuments(documents: VersionedDocument[]): void {
    onChange(
      collection,
      serverRecords.applyChanges(documents.map(document => convertToChange(collection, document))),
    );
    const storedVersion = serverRecords.cursors[collection];
    latestVersion = documents.reduce(
      (maxVersion, {version}) => Math.max(maxVersion, version),
      latestVersion,
    );
    if (latestVersion !== storedVersion) {
      saveCursor(storedVersion ?? 0);
      setTimer(() => saveCursor(latestVersion), CURSOR_DELAY_MS);
    }
  }

  function subscribe(): void {
    unsubscribe = database.listen(collection, serverRecords.cursors[collection] ?? 0, {
      onCurrent: handleDocuments,
      onDisconnect: () => clearTimeout(timer),
      onError() {
        onError(collection);
        setTimer(subscribe, RESTART_DELAY_MS);
      },
    });
  }

  subscribe();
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
