export interface TranscriptionRequest {
  wavBytes: Buffer;
  /** ISO 639-1 code or `AUTO_LANGUAGE`. */
  language: string;
  /** Names and terms that the audio is likely to contain. */
  prompt: string;
}

/** Times are relative to the start of the request's audio. */
export interface Utterance {
  startMs: number;
  endMs: number;
  text: string;
  /** '' when the recognizer does not label speakers. A label holds within one request only. */
  speaker: string;
}

export interface Transcription {
  /** ISO 639-1 code, or `AUTO_LANGUAGE` when the detected language is not a listed one. */
  language: string;
  utterances: Utterance[];
}

export interface Transcriber {
  /** Rejects with a `PipelineError`. */
  transcribe(request: TranscriptionRequest): Promise<Transcription>;
}
