import type {ImportantDateFields} from '../contacts/types';
import type {DetailLabel, RawContact} from './types';

type OptionalText = string | null | undefined;

const IMAGE_TYPES_BY_BASE64_PREFIX = {'/9j/': 'jpeg', iVBOR: 'png', R0lGO: 'gif', UklGR: 'webp'};

export function createRawContact(fields: Partial<RawContact> = {}): RawContact {
  return {
    name: '',
    company: '',
    title: '',
    emails: [],
    phones: [],
    urls: [],
    tags: [],
    notes: [],
    details: [],
    importantDates: [],
    photoUri: null,
    ...fields,
  };
}

/** Joins the parts that are not blank. */
export function joinParts(parts: OptionalText[], separator: string = ' '): string {
  return parts
    .map(part => part?.trim())
    .filter(Boolean)
    .join(separator);
}

export function addDetail(contact: RawContact, label: DetailLabel, value: OptionalText): void {
  if (value) {
    contact.details.push({label, value});
  }
}

/** A contact's phones have no labels, so a fax number goes to the notes, where it keeps its label. */
export function addPhone(contact: RawContact, label: OptionalText, value: string): void {
  if (/fax/i.test(label ?? '')) {
    addDetail(contact, {key: 'fax'}, value);
  } else {
    contact.phones.push(value);
  }
}

/** The first value fills the field, and any other goes to the notes. */
export function addSingleValue(
  contact: RawContact,
  field: 'name' | 'company' | 'title',
  value: OptionalText,
): void {
  const text = value?.trim() ?? '';
  contact[field] ||= text;
  if (contact[field] !== text) {
    addDetail(contact, {key: field}, text);
  }
}

export function getDateKind(label: string): Pick<ImportantDateFields, 'kind' | 'label'> {
  const kind = label.toLowerCase();
  return kind === 'birthday' || kind === 'anniversary'
    ? {kind, label: null}
    : {kind: 'custom', label: label || null};
}

/** Takes the type from the content, because sources omit or misstate it. Null if it is no image. */
export function buildImageDataUri(base64: string): string | null {
  const type = Object.entries(IMAGE_TYPES_BY_BASE64_PREFIX).find(([prefix]) =>
    base64.startsWith(prefix),
  )?.[1];
  return type && !/[^A-Za-z0-9+/=]/.test(base64) ? `data:image/${type};base64,${base64}` : null;
}

/** Accepts a web address, a data URI or bare base64, each with any folding and escaping. */
export function parsePhotoUri(text: string): string | null {
  const value = text.replace(/[\s\\]/g, '');
  return /^https?:/i.test(value) ? value : buildImageDataUri(value.slice(value.indexOf(',') + 1));
}
