import {DAY_MS} from '../time/durations';
import type {Contact} from './types';

export const CADENCE_PRESETS = [7, 14, 30, 90, 180, 365] as const;
export const SNOOZE_DURATION_MS = 7 * DAY_MS;

/** Orders contacts without a circle after circle 5. */
const UNASSIGNED_CIRCLE_RANK = 6;

type CadenceFields = Pick<Contact, 'cadenceDays' | 'lastTouchAt' | 'createdAt'>;

/** Returns the instant after which the contact is overdue, or null without a cadence. */
export function getCadenceDueAt(contact: CadenceFields): number | null {
  return contact.cadenceDays === null
    ? null
    : (contact.lastTouchAt ?? contact.createdAt) + contact.cadenceDays * DAY_MS;
}

export function isCadenceOverdue(contact: CadenceFields, now: number): boolean {
  return now > (getCadenceDueAt(contact) ?? Infinity);
}

function compareUrgency(a: Contact, b: Contact): number {
  return (
    (a.circle ?? UNASSIGNED_CIRCLE_RANK) - (b.circle ?? UNASSIGNED_CIRCLE_RANK) ||
    (getCadenceDueAt(a) ?? 0) - (getCadenceDueAt(b) ?? 0)
  );
}

/**
 * Returns the overdue contacts that are neither deleted nor snoozed at `now`: closest circle
 * first, then longest overdue first.
 */
export function listDueContacts(contacts: Contact[], now: number): Contact[] {
  return contacts
    .filter(
      contact =>
        contact.deletedAt === null &&
        (contact.snoozedUntil ?? 0) <= now &&
        isCadenceOverdue(contact, now),
    )
    .sort(compareUrgency);
}
