import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {streamFile} from '../../files/fileContent';
import type {FileStore} from '../../files/fileStore';
import {getOriginalFileKey, type InteractionKey} from '../interactionRefs';

/** Calls `callback` with the uploaded audio in a temporary directory, which is then deleted. */
export async function withOriginalAudio(
  fileStore: FileStore,
  key: InteractionKey,
  callback: (audioPath: string) => Promise<void>,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'afterword-'));
  try {
    const audioPath = path.join(directory, 'original');
    await writeFile(audioPath, streamFile(fileStore, getOriginalFileKey(key)));
    await callback(audioPath);
  } finally {
    await rm(directory, {recursive: true});
  }
}
