import type {RawContact} from '../../core/import/types';

/** `limited`: on iOS 18 and later, the owner shares only the contacts that they select. */
export type AddressBookAccess = 'granted' | 'limited' | 'denied';

export interface AddressBook {
  /** Asks when the system still allows asking. */
  requestAccess(): Promise<AddressBookAccess>;
  getAccess(): Promise<AddressBookAccess>;
  readContacts(): Promise<RawContact[]>;
  /** Returns the data URI of a contact's `photoUri`, or null if it cannot be read or stored. */
  readPhoto(photoUri: string): Promise<string | null>;
}

export interface ImportDeviceServices {
  addressBook: AddressBook;
  /**
   * Opens a consent page in the system browser, and resolves to the link that returns to the app.
   * Resolves to null when a later call supersedes this one.
   */
  authorizeInBrowser(url: string): Promise<string | null>;
}
