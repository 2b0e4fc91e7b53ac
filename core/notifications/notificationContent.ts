import compact from 'lodash/compact';
import memoize from 'lodash/memoize';
import type {User} from '../account/types';
import type {DateOccurrence} from '../contacts/importantDates';
import type {Contact} from '../contacts/types';
import {createTranslator} from '../i18n/createTranslator';
import {formatUserDate} from '../i18n/formatUserDate';
import type {Interaction} from '../interactions/types';
import {buildAppLink} from '../navigation/links';
import type {Task} from '../tasks/types';
import {NOTIFICATION_STRINGS} from './locales';
import {getNotificationId} from './notificationId';
import type {NotificationContent} from './types';

// The phone and the server both call these builders, so a reminder has one id and one text.

const MAX_LISTED_NAME_COUNT = 3;

const getTranslator = memoize((language: string) =>
  createTranslator(NOTIFICATION_STRINGS, {language}),
);

function joinDetails(...details: (string | false | null | undefined)[]): string {
  return compact(details).join(' · ');
}

/** `Fri 15 Jan` or, with `hasTime`, `Fri 15 Jan, 14:00` */
export function formatShortDay(user: User, at: number, hasTime: boolean): string {
  return formatUserDate(user, at, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    ...(hasTime && {hour: 'numeric', minute: '2-digit'}),
  });
}

export function formatTaskDetails(user: User, task: Task, contact: Contact | undefined): string {
  const t = getTranslator(user.language);
  const name = contact?.deletedAt === null && contact.name;
  return joinDetails(
    task.dueAt === null
      ? t('task.noDeadline')
      : t('task.due', {deadline: formatShortDay(user, task.dueAt, task.hasDueTime)}),
    name && task.assignee === 'contact' ? t('task.waitingOn', {name}) : name,
  );
}

export function buildTaskReminder(
  user: User,
  task: Task,
  contact: Contact | undefined,
): NotificationContent {
  return {
    id: getNotificationId('taskReminder', task.id, task.remindAt ?? 0),
    kind: 'taskReminder',
    title: task.title,
    body: formatTaskDetails(user, task, contact),
    link: buildAppLink('tasks', task.id),
  };
}

/** Returns one message for all of `contacts`, which must not be empty. */
export function buildCadenceReminder(
  user: User,
  contacts: Contact[],
  dailyReminderAt: number,
): NotificationContent {
  const t = getTranslator(user.language);
  const identity = {id: getNotificationId('cadence', dailyReminderAt), kind: 'cadence'} as const;
  if (contacts.length === 1) {
    return {
      ...identity,
      title: t('cadence.titleForContact', {name: contacts[0].name}),
      body: t('cadence.bodyForContact'),
      link: buildAppLink('contacts', contacts[0].id),
    };
  }
  const names = contacts
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({name}) => name)
    .join(', ');
  const unlistedCount = contacts.length - MAX_LISTED_NAME_COUNT;
  return {
    ...identity,
    title: t('cadence.title', {count: contacts.length}),
    body: unlistedCount > 0 ? t('cadence.moreNames', {names, count: unlistedCount}) : names,
    link: `${buildAppLink('contacts')}?filter=overdue`,
  };
}

/** `day` is `today` only when an outage has delayed the reminder past midnight. */
export function buildImportantDateReminder(
  user: User,
  {date, startAt, yearCount}: DateOccurrence,
  contact: Contact,
  day: 'today' | 'tomorrow',
): NotificationContent {
  const t = getTranslator(user.language);
  const year = formatUserDate({...user, language: 'en'}, startAt, {year: 'numeric'});
  return {
    id: getNotificationId('importantDate', date.id, year, date.month, date.day),
    kind: 'importantDate',
    title: t(`importantDate.${date.kind}`, {
      name: contact.name,
      label: date.label ?? t('importantDate.defaultLabel'),
      day: t(`importantDate.${day}`),
    }),
    body: joinDetails(
      formatShortDay(user, startAt, false),
      yearCount !== null &&
        t(date.kind === 'birthday' ? 'importantDate.age' : 'importantDate.years', {
          count: yearCount,
        }),
    ),
    link: buildAppLink('contacts', contact.id),
  };
}

/** `interaction` has the status `ready` or `failed`. */
export function buildPipelineNotification(
  user: User,
  interaction: Interaction,
  runId: string,
  proposalCount: number,
): NotificationContent {
  const t = getTranslator(user.language);
  const title = interaction.title ?? interaction.generatedTitle ?? t('pipeline.untitled');
  const link = buildAppLink('interactions', interaction.id);
  if (interaction.status === 'failed') {
    return {
      id: getNotificationId('processingFailed', interaction.id, runId),
      kind: 'processingFailed',
      title: t('pipeline.failed'),
      body: joinDetails(title, t('pipeline.retry')),
      link,
    };
  }
  return {
    // Summarizing the same transcript again, after a correction, is not announced.
    id: getNotificationId('summaryReady', interaction.id, interaction.transcriptVersion),
    kind: 'summaryReady',
    title: t('pipeline.ready'),
    body: joinDetails(title, proposalCount > 0 && t('pipeline.proposals', {count: proposalCount})),
    link,
  };
}
