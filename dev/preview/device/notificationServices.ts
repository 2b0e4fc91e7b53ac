import type {NotificationDeviceServices} from '../../../app/device/notificationServices';
import {SECOND_MS} from '../../../core/time/durations';
import {FakeReminderScheduler} from '../../device/fakeReminderScheduler';

/** Shows reminders as browser notifications while the page is open. */
export function createNotificationServices(): NotificationDeviceServices {
  const reminderScheduler = new FakeReminderScheduler();

  async function showDueReminders(): Promise<void> {
    const dueReminders = (await reminderScheduler.listPending()).filter(({at}) => at <= Date.now());
    await reminderScheduler.cancelPending(dueReminders.map(({id}) => id));
    for (const reminder of dueReminders) {
      const notification = new Notification(reminder.title, {
        body: reminder.body,
        tag: reminder.id,
      });
      notification.onclick = () => reminderScheduler.pressNotification(reminder);
    }
  }

  setInterval(showDueReminders, SECOND_MS);
  return {reminderScheduler};
}
