import deburr from 'lodash/deburr';

/** Folds letter case and accents, so that `zoe` equals `Zoë` and `lodz` equals `Łódź`. */
export function normalizeText(text: string): string {
  return deburr(text.normalize('NFKD')).normalize('NFC').toLowerCase();
}

/** Splits a typed query into normalized terms. */
export function splitQuery(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}
