import {isCadenceOverdue} from './cadence';
import {type ContactEntry, searchEntries} from './contactSearch';
import type {Circle, Contact} from './types';

export const CONTACT_SORT_ORDERS = ['name', 'lastTouchAt', 'createdAt'] as const;
export type ContactSortOrder = (typeof CONTACT_SORT_ORDERS)[number];

export interface ContactFilter {
  query: string;
  tag: string | null;
  circle: Circle | 'unassigned' | null;
  isOverdue: boolean;
}

export const EMPTY_CONTACT_FILTER: ContactFilter = {
  query: '',
  tag: null,
  circle: null,
  isOverdue: false,
};

/** Returns the entries that match every part of `filter`, in their given order. */
export function filterEntries(
  entries: ContactEntry[],
  contacts: Record<string, Contact>,
  {query, tag, circle, isOverdue}: ContactFilter,
  now: number,
): ContactEntry[] {
  return searchEntries(entries, query).filter(
    ({id}) =>
      (tag === null || contacts[id].tags.includes(tag)) &&
      (circle === null || circle === (contacts[id].circle ?? 'unassigned')) &&
      (!isOverdue || isCadenceOverdue(contacts[id], now)),
  );
}

/** `entries` are ordered by name. The other orders put the latest instant first and null last. */
export function sortEntries(
  entries: ContactEntry[],
  contacts: Record<string, Contact>,
  sortOrder: ContactSortOrder,
): ContactEntry[] {
  if (sortOrder === 'name') {
    return entries;
  }
  return entries
    .map(entry => ({entry, at: contacts[entry.id][sortOrder] ?? 0}))
    .sort((a, b) => b.at - a.at)
    .map(({entry}) => entry);
}
