import noop from 'lodash/noop';
import {loadOperationStore} from '../../../app/sync/operationStore';
import {openPersistedCache} from '../../../app/sync/persistedCache';
import {createFakeStorage} from '../../../dev/device/fakeStorage';

test('save also stores an earlier operation that a full disk refused', async () => {
  const storage = createFakeStorage();
  const table = (await openPersistedCache(storage, 'owner')).getTable('operations');
  const operationStore = await loadOperationStore(table, noop);
  operationStore.stop();
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await operationStore.save({id: 'creation'}).catch(noop);

  await operationStore.save({id: 'update'});

  expect(Object.keys((await table.readAll()).rows)).toEqual(['creation', 'update']);
});
