import fc from 'fast-check';
import iconv from 'iconv-lite';
import {formatVCard} from '../../../core/contacts/formatVCard';
import {buildVCard, listNames, parseFile} from '../../support/contactFiles';

function parseCard(...lines) {
  return parseFile(buildVCard('FN:Maya Chen', ...lines)).contacts[0];
}

describe('names', () => {
  test.each([
    [
      'quoted-printable UTF-8',
      ['N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Nov=C3=A1k;Ond=C5=99ej'],
    ],
    ['a legacy charset', ['N;CHARSET=windows-1250;QUOTED-PRINTABLE:Nov=E1k;Ond=F8ej']],
    [
      'a soft line break inside a character',
      ['FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Ond=C5=', '=99ej=', ' Nov=C3=A1k'],
    ],
    ['base64', ['FN;CHARSET=UTF-8;ENCODING=BASE64:T25kxZllaiBOb3bDoWs=']],
    ['a folded line', ['FN:Ondřej No', ' vák']],
    ['lower-case property names', ['fn:Ondřej Novák']],
    ['an empty FN', ['FN:', 'N:Novák;Ondřej;;;']],
  ])('are read from %s', (_form, lines) => {
    expect(listNames(buildVCard(...lines))).toEqual(['Ondřej Novák']);
  });

  test('survive a fold inside a UTF-8 sequence', () => {
    expect(
      listNames(Buffer.from(buildVCard('FN:Zo\xc3', ' \xab M\xc3\xbcller'), 'latin1')),
    ).toEqual(['Zoë Müller']);
  });
});

describe('a file of two cards', () => {
  const file = buildVCard('FN:Zoë Müller') + buildVCard('FN:José García');

  test.each([
    ['LF line endings', file.replaceAll('\r\n', '\n')],
    ['CR line endings', file.replaceAll('\r\n', '\r')],
    ['CR CR LF line endings', file.replaceAll('\r\n', '\r\r\n')],
    ['a BOM before each card', file.replaceAll('BEGIN', '\ufeffBEGIN')],
    ['no line break between the cards', file.replace('\r\nBEGIN', 'BEGIN')],
    ['no END lines', file.replaceAll('END:VCARD', '')],
    ['UTF-16 without a BOM', iconv.encode(file, 'utf-16be')],
    ['Windows-1252', iconv.encode(file, 'windows-1252')],
  ])('gives both with %s', (_form, content) => {
    expect(listNames(content)).toEqual(['Zoë Müller', 'José García']);
  });
});

test.each([
  ['BDAY:--02-14', null],
  ['BDAY:--0214', null],
  ['BDAY:1604-02-14', null],
  ['BDAY;X-APPLE-OMIT-YEAR=2000:2000-02-14', null],
  ['BDAY:19900214', 1990],
  ['BDAY:1990-02-14T23:10:00-08:00', 1990],
])('%s is 14 February with year %s', (line, year) => {
  expect(parseCard(line).importantDates).toEqual([
    {kind: 'birthday', label: null, month: 2, day: 14, year},
  ]);
});

test.each([
  ['ANNIVERSARY:20150620'],
  ['X-MS-ANNIVERSARY:20150620'],
  ['item1.X-ABDATE:2015-06-20\r\nitem1.X-ABLabel:_$!<Anniversary>!$_'],
  ['X-ANDROID-CUSTOM:vnd.android.cursor.item/contact_event;2015-06-20;1;;;'],
])('%j is an anniversary', line => {
  expect(parseCard(line).importantDates).toEqual([
    {kind: 'anniversary', label: null, month: 6, day: 20, year: 2015},
  ]);
});

test('a date that cannot be read goes to the notes', () => {
  expect(parseCard('BDAY;VALUE=text:circa 1980').notes).toBe('Birthday: circa 1980');
});

test('a photo URL folded over two lines is one URL', () => {
  expect(parseCard('PHOTO:https://example.com/ma', ' ya.jpg', 'TITLE:CTO')).toMatchObject({
    pendingPhotoUri: 'https://example.com/maya.jpg',
    title: 'CTO',
  });
});

test.each([
  ['2.1', ['PHOTO;ENCODING=BASE64;JPEG:', '/9j/4AAQ', 'SkZJRg==', '']],
  ['3.0', ['PHOTO;ENCODING=b;TYPE=PNG:/9j/4AAQ', ' SkZJRg==']],
  ['4.0', ['PHOTO:data:image/jpeg;base64\\,/9j/4AAQSkZJRg==']],
])('an embedded photo of vCard %s becomes a data URI', (_version, lines) => {
  expect(parseCard(...lines).photoDataUri).toBe('data:image/jpeg;base64,/9j/4AAQSkZJRg==');
});

test('values without a field follow the note, with labels', () => {
  expect(
    parseCard('NOTE:Met in Rome', 'ADR:;;1 Main St;Leeds;;;', 'TEL;TYPE=FAX:020 7946 0001').notes,
  ).toBe('Met in Rome\n\nAddress: 1 Main St, Leeds\nFax: 020 7946 0001');
});

test('categories become tags, without the system group', () => {
  expect(parseCard('CATEGORIES:myContacts,Climbing,Work').tags).toEqual(['Climbing', 'Work']);
});

test('a card shared in WhatsApp gives its international number', () => {
  expect(parseCard('item1.TEL;waid=4915112345678:0151 12345678').phones).toEqual([
    '+4915112345678',
  ]);
});

test('the nested card of an agent is no contact', () => {
  const {contacts} = parseFile(buildVCard('FN:Maya', 'AGENT:', buildVCard('FN:Sam'), 'TITLE:CTO'));

  expect(contacts).toMatchObject([{name: 'Maya', title: 'CTO'}]);
});

test('a group card becomes a tag of its members', () => {
  const group = buildVCard(
    'FN:Choir',
    'X-ADDRESSBOOKSERVER-KIND:group',
    'X-ADDRESSBOOKSERVER-MEMBER:urn:uuid:m1',
  );

  expect(parseFile(group + buildVCard('FN:Maya', 'UID:m1')).contacts).toMatchObject([
    {name: 'Maya', tags: ['Choir']},
  ]);
});

test('contacts exported as vCard import unchanged', () => {
  const characters = [...'abnN Zéřß;,:\\="\'<@山田😀ж'];
  const createText = (alphabet, maxLength) =>
    fc
      .string({unit: fc.constantFrom(...alphabet), maxLength, size: 'max'})
      .map(text => `x${text}x`);
  const line = createText(characters, 90);
  const word = fc.stringMatching(/^[a-z0-9]{1,12}$/);
  const date = fc
    .record({
      kind: fc.constantFrom('birthday', 'anniversary', 'custom'),
      label: createText(characters, 20),
      month: fc.integer({min: 1, max: 12}),
      day: fc.integer({min: 1, max: 28}),
      year: fc.option(fc.integer({min: 1900, max: 2030})),
    })
    .map(fields => ({...fields, label: fields.kind === 'custom' ? fields.label : null}));
  const contact = fc.record({
    name: line,
    company: fc.option(line),
    title: fc.option(line),
    emails: fc.uniqueArray(word.map(user => `${user}@example.com`)),
    phones: fc.uniqueArray(fc.integer({min: 100, max: 999}).map(digits => `+442079460${digits}`)),
    profileUrl: fc.option(word.map(path => `https://example.com/${path}?a=1,2;b`)),
    notes: createText([...characters, '\n'], 300),
    importantDates: fc.uniqueArray(date, {selector: ({month, day}) => `${month}/${day}`}),
    photoDataUri: fc.option(
      fc.base64String({minLength: 200}).map(base64 => `data:image/jpeg;base64,/9j/${base64}`),
    ),
  });

  fc.assert(
    fc.property(fc.array(contact, {minLength: 1, maxLength: 4}), contacts => {
      const file = contacts
        .map(fields =>
          formatVCard({
            ...fields,
            note: fields.notes,
            urls: fields.profileUrl ? [fields.profileUrl] : [],
          }),
        )
        .join('');

      expect(parseFile(file).contacts).toMatchObject(contacts.map(fields => ({...fields})));
    }),
    {seed: 20270112, numRuns: 150},
  );
});

test('the labels in the notes are written in the requested language', () => {
  const card = buildVCard('FN:Maya Chen', 'NICKNAME:May');

  expect(parseFile(card, {language: 'de-AT'}).contacts[0].notes).toBe('Spitzname: May');
});
