import {mergeNotes} from '../../../core/records/mergeNotes';

test.each([
  ['takes the edit as it is without a concurrent change', 'a\nb', 'b\n\na', 'a\nb', 'b\n\na'],
  ['keeps the lines that each writer added', null, 'mine', 'theirs', 'theirs\nmine'],
  ['removes the lines that each writer removed', 'a\nb\nc', 'b\nc', 'a\nb', 'b'],
  ['keeps both versions of a line', 'a', 'a1', 'a2', 'a2\na1'],
  ['changes nothing when the edit has been applied', 'a', 'a1', 'a2\na1', 'a2\na1'],
])('mergeNotes %s', (_description, baseNotes, editedNotes, storedNotes, expectedNotes) => {
  expect(mergeNotes(baseNotes, editedNotes, storedNotes)).toBe(expectedNotes);
});
