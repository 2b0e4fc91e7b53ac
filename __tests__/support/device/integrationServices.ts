import type {CallRecordingFile, CallRecordings} from '../../../app/device/integrationServices';

export function createFakeIntegrationServices() {
  const listeners = new Set<() => void>();
  const callRecordingFiles: CallRecordingFile[] = [];
  return {
    subscribeToSharedFiles(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitSharedFile: () => listeners.forEach(listener => listener()),
    callRecordingFiles,
    callRecordings: {
      pickDirectory: async () => ({uri: 'content://recordings', name: 'Recordings/Call'}),
      async releaseDirectory() {},
      listFiles: async () => [...callRecordingFiles],
    } as CallRecordings | null,
  };
}
