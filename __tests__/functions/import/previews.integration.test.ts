import times from 'lodash/times';
import {saveFile} from '../../../functions/src/files/fileContent';
import {createImportModule} from '../../../functions/src/import/module';
import {readConnection} from '../../../functions/src/providers/connections';
import {startTestProviders} from '../../support/providers';
import {startTestBackend} from '../../support/testBackend';

async function setUpImport() {
  const providers = await startTestProviders();
  const backend = await startTestBackend([createImportModule], () => providers.services);
  const account = await backend.createAccount();
  return {
    providers,
    backend,
    account,
    async previewFile(text) {
      await saveFile(
        backend.services,
        {ownerId: account.ownerId, fileId: 'upload'},
        Buffer.from(text),
      );
      return (
        await account.request('POST', '/import-previews/file', {
          fileId: 'upload',
          fileName: 'a.csv',
          defaultCountry: 'GB',
        })
      ).body;
    },
    async previewAccount(provider, purpose = 'contacts') {
      const {id} = await providers.connectAccount(
        backend.services,
        account.ownerId,
        provider,
        purpose,
      );
      return {
        connectionId: id,
        ...(await account.request('POST', '/import-previews/account', {
          connectionId: id,
          defaultCountry: 'GB',
        })),
      };
    },
  };
}

const TWO_PAGE_FILE = `Name,Notes\n${times(100, index => `Person ${index},${'x'.repeat(10_000)}`).join('\n')}`;

test('a large preview arrives in pages that hold every contact once', async () => {
  const {account, previewFile} = await setUpImport();
  const {contacts, contentId} = await previewFile(TWO_PAGE_FILE);

  const secondPage = await account.request('GET', `/import-previews/${contentId}/pages/1`);

  expect([...contacts, ...secondPage.body].map(({name}) => name)).toEqual(
    times(100, index => `Person ${index}`),
  );
});

test("another user cannot read the owner's pages", async () => {
  const {backend, previewFile} = await setUpImport();
  const {contentId} = await previewFile(TWO_PAGE_FILE);
  const otherAccount = await backend.createAccount();

  expect((await otherAccount.request('GET', `/import-previews/${contentId}/pages/1`)).status).toBe(
    404,
  );
});

test('a refused file gives its cause', async () => {
  const {previewFile} = await setUpImport();

  expect(await previewFile('Name,Company\n"Maya,Acme')).toEqual({
    refusal: {code: 'unclosed_quote', rowNumber: 2},
  });
});

test('a Google account gives the contacts of every page', async () => {
  const {previewAccount} = await setUpImport();

  expect((await previewAccount('google')).body.contacts).toMatchObject([
    {
      name: 'Noor Haddad',
      phones: ['+14155550141'],
      tags: ['Book club'],
      importantDates: [
        {kind: 'birthday', year: null},
        {kind: 'anniversary', year: 2015},
      ],
    },
    {name: 'Maya Chen', notes: 'Prefers calls before ten.'},
    {name: 'Ondřej Novák'},
    {name: 'Luca Bianchi', validationErrors: [{field: 'phone'}]},
    {name: '', emails: ['studio@example.net']},
  ]);
});

test('a Microsoft account gives the contacts of every page and folder', async () => {
  const {previewAccount} = await setUpImport();

  expect((await previewAccount('microsoft')).body.contacts).toMatchObject([
    {
      name: 'Ingrid Solberg',
      phones: ['+442079460321'],
      notes: '',
      importantDates: [{year: 1981, month: 9, day: 3}],
    },
    {name: 'David Okafor'},
    {name: 'Chloé Martin'},
    {name: 'Kwame Mensah'},
    {name: 'Yuki Mori'},
  ]);
});

test('the connection is deleted once the account has been read', async () => {
  const {account, backend, previewAccount} = await setUpImport();

  const {connectionId} = await previewAccount('google');

  expect(await readConnection(backend.services, account.ownerId, connectionId)).toBeUndefined();
});

test('a rate-limited request is repeated', async () => {
  const {providers, previewAccount} = await setUpImport();
  providers.contactsApi.failureStatuses.push(429);

  expect((await previewAccount('microsoft')).body.contacts).toHaveLength(5);
});

test.each([
  [503, 'provider_unavailable'],
  [401, 'invalid_grant'],
])('status %s of the contacts API gives %s', async (status, expectedCode) => {
  const {providers, previewAccount} = await setUpImport();
  providers.contactsApi.failureStatuses.push(status);

  expect((await previewAccount('google')).body.code).toBe(expectedCode);
});

test('a calendar connection cannot be used to import', async () => {
  const {previewAccount} = await setUpImport();

  expect((await previewAccount('google', 'calendar')).body.code).toBe('invalid_grant');
});
