import type {ColumnMapping} from '../../core/import/columns';
import {parseContactFile} from '../../functions/src/import/parseContactFile';

interface ParseOptions {
  fileName?: string;
  defaultCountry?: string;
  language?: string;
  mapping?: ColumnMapping;
}

export function parseFile(content: string | Uint8Array, options: ParseOptions = {}) {
  return parseContactFile({
    fileBytes: Buffer.from(content),
    fileName: 'contacts',
    defaultCountry: 'GB',
    ...options,
  });
}

export function listNames(content: string | Uint8Array) {
  return parseFile(content).contacts.map(({name}) => name);
}

export function buildVCard(...lines: string[]) {
  return ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
}
