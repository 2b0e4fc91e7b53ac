import {
  createCalendarServices,
  type CalendarServices,
} from '../../../functions/src/calendar/services';

export function createDevCalendarServices(): CalendarServices {
  return createCalendarServices({});
}
