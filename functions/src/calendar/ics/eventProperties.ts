import castArray from 'lodash/castArray';
import compact from 'lodash/compact';
import type {Attendee, ParameterValue, VEvent} from 'node-ical';
import type {Invitee, Occurrence} from '../occurrences';

/** node-ical returns an array for a repeated property, and an object for one with parameters. */
function readText(property: ParameterValue<string, object> | undefined): string {
  const [value = ''] = castArray(property);
  return (typeof value === 'string' ? value : value.val).trim();
}

function readInvitee(property: Attendee): Invitee {
  const parameters = typeof property === 'string' ? {} : property.params;
  const address = readText(property);
  return {
    name: String(parameters.CN ?? ''),
    // iCloud addresses its users by principal URL, and gives the address as a parameter.
    email: /^mailto:/i.test(address)
      ? address.slice('mailto:'.length)
      : String(parameters.EMAIL ?? address),
    isOwner: false,
    isResource: parameters.CUTYPE === 'ROOM' || parameters.CUTYPE === 'RESOURCE',
    hasDeclined: parameters.PARTSTAT === 'DECLINED',
  };
}

export function isCancelled(event: VEvent): boolean {
  return readText(event.status).toUpperCase() === 'CANCELLED';
}

export function readEventProperties(
  event: VEvent,
): Pick<Occurrence, 'title' | 'location' | 'description' | 'lat' | 'lng' | 'invitees'> {
  const {lat, lon} = event.geo ?? {};
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return {
    title: readText(event.summary),
    location: readText(event.location) || null,
    description: readText(event.description),
    lat: hasPosition ? lat : null,
    lng: hasPosition ? lon : null,
    invitees: compact([event.attendee, event.organizer].flat()).map(readInvitee),
  };
}
