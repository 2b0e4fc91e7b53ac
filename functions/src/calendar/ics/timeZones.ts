import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import memoize from 'lodash/memoize';
import {findPropertyValue, listComponents, parseEventLines} from './components';

const LOCAL_TIME_PROPERTY =
  /^(DTSTART|DTEND|EXDATE|RDATE|RECURRENCE-ID)(;.*)?:(\d{8}T\d{6}(?:[,/][^:]*)?)$/;
const TZID_PARAMETER = /;TZID=(?:"([^"]*)"|([^;]*))/i;

function isIanaZone(name: string | undefined): name is string {
  return name !== undefined && !isError(attempt(() => Intl.DateTimeFormat('en', {timeZone: name})));
}

/** Returns the offset in `name` in the one form that node-ical reads: `"(UTC+05:30)"`. */
function findUtcOffset(name: string | undefined): string | undefined {
  const [, hours, minutes] = /([+-]\d\d):?(\d\d)/.exec(name ?? '') ?? [];
  return hours && `"(UTC${hours}:${minutes})"`;
}

/**
 * node-ical reads a floating time, or one in a zone that it does not know, in the server's zone.
 * The returned function rewrites a content line so that its local times have a known `TZID`.
 */
export function createZoneNormalizer(
  calendarLines: string[],
  defaultZone: string,
  year: number,
): (line: string) => string {
  const sampleTime = `${year}0115T120000`;
  const definitions = new Map(
    listComponents(calendarLines, 'VTIMEZONE').map(lines => [
      findPropertyValue(lines, 'TZID')?.replace(/["\\]/g, ''),
      ['BEGIN:VTIMEZONE', ...lines, 'END:VTIMEZONE'],
    ]),
  );

  const resolveZone = memoize((name: string): string => {
    // Some producers put their own prefix before an IANA name.
    const ianaName = /^\/.*?\/([A-Z][a-z]+\/.+)$/.exec(name)?.[1];
    if (isIanaZone(ianaName)) {
      return ianaName;
    }
    const definition = definitions.get(name);
    const isCustom = /^(tzone:|Customized Time Zone|\(no TZ)/.test(name);
    const namedZone = isCustom
      ? undefined
      : parseEventLines([`DTSTART;TZID="${name}":${sampleTime}`]).start.tz;
    if (isIanaZone(namedZone)) {
      return findUtcOffset(namedZone) ?? namedZone;
    }
    // For a floating time, node-ical finds the zone whose offsets match the preceding definition.
    const definedZone =
      definition && parseEventLines([`DTSTART:${sampleTime}`], definition).start.tz;
    return findUtcOffset(definedZone) ?? definedZone ?? findUtcOffset(name) ?? defaultZone;
  });

  return line => {
    const [, property, parameters = '', value] = LOCAL_TIME_PROPERTY.exec(line) ?? [];
    if (!property || /;VALUE=DATE(;|$)/.test(parameters)) {
      return line;
    }
    const [, quotedName, name = quotedName] = TZID_PARAMETER.exec(parameters) ?? [];
    return `${property};TZID=${name ? resolveZone(name) : defaultZone}:${value}`;
  };
}
