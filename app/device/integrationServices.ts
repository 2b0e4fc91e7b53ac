import type {ExternalFile, FilePath} from './fileServices';
import type {Unsubscribe} from './systemServices';

/**
 * Native code stores each file from the share sheet here as `{uuid}_{name}`, where it waits for a
 * signed-in owner. An empty file stands for one that could not be read.
 */
export const SHARED_FILES_DIRECTORY: FilePath = 'documents/shared';

export interface ExternalDirectory {
  uri: string;
  name: string;
}

export interface CallRecordingFile extends ExternalFile {
  byteCount: number;
  modifiedAt: number;
}

/** Access to the directory in which the phone's dialler saves its recordings. */
export interface CallRecordings {
  /** The access outlasts a restart. Resolves to null when the owner cancels. */
  pickDirectory(): Promise<ExternalDirectory | null>;
  releaseDirectory(uri: string): Promise<void>;
  /** Rejects when the directory, or the access to it, is gone. */
  listFiles(uri: string): Promise<CallRecordingFile[]>;
}

export interface IntegrationDeviceServices {
  /** Calls `listener` after a file has been added to `SHARED_FILES_DIRECTORY`. */
  subscribeToSharedFiles(listener: () => void): Unsubscribe;
  /** Null where the platform gives apps no access to call recordings. */
  callRecordings: CallRecordings | null;
}
