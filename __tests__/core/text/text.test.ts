import {findTextRanges} from '../../../core/text/findTextRanges';
import {normalizeText} from '../../../core/text/normalizeText';

test.each([
  ['Zoë', 'zoe'],
  ['Łódź', 'lodz'],
  ['Nguyễn', 'nguyen'],
  ['서울', '서울'],
])('normalizeText converts %s to %s', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('findTextRanges returns source offsets after a character whose normalized form is longer', () => {
  expect(findTextRanges('Straße, Zoë', 'zoe')).toEqual([[8, 11]]);
});
