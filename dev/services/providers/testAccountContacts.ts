import type {GooglePerson} from '../../../functions/src/import/accounts/googleContacts';
import type {ContactFolder} from './fakeContactsApi';

export const GOOGLE_GROUPS = [
  {resourceName: 'contactGroups/myContacts', name: 'myContacts', groupType: 'SYSTEM_CONTACT_GROUP'},
  {resourceName: 'contactGroups/4f1', name: 'Book club', groupType: 'USER_CONTACT_GROUP'},
];

export const GOOGLE_PEOPLE: GooglePerson[] = [
  {
    names: [{displayName: 'Noor Haddad'}],
    emailAddresses: [{value: 'noor.haddad@example.org'}],
    phoneNumbers: [{value: '(415) 555-0141', canonicalForm: '+14155550141', type: 'mobile'}],
    organizations: [{name: 'Meridian Health', title: 'Research Lead'}],
    birthdays: [{date: {month: 2, day: 14}}],
    events: [{type: 'anniversary', date: {year: 2015, month: 6, day: 20}}],
    memberships: GOOGLE_GROUPS.map(({resourceName}) => ({
      contactGroupMembership: {contactGroupResourceName: resourceName},
    })),
  },
  {
    names: [{displayName: 'Maya Chen'}],
    emailAddresses: [{value: 'maya@example.com'}],
    biographies: [{value: 'Prefers calls before ten.'}],
  },
  {names: [{displayName: 'Ondřej Novák'}], phoneNumbers: [{value: '+420 601 123 456'}]},
  {names: [{displayName: 'Luca Bianchi'}], phoneNumbers: [{value: '555-01'}]},
  {emailAddresses: [{value: 'studio@example.net'}]},
];

export const MICROSOFT_FOLDERS: ContactFolder[] = [
  {
    id: 'default',
    parentFolderId: null,
    contacts: [
      {
        displayName: 'Ingrid Solberg',
        companyName: 'Fjord Capital',
        jobTitle: 'Partner',
        emailAddresses: [{address: 'ingrid.solberg@example.org'}],
        mobilePhone: null,
        businessPhones: ['+44 20 7946 0321'],
        birthday: '1981-09-03T11:59:00Z',
        categories: ['Investor'],
        homeAddress: {},
      },
      {displayName: 'David Okafor', emailAddresses: [{address: 'david@example.com'}]},
      {displayName: '', givenName: 'Chloé', surname: 'Martin', mobilePhone: '+33 6 12 34 56 78'},
    ],
  },
  {
    id: 'AAMk/clients=',
    parentFolderId: 'default',
    contacts: [{displayName: 'Kwame Mensah', companyName: 'Baobab'}],
  },
  {
    id: 'AAMk/archive=',
    parentFolderId: 'AAMk/clients=',
    contacts: [{displayName: 'Yuki Mori', companyName: 'Kumo'}],
  },
];
