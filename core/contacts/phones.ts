import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js';

export interface ParsedPhone {
  /** E.164, which cannot hold an extension. */
  number: string;
  extension: string | null;
}

/** Returns null for an invalid number. `region` (ISO 3166-1) applies without a country code. */
export function parsePhone(text: string, region: string): ParsedPhone | null {
  const country = region.toUpperCase();
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // Address books also use 00 as the international prefix in regions that dial another one.
  for (const candidate of new Set([text, text.replace(/^\s*00/, '+')])) {
    const phone = parsePhoneNumberFromString(candidate, defaultCountry);
    if (phone?.isValid()) {
      return {number: phone.number, extension: phone.ext ?? null};
    }
  }
  return null;
}

/** Returns `text` as E.164, or null when it is not a valid number. */
export function normalizePhone(text: string, region: string): string | null {
  return parsePhone(text, region)?.number ?? null;
}

/** Formats an E.164 number for display, as in `+1 415 555 0132`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
