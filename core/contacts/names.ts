import {formatPhone} from './phones';
import type {Contact} from './types';

type NameFields = Pick<Contact, 'name'> & Partial<Pick<Contact, 'company' | 'emails' | 'phones'>>;

/** Returns the name, or else a fallback name: the company, first e-mail address or first phone. */
export function getDisplayName({name, company, emails = [], phones = []}: NameFields): string {
  return name || company || emails[0] || (phones[0] ? formatPhone(phones[0]) : '');
}

/** Whether `name` is empty or only repeats the company, an e-mail address or a phone. */
export function hasFallbackName({name, company, emails = [], phones = []}: NameFields): boolean {
  return (
    !name || name === company || emails.includes(name) || phones.includes(name.replace(/ /g, ''))
  );
}

export function getFirstName(contact: NameFields): string {
  return hasFallbackName(contact) ? contact.name : contact.name.split(' ')[0];
}
