import type {AnyRecord, CollectionName, RecordTypes} from './collections';

type KeysOfType<Source, Value> = {
  [Key in keyof Source]-?: NonNullable<Source[Key]> extends Value ? Key : never;
}[keyof Source];

/** Changes that are merged with the stored value, so concurrent edits on two devices both apply. */
export interface FieldTransforms<Source> {
  arrayUnion?: Partial<Pick<Source, KeysOfType<Source, string[]>>>;
  arrayRemove?: Partial<Pick<Source, KeysOfType<Source, string[]>>>;
  /** Keeps the larger of the stored and the given number. */
  maximum?: Partial<Record<KeysOfType<Source, number>, number>>;
  /** Sets single keys of a map field; `null` removes the key. */
  mapEntries?: Partial<
    Record<KeysOfType<Source, Record<string, string>>, Record<string, string | null>>
  >;
  /** The `notes` that the writer edited. Lines that another writer has added since are kept. */
  baseNotes?: string | null;
}

export interface RecordKey {
  collection: CollectionName;
  id: string;
}

export interface UpdateWrite extends RecordKey {
  type: 'update';
  fields: Record<string, unknown>;
  arrayUnion?: Record<string, string[]>;
  arrayRemove?: Record<string, string[]>;
  maximum?: Record<string, number>;
  mapEntries?: Record<string, Record<string, string | null>>;
  baseNotes?: string | null;
}

/** A JSON-serializable, idempotent change to one record. */
export type Write =
  | (RecordKey & {type: 'create' | 'set'; record: AnyRecord})
  | UpdateWrite
  | (RecordKey & {type: 'delete'});

/** Stores `record` unless its id already exists. */
export function buildCreateWrite<Name extends CollectionName>(
  collection: Name,
  record: RecordTypes[Name],
): Write {
  return {type: 'create', collection, id: record.id, record};
}

/** Stores `record` without a read, replacing any record with its id. */
export function buildSetWrite<Name extends CollectionName>(
  collection: Name,
  record: RecordTypes[Name],
): Write {
  return {type: 'set', collection, id: record.id, record};
}

/** Changes only the given fields. Has no effect when the record has been deleted. */
export function buildUpdateWrite<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: Partial<RecordTypes[Name]>,
  transforms: FieldTransforms<RecordTypes[Name]> = {},
): Write {
  return {type: 'update', collection, id, fields, ...transforms} as UpdateWrite;
}

export function buildDeleteWrite(collection: CollectionName, id: string): Write {
  return {type: 'delete', collection, id};
}

export function formatRecordKey({collection, id}: RecordKey): string {
  return `${collection}:${id}`;
}
