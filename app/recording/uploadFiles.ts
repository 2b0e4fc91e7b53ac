import sortBy from 'lodash/sortBy';
import type {NewInteractionFields} from '../../core/interactions/interactionWrites';
import {AUTO_LANGUAGE} from '../../core/interactions/languages';
import type {FilePath, FileSystem} from '../device/fileServices';
import {getDocumentsDirectory} from '../session/accountDirectories';

// The files of one directory are the persisted upload queue, so no lost row can strand audio.

const UPLOAD_FILE_NAME = /^([^.]+)\.([^.]+)$/;

export interface Upload {
  /** What the interaction is created from if its queued creation has been lost or discarded. */
  fields: NewInteractionFields;
  path: FilePath;
}

function getUploadsDirectory(ownerId: string): FilePath {
  return `${getDocumentsDirectory(ownerId)}/uploads`;
}

/** Only a complete file may be moved to this path. */
export function getUploadPath(ownerId: string, interactionId: string, extension: string): FilePath {
  return `${getUploadsDirectory(ownerId)}/${interactionId}.${extension}`;
}

export async function listUploads(files: FileSystem, ownerId: string): Promise<Upload[]> {
  const entries = await files.listFiles(getUploadsDirectory(ownerId));
  return sortBy(entries, 'modifiedAt').flatMap(({name, modifiedAt}): Upload[] => {
    const match = UPLOAD_FILE_NAME.exec(name);
    if (!match) {
      return [];
    }
    const [, id, extension] = match;
    const fields: NewInteractionFields = {
      id,
      ownerId,
      kind: extension === 'txt' ? 'note' : 'recording',
      language: AUTO_LANGUAGE,
      occurredAt: Math.floor(modifiedAt),
    };
    return [{fields, path: getUploadPath(ownerId, id, extension)}];
  });
}
