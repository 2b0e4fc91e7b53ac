import fc from 'fast-check';
import {applyWrites} from '../../../core/records/applyWrites';
import {planMutations} from '../../../core/records/planMutations';
import {buildCreateWrite, buildDeleteWrite, buildUpdateWrite} from '../../../core/records/writes';
import {buildContact, buildInteraction} from '../../support/factories';

const contact = buildContact({id: 'maya', tags: ['client'], lastTouchAt: 200});

describe('applyWrites', () => {
  test('create keeps an existing record', () => {
    const write = buildCreateWrite('contacts', {...contact, name: 'Other'});

    expect(applyWrites(contact, [write])).toBe(contact);
  });

  test('update does not restore a deleted record', () => {
    expect(
      applyWrites(undefined, [buildUpdateWrite('contacts', 'maya', {name: 'Other'})]),
    ).toBeUndefined();
  });

  test('arrayUnion adds only missing values', () => {
    const write = buildUpdateWrite(
      'contacts',
      'maya',
      {},
      {arrayUnion: {tags: ['client', 'friend']}},
    );

    expect(applyWrites(contact, [write]).tags).toEqual(['client', 'friend']);
  });

  test('maximum keeps a larger stored value', () => {
    const write = buildUpdateWrite('contacts', 'maya', {}, {maximum: {lastTouchAt: 100}});

    expect(applyWrites(contact, [write]).lastTouchAt).toBe(200);
  });

  test('mapEntries removes a key whose value is null and keeps the other keys', () => {
    const interaction = buildInteraction({segmentCorrections: {0: 'first', 5: 'second'}});
    const write = buildUpdateWrite(
      'interactions',
      interaction.id,
      {},
      {mapEntries: {segmentCorrections: {0: null}}},
    );

    expect(applyWrites(interaction, [write]).segmentCorrections).toEqual({5: 'second'});
  });

  test('every write is idempotent', () => {
    const tags = fc.array(fc.constantFrom('client', 'friend', 'family'));
    const writes = fc.oneof(
      fc.constantFrom(buildCreateWrite('contacts', contact), buildDeleteWrite('contacts', 'maya')),
      fc
        .tuple(fc.string(), tags, tags, fc.nat())
        .map(([name, addedTags, removedTags, lastTouchAt]) =>
          buildUpdateWrite(
            'contacts',
            'maya',
            {name},
            {
              arrayUnion: {tags: addedTags},
              arrayRemove: {tags: removedTags.filter(tag => !addedTags.includes(tag))},
              maximum: {lastTouchAt},
            },
          ),
        ),
    );

    fc.assert(
      fc.property(writes, write => {
        expect(applyWrites(contact, [write, write])).toEqual(applyWrites(contact, [write]));
      }),
      {seed: 1},
    );
  });
});

describe('planMutations', () => {
  test('an update carries only the changed fields', async () => {
    const write = buildUpdateWrite('contacts', 'maya', {name: contact.name, circle: 1});

    expect(await planMutations('owner', [write], async () => contact)).toEqual([
      {type: 'update', path: 'users/owner/contacts/maya', data: {circle: 1}},
    ]);
  });

  test('a deletion also stores a tombstone', async () => {
    const mutations = await planMutations(
      'owner',
      [buildDeleteWrite('contacts', 'maya')],
      async () => contact,
    );

    expect(mutations).toContainEqual({
      type: 'set',
      path: 'users/owner/tombstones/contacts:maya',
      data: {collection: 'contacts', id: 'maya'},
    });
  });
});
