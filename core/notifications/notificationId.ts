import {deriveId} from '../records/ids';
import type {NotificationKind} from './types';

/**
 * Returns the id that the phone's reminder and the server's notification share. Include the due
 * time in `sourceParts`, so that a rescheduled reminder is sent again.
 */
export function getNotificationId(
  kind: NotificationKind,
  ...sourceParts: (string | number)[]
): string {
  return deriveId(kind, ...sourceParts);
}
