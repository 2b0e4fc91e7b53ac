import {buildContactMergeWrites} from '../../../core/contacts/mergeContacts';
import {rebaseWrites} from '../../../core/contacts/rebaseWrites';
import {buildCreateWrite} from '../../../core/records/writes';
import {applyToRecords, buildContact, buildRecords, buildTask, NOW} from '../../support/factories';

const TARGET = buildContact({id: 'target'});
const SOURCE = buildContact({id: 'source', notes: 'Sails'});
const MERGE_WRITES = buildContactMergeWrites(buildRecords({}), TARGET, SOURCE, NOW);

async function commitOver(contacts, writes) {
  const records = buildRecords({contacts});
  return applyToRecords(records, await rebaseWrites(writes, async id => records.contacts[id], NOW));
}

test.each([
  ['has been deleted', {deletedAt: NOW}],
  ['has no room left', {notes: 'x'.repeat(20_000)}],
])('a merge keeps its source when the target %s', async (_description, fields) => {
  const {contacts} = await commitOver([{...TARGET, ...fields}, SOURCE], MERGE_WRITES);

  expect(contacts.source).toEqual(SOURCE);
});

test('a new reference to a merged contact makes its purge due', async () => {
  const {contacts} = await commitOver(
    [TARGET, {...SOURCE, mergedIntoId: 'target', deletedAt: 1, purgeAt: NOW + 1000}],
    [buildCreateWrite('tasks', buildTask({contactId: 'source'}))],
  );

  expect(contacts.source.purgeAt).toBe(NOW);
});
