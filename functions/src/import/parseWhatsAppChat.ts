import {parseString as parseMessages} from 'whatsapp-chat-parser';
import {cleanText} from '../../../core/import/normalizeContact';
import {createRawContact} from '../../../core/import/rawContacts';
import type {RawContact} from '../../../core/import/types';

/** Covers a message's time, its author and the start of its text. */
const LINE_PREFIX_LENGTH = 200;
const SAMPLE_LENGTH = 2000;
/** iOS puts the time in brackets, and Android puts a dash after it. */
const MESSAGE_START =
  /^[\u200e\u200f]?(\[\d{1,4}[-/.][^\]\n]{8,30}\] |\d{1,4}[-/.][^\n]{3,20}\d[.:]\d\d[^\n,;]{0,9} - )/m;
/** On iOS, this mark starts each text that WhatsApp itself wrote. */
const SYSTEM_TEXT_MARK = '\u200e';
/** On Android, a notice such as `Maya created group "Trip: Rome"` reads as an author and a text. */
const OPEN_QUOTE = /^[^"“”]*(["“][^"“”]*["”][^"“”]*)*["“„«][^"“”»]*$/;

/** Returns the start of each line, with the plain spaces and dashes that some locales replace. */
function splitLines(text: string): string[] {
  return text.split(/[\r\n]+/).map(line =>
    line
      .slice(0, LINE_PREFIX_LENGTH)
      .replace(/\p{Zs}/gu, ' ')
      .replace(/ \p{Pd} /u, ' - '),
  );
}

export function isWhatsAppChat(text: string): boolean {
  const firstLines = splitLines(text.slice(0, SAMPLE_LENGTH).trim()).slice(0, 2);
  return firstLines.some(line => MESSAGE_START.test(line));
}

/** Returns the participants. An export shows a saved name or an unsaved number, never both. */
export function parseWhatsAppChat(text: string): RawContact[] {
  const lines = splitLines(text).filter(line => MESSAGE_START.test(line));
  const messages = parseMessages(lines.join('\n'), {daysFirst: true});
  const authors = new Set(messages.flatMap(({author}) => author ?? []));

  // On iOS, the group itself is the author of the first notice.
  const firstAuthor = messages[0]?.author;
  const hasOwnText = messages.some(
    ({author, message}) => author === firstAuthor && !message.startsWith(SYSTEM_TEXT_MARK),
  );
  if (firstAuthor && !hasOwnText && authors.size > 2) {
    authors.delete(firstAuthor);
  }

  const participants = [...authors]
    .filter(author => !OPEN_QUOTE.test(author))
    .map(author => cleanText(author).replace(/^~\s*/, ''));
  return [...new Set(participants)].map(participant =>
    createRawContact(
      /^\+\d[^\p{L}]+$/u.test(participant) ? {phones: [participant]} : {name: participant},
    ),
  );
}
