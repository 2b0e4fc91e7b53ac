import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {buildWaveformPeaks} from '../../functions/src/interactions/audio/audioSegments';
import {decodeAudio} from '../../functions/src/interactions/audio/ffmpeg';
import {BYTES_PER_MS, encodeWav, measureLevels} from '../../functions/src/interactions/audio/pcm';
import {CONVERSATION_SCRIPTS, type ConversationScript} from './conversationScripts';

// Regenerates dev/seed/audio after a change to conversationScripts.ts. It needs flite and ffmpeg:
//   npx tsx dev/seed/synthesizeAudio.ts

const OUTPUT_DIRECTORY = 'dev/seed/audio';
const LINE_PATH = 'build/line.wav';
const PAUSE = Buffer.alloc(600 * BYTES_PER_MS);

function synthesizeSpeech(voice: string, text: string, outputPath: string): void {
  execFileSync('flite', ['-voice', voice, '-t', text.replace('á', 'a'), '-o', outputPath]);
}

async function synthesizeConversation({id, contactId, lines}: ConversationScript): Promise<object> {
  const contactVoice = contactId === 'hiro' ? 'awb' : 'slt';
  const lineStartsMs: number[] = [];
  let pcm = Buffer.alloc(0);
  for (const [index, text] of lines.entries()) {
    synthesizeSpeech(contactId && index % 2 === 1 ? contactVoice : 'rms', text, LINE_PATH);
    lineStartsMs.push(Math.round(pcm.length / BYTES_PER_MS));
    pcm = Buffer.concat([pcm, await buffer(decodeAudio('ffmpeg', LINE_PATH)), PAUSE]);
  }
  execFileSync(
    'ffmpeg',
    ['-y', '-v', 'error', '-i', '-', '-b:a', '24k', `${OUTPUT_DIRECTORY}/${id}.mp3`],
    {input: encodeWav(pcm)},
  );
  return {
    durationSec: Math.ceil(pcm.length / BYTES_PER_MS / 1000),
    waveformPeaks: buildWaveformPeaks(await measureLevels(Readable.from([pcm]))),
    lineStartsMs,
  };
}

async function main(): Promise<void> {
  [OUTPUT_DIRECTORY, 'build'].forEach(directory => mkdirSync(directory, {recursive: true}));
  const manifest: Record<string, object> = {};
  for (const script of CONVERSATION_SCRIPTS) {
    manifest[script.id] = await synthesizeConversation(script);
  }
  writeFileSync(`${OUTPUT_DIRECTORY}/manifest.json`, JSON.stringify(manifest));
  synthesizeSpeech(
    'slt',
    'I will send the proposal by Friday',
    `${OUTPUT_DIRECTORY}/spoken-sample.wav`,
  );
}

main();
