import {parseHTML} from 'linkedom';
import {CONTACT_LIMITS} from '../../../core/contacts/limits';
import {ListRefusedError} from '../../../core/eventMode/listImport';
import {findCallerIds, parseCallerLabel} from '../../../core/integrations/callRecordings';
import {ImportRefusedError} from '../../../core/import/limits';
import {parseQuery} from '../../../core/search/query';
import {FakeTelegram} from '../../../dev/services/integrations/fakeTelegram';
import {FakeWhatsApp} from '../../../dev/services/integrations/fakeWhatsApp';
import {getBotSettings} from '../../../dev/services/integrations/settings';
import {readProfile} from '../../../extension/src/content/readProfile';
import {parseNoteText} from '../../../functions/src/analysis/notes/parseNoteText';
import {CalendarError} from '../../../functions/src/calendar/calendarError';
import {parseIcsEvents} from '../../../functions/src/calendar/parseIcsEvents';
import {parseEventList} from '../../../functions/src/eventMode/lists/parseEventList';
import {decodeText} from '../../../functions/src/files/decodeText';
import {readTable} from '../../../functions/src/files/readTable';
import {parseContactFile} from '../../../functions/src/import/parseContactFile';
import {parseWebhookBody} from '../../../functions/src/integrations/bots/parseWebhookBody';
import {captureSchema} from '../../../functions/src/integrations/profiles/captureSchema';
import {createBots} from '../../../functions/src/integrations/services';
import {HttpError} from '../../../functions/src/platform/http';
import {
  buildCardPage,
  buildClassicPage,
  buildPublicPage,
  PROFILE_URL,
} from '../../extension/profilePages';
import {NOW} from '../../support/factories';
import {assertForAll, damageBytes, damageJson, damageText} from './damage';
import {CONTACT_FILES, CSV, EVENT_LISTS, ICS, NOTE_FILES} from './samples';

const RANGE = {rangeStart: NOW, rangeEnd: Date.parse('2027-04-01'), timeZone: 'Europe/Rome'};
const STRUCTURED_DATA = /(?<=ld\+json">).*?(?=<\/script>)/s;

test.each(Object.keys(CONTACT_FILES))(
  'a damaged %s is refused or yields storable contacts',
  fileName =>
    assertForAll(
      damageBytes(CONTACT_FILES[fileName]),
      fileBytes => {
        for (const contact of parseContactFile({fileBytes, fileName, defaultCountry: 'GB'})
          .contacts) {
          expect(contact.name.length).toBeLessThanOrEqual(CONTACT_LIMITS.textLength);
          expect(contact.notes.length).toBeLessThanOrEqual(CONTACT_LIMITS.notesLength);
          expect(contact.phones.join('')).toMatch(/^(\+\d{4,19})*$/);
          expect(
            contact.importantDates.filter(({month, day}) => !(month <= 12 && day <= 31)),
          ).toEqual([]);
        }
      },
      ImportRefusedError,
    ),
);

test('a damaged table yields rows that fit its headers', () =>
  assertForAll(damageText(CSV), text => {
    const {headers, rows} = readTable(text, {
      isKnownHeader: header => /name/i.test(header),
      maxRowCount: 100,
    });

    expect(rows.filter(({cells}) => cells.length > headers.length)).toEqual([]);
  }));

test('a damaged calendar is refused or yields events with valid times', () =>
  assertForAll(
    damageText(ICS),
    icsText => {
      for (const {title, startAt, endAt} of parseIcsEvents({icsText, ...RANGE})) {
        expect(typeof title).toBe('string');
        expect(endAt).toBeGreaterThanOrEqual(startAt);
      }
    },
    CalendarError,
  ));

test.each(['EXDATE', 'DURATION'])('a malformed %s value is not logged', name => {
  const warn = jest.spyOn(console, 'warn').mockClear();

  parseIcsEvents({icsText: ICS.replace('DURATION:PT45M', `${name}:maya@example.com`), ...RANGE});

  expect(warn).not.toHaveBeenCalled();
});

test.each(Object.keys(EVENT_LISTS))('a damaged list of %s is refused or yields named items', list =>
  assertForAll(
    damageText(EVENT_LISTS[list]),
    text => {
      const event = {startAt: NOW, endAt: Date.parse('2027-01-13T18:00Z'), timeZone: 'Europe/Rome'};
      for (const {name, title, startAt = 0, endAt = 0} of parseEventList({
        list,
        text,
        isPasted: true,
        event,
      }).items) {
        expect(name ?? title).toMatch(/^.{1,200}$/s);
        expect(endAt).toBeGreaterThanOrEqual(startAt);
      }
    },
    ListRefusedError,
  ),
);

test.each(Object.keys(NOTE_FILES))('a damaged %s yields segments with increasing times', fileName =>
  assertForAll(damageBytes(NOTE_FILES[fileName]), bytes => {
    const segments = parseNoteText(decodeText(bytes) ?? '');

    segments.forEach(({startMs}, index) =>
      expect(startMs).toBeGreaterThan(segments[index - 1]?.startMs ?? -1),
    );
  }),
);

test('a damaged search query yields no empty clause or token', () =>
  assertForAll(damageText('zoë "pilot review" 会議 maya@example.com «budget'), query => {
    parseQuery(query).forEach(({exactPattern}) => expect(exactPattern).toMatch(/^( [^ ]+)+ $/));
  }));

test.each(['Call recording Maya Chen_270112_093015.m4a', 'Maya(07400123456)_20270112093015.mp3'])(
  'the damaged file name %s matches no unrelated contact',
  sample =>
    assertForAll(damageText(sample), fileName => {
      const contacts = [{id: 'hiro', name: 'Hiro Tanaka', phones: ['+12025550100']}];

      // File systems limit a name to 255 characters.
      expect(findCallerIds(parseCallerLabel(fileName.slice(0, 255)), contacts, 'GB')).toEqual([]);
    }),
);

describe.each([
  ['telegram', FakeTelegram],
  ['whatsapp', FakeWhatsApp],
])('a damaged %s webhook', (channel, FakeProvider) => {
  const bot = createBots(getBotSettings(''))[channel];
  const provider = new FakeProvider({getNow: () => NOW});

  test.each([
    {type: 'text', text: 'Hello'},
    {type: 'file', file: {name: 'call.mp3', mimeType: 'audio/mpeg', base64: ''}},
    {type: 'contact', name: 'Maya Chen', phone: '+447400123456'},
  ])('with a $type is refused or yields complete messages', input =>
    assertForAll(
      damageJson(provider.buildUpdate('1001', input)),
      body => {
        for (const {id, senderId, sentAt, content} of parseWebhookBody(bot, body)) {
          const texts = [id, senderId, content.text ?? '', content.attachment?.name ?? ''];
          expect(texts.filter(text => typeof text !== 'string')).toEqual([]);
          expect(Number.isSafeInteger(sentAt)).toBe(true);
        }
      },
      HttpError,
    ),
  );
});

describe('the extension reads no profile, or one that the server accepts,', () => {
  function checkPage(html: string) {
    const profile = readProfile(parseHTML(html).document);
    const capture = profile && {
      profileUrl: PROFILE_URL,
      name: profile.name,
      dimensions: profile.dimensions,
    };

    expect(captureSchema.allow(null).validate(capture).error?.message).toBeUndefined();
  }

  test.each([
    ['card', buildCardPage()],
    ['classic', buildClassicPage()],
    ['public', buildPublicPage()],
  ])('from a damaged %s page', (_layout, html) => assertForAll(damageText(html), checkPage));

  test('from damaged structured data', () => {
    const html = buildPublicPage();

    assertForAll(damageJson(JSON.parse(STRUCTURED_DATA.exec(html)[0])), data =>
      checkPage(html.replace(STRUCTURED_DATA, () => JSON.stringify(data))),
    );
  });
});
