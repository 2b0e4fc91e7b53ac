import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';
import type {AnyRecord} from './collections';
import {mergeNotes} from './mergeNotes';
import type {UpdateWrite, Write} from './writes';

function applyUpdate(record: AnyRecord, write: UpdateWrite): AnyRecord {
  const result: Record<string, unknown> = {...record, ...write.fields};
  if (write.baseNotes !== undefined && 'notes' in record) {
    result.notes = mergeNotes(write.baseNotes, result.notes as string | null, record.notes);
  }
  for (const [field, values] of Object.entries(write.arrayRemove ?? {})) {
    result[field] = difference(result[field] as string[], values);
  }
  for (const [field, values] of Object.entries(write.arrayUnion ?? {})) {
    result[field] = union(result[field] as string[], values);
  }
  for (const [field, value] of Object.entries(write.maximum ?? {})) {
    result[field] = Math.max((result[field] as number | null) ?? value, value);
  }
  for (const [field, entries] of Object.entries(write.mapEntries ?? {})) {
    result[field] = pickBy({...(result[field] as object), ...entries}, value => value !== null);
  }
  return result as unknown as AnyRecord;
}

function applyWrite(record: AnyRecord | undefined, write: Write): AnyRecord | undefined {
  switch (write.type) {
    case 'create':
      return record ?? write.record;
    case 'set':
      return write.record;
    case 'update':
      return record && applyUpdate(record, write);
    case 'delete':
      return undefined;
  }
}

/** Returns `record` after `writes`, which all address it. `undefined` is a missing record. */
export function applyWrites(record: AnyRecord | undefined, writes: Write[]): AnyRecord | undefined {
  return writes.reduce(applyWrite, record);
}

/** Returns the fields of `next` whose values differ from those of `previous`. */
export function getChangedFields<Source extends object>(
  previous: Source,
  next: Partial<Source>,
): Partial<Source> {
  return pickBy(
    next,
    (value, field) => !isEqual(value, previous[field as keyof Source]),
  ) as Partial<Source>;
}
