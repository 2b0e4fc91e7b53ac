import {
  getFileExtension,
  isSupportedAudioFile,
  MAX_AUDIO_DURATION_MS,
} from '../../../core/interactions/audioLimits';
import type {NewInteractionFields} from '../../../core/interactions/interactionWrites';
import type {Interaction} from '../../../core/interactions/types';
import {deriveId, generateId} from '../../../core/records/ids';
import {SECOND_MS} from '../../../core/time/durations';
import type {ExternalFile, FilePath} from '../../device/fileServices';
import {findCachedAudio, getCachedAudioPath, trimAudioCache} from '../../recording/audioCache';
import {getUploadPath} from '../../recording/uploadFiles';
import {downloadAudio} from '../../services/fileTransfer';
import {getCacheDirectory} from '../../session/accountDirectories';
import {selectUpload} from '../slices/uploadsSlice';
import type {AppThunk} from '../store';
import {showPersistenceWarning} from './writeThunks';

/** An audio file that has been copied into the app and checked. */
export interface StagedAudio {
  /** Follows from the file's content, so the same file cannot become two interactions. */
  interactionId: string;
  name: string;
  path: FilePath;
  byteCount: number;
  /** 0 when only the server can read the format. */
  durationSec: number;
}

/** Resolves to null when `file` is unsupported or too large. */
export function stageAudioFile(file: ExternalFile): AppThunk<Promise<StagedAudio | null>> {
  return async (_dispatch, _getState, {account, device}) => {
    if (!isSupportedAudioFile({...file, byteCount: file.byteCount ?? 1})) {
      return null;
    }
    const path: FilePath = `${getCacheDirectory(account.id)}/staged/${generateId()}.${getFileExtension(file.name) || 'audio'}`;
    await file.copyTo(path);
    const byteCount = await device.files.getByteCount(path);
    const durationMs = await device.readAudioDurationMs(path);
    if (
      !isSupportedAudioFile({...file, byteCount}) ||
      durationMs > MAX_AUDIO_DURATION_MS + SECOND_MS
    ) {
      await device.files.deletePath(path);
      return null;
    }
    const interactionId = deriveId('audio', await device.files.computeSha256(path));
    return {
      interactionId,
      name: file.name,
      path,
      byteCount,
      durationSec: Math.ceil(durationMs / SECOND_MS),
    };
  };
}

export function uploadStagedAudio(
  audio: StagedAudio,
  fields: Omit<NewInteractionFields, 'id' | 'ownerId'>,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {account, device, messages, uploadQueue}) => {
    const {interactionId: id, durationSec} = audio;
    const path = getUploadPath(account.id, id, getFileExtension(audio.path));
    await device.files.moveFile(audio.path, path);
    await uploadQueue
      .enqueue({...fields, id, ownerId: account.id, durationSec}, path)
      .catch(() => showPersistenceWarning(messages));
  };
}

/** Returns a local file with the interaction's audio, or null while the server has none yet. */
export function loadAudioFile({
  id,
  audioKey,
}: Pick<Interaction, 'id' | 'audioKey'>): AppThunk<Promise<FilePath | null>> {
  return async (_dispatch, getState, {account, api, device: {files}}) => {
    const upload = selectUpload(getState(), id);
    if (upload) {
      return upload.path;
    }
    if (!audioKey) {
      return findCachedAudio(files, account.id, id);
    }
    const path = getCachedAudioPath(account.id, audioKey);
    if (!(await files.exists(path))) {
      await trimAudioCache(files, account.id);
      await downloadAudio({api, files}, id, path);
    }
    return path;
  };
}
