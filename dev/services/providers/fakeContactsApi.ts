import {type Request, Router} from 'express';
import pick from 'lodash/pick';
import type {GooglePerson} from '../../../functions/src/import/accounts/googleContacts';
import type {GraphContact} from '../../../functions/src/import/accounts/microsoftContacts';
import {readAccessToken} from './fakeOAuthServer';
import {GOOGLE_GROUPS, GOOGLE_PEOPLE, MICROSOFT_FOLDERS} from './testAccountContacts';

/** Small, so that even the test accounts need paging. Both APIs may return less than requested. */
const PAGE_SIZE = 2;

export interface ContactFolder {
  id: string;
  /** Null for the default folder. */
  parentFolderId: string | null;
  contacts: GraphContact[];
}

function buildGraphPage(request: Request, items: object[]): object {
  const endIndex = Number(request.query.$skip ?? 0) + PAGE_SIZE;
  const nextLink = `http://${request.host}${request.baseUrl}${request.path}?$skip=${endIndex}`;
  return {
    value: items.slice(endIndex - PAGE_SIZE, endIndex),
    '@odata.nextLink': endIndex < items.length ? nextLink : undefined,
  };
}

/** The parts of Google's People API and of Microsoft Graph that list contacts. */
export class FakeContactsApi {
  readonly router = Router();
  /** Each of the next requests fails with one of these statuses. */
  readonly failureStatuses: number[] = [];
  googlePeople: GooglePerson[] = GOOGLE_PEOPLE;

  constructor() {
    this.router.use((request, response, next) => {
      const scope = readAccessToken(request)?.scope;
      const failureStatus = this.failureStatuses.shift();
      if (failureStatus) {
        response
          .status(failureStatus)
          .set('Retry-After', '0')
          .json({error: {code: failureStatus}});
      } else if (/contacts\.read/i.test(scope ?? '')) {
        next();
      } else {
        response.status(scope ? 403 : 401).json({error: {message: 'Invalid token or scope.'}});
      }
    });

    this.router.get('/contactGroups', (_request, response) => {
      response.json({contactGroups: GOOGLE_GROUPS});
    });
    this.router.get('/people/me/connections', ({query}, response) => {
      const endIndex = Number(query.pageToken ?? 0) + PAGE_SIZE;
      const people = this.googlePeople
        .slice(endIndex - PAGE_SIZE, endIndex)
        .map(person => pick(person, String(query.personFields).split(',')));
      response.status(query.personFields ? 200 : 400).json({
        connections: people.length > 0 ? people : undefined,
        nextPageToken: endIndex < this.googlePeople.length ? String(endIndex) : undefined,
      });
    });

    this.router.get(['/me/contacts', '/me/contactFolders/:id/contacts'], (request, response) => {
      const folder = MICROSOFT_FOLDERS.find(({id}) => id === (request.params.id ?? 'default'));
      response.json(buildGraphPage(request, folder?.contacts ?? []));
    });
    this.router.get(
      ['/me/contactFolders', '/me/contactFolders/:id/childFolders'],
      (request, response) => {
        const folders = MICROSOFT_FOLDERS.filter(
          ({parentFolderId}) => parentFolderId === (request.params.id ?? 'default'),
        );
        response.json(
          buildGraphPage(
            request,
            folders.map(({id}) => ({id})),
          ),
        );
      },
    );
  }
}
