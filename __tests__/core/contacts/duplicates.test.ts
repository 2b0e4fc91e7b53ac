import {createDuplicateIndex} from '../../../core/contacts/duplicates';

const ZOE = {
  name: 'Zoë Martin',
  company: 'The Ledger',
  emails: ['zoe@example.com'],
  phones: ['+442079460500'],
  profileUrl: 'https://www.linkedin.com/in/zo%C3%AB-martin/',
};

test.each([
  [{name: 'Z', emails: ['ZOE@example.com']}, 'email'],
  [{phones: ['+442079460500']}, 'phone'],
  [{profileUrl: 'fr.linkedin.com/in/zoë-martin?trk=1'}, 'profileUrl'],
  [{name: 'zoe  martin', company: 'the ledger', emails: ['new@example.com']}, 'nameAndCompany'],
  [{name: 'Zoë Martin'}, 'name'],
  [{name: 'Zoë Martin', company: 'Northwind'}, undefined],
  [{name: 'Zoë Martin', emails: ['new@example.com']}, undefined],
  [{name: 'Ben Kaplan', company: 'The Ledger'}, undefined],
])('findDuplicate(%j) has the reason %s', (candidate, expectedReason) => {
  expect(createDuplicateIndex([ZOE]).findDuplicate(candidate)?.reason).toBe(expectedReason);
});

test('a full candidate matches an added item that has only a name', () => {
  const index = createDuplicateIndex();
  index.addItem({name: 'Zoe Martin'});

  expect(index.findDuplicate(ZOE)).toEqual({item: {name: 'Zoe Martin'}, reason: 'name'});
});

test('colleagues who share a home page are not duplicates', () => {
  const index = createDuplicateIndex([{name: 'Maya', profileUrl: 'https://example.com/'}]);

  expect(index.findDuplicate({name: 'David', profileUrl: 'https://example.com/'})).toBeNull();
});

test('empty values match nothing', () => {
  const item = {name: '', emails: ['']};

  expect(createDuplicateIndex([item]).findDuplicate(item)).toBeNull();
});
