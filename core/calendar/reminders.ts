import memoize from 'lodash/memoize';
import type {User} from '../account/types';
import type {Briefing} from '../contacts/briefing';
import {createTranslator} from '../i18n/createTranslator';
import {formatUserDate} from '../i18n/formatUserDate';
import {buildAppLink} from '../navigation/links';
import type {LocalReminder} from '../notifications/localReminders';
import {getNotificationId} from '../notifications/notificationId';
import {getBriefingTime, getFollowUpTime, isMeeting} from './events';
import {CALENDAR_STRINGS} from './locales';
import type {CalendarEvent} from './types';

/** iOS keeps at most 64 scheduled notifications. */
const MAX_SCHEDULED_MEETING_COUNT = 32;
const SUMMARY_LINE_KINDS = ['ownerTask', 'contactTask', 'lastInteraction'] as const;

const getTranslator = memoize((language: string) => createTranslator(CALENDAR_STRINGS, {language}));

export function buildBriefingReminder(event: CalendarEvent, user: User): LocalReminder {
  const t = getTranslator(user.language);
  return {
    id: getNotificationId('briefing', event.id, event.startAt),
    kind: 'briefing',
    title: t(event.allDay ? 'briefing.title_allDay' : 'briefing.title', {
      title: event.title || t('untitled'),
      time: formatUserDate(user, event.startAt, {hour: 'numeric', minute: '2-digit'}),
    }),
    body: t('briefing.body'),
    link: buildAppLink('events', event.id),
    at: getBriefingTime(event),
  };
}

export function buildFollowUpReminder(event: CalendarEvent, user: User): LocalReminder {
  const t = getTranslator(user.language);
  return {
    id: getNotificationId('followUp', event.id, event.endAt),
    kind: 'followUp',
    title: t('followUp.title', {title: event.title || t('untitled')}),
    body: t(event.professional ? 'followUp.professionalBody' : 'followUp.body'),
    link: buildAppLink('events', event.id, event.professional ? 'people-met' : 'follow-up'),
    at: getFollowUpTime(event),
  };
}

/** Returns the briefing and follow-up alerts after `now` of the next meetings. */
export function listEventReminders(
  events: CalendarEvent[],
  user: User,
  now: number,
): LocalReminder[] {
  return events
    .filter(event => (event.followUpDueAt ?? now) > now && isMeeting(event))
    .sort((a, b) => a.startAt - b.startAt)
    .slice(0, MAX_SCHEDULED_MEETING_COUNT)
    .flatMap(event => [buildBriefingReminder(event, user), buildFollowUpReminder(event, user)])
    .filter(({at}) => at > now);
}

export interface AttendeeBriefing extends Briefing {
  name: string;
}

/** Returns one line for each attendee: the next promise of each side and the last conversation. */
export function formatBriefingText(briefings: AttendeeBriefing[], user: User): string {
  const t = getTranslator(user.language);

  function summarizeBriefing({hasHistory, lines}: Briefing): string {
    const mainPoints = SUMMARY_LINE_KINDS.flatMap(kind => {
      const text = lines.find(line => line.kind === kind)?.text;
      return text ? t(`briefing.${kind}`, {text}) : [];
    });
    const summary = mainPoints.join(' · ') || lines.find(({text}) => text)?.text;
    return hasHistory && summary ? summary.replace(/\s+/g, ' ') : t('briefing.noContext');
  }

  if (!briefings.some(({hasHistory}) => hasHistory)) {
    return t('briefing.noContext');
  }
  return [...briefings]
    .sort((a, b) => Number(b.hasHistory) - Number(a.hasHistory))
    .map(briefing =>
      t('briefing.attendee', {name: briefing.name, text: summarizeBriefing(briefing)}),
    )
    .join('\n');
}
