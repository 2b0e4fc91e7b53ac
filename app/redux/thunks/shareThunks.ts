import type {FilePath} from '../../device/fileServices';
import {getCacheDirectory} from '../../session/accountDirectories';
import type {AppThunk} from '../store';

const MAX_BASE_NAME_LENGTH = 60;

/** Returns a path from which a file can be shared. `baseName` may be any text of the owner's. */
export function getSharePath(ownerId: string, baseName: string, extension: string): FilePath {
  const safeName = [...baseName.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('');
  return `${getCacheDirectory(ownerId)}/shared/${safeName}.${extension}`;
}

interface TextFile {
  baseName: string;
  extension: string;
  mimeType: string;
  text: string;
}

export function shareTextFile({
  baseName,
  extension,
  mimeType,
  text,
}: TextFile): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {account, device, messages}) => {
    const path = getSharePath(account.id, baseName, extension);
    try {
      await device.files.deletePath(path);
      await device.files.appendText(path, text);
      await device.shareFile(path, mimeType);
    } catch {
      messages.showToast({text: messages.t('common.shareFailed'), tone: 'error'});
    }
  };
}
