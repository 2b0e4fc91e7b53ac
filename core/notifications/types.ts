export const NOTIFICATION_KINDS = [
  'taskReminder',
  'cadence',
  'importantDate',
  'briefing',
  'followUp',
  'agendaItem',
  'summaryReady',
  'processingFailed',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const NOTIFICATION_CHANNELS = ['inApp', 'push', 'email', 'messaging'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export interface NotificationContent {
  /** From `getNotificationId`. One id is delivered once on each channel. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The `afterword://` link that a tap opens. */
  link: string;
}

/** An entry of the inbox. */
export interface Notification extends NotificationContent {
  createdAt: number;
  readAt: number | null;
  /** When the server deletes the entry. */
  expiresAt: number | null;
}
