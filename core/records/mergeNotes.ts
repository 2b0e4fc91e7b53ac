import difference from 'lodash/difference';
import type {AccountRecords} from './collections';
import type {Write} from './writes';

type Notes = string | null;

function splitLines(notes: Notes): string[] {
  return notes ? notes.split('\n') : [];
}

/**
 * Applies the edit from `baseNotes` to `editedNotes` to `storedNotes`. After a concurrent change,
 * the edit's new lines are appended, so a line that both writers changed is kept in both versions.
 */
export function mergeNotes(baseNotes: Notes, editedNotes: Notes, storedNotes: Notes): Notes {
  if (storedNotes === baseNotes || storedNotes === editedNotes) {
    return editedNotes;
  }
  const [baseLines, editedLines, storedLines] = [baseNotes, editedNotes, storedNotes].map(
    splitLines,
  );
  const removedLines = difference(baseLines, editedLines, ['']);
  const addedLines = difference(editedLines, baseLines, storedLines, ['']);
  return [...difference(storedLines, removedLines), ...addedLines].join('\n');
}

/** Gives each update of `notes` that has no `baseNotes` the current notes of its record. */
export function addBaseNotes(records: AccountRecords, writes: Write[]): Write[] {
  return writes.map(write => {
    const record = records[write.collection][write.id];
    return write.type === 'update' && 'notes' in write.fields && record && 'notes' in record
      ? {baseNotes: record.notes, ...write}
      : write;
  });
}
