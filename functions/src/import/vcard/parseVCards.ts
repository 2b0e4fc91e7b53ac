import capitalize from 'lodash/capitalize';
import {
  addDetail,
  addPhone,
  addSingleValue,
  createRawContact,
  getDateKind,
  joinParts,
  parsePhotoUri,
} from '../../../../core/import/rawContacts';
import type {DetailLabel, RawContact} from '../../../../core/import/types';
import {addDateText} from '../parseDateText';
import {type CardProperty, getParameter, readCards, readComponents, readText} from './readCards';

/** Properties that describe the card, repeat another property or hold binary data. */
const METADATA_PROPERTY = new RegExp(
  [
    '^(VERSION|PRODID|REV|N|NAME|PROFILE|SOURCE|CLASS|MAILER|SORT-STRING|CLIENTPIDMAP|XML)$',
    '^(KEY|LOGO|SOUND|FBURL|CREATED|VND-.*|X-AB(LABEL|ADR|SHOWAS))$',
    '(UID|-ID|KIND|ETAG|FILE-AS|-HTML)$',
    '^X-(ADDRESSING|APPLE|IMAGE|SHARED-PHOTO|MS-OL|MS-CARDPICTURE|FC-|IRMC|COUCHDB|EVOLUTION-WEBDAV)',
  ].join('|'),
);
const VENDOR_PREFIX = /^X-(MS-|EVOLUTION-|KADDRESSBOOK-X-)?/;
const ANDROID_EVENT_LABELS: Partial<Record<string, string>> = {1: 'anniversary', 3: 'birthday'};
const TRANSLATED_PROPERTIES = ['assistant', 'manager', 'nickname', 'spouse'] as const;

/** Returns the label in the notes for the property `name`, which has no contact field. */
function getDefaultLabel(name: string): DetailLabel {
  const key = TRANSLATED_PROPERTIES.find(property => property === name.toLowerCase());
  if (key) {
    return {key};
  }
  // A name with digits is a vendor's code, which would mean nothing as a label.
  return /\d/.test(name) ? '' : capitalize(name.replace(/-/g, ' '));
}

function readDateText(property: CardProperty): string {
  const omittedYear = getParameter(property, 'X-APPLE-OMIT-YEAR');
  const text = readText(property);
  return omittedYear && text.startsWith(omittedYear) ? text.replace(/^\d{4}-?/, '--') : text;
}

/** Android stores what vCard 2.1 lacks as a row of its contacts database. */
function addAndroidRow(
  contact: RawContact,
  [mimeType, value = '', type, label = '']: string[],
): void {
  if (mimeType.endsWith('/contact_event')) {
    addDateText(contact, getDateKind(ANDROID_EVENT_LABELS[type] ?? label), value);
  } else if (mimeType.endsWith('/nickname')) {
    addDetail(contact, {key: 'nickname'}, value);
  } else if (mimeType.endsWith('/relation')) {
    addDetail(contact, label || {key: 'relation'}, value);
  }
}

function addProperty(contact: RawContact, property: CardProperty, label: string): void {
  const name = property.name.replace(VENDOR_PREFIX, '');
  switch (name) {
    case 'FN':
      return addSingleValue(contact, 'name', readText(property));
    case 'TITLE':
      return addSingleValue(contact, 'title', readText(property));
    case 'ORG': {
      const [company, ...units] = readComponents(property, ';');
      addSingleValue(contact, 'company', company);
      return addDetail(contact, {key: 'department'}, joinParts(units, ', '));
    }
    case 'TEL': {
      // A card shared in WhatsApp has the international number in `waid`.
      const whatsAppId = getParameter(property, 'WAID');
      const number = whatsAppId ? `+${whatsAppId}` : readText(property).replace(/^tel:/i, '');
      return addPhone(contact, label + property.parameters, number);
    }
    case 'BDAY':
      return addDateText(contact, getDateKind('birthday'), readDateText(property));
    case 'ANNIVERSARY':
      return addDateText(contact, getDateKind('anniversary'), readDateText(property));
    case 'ABDATE':
      return addDateText(contact, getDateKind(label), readDateText(property));
    case 'ANDROID-CUSTOM':
      return addAndroidRow(contact, readComponents(property, ';'));
    case 'ADR':
    case 'LABEL': {
      const lines = readComponents(property, ';').flatMap(component => component.split('\n'));
      return addDetail(contact, {key: 'address'}, joinParts(lines, ', '));
    }
    case 'ABRELATEDNAMES':
    case 'RELATED':
      return addDetail(contact, label || {key: 'relation'}, readText(property));
    case 'IMPP':
      return addDetail(
        contact,
        getParameter(property, 'X-SERVICE-TYPE') ?? {key: 'messenger'},
        readText(property),
      );
    case 'EMAIL':
      contact.emails.push(readText(property));
      return;
    case 'URL':
    case 'SOCIALPROFILE':
      contact.urls.push(readText(property));
      return;
    case 'NOTE':
      contact.notes.push(readText(property));
      return;
    case 'CATEGORIES':
      // Thunderbird and Gmail escape the commas between categories too.
      return readText(property)
        .split(',')
        .forEach(tag => contact.tags.push(tag));
    case 'PHOTO':
      contact.photoUri ??= parsePhotoUri(property.rawValue);
      return;
    default:
      return addDetail(contact, label || getDefaultLabel(name), readText(property));
  }
}

function findProperty(card: CardProperty[], namePattern: RegExp): CardProperty | undefined {
  return card.find(({name}) => namePattern.test(name));
}

function convertCard(card: CardProperty[]): RawContact {
  const labelsByGroup = new Map(
    card
      .filter(({name, group}) => name === 'X-ABLABEL' && group)
      .map(property => [property.group, readText(property).replace(/^_\$!<(.*)>!\$_$/, '$1')]),
  );
  const hasAddress = card.some(({name}) => name === 'ADR');
  const contact = createRawContact();
  for (const property of card) {
    if (!METADATA_PROPERTY.test(property.name) && !(property.name === 'LABEL' && hasAddress)) {
      addProperty(contact, property, labelsByGroup.get(property.group) ?? '');
    }
  }
  const structuredName = findProperty(card, /^N$/);
  if (!contact.name && structuredName) {
    const [familyName, givenName, middleName] = readComponents(structuredName, ';');
    contact.name = joinParts([givenName, middleName, familyName]);
  }
  return contact;
}

function isGroup(card: CardProperty[]): boolean {
  return findProperty(card, /KIND$/)?.rawValue.trim().toLowerCase() === 'group';
}

function readUid(property: CardProperty | undefined): string | undefined {
  return property && readText(property).replace(/^urn:uuid:/i, '');
}

/** A group's card is no contact: its name becomes a tag of its members. */
export function parseVCards(text: string): RawContact[] {
  const cards = readCards(text);
  const people = cards.filter(card => !isGroup(card));
  const contacts = people.map(convertCard);
  const contactsByUid = new Map(
    people.map((card, index) => [readUid(findProperty(card, /^UID$/)), contacts[index]]),
  );
  for (const group of cards.filter(isGroup)) {
    const tag = convertCard(group).name;
    group
      .filter(({name}) => name.endsWith('MEMBER'))
      .forEach(member => contactsByUid.get(readUid(member))?.tags.push(tag));
  }
  return contacts;
}
