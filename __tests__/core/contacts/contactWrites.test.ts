import {buildFormValues, buildFormWrites} from '../../../core/contacts/contactForm';
import {buildMergeFieldWrites} from '../../../core/contacts/mergeFields';
import {buildTagWrites} from '../../../core/contacts/tags';
import {buildImportantDate} from '../../support/contactFactories';
import {applyToRecords, buildContact, buildRecords} from '../../support/factories';

const MAYA = buildContact({
  id: 'maya',
  company: 'Northwind',
  emails: ['maya@example.com'],
  tags: ['client'],
  notes: 'Climbs.',
});

function applyToContact(contact, writes) {
  return applyToRecords(buildRecords({contacts: [contact]}), writes).contacts[contact.id];
}

test.each([
  [{company: 'Northwind', emails: ['a@example.com']}, 'Northwind'],
  [{emails: ['a@example.com'], phones: ['+442079460500']}, 'a@example.com'],
  [{phones: ['+442079460500']}, '+44 20 7946 0500'],
])('a contact without a name and with %j is named %j', (fields, expectedName) => {
  expect(buildContact({name: '', ...fields}).name).toBe(expectedName);
});

describe('buildMergeFieldWrites', () => {
  const incoming = {
    name: 'M. Chen',
    company: 'Tessel',
    title: 'VP',
    tags: ['Client', 'vip'],
    notes: 'Vegan.',
  };

  test('adds values and replaces none', () => {
    expect(applyToContact(MAYA, buildMergeFieldWrites(MAYA, incoming))).toEqual({
      ...MAYA,
      title: 'VP',
      tags: ['client', 'vip'],
      notes: 'Climbs.\n\nVegan.',
    });
  });

  test('returns no writes for the same values again', () => {
    const merged = applyToContact(MAYA, buildMergeFieldWrites(MAYA, incoming));

    expect(buildMergeFieldWrites(merged, incoming)).toEqual([]);
  });

  test('replaces a fallback name', () => {
    const contact = buildContact({name: '', phones: ['+442079460500']});

    expect(applyToContact(contact, buildMergeFieldWrites(contact, incoming)).name).toBe('M. Chen');
  });

  test('adds the year to a date that had none', () => {
    const date = buildImportantDate({id: 'birthday'});

    const writes = buildMergeFieldWrites(MAYA, {importantDates: [{...date, year: 1988}]}, [date]);

    expect(writes).toMatchObject([{type: 'update', id: 'birthday', fields: {year: 1988}}]);
  });
});

describe('buildFormWrites', () => {
  test('keeps what another device changed while the form was open', () => {
    const values = {...buildFormValues(MAYA, []), emails: [{value: 'new@example.com'}]};
    const changedElsewhere = {...MAYA, title: 'VP', emails: [...MAYA.emails, 'work@example.com']};

    expect(applyToContact(changedElsewhere, buildFormWrites(MAYA, [], values))).toMatchObject({
      title: 'VP',
      emails: ['work@example.com', 'new@example.com'],
    });
  });

  test('deletes a removed date and a removed photo', () => {
    const contact = {...MAYA, photoUrl: 'photos/portrait'};
    const values = {...buildFormValues(contact, []), photoChange: {dataUri: null}};

    const writes = buildFormWrites(contact, [buildImportantDate({id: 'birthday'})], values);

    expect(writes.filter(({type}) => type === 'delete')).toMatchObject([
      {id: 'birthday'},
      {id: 'portrait'},
    ]);
  });
});

test.each([
  [['Client'], ['client'], ['Client']],
  [['CLIENT', 'vip'], [], ['client', 'vip']],
  [[], ['client'], []],
])('adding the tags %j and removing %j leaves %j', (addedTags, removedTags, expectedTags) => {
  const writes = buildTagWrites([MAYA], addedTags, removedTags);

  expect(applyToContact(MAYA, writes).tags).toEqual(expectedTags);
});
