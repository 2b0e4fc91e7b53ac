import {openPersistedCache} from '../../../app/sync/persistedCache';
import {loadServerRecords} from '../../../app/sync/serverRecords';
import {buildTask} from '../../support/factories';
import {createFakeStorage} from '../../../dev/device/fakeStorage';

test('a page that arrives after a later tombstone does not restore its record', async () => {
  const records = await loadServerRecords(await openPersistedCache(createFakeStorage(), 'owner'));
  const key = {collection: 'tasks', id: 'proposal'};

  records.applyChanges([{...key, record: undefined, version: 2}]);
  records.applyChanges([{...key, record: buildTask({id: 'proposal'}), version: 1}]);

  expect(records.getRecord(key)).toBeUndefined();
});
