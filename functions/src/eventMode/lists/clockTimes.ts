const MAX_CELL_LENGTH = 100;
const NOON_MINUTE = 12 * 60;
const MERIDIEM = '[ap]\\.?m\\b\\.?';

/** `9:30`, `09:30:00`, `9.30`, `9h30`, `9h`, `9:30 PM` and `9pm`, but no part of `14.01.2027`. */
export const CLOCK_TIME = `(?<![\\d.:/])\\d{1,2}(?:(?::\\d\\d(?::\\d\\d(?:\\.\\d+)?)?|\\.\\d\\d(?![./]))(?!\\d)(?:\\s?(?:${MERIDIEM}|h\\b|uhr\\b))?|h(?:\\d\\d)?\\b|\\s?(?:${MERIDIEM}|uhr\\b))`;
export const RANGE_SEPARATOR = '\\s?(?:[-–—~]|to|until|bis|à|a)\\s?';
const TIME_RANGE = new RegExp(
  `(${CLOCK_TIME}|^\\d{1,2}(?=${RANGE_SEPARATOR}${CLOCK_TIME}))(?:${RANGE_SEPARATOR}(${CLOCK_TIME}))?`,
  'i',
);

/** Returns the minutes since midnight, or NaN for a time that does not exist. */
function parseClockTime(text: string): number {
  const [hour, minute = 0] = (text.match(/\d+/g) ?? []).map(Number);
  const meridiem = /[ap](?=\.?m)/i.exec(text)?.[0].toLowerCase();
  if (minute > 59 || hour > (meridiem ? 12 : 24)) {
    return NaN;
  }
  return meridiem
    ? (hour % 12) * 60 + minute + (meridiem === 'p' ? NOON_MINUTE : 0)
    : hour * 60 + minute;
}

/** Separates the time or the time range in `text`, as minutes since midnight, from the rest. */
export function splitTimes(text: string): {times: number[]; remainder: string} {
  const match = text.length > MAX_CELL_LENGTH ? null : TIME_RANGE.exec(text);
  if (!match) {
    return {times: [], remainder: text};
  }
  const [range, startText, endText] = match;
  const times = (endText ? [startText, endText] : [startText]).map(parseClockTime);
  // In `2:00–2:45 PM`, the start is in the afternoon too.
  if (/p/i.test(endText ?? '') && !/m/i.test(startText) && times[0] + NOON_MINUTE < times[1]) {
    times[0] += NOON_MINUTE;
  }
  const remainder = text
    .replace(range, ' ')
    .trim()
    .replace(/(?<=\d)T$|,$| at$|^, ?/, '');
  return {times, remainder};
}

/** Reads `45`, `45 min`, `1:30`, `1h30` and `1.5 hours` as minutes. Returns NaN for other text. */
export function parseDurationMinutes(text: string): number {
  const match = /^(?:(\d+(?:\.\d+)?) ?(?::|h[a-z]*) ?)?(?:(\d+)(?::00|\.0+| ?m[a-z.]*)?)?$/i.exec(
    text.slice(0, MAX_CELL_LENGTH).replace(',', '.'),
  );
  return match ? Math.round(Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0)) : NaN;
}
