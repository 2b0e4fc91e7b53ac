import type {FilePath} from '../../../app/device/fileServices';
import {
  type IntegrationDeviceServices,
  SHARED_FILES_DIRECTORY,
} from '../../../app/device/integrationServices';
import {generateId} from '../../../core/records/ids';
import {MINUTE_MS} from '../../../core/time/durations';
import {browserFiles} from './fileServices';

const DIALLER_DIRECTORY: FilePath = 'documents/fake-dialler';

/** The development page posts this to the phone's frame, in place of another app. */
export interface ExternalFileMessage {
  destination: 'shareSheet' | 'dialler';
  file: File;
}

export function createIntegrationServices(): IntegrationDeviceServices {
  const listeners = new Set<() => void>();
  window.addEventListener(
    'message',
    async ({origin, data}: MessageEvent<ExternalFileMessage | null>) => {
      if (origin !== window.location.origin || !data?.destination) {
        return;
      }
      const {destination, file} = data;
      if (destination === 'shareSheet') {
        await browserFiles.appendContent(
          `${SHARED_FILES_DIRECTORY}/${generateId()}_${file.name}`,
          file,
        );
        listeners.forEach(listener => listener());
      } else {
        await browserFiles.appendContent(`${DIALLER_DIRECTORY}/${file.name}`, file);
        // After a call, the owner returns to the app.
        document.dispatchEvent(new Event('visibilitychange'));
      }
    },
  );

  return {
    subscribeToSharedFiles(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    callRecordings: {
      pickDirectory: async () => ({uri: DIALLER_DIRECTORY, name: 'Recordings/Call'}),
      async releaseDirectory() {},
      async listFiles() {
        const entries = await browserFiles.listFiles(DIALLER_DIRECTORY);
        return entries.map(entry => ({
          ...entry,
          mimeType: null,
          // The simulated call ended a minute before the owner returned to the app.
          modifiedAt: entry.modifiedAt - MINUTE_MS,
          copyTo: async path =>
            browserFiles.appendContent(
              path,
              await browserFiles.readFile(`${DIALLER_DIRECTORY}/${entry.name}`),
            ),
        }));
      },
    },
  };
}
