import once from 'lodash/once';

const SPACED_LETTER = '[0-9a-zÀ-ɏЀ-ӿ]';
/** Unlike `\b`, this knows accented and Cyrillic letters, and holds anywhere in Chinese text. */
const BOUNDARY = `(?!(?<=${SPACED_LETTER})${SPACED_LETTER})`;
const SEPARATORS = '[\\s,、，]*';

/** A case-insensitive regular expression that never starts or ends inside a word. */
export class Pattern {
  private readonly getAnywhere = this.compileLazily(body => body);
  private readonly getGlobal = this.compileLazily(body => body, 'g');
  private readonly getWhole = this.compileLazily(body => `^${body}$`);
  private readonly getLeading = this.compileLazily(body => `^${SEPARATORS}${body}${SEPARATORS}`);
  private readonly getTrailing = this.compileLazily(body => `${body}${SEPARATORS}$`);
  private readonly getWithCommas = this.compileLazily(body => `(?:, )?${body}[,、，]?`, 'g');

  constructor(private readonly source: string) {}

  /** Defers compilation, so that a cold start pays only for the languages in use. */
  private compileLazily(wrapBody: (body: string) => string, flags = ''): () => RegExp {
    return once(() => new RegExp(wrapBody(`${BOUNDARY}${this}${BOUNDARY}`), `iu${flags}`));
  }

  toString(): string {
    return `(?:${this.source})`;
  }

  find(text: string): RegExpExecArray | null {
    return this.getAnywhere().exec(text);
  }

  findAll(text: string): RegExpExecArray[] {
    return this.occursIn(text) ? [...text.matchAll(this.getGlobal())] : [];
  }

  occursIn(text: string): boolean {
    return this.getAnywhere().test(text);
  }

  matchesWhole(text: string): boolean {
    return this.getWhole().test(text);
  }

  matchesStart(text: string): boolean {
    return this.getLeading().test(text);
  }

  matchesEnd(text: string): boolean {
    return this.getTrailing().test(text);
  }

  replaceAll(text: string, replacement: string): string {
    return collapseSpaces(text.replace(this.getGlobal(), replacement));
  }

  /** Removes every match, with the commas that enclose it. */
  removeAll(text: string): string {
    return collapseSpaces(text.replace(this.getWithCommas(), ''));
  }

  trimStart(text: string): string {
    return removeRepeatedly(text, this.getLeading());
  }

  trimEnd(text: string): string {
    return removeRepeatedly(text, this.getTrailing());
  }
}

function removeRepeatedly(text: string, expression: RegExp): string {
  const remainder = text.replace(expression, '');
  return remainder === text ? text : removeRepeatedly(remainder, expression);
}

export function collapseSpaces(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.](?: |$))/g, '')
    .trim();
}

/** Splits a list whose items end at a comma followed by whitespace. */
export function splitList(list: string): string[] {
  return list
    .trim()
    .split(/,\s+/)
    .map(item => item.replace(/\s+/g, ' '));
}

export function splitWords(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** A template tag for a comma-separated list of alternatives, each a regular expression. */
export function anyOf(strings: TemplateStringsArray, ...values: (Pattern | string)[]): Pattern {
  return new Pattern(splitList(String.raw(strings, ...values)).join('|'));
}

export const NO_MATCH = new Pattern('(?!)');

/** A template tag like `anyOf`, for a list in which an item's index is its meaning. */
export function listOf(strings: TemplateStringsArray, ...values: (Pattern | string)[]): Pattern[] {
  return splitList(String.raw(strings, ...values)).map(source => new Pattern(source));
}
