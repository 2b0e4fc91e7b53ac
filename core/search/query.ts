import {isUnsegmentedToken, splitTokens} from './tokens';

export const MAX_QUERY_LENGTH = 200;

/** Phone keyboards replace a straight quotation mark with the one of their language. */
const QUOTATION_MARK_PATTERN = /["“”„«»「」＂]/g;

/** A typed word or a quoted phrase: tokens that must be adjacent in the text. */
export interface Clause {
  tokens: string[];
  /** Whether the last token also matches the start of a longer word. */
  isPrefix: boolean;
  /** The substring of a token text that matches the clause. */
  pattern: string;
  /** Like `pattern`, but with the last token as a whole word. */
  exactPattern: string;
}

function parseClause(text: string, isComplete: boolean): Clause[] {
  const tokens = splitTokens(text);
  if (tokens.length === 0) {
    return [];
  }
  const isPrefix = !isComplete && !isUnsegmentedToken(tokens[tokens.length - 1]);
  const exactPattern = ` ${tokens.join(' ')} `;
  return [
    {tokens, isPrefix, exactPattern, pattern: isPrefix ? exactPattern.trimEnd() : exactPattern},
  ];
}

/** A phrase without its closing quotation mark is still being typed, so it ends in a prefix. */
export function parseQuery(query: string): Clause[] {
  const parts = query.split(QUOTATION_MARK_PATTERN);
  return parts.flatMap((part, index) => {
    const isQuoted = index % 2 === 1;
    return isQuoted
      ? parseClause(part, index < parts.length - 1)
      : part.split(/[\s、，]+/).flatMap(word => parseClause(word, false));
  });
}

export function removeQuotationMarks(text: string): string {
  return text.replace(QUOTATION_MARK_PATTERN, ' ').replace(/ +/g, ' ').trim();
}

/** Returns the query that matches `text` as one phrase. */
export function quotePhrase(text: string): string {
  return `"${removeQuotationMarks(text)}"`;
}

/** Whether `tokenText`, a result of `buildTokenText`, has every clause. No clause matches nothing. */
export function matchesClauses(tokenText: string, clauses: Clause[], isExact = false): boolean {
  return (
    clauses.length > 0 &&
    clauses.every(clause => tokenText.includes(isExact ? clause.exactPattern : clause.pattern))
  );
}
