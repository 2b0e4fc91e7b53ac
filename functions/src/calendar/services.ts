import type {Settings} from '../platform/settings';

export type CalendarServices = object;

export function createCalendarServices(_settings: Settings): CalendarServices {
  return {};
}
