import {readFile} from 'node:fs/promises';
import {buildUpdateWrite} from '../../../../core/records/writes';
import {saveFile} from '../../files/fileContent';
import {defineJob} from '../../platform/jobs';
import {commitWrites} from '../../platform/records';
import {getPlaybackFileKey, type InteractionKey, readInteraction} from '../interactionRefs';
import type {PipelineServices} from '../services';
import {type AudioFormat, encodeAac} from './ffmpeg';
import {withOriginalAudio} from './originalAudio';

export const encodePlaybackCopyJob = defineJob<{interactionId: string}>(
  'encodePlaybackCopy',
  'runAudioJob',
);

const PLAYABLE_EXTENSIONS: Partial<Record<string, string>> = {
  'aac/aac': 'aac',
  'mov/aac': 'm4a',
  'mp3/mp3': 'mp3',
};

/** Phones download a file before they play it. Three recorded hours stay below this size. */
const MAX_PLAYABLE_BYTE_COUNT = 50 * 1024 * 1024;

/** Returns the extension under which both platforms play the original, if there is one. */
export function getPlayableExtension(
  {container, codec}: AudioFormat,
  byteCount: number,
): string | undefined {
  return byteCount <= MAX_PLAYABLE_BYTE_COUNT
    ? PLAYABLE_EXTENSIONS[`${container}/${codec}`]
    : undefined;
}

export async function encodePlaybackCopy(
  services: Pick<PipelineServices, 'firestore' | 'fileStore' | 'ffmpegPath' | 'getNow'>,
  key: InteractionKey,
): Promise<void> {
  const {firestore, fileStore, ffmpegPath} = services;
  const interaction = await readInteraction(firestore, key);
  if (!interaction || interaction.audioKey) {
    return;
  }
  const fileKey = getPlaybackFileKey(key);
  await withOriginalAudio(fileStore, key, async audioPath => {
    await encodeAac(ffmpegPath, audioPath, `${audioPath}.m4a`);
    await saveFile(services, fileKey, await readFile(`${audioPath}.m4a`));
  });
  await fileStore.retainFile(fileKey);
  await commitWrites(firestore, key.ownerId, [
    buildUpdateWrite('interactions', key.interactionId, {audioKey: `${fileKey.fileId}.m4a`}),
  ]);
  if (!(await readInteraction(firestore, key))) {
    await fileStore.deleteFile(fileKey);
  }
}
