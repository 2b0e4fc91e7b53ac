import dropRightWhile from 'lodash/dropRightWhile';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import {Pattern} from './languages/pattern';
import type {Language} from './languages/types';
import type {Sentence} from './sentences';
import {isCapitalized, listStems, type Token} from './tokens';

const MAX_PHRASE_COUNT = 8;
/** Beyond this many, a phrase needs more than one plain mention. */
const MIN_PHRASE_COUNT = 3;
const MIN_SCORE = 1.9;
const MAX_PHRASE_WORD_COUNT = 3;
const MAX_PHRASE_LENGTH = 40;
const COMPOUND_FACTOR = 2.2;
const NAME_FACTOR = 1.3;
const HIGHLIGHT_FACTOR = 1.5;
const NEWS_FACTOR = 1.35;

interface Phrase {
  text: string;
  stems: string[];
  /** Whether an article or a capital letter shows that it is a noun phrase. */
  isNoun: boolean;
  score: number;
}

/** Adjacent words that may form a noun phrase, and the word before them. */
interface TokenRun {
  tokens: Token[];
  precedingToken?: Token;
}

const getDateWords = memoize(({anyMonth, grammar}: Language): Pattern => {
  const dates = grammar?.dates;
  const patterns = dates
    ? [...dates.weekdays, ...dates.numbers, ...Object.values(dates.relativeDays)]
    : [];
  return new Pattern([anyMonth, ...patterns, '\\d.*'].join('|'));
});

const getVerbForms = memoize(
  ({grammar}: Language) =>
    new Set(grammar?.actions.verbs.flatMap(({forms}) => Object.values(forms).flat())),
);

function isNounMarker(token: Token | undefined, {nounMarkers}: Language): boolean {
  return token !== undefined && Boolean(nounMarkers?.matchesWhole(token.text));
}

function isName(token: Token): boolean {
  return token.index > 0 && isCapitalized(token.text);
}

function canBeInPhrase(token: Token, language: Language): boolean {
  return (
    token.isContent &&
    !getDateWords(language).matchesWhole(token.text) &&
    (isName(token) || !language.nonNouns.matchesWhole(token.text))
  );
}

function canExtendRun({tokens}: TokenRun, token: Token, {text, language}: Sentence): boolean {
  const lastToken = tokens[tokens.length - 1];
  const gap = text.slice(lastToken.index + lastToken.text.length, token.index);
  if (gap !== language.wordSeparator) {
    return tokens.length === 1 && language.nounLinks.matchesWhole(gap.trim());
  }
  // Without a language's own data, only capitals show that two words belong together.
  return language.grammar
    ? !language.subjectVerbPairs.matchesWhole(`${lastToken.text} ${token.text}`)
    : isName(lastToken) && isName(token);
}

function listTokenRuns(sentence: Sentence): TokenRun[] {
  const {tokens, language} = sentence;
  const runs: TokenRun[] = [];
  tokens.forEach((token, index) => {
    if (!canBeInPhrase(token, language)) {
      return;
    }
    const run = runs.at(-1);
    const precedingToken = tokens[index - 1];
    const isVerb =
      getVerbForms(language).has(token.lowerText) &&
      !isName(token) &&
      !isNounMarker(precedingToken, language);
    if (run && canExtendRun(run, token, sentence) && (!isVerb || language.hasNounsLikeVerbs)) {
      run.tokens.push(token);
    } else if (!isVerb) {
      runs.push({tokens: [token], precedingToken});
    }
  });
  return runs;
}

export function listPhrases(sentence: Sentence, sentenceWeight = 1): Phrase[] {
  const {language} = sentence;
  return listTokenRuns(sentence).flatMap(run => {
    const tokens = dropRightWhile(
      run.tokens,
      token => !isName(token) && language.modifiers.matchesWhole(token.text),
    ).slice(-MAX_PHRASE_WORD_COUNT);
    const lastToken = tokens.at(-1);
    if (!lastToken || (tokens.length === 1 && language.vagueNouns.matchesWhole(lastToken.text))) {
      return [];
    }
    return {
      text: sentence.text
        .slice(tokens[0].index, lastToken.index + lastToken.text.length)
        .replace(/'s$/, ''),
      stems: listStems(tokens, language),
      isNoun:
        !language.nounMarkers || isNounMarker(run.precedingToken, language) || isName(lastToken),
      score:
        sentenceWeight *
        (tokens.length > 1 ? COMPOUND_FACTOR : 1) *
        (tokens.some(isName) ? NAME_FACTOR : 1),
    };
  });
}

function getSentenceWeight({text, language}: Sentence, isHighlighted: boolean): number {
  return (
    (isHighlighted ? HIGHLIGHT_FACTOR : 1) * (language.newsWords.occursIn(text) ? NEWS_FACTOR : 1)
  );
}

function isOverlapping(first: Phrase, second: Phrase): boolean {
  const sharedCount = first.stems.filter(stem => second.stems.includes(stem)).length;
  return sharedCount >= Math.min(2, first.stems.length, second.stems.length);
}

/** Returns the noun phrases that recur most, or occur in `highlightedSentences`, best first. */
export function extractKeyPhrases(
  sentences: Sentence[],
  highlightedSentences: Set<Sentence>,
): string[] {
  const phrases = new Map<string, Phrase>();
  const topicalSentences = sentences.filter(
    sentence =>
      highlightedSentences.has(sentence) || !sentence.language.pleasantries.occursIn(sentence.text),
  );
  for (const phrase of topicalSentences.flatMap(sentence =>
    listPhrases(sentence, getSentenceWeight(sentence, highlightedSentences.has(sentence))),
  )) {
    const key = phrase.stems.join(' ');
    const knownPhrase = phrases.get(key);
    phrases.set(key, {
      ...(knownPhrase?.isNoun ? knownPhrase : phrase),
      score: phrase.score + (knownPhrase?.score ?? 0),
    });
  }
  const candidates = [...phrases.values()].filter(
    ({isNoun, text}) => isNoun && text.length > 1 && text.length <= MAX_PHRASE_LENGTH,
  );
  const selectedPhrases: Phrase[] = [];
  for (const phrase of sortBy(candidates, ({score}) => -score)) {
    if (
      selectedPhrases.length < (phrase.score >= MIN_SCORE ? MAX_PHRASE_COUNT : MIN_PHRASE_COUNT) &&
      !selectedPhrases.some(selected => isOverlapping(selected, phrase))
    ) {
      selectedPhrases.push(phrase);
    }
  }
  return selectedPhrases.map(({text}) => text);
}
