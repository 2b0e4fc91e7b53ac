import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import intersection from 'lodash/intersection';
import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import type {TranscriptSegment} from '../../core/interactions/types';
import {analyzeTranscript} from '../../functions/src/analysis/analyzeTranscript';
import {computeF1, computeRouge} from './metrics';

const SUMMARY_WORD_COUNT = 350;
const TEAM_ID_LENGTH = 6;

export interface Meeting {
  id: string;
  segments: TranscriptSegment[];
  referenceSummary: string;
  actionItemSegmentIndexes: number[];
}

export type MeetingScores = Record<
  'rouge1' | 'rouge2' | 'actionPrecision' | 'actionRecall' | 'actionF1',
  number
>;

/** Holds out every third team, in alphabetical order. */
export async function loadMeetings(
  directory: string,
): Promise<Record<'tuning' | 'heldOut', Meeting[]>> {
  const fileNames = (await readdir(directory)).filter(name => name.endsWith('.json')).sort();
  const meetings: Meeting[] = await Promise.all(
    fileNames.map(async name => JSON.parse(await readFile(path.join(directory, name), 'utf8'))),
  );
  const teamIds = uniq(meetings.map(({id}) => id.slice(0, TEAM_ID_LENGTH)));
  const [heldOut, tuning] = partition(
    meetings,
    ({id}) => teamIds.indexOf(id.slice(0, TEAM_ID_LENGTH)) % 3 === 2,
  );
  return {tuning, heldOut};
}

/** ROUGE is the mean over meetings; the action scores pool the segments of all meetings. */
export async function evaluateMeetings(meetings: Meeting[]): Promise<MeetingScores> {
  const results = await Promise.all(
    meetings.map(async ({segments, referenceSummary, actionItemSegmentIndexes}) => {
      const {summaryPoints, actionItems} = await analyzeTranscript({
        segments,
        language: 'en',
        occurredAt: Date.parse('2027-01-12T09:00Z'),
        timeZone: 'UTC',
        maxSummaryWordCount: SUMMARY_WORD_COUNT,
      });
      const summary = summaryPoints.map(({text}) => text).join(' ');
      const predictedIndexes = uniq(actionItems.map(({segmentIndex}) => segmentIndex));
      return {
        rouge1: computeRouge(summary, referenceSummary, 1),
        rouge2: computeRouge(summary, referenceSummary, 2),
        matchCount: intersection(predictedIndexes, actionItemSegmentIndexes).length,
        predictedCount: predictedIndexes.length,
        expectedCount: actionItemSegmentIndexes.length,
      };
    }),
  );
  const matchCount = sumBy(results, 'matchCount');
  const predictedCount = sumBy(results, 'predictedCount');
  const expectedCount = sumBy(results, 'expectedCount');
  return {
    rouge1: meanBy(results, 'rouge1'),
    rouge2: meanBy(results, 'rouge2'),
    actionPrecision: matchCount / predictedCount,
    actionRecall: matchCount / expectedCount,
    actionF1: computeF1(matchCount, predictedCount, expectedCount),
  };
}
