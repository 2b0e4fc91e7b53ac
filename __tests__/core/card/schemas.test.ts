import {
  convertToCardFields,
  convertToFormValues,
  createCardSchema,
} from '../../../core/card/schemas';
import {buildCard} from '../../support/cardFactory';

function validateFields(fields) {
  return createCardSchema('GB').validate(convertToFormValues(buildCard({fields}).fields));
}

test.each([
  [{links: [' brightline.com ']}, {links: ['https://brightline.com']}],
  [{links: ['mailto:a@example.com', 'tel:112']}, {links: ['mailto:a@example.com', 'tel:112']}],
  [{phones: ['020 7946 0958']}, {phones: ['+442079460958']}],
  [{emails: ['a@example.com', '', 'a@example.com']}, {emails: ['a@example.com']}],
])('%j is stored as %j', (fields, expectedFields) => {
  const {value, error} = validateFields(fields);

  expect(error ?? convertToCardFields(value)).toMatchObject(expectedFields);
});

test.each([
  ['an empty name', {name: ' '}, 'validation.name'],
  ['an ftp link', {links: ['ftp://example.com']}, 'contacts.validation.url'],
  ['a long link', {links: ['https://example.com/'.padEnd(201, 'a')]}, 'validation.tooLong'],
  ['an invalid phone number', {phones: ['555-01']}, 'contacts.validation.phone'],
])('%s is rejected', (_description, fields, expectedKey) => {
  expect(validateFields(fields).error.message).toBe(expectedKey);
});
