import once from 'lodash/once';
import type {IcsCredentials} from '../../../../core/calendar/schemas';
import {decodeText} from '../../files/decodeText';
import {markOwner} from '../occurrences';
import type {OutboundFetch} from '../outbound/outboundFetch';
import {parseIcsEvents} from '../parseIcsEvents';
import {type CalendarClient, createResponseError} from './calendarClient';

export function createIcsClient(
  outboundFetch: OutboundFetch,
  {url}: IcsCredentials,
): CalendarClient {
  const loadFeed = once(async () => {
    const response = await outboundFetch(url, {headers: {Accept: 'text/calendar, */*'}});
    if (!response.ok) {
      throw createResponseError(response);
    }
    const icsText = decodeText(Buffer.from(await response.arrayBuffer())) ?? '';
    const name = /^X-WR-CALNAME(?:;[^:\n]*)?:(.{1,200})/m
      .exec(icsText)?.[1]
      .replace(/\\(.)/g, '$1');
    return {icsText, name: name?.trim() || new URL(url).hostname};
  });

  return {
    async listCalendars() {
      return [{id: 'feed', name: (await loadFeed()).name, isSelected: true}];
    },
    async listOccurrences(_calendarId, range) {
      const {icsText, name} = await loadFeed();
      // Google names the feed of a primary calendar after its holder's address.
      return parseIcsEvents({icsText, ...range}).map(occurrence => markOwner(occurrence, [name]));
    },
  };
}
