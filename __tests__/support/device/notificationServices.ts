import {FakeReminderScheduler} from '../../../dev/device/fakeReminderScheduler';

export function createFakeNotificationServices() {
  return {reminderScheduler: new FakeReminderScheduler()};
}
