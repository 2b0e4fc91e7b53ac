import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildWav} from '../../support/audio';
import {buildTranscription, submitInteraction} from './pipelineFixture';

const directory = mkdtempSync(path.join(tmpdir(), 'audio-test-'));
afterAll(() => rmSync(directory, {recursive: true}));

function encodeTone(extension, durationSeconds = 2) {
  const outputPath = path.join(directory, `tone.${extension}`);
  execFileSync('ffmpeg', [
    '-y',
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    `sine=duration=${durationSeconds}:sample_rate=16000`,
    outputPath,
  ]);
  return readFileSync(outputPath);
}

test.each(['m4a', 'aac', 'mp3', 'wav', 'ogg', 'opus', 'webm', 'flac'])(
  '%s audio reaches ready with a playable audioKey',
  async extension => {
    const {backend, readInteraction} = await submitInteraction({audio: encodeTone(extension)});

    await backend.runJobs();

    expect(await readInteraction()).toMatchObject({
      status: 'ready',
      audioKey: expect.stringMatching(/\.(m4a|aac|mp3)$/),
    });
  },
);

test('amr audio is decoded', async () => {
  // One 20 ms frame at 12.2 kb/s is a header byte and 31 payload bytes.
  const frame = Buffer.concat([Buffer.from([0x3c]), Buffer.alloc(31, 0x55)]);
  const {backend, readInteraction} = await submitInteraction({
    audio: Buffer.concat([Buffer.from('#!AMR\n'), ...Array(100).fill(frame)]),
  });

  await backend.runJobs();

  expect(await readInteraction()).toMatchObject({durationSec: 2});
});

test('concatenated ADTS parts with a truncated first part decode in full', async () => {
  const part = encodeTone('aac', 10);
  const {backend, readInteraction} = await submitInteraction({
    audio: Buffer.concat([part.subarray(0, -100), part]),
  });

  await backend.runJobs();

  expect((await readInteraction()).durationSec).toBeGreaterThanOrEqual(20);
});

test('the transcript of a 90-minute recording reaches its last five minutes', async () => {
  const {backend, readTranscript} = await submitInteraction({
    audio: Buffer.concat(Array(90).fill(encodeTone('mp3', 60))),
  });

  await backend.runJobs();

  expect((await readTranscript()).at(-1).startMs).toBeGreaterThan(85 * 60_000);
}, 180_000);

test.each([
  ['a document', Buffer.from('%PDF-1.7')],
  ['a playlist', Buffer.from('ffconcat version 1.0\nfile original\n')],
])('%s fails as unsupported_audio', async (_description, audio) => {
  const {backend, readInteraction} = await submitInteraction({audio});

  await backend.runJobs();

  expect(await readInteraction()).toMatchObject({status: 'failed', error: 'unsupported_audio'});
});

test('audio longer than three hours fails as unsupported_audio', async () => {
  const audio = execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    'anullsrc=r=16000:cl=mono:n=32000:d=10860',
    '-frame_size',
    '32000',
    '-f',
    'flac',
    '-',
  ]);
  const {backend, readInteraction} = await submitInteraction({audio});

  await backend.runJobs();

  expect(await readInteraction()).toMatchObject({status: 'failed', error: 'unsupported_audio'});
});

test('silence fails as no_speech', async () => {
  const {backend, readInteraction} = await submitInteraction({audio: buildWav({silenceMs: 2000})});

  await backend.runJobs();

  expect(await readInteraction()).toMatchObject({status: 'failed', error: 'no_speech'});
});

test('text that the recognizer places in a silent range is dropped', async () => {
  const {backend, transcribe, readTranscript} = await submitInteraction({
    audio: buildWav({toneMs: 1000, silenceMs: 9000}),
  });
  const utterances = [
    ...buildTranscription('Hello.').utterances,
    ...buildTranscription('Thank you.', 6000).utterances,
  ];
  transcribe.mockResolvedValue({language: 'en', utterances});

  await backend.runJobs();

  expect(await readTranscript()).toMatchObject([{text: 'Hello.'}]);
});

test('a missing ffmpeg fails as decoder_missing', async () => {
  const {backend, readInteraction} = await submitInteraction({ffmpegPath: 'missing-ffmpeg'});

  await backend.runJobs();

  expect(await readInteraction()).toMatchObject({status: 'failed', error: 'decoder_missing'});
});

test('the audio route returns the stored bytes', async () => {
  const audio = encodeTone('mp3');
  const {backend, account} = await submitInteraction({audio});
  await backend.runJobs();

  const {body} = await account.request('GET', '/interactions/coffee/audio/0');

  expect(body).toEqual({chunkCount: 1, base64: audio.toString('base64')});
});
