import {MAX_NOTE_BYTE_COUNT, NOTE_FILE_EXTENSIONS} from '../../../core/analysis/noteLimits';
import {getFileExtension} from '../../../core/interactions/audioLimits';
import type {NewInteractionFields} from '../../../core/interactions/interactionWrites';
import {deriveId, generateId} from '../../../core/records/ids';
import type {ExternalFile, FilePath} from '../../device/fileServices';
import {getUploadPath} from '../../recording/uploadFiles';
import {getCacheDirectory} from '../../session/accountDirectories';
import type {AppThunk} from '../store';
import {showPersistenceWarning} from './writeThunks';

/** A transcript file that has been copied into the app and checked. */
export interface StagedNoteFile {
  /** Follows from the file's content, so the same file cannot become two interactions. */
  interactionId: string;
  name: string;
  path: FilePath;
}

export type NoteFileError = 'unsupported' | 'tooLarge' | 'empty' | 'unreadable';

function createStagedPath(ownerId: string): FilePath {
  return `${getCacheDirectory(ownerId)}/staged/${generateId()}.txt`;
}

export function stageNoteFile(
  file: ExternalFile,
): AppThunk<Promise<StagedNoteFile | NoteFileError>> {
  return async (_dispatch, _getState, {account, device: {files}}) => {
    if (!NOTE_FILE_EXTENSIONS.includes(getFileExtension(file.name))) {
      return 'unsupported';
    }
    if ((file.byteCount ?? 0) > MAX_NOTE_BYTE_COUNT) {
      return 'tooLarge';
    }
    const path = createStagedPath(account.id);
    await file.copyTo(path);
    const byteCount = await files.getByteCount(path);
    if (byteCount === 0 || byteCount > MAX_NOTE_BYTE_COUNT) {
      await files.deletePath(path);
      return byteCount === 0 ? 'empty' : 'tooLarge';
    }
    return {
      interactionId: deriveId('note', await files.computeSha256(path)),
      name: file.name,
      path,
    };
  };
}

/** Queues typed text or a staged file as a `note` interaction, and resolves to its id. */
export function saveNote(
  source: string | StagedNoteFile,
  fields: Omit<NewInteractionFields, 'id' | 'ownerId' | 'kind'>,
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, {account, device: {files}, messages, uploadQueue}) => {
    const id = typeof source === 'string' ? generateId() : source.interactionId;
    const path = getUploadPath(account.id, id, 'txt');
    const stagedPath = typeof source === 'string' ? createStagedPath(account.id) : source.path;
    if (typeof source === 'string') {
      await files.appendText(stagedPath, source);
    }
    await files.moveFile(stagedPath, path);
    await uploadQueue
      .enqueue({...fields, id, ownerId: account.id, kind: 'note'}, path)
      .catch(() => showPersistenceWarning(messages));
    return id;
  };
}
