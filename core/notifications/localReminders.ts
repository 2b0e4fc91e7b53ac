import type {NotificationContent} from './types';

/** A notification that the phone shows by itself, without a network. */
export interface LocalReminder extends NotificationContent {
  at: number;
}
