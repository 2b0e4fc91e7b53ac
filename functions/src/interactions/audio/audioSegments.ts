import max from 'lodash/max';
import mean from 'lodash/mean';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import {MINUTE_MS, SECOND_MS} from '../../../../core/time/durations';
import {FRAME_MS} from './pcm';

const MAX_SEGMENT_FRAME_COUNT = (5 * MINUTE_MS) / FRAME_MS;
const PAUSE_SEARCH_FRAME_COUNT = (30 * SECOND_MS) / FRAME_MS;
const PAUSE_RADIUS_FRAME_COUNT = 3;
/** -60 dBFS: below distant speech, so that only real silence is skipped. */
const SILENCE_LEVEL = 0.001;
const PEAK_COUNT = 48;

export interface AudioSegment {
  index: number;
  startMs: number;
  endMs: number;
}

function findPauseFrame(levels: number[], lastFrame: number): number {
  const frames = range(lastFrame, lastFrame - PAUSE_SEARCH_FRAME_COUNT, -1);
  return (
    minBy(frames, frame =>
      mean(levels.slice(frame - PAUSE_RADIUS_FRAME_COUNT, frame + PAUSE_RADIUS_FRAME_COUNT)),
    ) ?? lastFrame
  );
}

/** Cuts the audio into adjacent segments of at most five minutes, each ending at a pause. */
export function planAudioSegments(levels: number[]): AudioSegment[] {
  const segments: AudioSegment[] = [];
  let startFrame = 0;
  while (startFrame < levels.length) {
    const lastFrame = startFrame + MAX_SEGMENT_FRAME_COUNT;
    const endFrame = lastFrame < levels.length ? findPauseFrame(levels, lastFrame) : levels.length;
    segments.push({
      index: segments.length,
      startMs: startFrame * FRAME_MS,
      endMs: endFrame * FRAME_MS,
    });
    startFrame = endFrame;
  }
  return segments;
}

export function isRangeSilent(levels: number[], startMs: number, endMs: number): boolean {
  return levels
    .slice(Math.max(0, Math.floor(startMs / FRAME_MS)), Math.ceil(endMs / FRAME_MS))
    .every(level => level < SILENCE_LEVEL);
}

export function buildWaveformPeaks(levels: number[]): number[] {
  const framesPerPeak = levels.length / PEAK_COUNT;
  const meanLevels = range(PEAK_COUNT).map(index =>
    mean(levels.slice(Math.floor(index * framesPerPeak), Math.ceil((index + 1) * framesPerPeak))),
  );
  const maxLevel = Math.max(max(meanLevels) ?? 0, SILENCE_LEVEL);
  return meanLevels.map(level => Math.round((100 * level) / maxLevel));
}
