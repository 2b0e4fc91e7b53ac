import {listWeeks} from '../../../core/time/weeks';

test.each([
  ['GB', [11, 12, 13, 14, 15, 16, 17]],
  ['US', [10, 11, 12, 13, 14, 15, 16]],
])('listWeeks starts on the first weekday of region %s', (region, expectedDates) => {
  const tuesday = new Date(2027, 0, 12);

  expect(
    listWeeks(tuesday, tuesday, region)
      .flat()
      .map(day => new Date(day).getDate()),
  ).toEqual(expectedDates);
});
