import {
  addDetail,
  addPhone,
  addSingleValue,
  createRawContact,
  getDateKind,
} from '../../../../core/import/rawContacts';
import type {RawContact} from '../../../../core/import/types';
import {addDateText} from '../parseDateText';
import type {RequestJson} from './readAccountContacts';

const PERSON_FIELDS =
  'names,nicknames,emailAddresses,phoneNumbers,organizations,birthdays,events,biographies,urls,addresses,relations,userDefined,photos,memberships';

interface TypedValue {
  value?: string;
  type?: string;
}

interface PersonDate {
  date?: {year?: number; month?: number; day?: number};
  text?: string;
  type?: string;
}

export interface GooglePerson {
  names?: {displayName?: string}[];
  nicknames?: TypedValue[];
  emailAddresses?: TypedValue[];
  phoneNumbers?: (TypedValue & {canonicalForm?: string})[];
  organizations?: {name?: string; title?: string; department?: string}[];
  birthdays?: PersonDate[];
  events?: PersonDate[];
  biographies?: TypedValue[];
  urls?: TypedValue[];
  addresses?: {formattedValue?: string}[];
  relations?: {person?: string; formattedType?: string}[];
  userDefined?: {key?: string; value?: string}[];
  /** A `default` photo is a generated initial. */
  photos?: {url?: string; default?: boolean}[];
  memberships?: {contactGroupMembership?: {contactGroupResourceName: string}}[];
}

interface Page {
  connections?: GooglePerson[];
  contactGroups?: {resourceName: string; name: string; groupType: string}[];
  nextPageToken?: string;
}

function listValues(values: TypedValue[] = []): string[] {
  return values.flatMap(({value}) => value ?? []);
}

function addDate(contact: RawContact, label: string, {date, text = ''}: PersonDate): void {
  if (date?.month && date.day) {
    contact.importantDates.push({
      ...getDateKind(label),
      month: date.month,
      day: date.day,
      year: date.year ?? null,
    });
  } else {
    addDateText(contact, getDateKind(label), text);
  }
}

function convertPerson(
  person: GooglePerson,
  groupNames: Map<string | undefined, string>,
): RawContact {
  const contact = createRawContact({
    name: person.names?.[0]?.displayName ?? '',
    emails: listValues(person.emailAddresses),
    urls: listValues(person.urls),
    notes: listValues(person.biographies),
    tags: (person.memberships ?? []).flatMap(
      ({contactGroupMembership}) =>
        groupNames.get(contactGroupMembership?.contactGroupResourceName) ?? [],
    ),
    photoUri: person.photos?.find(photo => !photo.default)?.url ?? null,
  });
  person.phoneNumbers?.forEach(({type, canonicalForm, value = ''}) =>
    addPhone(contact, type, canonicalForm ?? value),
  );
  person.organizations?.forEach(({name, title, department}) => {
    addSingleValue(contact, 'company', name);
    addSingleValue(contact, 'title', title);
    addDetail(contact, {key: 'department'}, department);
  });
  person.birthdays?.forEach(birthday => addDate(contact, 'birthday', birthday));
  person.events?.forEach(event => addDate(contact, event.type ?? '', event));
  person.nicknames?.forEach(({value}) => addDetail(contact, {key: 'nickname'}, value));
  person.addresses?.forEach(({formattedValue}) =>
    addDetail(contact, {key: 'address'}, formattedValue?.replace(/\n/g, ', ')),
  );
  person.relations?.forEach(relation =>
    addDetail(contact, relation.formattedType ?? {key: 'relation'}, relation.person),
  );
  person.userDefined?.forEach(({key = '', value}) => addDetail(contact, key, value));
  return contact;
}

/** An empty page can still have a `nextPageToken`. */
async function* listPages(
  requestJson: RequestJson,
  url: string,
  parameters: Record<string, string> = {},
): AsyncGenerator<Page> {
  let pageToken: string | undefined;
  do {
    const query = new URLSearchParams({
      ...parameters,
      pageSize: '1000',
      ...(pageToken && {pageToken}),
    });
    const page: Page = await requestJson(`${url}?${query}`);
    yield page;
    pageToken = page.nextPageToken;
  } while (pageToken);
}

/** Reads the saved contacts through the People API. The owner's labels become tags. */
export async function* listGoogleContacts(
  requestJson: RequestJson,
  apiUrl: string,
): AsyncGenerator<RawContact> {
  const groupNames = new Map<string | undefined, string>();
  for await (const {contactGroups = []} of listPages(requestJson, `${apiUrl}/contactGroups`)) {
    contactGroups
      .filter(({groupType}) => groupType === 'USER_CONTACT_GROUP')
      .forEach(({resourceName, name}) => groupNames.set(resourceName, name));
  }
  for await (const {connections = []} of listPages(requestJson, `${apiUrl}/people/me/connections`, {
    personFields: PERSON_FIELDS,
  })) {
    yield* connections.map(person => convertPerson(person, groupNames));
  }
}
