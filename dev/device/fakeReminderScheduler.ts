import type {PressedNotification, ReminderScheduler} from '../../app/device/notificationServices';
import type {Unsubscribe} from '../../app/device/systemServices';
import type {LocalReminder} from '../../core/notifications/localReminders';

/** Holds the pending reminders in memory. */
export class FakeReminderScheduler implements ReminderScheduler {
  channelNames: Record<string, string> = {};
  private readonly reminders = new Map<string, LocalReminder>();
  private readonly listeners = new Set<(notification: PressedNotification) => void>();

  async listPending(): Promise<LocalReminder[]> {
    return [...this.reminders.values()];
  }

  async schedule(reminder: LocalReminder): Promise<void> {
    this.reminders.set(reminder.id, reminder);
  }

  async cancelPending(ids: string[]): Promise<void> {
    ids.forEach(id => this.reminders.delete(id));
  }

  async cancelAll(): Promise<void> {
    this.reminders.clear();
  }

  async renameChannels(namesById: Record<string, string>): Promise<void> {
    this.channelNames = namesById;
  }

  subscribeToPresses(listener: (notification: PressedNotification) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  pressNotification(notification: PressedNotification): void {
    this.listeners.forEach(listener => listener(notification));
  }
}
