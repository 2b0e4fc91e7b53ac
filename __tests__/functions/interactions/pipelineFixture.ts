import {saveFile} from '../../../functions/src/files/fileContent';
import {createInteractionsModule} from '../../../functions/src/interactions/module';
import {readTranscript} from '../../../functions/src/interactions/interactionRefs';
import {buildWav} from '../../support/audio';
import {buildInteraction} from '../../support/factories';
import {startTestBackend} from '../../support/testBackend';

export function buildTranscription(text = 'I will send the proposal by Friday.', startMs = 0) {
  return {language: 'en', utterances: [{startMs, endMs: startMs + 1000, text, speaker: ''}]};
}

/** Stores and submits `audio` as the interaction `coffee`. Its jobs have not run yet. */
export async function submitInteraction({
  audio = buildWav({toneMs: 2000}),
  fields = {},
  ffmpegPath = 'ffmpeg',
} = {}) {
  const transcribe = jest.fn(async () => buildTranscription());
  const backend = await startTestBackend([createInteractionsModule], () => ({
    transcriber: {transcribe},
    segmentConcurrency: 4,
    ffmpegPath,
  }));
  const account = await backend.createAccount();
  const key = {ownerId: account.ownerId, interactionId: 'coffee'};
  await account.saveRecords({interactions: [buildInteraction({id: 'coffee', ...fields})]});
  await saveFile(backend.services, {ownerId: account.ownerId, fileId: 'coffee'}, audio);
  await account.request('POST', '/interactions/coffee/submit');
  return {
    backend,
    account,
    transcribe,
    readInteraction: () => account.readRecord('interactions', 'coffee'),
    readTranscript: () => readTranscript(backend.services.firestore, key),
  };
}
