import ICAL from 'ical.js';
import {formatVCard} from '../../../core/contacts/formatVCard';
import {parseContactFile} from '../../../functions/src/import/parseContactFile';

test('an independent parser reads text with separators and line breaks unchanged', () => {
  const company = `Zoë; ${'é'.repeat(60)}, Inc.\nEND:VCARD`;

  const card = new ICAL.Component(ICAL.parse(formatVCard({name: 'Zoë', company})));

  expect(card.getFirstPropertyValue('org')).toBe(company);
});

test('a line break in a URL does not start a property', () => {
  expect(formatVCard({name: 'Zoë', urls: ['https://example.com/\r\nTEL:1']})).toContain(
    '\r\nURL:https://example.com/%0D%0ATEL:1\r\n',
  );
});

test('a shared card imports with the same fields and dates', async () => {
  const fields = {
    name: 'Zoë Martin',
    emails: ['zoe@example.com'],
    phones: ['+442079460500'],
    importantDates: [
      {kind: 'birthday', month: 2, day: 29, year: null},
      {kind: 'anniversary', month: 6, day: 1, year: 2019},
    ],
  };

  const {contacts} = await parseContactFile({
    fileBytes: Buffer.from(formatVCard(fields)),
    fileName: 'zoe.vcf',
    defaultCountry: 'GB',
  });

  expect(contacts).toMatchObject([fields]);
});
