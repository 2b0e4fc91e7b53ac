import times from 'lodash/times';
import {buildImportBatchWrites, createContactImport} from '../../../core/import/importWrites';
import {createImportPlanner} from '../../../core/import/planImport';
import {applyToRecords, buildContact, buildRecords, NOW} from '../../support/factories';
import {buildImportedContact} from '../../support/importFactories';

/** Merges each of `rawContacts` into a contact with `fields`, and returns all contacts. */
function mergeRows(fields, rawContacts) {
  const records = buildRecords({contacts: [buildContact({id: 'maya', ...fields})]});
  const planner = createImportPlanner([], [], 'en');
  rawContacts.forEach((rawContact, index) =>
    planner.addRow(
      {index, contact: buildImportedContact(rawContact), duplicate: {target: 'maya'}},
      'merge',
    ),
  );
  const contactImport = createContactImport({
    id: 'file',
    source: 'csv',
    totalCount: 1,
    createdAt: NOW,
  });
  const batch = {index: 0, entries: planner.listEntries(), isLast: true};
  return Object.values(
    applyToRecords(records, buildImportBatchWrites(records, 'owner', contactImport, batch))
      .contacts,
  );
}

test('a row becomes a new contact when its duplicate has no room for its e-mail address', () => {
  const emails = times(50, index => `maya${index}@example.com`);

  expect(mergeRows({emails}, [{emails: ['new@example.com']}])).toMatchObject([
    {emails},
    {emails: ['new@example.com']},
  ]);
});

test('two rows stay apart when one contact has no room for both of their notes', () => {
  const notes = ['a'.repeat(15_000), 'b'.repeat(15_000)];

  const contacts = mergeRows(
    {},
    notes.map(text => ({notes: [text]})),
  );

  expect(contacts.map(contact => contact.notes)).toEqual(notes);
});
