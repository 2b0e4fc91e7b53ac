import {TZDate} from '@date-fns/tz';
import {createContact} from '../../core/contacts/createContact';
import {buildPingWrites} from '../../core/contacts/pingWrites';
import type {ImportantDate, PingChannel} from '../../core/contacts/types';
import {buildSetWrite, type Write} from '../../core/records/writes';
import {CONTACT_DETAILS, CONTACT_ROWS, PROFILES} from './demoContacts';
import type {SeedContext} from './seedContext';

const PINGS: [contactId: string, dayOffset: number, channel: PingChannel, note: string | null][] = [
  ['tomas', -1, 'message', 'Congratulated him on the new role'],
  ['giulia', -3, 'call', 'The new kitchen is finally in'],
  ['jonas', -6, 'in_person', 'Bouldering after work'],
  ['lukasz', -8, 'in_person', null],
  ['david', -15, 'message', 'Sent the security overview'],
  ['zoe', -22, 'call', 'She is writing about small analytics tools'],
  ['maya', -34, 'message', 'Sent the bouldering guide'],
  ['nadia', -41, 'message', null],
  ['omar', -48, 'call', 'Wants to hear how the pilot goes'],
  ['ruth', -75, 'in_person', 'Guest lecture for her students'],
];

const DATES: [contactId: string, kind: ImportantDate['kind'], dayOffset: number, age?: number][] = [
  ['maya', 'birthday', 1],
  ['elin', 'birthday', 24, 40],
  ['giulia', 'birthday', 130, 68],
  ['jonas', 'birthday', 201],
  ['priya', 'anniversary', 45, 8],
  ['hiro', 'custom', 12, 4],
];

function buildContactWrites({ownerId, getInstant}: SeedContext): Write[] {
  return CONTACT_ROWS.map(([id, name, title, company, tags, circle, cadenceDays], index) =>
    buildSetWrite(
      'contacts',
      createContact({
        id,
        ownerId,
        name,
        title,
        company,
        tags,
        circle,
        cadenceDays,
        emails: [`${id}@example.com`],
        // Ofcom reserves 020 7946 0000 to 0999 for fiction.
        phones: [`+442079460${500 + index}`],
        createdAt: getInstant(index - 120, '10:00'),
        ...CONTACT_DETAILS[id],
      }),
    ),
  );
}

function buildDateWrites({timezone, getInstant}: SeedContext): Write[] {
  return DATES.map(([contactId, kind, dayOffset, age]) => {
    const date = new TZDate(getInstant(dayOffset, '12:00'), timezone);
    return buildSetWrite('importantDates', {
      id: `${kind}-${contactId}`,
      contactId,
      kind,
      label: kind === 'custom' ? 'Company anniversary' : null,
      month: date.getMonth() + 1,
      day: date.getDate(),
      year: age ? date.getFullYear() - age : null,
    });
  });
}

function buildEnrichmentWrites({getInstant}: SeedContext): Write[] {
  const capturedAt = getInstant(-2, '11:00');
  return Object.entries(PROFILES).map(([id, dimensions]) => {
    const {currentRole, pastRoles: [previousRole] = []} = dimensions;
    const roleChanges =
      id === 'tomas' && currentRole ? [{previousRole, currentRole, capturedAt}] : [];
    return buildSetWrite('enrichments', {id, contactId: id, dimensions, roleChanges, capturedAt});
  });
}

export async function seedContacts(context: SeedContext): Promise<void> {
  await context.commit([
    ...buildContactWrites(context),
    ...buildDateWrites(context),
    ...buildEnrichmentWrites(context),
    ...PINGS.flatMap(([contactId, dayOffset, channel, note]) =>
      buildPingWrites(context.ownerId, {
        id: `ping-${contactId}`,
        contactId,
        channel,
        note,
        at: context.getInstant(dayOffset, '18:12'),
      }),
    ),
  ]);
}
