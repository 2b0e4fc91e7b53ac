import sortBy from 'lodash/sortBy';
import type {NewInteractionFields} from '../../core/interactions/interactionWrites';
import {AUTO_LANGUAGE} from '../../core/interactions/languages';
import type {FilePath, FileSystem} from '../device/fileServices';
import {getDocumentsDirectory} from '../session/accountDirectories';
import type {Table} from '../sync/persistedCache';
import {appendFile} from '../utils/appendFile';
import {getUploadPath} from './uploadFiles';
import type {UploadQueue} from './uploadQueue';

/** A recording that has started and is not yet in the upload queue. It is stored before any audio. */
export type RecordingDraft = Required<Omit<NewInteractionFields, 'channel'>>;

export interface RecordingDrafts {
  list(): Promise<RecordingDraft[]>;
  save(draft: RecordingDraft): Promise<void>;
  /** A recording continues in a new part after each pause or interruption. */
  getPartPath(draft: RecordingDraft, partIndex: number): FilePath;
  /** Joins the parts and queues the upload. Resolves to false when there is no audio. Repeatable. */
  finish(draft: RecordingDraft): Promise<boolean>;
  delete(draft: RecordingDraft): Promise<void>;
}

interface RecordingDraftsOptions {
  ownerId: string;
  table: Table<RecordingDraft>;
  files: FileSystem;
  fileExtension: string;
  uploadQueue: Pick<UploadQueue, 'enqueue'>;
}

function getPartsDirectory({ownerId, id}: RecordingDraft): FilePath {
  return `${getDocumentsDirectory(ownerId)}/recordings/${id}`;
}

/** Replaces a damaged row, whose key still names the directory of the audio. */
function createFallbackDraft(ownerId: string, id: string): RecordingDraft {
  return {
    id,
    ownerId,
    kind: 'recording',
    language: AUTO_LANGUAGE,
    occurredAt: Date.now(),
    contactIds: [],
    eventId: null,
    title: null,
    durationSec: 0,
  };
}

/** A file appears at `targetPath` only when it is complete. */
async function joinParts(
  files: FileSystem,
  directory: FilePath,
  targetPath: FilePath,
): Promise<void> {
  const parts = (await files.listFiles(directory)).filter(({byteCount}) => byteCount > 0);
  const partPaths = sortBy(parts, ({name}) => parseInt(name, 10)).map(
    ({name}): FilePath => `${directory}/${name}`,
  );
  if (partPaths.length === 1) {
    await files.moveFile(partPaths[0], targetPath);
  } else if (partPaths.length > 1) {
    const partialPath: FilePath = `${targetPath}.partial`;
    await files.deletePath(partialPath);
    for (const partPath of partPaths) {
      await appendFile(files, partPath, partialPath);
    }
    await files.moveFile(partialPath, targetPath);
  }
}

export function createRecordingDrafts({
  ownerId,
  table,
  files,
  fileExtension,
  uploadQueue,
}: RecordingDraftsOptions): RecordingDrafts {
  async function deleteDraft(draft: RecordingDraft): Promise<void> {
    await files.deletePath(getPartsDirectory(draft));
    await table.remove(draft.id);
  }

  return {
    async list() {
      const {rows, damagedKeys} = await table.readAll(({id}) => typeof id === 'string');
      return [...Object.values(rows), ...damagedKeys.map(id => createFallbackDraft(ownerId, id))];
    },
    save: draft => table.write({[draft.id]: draft}),
    getPartPath: (draft, partIndex) => `${getPartsDirectory(draft)}/${partIndex}.${fileExtension}`,
    async finish(draft) {
      const path = getUploadPath(draft.ownerId, draft.id, fileExtension);
      if (!(await files.exists(path))) {
        await joinParts(files, getPartsDirectory(draft), path);
      }
      await files.deletePath(getPartsDirectory(draft));
      const hasAudio = await files.exists(path);
      if (hasAudio) {
        await uploadQueue.enqueue(draft, path);
      }
      await table.remove(draft.id);
      return hasAudio;
    },
    delete: deleteDraft,
  };
}
