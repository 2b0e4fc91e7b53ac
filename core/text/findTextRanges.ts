import {normalizeText} from './normalizeText';

/** UTF-16 offsets; `end` is exclusive. */
export type TextRange = [start: number, end: number];

/** Returns where `query` occurs in `text`, ignoring letter case and accents. */
export function findTextRanges(text: string, query: string): TextRange[] {
  const normalizedQuery = [...query.trim()].map(normalizeText).join('');
  if (!normalizedQuery) {
    return [];
  }
  // Normalization can change a character's length, so each normalized unit records its source.
  const sourceRanges: TextRange[] = [];
  let normalizedText = '';
  let offset = 0;
  for (const character of text) {
    normalizedText += normalizeText(character);
    while (sourceRanges.length < normalizedText.length) {
      sourceRanges.push([offset, offset + character.length]);
    }
    offset += character.length;
  }

  const ranges: TextRange[] = [];
  let index = normalizedText.indexOf(normalizedQuery);
  while (index !== -1) {
    const endIndex = index + normalizedQuery.length;
    ranges.push([sourceRanges[index][0], sourceRanges[endIndex - 1][1]]);
    index = normalizedText.indexOf(normalizedQuery, endIndex);
  }
  return ranges.filter(
    ([start], rangeIndex) => rangeIndex === 0 || start >= ranges[rangeIndex - 1][1],
  );
}
