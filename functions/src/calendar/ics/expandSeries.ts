import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import sortBy from 'lodash/sortBy';
import ical, {type DateWithTimeZone, type VEvent} from 'node-ical';
import {DAY_MS} from '../../../../core/time/durations';
import {getMidnight, isInRange, type Occurrence, type OccurrenceRange} from '../occurrences';
import {isCancelled, readEventProperties} from './eventProperties';
import {TZDate} from '@date-fns/tz';

/** Covers the difference between any two zones, since node-ical holds dates in the server's. */
const RANGE_PADDING_MS = 2 * DAY_MS;

/** One `VEVENT`, with the properties that node-ical does not parse. */
export interface EventComponent {
  uid: string;
  event: VEvent;
  /** The values of `RDATE`. */
  additionalStarts: Date[];
  /** Whether `RECURRENCE-ID` has `RANGE=THISANDFUTURE`. */
  appliesToFuture: boolean;
}

type RecurrenceId = Occurrence['recurrenceId'];

interface Instance {
  event: VEvent;
  start: Date;
}

function formatIsoDate(date: DateWithTimeZone): string {
  return lightFormat(date.tz ? new TZDate(date, date.tz) : date, 'yyyy-MM-dd');
}

/** Exchange identifies an occurrence of an all-day series by a midnight instead of a date. */
function getRecurrenceId(
  originalStart: DateWithTimeZone,
  master: VEvent | undefined,
): RecurrenceId {
  return originalStart.dateOnly || master?.datetype === 'date'
    ? formatIsoDate(originalStart)
    : originalStart.getTime();
}

function getTimes(
  {event, start}: Instance,
  timeZone: string,
): Pick<Occurrence, 'startAt' | 'endAt' | 'allDay'> {
  const durationMs = Math.max(0, Number(event.end) - Number(event.start));
  if (event.datetype !== 'date') {
    return {startAt: start.getTime(), endAt: start.getTime() + durationMs, allDay: false};
  }
  const dayCount = Math.max(1, Math.round(durationMs / DAY_MS));
  return {
    startAt: getMidnight(formatIsoDate(start), timeZone),
    endAt: getMidnight(formatIsoDate(addDays(start, dayCount)), timeZone),
    allDay: true,
  };
}

function getShiftMs(override: VEvent): number {
  return Number(override.start) - Number(override.recurrenceid);
}

function expandMaster(
  {event, additionalStarts}: EventComponent,
  futureOverrides: VEvent[],
  range: OccurrenceRange,
): [RecurrenceId, Instance][] {
  if (!event.rrule && additionalStarts.length === 0) {
    return [[null, {event, start: event.start}]];
  }
  const paddingMs =
    RANGE_PADDING_MS + Math.max(0, ...futureOverrides.map(getShiftMs).map(Math.abs));
  const ruleInstances = ical.expandRecurringEvent(event, {
    from: new Date(range.rangeStart - paddingMs),
    to: new Date(range.rangeEnd + paddingMs),
    expandOngoing: true,
  });
  const excludedIds = new Set(
    Object.values(event.exdate ?? {}).map(date => getRecurrenceId(date, event)),
  );
  // DTSTART is the first occurrence even when it does not match the rule.
  const listedStarts = [event.start, ...additionalStarts].filter(
    start =>
      !excludedIds.has(getRecurrenceId(start, event)) && !excludedIds.has(formatIsoDate(start)),
  );

  return [...listedStarts, ...ruleInstances.map(({start}) => start)].map(start => {
    const override = futureOverrides.findLast(
      ({recurrenceid}) => Number(recurrenceid) <= Number(start),
    );
    const instance = override
      ? {event: override, start: new Date(start.getTime() + getShiftMs(override))}
      : {event, start};
    return [getRecurrenceId(start, event), instance];
  });
}

/** Returns the occurrences in `range` of the components that share one UID. */
export function expandSeries(components: EventComponent[], range: OccurrenceRange): Occurrence[] {
  const revisions = sortBy(components, ({event}) => event.sequence ?? 0);
  const master = revisions.findLast(({event}) => !event.recurrenceid);
  const futureOverrides = sortBy(
    revisions.filter(({appliesToFuture}) => appliesToFuture).map(({event}) => event),
    'recurrenceid',
  );
  const instances = new Map(master ? expandMaster(master, futureOverrides, range) : []);

  // An override counts by its own time, also when its original is outside `range` or absent.
  for (const {event} of revisions) {
    if (event.recurrenceid) {
      const replacesSingleEvent = Number(instances.get(null)?.start) === Number(event.recurrenceid);
      const recurrenceId = replacesSingleEvent
        ? null
        : getRecurrenceId(event.recurrenceid, master?.event);
      instances.set(recurrenceId, {
        event: {...event, summary: event.summary ?? master?.event.summary},
        start: event.start,
      });
    }
  }

  return [...instances].flatMap(([recurrenceId, instance]) => {
    const times = getTimes(instance, range.timeZone);
    return isInRange(times, range) && !isCancelled(instance.event)
      ? {uid: components[0].uid, recurrenceId, ...times, ...readEventProperties(instance.event)}
      : [];
  });
}
