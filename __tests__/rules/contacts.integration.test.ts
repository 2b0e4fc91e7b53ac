import {buildEnrichment, buildImportantDate} from '../support/contactFactories';
import {PHOTO_DATA_URI} from '../support/device/contactServices';
import {buildContact, buildPing, OWNER_ID} from '../support/factories';
import {connectAs, describeCollectionRules} from '../support/rules';
import {MAX_PHOTO_DATA_URI_LENGTH} from '../../core/contacts/photos';

describeCollectionRules('contacts', {
  record: buildContact(),
  validUpdate: {circle: 1, cadenceDays: 45, photoUrl: 'photos/portrait', deletedAt: 1, purgeAt: 2},
  refusedFields: {
    ownerId: 'other',
    name: 'x'.repeat(201),
    circle: 6,
    cadenceDays: 0,
    photoUrl: 'https://example.com/photo.jpg',
    purgeAt: 'never',
  },
});

describeCollectionRules('pings', {
  record: buildPing(),
  validUpdate: {contactId: 'david', note: 'Coffee'},
  refusedFields: {channel: 'fax', note: 'x'.repeat(2001)},
});

describeCollectionRules('importantDates', {
  record: buildImportantDate(),
  validUpdate: {year: 1988},
  refusedFields: {kind: 'holiday', month: 13, day: 0},
});

describeCollectionRules('enrichments', {
  record: buildEnrichment(),
  validUpdate: {dimensions: {skills: ['Pricing']}},
  refusedFields: {contactId: 'david', dimensions: {salary: 1}},
});

describeCollectionRules('photos', {
  record: {id: 'portrait', dataUri: PHOTO_DATA_URI},
  refusedFields: {dataUri: 'data:image/svg+xml;base64,AAAA'},
});

test.each([
  [MAX_PHOTO_DATA_URI_LENGTH, 'allowed'],
  [MAX_PHOTO_DATA_URI_LENGTH + 1, 'denied'],
])('a photo of %d characters is %s', async (length, expectedOutcome) => {
  const photo = {id: 'portrait', dataUri: PHOTO_DATA_URI.padEnd(length, 'A')};

  expect(await connectAs(OWNER_ID).set('users/owner/photos/portrait', photo)).toBe(expectedOutcome);
});
