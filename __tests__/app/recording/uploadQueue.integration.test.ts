import {getFirestore} from 'firebase-admin/firestore';
import {getUploadPath} from '../../../app/recording/uploadFiles';
import {ApiError} from '../../../app/services/apiClient';
import {buildDeleteWrite} from '../../../core/records/writes';
import {connectAdminApp} from '../../../dev/functions/adminApp';
import {NOW} from '../../support/factories';
import {connectPhone, waitUntil} from '../../support/phoneSession';
import {createTestAccount} from '../../support/testAccount';

const firestore = getFirestore(connectAdminApp());
afterAll(() => firestore.terminate());

async function prepareUpload(byteCount = 10) {
  const account = await createTestAccount(firestore);
  const phone = await connectPhone(account);
  const app = await phone.launchApp();
  const path = getUploadPath(account.ownerId, 'coffee', 'aac');
  await phone.device.files.appendContent(path, new Uint8Array(byteCount));
  return {
    account,
    phone,
    app,
    path,
    enqueueUpload: fields =>
      app.uploadQueue.enqueue(
        {
          id: 'coffee',
          ownerId: account.ownerId,
          kind: 'recording',
          language: 'en',
          occurredAt: NOW,
          ...fields,
        },
        path,
      ),
    waitUntilEmpty: () => waitUntil(() => expect(app.store.getState().uploads.ids).toEqual([])),
  };
}

test('an interrupted upload resumes at the first missing chunk', async () => {
  const {phone, enqueueUpload, waitUntilEmpty} = await prepareUpload(2_500_000);
  const {request} = phone.api;
  const sentChunkIndexes = [];
  jest.spyOn(phone.api, 'request').mockImplementation((method, path, body) => {
    const isSecondChunkRequest =
      path.includes('/chunks/') && sentChunkIndexes.push(path.at(-1)) === 2;
    return isSecondChunkRequest
      ? Promise.reject(new ApiError('network', 'Dropped'))
      : request(method, path, body);
  });

  await enqueueUpload();
  await waitUntilEmpty();

  expect(sentChunkIndexes).toEqual(['0', '1', '1', '2']);
});

test('the audio is uploaded after its rejected interaction is discarded', async () => {
  const {account, app, enqueueUpload, waitUntilEmpty} = await prepareUpload();
  await enqueueUpload({title: 'x'.repeat(201)});
  await app.writeQueue.waitUntilSent();

  await app.writeQueue.discardRejected(app.writeQueue.getOperations()[0].id);
  await waitUntilEmpty();

  expect((await account.readRecord('interactions', 'coffee')).status).not.toBe('uploading');
});

test('a deletion on another device deletes the pending audio', async () => {
  const {account, phone, app, path, enqueueUpload} = await prepareUpload();
  jest.spyOn(phone.api, 'request').mockRejectedValue(new ApiError('network', 'Unreachable'));
  await enqueueUpload();
  await waitUntil(() => expect(app.writeQueue.getOperations()).toEqual([]));

  await account.commit([buildDeleteWrite('interactions', 'coffee')]);

  await waitUntil(async () => expect(await phone.device.files.exists(path)).toBe(false));
});
