import {strToU8, zipSync} from 'fflate';
import mapValues from 'lodash/mapValues';
import {MAX_IMPORT_BYTE_COUNT} from '../../../core/import/limits';
import {buildVCard, listNames, parseFile} from '../../support/contactFiles';

const ANDROID_CHAT = `31/12/26, 21:00 - Messages and calls are end-to-end encrypted.
31/12/26, 21:01 - Maya Chen created group "Trip: Rome"
31/12/26, 21:05 - Maya Chen: Plan
Day one: the Forum
31/12/26, 21:06 - +44 7911 123456: <Media omitted>
31/12/26, 21:07 - Maya Chen: Thanks`;

const IOS_CHAT = `[12/31/26, 9:00:00\u202fPM] Rome trip: \u200eMessages and calls are end-to-end encrypted.
[12/31/26, 9:05:09\u202fPM] ~\u202fMaya Chen: Plan
\u200e[12/31/26, 9:06:00\u202fPM] \u202a+44\u00a07911\u00a0123456\u202c: \u200eimage omitted`;

function buildArchive(files) {
  return zipSync(
    mapValues(files, text => strToU8(text)),
    {level: 1},
  );
}

test.each([
  ['Android', ANDROID_CHAT],
  ['Android with no-break spaces', ANDROID_CHAT.replaceAll(' ', '\u00a0')],
  ['Android with en dashes', ANDROID_CHAT.replaceAll(' - ', ' – ')],
  ['iOS', IOS_CHAT],
])('a WhatsApp chat from %s gives its participants', (_platform, chat) => {
  expect(parseFile(chat)).toMatchObject({
    source: 'whatsapp',
    contacts: [{name: 'Maya Chen'}, {name: '', phones: ['+447911123456']}],
  });
});

test('a zipped chat also gives the cards that were shared in it', () => {
  const archive = buildArchive({
    '_chat.txt': IOS_CHAT,
    'Sam.vcf': buildVCard('FN:Sam'),
    'photo.jpg': 'x',
  });

  expect(listNames(archive)).toEqual(['Maya Chen', '', 'Sam']);
});

test('a .json file with text before the JSON is refused instead of read as a table', () => {
  const text = '// Export\n{"first_name": "Maya", "last_name": "Chen"}';

  expect(() => parseFile(text, {fileName: 'result.json'})).toThrow('truncated or corrupt');
});

test("LinkedIn's archive gives its connections", () => {
  const archive = buildArchive({
    'Skills.csv': 'Name\nProduct Management and Strategy',
    'Connections.csv': 'First Name,Last Name\nMaya,Chen',
  });

  expect(listNames(archive)).toEqual(['Maya Chen']);
});

test.each(['+49 151 12345678', '004915112345678', '4915112345678'])(
  'a Telegram export gives the contact with phone_number %s',
  phone => {
    const list = [
      {first_name: 'Jonas', last_name: 'Weber', phone_number: phone},
      {date: '2026-01-01T10:00:00'},
    ];

    expect(parseFile(JSON.stringify({contacts: {list}}), {defaultCountry: 'US'})).toMatchObject({
      source: 'telegram',
      contacts: [{name: 'Jonas Weber', phones: ['+4915112345678']}],
    });
  },
);

test.each([
  ['an empty file', 'no_contacts', () => ''],
  ['a header alone', 'no_contacts', () => 'Name,Email\n'],
  ['a table of something else', 'no_contacts', () => 'sku,price\nA-1,12.50\nB-2,8.00'],
  ['prose', 'no_contacts', () => 'Dear diary, it rained.\nThen it stopped.'],
  ['a Telegram export without contacts', 'no_contacts', () => '{"chats": {"list": []}}'],
  ['truncated JSON', 'damaged_file', () => '{"contacts": {"list": [{'],
  ['a truncated archive', 'damaged_file', () => buildArchive({'_chat.txt': IOS_CHAT}).slice(0, 90)],
  ['an image', 'unsupported_format', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
  ['a calendar', 'unsupported_format', () => 'BEGIN:VCALENDAR\nEND:VCALENDAR'],
  ['an Excel workbook', 'workbook', () => buildArchive({'xl/workbook.xml': '<workbook/>'})],
  ['a file above 30 MB', 'file_too_large', () => Buffer.alloc(MAX_IMPORT_BYTE_COUNT + 1)],
  [
    'an archive that unpacks to more than 30 MB',
    'file_too_large',
    () => buildArchive({'_chat.txt': 'a'.repeat(MAX_IMPORT_BYTE_COUNT + 1)}),
  ],
  ['a table of 20,001 contacts', 'too_many_contacts', () => `Name\n${'Maya\n'.repeat(20_001)}`],
  ['a file of 20,001 cards', 'too_many_contacts', () => buildVCard('FN:Maya').repeat(20_001)],
])('%s is refused with %s', (_input, code, buildContent) => {
  expect(() => parseFile(buildContent())).toThrow(expect.objectContaining({code}));
});
