import iconv from 'iconv-lite';
import {chardet} from 'jschardet';

/** Either iconv-lite lacks them, or ordinary ASCII text can be mistaken for them. */
const EXCLUDED_ENCODINGS = [
  'utf-7',
  'hz',
  'iso2022_jp_2',
  'iso2022_jp_2004',
  'iso2022_jp_ext',
  'iso2022_kr',
  'shift_jis_2004',
];

/** Decodes a text file of any common encoding, without its BOM. Returns null for binary data. */
export function decodeText(bytes: Uint8Array): string | null {
  const {encoding} = chardet.detect(bytes, {
    maxBytes: Math.max(bytes.length, 1),
    preferSuperset: true,
    encodingEra: chardet.EncodingEra.MODERN_WEB,
    excludeEncodings: EXCLUDED_ENCODINGS,
  });
  // jschardet's name for UTF-8 with a BOM is `UTF-8-SIG`.
  return encoding === null ? null : iconv.decode(bytes, encoding.replace('-SIG', ''));
}
