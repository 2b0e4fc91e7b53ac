import {removeDisfluencies} from './disfluencies';
import {getLanguage} from './languages/getLanguage';
import type {Language} from './languages/types';
import {isCapitalized, listStems, splitAtIndexes, type Token, tokenizeText} from './tokens';
import type {AnalysisSegment} from './types';

interface SpokenSentence {
  /** The words as they were said. */
  quote: string;
  speaker: string;
  segmentIndex: number;
  language: Language;
}

export interface Sentence extends SpokenSentence {
  /** `quote` without disfluencies and leading discourse markers. */
  text: string;
  tokens: Token[];
  stems: string[];
  /** From 0 at the start of the transcript to 1 at its end. */
  position: number;
}

const SENTENCE_END = /[.!?…؟।]["”»)]?\s+|[。！？\n]/g;
const ABBREVIATION_WINDOW_LENGTH = 12;
/** A longer sentence is run-on speech, which is cut at its clauses. */
const RUN_ON_LENGTH = 220;
const UNPUNCTUATED_RUN_ON_LENGTH = 120;
const MIN_PIECE_LENGTH = 25;
/** Bounds the text that any pattern sees, which keeps the analysis linear. */
const BOUNDED_PIECE = /.{1,400}(?:[\s、，]|$)|.{1,400}/gsu;

function splitRunOn(text: string, language: Language): string[] {
  const maxLength = /[,.?!、，。]/.test(text) ? RUN_ON_LENGTH : UNPUNCTUATED_RUN_ON_LENGTH;
  if (text.length <= maxLength) {
    return [text];
  }
  const conditions = language.grammar?.actions.conditions;
  const clauses = splitAtIndexes(
    text,
    language.clauseStarts.findAll(text).map(({index}) => index),
  );
  const pieces: string[] = [];
  clauses.forEach((clause, index) => {
    const isContinuation =
      index > 0 &&
      (pieces[pieces.length - 1].length < MIN_PIECE_LENGTH ||
        conditions?.occursIn(clauses[index - 1] + clause));
    pieces.push(isContinuation ? pieces.pop() + clause : clause);
  });
  return pieces.flatMap(piece => piece.match(BOUNDED_PIECE) ?? []);
}

function splitSegment(text: string, language: Language): string[] {
  const endIndexes = [...text.matchAll(SENTENCE_END)]
    .filter(({0: ending, index}) => {
      const precedingText = text.slice(Math.max(0, index - ABBREVIATION_WINDOW_LENGTH), index);
      return ending !== '. ' || !language.abbreviations.matchesEnd(precedingText);
    })
    .map(match => match.index + match[0].length);
  return splitAtIndexes(text, endIndexes)
    .flatMap(sentence => splitRunOn(sentence, language))
    .map(sentence => sentence.trim())
    .filter(Boolean);
}

/** Whether a recognizer cut one sentence into `previous` and `quote`. */
function isCutSentence(previous: SpokenSentence, quote: string): boolean {
  const {danglingWords, openers, clauseStarts} = previous.language;
  return (
    previous.quote.length + quote.length < RUN_ON_LENGTH &&
    /\p{L}$/u.test(previous.quote) &&
    (danglingWords.matchesEnd(previous.quote) ||
      (isCapitalized(previous.quote) && /^\p{Ll}/u.test(quote))) &&
    !openers.matchesEnd(previous.quote) &&
    !openers.matchesStart(quote) &&
    !clauseStarts.matchesStart(quote)
  );
}

function listSpokenSentences(segments: AnalysisSegment[], languageCode: string): SpokenSentence[] {
  const sentences: SpokenSentence[] = [];
  segments.forEach((segment, segmentIndex) => {
    const language = getLanguage(segment.language ?? languageCode);
    const quotes = splitSegment(segment.text, language);
    const previous = sentences.at(-1);
    const isSameSpeaker = segments[segmentIndex - 1]?.speaker === segment.speaker;
    if (previous && isSameSpeaker && quotes.length > 0 && isCutSentence(previous, quotes[0])) {
      previous.quote += language.wordSeparator + quotes.shift();
    }
    quotes.forEach(quote =>
      sentences.push({quote, speaker: segment.speaker, segmentIndex, language}),
    );
  });
  return sentences;
}

/** `languageCode` applies to the segments that have no language of their own. */
export function splitSentences(segments: AnalysisSegment[], languageCode: string): Sentence[] {
  return listSpokenSentences(segments, languageCode).map((sentence, index, {length}) => {
    const {quote, language} = sentence;
    const normalizedQuote = quote.normalize('NFC').replace(/[’ʼ]/g, "'");
    const text = language.openers.trimStart(removeDisfluencies(normalizedQuote, language));
    const tokens = tokenizeText(text, language);
    return {
      ...sentence,
      text,
      tokens,
      stems: listStems(tokens, language),
      position: (index + 1) / length,
    };
  });
}
