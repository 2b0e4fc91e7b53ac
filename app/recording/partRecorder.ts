import noop from 'lodash/noop';
import type {AudioRecorder} from '../device/audioServices';
import type {FilePath} from '../device/fileServices';

/** Counted in checks rather than in time, so that a busy JavaScript thread is no interruption. */
const MAX_IDLE_CHECK_COUNT = 2;

/** Records one conversation as a series of files, and measures their total duration. */
export class PartRecorder {
  elapsedMs = 0;
  private partCount = 0;
  private idleCheckCount = 0;

  constructor(
    private readonly audioRecorder: AudioRecorder,
    private readonly getPartPath: (partIndex: number) => FilePath,
    private readonly onProgress: (progress: {elapsedMs: number; levelDb: number}) => void,
  ) {}

  async startPart(): Promise<void> {
    const partStartMs = this.elapsedMs;
    await this.audioRecorder.start(this.getPartPath(this.partCount), ({durationMs, levelDb}) => {
      this.idleCheckCount = 0;
      this.elapsedMs = partStartMs + durationMs;
      this.onProgress({elapsedMs: this.elapsedMs, levelDb});
    });
    this.partCount++;
    this.idleCheckCount = 0;
  }

  async stopPart(): Promise<void> {
    // Android rejects when a part has no samples. Whatever was written stays readable.
    await this.audioRecorder.stop().catch(noop);
  }

  /** Call once a second. Returns true when the system has stopped delivering audio. */
  checkForInterruption(): boolean {
    return ++this.idleCheckCount > MAX_IDLE_CHECK_COUNT;
  }
}
