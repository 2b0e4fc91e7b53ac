import type {DeviceServices} from '../deviceServices';
import {audioPlayer} from './audioPlayer';
import {audioRecorder} from './audioRecorder';
import {fileServices} from './fileServices';
import {resolvePath} from './fileSystem';
import {createRecordingNotifier} from './recordingNotifier';
import FileInspector from './specs/NativeFileInspector';
import {createSystemServices} from './systemServices';

export function createNativeServices(): DeviceServices {
  return {
    ...createSystemServices(),
    ...fileServices,
    audioRecorder,
    audioPlayer,
    recordingNotifier: createRecordingNotifier(),
    readAudioDurationMs: path => FileInspector.readAudioDurationMs(resolvePath(path)),
  };
}
