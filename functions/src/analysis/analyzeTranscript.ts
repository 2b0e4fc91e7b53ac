import {TZDate} from '@date-fns/tz';
import upperFirst from 'lodash/upperFirst';
import {findSpokenLanguage} from '../../../core/interactions/languages';
import {buildActionItem} from './actionItems/buildActionItem';
import {extractActions} from './actionItems/extractActions';
import {identifyParties} from './actionItems/parties';
import {detectLanguage} from './detectLanguage';
import {extractKeyPhrases} from './keyPhrases';
import {splitSentences} from './sentences';
import {formatPoint, selectSummarySentences} from './summary';
import type {Analysis, AnalysisInput} from './types';

const TITLE_PHRASE_COUNT = 2;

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
  const parties = identifyParties(segments);
  const mentions = extractActions(sentences, parties, new TZDate(occurredAt, timeZone));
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
      buildActionItem(mention, parties.speakerRoles, contactName),
    ),
  };
}
