const PROFILE_URL =
  /^https:\/\/(?:[a-z]{1,3}\.)?linkedin\.com\/in\/([^/?#\s]{1,400})(?:\/[a-z]{2})?\/?(?:[?#].*)?$/i;

/** A start date, a dash, and an end date or a word such as "Present". */
const PERIOD_RANGE = /(?:19|20)\d\d[^-–—]{0,6}(?:\s-|[–—])\s*(\S.*)$/;

/** Returns the canonical address of a LinkedIn profile's main page, or null for any other page. */
export function parseProfileUrl(url: string): string | null {
  const slug = PROFILE_URL.exec(url)?.[1];
  return slug ? `https://www.linkedin.com/in/${slug}` : null;
}

export function isPeriodRange(text: string): boolean {
  return PERIOD_RANGE.test(text);
}

/** Whether `period` ends with a word instead of a date, in any language. */
export function isOngoingPeriod(period: string | null): boolean {
  const end = PERIOD_RANGE.exec(period ?? '')?.[1];
  return end !== undefined && !/\d/.test(end);
}
