import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import type {User} from '../account/types';
import {formatUserDate} from '../i18n/formatUserDate';
import {buildAppLink} from '../navigation/links';
import type {LocalReminder} from '../notifications/localReminders';
import {getNotificationId} from '../notifications/notificationId';
import type {AccountRecords} from '../records/collections';
import {MINUTE_MS} from '../time/durations';
import {getEventModeTranslator} from './translator';
import type {AgendaItem} from './types';

const AGENDA_REMINDER_LEAD_MS = 10 * MINUTE_MS;
const MIN_RECOMMENDED_SCORE = 0.35;

export function isRecommended({score}: AgendaItem): boolean {
  return (score ?? 0) >= MIN_RECOMMENDED_SCORE;
}

/** Maps the id of each selected item that overlaps other selected items to one of those. */
export function findOverlaps(items: AgendaItem[]): Map<string, AgendaItem> {
  const overlaps = new Map<string, AgendaItem>();
  const selectedItems = items.filter(({selected}) => selected);
  let lastEndingItem: AgendaItem | undefined;
  for (const item of sortBy(selectedItems, 'startAt')) {
    if (lastEndingItem && item.startAt < lastEndingItem.endAt) {
      overlaps.set(item.id, lastEndingItem);
      overlaps.set(lastEndingItem.id, overlaps.get(lastEndingItem.id) ?? item);
    }
    if (!lastEndingItem || item.endAt > lastEndingItem.endAt) {
      lastEndingItem = item;
    }
  }
  return overlaps;
}

function buildAgendaReminder(item: AgendaItem, user: User): LocalReminder {
  const t = getEventModeTranslator(user.language);
  const time = formatUserDate(user, item.startAt, {hour: 'numeric', minute: '2-digit'});
  return {
    id: getNotificationId('agendaItem', item.id, item.startAt),
    kind: 'agendaItem',
    title: item.title,
    body: compact([t('agendaReminder', {time}), item.location]).join(' · '),
    link: `${buildAppLink('events', item.eventId, 'mode')}?list=agendaItems`,
    at: item.startAt - AGENDA_REMINDER_LEAD_MS,
  };
}

/** Returns a reminder for each selected item that starts after `now`, unless its event is off. */
export function listAgendaReminders(
  {agendaItems, events}: AccountRecords,
  user: User,
  now: number,
): LocalReminder[] {
  return Object.values(agendaItems)
    .filter(({selected, startAt}) => selected && startAt > now)
    .filter(({eventId}) => events[eventId]?.professional && events[eventId].status === 'confirmed')
    .map(item => buildAgendaReminder(item, user));
}
