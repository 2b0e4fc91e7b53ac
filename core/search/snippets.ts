import {findTextRanges, type TextRange} from '../text/findTextRanges';
import {isUnsegmentedToken, TOKEN_PATTERN} from './tokens';
import type {Snippet} from './types';

/** Short enough that the first match is on the first line of a narrow phone. */
const LEADING_CONTEXT_LENGTH = 24;
const SNIPPET_LENGTH = 120;
const ELLIPSIS = '…';

/** Returns the part of `passageText` around its first match, cut between tokens. */
export function buildSnippet(passageText: string, query: string): Snippet {
  const text = passageText.replace(/\s+/g, ' ').trim();
  const ranges = findTextRanges(text, query);
  const [matchStart, matchEnd] = ranges[0] ?? [0, 0];
  const tokenStarts = Array.from(text.matchAll(TOKEN_PATTERN), ({index}) => index);

  function findTokenStart(minOffset: number): number {
    return minOffset <= 0 ? 0 : (tokenStarts.find(offset => offset >= minOffset) ?? text.length);
  }

  const characterWidth = isUnsegmentedToken(text.slice(matchStart, matchEnd)) ? 2 : 1;
  const start = findTokenStart(matchStart - LEADING_CONTEXT_LENGTH / characterWidth);
  const end = findTokenStart(Math.max(matchEnd, start + SNIPPET_LENGTH));
  const prefix = start > 0 ? ELLIPSIS : '';
  const shift = prefix.length - start;
  return {
    text: prefix + text.slice(start, end).trimEnd() + (end < text.length ? ELLIPSIS : ''),
    ranges: ranges
      .filter(range => range[1] <= end)
      .map((range): TextRange => [range[0] + shift, range[1] + shift]),
  };
}
