import {applyCorrections} from '../../../core/import/corrections';
import {getStorableFields} from '../../../core/import/storableFields';
import {buildImportedContact} from '../../support/importFactories';

test.each([
  ['020 7946 0018', ['+442079460018']],
  ['020 / 7946 0018', ['+442079460018']],
  ['\u202a+44\u00a020\u00a07946\u20110018\u202c', ['+442079460018']],
  ['020 7946 0018; 020 7946 0019', ['+442079460018', '+442079460019']],
  ['n/a', []],
])('the phone %j gives %j', (text, phones) => {
  expect(buildImportedContact({phones: [text]})).toMatchObject({phones, validationErrors: []});
});

test.each(['555-01', '4.47911E+11'])('the phone %s is a validation error', value => {
  expect(buildImportedContact({phones: [value]}).validationErrors).toEqual([
    {field: 'phone', value},
  ]);
});

test('an extension is kept in the notes', () => {
  expect(buildImportedContact({phones: ['020 7946 0018 ext. 12']})).toMatchObject({
    phones: ['+442079460018'],
    notes: 'Phone: 020 7946 0018 ext. 12',
  });
});

test.each([
  ['Maya Chen <maya@example.com>', ['maya@example.com']],
  ['mailto:maya@example.com', ['maya@example.com']],
  ["o'neil@example.com; b@münchen.de", ["o'neil@example.com", 'b@münchen.de']],
  ['maya chen@example.com', []],
])('the e-mail value %s gives %j', (text, expectedEmails) => {
  expect(buildImportedContact({emails: [text]}).emails).toEqual(expectedEmails);
});

test('a LinkedIn address is the profile link, and other addresses go to the notes', () => {
  expect(buildImportedContact({urls: ['example.com', 'linkedin.com/in/maya']})).toMatchObject({
    profileUrl: 'https://linkedin.com/in/maya',
    notes: 'Website: example.com',
  });
});

test('a title above the limit is kept whole in the notes', () => {
  const title = 'x'.repeat(201);

  expect(buildImportedContact({title})).toMatchObject({
    title: title.slice(1),
    notes: `Title: ${title}`,
  });
});

test('notes above the limit are a validation error', () => {
  expect(buildImportedContact({notes: ['x'.repeat(20_001)]}).validationErrors).toMatchObject([
    {field: 'notes'},
  ]);
});

test('applyCorrections replaces an invalid phone', () => {
  const contact = buildImportedContact({phones: ['555-01'], notes: ['Likes tea']});

  expect(applyCorrections(contact, [{field: 'phone', value: '020 7946 0018'}], 'GB')).toEqual({
    ...contact,
    phones: ['+442079460018'],
    validationErrors: [],
  });
});

test('getStorableFields moves an invalid phone to the notes', () => {
  expect(getStorableFields(buildImportedContact({phones: ['555-01']}))).toMatchObject({
    phones: [],
    notes: 'Phone: 555-01',
  });
});

test('getStorableFields lower-cases e-mail addresses', () => {
  expect(getStorableFields(buildImportedContact({emails: ['Maya@Example.com']})).emails).toEqual([
    'maya@example.com',
  ]);
});
