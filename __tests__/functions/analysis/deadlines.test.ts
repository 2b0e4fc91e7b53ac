import {listActionItems} from './analysisFixture';

test.each([
  ['tonight', '2027-01-12'],
  ['the day after tomorrow', '2027-01-14'],
  ['on Tuesday', '2027-01-19'],
  ['next Thursday', '2027-01-21'],
  ['this weekend', '2027-01-17'],
  ['next week', '2027-01-22'],
  ['in two weeks', '2027-01-26'],
  ['by the end of the month', '2027-01-31'],
  ['by the 5th', '2027-02-05'],
  ['by March 3rd', '2027-03-03'],
  ['by January 4', '2028-01-04'],
])('"%s" resolves to %s', async (expression, dueDate) => {
  expect(await listActionItems([`I'll send the deck ${expression}.`])).toMatchObject([
    {title: 'Send the deck', dueDate, hasDueTime: false},
  ]);
});

test.each([
  ['tomorrow at 9', '2027-01-13T09:00+01:00'],
  ['tomorrow at three', '2027-01-13T15:00+01:00'],
  ['at 8:30 am', '2027-01-13T08:30+01:00'],
  ['on April 2 at 10 am', '2027-04-02T10:00+02:00'],
])('"%s" resolves to the time %s', async (expression, dueTime) => {
  expect(await listActionItems([`I'll call the bank ${expression}.`])).toMatchObject([
    {dueAt: Date.parse(dueTime), hasDueTime: true},
  ]);
});

test('"tomorrow" follows the local day of occurredAt', async () => {
  const input = {occurredAt: Date.parse('2027-01-12T20:00Z'), timeZone: 'Pacific/Auckland'};

  expect(await listActionItems(["I'll send the deck tomorrow."], input)).toMatchObject([
    {dueAt: Date.parse('2027-01-14T23:59+13:00')},
  ]);
});

test('a date that describes the object is no deadline', async () => {
  expect(await listActionItems(["I'll send the notes from Monday."])).toMatchObject([
    {title: 'Send the notes from Monday', dueAt: null},
  ]);
});
