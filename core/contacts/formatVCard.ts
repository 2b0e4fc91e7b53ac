import {escapeContentText, formatContentLines} from '../formats/contentLines';
import type {ImportantDateFields} from './types';

export const VCARD_MIME_TYPE = 'text/vcard';

/** vCard 3.0 requires a year. Apple and Google read this one as "no year". */
const OMITTED_YEAR = 1604;
const APPLE_ANNIVERSARY_LABEL = '_$!<Anniversary>!$_';

export interface VCardFields {
  name: string;
  company?: string | null;
  title?: string | null;
  emails?: string[];
  phones?: string[];
  urls?: string[];
  tags?: string[];
  note?: string | null;
  importantDates?: ImportantDateFields[];
  photoDataUri?: string | null;
}

/** Treats the last word of a name of several words as the family name. */
function formatStructuredName(name: string): string {
  const words = name.trim().split(/\s+/).map(escapeContentText);
  const familyName = words.length > 1 ? words.pop() : '';
  return `N:${familyName};${words.join(' ')};;;`;
}

function formatDateLines(date: ImportantDateFields, index: number): string[] {
  const parameter = date.year === null ? `;X-APPLE-OMIT-YEAR=${OMITTED_YEAR}` : '';
  const value = [date.year ?? OMITTED_YEAR, date.month, date.day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  if (date.kind === 'birthday') {
    return [`BDAY${parameter}:${value}`];
  }
  const label = date.kind === 'anniversary' ? APPLE_ANNIVERSARY_LABEL : (date.label ?? '');
  return [
    `item${index + 1}.X-ABDATE${parameter}:${value}`,
    `item${index + 1}.X-ABLabel:${escapeContentText(label)}`,
  ];
}

function formatPhotoLine(dataUri: string): string | null {
  const match = /^data:image\/(\w+);base64,([\w+/=]+)$/.exec(dataUri);
  return match && `PHOTO;ENCODING=b;TYPE=${match[1].toUpperCase()}:${match[2]}`;
}

/** Writes vCard 3.0, the version that both iOS and Android import. */
export function formatVCard({
  name,
  company,
  title,
  emails = [],
  phones = [],
  urls = [],
  tags = [],
  note,
  importantDates = [],
  photoDataUri,
}: VCardFields): string {
  return formatContentLines([
    'BEGIN:VCARD',
    'VERSION:3.0',
    formatStructuredName(name),
    `FN:${escapeContentText(name)}`,
    company && `ORG:${escapeContentText(company)}`,
    title && `TITLE:${escapeContentText(title)}`,
    ...emails.map(email => `EMAIL;TYPE=INTERNET:${escapeContentText(email)}`),
    ...phones.map(phone => `TEL;TYPE=VOICE:${escapeContentText(phone)}`),
    ...urls.map(url => `URL:${url.replace(/[\s\p{Cc}]/gu, encodeURIComponent)}`),
    ...importantDates.flatMap(formatDateLines),
    tags.length > 0 && `CATEGORIES:${tags.map(escapeContentText).join(',')}`,
    note && `NOTE:${escapeContentText(note)}`,
    photoDataUri && formatPhotoLine(photoDataUri),
    'END:VCARD',
  ]);
}
