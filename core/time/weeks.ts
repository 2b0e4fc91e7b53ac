import {addDays} from 'date-fns/addDays';
import {eachWeekOfInterval} from 'date-fns/eachWeekOfInterval';
import times from 'lodash/times';

/** The regions whose calendars start on Sunday, according to the Unicode CLDR. */
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';

/** Returns the weeks that overlap `start` to `end`, each as the local midnights of its days. */
export function listWeeks(start: number | Date, end: number | Date, region: string): number[][] {
  const weekStartsOn = SUNDAY_REGIONS.split(' ').includes(region) ? 0 : 1;
  return eachWeekOfInterval({start, end}, {weekStartsOn}).map(weekStart =>
    times(7, dayIndex => addDays(weekStart, dayIndex).setHours(0, 0, 0, 0)),
  );
}
