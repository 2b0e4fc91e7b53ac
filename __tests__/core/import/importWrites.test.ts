import times from 'lodash/times';
import {splitIntoBatches} from '../../../core/import/batches';
import {deriveImportId} from '../../../core/import/importIds';
import {
  buildImportBatchWrites,
  buildImportStartWrites,
  createContactImport,
} from '../../../core/import/importWrites';
import {createRowMatcher} from '../../../core/import/matchRows';
import {createImportPlanner, getDefaultAction} from '../../../core/import/planImport';
import {buildUndoBatchWrites} from '../../../core/import/undoWrites';
import {buildSetWrite, buildUpdateWrite} from '../../../core/records/writes';
import {
  applyToRecords,
  buildContact,
  buildRecords,
  buildTask,
  NOW,
  OWNER_ID,
} from '../../support/factories';
import {buildImportedContact} from '../../support/importFactories';

const BIRTHDAY = {kind: 'birthday', label: null, month: 2, day: 14, year: null};
const PHONE = '+442079460018';
const MAYA = buildContact({
  id: 'maya',
  emails: ['maya@example.com'],
  phones: [PHONE],
  company: 'Northwind',
  profileUrl: 'https://linkedin.com/in/maya',
});

function matchRows(records, rawContacts) {
  const matcher = createRowMatcher();
  Object.values(records.contacts).forEach(matcher.addContact);
  return rawContacts
    .map(buildImportedContact)
    .map((contact, index) => ({index, contact, duplicate: matcher.matchRow(contact, index)}));
}

function planEntries(rows, {tags = [], existingTags = [], getAction = getDefaultAction} = {}) {
  const planner = createImportPlanner(tags, existingTags);
  rows.forEach(row => planner.addRow(row, getAction(row)));
  return planner.listEntries();
}

function applyEntries(records, entries) {
  const contactImport = createContactImport({
    id: deriveImportId('file', records.imports),
    source: 'csv',
    totalCount: entries.length,
    createdAt: NOW,
  });
  return applyToRecords(records, [
    ...buildImportStartWrites(OWNER_ID, contactImport),
    ...buildImportBatchWrites(records, OWNER_ID, contactImport, {index: 0, entries, isLast: true}),
  ]);
}

function importRows(records, rawContacts, options) {
  return applyEntries(records, planEntries(matchRows(records, rawContacts), options));
}

function undoImport(records) {
  return applyToRecords(records, buildUndoBatchWrites(records, Object.values(records.imports)[0]));
}

describe('matching', () => {
  test.each([
    ['email', {name: 'M. Chen', emails: ['MAYA@example.com']}],
    ['phone', {phones: ['020 7946 0018']}],
    ['nameAndCompany', {company: 'Northwind'}],
    ['profileUrl', {urls: ['https://www.linkedin.com/in/maya/']}],
    ['name', {}],
  ])('finds an existing contact by %s', (reason, raw) => {
    expect(matchRows(buildRecords({contacts: [MAYA]}), [raw])[0].duplicate).toMatchObject({
      target: 'maya',
      reason,
    });
  });

  test('does not match a namesake with other details', () => {
    expect(
      matchRows(buildRecords({contacts: [MAYA]}), [{company: 'Kumo'}])[0].duplicate,
    ).toBeNull();
  });

  test('follows a chain of rows to the first', () => {
    const rows = matchRows(buildRecords({}), [
      {emails: ['a@example.com']},
      {emails: ['a@example.com'], phones: [PHONE]},
      {phones: [PHONE]},
    ]);

    expect(rows.map(({duplicate}) => duplicate?.target)).toEqual([undefined, 0, 0]);
  });
});

describe('importing', () => {
  const colleagues = [
    {name: 'Ana Silva', phones: [PHONE]},
    {name: 'Tom Berg', phones: [PHONE], title: 'CTO'},
  ];

  test('a merge adds what is missing and replaces nothing', () => {
    const {contacts} = importRows(buildRecords({contacts: [MAYA]}), [
      {emails: ['maya@example.com'], company: 'Kumo', title: 'CTO'},
    ]);

    expect(contacts).toEqual({maya: {...MAYA, title: 'CTO'}});
  });

  test('rows of one person become one contact', () => {
    const {contacts} = importRows(buildRecords({}), [
      {phones: [PHONE]},
      {phones: [PHONE], title: 'CTO'},
    ]);

    expect(Object.values(contacts)).toMatchObject([
      {phones: [PHONE], title: 'CTO', source: 'import'},
    ]);
  });

  test('people who share a phone stay separate by default', () => {
    expect(Object.values(importRows(buildRecords({}), colleagues).contacts)).toMatchObject([
      {name: 'Ana Silva'},
      {name: 'Tom Berg'},
    ]);
  });

  test('importing the same rows again changes no contact', () => {
    const records = importRows(buildRecords({}), colleagues);

    expect(importRows(records, colleagues).contacts).toEqual(records.contacts);
  });

  test('the same file three times, with Skip, gives each contact once', () => {
    const rows = [
      {name: 'Ana'},
      {name: '', company: 'Kumo'},
      {name: '', phones: [PHONE]},
      {name: 'Sam', phones: ['555-01']},
    ];
    const options = {getAction: ({duplicate}) => (duplicate ? 'skip' : 'create')};

    const {contacts} = times(3).reduce(
      records => importRows(records, rows, options),
      buildRecords({}),
    );

    expect(Object.values(contacts).map(({name}) => name)).toEqual([
      'Ana',
      'Kumo',
      '+44 20 7946 0018',
      'Sam',
    ]);
  });

  test('the same rows get the same ids on two phones', () => {
    expect(Object.keys(importRows(buildRecords({}), colleagues).contacts)).toEqual(
      Object.keys(importRows(buildRecords({}), colleagues).contacts),
    );
  });

  test('tags take the spelling of existing tags', () => {
    const {contacts} = importRows(buildRecords({}), [{tags: ['CLIENT']}], {
      tags: ['fair'],
      existingTags: ['client'],
    });

    expect(Object.values(contacts)[0].tags).toEqual(['fair', 'client']);
  });

  test('a row whose duplicate has been deleted since the preview is created', () => {
    const entries = planEntries(matchRows(buildRecords({contacts: [MAYA]}), [{phones: [PHONE]}]));

    expect(Object.values(applyEntries(buildRecords({}), entries).contacts)).toMatchObject([
      {name: 'Maya Chen'},
    ]);
  });

  test('photos make batches smaller', () => {
    const photoUri = `data:image/jpeg;base64,${'A'.repeat(200_000)}`;
    const entries = planEntries(
      matchRows(
        buildRecords({}),
        times(3, index => ({name: `Person ${index}`, photoUri})),
      ),
    );

    expect(splitIntoBatches(entries).map(({length}) => length)).toEqual([2, 1]);
  });
});

describe('Undo', () => {
  const records = importRows(buildRecords({}), [
    {importantDates: [BIRTHDAY], photoUri: 'data:image/jpeg;base64,/9j/'},
  ]);
  const [contactId] = Object.keys(records.contacts);

  test('removes an unchanged contact with its dates, its photo and the Feed row', () => {
    expect({...undoImport(records), imports: {}}).toEqual(buildRecords({}));
  });

  test.each([
    ['an edit', buildUpdateWrite('contacts', contactId, {notes: 'Likes tea'})],
    ['a circle', buildUpdateWrite('contacts', contactId, {circle: 1})],
    [
      'a new date',
      buildSetWrite('importantDates', {...BIRTHDAY, id: 'date', contactId, kind: 'anniversary'}),
    ],
    ['a task', buildSetWrite('tasks', buildTask({contactId}))],
  ])('keeps a contact with %s', (_change, write) => {
    expect(Object.keys(undoImport(applyToRecords(records, [write])).contacts)).toEqual([contactId]);
  });

  test('keeps a contact that the import only merged into', () => {
    const mergedRecords = importRows(buildRecords({contacts: [MAYA]}), [
      {phones: [PHONE], title: 'CTO'},
    ]);

    expect(Object.keys(undoImport(mergedRecords).contacts)).toEqual(['maya']);
  });
});
