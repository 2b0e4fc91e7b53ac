import {normalizePhone} from '../../../core/contacts/phones';
import {
  cadenceDaysSchema,
  createPhoneSchema,
  importantDateSchema,
  webUrlSchema,
} from '../../../core/contacts/schemas';

test.each([
  ['020 7946 0500', 'GB', '+442079460500'],
  ['+44 (0)20 7946 0500', 'US', '+442079460500'],
  ['0044 20 7946 0500', 'US', '+442079460500'],
  ['\u202a(415)\u00a0555\u20110132\u202c', 'us', '+14155550132'],
  ['０３-１２３４-５６７８', 'JP', '+81312345678'],
  ['+1 415 555 0132', '419', '+14155550132'],
  ['06 12 34 56 78', 'US', null],
  ['123', 'GB', null],
  ['call me', 'GB', null],
])('normalizePhone(%j, %j) is %j', (text, region, expectedPhone) => {
  expect(normalizePhone(text, region)).toBe(expectedPhone);
});

test('a phone extension is refused instead of dropped', () => {
  const {error} = createPhoneSchema('GB').validate('020 7946 0500 ext. 12');

  expect(error.message).toBe('contacts.validation.phoneExtension');
});

test('webUrlSchema adds a missing scheme', () => {
  expect(webUrlSchema.validate(' linkedin.com/in/maya ')).toEqual({
    value: 'https://linkedin.com/in/maya',
  });
});

test.each(['tel:123', 'afterword://contacts/maya', 'not a url', 'maya@example.com'])(
  'webUrlSchema refuses %j',
  text => {
    expect(webUrlSchema.validate(text).error.message).toBe('contacts.validation.url');
  },
);

test.each(['', '0', '1.5', '3651'])('cadenceDaysSchema refuses %j', text => {
  expect(cadenceDaysSchema.validate(text).error).toBeDefined();
});

test.each([
  [{year: ''}, undefined],
  [{year: '1988'}, undefined],
  [{year: '1989'}, 'contacts.validation.leapYear'],
  [{year: '88'}, 'contacts.validation.year'],
  [{kind: 'custom'}, 'contacts.validation.dateLabel'],
])('29 February with %j gives the error %s', (fields, expectedMessage) => {
  const date = {kind: 'birthday', label: null, month: 2, day: 29, year: '', ...fields};

  expect(importantDateSchema.validate(date).error?.message).toBe(expectedMessage);
});
