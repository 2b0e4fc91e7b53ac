import fc from 'fast-check';
import difference from 'lodash/difference';
import {matchesClauses, parseQuery} from '../../../core/search/query';
import {listTiers, tokenizeDocument} from '../../../core/search/ranking';
import {listDocumentTerms, listQueryTerms} from '../../../functions/src/search/terms';

const textArbitrary = fc
  .array(fc.constantFrom('a', 'É', 'ß', 'international', '東', '𠮷', '서', '7', ' ', ' ', '-'), {
    maxLength: 12,
  })
  .map(parts => parts.join(''));

test('a document has every term of each tier that it matches', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      fc.nat(5),
      fc.nat(25),
      fc.constantFrom('', '"'),
      (title, start, length, quote) => {
        const document = {
          collection: 'contacts',
          id: 'id',
          group: 'contacts',
          at: 0,
          title,
          passages: [],
        };
        const clauses = parseQuery(quote + [...title].slice(start, start + length).join(''));
        const {tokenTexts} = tokenizeDocument(document);

        const queryTerms = listTiers('contacts', clauses)
          .filter(({scope, isExact}) => matchesClauses(tokenTexts[scope], clauses, isExact))
          .flatMap(tier => listQueryTerms(clauses, tier));

        expect(difference(queryTerms, listDocumentTerms(document))).toEqual([]);
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});

test.each([
  ['lis', ['lis']],
  ['"next week"', ['next_week', 'next_', 'week_']],
  ['東京', ['東_京', '東_', '京_']],
])('listQueryTerms converts %s to %j', (query, expectedTerms) => {
  expect(listQueryTerms(parseQuery(query), {scope: 'all', isExact: false})).toEqual(expectedTerms);
});
