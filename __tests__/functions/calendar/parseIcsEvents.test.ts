import {decodeGlobalObjectId} from '../../../functions/src/calendar/clients/microsoftClient';
import {parseIcsEvents} from '../../../functions/src/calendar/parseIcsEvents';

const RANGE = {
  rangeStart: Date.parse('2027-03-01'),
  rangeEnd: Date.parse('2027-04-10'),
  timeZone: 'America/New_York',
};
const WEEKLY_SERIES = [
  'UID:weekly',
  'SUMMARY:Weekly',
  'DTSTART;TZID=Europe/Berlin:20270315T100000',
  'DURATION:PT1H',
  'RRULE:FREQ=WEEKLY;COUNT=3',
];
const SECOND_OCCURRENCE = ['UID:weekly', 'RECURRENCE-ID;TZID=Europe/Berlin:20270322T100000'];
const CUSTOM_ZONE = [
  ...['BEGIN:VTIMEZONE', 'TZID:Head office'],
  ...[
    'BEGIN:STANDARD',
    'DTSTART:16010101T030000',
    'TZOFFSETFROM:+0200',
    'TZOFFSETTO:+0100',
    'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10',
    'END:STANDARD',
  ],
  ...[
    'BEGIN:DAYLIGHT',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:+0100',
    'TZOFFSETTO:+0200',
    'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3',
    'END:DAYLIGHT',
  ],
  'END:VTIMEZONE',
];

function buildIcsText(...events: string[][]) {
  return [
    'BEGIN:VCALENDAR',
    ...CUSTOM_ZONE,
    ...events.flatMap(lines => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
  ].join('\r\n');
}

function parseEvents(...events: string[][]) {
  return parseIcsEvents({icsText: buildIcsText(...events), ...RANGE});
}

/** Returns the starts as `MM-DDTHH:mm` in UTC. */
function listStarts(...events: string[][]) {
  return parseEvents(...events).map(({startAt}) => new Date(startAt).toISOString().slice(5, 16));
}

describe('recurrence', () => {
  test('a weekly 10:00 event stays at 10:00 local time across a daylight saving change', () => {
    expect(listStarts(WEEKLY_SERIES)).toEqual(['03-15T09:00', '03-22T09:00', '03-29T08:00']);
  });

  test('EXDATE removes occurrences, including the first', () => {
    expect(
      listStarts([...WEEKLY_SERIES, 'EXDATE;TZID=Head office:20270315T100000,20270329T100000']),
    ).toEqual(['03-22T09:00']);
  });

  test('RDATE adds occurrences', () => {
    expect(
      listStarts(['DTSTART:20270302T100000Z', 'RDATE:20270304T110000Z,20270309T120000Z']),
    ).toEqual(['03-02T10:00', '03-04T11:00', '03-09T12:00']);
  });

  test('a date as UNTIL includes that day of a timed series', () => {
    expect(listStarts(['DTSTART:20270302T100000Z', 'RRULE:FREQ=DAILY;UNTIL=20270303'])).toEqual([
      '03-02T10:00',
      '03-03T10:00',
    ]);
  });

  test('a moved occurrence keeps its original start as recurrenceId', () => {
    const [, occurrence] = parseEvents(
      [...SECOND_OCCURRENCE, 'DTSTART:20270323T140000Z'],
      WEEKLY_SERIES,
    );

    expect(occurrence).toMatchObject({
      title: 'Weekly',
      startAt: Date.parse('2027-03-23T14:00Z'),
      recurrenceId: Date.parse('2027-03-22T09:00Z'),
    });
  });

  test('a cancelled occurrence is left out', () => {
    expect(
      listStarts(WEEKLY_SERIES, [
        ...SECOND_OCCURRENCE,
        'DTSTART:20270322T090000Z',
        'STATUS:CANCELLED',
      ]),
    ).toEqual(['03-15T09:00', '03-29T08:00']);
  });

  test('an occurrence that is moved into the range is included', () => {
    const series = ['UID:a', 'DTSTART:20270104T100000Z', 'RRULE:FREQ=WEEKLY;COUNT=2'];

    expect(
      listStarts(series, ['UID:a', 'RECURRENCE-ID:20270111T100000Z', 'DTSTART:20270305T100000Z']),
    ).toEqual(['03-05T10:00']);
  });

  test('RANGE=THISANDFUTURE also moves the later occurrences', () => {
    const override = [
      'UID:weekly',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270322T090000Z',
      'DTSTART:20270322T110000Z',
    ];

    expect(listStarts(WEEKLY_SERIES, override)).toEqual([
      '03-15T09:00',
      '03-22T11:00',
      '03-29T10:00',
    ]);
  });

  test('a daily series that began decades ago reaches the range', () => {
    expect(listStarts(['DTSTART:19800101T100000Z', 'RRULE:FREQ=DAILY'])).toHaveLength(40);
  });

  test('the highest SEQUENCE of an event wins', () => {
    expect(
      listStarts(
        ['UID:a', 'SEQUENCE:2', 'DTSTART:20270303T100000Z'],
        ['UID:a', 'SEQUENCE:1', 'DTSTART:20270302T100000Z'],
      ),
    ).toEqual(['03-03T10:00']);
  });
});

describe('time zones', () => {
  test.each([
    [';TZID=W. Europe Standard Time', ['03-22T09:00', '03-29T08:00']],
    [';TZID="Pacific Standard Time"', ['03-22T17:00', '03-29T17:00']],
    [
      ';TZID="(UTC+01:00) Amsterdam, Berlin, Bern, Rome, Stockholm, Vienna"',
      ['03-22T09:00', '03-29T08:00'],
    ],
    [';TZID="(UTC+05:30) Unlisted"', ['03-22T04:30', '03-29T04:30']],
    [';TZID=Head office', ['03-22T09:00', '03-29T08:00']],
    [';TZID=/mozilla.org/20050126_1/Europe/Berlin', ['03-22T09:00', '03-29T08:00']],
    ['', ['03-22T14:00', '03-29T14:00']],
  ])('a weekly 10:00 event with DTSTART%s starts at %j', (parameter, expectedStarts) => {
    expect(
      listStarts([`DTSTART${parameter}:20270322T100000`, 'RRULE:FREQ=WEEKLY;COUNT=2']),
    ).toEqual(expectedStarts);
  });

  test('an all-day event runs between midnights of timeZone, also on a day of 23 hours', () => {
    expect(parseEvents(['DTSTART;VALUE=DATE:20200314', 'RRULE:FREQ=YEARLY'])).toMatchObject([
      {
        allDay: true,
        startAt: Date.parse('2027-03-14T05:00Z'),
        endAt: Date.parse('2027-03-15T04:00Z'),
      },
    ]);
  });

  test('an event that began before the range and is still running is included', () => {
    expect(listStarts(['DTSTART:20270201T100000Z', 'DTEND:20270302T100000Z'])).toEqual([
      '02-01T10:00',
    ]);
  });
});

describe('properties', () => {
  test.each([
    ['GEO:38.77;-9.09', {lat: 38.77, lng: -9.09}],
    ['GEO:138.77;-9.09', {lat: null, lng: null}],
    ['SUMMARY;LANGUAGE=de:Kaffee\\, Kuchen\r\n  & Tee', {title: 'Kaffee, Kuchen & Tee'}],
    [
      'ATTENDEE;CN="Chen, Maya":MAILTO:maya@example.com',
      {invitees: [{name: 'Chen, Maya', email: 'maya@example.com'}]},
    ],
    ['ATTENDEE;EMAIL=maya@example.com:/123/principal/', {invitees: [{email: 'maya@example.com'}]}],
    ['BEGIN:VALARM\r\nATTENDEE:mailto:alarm@example.com\r\nEND:VALARM', {invitees: []}],
  ])('%j gives %j', (line, expectedFields) => {
    expect(parseEvents(['DTSTART:20270302T100000Z', line])).toMatchObject([expectedFields]);
  });

  test('a UID that names an Object property is an ordinary UID', () => {
    expect(
      parseEvents(['UID:__proto__', 'SUMMARY:Lunch', 'DTSTART:20270302T100000Z']),
    ).toMatchObject([{uid: '__proto__', title: 'Lunch'}]);
  });

  test.each([
    ['a byte order mark', text => `\uFEFF${text}`],
    ['CR line endings', text => text.replaceAll('\r\n', '\r')],
    ['blank lines', text => text.replaceAll('\r\n', '\n\n')],
    ['lower-case names', text => text.replace(/^[A-Z]+/gm, name => name.toLowerCase())],
  ])('a file with %s gives the same result', (_description, transformText) => {
    expect(parseIcsEvents({icsText: transformText(buildIcsText(WEEKLY_SERIES)), ...RANGE})).toEqual(
      parseEvents(WEEKLY_SERIES),
    );
  });
});

test.each([
  ['a web page', 'calendar_invalid', '<html>Sign in</html>'],
  [
    'a truncated file',
    'calendar_invalid',
    buildIcsText(WEEKLY_SERIES).replace('END:VCALENDAR', ''),
  ],
  ['a malformed date', 'calendar_invalid', buildIcsText(['DTSTART:next Tuesday'])],
  [
    'a rule by the second',
    'calendar_too_large',
    buildIcsText(['DTSTART:20270302T100000Z', 'RRULE:FREQ=SECONDLY']),
  ],
  [
    'more than 5,000 occurrences',
    'calendar_too_large',
    buildIcsText(['DTSTART:20270301T000000Z', 'RRULE:FREQ=HOURLY;BYMINUTE=0,10,20,30,40,50']),
  ],
])('%s is refused with %s', (_description, code, icsText) => {
  expect(() => parseIcsEvents({icsText, ...RANGE})).toThrow(expect.objectContaining({code}));
});

test('decodeGlobalObjectId gives the occurrences of an Outlook series the UID of the series', () => {
  const suffix = `${'1'.repeat(32)}10000000${'A'.repeat(32)}`;

  expect(decodeGlobalObjectId(`040000008200E00074C5B7101A82E00807EB010C${suffix}`)).toBe(
    `040000008200E00074C5B7101A82E00800000000${suffix}`,
  );
});
