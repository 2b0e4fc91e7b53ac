import {TZDate, tzOffset} from '@date-fns/tz';
import {parse} from 'chrono-node';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import upperFirst from 'lodash/upperFirst';
import {removeStopwords} from 'stopword';
import {MAX_TASK_TITLE_LENGTH} from '../../../core/tasks/types';
import type {ActionItem, Analysis, AnalysisInput} from './types';

const ACTION_CUE = /(?:\b(?:i will|i'll|let me|could you|remind me to|i need to) |^(?=send ))(.+)/i;

interface Sentence {
  text: string;
  startMs: number;
  segmentIndex: number;
}

function listContentWords(text: string): string[] {
  return removeStopwords(text.toLowerCase().match(/\p{L}{4,}/gu) ?? []);
}

function extractActionItem(
  {text, segmentIndex}: Sentence,
  {occurredAt, timeZone}: AnalysisInput,
): ActionItem[] {
  const action = ACTION_CUE.exec(text)?.[1];
  if (!action) {
    return [];
  }
  const instant = new Date(occurredAt);
  const [deadline] = parse(
    action,
    {instant, timezone: tzOffset(timeZone, instant)},
    {forwardDate: true},
  );
  const title = action.slice(0, deadline?.index).replace(/( by| before)?[\s.?!]*$/, '');
  return [
    {
      title: upperFirst(title).slice(0, MAX_TASK_TITLE_LENGTH),
      dueAt: deadline ? new TZDate(deadline.date(), timeZone).setHours(23, 59, 0, 0) : null,
      hasDueTime: false,
      priority: 'medium',
      assignee: 'owner',
      quote: text,
      segmentIndex,
    },
  ];
}

export async function analyzeTranscript(input: AnalysisInput): Promise<Analysis> {
  const sentences = input.segments.flatMap(({text, startMs}, segmentIndex) =>
    text.split(/(?<=[.?!])\s+/).map(sentence => ({text: sentence, startMs, segmentIndex})),
  );
  const wordCounts = countBy(sentences.flatMap(({text}) => listContentWords(text)));
  const rankedSentences = sortBy(
    sentences,
    ({text}) => -sumBy(listContentWords(text), word => wordCounts[word]),
  );
  return {
    title: null,
    summaryPoints: sortBy(rankedSentences.slice(0, 3), 'startMs').map(({text, startMs}) => ({
      text: upperFirst(text),
      startMs,
    })),
    keyPhrases: sortBy(Object.keys(wordCounts), word => -wordCounts[word]).slice(0, 4),
    actionItems: uniqBy(
      sentences.flatMap(sentence => extractActionItem(sentence, input)),
      'title',
    ),
  };
}
