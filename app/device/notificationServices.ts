import type {LocalReminder} from '../../core/notifications/localReminders';
import type {NotificationContent} from '../../core/notifications/types';
import type {Unsubscribe} from './systemServices';

export const RECORDING_CHANNEL_ID = 'recording';
export const RECORDING_ALERT_CHANNEL_ID = 'recording-alert';

export type PressedNotification = Pick<NotificationContent, 'id' | 'link'>;

/** The system's scheduler, which shows a reminder even while the app is closed. */
export interface ReminderScheduler {
  listPending(): Promise<LocalReminder[]>;
  /** Replaces a pending reminder with the same id. Android's settings show `channelName`. */
  schedule(reminder: LocalReminder, channelName: string): Promise<void>;
  cancelPending(ids: string[]): Promise<void>;
  /** Cancels the pending reminders and removes those that are showing. */
  cancelAll(): Promise<void>;
  /** Renames the Android channels that exist. A reminder's channel id is its `kind`. */
  renameChannels(namesById: Record<string, string>): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPresses(listener: (notification: PressedNotification) => void): Unsubscribe;
}

export interface NotificationDeviceServices {
  reminderScheduler: ReminderScheduler;
}
