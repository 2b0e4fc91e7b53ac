import {Recorder, StorageFullError} from '../../../app/recording/recorder';
import {createRecordingDrafts} from '../../../app/recording/recordingDrafts';
import {createStore} from '../../../app/redux/store';
import {openPersistedCache} from '../../../app/sync/persistedCache';
import {HOUR_MS} from '../../../core/time/durations';
import {createFakeDevice} from '../../support/fakeDevice';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
afterEach(() => jest.clearAllTimers());

const DRAFT = {id: 'coffee', ownerId: 'owner', kind: 'recording', language: 'en', contactIds: []};

async function createRecorder(device = createFakeDevice()) {
  const uploads = [];
  const uploadQueue = {
    async enqueue(fields, path) {
      uploads.push({...fields, audio: await (await device.files.readFile(path)).text()});
    },
  };
  const cache = await openPersistedCache(device.storage, 'owner');
  const drafts = createRecordingDrafts({
    table: cache.getTable('drafts'),
    files: device.files,
    fileExtension: 'aac',
    uploadQueue,
  });
  const store = createStore({});
  const recorder = new Recorder({
    device,
    drafts,
    messages: {t: key => key, showToast: jest.fn()},
    dispatch: store.dispatch,
  });
  return {device, recorder, uploads, getStatus: () => store.getState().recording.status};
}

async function startRecording() {
  const context = await createRecorder();
  await context.recorder.start(DRAFT);
  await context.device.audioRecorder.captureAudio('first ');
  return context;
}

test('stop joins the parts from before and after a pause', async () => {
  const {device, recorder, uploads} = await startRecording();
  await recorder.pause();
  await recorder.resume();
  await device.audioRecorder.captureAudio('second');

  await recorder.stop();

  expect(uploads).toMatchObject([{audio: 'first second', durationSec: 2}]);
});

test('more than ten parts are joined in numeric order', async () => {
  const {device, recorder, uploads} = await startRecording();
  for (const letter of 'abcdefghijk') {
    await recorder.pause();
    await recorder.resume();
    await device.audioRecorder.captureAudio(letter);
  }

  await recorder.stop();

  expect(uploads[0].audio).toBe('first abcdefghijk');
});

test('recording continues in a new part after an incoming call', async () => {
  const {device, recorder, uploads, getStatus} = await startRecording();
  const blockedStart = jest
    .spyOn(device.audioRecorder, 'start')
    .mockRejectedValue(new Error('In a call'));
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getStatus()).toBe('interrupted');

  blockedStart.mockRestore();
  await jest.advanceTimersByTimeAsync(1000);
  await device.audioRecorder.captureAudio('second');
  await recorder.stop();

  expect(uploads[0].audio).toBe('first second');
});

test('a paused recording does not resume by itself', async () => {
  const {recorder, getStatus} = await startRecording();
  await recorder.pause();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getStatus()).toBe('paused');
});

test('recoverDrafts uploads the audio and contacts of a killed recording', async () => {
  const killedApp = await startRecording();
  await killedApp.recorder.updateDraft({contactIds: ['maya']});
  const {recorder, uploads} = await createRecorder(killedApp.device);

  await recorder.recoverDrafts();

  expect(uploads).toMatchObject([{audio: 'first ', contactIds: ['maya']}]);
});

test('recoverDrafts uploads a recording whose save failed', async () => {
  const {device, recorder, uploads} = await startRecording();
  jest.spyOn(device.files, 'moveFile').mockRejectedValueOnce(new Error('Disk full'));
  await recorder.stop();

  await recorder.recoverDrafts();

  expect(uploads).toMatchObject([{audio: 'first '}]);
});

test('a recording stops and is saved at three hours', async () => {
  const {device, recorder, uploads} = await startRecording();
  await device.audioRecorder.captureAudio('last', 3 * HOUR_MS);

  await jest.advanceTimersByTimeAsync(1000);
  await recorder.discard();

  expect(uploads).toMatchObject([{durationSec: 10_800}]);
});

test('a recording stops and is saved when storage runs low', async () => {
  const {device, recorder, uploads} = await startRecording();
  jest.spyOn(device.files, 'getFreeByteCount').mockResolvedValue(1_000_000);

  await jest.advanceTimersByTimeAsync(1000);
  await recorder.discard();

  expect(uploads).toMatchObject([{audio: 'first '}]);
});

test('start rejects when storage is full', async () => {
  const {device, recorder} = await createRecorder();
  jest.spyOn(device.files, 'getFreeByteCount').mockResolvedValue(0);

  await expect(recorder.start(DRAFT)).rejects.toThrow(StorageFullError);
});

test('a second stop queues no second upload', async () => {
  const {recorder, uploads} = await startRecording();

  await Promise.all([recorder.stop(), recorder.stop()]);

  expect(uploads).toHaveLength(1);
});

test('a discarded recording is not recovered', async () => {
  const {recorder, uploads} = await startRecording();
  await recorder.discard();

  await recorder.recoverDrafts();

  expect(uploads).toEqual([]);
});
