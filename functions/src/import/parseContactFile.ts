import maxBy from 'lodash/maxBy';
import type {ColumnMapping} from '../../../core/import/columns';
import {assertByteCount, ImportRefusedError} from '../../../core/import/limits';
import type {ParsedContacts} from '../../../core/import/types';
import {decodeText} from '../files/decodeText';
import {parseContactTable} from './csv/parseContactTable';
import {parseTelegramExport} from './parseTelegramExport';
import {isWhatsAppChat, parseWhatsAppChat} from './parseWhatsAppChat';
import {normalizeContactList, type RawContactList} from './rawContactList';
import {isArchive, unpackArchive} from './unpackArchive';
import {parseVCards} from './vcard/parseVCards';

const VCARD_START = /^[ \t\ufeff]{0,20}BEGIN ?: ?VCARD/im;
const OTHER_DOCUMENT_START = /^\s*(<[!?a-z]|%PDF|BEGIN:VCALENDAR|\{\\rtf)/i;
const JSON_START = /^\s*(\{|\[\s*[{\]"])/;
const TABLE_FILE_NAME = /\.[ct]sv$/i;

export interface ContactFile {
  fileBytes: Uint8Array;
  fileName: string;
  /** The ISO 3166-1 region of phone numbers without a country code. */
  defaultCountry: string;
  /** The BCP 47 tag for the labels that are added to the notes. The default is English. */
  language?: string;
  mapping?: ColumnMapping;
}

/** Some writers fold a vCard line inside a UTF-8 sequence (RFC 6350, section 3.2). */
function unfoldSplitCharacters(bytes: Buffer): Buffer {
  return bytes.includes('BEGIN:VCARD')
    ? Buffer.from(
        bytes.toString('latin1').replace(/([\x80-\xff])\r?\n[ \t](?=[\x80-\xbf])/g, '$1'),
        'latin1',
      )
    : bytes;
}

/** Reads the formats that their content identifies. Returns null for any other text. */
function parseExport(text: string): RawContactList | null {
  if (isWhatsAppChat(text)) {
    return {source: 'whatsapp', rawContacts: parseWhatsAppChat(text)};
  }
  if (VCARD_START.test(text.slice(0, 2000))) {
    return {source: 'vcard', rawContacts: parseVCards(text)};
  }
  return JSON_START.test(text)
    ? {source: 'telegram', rawContacts: parseTelegramExport(text)}
    : null;
}

function parseTextFile(
  bytes: Buffer,
  {fileName, defaultCountry, mapping}: ContactFile,
): RawContactList {
  const text = decodeText(unfoldSplitCharacters(bytes));
  if (text === null || OTHER_DOCUMENT_START.test(text)) {
    throw new ImportRefusedError(/\.xlsx?$/i.test(fileName) ? 'workbook' : 'unsupported_format');
  }
  const list = parseExport(text);
  if (!list && /\.json$/i.test(fileName)) {
    throw new ImportRefusedError('damaged_file');
  }
  return list ?? parseContactTable(text, defaultCountry, mapping);
}

/** Reads every card, chat and Telegram export or, if there is none, the archive's contact table. */
function parseArchive(bytes: Buffer, file: ContactFile): RawContactList {
  const entries = unpackArchive(bytes);
  const lists = entries
    .filter(({name}) => !TABLE_FILE_NAME.test(name))
    .flatMap(entry => parseExport(decodeText(unfoldSplitCharacters(entry.bytes)) ?? '') ?? [])
    .filter(({rawContacts}) => rawContacts.length > 0);
  if (lists.length > 0) {
    const {source} = lists.find(list => list.source !== 'vcard') ?? lists[0];
    return {source, rawContacts: lists.flatMap(({rawContacts}) => rawContacts)};
  }

  // LinkedIn's archive has dozens of tables, and Google's has one for each label.
  const tables = entries.filter(({name}) => TABLE_FILE_NAME.test(name));
  const table =
    tables.find(({name}) => /connections\.csv$/i.test(name)) ??
    maxBy(tables, entry => entry.bytes.length);
  if (!table) {
    throw new ImportRefusedError('no_contacts');
  }
  return parseTextFile(table.bytes, file);
}

/**
 * Reads a vCard, CSV, Telegram or WhatsApp export, zipped or not. Rows that need a fix are in
 * `contacts` too, with their `validationErrors`. Throws `ImportRefusedError`.
 */
export function parseContactFile(file: ContactFile): ParsedContacts {
  assertByteCount(file.fileBytes.length);
  const bytes = Buffer.from(file.fileBytes);
  const list = isArchive(bytes) ? parseArchive(bytes, file) : parseTextFile(bytes, file);
  return normalizeContactList(list, file.defaultCountry, file.language);
}
