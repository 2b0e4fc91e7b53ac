import round from 'lodash/round';
import type {Position} from '../calendar/types';

/** About one metre. */
const DECIMAL_COUNT = 5;
const MAX_TEXT_LENGTH = 80;
const NUMBER = '\\d+(?:[.,]\\d+)?';
const POINT_PAIR = /^([+-]?\d+(?:\.\d+)?)°? ?[,; ] ?([+-]?\d+(?:\.\d+)?)°?$/;
const COMMA_PAIR = /^([+-]?\d+(?:,\d+)?)°?(?: ?; ?|,? )([+-]?\d+(?:,\d+)?)°?$/;
const ANGLE = `(${NUMBER}) ?°? ?(?:(${NUMBER})['′’] ?(?:(${NUMBER})["″”] ?)?)?`;
const COMPASS_PAIR = new RegExp(`^${ANGLE}([NS])[,; ]*${ANGLE}([EW])$`);

function parseNumber(text: string = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseAngle([degrees, minutes, seconds, hemisphere]: string[]): number {
  if (parseNumber(minutes) >= 60 || parseNumber(seconds) >= 60) {
    return NaN;
  }
  const angle = parseNumber(degrees) + parseNumber(minutes) / 60 + parseNumber(seconds) / 3600;
  return 'SW'.includes(hemisphere) ? -angle : angle;
}

function parseAngles(text: string): number[] {
  const compassParts = COMPASS_PAIR.exec(text);
  if (compassParts) {
    return [parseAngle(compassParts.slice(1, 5)), parseAngle(compassParts.slice(5))];
  }
  return (POINT_PAIR.exec(text) ?? COMMA_PAIR.exec(text) ?? []).slice(1).map(parseNumber);
}

/** Reads `38.77, -9.09`, `38,77; -9,09` and `38°46'14"N 9°05'37"W`. Returns null for other text. */
export function parseCoordinates(text: string): Position | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const [lat, lng] = parseAngles(
    text
      .replace(/[\s()]+/g, ' ')
      .replace(/[−–]/g, '-')
      .trim()
      .toUpperCase(),
  );
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? {lat: round(lat, DECIMAL_COUNT), lng: round(lng, DECIMAL_COUNT)}
    : null;
}

export function formatCoordinates({lat, lng}: Position): string {
  return `${round(lat, DECIMAL_COUNT)}, ${round(lng, DECIMAL_COUNT)}`;
}
