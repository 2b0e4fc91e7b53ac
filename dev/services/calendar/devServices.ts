import type {CalendarServices} from '../../../functions/src/calendar/services';
import {getLoopbackUrl, HOST, PORTS} from '../../addresses';

/** Allows requests to the fake calendar server, and to no other address. */
export function createDevCalendarServices(
  serverUrl: string = getLoopbackUrl(PORTS.calendars),
): CalendarServices {
  return {
    addressPolicy: {
      isAllowedUrl: ({origin}) => origin === serverUrl,
      isAllowedIp: ip => ip === HOST,
    },
    calendarApiUrls: {google: `${serverUrl}/google`, microsoft: `${serverUrl}/microsoft`},
  };
}
