import type {NotificationContent} from '../../../core/notifications/types';

export interface MessagingSender {
  /**
   * Sends `notification` to the chats that the owner has linked, and resolves when there are none.
   * Rejects when the send should be retried.
   */
  send(ownerId: string, notification: NotificationContent): Promise<void>;
}
