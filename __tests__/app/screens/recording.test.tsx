import {act, screen} from '@testing-library/react-native';
import {HOUR_MS} from '../../../core/time/durations';
import {pressButton, renderApp} from '../../support/renderApp';

async function startRecording() {
  const app = await renderApp();
  await pressButton('Start recording');
  await pressButton('Start recording');
  await act(() => app.device.audioRecorder.captureAudio('audio', 65_000));
  return app;
}

async function chooseUploadFile(name, prepareDevice = () => {}) {
  const {device} = await renderApp();
  jest.spyOn(device, 'pickFile').mockResolvedValue({
    name,
    mimeType: null,
    byteCount: 5,
    copyTo: path => device.files.appendText(path, 'audio'),
  });
  prepareDevice(device);
  await pressButton('Create');
  await pressButton(/A call or a voice note/);
  await pressButton('Choose a file');
}

test('the timer shows the recorded duration', async () => {
  await startRecording();

  expect(screen.getByText('1:05')).toBeOnTheScreen();
});

test('Stop opens the interaction as uploading', async () => {
  await startRecording();

  await pressButton('Stop');

  expect(screen.getByText('Uploading')).toBeOnTheScreen();
});

test('the banner of a minimized recording leads back to it', async () => {
  await startRecording();
  await pressButton('Minimize');

  await pressButton('Recording · 1:05');

  expect(screen.getByRole('button', {name: 'Stop'})).toBeOnTheScreen();
});

test('a confirmed Discard returns to the empty Feed', async () => {
  await startRecording();

  await pressButton('Discard');
  await pressButton('Discard recording');

  expect(screen.getByText('Record your first conversation')).toBeOnTheScreen();
});

test('sign-out warns about a recording that is only on the phone', async () => {
  await startRecording();
  await pressButton('Stop');
  await pressButton('Back');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(screen.getByText(/1 recording is only on this phone/)).toBeOnTheScreen();
});

test('Upload refuses a document', async () => {
  await chooseUploadFile('notes.pdf');

  expect(screen.getByText('Unsupported or too large')).toBeOnTheScreen();
});

test('Upload refuses audio longer than three hours', async () => {
  await chooseUploadFile('call.mp3', device =>
    jest.spyOn(device, 'readAudioDurationMs').mockResolvedValue(4 * HOUR_MS),
  );

  expect(screen.getByText('Unsupported or too large')).toBeOnTheScreen();
});
