import type {Provider} from '../../../core/providers/types';
import type {PlatformServices} from '../platform/featureModule';
import type {Settings} from '../platform/settings';
import type {ProviderServices} from '../providers/services';
import {type AddressPolicy, PUBLIC_HTTPS_POLICY} from './outbound/addressPolicy';

export interface CalendarServices {
  addressPolicy: AddressPolicy;
  calendarApiUrls: Record<Provider, string>;
}

export type SyncServices = PlatformServices & ProviderServices & CalendarServices;

/** No setting relaxes the address policy. */
export function createCalendarServices(_settings: Settings): CalendarServices {
  return {
    addressPolicy: PUBLIC_HTTPS_POLICY,
    calendarApiUrls: {
      google: 'https://www.googleapis.com/calendar/v3',
      microsoft: 'https://graph.microsoft.com/v1.0',
    },
  };
}
