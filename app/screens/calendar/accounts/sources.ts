import type {TFunction} from 'i18next';
import {ICLOUD_SERVER_URL} from '../../../../core/calendar/schemas';
import type {CalendarAccount, CalendarProvider} from '../../../../core/calendar/types';
import type {IconName} from '../../../components/Icon';

/** What the owner chooses from. iCloud is a CalDAV server with a fixed address. */
export type CalendarSource = CalendarProvider | 'icloud';

export const SOURCE_ICONS: Record<CalendarSource, IconName> = {
  google: 'logo-google',
  microsoft: 'logo-microsoft',
  icloud: 'logo-apple',
  caldav: 'server',
  ics: 'link',
};

export function getAccountSource({provider, serverUrl}: CalendarAccount): CalendarSource {
  return serverUrl === ICLOUD_SERVER_URL ? 'icloud' : provider;
}

export function getAccountName(account: CalendarAccount, t: TFunction): string {
  return account.provider === 'ics'
    ? account.calendars[0].name
    : t(`calendar.sources.${getAccountSource(account)}`);
}

/** An account is also `expired`, without an error, while it is being disconnected. */
export function needsReconnection({state, error}: CalendarAccount): boolean {
  return state === 'expired' && error !== null;
}
