import type {
  AudioPlayer,
  AudioServices,
  NotificationText,
  RecordingNotifier,
} from '../../../app/device/audioServices';
import type {FilePath} from '../../../app/device/fileServices';
import {createAudioRecorder} from './audioRecorder';
import {browserFiles} from './fileServices';

async function loadAudio(audio: HTMLAudioElement, path: FilePath): Promise<void> {
  URL.revokeObjectURL(audio.src);
  audio.src = URL.createObjectURL(await browserFiles.readFile(path));
}

function createAudioPlayer(): AudioPlayer {
  const audio = new Audio();
  return {
    async start(path, listener) {
      await loadAudio(audio, path);
      audio.ontimeupdate = () => listener.onProgress(audio.currentTime * 1000);
      audio.onended = () => listener.onEnd();
      await audio.play();
    },
    async seek(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async setRate(rate) {
      audio.playbackRate = rate;
    },
    stop: async () => audio.pause(),
  };
}

async function readAudioDurationMs(path: FilePath): Promise<number> {
  const audio = new Audio();
  await loadAudio(audio, path);
  await new Promise(resolve => Object.assign(audio, {onloadedmetadata: resolve, onerror: resolve}));
  URL.revokeObjectURL(audio.src);
  return Number.isFinite(audio.duration) ? audio.duration * 1000 : 0;
}

async function showInTabTitle(text?: NotificationText): Promise<void> {
  (window.top ?? window).document.title = text?.title ?? 'Afterword';
}

const recordingNotifier: RecordingNotifier = {
  showOngoing: showInTabTitle,
  hideOngoing: showInTabTitle,
  showAlert: showInTabTitle,
  hideAlert: showInTabTitle,
};

export function createAudioServices(): AudioServices {
  return {
    audioRecorder: createAudioRecorder(),
    audioPlayer: createAudioPlayer(),
    recordingNotifier,
    readAudioDurationMs,
  };
}
