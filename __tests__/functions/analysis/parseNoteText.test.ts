import {parseNoteText} from '../../../functions/src/analysis/notes/parseNoteText';

function listTexts(text: string): string[] {
  return parseNoteText(text).map(segment => segment.text);
}

test.each([
  [
    'WebVTT',
    'WEBVTT\n\nNOTE exported\n\nid-1\n00:01.000 --> 00:02.000\n<v Maya>Hello.</v>\n\n00:09.000 --> 00:10.000\n<v Alex>Hi.</v>\n\n01:05.000 --> 01:06.000\n<v Maya>Bye.</v>',
  ],
  [
    'SubRip',
    '1\r\n00:00:01,000 --> 00:00:02,000\r\nMaya: Hello.\r\n\r\n2\r\n00:00:09,000 --> 00:00:10,000\r\nAlex: <i>Hi.</i>\r\n3\r\n00:01:05,000 --> 00:01:06,000\r\nMaya: Bye.',
  ],
  ['text with leading times', '[0:01] Maya: Hello.\n00:00:09 Alex: Hi.\n[1:05] Maya: Bye.'],
  [
    'text with times after bold names',
    '**Maya** (0:01): Hello.\n**Alex** (0:09): Hi.\n**Maya** (1:05): Bye.',
  ],
  ['text with speaker headings', 'Maya  0:01\nHello.\n\nAlex  0:09\nHi.\n\nMaya  1:05\nBye.'],
  [
    'text with times on their own rows',
    '0:01\nMaya: Hello.\n0:09\nAlex: Hi.\n00:01:05\nMaya: Bye.',
  ],
])('%s gives speakers and startMs', (_format, text) => {
  expect(parseNoteText(text)).toEqual([
    {speaker: 'Maya', startMs: 1000, text: 'Hello.'},
    {speaker: 'Alex', startMs: 9000, text: 'Hi.'},
    {speaker: 'Maya', startMs: 65_000, text: 'Bye.'},
  ]);
});

test('typed lines lose their list markers and get distinct startMs', () => {
  expect(parseNoteText('- Call Tom\n\n2. Book the room')).toEqual([
    {speaker: '', startMs: 0, text: 'Call Tom'},
    {speaker: '', startMs: 1, text: 'Book the room'},
  ]);
});

test('a label that does not recur stays in the text', () => {
  expect(listTexts('Budget: 40k\nVenue: open')).toEqual(['Budget: 40k', 'Venue: open']);
});

test('a time range in typed notes is not a cue', () => {
  expect(listTexts('Agenda\n10:00 --> 11:00 intro')).toEqual(['Agenda', '10:00 --> 11:00 intro']);
});

test('notes around pasted SubRip cues are kept', () => {
  const text = 'Went well\n\n1\n00:00:01,000 --> 00:00:02,000\nHello\n\nCall Tom';

  expect(listTexts(text)).toEqual(['Went well', 'Hello', 'Call Tom']);
});

test.each([
  ['I will send', 'the R&amp;D deck.', 'I will send the R&D deck.'],
  ['金曜日までに', '資料を送ります。', '金曜日までに資料を送ります。'],
])('the cues "%s" and "%s" are joined', (firstText, secondText, expectedText) => {
  const text = `WEBVTT\n\n00:01.000 --> 00:02.000\n${firstText}\n\n00:02.000 --> 00:03.000\n${secondText}`;

  expect(listTexts(text)).toEqual([expectedText]);
});

test('a line of more than 1,000 characters is cut after a sentence', () => {
  const sentence = `${'word '.repeat(120)}end.`;

  expect(listTexts(`${sentence} ${sentence}`)).toEqual([sentence, sentence]);
});

test.each(['', ' \n---\n', 'WEBVTT\n\n'])('%j has no segments', text => {
  expect(parseNoteText(text)).toEqual([]);
});
