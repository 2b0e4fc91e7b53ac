import ical, {type VEvent} from 'node-ical';

const VALUE_PATTERNS = {EXDATE: /^\s*\d{8}(T\d{6}Z?)?\s*$/, DURATION: /\d[WDHMS]/};

/** Returns the unfolded content lines, with property and component names in upper case. */
export function splitContentLines(icsText: string): string[] {
  return icsText
    .trim()
    .replace(/[\r\n]+/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map(line => line.trim().replace(/^(?:(?:begin|end):)?[\w-]+/i, name => name.toUpperCase()));
}

/** Returns the lines between each `BEGIN:{name}` and its `END`. */
export function listComponents(lines: string[], name: string): string[][] {
  const components: string[][] = [];
  let startIndex: number | null = null;
  lines.forEach((line, index) => {
    if (line === `BEGIN:${name}`) {
      startIndex = index + 1;
    } else if (line === `END:${name}` && startIndex !== null) {
      components.push(lines.slice(startIndex, index));
      startIndex = null;
    }
  });
  return components;
}

/** Removes nested components, such as alarms, which have a `UID` and attendees of their own. */
export function omitSubcomponents(lines: string[]): string[] {
  let depth = 0;
  return lines.filter(line => {
    const isEnd = line.startsWith('END:');
    depth += Number(line.startsWith('BEGIN:')) - Number(isEnd);
    return depth === 0 && !isEnd;
  });
}

export function isProperty(line: string, name: string): boolean {
  return line.startsWith(`${name}:`) || line.startsWith(`${name};`);
}

export function findPropertyValue(lines: string[], name: string): string | undefined {
  const line = lines.find(candidate => isProperty(candidate, name));
  return line?.slice(line.indexOf(':') + 1);
}

/** node-ical ignores these values too, but writes them, whatever they hold, to the log. */
function removeMalformedValues(line: string): string[] {
  const pattern = Object.entries(VALUE_PATTERNS).find(([name]) => isProperty(line, name))?.[1];
  if (!pattern) {
    return [line];
  }
  const valueIndex = line.lastIndexOf(':') + 1;
  const values = line
    .slice(valueIndex)
    .split(',')
    .filter(value => pattern.test(value));
  return values.length > 0 ? [line.slice(0, valueIndex) + values.join()] : [];
}

/**
 * Parses the properties of one event. `UID` is withheld because node-ical uses it as an object
 * key, so the value `__proto__` would modify `Object.prototype`.
 */
export function parseEventLines(eventLines: string[], precedingLines: string[] = []): VEvent {
  const lines = [...precedingLines, 'BEGIN:VEVENT', ...eventLines, 'END:VEVENT'];
  const components = ical.sync.parseICS(
    lines
      .filter(line => !/^"*U"*I"*D"*[;:]/i.test(line))
      .flatMap(removeMalformedValues)
      .join('\n'),
  );
  return Object.values(components).find(component => component?.type === 'VEVENT') as VEvent;
}
