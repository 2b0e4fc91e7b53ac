import times from 'lodash/times';
import {HOUR_MS} from '../../../core/time/durations';
import {parseEventList} from '../../../functions/src/eventMode/lists/parseEventList';
import {buildSummit, SUMMIT_START} from '../../support/eventMode';

const TWO_DAY_EVENT = buildSummit({endAt: SUMMIT_START + 33 * HOUR_MS});

function parseList(list, text: string, options = {}) {
  return parseEventList({list, text, isPasted: true, event: buildSummit(), ...options});
}

function listPeriods(text: string, options = {}) {
  return parseList('agendaItems', text, options).items.map(({startAt, endAt}) =>
    [startAt, endAt].map(at => new Date(at).toISOString().slice(5, 16)).join(' '),
  );
}

describe('exhibitors', () => {
  test.each([
    ['a CSV file', 'Company,Description\nKumo Labs,"Analytics, dashboards"'],
    [
      'a German export with a title',
      'Ausstellerliste 2027\n\nAussteller;Stand;Beschreibung\nKumo Labs;A1;Analytics, dashboards',
    ],
    [
      'a contact person beside the company',
      'Name,Company,About\nHiro Sato,Kumo Labs,"Analytics, dashboards"',
    ],
    ['cells copied from a spreadsheet', 'Kumo Labs\tAnalytics, dashboards'],
    ['a bulleted list', '• Kumo Labs – Analytics, dashboards'],
    ['a numbered list', '1. Kumo Labs: Analytics, dashboards'],
    ['a line with commas', 'Kumo Labs, Analytics, dashboards'],
  ])('are read from %s', (_source, text) => {
    expect(parseList('exhibitors', text).items).toMatchObject([
      {name: 'Kumo Labs', description: 'Analytics, dashboards'},
    ]);
  });

  test.each([
    [',No name', 'missingName'],
    ['KUMO LABS,Again', 'repeated'],
    ['"Fieldstone,Fund', 'unclosedQuote'],
    [`${'a'.repeat(201)},Long`, 'nameTooLong'],
  ])('a bad row %# is named and the others are kept', (row, error) => {
    expect(
      parseList('exhibitors', `Name,Description\nKumo Labs,Analytics\n${row}\nPaperplane,Research`),
    ).toMatchObject({
      items: [{name: 'Kumo Labs'}, {name: 'Paperplane'}],
      invalidRows: [{rowNumber: 3, error}],
    });
  });

  test('the owner’s column mapping replaces the detected one', () => {
    expect(
      parseList('exhibitors', 'Analytics\tKumo Labs', {fields: ['description', 'name']}).items,
    ).toMatchObject([{name: 'Kumo Labs'}]);
  });

  test.each([
    ['list_too_long', times(5001, index => `Stall holder ${index}`).join('\n')],
    ['list_empty', 'Name,Description\n'],
    ['list_unsupported', '<!doctype html><p>Exhibitors'],
  ])('a source is refused as %s', (code, text) => {
    expect(() => parseList('exhibitors', text)).toThrow(expect.objectContaining({code}));
  });
});

describe('participants', () => {
  test.each([
    'Last name,First name,E-mail\nFischer,Lena,Lena@example.com',
    'Name;Vorname;E-Mail\nFischer;Lena;lena@example.com',
    'Full name,First name,Last name,Email\nLena Fischer,Lena,Fischer,lena@example.com',
    'Lena Fischer <lena@example.com>',
  ])('the name and the address are read from %j', text => {
    expect(parseList('participants', text).items).toMatchObject([
      {name: 'Lena Fischer', email: 'lena@example.com'},
    ]);
  });

  test('the first line of a pasted list is not taken for a header', () => {
    expect(
      parseList(
        'participants',
        'Lena Fischer, Brisk, Investor\nHiro Sato, Kumo Labs, https://kumo.example',
      ).items,
    ).toHaveLength(2);
  });

  test('a row with an invalid address is named', () => {
    expect(parseList('participants', 'Name,Email\nLena Fischer,lena@').invalidRows).toMatchObject([
      {rowNumber: 2, error: 'invalidEmail'},
    ]);
  });
});

describe('agenda items', () => {
  test.each([
    'Title,Start,End\nKeynote,14:00,14:45',
    'Session,Time\nKeynote,2:00 – 2:45 PM',
    'Titel;Datum;Beginn;Ende\nKeynote;14.01.2027;14.00 Uhr;14.45 Uhr',
    'Title,Date,Start time,Duration\nKeynote,1/14/27,2pm,45 min',
    'Title,Start,End\nKeynote,2027-01-14 14:00:00,2027-01-14 14:45:00',
    'Title,Start,End\nKeynote,2027-01-14T14:00,2027-01-14T14:45',
    'Title,Start,End\nKeynote,2027-01-14T09:00:00-05:00,2027-01-14T15:45:00+01:00',
    'Title,Day,Start,End\nKeynote,Thursday,14h,14h45',
    'Keynote\t14 Jan 2027\t14:00\t14:45',
    '14:00–14:45 Keynote, with questions – Main stage',
  ])('the period is read from %j', text => {
    expect(listPeriods(text)).toEqual(['01-14T14:00 01-14T14:45']);
  });

  test('times are in the given zone', () => {
    expect(
      listPeriods('14:00–14:45 Keynote', {event: buildSummit({timeZone: 'Europe/Berlin'})}),
    ).toEqual(['01-14T13:00 01-14T13:45']);
  });

  test('the event settles whether the day or the month comes first', () => {
    const event = buildSummit({startAt: Date.parse('2027-03-02T09:00Z')});

    expect(
      listPeriods('Title,Date,Start\nA,02/03/2027,10:00\nB,03/02/2027,12:00', {event}),
    ).toEqual(['03-02T10:00 03-02T11:00', '03-02T12:00 03-02T13:00']);
  });

  test('a heading sets the day of the lines below it', () => {
    expect(
      listPeriods('Day 1\n9:00 Keynote\n\nFriday, 15 January\n9:00 Panel', {event: TWO_DAY_EVENT}),
    ).toEqual(['01-14T09:00 01-14T10:00', '01-15T09:00 01-15T10:00']);
  });

  test('an item without an end lasts until the next one', () => {
    expect(listPeriods('9:00 Welcome\n9:20 Keynote')[0]).toBe('01-14T09:00 01-14T09:20');
  });

  test('an evening item can end after midnight', () => {
    expect(listPeriods('21:00–01:00 Party')).toEqual(['01-14T21:00 01-15T01:00']);
  });

  test.each([
    ['Keynote,,10:00,11:00', 'missingDay'],
    ['Keynote,soon,10:00,11:00', 'invalidDay'],
    ['Keynote,2027-01-14,,', 'missingTime'],
    ['Keynote,2027-01-14,25:00,26:00', 'invalidTime'],
    ['Keynote,2027-01-14,11:00,10:00', 'endBeforeStart'],
    ['Keynote,2026-01-14,10:00,11:00', 'outsideEvent'],
  ])('the row "%s" is named with %s', (row, error) => {
    expect(
      parseList('agendaItems', `Title,Date,Start,End\n${row}`, {event: TWO_DAY_EVENT}).invalidRows,
    ).toMatchObject([{rowNumber: 2, error}]);
  });

  const ICS_TEXT =
    'BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:1\nSUMMARY:Keynote\nLOCATION:Main stage\nDTSTART:20270114T090000Z\nDTEND:20270114T094500Z\nEND:VEVENT\nEND:VCALENDAR';

  test('an .ics file is read', () => {
    expect(parseList('agendaItems', ICS_TEXT).items).toMatchObject([
      {title: 'Keynote', location: 'Main stage', startAt: SUMMIT_START},
    ]);
  });

  test('a truncated .ics file is refused', () => {
    expect(() => parseList('agendaItems', ICS_TEXT.slice(0, 80))).toThrow(
      expect.objectContaining({code: 'list_damaged'}),
    );
  });
});
