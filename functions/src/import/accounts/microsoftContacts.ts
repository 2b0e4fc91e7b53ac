import {
  addDetail,
  createRawContact,
  getDateKind,
  joinParts,
} from '../../../../core/import/rawContacts';
import type {RawContact} from '../../../../core/import/types';
import {addDateText} from '../parseDateText';
import type {RequestJson} from './readAccountContacts';

const PAGE_SIZE = 500;

type OptionalTexts<Key extends string> = Partial<Record<Key, string | null>>;
type PhysicalAddress = OptionalTexts<
  'street' | 'city' | 'state' | 'postalCode' | 'countryOrRegion'
>;

export interface GraphContact extends OptionalTexts<
  | 'displayName'
  | 'givenName'
  | 'middleName'
  | 'surname'
  | 'nickName'
  | 'companyName'
  | 'jobTitle'
  | 'department'
  | 'mobilePhone'
  | 'businessHomePage'
  | 'personalNotes'
  | 'birthday'
  | 'spouseName'
  | 'manager'
  | 'assistantName'
> {
  emailAddresses?: OptionalTexts<'address'>[];
  homePhones?: string[];
  businessPhones?: string[];
  categories?: string[];
  homeAddress?: PhysicalAddress | null;
  businessAddress?: PhysicalAddress | null;
  otherAddress?: PhysicalAddress | null;
}

interface Page<Item> {
  value: Item[];
  '@odata.nextLink'?: string;
}

function convertContact(source: GraphContact): RawContact {
  const contact = createRawContact({
    name: source.displayName || joinParts([source.givenName, source.middleName, source.surname]),
    company: source.companyName ?? '',
    title: source.jobTitle ?? '',
    emails: (source.emailAddresses ?? []).flatMap(({address}) => address ?? []),
    phones: [
      source.mobilePhone ?? '',
      ...(source.businessPhones ?? []),
      ...(source.homePhones ?? []),
    ],
    urls: [source.businessHomePage ?? ''],
    notes: [source.personalNotes ?? ''],
    tags: source.categories ?? [],
  });
  addDateText(contact, getDateKind('birthday'), source.birthday ?? '');
  addDetail(contact, {key: 'nickname'}, source.nickName);
  addDetail(contact, {key: 'department'}, source.department);
  addDetail(contact, {key: 'spouse'}, source.spouseName);
  addDetail(contact, {key: 'manager'}, source.manager);
  addDetail(contact, {key: 'assistant'}, source.assistantName);
  for (const address of [source.homeAddress, source.businessAddress, source.otherAddress]) {
    const {street, city, state, postalCode, countryOrRegion} = address ?? {};
    addDetail(
      contact,
      {key: 'address'},
      joinParts([street, city, state, postalCode, countryOrRegion], ', '),
    );
  }
  return contact;
}

async function* listItems<Item>(
  requestJson: RequestJson,
  collectionUrl: string,
): AsyncGenerator<Item> {
  let url: string | undefined = `${collectionUrl}?$top=${PAGE_SIZE}`;
  while (url) {
    const page: Page<Item> = await requestJson(url);
    yield* page.value;
    url = page['@odata.nextLink'];
  }
}

/** Reads the default folder and, since it excludes them, every other contact folder. */
export function listMicrosoftContacts(
  requestJson: RequestJson,
  apiUrl: string,
): AsyncGenerator<RawContact> {
  async function* listFolderContacts(
    folderUrl: string,
    childrenPath: string,
  ): AsyncGenerator<RawContact> {
    for await (const contact of listItems<GraphContact>(requestJson, `${folderUrl}/contacts`)) {
      yield convertContact(contact);
    }
    for await (const {id} of listItems<{id: string}>(requestJson, `${folderUrl}/${childrenPath}`)) {
      yield* listFolderContacts(
        `${apiUrl}/me/contactFolders/${encodeURIComponent(id)}`,
        'childFolders',
      );
    }
  }
  return listFolderContacts(`${apiUrl}/me`, 'contactFolders');
}
