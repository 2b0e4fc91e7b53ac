import {buildUpdateWrite, type Write} from '../records/writes';
import {DAY_MS} from '../time/durations';

/** How long a deleted contact can be restored. */
export const RETENTION_MS = 30 * DAY_MS;

export function buildSoftDeleteWrite(contactId: string, now: number): Write {
  return buildUpdateWrite('contacts', contactId, {deletedAt: now, purgeAt: now + RETENTION_MS});
}

export function buildRestoreWrite(contactId: string): Write {
  return buildUpdateWrite('contacts', contactId, {deletedAt: null, purgeAt: null});
}

/** Backdates the deletion to the epoch, so that the server's next run purges the contact. */
export function buildPurgeRequestWrite(contactId: string, now: number): Write {
  return buildUpdateWrite('contacts', contactId, {deletedAt: 0, purgeAt: now});
}

export function isRetentionExpired(deletedAt: number | null, now: number): boolean {
  return deletedAt !== null && deletedAt + RETENTION_MS <= now;
}
