import {stat} from 'node:fs/promises';
import {SECOND_MS} from '../../../../core/time/durations';
import {buildWaveformPeaks} from '../audio/audioSegments';
import {decodeAudio, MAX_DECODED_DURATION_MS, probeAudio} from '../audio/ffmpeg';
import {FRAME_MS, measureLevels} from '../audio/pcm';
import {encodePlaybackCopyJob, getPlayableExtension} from '../audio/playbackCopy';
import type {PipelineServices} from '../services';
import {PipelineError} from './pipelineError';
import {type RunKey, transactRun} from './pipelineRuns';

/**
 * Validates the audio by decoding it, stores its duration and waveform, makes it playable, and
 * returns its levels.
 */
export async function inspectAudio(
  {
    firestore,
    jobQueue,
    ffmpegPath,
  }: Pick<PipelineServices, 'firestore' | 'jobQueue' | 'ffmpegPath'>,
  key: RunKey,
  audioPath: string,
): Promise<number[]> {
  const {ownerId, interactionId} = key;
  const format = await probeAudio(ffmpegPath, audioPath);
  const levels = await measureLevels(decodeAudio(ffmpegPath, audioPath));
  const durationMs = levels.length * FRAME_MS;
  if (durationMs === 0 || durationMs > MAX_DECODED_DURATION_MS) {
    throw new PipelineError(
      'unsupported_audio',
      `durationMs ${durationMs} is outside the supported range.`,
    );
  }

  const extension = getPlayableExtension(format, (await stat(audioPath)).size);
  await transactRun(firestore, key, ({updateInteraction}) =>
    updateInteraction({
      durationSec: Math.ceil(durationMs / SECOND_MS),
      waveformPeaks: buildWaveformPeaks(levels),
      ...(extension && {audioKey: `${interactionId}.${extension}`}),
    }),
  );
  if (!extension) {
    await jobQueue.enqueue(encodePlaybackCopyJob, ownerId, {interactionId}, key.runId);
  }
  return levels;
}
