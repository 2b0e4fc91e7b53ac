import {buildCard} from '../support/cardFactory';
import {OWNER_ID} from '../support/factories';
import {
  connectAs,
  describeCollectionRules,
  describeServerOnlyPath,
  storeAsServer,
} from '../support/rules';

const CARD_PATH = 'users/owner/cards/card';
const PUBLISHED_CARD = buildCard({public: true, slug: 'abc', url: 'https://example.com/c/abc'});

describeCollectionRules('cards', {
  record: buildCard(),
  ownerOperations: ['get', 'list', 'create', 'update'],
  validUpdate: {public: true},
  refusedFields: {
    slug: 'alex',
    url: 'https://example.com',
    ownerId: 'other',
    public: 'yes',
    fields: buildCard({fields: {bio: 'a'.repeat(301)}}).fields,
  },
});

describeServerOnlyPath('cardSlugs/abc');

test('the owner can make a card with a slug private', async () => {
  await storeAsServer(CARD_PATH, PUBLISHED_CARD);

  expect(await connectAs(OWNER_ID).update(CARD_PATH, {public: false})).toBe('allowed');
});

test('the owner cannot clear the slug', async () => {
  await storeAsServer(CARD_PATH, PUBLISHED_CARD);

  expect(await connectAs(OWNER_ID).set(CARD_PATH, buildCard())).toBe('denied');
});

test('the owner cannot create a second card', async () => {
  expect(await connectAs(OWNER_ID).set('users/owner/cards/second', buildCard({id: 'second'}))).toBe(
    'denied',
  );
});
