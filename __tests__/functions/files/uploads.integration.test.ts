import {createHash} from 'node:crypto';
import {DAY_MS} from '../../../core/time/durations';
import {createFilesModule} from '../../../functions/src/files/module';
import {NOW} from '../../support/factories';
import {startTestBackend} from '../../support/testBackend';

const CONTENT = Buffer.from('audio');
const DESCRIPTOR = {byteCount: 5, sha256: createHash('sha256').update(CONTENT).digest('hex')};

async function startUpload() {
  const backend = await startTestBackend([createFilesModule]);
  const account = await backend.createAccount();
  await account.request('PUT', '/uploads/file', DESCRIPTOR);
  return {
    backend,
    account,
    fileKey: {ownerId: account.ownerId, fileId: 'file'},
    sendChunk: bytes =>
      account.request('PUT', '/uploads/file/chunks/0', {base64: bytes.toString('base64')}),
    completeUpload: () => account.request('POST', '/uploads/file/complete'),
  };
}

test('an upload above 200 MB is refused before any chunk', async () => {
  const {account} = await startUpload();

  const {status} = await account.request('PUT', '/uploads/large', {
    ...DESCRIPTOR,
    byteCount: 209_715_201,
  });

  expect(status).toBe(413);
});

test('a chunk of the wrong length is refused', async () => {
  const {sendChunk} = await startUpload();

  expect((await sendChunk(Buffer.from('au'))).status).toBe(400);
});

test('an upload with a missing chunk cannot be completed', async () => {
  const {completeUpload} = await startUpload();

  expect((await completeUpload()).body.code).toBe('upload_incomplete');
});

test('after a checksum mismatch every chunk is requested again', async () => {
  const {account, sendChunk, completeUpload} = await startUpload();
  await sendChunk(Buffer.from('noise'));
  await completeUpload();

  const {body} = await account.request('PUT', '/uploads/file', DESCRIPTOR);

  expect(body).toEqual({missingChunkIndexes: [0]});
});

test('a verified file ignores a later chunk', async () => {
  const {backend, fileKey, sendChunk, completeUpload} = await startUpload();
  await sendChunk(CONTENT);
  await completeUpload();

  await sendChunk(Buffer.from('noise'));

  expect(await backend.services.fileStore.readChunk(fileKey, 0)).toEqual(CONTENT);
});

test('a fileId with a slash is refused', async () => {
  const {account} = await startUpload();

  expect((await account.request('PUT', '/uploads/a%2Fchunks%2F0', DESCRIPTOR)).status).toBe(400);
});

test('a file that no record retains is deleted after seven days', async () => {
  const {backend, fileKey} = await startUpload();

  await backend.runDueJobs(NOW + 7 * DAY_MS);

  expect(await backend.services.fileStore.getFile(fileKey)).toBeUndefined();
});

test('a retained file does not expire', async () => {
  const {backend, fileKey} = await startUpload();
  await backend.services.fileStore.retainFile(fileKey);

  await backend.runDueJobs(NOW + 7 * DAY_MS);

  expect(await backend.services.fileStore.getFile(fileKey)).toBeDefined();
});
