import sortBy from 'lodash/sortBy';
import {getFileExtension} from '../../../core/interactions/audioLimits';
import type {DirectoryEntry, FilePath} from '../../device/fileServices';
import {SHARED_FILES_DIRECTORY} from '../../device/integrationServices';
import {getCacheDirectory} from '../../session/accountDirectories';
import type {AppThunk} from '../store';
import {stageAudioFile, type StagedAudio} from './audioThunks';

const VCARD_EXTENSIONS = ['vcf', 'vcard'];

export type SharedFile =
  | {type: 'audio'; audio: StagedAudio}
  | {type: 'contacts'; path: FilePath; name: string}
  | {type: 'unsupported' | 'unreadable'};

function stageSharedFile(
  sourcePath: FilePath,
  entry: DirectoryEntry,
): AppThunk<Promise<SharedFile>> {
  return async (dispatch, _getState, {account, device: {files}}) => {
    const {byteCount} = entry;
    const name = entry.name.slice(entry.name.indexOf('_') + 1);
    if (byteCount === 0) {
      return {type: 'unreadable'};
    }
    if (VCARD_EXTENSIONS.includes(getFileExtension(name))) {
      const path: FilePath = `${getCacheDirectory(account.id)}/staged/${entry.name}`;
      await files.moveFile(sourcePath, path);
      return {type: 'contacts', path, name};
    }
    const audio = await dispatch(
      stageAudioFile({
        name,
        byteCount,
        mimeType: null,
        copyTo: path => files.moveFile(sourcePath, path),
      }),
    );
    return audio ? {type: 'audio', audio} : {type: 'unsupported'};
  };
}

/** Moves the files that other apps have shared into the account's directory, oldest first. */
export function takeSharedFiles(): AppThunk<Promise<SharedFile[]>> {
  return async (dispatch, _getState, {device: {files}}) => {
    const sharedFiles: SharedFile[] = [];
    for (const entry of sortBy(await files.listFiles(SHARED_FILES_DIRECTORY), 'modifiedAt')) {
      const path: FilePath = `${SHARED_FILES_DIRECTORY}/${entry.name}`;
      sharedFiles.push(
        await dispatch(stageSharedFile(path, entry)).catch(() => ({type: 'unreadable'})),
      );
      await files.deletePath(path);
    }
    return sharedFiles;
  };
}
