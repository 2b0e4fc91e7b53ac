import type {TFunction} from 'i18next';
import type {ToastOptions} from '../components/Toast';
import type {DeviceServices} from '../device/deviceServices';
import type {Recorder} from '../recording/recorder';
import type {RecordingDrafts} from '../recording/recordingDrafts';
import type {UploadQueue} from '../recording/uploadQueue';
import type {ApiClient} from '../services/apiClient';
import type {Account, AuthService, RemoteDatabase} from '../services/backend';
import type {PersistedCache} from '../sync/persistedCache';
import type {WriteQueue} from '../sync/writeQueue';

/** How code outside components addresses the owner. */
export interface Messages {
  t: TFunction;
  showToast: (options: ToastOptions) => void;
}

/** The signed-in account's services. Thunks receive them as their third argument. */
export interface SessionServices {
  account: Account;
  device: DeviceServices;
  messages: Messages;
  auth: AuthService;
  database: RemoteDatabase;
  api: ApiClient;
  cache: PersistedCache;
  writeQueue: WriteQueue;
  uploadQueue: UploadQueue;
  recordingDrafts: RecordingDrafts;
  recorder: Recorder;
  /** Stops the session, then deletes the account's rows and files from this phone. */
  eraseLocalData: () => Promise<void>;
}
