import {zipSync} from 'fflate';

const VCARD = `BEGIN:VCARD
VERSION:2.1
N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Nov=C3=A1k;Ond=C5=99ej
TEL;CELL:+44 7400 123456
BDAY:--02-14
END:VCARD
BEGIN:VCARD
VERSION:3.0
FN:Maya Chen
item1.EMAIL;TYPE=work:maya@example.com
item1.X-ABLabel:Studio
ORG:Harbor;Design
CATEGORIES:Friends,Work
NOTE:Met at the fair\\, twice
PHOTO;ENCODING=b;TYPE=PNG:iVBORw0KGgo
 AAAANSUhEUg==
END:VCARD
`;

export const CSV = `Guest list

First Name,Last Name,E-mail,Phone,Birthday,Tags,Notes
Maya,Chen,maya@example.com,07400 123456,14/02/1990,"Friends, Work","Two
lines"
Zoë,Okafor,zoe@example.com,="+12025550100",3 March,,"She said ""hello"""
`;

export const CONTACT_FILES = {
  'contacts.vcf': VCARD,
  'contacts.csv': CSV,
  'utf16.csv': Buffer.from(`\ufeff${CSV}`, 'utf16le'),
  'result.json': JSON.stringify({
    contacts: {list: [{first_name: 'Maya', last_name: 'Chen', phone_number: '447400123456'}]},
  }),
  'chat.txt':
    '[12/01/2027, 09:00:00] Maya Chen: Hello\n[12/01/2027, 09:01:00] +44 7400 123456: Hi\n',
  'export.zip': zipSync(
    {'a.vcf': Buffer.from(VCARD), 'b.csv': Buffer.from(CSV)},
    {mtime: '2027-01-12'},
  ),
};

export const ICS = `BEGIN:VCALENDAR
VERSION:2.0
BEGIN:VEVENT
UID:weekly@example.com
SUMMARY:Pilot review
DTSTART;TZID=Europe/London:20270112T100000
DTEND;TZID=Europe/London:20270112T110000
RRULE:FREQ=WEEKLY;INTERVAL=1;BYDAY=TU;COUNT=5
EXDATE;TZID=Europe/London:20270119T100000
ATTENDEE;CN="Chen, Maya":mailto:maya@example.com
GEO:51.5;-0.12
END:VEVENT
BEGIN:VEVENT
UID:weekly@example.com
RECURRENCE-ID:20270126T100000Z
DTSTART:20270127T100000Z
DURATION:PT45M
END:VEVENT
BEGIN:VEVENT
SUMMARY:Trade fair
DTSTART;VALUE=DATE:20270201
RDATE;VALUE=DATE:20270203,20270204
END:VEVENT
END:VCALENDAR
`;

export const NOTE_FILES = {
  'notes.txt':
    '# Pilot\n[0:15] Maya Chen: Hello.\nAlex: I will send it.\nMaya Chen: Thanks.\n- Budget: 40k',
  'call.vtt':
    'WEBVTT\n\n00:01.000 --> 00:03.000\n<v Maya Chen>Hello &amp; welcome\n\n00:03.000 --> 00:05.000\n<i>Thanks.</i>\n',
  'call.srt':
    '1\n00:00:01,000 --> 00:00:03,000\nMaya: Hello\n\n2\n00:00:03,000 --> 00:00:05,000\n{\\an8}Thanks.\n',
};

export const EVENT_LISTS = {
  exhibitors:
    'Company;Booth;Description\nHarbor Tools;A12;"Cranes; software"\nTidewater;B3;Pumps\n',
  agendaItems:
    'Date,Start,End,Title,Room\n12 Jan,9:00 am,10:00,Opening,Hall A\n2027-01-13,14:00,15:30,Ports,B\n',
  participants: CSV,
};
