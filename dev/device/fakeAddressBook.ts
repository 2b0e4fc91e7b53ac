import type {AddressBook, AddressBookAccess} from '../../app/device/importServices';
import {createRawContact} from '../../core/import/rawContacts';
import type {RawContact} from '../../core/import/types';

const LIMITED_CONTACT_COUNT = 2;

export class FakeAddressBook implements AddressBook {
  contacts = [
    createRawContact({name: 'Aiko Tanaka', phones: ['+81 90 1234 5678'], company: 'Kumo'}),
    createRawContact({name: 'Bruno Costa', emails: ['bruno.costa@example.org']}),
    createRawContact({
      name: 'Maya Chen',
      emails: ['maya@example.com'],
      phones: ['+1 415 555 0177'],
    }),
    createRawContact({name: 'Dentist', phones: ['555-01']}),
  ];
  photosByUri: Record<string, string> = {};

  constructor(public access: AddressBookAccess = 'granted') {}

  async requestAccess(): Promise<AddressBookAccess> {
    return this.access;
  }

  async getAccess(): Promise<AddressBookAccess> {
    return this.access;
  }

  async readContacts(): Promise<RawContact[]> {
    return this.access === 'limited'
      ? this.contacts.slice(0, LIMITED_CONTACT_COUNT)
      : this.contacts;
  }

  async readPhoto(photoUri: string): Promise<string | null> {
    return this.photosByUri[photoUri] ?? null;
  }
}
