import {TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import type {Firestore} from 'firebase-admin/firestore';
import compact from 'lodash/compact';
import partition from 'lodash/partition';
import type {User} from '../../../../core/account/types';
import type {CalendarEvent} from '../../../../core/calendar/types';
import type {Contact} from '../../../../core/contacts/types';
import type {Tone} from '../../../../core/design/tokens';
import {formatUserDate} from '../../../../core/i18n/formatUserDate';
import {buildAppLink} from '../../../../core/navigation/links';
import {
  formatShortDay,
  formatTaskDetails,
} from '../../../../core/notifications/notificationContent';
import {isTaskOpen, isTaskOverdue} from '../../../../core/tasks/taskWrites';
import type {Task} from '../../../../core/tasks/types';
import {DAY_MS} from '../../../../core/time/durations';
import {getCollectionRef, queryRecords} from '../../platform/records';
import {readDueContacts, readLinkedContacts} from '../contactQueries';
import {getRedirectUrl} from './emailLinks';
import {createEmailTranslator} from './emailTranslator';
import type {EmailContent, EmailItem, EmailSection} from './renderEmail';

const PLAN_DAY_COUNT = 7;
/** Keeps the HTML under 102 KB, where Gmail clips a message. */
const MAX_SECTION_ITEM_COUNT = 25;

interface WeeklyPlan {
  startAt: number;
  overdueTasks: Task[];
  dueTasks: Task[];
  taskContacts: Partial<Record<string, Contact>>;
  events: CalendarEvent[];
  dueContacts: Contact[];
}

export async function readWeeklyPlan(
  firestore: Firestore,
  user: User,
  now: number,
): Promise<WeeklyPlan> {
  const today = new TZDate(now, user.timezone);
  const endAt = addDays(today, PLAN_DAY_COUNT).getTime();
  const [tasks, events, dueContacts] = await Promise.all([
    queryRecords(
      getCollectionRef(firestore, user.id, 'tasks')
        .where('completedAt', '==', null)
        .where('dueAt', '<', endAt)
        .orderBy('dueAt'),
    ),
    queryRecords(
      getCollectionRef(firestore, user.id, 'events')
        .where('startAt', '>=', startOfDay(today).getTime())
        .where('startAt', '<', endAt)
        .orderBy('startAt'),
    ),
    readDueContacts(firestore, user.id, now),
  ]);
  const [overdueTasks, dueTasks] = partition(tasks.filter(isTaskOpen), task =>
    isTaskOverdue(task, now),
  );
  const listedTasks = [overdueTasks, dueTasks].flatMap(group =>
    group.slice(0, MAX_SECTION_ITEM_COUNT),
  );
  return {
    startAt: now,
    overdueTasks,
    dueTasks,
    taskContacts: await readLinkedContacts(firestore, user.id, listedTasks),
    events: events.filter(event => event.status === 'confirmed' && event.endAt > now),
    dueContacts,
  };
}

/** Returns null when the week has no due task, event or overdue cadence. Old tasks alone send nothing. */
export function buildWeeklyEmail(
  user: User,
  plan: WeeklyPlan,
  publicUrl: string,
): EmailContent | null {
  const t = createEmailTranslator(user);
  const {startAt, overdueTasks, dueTasks, taskContacts, events, dueContacts} = plan;
  const summary = compact([
    dueTasks.length > 0 && t('weekly.taskCount', {count: dueTasks.length}),
    events.length > 0 && t('weekly.eventCount', {count: events.length}),
    dueContacts.length > 0 && t('weekly.contactCount', {count: dueContacts.length}),
  ]).join(', ');
  if (!summary) {
    return null;
  }

  function getUrl(...pathSegments: string[]): string {
    return getRedirectUrl(publicUrl, buildAppLink(...pathSegments));
  }

  function buildTaskItem(task: Task): EmailItem {
    const details = formatTaskDetails(user, task, taskContacts[task.contactId ?? '']);
    return {title: task.title, details, url: getUrl('tasks', task.id)};
  }

  function buildEventItem(event: CalendarEvent): EmailItem {
    const timezone = event.allDay ? event.timeZone : user.timezone;
    const details = compact([
      formatShortDay({...user, timezone}, event.startAt, !event.allDay),
      event.location,
    ]).join(' · ');
    return {
      title: event.title || t('weekly.untitledEvent'),
      details,
      url: getUrl('events', event.id),
    };
  }

  function buildContactItem({id, name, lastTouchAt}: Contact): EmailItem {
    const details =
      lastTouchAt === null
        ? t('weekly.noTouch')
        : t('weekly.lastTouch', {count: Math.floor((startAt - lastTouchAt) / DAY_MS)});
    return {title: name, details, url: getUrl('contacts', id)};
  }

  function buildSection<Source>(
    title: string,
    tone: Tone,
    tab: string,
    records: Source[],
    buildItem: (record: Source) => EmailItem,
  ): EmailSection {
    const items = records.slice(0, MAX_SECTION_ITEM_COUNT).map(buildItem);
    if (records.length > items.length) {
      items.push({
        title: t('weekly.more', {count: records.length - items.length}),
        details: '',
        url: getUrl(tab),
      });
    }
    return {title, tone, items};
  }

  const [start, end] = [startAt, startAt + (PLAN_DAY_COUNT - 1) * DAY_MS].map(at =>
    formatUserDate(user, at, {day: 'numeric', month: 'long'}),
  );
  return {
    language: user.language,
    subject: t('weekly.subject', {summary}),
    heading: t('weekly.heading'),
    introduction: t('weekly.range', {start, end}),
    sections: [
      buildSection(t('weekly.overdueTasks'), 'error', 'tasks', overdueTasks, buildTaskItem),
      buildSection(t('weekly.dueTasks'), 'primary', 'tasks', dueTasks, buildTaskItem),
      buildSection(t('weekly.events'), 'accent', 'calendar', events, buildEventItem),
      buildSection(t('weekly.contacts'), 'warning', 'contacts', dueContacts, buildContactItem),
    ].filter(({items}) => items.length > 0),
    footer: t('weekly.footer'),
  };
}
