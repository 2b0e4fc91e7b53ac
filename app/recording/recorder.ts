import type {Dispatch} from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import {MAX_AUDIO_DURATION_MS} from '../../core/interactions/audioLimits';
import {SECOND_MS} from '../../core/time/durations';
import type {DeviceServices} from '../device/deviceServices';
import {
  recordingChanged,
  recordingProgressed,
  type RecordingStatus,
} from '../redux/slices/recordingSlice';
import type {Messages} from '../session/sessionServices';
import {createQueueWorker} from '../utils/queueWorker';
import {createSerialExecutor} from '../utils/serialExecutor';
import {PartRecorder} from './partRecorder';
import type {RecordingDraft, RecordingDrafts} from './recordingDrafts';

const CHECK_INTERVAL_MS = SECOND_MS;
const RESERVED_BYTE_COUNT = 10 * 1024 * 1024;
/** 32 kb/s plus frame headers. */
const RECORDED_BYTES_PER_MS = 4.5;

export class StorageFullError extends Error {}

interface RecorderOptions {
  device: Pick<DeviceServices, 'audioRecorder' | 'files' | 'recordingNotifier'>;
  drafts: RecordingDrafts;
  messages: Messages;
  dispatch: Dispatch;
}

interface ActiveRecording {
  draft: RecordingDraft;
  parts: PartRecorder;
}

/**
 * The recording state machine:
 * idle → starting → recording ⇄ paused or interrupted → saving → idle.
 * Commands run one at a time, and one that does not fit the current status has no effect.
 */
export class Recorder {
  private status: RecordingStatus = 'idle';
  private active: ActiveRecording | null = null;
  private checkTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly runSerially = createSerialExecutor();
  private readonly recoveryWorker = createQueueWorker(() => this.finishDrafts().then(() => false));

  constructor(private readonly options: RecorderOptions) {}

  start(draft: RecordingDraft): Promise<void> {
    const {device, drafts, messages, dispatch} = this.options;
    return this.runSerially(async () => {
      if (this.active) {
        return;
      }
      if (await this.isStorageFull(0)) {
        throw new StorageFullError(`Fewer than ${RESERVED_BYTE_COUNT} bytes are free.`);
      }
      const parts = new PartRecorder(
        device.audioRecorder,
        partIndex => drafts.getPartPath(draft, partIndex),
        progress => dispatch(recordingProgressed(progress)),
      );
      this.active = {draft, parts};
      this.setStatus('starting');
      try {
        await drafts.save(draft);
        await device.recordingNotifier.showOngoing(
          messages.t('recording.ongoing', {returnObjects: true}),
        );
        await this.startPart(parts);
        this.scheduleCheck();
      } catch (error) {
        await this.endRecording(() => drafts.delete(draft));
        throw error;
      }
    });
  }

  pause(): Promise<void> {
    return this.runWhileActive(async ({parts}) => {
      this.setStatus('paused');
      await parts.stopPart();
    });
  }

  resume(): Promise<void> {
    return this.runWhileActive(async ({parts}) => {
      if (this.status !== 'recording') {
        await this.startPart(parts);
      }
    });
  }

  updateDraft(fields: Partial<Pick<RecordingDraft, 'contactIds' | 'language'>>): Promise<void> {
    return this.runWhileActive(async active => {
      active.draft = {...active.draft, ...fields};
      this.setStatus(this.status);
      await this.options.drafts.save(active.draft);
    });
  }

  /** Saves the recording. If that fails, its draft stays and the save is retried. */
  stop(): Promise<void> {
    return this.runWhileActive(active => this.saveRecording(active));
  }

  discard(): Promise<void> {
    return this.runWhileActive(({draft}) =>
      this.endRecording(() => this.options.drafts.delete(draft)),
    );
  }

  /** Queues the audio of recordings that a killed app or a failed save left behind. */
  async recoverDrafts(): Promise<void> {
    await this.finishDrafts().catch(() => this.handleSaveFailure());
  }

  /** Saves a recording in progress, and stops retrying failed saves. */
  close(): Promise<void> {
    this.recoveryWorker.stop();
    return this.stop();
  }

  private finishDrafts(): Promise<void> {
    const {drafts, messages} = this.options;
    return this.runSerially(async () => {
      for (const draft of await drafts.list()) {
        if (draft.id !== this.active?.draft.id && (await drafts.finish(draft))) {
          messages.showToast({text: messages.t('recording.recovered')});
        }
      }
    });
  }

  private handleSaveFailure(): void {
    const {messages} = this.options;
    messages.showToast({text: messages.t('recording.saveFailed'), tone: 'error'});
    this.recoveryWorker.run();
  }

  private runWhileActive(command: (active: ActiveRecording) => Promise<void>): Promise<void> {
    return this.runSerially(async () => {
      if (this.active) {
        await command(this.active);
      }
    });
  }

  private setStatus(status: RecordingStatus): void {
    this.status = status;
    this.options.dispatch(recordingChanged({status, draft: this.active?.draft ?? null}));
  }

  private async startPart(parts: PartRecorder): Promise<void> {
    await parts.startPart();
    this.setStatus('recording');
    await this.options.device.recordingNotifier.hideAlert().catch(noop);
  }

  private async endRecording(handleAudio: () => Promise<void>): Promise<void> {
    clearTimeout(this.checkTimer);
    this.setStatus('saving');
    try {
      await this.active?.parts.stopPart();
      await handleAudio();
    } finally {
      this.active = null;
      this.setStatus('idle');
      await this.options.device.recordingNotifier.hideAlert().catch(noop);
      await this.options.device.recordingNotifier.hideOngoing().catch(noop);
    }
  }

  private async saveRecording({draft, parts}: ActiveRecording): Promise<void> {
    const {drafts, messages} = this.options;
    await this.endRecording(async () => {
      if (!(await drafts.finish({...draft, durationSec: Math.ceil(parts.elapsedMs / SECOND_MS)}))) {
        messages.showToast({text: messages.t('recording.empty')});
      }
    }).catch(() => this.handleSaveFailure());
  }

  /** Joining the parts needs as much space again as they occupy. */
  private async isStorageFull(elapsedMs: number): Promise<boolean> {
    return (
      (await this.options.device.files.getFreeByteCount()) <
      RESERVED_BYTE_COUNT + elapsedMs * RECORDED_BYTES_PER_MS
    );
  }

  private scheduleCheck(): void {
    this.checkTimer = setTimeout(() => {
      this.runWhileActive(async active => {
        await this.checkRecording(active).catch(noop);
        if (this.active) {
          clearTimeout(this.checkTimer);
          this.scheduleCheck();
        }
      });
    }, CHECK_INTERVAL_MS);
  }

  /** Enforces the limits, detects an interruption, and tries to resume after one. */
  private async checkRecording(active: ActiveRecording): Promise<void> {
    const {parts} = active;
    if (parts.elapsedMs >= MAX_AUDIO_DURATION_MS) {
      await this.saveRecording(active);
      await this.showAlert('timeLimit');
    } else if (await this.isStorageFull(parts.elapsedMs)) {
      await this.saveRecording(active);
      await this.showAlert('storageLimit');
    } else if (this.status === 'recording' && parts.checkForInterruption()) {
      this.setStatus('interrupted');
      await parts.stopPart();
      await this.showAlert('interruption');
    } else if (this.status === 'interrupted') {
      await this.startPart(parts);
    }
  }

  private async showAlert(reason: 'timeLimit' | 'storageLimit' | 'interruption'): Promise<void> {
    const {device, messages} = this.options;
    const text = messages.t(`recording.${reason}`, {returnObjects: true});
    messages.showToast({text: text.body});
    await device.recordingNotifier.showAlert(text);
  }
}
