import type {Dispatch} from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import pick from 'lodash/pick';
import {getFileExtension} from '../../core/interactions/audioLimits';
import {
  buildInteractionCreationWrites,
  createInteraction,
  type NewInteractionFields,
} from '../../core/interactions/interactionWrites';
import type {FilePath} from '../device/fileServices';
import {uploadAdded, uploadProgressed, uploadRemoved} from '../redux/slices/uploadsSlice';
import {ApiError} from '../services/apiClient';
import {type TransferServices, uploadFile} from '../services/fileTransfer';
import type {WriteQueue} from '../sync/writeQueue';
import {createQueueWorker} from '../utils/queueWorker';
import {getCachedAudioPath, trimAudioCache} from './audioCache';
import {listUploads, type Upload} from './uploadFiles';

export interface UploadQueue {
  /**
   * Creates the interaction and uploads the file at `path`, which comes from `getUploadPath`.
   * Resolves when `fields` are persisted; both are sent in either case.
   */
  enqueue(fields: NewInteractionFields, path: FilePath): Promise<void>;
  /** Stops the upload of a deleted interaction and deletes its file. */
  cancel(interactionId: string): Promise<void>;
  sendNow(): void;
  stop(): void;
}

interface UploadQueueOptions extends TransferServices {
  ownerId: string;
  writeQueue: WriteQueue;
  dispatch: Dispatch;
}

export async function loadUploadQueue({
  ownerId,
  api,
  files,
  writeQueue,
  dispatch,
}: UploadQueueOptions): Promise<UploadQueue> {
  const uploads = new Map<string, Upload>();
  /** The uploads whose interaction has been queued since the launch. */
  const enqueuedIds = new Set<string>();
  const worker = createQueueWorker(sendNextUpload);

  function addUpload(upload: Upload): void {
    uploads.set(upload.fields.id, upload);
    dispatch(uploadAdded({id: upload.fields.id, path: upload.path, fraction: 0}));
  }

  function removeUpload(id: string): void {
    uploads.delete(id);
    enqueuedIds.delete(id);
    dispatch(uploadRemoved(id));
  }

  async function deleteUpload({fields, path}: Upload): Promise<void> {
    removeUpload(fields.id);
    await files.deletePath(path);
  }

  /** After a lost or discarded creation, creates the interaction without its optional fields. */
  async function restoreInteraction({fields}: Upload): Promise<void> {
    const isQueued = writeQueue
      .getOperations()
      .some(({writes}) => writes.some(({type, id}) => type === 'create' && id === fields.id));
    if (!isQueued) {
      const requiredFields = pick(fields, 'id', 'ownerId', 'kind', 'language', 'occurredAt');
      await writeQueue.enqueue(buildInteractionCreationWrites(createInteraction(requiredFields)));
    }
  }

  async function sendUpload({fields: {id, kind}, path}: Upload): Promise<void> {
    await writeQueue.waitUntilSent();
    await uploadFile({api, files}, id, path, fraction =>
      dispatch(uploadProgressed({id, changes: {fraction}})),
    );
    await api.request('POST', `/interactions/${id}/submit`);
    if (kind === 'note') {
      await files.deletePath(path);
    } else {
      await files.moveFile(path, getCachedAudioPath(ownerId, `${id}.${getFileExtension(path)}`));
    }
    removeUpload(id);
    await trimAudioCache(files, ownerId);
  }

  async function sendNextUpload(): Promise<boolean> {
    const [upload] = uploads.values();
    if (!upload) {
      return false;
    }
    const {id} = upload.fields;
    try {
      await sendUpload(upload);
    } catch (error) {
      const code = error instanceof ApiError ? error.code : null;
      if (uploads.get(id) !== upload) {
        return true;
      }
      if (code === 'deleted' || !(await files.exists(upload.path))) {
        await deleteUpload(upload);
        return true;
      }
      // Moves the upload to the end of the queue, so that it does not block the others.
      uploads.delete(id);
      uploads.set(id, upload);
      if (code === 'not_found') {
        await restoreInteraction(upload);
      }
      throw error;
    }
    return true;
  }

  (await listUploads(files, ownerId)).forEach(addUpload);
  worker.run();

  return {
    enqueue(fields, path) {
      if (enqueuedIds.has(fields.id)) {
        return writeQueue.flush();
      }
      const persistence = writeQueue.enqueue(
        buildInteractionCreationWrites(createInteraction(fields)),
      );
      enqueuedIds.add(fields.id);
      addUpload({fields, path});
      worker.run();
      return persistence;
    },
    async cancel(interactionId) {
      const upload = uploads.get(interactionId);
      if (upload) {
        // Until the deletion is persisted or sent, a kill brings the interaction back.
        await writeQueue.flush().then(() => deleteUpload(upload), noop);
      }
    },
    sendNow: worker.run,
    stop: worker.stop,
  };
}
