import times from 'lodash/times';
import {buildVocabularyPrompt} from '../../../functions/src/analysis/vocabularyPrompt';
import {buildContact} from '../../support/factories';
import {buildTerm} from '../../support/vocabulary';

const NEWER_TERMS = times(199, index => buildTerm(`term ${index}`, index + 1));

function listPromptEntries(contacts = []) {
  const terms = [buildTerm('Kubernetes', 0), ...NEWER_TERMS];
  return buildVocabularyPrompt({terms, contacts, events: [], title: null}).split(', ');
}

test('the prompt holds the 60 newest terms', () => {
  expect(listPromptEntries()).toEqual(NEWER_TERMS.slice(-60).map(({term}) => term));
});

test("the prompt ends with the terms in a linked contact's notes and that contact's name", () => {
  const contact = buildContact({name: 'Maya Chen', notes: 'Runs the kubernetes migration'});

  expect(listPromptEntries([contact]).slice(-2)).toEqual(['Kubernetes', 'Maya Chen']);
});
