import times from 'lodash/times';
import {buildVocabularyWrites, planVocabularyAddition} from '../../../core/analysis/vocabulary';
import {buildTerm} from '../../support/vocabulary';

test.each([
  ['ARR, churn;NPS', ['ARR', 'churn', 'NPS']],
  ['- ARR\r\n\r\n2. "net churn"\tNPS', ['ARR', 'net churn', 'NPS']],
  ['1,3-butadiene', ['1,3-butadiene']],
  ['ARR, arr', ['ARR']],
])('the list %j has the terms %j', (text, addedTerms) => {
  expect(planVocabularyAddition(text, [])).toMatchObject({addedTerms});
});

test('a stored term is a duplicate in any case', () => {
  expect(planVocabularyAddition('arr', [buildTerm('ARR')])).toMatchObject({
    addedTerms: [],
    duplicateTerms: ['arr'],
  });
});

test('a term may have 60 characters but not 61', () => {
  expect(planVocabularyAddition(`${'a'.repeat(60)},${'b'.repeat(61)}`, [])).toMatchObject({
    addedTerms: ['a'.repeat(60)],
    oversizedTerms: ['b'.repeat(61)],
  });
});

test('the terms after the 200th overflow', () => {
  const storedTerms = times(199, index => buildTerm(`term ${index}`));

  expect(planVocabularyAddition('ARR, NPS', storedTerms)).toMatchObject({
    addedTerms: ['ARR'],
    overflowTerms: ['NPS'],
  });
});

test('a term has the same id in any case', () => {
  const [upperCaseWrite, lowerCaseWrite] = buildVocabularyWrites('owner', ['ARR', 'arr'], 0);

  expect(upperCaseWrite.id).toBe(lowerCaseWrite.id);
});
