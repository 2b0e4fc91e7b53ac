export type InteractionKind = 'recording' | 'upload' | 'voice_note' | 'call' | 'note';
export type InteractionChannel = 'app' | 'telegram_bot' | 'whatsapp_bot' | 'call';

export const PIPELINE_STEPS = ['uploading', 'queued', 'transcribing', 'summarizing'] as const;
export type PipelineStep = (typeof PIPELINE_STEPS)[number];
export type InteractionStatus = PipelineStep | 'ready' | 'failed';

export type PipelineErrorCode =
  | 'unsupported_audio'
  | 'no_speech'
  | 'decoder_missing'
  | 'transcriber_missing'
  | 'transcriber_unavailable'
  | 'transcriber_rejected'
  | 'stalled'
  | 'internal';

export interface TranscriptSegment {
  /** The recognizer's speaker label, or '' when it returned none. */
  speaker: string;
  /** Unique within one transcript, so it also identifies the segment. */
  startMs: number;
  text: string;
  /** ISO 639-1 code, where it is known for this segment. */
  language?: string;
}

/** A document of an interaction's `transcriptParts` subcollection. */
export interface TranscriptPart {
  index: number;
  segments: TranscriptSegment[];
}

export interface SummaryPoint {
  text: string;
  startMs: number;
}

export type SuggestionReason = 'mentioned' | 'attendee' | 'caller';

/** The `speakerAssignments` value for the owner. Any other value is a contact id. */
export const OWNER_SPEAKER = 'owner';

/** Fields that the owner writes. They survive reprocessing. */
interface InteractionOwnerFields {
  contactIds: string[];
  dismissedContactIds: string[];
  eventId: string | null;
  title: string | null;
  notes: string;
  occurredAt: number;
  /** Replacement text by the `startMs` of a transcript segment. */
  segmentCorrections: Record<string, string>;
  /** Replaces `summaryPoints` when it is not null. */
  correctedSummaryPoints: SummaryPoint[] | null;
  /** `OWNER_SPEAKER` or a contact id, by `label:{speaker}` or `segment:{startMs}`. */
  speakerAssignments: Record<string, string>;
}

/** Fields that only the server changes after creation. */
interface InteractionServerFields {
  status: InteractionStatus;
  failedStep: PipelineStep | null;
  error: PipelineErrorCode | null;
  /** The id of the stored file that phones play. */
  audioKey: string | null;
  durationSec: number;
  /** ISO 639-1 code, or `AUTO_LANGUAGE` until the language has been detected. */
  language: string;
  /** Loudness from 0 to 100 at equal intervals. */
  waveformPeaks: number[];
  /** Changes whenever the transcript does; 0 while there is none. */
  transcriptVersion: number;
  generatedTitle: string | null;
  summary: string | null;
  summaryPoints: SummaryPoint[];
  keyPhrases: string[];
  suggestedContactIds: string[];
  suggestionReasons: Record<string, SuggestionReason>;
}

export interface Interaction extends InteractionOwnerFields, InteractionServerFields {
  id: string;
  ownerId: string;
  kind: InteractionKind;
  channel: InteractionChannel;
}

export interface VocabularyTerm {
  id: string;
  ownerId: string;
  term: string;
  createdAt: number;
}
