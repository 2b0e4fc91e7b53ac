import {buildDeleteWrite, buildUpdateWrite} from '../../../core/records/writes';
import {HOUR_MS, MINUTE_MS} from '../../../core/time/durations';
import {PipelineError} from '../../../functions/src/interactions/pipeline/pipelineError';
import {buildWav} from '../../support/audio';
import {NOW} from '../../support/factories';
import {buildTranscription, submitInteraction} from './pipelineFixture';

const REJECTION = new PipelineError('transcriber_rejected', 'Status 400');
const OUTAGE = new PipelineError('transcriber_unavailable', 'Status 503');

test('a submitted interaction is queued', async () => {
  const {readInteraction} = await submitInteraction();

  expect(await readInteraction()).toMatchObject({status: 'queued'});
});

test('an action item becomes a proposed task of the linked contact', async () => {
  const {backend, account} = await submitInteraction({fields: {contactIds: ['maya']}});

  await backend.runJobs();

  expect(await account.listRecords('tasks')).toMatchObject([
    {title: 'Send the proposal', proposed: true, contactId: 'maya'},
  ]);
});

test('a job that is delivered twice transcribes once', async () => {
  const {backend, transcribe} = await submitInteraction();
  const {pendingJobs} = backend.services.jobQueue;
  pendingJobs.push(pendingJobs[0]);

  await backend.runJobs();

  expect(transcribe).toHaveBeenCalledTimes(1);
});

test('a repeated submit does not restart a ready interaction', async () => {
  const {backend, account, readInteraction} = await submitInteraction();
  await backend.runJobs();

  await account.request('POST', '/interactions/coffee/submit');

  expect(await readInteraction()).toMatchObject({status: 'ready'});
});

test('a transient error is retried without failing the interaction', async () => {
  const {backend, transcribe, readInteraction} = await submitInteraction();
  transcribe.mockRejectedValueOnce(OUTAGE);
  await expect(backend.runJobs()).rejects.toBe(OUTAGE);

  await backend.runJobs();

  expect(await readInteraction()).toMatchObject({status: 'ready'});
});

test('a permanent error stores failedStep and error', async () => {
  const {backend, transcribe, readInteraction} = await submitInteraction();
  transcribe.mockRejectedValue(REJECTION);

  await backend.runJobs();

  expect(await readInteraction()).toMatchObject({
    status: 'failed',
    failedStep: 'transcribing',
    error: 'transcriber_rejected',
  });
});

test('retry transcribes only the audio segments without a result', async () => {
  const {backend, account, transcribe} = await submitInteraction({
    audio: buildWav({toneMs: 5.1 * MINUTE_MS}),
  });
  transcribe.mockResolvedValueOnce(buildTranscription()).mockRejectedValueOnce(REJECTION);
  await backend.runJobs();
  transcribe.mockClear();

  await account.request('POST', '/interactions/coffee/retry');
  await backend.runJobs();

  expect(transcribe).toHaveBeenCalledTimes(1);
});

test('retry after a failed summarizing step starts at summarizing', async () => {
  const {backend, account, readInteraction} = await submitInteraction();
  await backend.runJobs();
  await account.commit([
    buildUpdateWrite('interactions', 'coffee', {status: 'failed', failedStep: 'summarizing'}),
  ]);

  await account.request('POST', '/interactions/coffee/retry');

  expect(await readInteraction()).toMatchObject({status: 'summarizing'});
});

test('a started step whose lease expires fails as stalled', async () => {
  const {backend, transcribe, readInteraction} = await submitInteraction();
  transcribe.mockImplementation(async () => {
    await backend.runDueJobs(NOW + 11 * MINUTE_MS);
    return buildTranscription();
  });

  await backend.runJobs();

  expect(await readInteraction()).toMatchObject({status: 'failed', error: 'stalled'});
});

test('a step that never started is enqueued again', async () => {
  const {backend, readInteraction} = await submitInteraction();
  backend.services.jobQueue.pendingJobs.length = 0;

  await backend.runDueJobs(NOW + HOUR_MS);

  expect(await readInteraction()).toMatchObject({status: 'ready'});
});

test('reprocessing creates no second copy of a task', async () => {
  const {backend, account} = await submitInteraction();
  await backend.runJobs();

  await account.request('POST', '/interactions/coffee/reprocess', {language: 'en'});
  await backend.runJobs();

  expect(await account.listRecords('tasks')).toHaveLength(1);
});

test('a failed reprocessing keeps the previous transcript', async () => {
  const {backend, account, transcribe, readTranscript} = await submitInteraction();
  await backend.runJobs();
  transcribe.mockRejectedValue(REJECTION);

  await account.request('POST', '/interactions/coffee/reprocess', {language: 'de'});
  await backend.runJobs();

  expect(await readTranscript()).toMatchObject([{text: 'I will send the proposal by Friday.'}]);
});

test('an interaction that is deleted during transcription gets no transcript', async () => {
  const {backend, account, transcribe, readTranscript} = await submitInteraction();
  transcribe.mockImplementation(async () => {
    await account.commit([buildDeleteWrite('interactions', 'coffee')]);
    return buildTranscription();
  });

  await backend.runJobs();

  expect(await readTranscript()).toEqual([]);
});

test.each(['chunks', 'transcriptParts'])(
  'the deletion handler removes all %s',
  async collectionId => {
    const {backend, account} = await submitInteraction();
    await backend.runJobs();
    await account.commit([buildDeleteWrite('interactions', 'coffee')]);

    await backend.modules[0].deletionHandlers[0].handle(account.ownerId, 'coffee');

    expect((await backend.services.firestore.collectionGroup(collectionId).get()).size).toBe(0);
  },
);
