import type {DeviceServices} from '../deviceServices';
import {audioPlayer} from './audioPlayer';
import {audioRecorder} from './audioRecorder';
import {fileServices} from './fileServices';
import {resolvePath} from './fileSystem';
import {createRecordingNotifier} from './recordingNotifier';
import FileInspector from './specs/NativeFileInspector';
import {createSystemServices} from './systemServices';
import {createContactServices} from './contactServices';
import {createNotificationServices} from './notificationServices';
import {createImportServices} from './importServices';
import {createAccountServices} from './accountServices';
import {createIntegrationServices} from './integrationServices';
import {createEventModeServices} from './eventModeServices';

export function createNativeServices(): DeviceServices {
  return {
    ...createSystemServices(),
    ...createContactServices(),
    ...createNotificationServices(),
    ...createImportServices(),
    ...createAccountServices(),
    ...createIntegrationServices(),
    ...createEventModeServices(),
    ...fileServices,
    audioRecorder,
    audioPlayer,
    recordingNotifier: createRecordingNotifier(),
    readAudioDurationMs: path => FileInspector.readAudioDurationMs(resolvePath(path)),
  };
}
