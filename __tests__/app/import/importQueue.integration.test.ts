import {getFirestore} from 'firebase-admin/firestore';
import times from 'lodash/times';
import {countUnsentWork} from '../../../app/redux/thunks/accountThunks';
import {
  getImportJobTable,
  queueNextImportBatch,
  startImport,
  undoImport,
} from '../../../app/redux/thunks/importThunks';
import {connectAdminApp} from '../../../dev/functions/adminApp';
import {buildImportedContact} from '../../support/importFactories';
import {connectPhone} from '../../support/phoneSession';
import {createTestAccount} from '../../support/testAccount';

/** Long notes make these rows three batches. */
const ROWS = times(50, index => ({
  index,
  duplicate: null,
  contact: buildImportedContact({name: `Person ${index}`, notes: ['x'.repeat(20_000)]}),
}));

async function startThreeBatchImport() {
  const account = await createTestAccount(getFirestore(connectAdminApp()));
  const phone = await connectPhone(account);
  const app = await phone.launchApp();
  const unblockRequests = phone.blockRequests();
  const importId = await app.store.dispatch(
    startImport({source: 'csv', contentId: 'file', table: null, rows: ROWS}, () => 'create', []),
  );
  await app.store.dispatch(queueNextImportBatch());
  return {account, phone, app, importId, unblockRequests};
}

async function sendAllBatches({store, writeQueue}) {
  while (await store.dispatch(queueNextImportBatch())) {
    await writeQueue.waitUntilSent();
  }
}

test('an import continues after a restart', async () => {
  const {account, phone, app, unblockRequests} = await startThreeBatchImport();
  await app.close();
  unblockRequests();

  await sendAllBatches(await phone.launchApp());

  expect(await account.listRecords('contacts')).toHaveLength(50);
});

test('a batch is not repeated when the job was not advanced', async () => {
  const {account, app, importId, unblockRequests} = await startThreeBatchImport();
  await getImportJobTable(app.cache).write({[importId]: {batchCount: 3, nextBatchIndex: 0}});
  unblockRequests();

  await sendAllBatches(app);

  expect(await account.readRecord('imports', importId)).toMatchObject({
    status: 'done',
    createdCount: 50,
  });
});

test('a batch is queued only when no other write is pending', async () => {
  const {app, unblockRequests} = await startThreeBatchImport();
  const nextBatch = app.store.dispatch(queueNextImportBatch());

  unblockRequests();
  await nextBatch;

  expect(app.writeQueue.getOperations().filter(({status}) => status === 'pending')).toHaveLength(1);
});

test('Undo stops a running import and removes its contacts', async () => {
  const {account, app, importId, unblockRequests} = await startThreeBatchImport();
  app.store.dispatch(undoImport(importId));
  unblockRequests();

  await sendAllBatches(app);

  expect(await account.listRecords('contacts')).toEqual([]);
  expect(await account.readRecord('imports', importId)).toMatchObject({
    status: 'undone',
    removedCount: 23,
  });
});

test('an import counts as unsent work between two batches', async () => {
  const {app, unblockRequests} = await startThreeBatchImport();
  unblockRequests();
  await app.writeQueue.waitUntilSent();

  expect(await app.store.dispatch(countUnsentWork())).toEqual({recordingCount: 0, changeCount: 1});
});
