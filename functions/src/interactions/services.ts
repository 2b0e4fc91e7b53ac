import type {PlatformServices} from '../platform/featureModule';
import type {Settings} from '../platform/settings';
import type {Transcriber} from './transcription/transcriber';
import {createWhisperTranscriber} from './transcription/whisperTranscriber';

export interface InteractionServices {
  transcriber: Transcriber;
  /** How many audio segments of one interaction are transcribed at a time. */
  segmentConcurrency: number;
  ffmpegPath: string;
}

export type PipelineServices = Omit<PlatformServices, 'auth'> & InteractionServices;

export function createInteractionServices(settings: Settings): InteractionServices {
  return {
    transcriber: createWhisperTranscriber({
      baseUrl: settings.TRANSCRIPTION_URL,
      apiKey: settings.TRANSCRIPTION_API_KEY,
      model: settings.TRANSCRIPTION_MODEL || 'whisper-1',
    }),
    segmentConcurrency: Number(settings.TRANSCRIPTION_CONCURRENCY || 4),
    ffmpegPath: settings.FFMPEG_PATH || 'ffmpeg',
  };
}
