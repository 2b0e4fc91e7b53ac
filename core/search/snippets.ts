import {findTextRanges, type TextRange} from '../text/findTextRanges';
import {isUnsegmentedToken, TOKEN_PATTERN} from './tokens';
import type {Snippet} from './types';

/** Short enough that the first match is on the first line of a narrow phone. */
const LEADING_CONTEXT_LENGTH = 24;
const SNIPPET_LENGTH = 120;
const ELLIPSIS = '…';

/** Returns the offsets at which `text` can be cut without splitting a word such as `we're`. */
function listBreakOffsets(text: string): number[] {
  return [...text.matchAll(TOKEN_PATTERN)]
    .filter(({0: token, index}) => text[index - 1] === ' ' || isUnsegmentedToken(token))
    .map(({index}) => index);
}

/** Returns the part of `passageText` around its first match. */
export function buildSnippet(passageText: string, query: string): Snippet {
  const text = passageText.replace(/\s+/g, ' ').trim();
  const ranges = findTextRanges(text, query);
  const [matchStart, matchEnd] = ranges[0] ?? [0, 0];
  const breakOffsets = [0, ...listBreakOffsets(text)];

  function findBreakOffset(minOffset: number): number {
    return breakOffsets.find(offset => offset >= minOffset) ?? text.length;
  }

  const characterWidth = isUnsegmentedToken(text.slice(matchStart, matchEnd)) ? 2 : 1;
  const start = Math.min(
    findBreakOffset(matchStart - LEADING_CONTEXT_LENGTH / characterWidth),
    matchStart,
  );
  const end = findBreakOffset(Math.max(matchEnd, start + SNIPPET_LENGTH));
  const prefix = start > 0 ? ELLIPSIS : '';
  const shift = prefix.length - start;
  return {
    text: prefix + text.slice(start, end).trimEnd() + (end < text.length ? ELLIPSIS : ''),
    ranges: ranges
      .filter(range => range[1] <= end)
      .map((range): TextRange => [range[0] + shift, range[1] + shift]),
  };
}
