import {findMentionedIds} from '../../../functions/src/analysis/mentionedContacts';
import {buildContact} from '../../support/factories';

const NAMES = [
  'Will Turner',
  'Mark Olsen',
  'April Diaz',
  'Zoë Martin',
  'Maya Chen',
  'Maya Patel',
  'Ольга Петрова',
  '田中 太郎',
];

function findMentionedNames(text: string, linkedNames: string[] = []) {
  const contacts = NAMES.map(name => buildContact({id: name, name}));
  return findMentionedIds([{speaker: '', startMs: 0, text}], contacts, linkedNames);
}

test.each([
  ['I will mark it.', []],
  ['Will you come? Mark the date.', []],
  ['We launch in April.', []],
  ['I met Zoe Smith.', []],
  ['I spoke to Mark about it.', ['Mark Olsen']],
  ['Will said yes.', ['Will Turner']],
  ['i had lunch with zoe', ['Zoë Martin']],
  ['Maya called.', ['Maya Chen', 'Maya Patel']],
  ['Maya Patel called, and Maya was happy.', ['Maya Patel']],
  ['Я позвоню Ольге.', ['Ольга Петрова']],
  ['田中さんに連絡します。', ['田中 太郎']],
])('"%s" mentions %j', (text, expectedNames) => {
  expect(findMentionedNames(text)).toEqual(expectedNames);
});

test("a linked contact's first name does not suggest a namesake", () => {
  expect(findMentionedNames('Thanks, Maya.', ['Maya Chen'])).toEqual([]);
});
