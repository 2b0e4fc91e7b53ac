import fc from 'fast-check';
import {matchesClauses, parseQuery} from '../../../core/search/query';
import {addRecentQuery} from '../../../core/search/recentQueries';
import {buildSnippet} from '../../../core/search/snippets';
import {buildTokenText} from '../../../core/search/tokens';
import {findTextRanges} from '../../../core/text/findTextRanges';

function matchesQuery(text, query) {
  return matchesClauses(buildTokenText(text), parseQuery(query));
}

function listHighlights(text, query) {
  return findTextRanges(text, query).map(range => text.slice(...range));
}

describe.each([
  ['a prefix', 'lisb', 'Moving to Lisbon.', ['Lisbon']],
  ['words in any order', 'lease lisbon', 'The Lisbon lease', ['Lisbon', 'lease']],
  ['a phrase', '"summer house"', 'At the summer  house, then', ['summer  house']],
  ['a phrase in typographic quotes', '“summer house”', 'the summer house', ['summer house']],
  ['an unfinished phrase', '"summer ho', 'the summer house', ['summer house']],
  ['another case and accent', 'ZOE', 'Ask Zoë', ['Zoë']],
  ['a decomposed accent', 'tomás', 'Toma\u0301s called', ['Toma\u0301s']],
  ['a sharp s', 'strasse', 'Die Straße', ['Straße']],
  ['a word after an elision', 'avion', "Dans l'avion", ['avion']],
  ['either apostrophe', "o'brien", 'With O’Brien', ['O’Brien']],
  ['an e-mail address', 'maya@exam', 'maya@example.com', ['maya@example']],
  ['Cyrillic', 'елка', 'Новая Ёлка', ['Ёлка']],
  ['a Greek prefix that ends in sigma', 'ΚΟΣ', 'ο κόσμος', ['κόσμος']],
  ['Arabic without its vowel marks', 'محمد', 'قال مُحَمَّد', ['مُحَمَّد']],
  ['a Chinese word in a sentence', '合同', '我们下周签合同吧', ['合同']],
  ['a Japanese word in a sentence', '東京', '来月東京に引っ越します', ['東京']],
  ['half-width katakana', 'ガイド', '旅行ｶﾞｲﾄﾞです', ['ｶﾞｲﾄﾞ']],
  ['a Korean word before its particle', '서울', '다음 달에 서울로 갑니다', ['서울']],
  ['a Latin word in Japanese', 'zoom', '明日Zoomで会議', ['Zoom']],
  ['a Thai word in a sentence', 'กรุงเทพ', 'ไปกรุงเทพพรุ่งนี้', ['กรุงเทพ']],
])('%s', (_title, query, text, expectedHighlights) => {
  test('matches', () => expect(matchesQuery(text, query)).toBe(true));
  test('is highlighted', () => expect(listHighlights(text, query)).toEqual(expectedHighlights));
});

test.each([
  ['the middle of a word', 'art', 'We start now'],
  ['only one of two words', 'lisbon porto', 'Moving to Lisbon'],
  ['a phrase in another order', '"house summer"', 'the summer house'],
  ['a quoted word as a prefix', '"mark"', 'the market'],
  ['separated Chinese characters', '合同', '合作的同事'],
  ['a regular expression', 'l.*n', 'Lisbon'],
  ['punctuation alone', '?!', 'Really?!'],
])('%s does not match', (_title, query, text) => {
  expect(matchesQuery(text, query)).toBe(false);
});

test('findTextRanges merges the overlapping matches of two clauses', () => {
  expect(listHighlights('the summer house', 'sum "summer house"')).toEqual(['summer house']);
});

test('any text that matches a query has a highlight', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', maxLength: 30}), fc.nat(10), (text, length) => {
      const query = [...text].slice(0, length).join('');
      return !matchesQuery(text, query) || buildSnippet(text, query).ranges.length > 0;
    }),
    {seed: 1, numRuns: 500},
  );
});

test('buildSnippet cuts a long passage between words around the match', () => {
  const snippet = buildSnippet(
    `${'before '.repeat(30)}Lisbon${' afterwards'.repeat(30)}`,
    'lisbon',
  );

  expect(snippet).toEqual({
    text: `…before before before Lisbon${' afterwards'.repeat(9)}…`,
    ranges: [[22, 28]],
  });
});

test('buildSnippet does not start inside a contraction', () => {
  expect(buildSnippet("I do. We're moving to Lisbon in March", 'march').text).toBe(
    '…moving to Lisbon in March',
  );
});

test('addRecentQuery moves another spelling of a query to the front', () => {
  expect(addRecentQuery(['lease', 'zoe'], ' Zoë ')).toEqual(['Zoë', 'lease']);
});

test('addRecentQuery keeps eight queries', () => {
  expect(addRecentQuery([...'abcdefgh'], 'z')).toEqual([...'zabcdefg']);
});
