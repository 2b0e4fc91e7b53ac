import mapValues from 'lodash/mapValues';
import {saveFile} from '../../../functions/src/files/fileContent';
import {getPageKey} from '../../../functions/src/import/previewPages';
import {startProxiedBackend} from '../../faults/server/outsideServices';
import {buildEvent} from '../../support/calendar';
import {buildCard} from '../../support/cardFactory';
import {OWNER_ENDPOINTS, PUBLIC_ENDPOINTS} from '../../support/endpoints';
import {buildContact, buildInteraction} from '../../support/factories';

const PRIVATE_NAME = 'Confidential';

/** The status that another account gets with the owner's `ids`, and the body of its request. */
const REQUESTS: Record<string, [expectedStatus: number, buildBody?: (ids) => object]> = {
  'PUT /uploads/:fileId/chunks/:chunkIndex': [404, () => ({base64: 'AAAA'})],
  'POST /uploads/:fileId/complete': [404],
  'POST /interactions/:interactionId/submit': [404],
  'POST /interactions/:interactionId/retry': [404],
  'POST /interactions/:interactionId/reprocess': [404],
  'GET /interactions/:interactionId/audio/:chunkIndex': [404],
  'POST /push-tokens': [400, ({ownerId}) => ({ownerId})],
  'POST /push-tokens/revoke': [400, ({ownerId}) => ({token: ownerId})],
  'GET /email-verification': [200],
  'POST /email-verification': [200],
  'POST /search': [200, () => ({query: 'confid'})],
  'POST /providers/authorizations': [200, () => ({provider: 'google', purpose: 'contacts'})],
  'POST /providers/connections': [400, ({consent}) => consent],
  'POST /import-previews/file': [404, ({fileId}) => ({fileId, fileName: '', defaultCountry: ''})],
  'POST /import-previews/account': [
    409,
    ({contactsConnectionId}) => ({connectionId: contactsConnectionId, defaultCountry: ''}),
  ],
  'GET /import-previews/:contentId/pages/:pageIndex': [404],
  'POST /calendar/accounts': [404, ({accountId}) => ({connectionId: accountId})],
  'POST /calendar/accounts/:accountId/sync': [404, () => ({selectedCalendarIds: []})],
  'DELETE /calendar/accounts/:accountId': [200],
  'POST /card/slug': [404],
  'POST /pairing-codes': [200, () => ({channel: 'extension'})],
  'DELETE /channel-links/:linkId': [200],
  'POST /events/:eventId/ranking': [404],
  'POST /events/:eventId/lists/:list/preview': [404, ({fileId}) => ({fileId})],
  'POST /events/:eventId/lists/:list': [404, ({fileId}) => ({fileId})],
  'DELETE /events/:eventId/lists/:list': [404],
  'GET /unsubscribe/:list/:token': [404],
  'POST /unsubscribe/:list/:token': [404],
  'GET /open': [400],
  'GET /providers/callback': [302],
  'GET /c/:slug': [404],
  'GET /c/:slug/contact.vcf': [404],
  'GET /c/:slug/photo': [404],
  'GET /webhooks/:channel': [403],
  'POST /webhooks/:channel': [401],
  'POST /extension/pair': [400, ({ownerId}) => ({code: ownerId, browserName: 'Chrome'})],
  'POST /extension/profiles': [403],
  'POST /account/export': [200, () => ({format: 'csv'})],
  // These come last, because they create the caller's own file and delete its own account.
  'PUT /uploads/:fileId': [200, () => ({byteCount: 1, sha256: '0'.repeat(64)})],
  'POST /account/deletion': [200],
};

/** Stores a record for each kind of id that an endpoint takes, and returns the ids. */
async function fillAccount(
  {backend: {services}, providers},
  {ownerId, saveRecords, readRecord, request},
) {
  await saveRecords({
    contacts: [buildContact({name: PRIVATE_NAME})],
    interactions: [buildInteraction({id: 'coffee', status: 'failed', audioKey: 'coffee.aac'})],
    events: [buildEvent({id: 'fair', professional: true})],
    exhibitors: [{id: 'booth', eventId: 'fair', name: PRIVATE_NAME}],
    channelLinks: [{id: 'link', ownerId, channel: 'extension'}],
    cards: [buildCard({public: false, fields: {name: PRIVATE_NAME}})],
  });
  await saveFile(services, {ownerId, fileId: 'coffee'}, Buffer.from(`Name\n${PRIVATE_NAME}`));
  await saveFile(services, getPageKey(ownerId, 'preview', 1), Buffer.from(`"${PRIVATE_NAME}"`));
  await request('POST', '/card/slug');
  await request('POST', '/search', {query: PRIVATE_NAME});
  const contactsConnection = await providers.connectAccount(
    services,
    ownerId,
    'google',
    'contacts',
  );
  const calendarConnection = await providers.connectAccount(
    services,
    ownerId,
    'google',
    'calendar',
  );
  const calendarAccount = await request('POST', '/calendar/accounts', {
    connectionId: calendarConnection.id,
  });
  const authorization = await request('POST', '/providers/authorizations', {
    provider: 'google',
    purpose: 'contacts',
  });
  return {
    ownerId,
    token: ownerId,
    fileId: 'coffee',
    interactionId: 'coffee',
    chunkIndex: 0,
    contentId: 'preview',
    pageIndex: 1,
    linkId: 'link',
    eventId: 'fair',
    channel: 'whatsapp',
    slug: (await readRecord('cards', 'card')).slug,
    accountId: calendarAccount.body.id,
    contactsConnectionId: contactsConnection.id,
    consent: providers.approveConsent('google', authorization.body.url),
  };
}

async function readDocumentTree(ref) {
  const children = await Promise.all(
    (await ref.listCollections()).map(collection => collection.listDocuments()),
  );
  return {
    path: ref.path,
    data: (await ref.get()).data(),
    children: await Promise.all(children.flat().map(readDocumentTree)),
  };
}

test('every endpoint is requested with the ids of another owner', () => {
  expect(Object.keys(REQUESTS).sort()).toEqual([...OWNER_ENDPOINTS, ...PUBLIC_ENDPOINTS].sort());
});

test("no endpoint reads or changes another owner's data", async () => {
  const context = await startProxiedBackend();
  const {backend} = context;
  // The Auth emulator sets `auth_time` from the real clock.
  backend.clock.now = Date.now();
  const [owner, caller] = [await backend.createAccount(), await backend.createAccount()];
  const ids = await fillAccount(context, owner);
  const ownerRef = backend.services.firestore.doc(`users/${owner.ownerId}`);
  const expectedDocuments = await readDocumentTree(ownerRef);
  const statuses = {};

  for (const [endpoint, [, buildBody]] of Object.entries(REQUESTS)) {
    const parameters = {...ids, list: endpoint.includes('/events') ? 'exhibitors' : 'weekly'};
    const [method, path] = endpoint
      .replace(/:(\w+)/g, (_match, name) => parameters[name])
      .split(' ');
    const response = await fetch(`${backend.url}${path}?ownerId=${owner.ownerId}`, {
      method,
      redirect: 'manual',
      headers: {Authorization: `Bearer ${caller.idToken}`, 'Content-Type': 'application/json'},
      body: method === 'GET' ? undefined : JSON.stringify(buildBody?.(ids) ?? {}),
    });
    statuses[endpoint] = response.status;
    expect(await response.text()).not.toContain(PRIVATE_NAME);
  }

  expect(statuses).toEqual(mapValues(REQUESTS, ([expectedStatus]) => expectedStatus));
  expect(await readDocumentTree(ownerRef)).toEqual(expectedDocuments);
});
