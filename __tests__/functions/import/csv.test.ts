import iconv from 'iconv-lite';
import {listNames, parseFile} from '../../support/contactFiles';

const CLEAN_FILE = `Name,Email,Phone,Company,Birthday
Zoë Müller,zoe@example.com,+44 20 7946 0018,"Acme, Inc.",1990-04-25
José García,jose@example.org,020 7946 0019,Café Bleu,1985-12-03
`;

function replaceDelimiter(delimiter) {
  return CLEAN_FILE.replace(/,(?! Inc)/g, delimiter);
}

function parseRow(header, row) {
  return parseFile(`${header}\n${row}`).contacts[0];
}

test('a clean file gives its contacts', () => {
  expect(parseFile(CLEAN_FILE).contacts[0]).toMatchObject({
    rowNumber: 2,
    name: 'Zoë Müller',
    emails: ['zoe@example.com'],
    phones: ['+442079460018'],
    company: 'Acme, Inc.',
    importantDates: [{kind: 'birthday', month: 4, day: 25, year: 1990}],
    notes: '',
    validationErrors: [],
  });
});

test.each([
  ['semicolons', replaceDelimiter(';')],
  ['tabs in UTF-16', iconv.encode(replaceDelimiter('\t'), 'utf-16')],
  ['a space after each comma', replaceDelimiter(', ')],
  ['Windows-1252', iconv.encode(CLEAN_FILE, 'windows-1252')],
  ['a BOM', `\ufeff${CLEAN_FILE}`],
  ['CR line endings', CLEAN_FILE.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN_FILE.replace('\n', '\r\n')],
  ['an upper-case header', CLEAN_FILE.replace(/.*/, header => header.toUpperCase())],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n,,,,\n')],
  ['a title', `Contacts\nExported 8 January, 2027\n\n${replaceDelimiter(';')}`],
  ['a separator line', `sep=;\n${replaceDelimiter(';')}`],
  ['a rule below the header', CLEAN_FILE.replace('\n', '\n---,---\n')],
  ['a repeated header', CLEAN_FILE.replace('José', 'Name,Email,Phone,Company,Birthday\nJosé')],
  ['a total below the rows', `${CLEAN_FILE}\nTotal: 2,,,,\n`],
  ['text markers', CLEAN_FILE.replace('+44', "'+44").replace('020 7946 0019', '="02079460019"')],
  ['day-first dates', CLEAN_FILE.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1')],
  ['month-first dates', CLEAN_FILE.replace(/19(\d\d)-(\d\d)-(\d\d)/g, '$2/$3/$1')],
])('a file with %s gives the contacts of the clean file', (_form, content) => {
  const expectedContacts = parseFile(CLEAN_FILE).contacts.map(({rowNumber, ...contact}) => contact);

  expect(parseFile(content)).toMatchObject({
    contacts: expectedContacts,
    table: {isMappingAmbiguous: false, ambiguousDate: null},
  });
});

test('a UTF-8 file whose only accent is in its last row keeps that name', () => {
  expect(
    listNames(`Name,Company\n${'Sam Smith,Northwind Trading Company\n'.repeat(9000)}Zoë,Acme`).at(
      -1,
    ),
  ).toBe('Zoë');
});

test("LinkedIn's header is found below its notes", () => {
  const file = `Notes:
"Some email addresses are missing, because their owners hide them."

First Name,Last Name,URL,Email Address,Company,Position,Connected On
Maya,Chen,https://www.linkedin.com/in/maya,,Northwind,VP Product,05 Jan 2023
,,,,,,06 Jan 2023`;

  expect(parseFile(file)).toMatchObject({
    source: 'linkedin',
    contacts: [
      {name: 'Maya Chen', title: 'VP Product', profileUrl: 'https://www.linkedin.com/in/maya'},
    ],
  });
});

test.each([
  'Title,First Name,Last Name,Company,Job Title,Mobile Phone,E-mail Address,E-mail Type,Birthday',
  'Anrede,Vorname,Name,Firma,Position,Mobiltelefon,E-Mail-Adresse,E-Mail-Typ,Geburtstag',
  'Titre,Prénom,Nom,Société ,Titre,Tél. mobile,Adresse de messagerie,Type de messagerie,Anniversaire',
  'Tratamiento,Nombre,Apellidos,Organización,Puesto,Teléfono móvil,Dirección de correo electrónico,Tipo de correo electrónico,Cumpleaños',
  'Título,Primeiro nome,Sobrenome,Empresa,Cargo,Telefone celular,Endereço de email,Tipo de email,Aniversário',
  'Titolo,Nome,Cognome,Società,Posizione,Cellulare,Indirizzo posta elettronica,Tipo posta elettronica,Compleanno',
  'Titel,Voornaam,Achternaam,Bedrijf,Functie,Mobiele telefoon,E-mailadres,E-mailtype,Verjaardag',
  'Обращение,Имя,Фамилия,Организация,Должность,Телефон переносной,Адрес эл. почты,Тип эл. почты,День рождения',
  '肩書き,名,姓,会社名,役職,携帯電話,電子メール アドレス,電子メールの種類,誕生日',
  '호칭,이름,성,회사,직함,휴대폰,전자 메일 주소,전자 메일 유형,생일',
  'prefix,first_name,lastName,org,job_title,phone_number,emailAddress,email_type,DOB',
])('the header %s maps without a question', header => {
  expect(
    parseFile(
      `${header}\nDr.,Maya,Chen,Northwind,CTO,020 7946 0018,maya@example.com,SMTP,25.04.1990`,
    ),
  ).toMatchObject({
    table: {isMappingAmbiguous: false},
    contacts: [
      {
        name: 'Maya Chen',
        company: 'Northwind',
        title: 'CTO',
        phones: ['+442079460018'],
        emails: ['maya@example.com'],
        importantDates: [{kind: 'birthday'}],
        validationErrors: [],
      },
    ],
  });
});

test("Google's separator splits a cell", () => {
  expect(
    parseRow(
      'Name,E-mail 1 - Value,Labels',
      'Maya,a@example.com ::: b@example.com,Work ::: * myContacts',
    ),
  ).toMatchObject({
    emails: ['a@example.com', 'b@example.com'],
    tags: ['Work'],
  });
});

test("Google's label column names the kind of an event", () => {
  expect(
    parseRow('Name,Event 1 - Label,Event 1 - Value', 'Maya,Anniversary,--06-20').importantDates,
  ).toEqual([{kind: 'anniversary', label: null, month: 6, day: 20, year: null}]);
});

test("Thunderbird's three birthday columns give one date", () => {
  expect(
    parseRow('Display Name,Birth Year,Birth Month,Birth Day', 'Maya,,03,04').importantDates,
  ).toMatchObject([{month: 3, day: 4, year: null}]);
});

test('a value without a field goes to the notes with its header', () => {
  expect(
    parseRow("Name,Notes,Met at,Assistant's Phone", 'Maya,Likes tea,Lisbon,020 7946 0001'),
  ).toMatchObject({
    phones: [],
    notes: "Likes tea\n\nMet at: Lisbon\nAssistant's Phone: 020 7946 0001",
  });
});

test('a row that nothing identifies needs a name', () => {
  expect(parseRow('Name,Notes', ',Met in Rome').validationErrors).toEqual([
    {field: 'name', value: ''},
  ]);
});

test('a file without a header is mapped by its values, for confirmation', () => {
  expect(
    parseFile('Maya,Chen,maya@example.com,020 7946 0018\nSam,Moreau,sam@example.com,'),
  ).toMatchObject({
    contacts: [{name: 'Maya Chen', phones: ['+442079460018']}, {emails: ['sam@example.com']}],
    table: {isMappingAmbiguous: true},
  });
});

test("the owner's mapping replaces the detected one", () => {
  const {contacts} = parseFile('Name,Person\nNorthwind,Maya', {
    mapping: {fields: ['company', 'name'], dateOrder: null},
  });

  expect(contacts).toMatchObject([{name: 'Maya', company: 'Northwind'}]);
});

describe('dates that fit both orders', () => {
  const file = 'Name,Birthday\nMaya,03/04/1990';

  test('are reported', () => {
    expect(parseFile(file).table.ambiguousDate).toEqual({
      text: '03/04/1990',
      firstNumber: 3,
      secondNumber: 4,
    });
  });

  test("follow the owner's answer", () => {
    const {contacts} = parseFile(file, {
      mapping: {fields: ['name', 'birthday'], dateOrder: 'monthFirst'},
    });

    expect(contacts[0].importantDates).toMatchObject([{month: 3, day: 4}]);
  });
});

test.each([
  '1990/4/25',
  '25.4.90',
  '25-Apr-90',
  'April 25th, 1990',
  'Wednesday, 25 April 1990',
  '25 de abril de 1990',
  '25 апреля 1990 г.',
  '1990年4月25日',
  '4/25/1990 12:00:00 AM',
  '32988',
])('the birthday %s is 25 April 1990', text => {
  expect(parseRow('Name,Birthday', `Maya,"${text}"`).importantDates).toMatchObject([
    {year: 1990, month: 4, day: 25},
  ]);
});

test.each(['0/0/00', '0.0.00', '1/1/4501'])("Outlook's %s is no date and no note", text => {
  expect(parseRow('Name,Birthday', `Maya,${text}`)).toMatchObject({importantDates: [], notes: ''});
});

test('an unclosed quote is refused with its row number', () => {
  expect(() => parseFile('Name,Company\nMaya,Acme\n"Sam,Acme\nJo,"Kumo"\n')).toThrow(
    expect.objectContaining({code: 'unclosed_quote', rowNumber: 3}),
  );
});
