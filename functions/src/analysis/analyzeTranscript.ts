import {TZDate} from '@date-fns/tz';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import {findSpokenLanguage} from '../../../core/interactions/languages';
import {buildActionItem} from './actionItems/buildActionItem';
import {findMentions} from './actionItems/findMentions';
import {resolveObjectPronoun} from './actionItems/resolveObjectPronoun';
import {selectMentions} from './actionItems/selectMentions';
import {detectLanguage} from './detectLanguage';
import {extractKeyPhrases} from './keyPhrases';
import {splitSentences} from './sentences';
import {formatPoint, selectSummarySentences} from './summary';
import type {Analysis, AnalysisInput, AnalysisSegment} from './types';

const TITLE_PHRASE_COUNT = 2;

/** A recognizer labels the same people `A2` and `B2` in the second audio segment. */
function countSpeakers(segments: AnalysisSegment[]): number {
  return new Set(segments.map(({speaker}) => speaker.replace(/(?<=^[A-Z])\d+$/, ''))).size;
}

function buildTitle(keyPhrases: string[], languageCode: string): string | null {
  return (
    upperFirst(new Intl.ListFormat(languageCode).format(keyPhrases.slice(0, TITLE_PHRASE_COUNT))) ||
    null
  );
}

/** Extracts a title, a summary, key phrases and action items. See docs/analysis.md. */
export async function analyzeTranscript({
  segments,
  language,
  occurredAt,
  timeZone,
  maxSummaryWordCount,
  contactName,
}: AnalysisInput): Promise<Analysis> {
  const languageCode =
    findSpokenLanguage(language)?.code ?? detectLanguage(segments.map(({text}) => text).join(' '));
  const sentences = splitSentences(segments, languageCode);
  const now = new TZDate(occurredAt, timeZone);
  const speakerCount = countSpeakers(segments);

  const mentions = selectMentions(
    sentences.flatMap(sentence => findMentions(sentence, now)),
    {speakerCount, wordCount: sumBy(sentences, ({tokens}) => tokens.length)},
  );
  const actionSentences = new Set(mentions.map(({sentence}) => sentence));
  const summarySentences = selectSummarySentences(sentences, actionSentences, maxSummaryWordCount);
  const keyPhrases = extractKeyPhrases(
    sentences,
    new Set([...actionSentences, ...summarySentences]),
  );

  return {
    title: buildTitle(keyPhrases, languageCode),
    summaryPoints: summarySentences.map(sentence => ({
      text: formatPoint(sentence),
      startMs: segments[sentence.segmentIndex].startMs,
    })),
    keyPhrases,
    actionItems: mentions.map(mention =>
      buildActionItem(resolveObjectPronoun(mention, sentences), {
        segments,
        speakerCount,
        contactName,
      }),
    ),
  };
}
