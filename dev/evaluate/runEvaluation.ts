import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import mapValues from 'lodash/mapValues';
import {evaluateMeetings, loadMeetings} from './evaluateMeetings';
import {evaluateSentences} from './evaluateSentences';
import {formatPercent} from './metrics';

const DEFAULT_DIRECTORY = 'dev/evaluate/data';

async function printSentenceScores(filePaths: string[], shouldListErrors: boolean): Promise<void> {
  const table: Record<string, object> = {};
  for (const filePath of filePaths) {
    const {sentenceCount, errors, ...scores} = await evaluateSentences(filePath);
    table[path.basename(filePath)] = {sentenceCount, ...mapValues(scores, formatPercent)};
    if (shouldListErrors) {
      errors.forEach(error => console.log(error));
    }
  }
  console.table(table);
}

async function printMeetingScores(directory: string): Promise<void> {
  const table: Record<string, object> = {};
  for (const [split, meetings] of Object.entries(await loadMeetings(directory))) {
    table[split] = {
      meetingCount: meetings.length,
      ...mapValues(await evaluateMeetings(meetings), formatPercent),
    };
  }
  console.table(table);
}

async function runEvaluation(): Promise<void> {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {errors: {type: 'boolean', default: false}},
  });
  const [directory = DEFAULT_DIRECTORY] = positionals;
  const names = (await readdir(directory)).sort();
  await printSentenceScores(
    names.filter(name => name.endsWith('.tsv')).map(name => path.join(directory, name)),
    values.errors,
  );
  if (names.includes('meetings')) {
    await printMeetingScores(path.join(directory, 'meetings'));
  }
}

runEvaluation().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
