import {listUpcomingDates} from '../../../core/contacts/importantDates';
import {buildImportantDate} from '../../support/contactFactories';

function getOccurrence(fields, now: string, timeZone = 'UTC') {
  return listUpcomingDates([buildImportantDate(fields)], Date.parse(now), timeZone)[0];
}

test.each([
  ['2027-01-12', '2027-02-28'],
  ['2027-02-28T23:00Z', '2027-02-28'],
  ['2027-03-01', '2028-02-29'],
])('on %s, 29 February next occurs on %s', (now, expectedDay) => {
  expect(getOccurrence({month: 2, day: 29}, now).startAt).toBe(Date.parse(expectedDay));
});

test('the day is that of the owner at UTC+13', () => {
  expect(getOccurrence({month: 1, day: 14}, '2027-01-12T20:00Z', 'Pacific/Auckland')).toMatchObject(
    {
      daysUntil: 1,
      startAt: Date.parse('2027-01-14T00:00+13:00'),
    },
  );
});

test('1 January is tomorrow on 31 December, with the age of the new year', () => {
  expect(getOccurrence({month: 1, day: 1, year: 1988}, '2027-12-31')).toMatchObject({
    daysUntil: 1,
    yearCount: 40,
  });
});

test('a date in a later year does not occur before that year', () => {
  expect(getOccurrence({month: 6, day: 1, year: 2029}, '2027-01-12')).toMatchObject({
    startAt: Date.parse('2029-06-01'),
    yearCount: null,
  });
});

test('dates after maxDaysUntil are left out, and the rest are ordered', () => {
  const dates = [20, 14, 12, 11].map(day => buildImportantDate({month: 1, day}));

  const occurrences = listUpcomingDates(dates, Date.parse('2027-01-12'), 'UTC', 7);

  expect(occurrences.map(({daysUntil}) => daysUntil)).toEqual([0, 2]);
});
