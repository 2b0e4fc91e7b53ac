import {readFile} from 'node:fs/promises';
import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns/format';
import {analyzeTranscript} from '../../functions/src/analysis/analyzeTranscript';

const TIME_ZONE = 'Europe/Berlin';
const OCCURRED_AT = Date.parse('2027-01-12T09:00+01:00');
const NONE = '-';

export interface SentenceScores {
  sentenceCount: number;
  precision: number;
  recall: number;
  /** Among the tasks found, the share with the expected due date, or rightly without one. */
  deadlineAccuracy: number;
  errors: string[];
}

/** Scores a file with the columns language, text, expected title word and expected due date. */
export async function evaluateSentences(filePath: string): Promise<SentenceScores> {
  const rows = (await readFile(filePath, 'utf8'))
    .trim()
    .split(/\r?\n/)
    .map(line => line.split('\t'));
  const counts = {predicted: 0, expected: 0, matched: 0, dated: 0};
  const errors: string[] = [];
  for (const [language, text, titleWord, expectedDate] of rows) {
    const {actionItems} = await analyzeTranscript({
      segments: [{speaker: '', startMs: 0, text}],
      language,
      occurredAt: OCCURRED_AT,
      timeZone: TIME_ZONE,
    });
    const results = actionItems.map(({title, dueAt}) => ({
      title,
      date: dueAt === null ? NONE : format(new TZDate(dueAt, TIME_ZONE), 'yyyy-MM-dd'),
    }));
    const isExpected = titleWord !== NONE;
    const match = results.find(
      ({title}) => isExpected && title.toLowerCase().includes(titleWord.toLowerCase()),
    );
    counts.predicted += results.length;
    counts.expected += Number(isExpected);
    counts.matched += Number(match !== undefined);
    counts.dated += Number(match?.date === expectedDate);
    if (results.length !== Number(isExpected) || (isExpected && match?.date !== expectedDate)) {
      errors.push(
        `${text} Expected ${titleWord} ${expectedDate}, received ${JSON.stringify(results)}`,
      );
    }
  }
  return {
    sentenceCount: rows.length,
    precision: counts.matched / counts.predicted,
    recall: counts.matched / counts.expected,
    deadlineAccuracy: counts.dated / counts.matched,
    errors,
  };
}
