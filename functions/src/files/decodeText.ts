import iconv from 'iconv-lite';
import {chardet} from 'jschardet';

/** Decodes a text file of any common encoding, without its BOM. Returns null for binary data. */
export function decodeText(bytes: Uint8Array): string | null {
  const {encoding} = chardet.detect(bytes, {
    maxBytes: Math.max(bytes.length, 1),
    preferSuperset: true,
    encodingEra: chardet.EncodingEra.MODERN_WEB,
  });
  return encoding === null ? null : iconv.decode(bytes, encoding);
}
