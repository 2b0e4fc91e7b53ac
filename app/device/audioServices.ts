import type {FilePath} from './fileServices';

export interface RecorderProgress {
  /** Recorded time in the current file. */
  durationMs: number;
  /** Decibels relative to full scale, at most 0. */
  levelDb: number;
}

export interface AudioRecorder {
  /** Names a format whose files stay readable when truncated, and can be concatenated. */
  fileExtension: string;
  /** Calls `onProgress` about ten times a second, and no longer once the system interrupts. */
  start(path: FilePath, onProgress: (progress: RecorderProgress) => void): Promise<void>;
  stop(): Promise<void>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  /** The file has ended, or the system has interrupted playback. */
  onEnd(): void;
}

export interface AudioPlayer {
  start(path: FilePath, listener: PlaybackListener): Promise<void>;
  /** Valid only while playing, as is `setRate`. */
  seek(positionMs: number): Promise<void>;
  setRate(rate: number): Promise<void>;
  stop(): Promise<void>;
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface RecordingNotifier {
  /** Keeps the microphone available while the app is in the background. */
  showOngoing(text: NotificationText): Promise<void>;
  hideOngoing(): Promise<void>;
  showAlert(text: NotificationText): Promise<void>;
  hideAlert(): Promise<void>;
}

export interface AudioServices {
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  recordingNotifier: RecordingNotifier;
  /** Resolves to 0 for a format that the phone cannot read. */
  readAudioDurationMs(path: FilePath): Promise<number>;
}
