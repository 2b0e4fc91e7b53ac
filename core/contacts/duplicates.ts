import {normalizeText} from '../text/normalizeText';
import type {Contact} from './types';

/** `phones` are E.164. */
export type IdentityFields = Partial<
  Pick<Contact, 'name' | 'emails' | 'phones' | 'company' | 'profileUrl'>
>;

/** `name` means equal names where one side has nothing else to identify it. */
export type DuplicateReason = 'email' | 'phone' | 'profileUrl' | 'nameAndCompany' | 'name';

export interface Duplicate<Item> {
  item: Item;
  reason: DuplicateReason;
}

export interface DuplicateIndex<Item> {
  addItem(item: Item): void;
  /** Returns the earliest item that matches for the strongest reason. */
  findDuplicate(candidate: IdentityFields): Duplicate<Item> | null;
}

type IdentityKey = [reason: DuplicateReason, value: string];

/** Returns one value for all spellings of a profile's address, or '' for a site's home page. */
export function getProfileKey(profileUrl: string): string {
  const address = profileUrl
    .trim()
    .replace(/[^ -~\p{Cs}]+/gu, encodeURIComponent)
    .toLowerCase()
    .replace(/^(https?:\/\/)?(www\.)?/, '');
  // LinkedIn serves one profile under country subdomains, subpages and tracking parameters.
  const key =
    /^(?:\w+\.)?(linkedin\.com\/in\/[^/?#]+)/.exec(address)?.[1] ?? address.replace(/\/$/, '');
  return key.includes('/') ? key : '';
}

function normalizeLabel(label: string | null | undefined): string {
  return label ? normalizeText(label).trim().replace(/\s+/g, ' ') : '';
}

function listIdentityKeys(fields: IdentityFields, name: string): IdentityKey[] {
  const company = normalizeLabel(fields.company);
  const keys: IdentityKey[] = [
    ...(fields.emails ?? []).map((email): IdentityKey => ['email', email.trim().toLowerCase()]),
    ...(fields.phones ?? []).map((phone): IdentityKey => ['phone', phone]),
    ['profileUrl', fields.profileUrl ? getProfileKey(fields.profileUrl) : ''],
    ['nameAndCompany', company && `${name || company}\n${company}`],
  ];
  return keys.filter(([, value]) => value !== '');
}

/** The app's one duplicate check. Both methods take constant time. */
export function createDuplicateIndex<Item extends IdentityFields>(
  items: Item[] = [],
): DuplicateIndex<Item> {
  const itemsByKey = new Map<string, Item>();
  const itemsByName = new Map<string, Item>();
  const nameOnlyItems = new Map<string, Item>();

  function setIfAbsent(map: Map<string, Item>, key: string, item: Item): void {
    if (key !== '' && !map.has(key)) {
      map.set(key, item);
    }
  }

  function addItem(item: Item): void {
    const name = normalizeLabel(item.name);
    const keys = listIdentityKeys(item, name);
    keys.forEach(key => setIfAbsent(itemsByKey, key.join(':'), item));
    setIfAbsent(keys.length > 0 ? itemsByName : nameOnlyItems, name, item);
  }

  function findDuplicate(candidate: IdentityFields): Duplicate<Item> | null {
    const name = normalizeLabel(candidate.name);
    const keys = listIdentityKeys(candidate, name);
    for (const key of keys) {
      const item = itemsByKey.get(key.join(':'));
      if (item) {
        return {item, reason: key[0]};
      }
    }
    const item = nameOnlyItems.get(name) ?? (keys.length === 0 ? itemsByName.get(name) : undefined);
    return item ? {item, reason: 'name'} : null;
  }

  items.forEach(addItem);
  return {addItem, findDuplicate};
}
