import noop from 'lodash/noop';
import type {DeviceServices} from '../device/deviceServices';
import {Recorder} from '../recording/recorder';
import {createRecordingDrafts} from '../recording/recordingDrafts';
import {loadUploadQueue} from '../recording/uploadQueue';
import {connectivityChanged} from '../redux/slices/environmentSlice';
import {PREFERENCES_TABLE, preferencesChanged} from '../redux/slices/preferencesSlice';
import {type AppStore, createStore} from '../redux/store';
import {deleteLocalContent} from '../redux/thunks/interactionThunks';
import type {Account, Backend} from '../services/backend';
import {openPersistedCache} from '../sync/persistedCache';
import {loadSync} from '../sync/loadSync';
import {getCacheDirectory, getDocumentsDirectory} from './accountDirectories';
import type {Messages, SessionServices} from './sessionServices';

export interface Session {
  store: AppStore;
  services: SessionServices;
  /** Stops all work and keeps the account's data, unsent work included, on the phone. */
  close(): Promise<void>;
}

/** Loads the account from the phone and starts syncing. It never waits for the network. */
export async function openSession(
  account: Account,
  device: DeviceServices,
  backend: Backend,
  messages: Messages,
): Promise<Session> {
  const {files, audioRecorder} = device;
  const {database, api} = backend.connectAccount(account.id);
  // The queues dispatch to the store and the store's thunks use the queues, so this is filled last.
  const services = {} as SessionServices;
  const store = createStore(services);
  const {dispatch} = store;

  const cache = await openPersistedCache(device.storage, account.id);
  dispatch(preferencesChanged((await cache.getTable(PREFERENCES_TABLE).readAll()).rows));
  const sync = await loadSync(cache, database, store);
  const {writeQueue} = sync;
  const uploadQueue = await loadUploadQueue({
    ownerId: account.id,
    api,
    files,
    writeQueue,
    dispatch,
  });
  const recordingDrafts = createRecordingDrafts({
    ownerId: account.id,
    table: cache.getTable('recordingDrafts'),
    files,
    fileExtension: audioRecorder.fileExtension,
    uploadQueue,
  });
  const recorder = new Recorder({device, drafts: recordingDrafts, messages, dispatch});

  const unsubscribeFromNetwork = device.network.subscribe(isOnline => {
    dispatch(connectivityChanged(isOnline));
    if (isOnline) {
      writeQueue.sendNow();
      uploadQueue.sendNow();
    }
  });

  async function closeSession(): Promise<void> {
    unsubscribeFromNetwork();
    uploadQueue.stop();
    sync.stop();
    await recorder.close();
    await writeQueue.flush().catch(noop);
  }

  async function eraseLocalData(): Promise<void> {
    await recorder.discard();
    await closeSession();
    await cache.erase();
    await files.deletePath(getDocumentsDirectory(account.id));
    await files.deletePath(getCacheDirectory(account.id));
  }

  Object.assign(services, {
    account,
    device,
    messages,
    auth: backend.auth,
    database,
    api,
    cache,
    writeQueue,
    uploadQueue,
    recordingDrafts,
    recorder,
    eraseLocalData,
  } satisfies SessionServices);

  sync.start(({collection, id}) => {
    if (collection === 'interactions') {
      dispatch(deleteLocalContent(id)).catch(noop);
    }
  });
  recorder.recoverDrafts();
  if (sync.hasLostOperations) {
    messages.showToast({text: messages.t('sync.damaged'), tone: 'error'});
  }
  return {store, services, close: closeSession};
}
