import keyBy from 'lodash/keyBy';
import {
  EMPTY_CONTACT_FILTER,
  filterEntries,
  sortEntries,
} from '../../../core/contacts/contactFilters';
import {
  compareEntries,
  createContactEntry,
  findSimilarContact,
} from '../../../core/contacts/contactSearch';
import {buildContact, NOW} from '../../support/factories';

const CONTACTS = keyBy(
  [
    {id: 'zoe', name: 'Zoë Martin', company: 'The Ledger', tags: ['press'], circle: 3},
    {id: 'kim', name: '김민준', phones: ['+442079460500'], lastTouchAt: 2},
    {id: 'lukasz', name: 'Łukasz Kowalski', tags: ['press'], cadenceDays: 7, lastTouchAt: 1},
    {id: 'emile', name: 'émile Roy', emails: ['roy@atelier.example'], createdAt: NOW + 1},
  ].map(buildContact),
  'id',
);
const ENTRIES = Object.values(CONTACTS).map(createContactEntry).sort(compareEntries);

function listIds(entries) {
  return entries.map(({id}) => id);
}

test.each([
  [{query: 'zoe'}, ['zoe']],
  [{query: 'LUKASZ'}, ['lukasz']],
  [{query: 'ledger martin'}, ['zoe']],
  [{query: '@atelier'}, ['emile']],
  [{query: '(020) 7946-05'}, ['kim']],
  [{query: '민준'}, ['kim']],
  [{query: 'press'}, ['lukasz', 'zoe']],
  [{query: '.*'}, []],
  [{circle: 3}, ['zoe']],
  [{tag: 'press', circle: 'unassigned'}, ['lukasz']],
  [{tag: 'press', isOverdue: true}, ['lukasz']],
  [{query: 'zoe', isOverdue: true}, []],
])('the filter %j matches %j', (filter, expectedIds) => {
  const entries = filterEntries(ENTRIES, CONTACTS, {...EMPTY_CONTACT_FILTER, ...filter}, NOW);

  expect(listIds(entries)).toEqual(expectedIds);
});

test.each([
  ['name', ['emile', 'lukasz', 'zoe', 'kim']],
  ['lastTouchAt', ['kim', 'lukasz', 'emile', 'zoe']],
  ['createdAt', ['emile', 'lukasz', 'zoe', 'kim']],
])('the order by %s is %j', (sortOrder, expectedIds) => {
  expect(listIds(sortEntries(ENTRIES, CONTACTS, sortOrder))).toEqual(expectedIds);
});

test('index letters ignore accents, and other scripts share #', () => {
  expect(ENTRIES.map(({indexLetter}) => indexLetter)).toEqual(['E', 'L', 'Z', '#']);
});

test('findSimilarContact reports an equal name although the other fields differ', () => {
  const fields = buildContact({name: 'zoe martin ', emails: ['new@example.com']});

  expect(findSimilarContact(ENTRIES, CONTACTS, fields)).toEqual({
    item: CONTACTS.zoe,
    reason: 'name',
  });
});

test('findSimilarContact does not report the edited contact itself', () => {
  expect(findSimilarContact(ENTRIES, CONTACTS, CONTACTS.zoe)).toBeNull();
});
