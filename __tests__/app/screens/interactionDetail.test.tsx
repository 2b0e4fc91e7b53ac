import {act, screen} from '@testing-library/react-native';
import {getCachedAudioPath} from '../../../app/recording/audioCache';
import {buildContact, buildInteraction, buildTask} from '../../support/factories';
import {
  createFakeBackend,
  enterText,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

const SEGMENTS = [
  {speaker: 'A', startMs: 0, text: 'We are moving to Lisbon.'},
  {speaker: 'B', startMs: 9000, text: 'I will send the proposal.'},
];

async function openInteraction(fields = {}) {
  const interaction = buildInteraction({
    id: 'coffee',
    title: 'Coffee',
    status: 'ready',
    durationSec: 60,
    audioKey: 'coffee.aac',
    transcriptVersion: 1,
    summary: 'Moving to Lisbon.',
    summaryPoints: [{text: 'Moving to Lisbon.', startMs: 4000}],
    suggestedContactIds: ['maya'],
    suggestionReasons: {maya: 'mentioned'},
    ...fields,
  });
  const task = buildTask({
    id: 'task',
    proposed: true,
    sourceInteractionId: 'coffee',
    sourceStartMs: 9000,
    sourceQuote: SEGMENTS[1].text,
  });
  const backend = createFakeBackend({
    interactions: [interaction],
    tasks: [task],
    contacts: [buildContact({id: 'maya'})],
  });
  backend.database.readCollection.mockResolvedValue([{index: 0, segments: SEGMENTS}]);
  const app = await renderApp({path: 'interactions/coffee', backend});
  await app.device.files.appendText(getCachedAudioPath('owner', 'coffee.aac'), 'audio');
  return app;
}

async function openTranscript() {
  const app = await openInteraction();
  await pressElement(screen.getByRole('tab', {name: 'Transcript'}));
  return app;
}

test('Accept clears the proposed flag', async () => {
  const {getRecords} = await openInteraction();

  await pressButton('Accept');

  expect(getRecords().tasks.task.proposed).toBe(false);
});

test('Reject deletes the task', async () => {
  const {getRecords} = await openInteraction();

  await pressButton('Reject');

  expect(getRecords().tasks).toEqual({});
});

test('one tap switches the assignee of a proposed task', async () => {
  const {getRecords} = await openInteraction();

  await pressButton('I owe');

  expect(getRecords().tasks.task.assignee).toBe('contact');
});

test('confirming a suggestion links the contact', async () => {
  const {getRecords} = await openInteraction();

  await pressButton('+ Link Maya Chen?');
  await pressButton(/Their name came up/);

  expect(getRecords().interactions.coffee.contactIds).toEqual(['maya']);
});

test.each([
  ['a summary point', /Moving to Lisbon/, 4000],
  ["a task's quote", /I will send the proposal/, 9000],
])('a tap on %s seeks to its startMs', async (_description, name, expectedPositionMs) => {
  const {device} = await openInteraction();

  await pressButton(name);

  expect(device.audioPlayer.positionMs).toBe(expectedPositionMs);
});

test('the speed button changes the rate during playback', async () => {
  const {device} = await openInteraction();
  await pressButton('Play');

  await pressButton(/Playback speed/);

  expect(device.audioPlayer.rate).toBe(1.25);
});

test("the shared text leaves out the owner's notes", async () => {
  const {device} = await openInteraction({notes: 'Private remark'});
  const shareText = jest.spyOn(device, 'shareText');

  await pressButton('More');
  await pressButton(/Share as text/);

  expect(shareText).toHaveBeenCalledWith(expect.not.stringContaining('Private remark'));
});

test('a confirmed deletion removes the cached audio', async () => {
  const {device} = await openInteraction();

  await pressButton('More');
  await pressButton('Delete');
  await pressButton('Delete conversation');

  expect(await device.files.exists(getCachedAudioPath('owner', 'coffee.aac'))).toBe(false);
});

test('the error no_speech is explained', async () => {
  await openInteraction({status: 'failed', failedStep: 'transcribing', error: 'no_speech'});

  expect(screen.getByText('No speech found')).toBeOnTheScreen();
});

test('the selected segment follows the playback position', async () => {
  const {device} = await openTranscript();
  await pressButton('Play');

  act(() => device.audioPlayer.listener.onProgress(9500));

  expect(screen.getByRole('button', {name: /I will send the proposal/})).toBeSelected();
});

test('a speaker label can be assigned to the owner', async () => {
  const {getRecords} = await openTranscript();
  await pressElement(screen.getAllByLabelText('Options for this turn')[0]);

  await pressButton('Me');

  expect(getRecords().interactions.coffee.speakerAssignments).toEqual({'label:A': 'owner'});
});

test('a corrected segment shows its new text', async () => {
  await openTranscript();
  await pressElement(screen.getAllByLabelText('Options for this turn')[0]);
  await pressButton('Correct the text');

  await enterText('What was said', 'We are moving to Porto.');
  await pressButton('Save');

  expect(screen.getByText('We are moving to Porto.')).toBeOnTheScreen();
});

test('closing an edited form asks before it discards the changes', async () => {
  await openInteraction();
  await pressButton('Add a note');
  await enterText('Notes', 'Bring the contract');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
