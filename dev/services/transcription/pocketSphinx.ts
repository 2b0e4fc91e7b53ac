import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {POCKETSPHINX_COMMAND} from './recognizer';

/** `word(variant) start end confidence`. Silence and noise markers start with `<` or `[`. */
const WORD_LINE = /^([a-z][^\s(]*)\S* ([\d.]+) ([\d.]+) [\d.]+$/gm;
const MIN_PAUSE_SECONDS = 0.25;

interface Segment {
  start: number;
  end: number;
  text: string;
}

function parseSegments(output: string): Segment[] {
  const segments: Segment[] = [];
  for (const [, word, start, end] of output.matchAll(WORD_LINE)) {
    const lastSegment = segments.at(-1);
    if (lastSegment && Number(start) - lastSegment.end < MIN_PAUSE_SECONDS) {
      lastSegment.text += ` ${word}`;
      lastSegment.end = Number(end);
    } else {
      segments.push({start: Number(start), end: Number(end), text: word});
    }
  }
  return segments;
}

export async function recognizeSpeech(wavBytes: Buffer): Promise<Segment[]> {
  const directory = await mkdtemp(path.join(tmpdir(), 'pocketsphinx-'));
  try {
    const wavPath = path.join(directory, 'audio.wav');
    await writeFile(wavPath, wavBytes);
    const {stdout} = await promisify(execFile)(POCKETSPHINX_COMMAND, [
      ...['-infile', wavPath, '-time', 'yes'],
      ...['-logfn', path.join(directory, 'log')],
    ]);
    return parseSegments(stdout);
  } finally {
    await rm(directory, {recursive: true});
  }
}
