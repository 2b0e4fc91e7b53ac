import express from 'express';
import multer from 'multer';
import {startLoopbackServer} from '../../../dev/services/loopbackServer';
import {createWhisperTranscriber} from '../../../functions/src/interactions/transcription/whisperTranscriber';
import {registerCleanup} from '../../support/cleanup';

const REQUEST = {wavBytes: Buffer.from('RIFF'), language: 'auto', prompt: ''};

async function transcribeWith(handleRequest, timeoutMs = 5000) {
  const server = await startLoopbackServer(
    express().post('/v1/audio/transcriptions', multer().single('file'), handleRequest),
  );
  registerCleanup(server.close);
  return createWhisperTranscriber({baseUrl: server.url, model: 'whisper-1', timeoutMs}).transcribe(
    REQUEST,
  );
}

function respondWith(body, status = 200) {
  return (_request, response) => response.status(status).json(body);
}

test('every field is sent, also an empty prompt', async () => {
  const handleRequest = jest.fn(respondWith({segments: []}));

  await transcribeWith(handleRequest);

  expect(handleRequest.mock.calls[0][0].body).toEqual({
    model: 'whisper-1',
    language: 'auto',
    prompt: '',
    carry_initial_prompt: 'true',
    response_format: 'verbose_json',
  });
});

test('a language name becomes its ISO code', async () => {
  expect(await transcribeWith(respondWith({language: 'portuguese', segments: []}))).toMatchObject({
    language: 'pt',
  });
});

test('a segment becomes an utterance in milliseconds', async () => {
  const {utterances} = await transcribeWith(
    respondWith({segments: [{start: 1.5, end: 2, text: ' Hello.', speaker: 0}]}),
  );

  expect(utterances).toEqual([{startMs: 1500, endMs: 2000, text: 'Hello.', speaker: '0'}]);
});

test.each([
  ['improbable text', {text: 'Thank you.', no_speech_prob: 0.9, avg_logprob: -1.5}],
  ['an annotation', {text: ' [BLANK_AUDIO]'}],
])('%s is dropped', async (_description, segment) => {
  const {utterances} = await transcribeWith(
    respondWith({segments: [{start: 0, end: 1, ...segment}]}),
  );

  expect(utterances).toEqual([]);
});

test.each([
  [200, 'transcriber_rejected'],
  [400, 'transcriber_rejected'],
  [429, 'transcriber_unavailable'],
  [500, 'transcriber_unavailable'],
])('an error body with status %i rejects as %s', async (status, code) => {
  await expect(transcribeWith(respondWith({error: 'Failed'}, status))).rejects.toMatchObject({
    code,
  });
});

test('a timeout rejects as transcriber_unavailable', async () => {
  await expect(transcribeWith(() => {}, 50)).rejects.toMatchObject({
    code: 'transcriber_unavailable',
  });
});

test('a missing baseUrl rejects as transcriber_missing', async () => {
  const transcriber = createWhisperTranscriber({baseUrl: undefined, model: 'whisper-1'});

  await expect(transcriber.transcribe(REQUEST)).rejects.toMatchObject({
    code: 'transcriber_missing',
  });
});
