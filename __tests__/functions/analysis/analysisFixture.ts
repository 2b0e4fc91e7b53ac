import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns/format';
import {analyzeTranscript} from '../../../functions/src/analysis/analyzeTranscript';
import type {AnalysisInput} from '../../../functions/src/analysis/types';
import {NOW} from '../../support/factories';

const TIME_ZONE = 'Europe/Berlin';

/** Analyzes `turns` as said on Tuesday 2027-01-12, by the owner and a contact in alternation. */
export function analyzeTurns(turns: string[], input: Partial<AnalysisInput> = {}) {
  return analyzeTranscript({
    segments: turns.map((text, index) => ({
      speaker: index % 2 ? 'B' : 'A',
      startMs: index * 1000,
      text,
    })),
    language: 'en',
    occurredAt: NOW,
    timeZone: TIME_ZONE,
    ...input,
  });
}

/** Returns the action items, each with its local `dueDate`. */
export async function listActionItems(turns: string[], input: Partial<AnalysisInput> = {}) {
  const {actionItems} = await analyzeTurns(turns, input);
  return actionItems.map(item => ({
    ...item,
    dueDate: item.dueAt && format(new TZDate(item.dueAt, TIME_ZONE), 'yyyy-MM-dd'),
  }));
}
