import isPlainObject from 'lodash/isPlainObject';
import type {AnyRecord, CollectionName} from '../../core/records/collections';
import {formatRecordKey, type RecordKey} from '../../core/records/writes';
import type {VersionedDocument} from '../services/backend';
import type {PersistedCache} from './persistedCache';

/** Few enough rows for a fast launch, and small enough to rewrite one after each change. */
const BUCKETS_PER_COLLECTION = 128;

type Bucket = Record<string, VersionedDocument<AnyRecord>>;

/** A new version of a record, or its deletion when `record` is undefined. */
export interface ServerChange extends RecordKey {
  record: AnyRecord | undefined;
  version: number;
}

/** The phone's persisted copy of the server's records, with the cursor of each listener. */
export interface ServerRecords {
  getRecord(key: RecordKey): AnyRecord | undefined;
  forEachRecord(callback: (collection: CollectionName, record: AnyRecord) => void): void;
  /** Applies the changes that are newer than the stored versions, and returns them. */
  applyChanges(changes: ServerChange[]): ServerChange[];
  /** Persists the changed rows. */
  flush(): Promise<void>;
  /** Has an entry for each collection that has been read completely once. */
  cursors: Readonly<Record<string, number>>;
  saveCursor(collection: string, version: number): Promise<void>;
}

function getBucketKey({collection, id}: RecordKey): string {
  let checksum = 0;
  for (const character of id.slice(-4)) {
    checksum = checksum * 31 + character.charCodeAt(0);
  }
  return `${collection}/${checksum % BUCKETS_PER_COLLECTION}`;
}

function isValidBucket(bucket: Bucket): boolean {
  return isPlainObject(bucket) && Object.keys(bucket).every(id => bucket[id]?.data?.id === id);
}

export async function loadServerRecords(cache: PersistedCache): Promise<ServerRecords> {
  const bucketTable = cache.getTable<Bucket>('records');
  const cursorTable = cache.getTable<number>('cursors');
  const [{rows: buckets, damagedKeys}, {rows: cursors}] = await Promise.all([
    bucketTable.readAll(isValidBucket),
    cursorTable.readAll(cursor => Number.isInteger(cursor) && cursor >= 0),
  ]);
  if (damagedKeys.length > 0) {
    await cursorTable.clear();
    await bucketTable.clear();
    return loadServerRecords(cache);
  }
  const changedBucketKeys = new Set<string>();
  /** A page of the first read can arrive after the tombstone of one of its records. */
  const deletionVersions = new Map<string, number>();
  let lastFlush = Promise.resolve();

  function applyChange(change: ServerChange): boolean {
    const {id, record, version} = change;
    const bucketKey = getBucketKey(change);
    const bucket = (buckets[bucketKey] ??= {});
    if (!record) {
      deletionVersions.set(formatRecordKey(change), version);
    }
    if (version <= (bucket[id]?.version ?? deletionVersions.get(formatRecordKey(change)) ?? -1)) {
      return false;
    }
    if (record) {
      bucket[id] = {data: record, version};
    } else {
      delete bucket[id];
    }
    changedBucketKeys.add(bucketKey);
    return true;
  }

  async function writeChangedBuckets(): Promise<void> {
    const bucketKeys = [...changedBucketKeys];
    if (bucketKeys.length === 0) {
      return;
    }
    changedBucketKeys.clear();
    try {
      await bucketTable.write(Object.fromEntries(bucketKeys.map(key => [key, buckets[key]])));
    } catch (error) {
      bucketKeys.forEach(key => changedBucketKeys.add(key));
      throw error;
    }
  }

  function flushBuckets(): Promise<void> {
    lastFlush = lastFlush.then(writeChangedBuckets, writeChangedBuckets);
    return lastFlush;
  }

  return {
    cursors,
    flush: flushBuckets,
    getRecord: key => buckets[getBucketKey(key)]?.[key.id]?.data,
    forEachRecord(callback) {
      for (const [bucketKey, bucket] of Object.entries(buckets)) {
        const collection = bucketKey.split('/')[0] as CollectionName;
        Object.values(bucket).forEach(({data}) => callback(collection, data));
      }
    },
    applyChanges: changes => changes.filter(applyChange),
    async saveCursor(collection, version) {
      await flushBuckets();
      await cursorTable.write({[collection]: version});
      cursors[collection] = version;
    },
  };
}
