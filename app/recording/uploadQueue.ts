import type {Dispatch} from '@reduxjs/toolkit';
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
import {getDocumentsDirectory} from '../session/accountDirectories';
import type {Table} from '../sync/persistedCache';
import type {WriteQueue} from '../sync/writeQueue';
import {createQueueWorker} from '../utils/queueWorker';
import {getCachedAudioPath, trimAudioCache} from './audioCache';

interface Upload {
  fields: NewInteractionFields;
  path: FilePath;
}

export interface UploadQueue {
  /** Creates the interaction and uploads the file at `path`, which comes from `getUploadPath`. */
  enqueue(fields: NewInteractionFields, path: FilePath): Promise<void>;
  /** Stops the upload of a deleted interaction and deletes its file. */
  cancel(interactionId: string): Promise<void>;
  sendNow(): void;
  stop(): void;
}

interface UploadQueueOptions extends TransferServices {
  table: Table<Upload>;
  writeQueue: WriteQueue;
  dispatch: Dispatch;
}

export function getUploadPath(ownerId: string, interactionId: string, extension: string): FilePath {
  return `${getDocumentsDirectory(ownerId)}/uploads/${interactionId}.${extension}`;
}

export async function loadUploadQueue({
  table,
  api,
  files,
  writeQueue,
  dispatch,
}: UploadQueueOptions): Promise<UploadQueue> {
  const uploads = new Map<string, Upload>();
  const worker = createQueueWorker(sendNextUpload);

  function addUpload(upload: Upload): void {
    uploads.set(upload.fields.id, upload);
    dispatch(uploadAdded({id: upload.fields.id, path: upload.path, fraction: 0}));
  }

  async function removeUpload(id: string): Promise<void> {
    uploads.delete(id);
    dispatch(uploadRemoved(id));
    await table.remove(id);
  }

  async function cancelUpload(id: string): Promise<void> {
    const upload = uploads.get(id);
    if (upload) {
      await removeUpload(id);
      await files.deletePath(upload.path);
    }
  }

  /** After a discarded creation, creates the interaction without the owner's optional fields. */
  async function restoreInteraction({fields}: Upload): Promise<void> {
    const isQueued = writeQueue
      .getOperations()
      .some(({writes}) => writes.some(({type, id}) => type === 'create' && id === fields.id));
    if (!isQueued) {
      const requiredFields = pick(fields, 'id', 'ownerId', 'kind', 'language', 'occurredAt');
      await writeQueue.enqueue(buildInteractionCreationWrites(createInteraction(requiredFields)));
    }
  }

  async function sendUpload({fields: {id, ownerId, kind}, path}: Upload): Promise<void> {
    await writeQueue.waitUntilSent();
    await uploadFile({api, files}, id, path, fraction =>
      dispatch(uploadProgressed({id, changes: {fraction}})),
    );
    await api.request('POST', `/interactions/${id}/submit`);
    await removeUpload(id);
    if (kind === 'note') {
      await files.deletePath(path);
    } else {
      await files.moveFile(path, getCachedAudioPath(ownerId, `${id}.${getFileExtension(path)}`));
      await trimAudioCache(files, ownerId);
    }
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
      if (code === 'deleted' || !uploads.has(id)) {
        await cancelUpload(id);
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

  Object.values((await table.readAll()).rows).forEach(addUpload);
  worker.run();

  return {
    async enqueue(fields, path) {
      const upload = {fields, path};
      await table.write({[fields.id]: upload});
      const persistence = writeQueue.enqueue(
        buildInteractionCreationWrites(createInteraction(fields)),
      );
      addUpload(upload);
      worker.run();
      await persistence;
    },
    cancel: cancelUpload,
    sendNow: worker.run,
    stop: worker.stop,
  };
}
