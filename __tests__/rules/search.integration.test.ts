import {OWNER_ID} from '../support/factories';
import {connectAs, describeServerOnlyPath} from '../support/rules';

describe.each([
  'searchContacts',
  'searchInteractions',
  'searchNotes',
  'searchTasks',
  'searchEvents',
  'searchManifests',
  'searchState',
])('%s rules', collection => {
  const collectionPath = `users/${OWNER_ID}/${collection}`;

  describeServerOnlyPath(`${collectionPath}/index`);

  test.each([OWNER_ID, 'other', null])('list is denied for uid %s', async uid => {
    expect(await connectAs(uid).list(collectionPath)).toBe('denied');
  });
});
