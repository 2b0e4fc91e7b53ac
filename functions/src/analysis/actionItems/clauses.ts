import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import {anyOf} from '../languages/pattern';
import type {ActionData, Language} from '../languages/types';
import {isCapitalized, splitAtIndexes, tokenizeText} from '../tokens';
import {getCompiledRules} from './compileRules';

export interface Clause {
  text: string;
  isQuestion: boolean;
  /** Whether it starts with "and", so that it can share the previous clause's subject. */
  isCoordinated: boolean;
  isHypothetical: boolean;
}

const CLAUSE_PUNCTUATION = /[,;:](?= )|[，；：—]| [–-] /g;
const EDGE_PUNCTUATION = /^[\s,;:.，、；：—–¿¡"“«-]+|[\s,;:，、；：—–.!?…。！？-]+$/g;

const getClausePatterns = memoize(({conjunctions, padding, priorities}: ActionData) => ({
  /** The rest of an enumeration such as "milk, eggs and bread". */
  listRemainder: anyOf`(?:[^ ,]+(?: [^ ,]+)?,\s){0,8}(?:[^ ,]+(?: [^ ,]+)? )?${conjunctions} [^ ,]+(?: [^ ,]+){0,3}$`,
  ignoredWords: anyOf`${priorities.low}, ${padding}, ${priorities.urgent}`,
}));

function findPunctuationBreaks(text: string, actions: ActionData): number[] {
  const {listRemainder} = getClausePatterns(actions);
  const {anyForm} = getCompiledRules(actions);
  return [...text.matchAll(CLAUSE_PUNCTUATION)]
    .map(({index}) => index)
    .filter(index => {
      const remainder = text.slice(index);
      const isInList = listRemainder.matchesStart(remainder) && !anyForm.occursIn(remainder);
      return !isInList && !actions.complementCues?.matchesEnd(text.slice(0, index));
    });
}

/** Finds the "and" of "call Tom and send the deck", but not of "review and sign the lease". */
function findCoordinationBreaks(text: string, language: Language, actions: ActionData): number[] {
  const {anyForm, leadingVerb} = getCompiledRules(actions);
  return actions.conjunctions
    .findAll(text)
    .filter(({index, 0: conjunction}) => {
      const remainder = text.slice(index + conjunction.length).trim();
      const verbMatch = leadingVerb.pattern.find(remainder);
      if (!verbMatch) {
        return false;
      }
      const [previousWord, lastWord] = tokenizeText(text.slice(0, index), language).slice(-2);
      const isAfterVerb =
        !lastWord ||
        (anyForm.matchesWhole(lastWord.text) &&
          !previousWord.isContent &&
          !language.nounMarkers?.matchesWhole(previousWord.text));
      const [nextWord] = tokenizeText(remainder.slice(verbMatch[0].length), language);
      const isNoun =
        language.hasNounsLikeVerbs &&
        (!nextWord || (nextWord.isContent && !isCapitalized(nextWord.text)));
      return !isAfterVerb && !isNoun;
    })
    .map(({index}) => index);
}

/** Splits a sentence into clauses without padding, discourse markers or enclosing punctuation. */
export function splitClauses(
  sentenceText: string,
  language: Language,
  actions: ActionData,
): Clause[] {
  const text = getClausePatterns(actions).ignoredWords.removeAll(sentenceText);
  const breakIndexes = [
    ...findPunctuationBreaks(text, actions),
    ...findCoordinationBreaks(text, language, actions),
    ...language.clauseStarts.findAll(text).map(({index}) => index),
  ];
  const pieces = splitAtIndexes(text, sortBy(breakIndexes)).filter(piece =>
    /[\p{L}\p{N}]/u.test(piece),
  );
  const bareTexts = pieces.map(piece => piece.replace(EDGE_PUNCTUATION, ''));
  const conditionFlags = bareTexts.map(bareText => actions.conditions.occursIn(bareText));
  return bareTexts.map((bareText, index) => ({
    text: language.openers.trimStart(bareText),
    isQuestion: /[?？]/.test(pieces[index]),
    isCoordinated: actions.conjunctions.matchesStart(bareText),
    isHypothetical: conditionFlags.slice(Math.max(0, index - 1), index + 2).includes(true),
  }));
}
