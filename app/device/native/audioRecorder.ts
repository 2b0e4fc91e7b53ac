import Sound, {
  AudioEncoderAndroidType,
  type AudioSet,
  AudioSourceAndroidType,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound';
import type {AudioRecorder} from '../audioServices';
import {preparePath} from './fileSystem';

export const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DB = -160;

// ADTS, unlike MPEG-4, stays readable when the app is killed. iOS selects it by the extension.
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 16_000,
  AudioEncodingBitRate: 32_000,
  AudioSourceAndroid: AudioSourceAndroidType.MIC,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  AVFormatIDKeyIOS: 'aac',
};

export const audioRecorder: AudioRecorder = {
  fileExtension: 'aac',
  async start(path, onProgress) {
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    Sound.addRecordBackListener(({currentPosition, currentMetering = SILENCE_DB}) =>
      onProgress({durationMs: currentPosition, levelDb: currentMetering}),
    );
    await Sound.startRecorder(await preparePath(path), AUDIO_SETTINGS, true);
  },
  async stop() {
    Sound.removeRecordBackListener();
    await Sound.stopRecorder();
  },
};
