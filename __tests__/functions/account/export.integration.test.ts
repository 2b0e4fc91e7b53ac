import times from 'lodash/times';
import {COLLECTION_NAMES} from '../../../core/records/collections';
import {createAccountModule} from '../../../functions/src/account/module';
import {parseContactFile} from '../../../functions/src/import/parseContactFile';
import {getTranscriptRef} from '../../../functions/src/interactions/interactionRefs';
import {PNG_DATA_URI} from '../../support/cardFactory';
import {buildContact, buildInteraction, NOW} from '../../support/factories';
import {startTestBackend} from '../../support/testBackend';

async function createAccount(records = {}) {
  const backend = await startTestBackend([createAccountModule]);
  const account = await backend.createAccount();
  await account.saveRecords(records);
  return {...account, backend};
}

async function downloadPages(account, format, cursor?) {
  const {body} = await account.request('POST', '/account/export', {format, cursor});
  return [
    Buffer.from(body.base64, 'base64'),
    ...(body.nextCursor ? await downloadPages(account, format, body.nextCursor) : []),
  ];
}

async function downloadFile(account, format) {
  return Buffer.concat(await downloadPages(account, format));
}

test('the JSON export has every collection', async () => {
  const account = await createAccount();

  const exportedData = JSON.parse(await downloadFile(account, 'json'));

  expect(Object.keys(exportedData)).toEqual(['format', 'version', ...COLLECTION_NAMES]);
});

test("the JSON export has a transcript with the owner's corrections", async () => {
  const account = await createAccount({
    interactions: [buildInteraction({id: 'coffee', segmentCorrections: {0: 'Hello Zoë'}})],
  });
  await getTranscriptRef(account.backend.services.firestore, {
    ownerId: account.ownerId,
    interactionId: 'coffee',
  }).add({
    index: 0,
    segments: [{speaker: 'A', startMs: 0, text: 'Hello so we'}],
  });

  const {interactions} = JSON.parse(await downloadFile(account, 'json'));

  expect(interactions[0].transcript).toEqual([{speaker: 'A', startMs: 0, text: 'Hello Zoë'}]);
});

test("the JSON export has none of another account's records", async () => {
  const {backend} = await createAccount({contacts: [buildContact()]});
  const otherAccount = await backend.createAccount();

  const exportedData = JSON.parse(await downloadFile(otherAccount, 'json'));

  expect(exportedData).toMatchObject({users: [{id: otherAccount.ownerId}], contacts: []});
});

test('a collection of several query batches is exported completely', async () => {
  const ids = times(251, index => `contact${1000 + index}`);
  const account = await createAccount({contacts: ids.map(id => buildContact({id}))});

  const {contacts} = JSON.parse(await downloadFile(account, 'json'));

  expect(contacts.map(({id}) => id)).toEqual(ids);
});

test.each([5, 6])(
  '%i photos of 650 KB make two pages that join into one JSON file',
  async photoCount => {
    const ids = times(photoCount, index => `photo${index}`);
    const account = await createAccount({
      photos: ids.map(id => ({id, dataUri: 'a'.repeat(650_000)})),
    });

    const [firstPage, secondPage] = await downloadPages(account, 'json');

    expect(JSON.parse(Buffer.concat([firstPage, secondPage])).photos.map(({id}) => id)).toEqual(
      ids,
    );
  },
);

test('the vCard export embeds photos', async () => {
  const account = await createAccount({
    contacts: [buildContact({photoUrl: 'photos/maya'})],
    photos: [{id: 'maya', dataUri: PNG_DATA_URI}],
  });

  expect(String(await downloadFile(account, 'vcf'))).toContain('PHOTO;ENCODING=b;TYPE=PNG:iVBOR');
});

describe.each(['vcf', 'csv'])('the %s export', format => {
  test('leaves out deleted contacts', async () => {
    const account = await createAccount({
      contacts: [buildContact({name: 'Maya'}), buildContact({name: 'Jonas', deletedAt: NOW})],
    });

    const names = String(await downloadFile(account, format)).match(/Maya|Jonas/g);

    expect(new Set(names)).toEqual(new Set(['Maya']));
  });

  test('imports again unchanged', async () => {
    const fields = {
      name: 'Zoë van Dijk',
      emails: ['zoe@example.com', 'zoe@work.example'],
      phones: ['+442079460958', '+14155550132'],
      company: 'Dijk, Berg & Co',
      title: 'Partner',
      tags: ['client', 'climbing'],
      notes: '- Likes "flat whites"\n- Two kids',
    };
    const birthday = {kind: 'birthday', month: 2, day: 29, year: null};
    const account = await createAccount({
      contacts: [buildContact({id: 'zoe', ...fields})],
      importantDates: [{id: 'birthday', contactId: 'zoe', label: null, ...birthday}],
    });

    const {contacts} = await parseContactFile({
      fileBytes: await downloadFile(account, format),
      fileName: `contacts.${format}`,
      defaultCountry: 'DE',
    });

    expect(contacts).toMatchObject([{...fields, importantDates: [birthday]}]);
  });
});
