import {createContact} from '../../core/contacts/createContact';
import {buildPingWrites} from '../../core/contacts/pingWrites';
import type {Contact} from '../../core/contacts/types';
import {buildCreateWrite} from '../../core/records/writes';
import type {SeedContext} from './seedContext';

const CONTACTS: (Pick<Contact, 'id' | 'name'> & Partial<Contact>)[] = [
  {
    id: 'maya',
    name: 'Maya Chen',
    title: 'VP Product',
    company: 'Northwind',
    tags: ['client', 'climbing'],
    circle: 2,
    cadenceDays: 14,
  },
  {
    id: 'priya',
    name: 'Priya Nair',
    title: 'Design Director',
    company: 'Atelier',
    tags: ['friend'],
    circle: 2,
    cadenceDays: 30,
  },
  {
    id: 'tomas',
    name: 'Tomás Rivera',
    title: 'Design Lead',
    company: 'Paperplane',
    tags: ['friend'],
    circle: 2,
  },
  {
    id: 'david',
    name: 'David Okafor',
    title: 'CTO',
    company: 'Northwind',
    tags: ['client'],
    circle: 3,
  },
  {
    id: 'hiro',
    name: 'Hiro Sato',
    title: 'Founder',
    company: 'Kumo Labs',
    tags: ['founder'],
    circle: 3,
    cadenceDays: 30,
  },
  {
    id: 'amara',
    name: 'Amara Bello',
    title: 'Partner',
    company: 'Fieldstone',
    tags: ['investor'],
    circle: 3,
    cadenceDays: 30,
  },
  {
    id: 'elin',
    name: 'Elin Lindqvist',
    title: 'Sister',
    tags: ['family'],
    circle: 1,
    cadenceDays: 7,
  },
  {
    id: 'jonas',
    name: 'Jonas Weber',
    title: 'Climbing partner',
    tags: ['friend', 'climbing'],
    circle: 1,
    cadenceDays: 14,
  },
];

export async function seedContacts({ownerId, getInstant, commit}: SeedContext): Promise<void> {
  const createdAt = getInstant(-90, '10:00');
  await commit([
    ...CONTACTS.map(fields =>
      buildCreateWrite(
        'contacts',
        createContact({ownerId, createdAt, emails: [`${fields.id}@example.com`], ...fields}),
      ),
    ),
    ...buildPingWrites(ownerId, {
      id: 'ping-tomas',
      contactId: 'tomas',
      channel: 'message',
      note: 'Congratulated him on the new role',
      at: getInstant(-1, '18:12'),
    }),
    ...buildPingWrites(ownerId, {
      id: 'ping-jonas',
      contactId: 'jonas',
      channel: 'in_person',
      note: 'Bouldering after work',
      at: getInstant(-6, '19:30'),
    }),
  ]);
}
