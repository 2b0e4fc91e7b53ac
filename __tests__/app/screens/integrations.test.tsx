import {screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {MINUTE_MS} from '../../../core/time/durations';
import {NOW} from '../../support/factories';
import {createFakeDevice} from '../../support/fakeDevice';
import {
  createFakeBackend,
  flushUpdates,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

const BOT_URL = 'https://t.me/AfterwordBot?start=BCDFG-23456';
const RESPONSES = {
  '/capabilities': {capabilities: ['telegram']},
  '/pairing-codes': {code: 'BCDFG-23456', botUrl: BOT_URL},
  '/channel-links/telegram': {},
};

function openIntegrations({records = {}, device = createFakeDevice()} = {}) {
  const backend = createFakeBackend(records);
  const rejectRequest = backend.api.request.getMockImplementation();
  backend.api.request.mockImplementation(
    async (_method, path) => RESPONSES[path] ?? rejectRequest(),
  );
  return renderApp({path: 'integrations', backend, device});
}

describe('pairing', () => {
  test('a bot without settings is hidden', async () => {
    await openIntegrations();

    expect(screen.getByText('Telegram')).toBeVisible();
    expect(screen.queryByText('WhatsApp')).toBeNull();
  });

  test.each([
    ['Copy', 'copyText', 'BCDFG-23456'],
    ['Open Telegram', 'openUrl', BOT_URL],
  ])('%s calls %s', async (buttonName, method, expectedArgument) => {
    const {device} = await openIntegrations();
    const spy = jest.spyOn(device, method);
    await pressButton(/^Telegram/);

    await pressButton(buttonName);

    expect(spy).toHaveBeenCalledWith(expectedArgument);
  });

  test('an expired code is replaced on request', async () => {
    await openIntegrations();
    await pressButton(/^Telegram/);
    jest.setSystemTime(NOW + 11 * MINUTE_MS);
    await flushUpdates(1000);
    expect(screen.queryByText('BCDFG-23456')).toBeNull();

    await pressButton('Get a new code');

    expect(screen.getByText(/^Expires in (10:00|9:59)$/)).toBeVisible();
  });

  test('Unlink deletes the link after a confirmation', async () => {
    const link = {id: 'telegram', channel: 'telegram', label: '@alex', pairedAt: NOW};
    const {backend} = await openIntegrations({records: {channelLinks: [link]}});

    await pressButton('Unlink Telegram');
    await pressElement(screen.getByLabelText('Unlink'));

    expect(backend.api.request).toHaveBeenCalledWith('DELETE', '/channel-links/telegram');
  });
});

describe('the share sheet', () => {
  async function shareFile(device, name, content = 'content') {
    await device.files.appendText(`documents/shared/1f2e_${name}`, content);
    device.emitSharedFile();
  }

  test('audio that was shared before the session started becomes a voice note', async () => {
    const device = createFakeDevice();
    await shareFile(device, 'PTT_0001.opus');
    const {getRecords} = await renderApp({device});
    expect(screen.getByText('PTT_0001.opus')).toBeVisible();

    await pressButton('Upload');

    expect(Object.values(getRecords().interactions)).toMatchObject([{kind: 'voice_note'}]);
  });

  test('a file waits while nobody is signed in', async () => {
    const device = createFakeDevice();
    await shareFile(device, 'note.opus');

    await renderApp({device, backend: createFakeBackend({}, null)});

    expect(await device.files.listFiles('documents/shared')).toHaveLength(1);
  });

  test('a vCard is uploaded for an import', async () => {
    const {device, backend} = await renderApp();

    await shareFile(device, 'Noor.vcf');
    await flushUpdates();
    await flushUpdates();

    expect(backend.api.request).toHaveBeenCalledWith(
      expect.anything(),
      expect.stringContaining('/uploads/'),
      expect.objectContaining({byteCount: 7}),
    );
  });

  test.each([
    ['slides.pdf', 'content', 'Unsupported or too large'],
    ['note.opus', '', /couldn’t read the file you shared/],
  ])('%s with content %j shows %s', async (name, content, expectedText) => {
    const {device} = await renderApp();

    await shareFile(device, name, content);
    await flushUpdates();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('call recordings', () => {
  function addRecording(device, name, modifiedAt = NOW - MINUTE_MS) {
    const file = {
      name,
      modifiedAt,
      mimeType: null,
      byteCount: 9,
      copyTo: jest.fn(path => device.files.appendText(path, name)),
    };
    device.callRecordingFiles.push(file);
    return file;
  }

  async function enableImport(device = createFakeDevice()) {
    AppState.addEventListener.mockClear();
    const {getRecords} = await openIntegrations({device});
    await pressElement(screen.getByRole('switch', {name: 'Call recordings'}));
    await pressButton('Agree and choose folder');
    return {device, listInteractions: () => Object.values(getRecords().interactions)};
  }

  async function returnToForeground() {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
    await flushUpdates();
  }

  test('the option is hidden where the platform has no access', async () => {
    await openIntegrations({device: {...createFakeDevice(), callRecordings: null}});

    expect(screen.queryByText('Call recordings')).toBeNull();
  });

  test('declining the consent notice leaves the import off', async () => {
    await openIntegrations();

    await pressElement(screen.getByRole('switch', {name: 'Call recordings'}));
    await pressButton('Cancel');

    expect(screen.getByRole('switch', {name: 'Call recordings'})).not.toBeChecked();
  });

  test('a new recording becomes a call that names the caller', async () => {
    const {device, listInteractions} = await enableImport();
    addRecording(device, 'Call recording Maya Chen_270112_085800.m4a');

    await returnToForeground();

    expect(listInteractions()).toMatchObject([
      {kind: 'call', channel: 'call', title: 'Call with Maya Chen', occurredAt: NOW - MINUTE_MS},
    ]);
  });

  test('a recording from before the consent is not imported', async () => {
    const device = createFakeDevice();
    addRecording(device, 'earlier.m4a');

    const {listInteractions} = await enableImport(device);

    expect(listInteractions()).toEqual([]);
  });

  test('a recording is read only once', async () => {
    const {device} = await enableImport();
    const file = addRecording(device, 'Maya.m4a');

    await returnToForeground();
    await returnToForeground();

    expect(file.copyTo).toHaveBeenCalledTimes(1);
  });

  test('a recording in progress is imported once it has stopped changing', async () => {
    const {device, listInteractions} = await enableImport();
    addRecording(device, 'Maya.m4a', Date.now());
    await returnToForeground();
    expect(listInteractions()).toEqual([]);

    await flushUpdates(21_000);

    expect(listInteractions()).toHaveLength(1);
  });

  test('an unreadable recording does not block a later one', async () => {
    const {device, listInteractions} = await enableImport();
    addRecording(device, 'Hiro.m4a').copyTo.mockRejectedValue(new Error('ENOENT'));
    addRecording(device, 'Maya.m4a');

    await returnToForeground();

    expect(listInteractions()).toMatchObject([{title: 'Call with Maya'}]);
  });

  test('lost access to the directory is shown', async () => {
    const {device} = await enableImport();
    jest
      .spyOn(device.callRecordings, 'listFiles')
      .mockRejectedValue(new Error('SecurityException'));

    await returnToForeground();

    expect(screen.getByText(/can no longer open the recordings folder/)).toBeVisible();
  });
});
