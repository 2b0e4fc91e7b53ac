import sortedLastIndex from 'lodash/sortedLastIndex';
import {parseQuery} from '../search/query';
import {foldText, TOKEN_PATTERN} from '../search/tokens';

/** UTF-16 offsets; `end` is exclusive. */
export type TextRange = [start: number, end: number];

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const [start, end] of [...ranges].sort((a, b) => a[0] - b[0])) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && start <= lastRange[1]) {
      lastRange[1] = Math.max(lastRange[1], end);
    } else {
      mergedRanges.push([start, end]);
    }
  }
  return mergedRanges;
}

/** Returns the words and phrases of `text` that the search query `query` matches, in order. */
export function findTextRanges(text: string, query: string): TextRange[] {
  const clauses = parseQuery(query);
  if (clauses.length === 0) {
    return [];
  }
  // Folding can change a token's length, so each token records its offsets in both texts.
  const sourceRanges: TextRange[] = [];
  const tokenOffsets: number[] = [];
  let tokenText = ' ';
  for (const {0: token, index} of text.matchAll(TOKEN_PATTERN)) {
    sourceRanges.push([index, index + token.length]);
    tokenOffsets.push(tokenText.length);
    tokenText += `${foldText(token)} `;
  }

  function getSourceRange(tokenTextOffset: number): TextRange {
    return sourceRanges[sortedLastIndex(tokenOffsets, tokenTextOffset) - 1];
  }

  const ranges: TextRange[] = [];
  for (const {pattern} of clauses) {
    let offset = tokenText.indexOf(pattern);
    while (offset !== -1) {
      // A pattern starts with the space before its first token.
      ranges.push([getSourceRange(offset + 1)[0], getSourceRange(offset + pattern.length - 1)[1]]);
      offset = tokenText.indexOf(pattern, offset + 1);
    }
  }
  return mergeRanges(ranges);
}
