import noop from 'lodash/noop';
import type {
  AudioPlayer,
  AudioRecorder,
  PlaybackListener,
  RecorderProgress,
} from '../../app/device/audioServices';
import type {FilePath} from '../../app/device/fileServices';
import {createFakeStorage} from '../../dev/device/fakeStorage';
import {FakeFileSystem} from '../../dev/device/fakeFileSystem';
import {FakePager} from '../../dev/device/FakePager';
import {createFakeContactServices} from './device/contactServices';
import {createFakeNotificationServices} from './device/notificationServices';
import {createFakeImportServices} from './device/importServices';
import {createFakeAccountServices} from './device/accountServices';
import {createFakeIntegrationServices} from './device/integrationServices';
import {createFakeEventModeServices} from './device/eventModeServices';

export function createFakeFiles(files = new Map<string, File>()) {
  return new FakeFileSystem({
    get: async path => files.get(path),
    async set(path, file) {
      files.set(path, file);
    },
    async delete(path) {
      files.delete(path);
    },
    listPaths: async () => [...files.keys()],
    getFreeByteCount: async () => 2 ** 34,
  });
}

class FakeAudioRecorder implements AudioRecorder {
  fileExtension = 'aac';
  private current: {path: FilePath; onProgress: (progress: RecorderProgress) => void} | null = null;

  constructor(private readonly files: FakeFileSystem) {}

  get isRecording() {
    return this.current !== null;
  }

  async start(path: FilePath, onProgress: (progress: RecorderProgress) => void) {
    this.current = {path, onProgress};
  }

  async stop() {
    this.current = null;
  }

  /** Writes `content` to the current file, as if the microphone had captured it. */
  async captureAudio(content: string, durationMs = 1000) {
    if (this.current) {
      await this.files.appendText(this.current.path, content);
      this.current.onProgress({durationMs, levelDb: -20});
    }
  }
}

class FakeAudioPlayer implements AudioPlayer {
  listener: PlaybackListener | null = null;
  positionMs = 0;
  rate = 1;

  async start(_path: FilePath, listener: PlaybackListener) {
    this.listener = listener;
  }

  async seek(positionMs: number) {
    this.positionMs = positionMs;
  }

  async setRate(rate: number) {
    this.rate = rate;
  }

  async stop() {
    this.listener = null;
  }
}

function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(true);
      return () => listeners.delete(listener);
    },
    setOnline: (isOnline: boolean) => listeners.forEach(listener => listener(isOnline)),
  };
}

async function resolveImmediately() {}

/** In-memory `DeviceServices`. Tests observe or replace single methods with `jest.spyOn`. */
export function createFakeDevice(filesByPath?: Map<string, File>) {
  const files = createFakeFiles(filesByPath);
  return {
    ...createFakeContactServices(),
    ...createFakeNotificationServices(),
    ...createFakeImportServices(),
    ...createFakeAccountServices(),
    ...createFakeIntegrationServices(),
    ...createFakeEventModeServices(),
    appVersion: '1.0.0',
    storage: createFakeStorage(),
    network: createFakeNetwork(),
    permissions: {
      request: async () => true,
      isGranted: async () => true,
      openSettings: resolveImmediately,
    },
    socialSignIn: {providers: ['apple', 'google'], authorize: async () => null},
    getRegionalSettings: () => ({
      languageTags: ['en-GB'],
      region: 'GB',
      timeZone: 'Europe/London',
      uses24HourClock: true,
    }),
    playHaptic: noop,
    copyText: noop,
    openUrl: resolveImmediately,
    Pager: FakePager,
    DateTimePicker: () => null,
    files,
    pickFile: async () => null,
    shareText: resolveImmediately,
    shareFile: resolveImmediately,
    audioRecorder: new FakeAudioRecorder(files),
    audioPlayer: new FakeAudioPlayer(),
    recordingNotifier: {
      showOngoing: resolveImmediately,
      hideOngoing: resolveImmediately,
      showAlert: resolveImmediately,
      hideAlert: resolveImmediately,
    },
    readAudioDurationMs: async () => 0,
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
