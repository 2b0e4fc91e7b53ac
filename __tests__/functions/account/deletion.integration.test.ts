import {getExtensionUid} from '../../../core/integrations/extensionIdentity';
import {HOUR_MS, MINUTE_MS} from '../../../core/time/durations';
import {createDevAccountServices} from '../../../dev/services/account/devServices';
import {startFakeAppleServer} from '../../../dev/services/account/servers';
import {createAccountModule} from '../../../functions/src/account/module';
import {createCardModule} from '../../../functions/src/card/module';
import {saveFile} from '../../../functions/src/files/fileContent';
import {skipDeletedAccounts} from '../../../functions/src/platform/deletionMarker';
import {buildCard, PNG_DATA_URI} from '../../support/cardFactory';
import {registerCleanup} from '../../support/cleanup';
import {buildContact, buildInteraction, buildTask} from '../../support/factories';
import {startTestProviders} from '../../support/providers';
import {startTestBackend} from '../../support/testBackend';

async function startBackend(serviceOverrides = {}) {
  const [providers, apple] = await Promise.all([startTestProviders(), startFakeAppleServer()]);
  registerCleanup(apple.close);
  const backend = await startTestBackend([createAccountModule, createCardModule], () => ({
    ...providers.services,
    ...createDevAccountServices(apple.url),
    ...serviceOverrides,
  }));
  const account = await backend.createAccount();
  // The Auth emulator sets `auth_time` from the real clock.
  backend.clock.now = Date.now();
  return {
    ...backend,
    account,
    apple,
    providers,
    requestDeletion: (body?: object) => account.request('POST', '/account/deletion', body),
    advanceClock: (durationMs: number) => backend.runDueJobs(backend.clock.now + durationMs),
  };
}

/** Stores one document of each kind of location: records, nested, orphaned and top-level. */
async function fillAccount({services, providers}, {ownerId, saveRecords, request}) {
  await saveRecords({
    contacts: [buildContact()],
    tasks: [buildTask()],
    interactions: [buildInteraction({id: 'coffee'})],
    photos: [{id: 'portrait', dataUri: PNG_DATA_URI}],
    cards: [buildCard()],
  });
  await Promise.all([
    request('POST', '/card/slug'),
    saveFile(services, {ownerId, fileId: 'coffee'}, Buffer.from('audio')),
    providers.connectAccount(services, ownerId, 'google', 'calendar'),
    services.firestore.doc(`users/${ownerId}/interactions/coffee/transcriptParts/0`).set({}),
    services.firestore.doc(`users/${ownerId}/unlisted/missingParent/children/0`).set({}),
    services.firestore.collection('unlisted').add({ownerId}),
  ]);
}

/** Returns the path of every document below `parent`, which is the database or a document. */
async function listDocumentPaths(parent): Promise<string[]> {
  const collections = await parent.listCollections();
  const documents = (
    await Promise.all(collections.map(collection => collection.listDocuments()))
  ).flat();
  const descendantPaths = await Promise.all(documents.map(listDocumentPaths));
  return [...documents.map(({path}) => path), ...descendantPaths.flat()].sort();
}

async function hasAuthUser({services}, uid) {
  const {users} = await services.auth.getUsers([{uid}]);
  return users.length > 0;
}

test('after a finished deletion the database holds exactly the other account', async () => {
  const backend = await startBackend();
  await fillAccount(backend, backend.account);
  const expectedPaths = await listDocumentPaths(backend.services.firestore);
  const deletedAccount = await backend.createAccount();
  await fillAccount(backend, deletedAccount);

  await deletedAccount.request('POST', '/account/deletion');
  await backend.runJobs();
  await backend.advanceClock(2 * HOUR_MS);

  expect(await listDocumentPaths(backend.services.firestore)).toEqual(expectedPaths);
});

test('deletion removes the Auth user', async () => {
  const backend = await startBackend();

  await backend.requestDeletion();
  await backend.runJobs();

  expect(await hasAuthUser(backend, backend.account.ownerId)).toBe(false);
});

test("deletion removes a paired extension's Auth user", async () => {
  const backend = await startBackend();
  const {uid} = await backend.services.auth.createUser({
    uid: getExtensionUid(backend.account.ownerId),
  });

  await backend.requestDeletion();
  await backend.runJobs();

  expect(await hasAuthUser(backend, uid)).toBe(false);
});

test('deletion is refused six minutes after the sign-in', async () => {
  const backend = await startBackend();
  backend.clock.now += 6 * MINUTE_MS;

  const {body} = await backend.requestDeletion();

  expect(body.code).toBe('recent_sign_in_required');
});

test('the dispatcher resumes a deletion whose job crashed and was lost', async () => {
  const backend = await startBackend();
  await backend.account.saveRecords({tasks: [buildTask()]});
  await backend.requestDeletion();
  jest
    .spyOn(backend.services.firestore, 'recursiveDelete')
    .mockRejectedValueOnce(new Error('Crash'));
  await expect(backend.runJobs()).rejects.toThrow('Crash');
  backend.services.jobQueue.pendingJobs.length = 0;

  await backend.advanceClock(10 * MINUTE_MS);

  expect(await backend.account.listRecords('tasks')).toEqual([]);
});

describe('while the deletion marker exists', () => {
  async function startErasedBackend() {
    const backend = await startBackend();
    await backend.requestDeletion();
    await backend.runJobs();
    return backend;
  }

  test('a request with a valid token is refused', async () => {
    const backend = await startBackend();
    await backend.requestDeletion();

    const {body} = await backend.account.request('POST', '/card/slug');

    expect(body.code).toBe('account_deleted');
  });

  test('a running job cannot commit a record', async () => {
    const {account} = await startErasedBackend();

    await expect(account.saveRecords({tasks: [buildTask()]})).rejects.toMatchObject({
      code: 'account_deleted',
    });
  });

  test('a queued job is dropped', async () => {
    const {services, account} = await startErasedBackend();
    const handler = {name: 'summarize', handle: jest.fn()};

    await skipDeletedAccounts(services.firestore, handler).handle({
      name: 'summarize',
      ownerId: account.ownerId,
    });

    expect(handler.handle).not.toHaveBeenCalled();
  });

  test('an hour later, a late server-only document is erased and the marker remains', async () => {
    const {services, account, advanceClock} = await startErasedBackend();
    await services.firestore.doc(`users/${account.ownerId}/unlisted/late`).set({});

    await advanceClock(HOUR_MS);

    expect(await listDocumentPaths(services.firestore.doc(`users/${account.ownerId}`))).toEqual([
      `users/${account.ownerId}/deletionMarkers/account`,
    ]);
  });
});

describe("Apple's authorization", () => {
  test('is revoked with the authorization code', async () => {
    const backend = await startBackend();

    await backend.requestDeletion({appleAuthorizationCode: 'code'});
    await backend.runJobs();

    expect(backend.apple.revokedTokens).toEqual(['refresh-code']);
  });

  test('is revoked by a retry that does not reuse the code', async () => {
    const backend = await startBackend();
    jest
      .spyOn(backend.services.appleAuthClient, 'revokeToken')
      .mockRejectedValueOnce(new Error('Outage'));
    await backend.requestDeletion({appleAuthorizationCode: 'code'});
    await expect(backend.runJobs()).rejects.toThrow('Outage');

    await backend.runJobs();

    expect(backend.apple.revokedTokens).toEqual(['refresh-code']);
  });

  test('does not block a deletion without the Apple settings', async () => {
    const backend = await startBackend({appleAuthClient: null});

    await backend.requestDeletion({appleAuthorizationCode: 'code'});
    await backend.runJobs();

    expect(await hasAuthUser(backend, backend.account.ownerId)).toBe(false);
  });
});
