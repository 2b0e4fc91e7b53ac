import {lightFormat} from 'date-fns/lightFormat';
import {escapeContentText, formatContentLines} from '../formats/contentLines';
import type {Task, TaskPriority, TaskStatus} from './types';

const ICS_PRIORITIES: Record<TaskPriority, number> = {urgent: 1, high: 3, medium: 5, low: 9};
const ICS_STATUSES: Record<TaskStatus, string> = {
  todo: 'NEEDS-ACTION',
  doing: 'IN-PROCESS',
  done: 'COMPLETED',
};

type ExportableTask = Task & {dueAt: number};

export function isTaskExportable(task: Task): task is ExportableTask {
  return !task.proposed && task.dueAt !== null;
}

function formatUtcTime(at: number): string {
  return new Date(at).toISOString().replace(/[-:]|\.\d+/g, '');
}

function formatAlarm(title: string, remindAt: number): string[] {
  return [
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${escapeContentText(title)}`,
    `TRIGGER;VALUE=DATE-TIME:${formatUtcTime(remindAt)}`,
    'END:VALARM',
  ];
}

function formatTodo(task: ExportableTask, now: number): (string | false)[] {
  return [
    'BEGIN:VTODO',
    `UID:${task.id}`,
    `DTSTAMP:${formatUtcTime(now)}`,
    `SUMMARY:${escapeContentText(task.title)}`,
    task.notes !== null && `DESCRIPTION:${escapeContentText(task.notes)}`,
    task.hasDueTime
      ? `DUE:${formatUtcTime(task.dueAt)}`
      : `DUE;VALUE=DATE:${lightFormat(task.dueAt, 'yyyyMMdd')}`,
    `PRIORITY:${ICS_PRIORITIES[task.priority]}`,
    `STATUS:${ICS_STATUSES[task.status]}`,
    task.completedAt !== null && `COMPLETED:${formatUtcTime(task.completedAt)}`,
    ...(task.remindAt === null ? [] : formatAlarm(task.title, task.remindAt)),
    'END:VTODO',
  ];
}

/** Returns one VTODO for each exportable task. A deadline without a time is its local date. */
export function formatTasksIcs(tasks: Task[], now: number): string {
  return formatContentLines([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Afterword//Tasks//EN',
    ...tasks.filter(isTaskExportable).flatMap(task => formatTodo(task, now)),
    'END:VCALENDAR',
  ]);
}
