import type {User} from '../../../core/account/types';
import type {CalendarAccount} from '../../../core/calendar/types';
import {deriveId} from '../../../core/records/ids';
import {buildDeleteWrite, buildSetWrite} from '../../../core/records/writes';
import {HttpError} from '../platform/http';
import {commitWrites, getCollectionRef, queryRecords} from '../platform/records';
import {deleteConnection, readConnection} from '../providers/connections';
import {saveSecret} from '../providers/secrets';
import {
  createAccountClient,
  createCredentialsClient,
  type Credentials,
} from './clients/createClient';
import type {SyncServices} from './services';
import type {Change} from './sync/changes';
import {getManifestsRef} from './sync/manifests';
import {reconcileEvents} from './sync/reconcileEvents';
import {fetchChanges, mergeCalendars, SYNC_INTERVAL_MS, updateAccount} from './sync/syncAccount';

const MAX_ACCOUNT_COUNT = 10;

type AccountIdentity = Pick<
  CalendarAccount,
  'id' | 'provider' | 'externalAccountId' | 'label' | 'serverUrl'
>;

function listAccounts({firestore}: SyncServices, user: User): Promise<CalendarAccount[]> {
  return queryRecords(getCollectionRef(firestore, user.id, 'calendarAccounts'));
}

/** Stores nothing unless the first fetch succeeds. Connecting an account again keeps its selection. */
async function connectAccount(
  services: SyncServices,
  user: User,
  identity: AccountIdentity,
  credentials?: Credentials,
): Promise<CalendarAccount> {
  const accounts = await listAccounts(services, user);
  const storedAccount = accounts.find(({id}) => id === identity.id);
  if (!storedAccount && accounts.length >= MAX_ACCOUNT_COUNT) {
    throw new HttpError(
      409,
      'calendar_account_limit',
      `An owner has at most ${MAX_ACCOUNT_COUNT} calendar accounts.`,
    );
  }
  const client = credentials
    ? createCredentialsClient(services, credentials)
    : await createAccountClient(services, user.id, identity);
  const now = services.getNow();
  const account: CalendarAccount = {
    ...identity,
    calendars: mergeCalendars(storedAccount?.calendars ?? [], await client.listCalendars()),
    state: 'active',
    lastSyncAt: now,
    error: null,
    failureCount: 0,
    syncDueAt: now + SYNC_INTERVAL_MS,
  };
  const changes = await fetchChanges(services, user, account, client);

  if (credentials) {
    await saveSecret(services, user.id, account.id, credentials);
  }
  await commitWrites(services.firestore, user.id, [buildSetWrite('calendarAccounts', account)]);
  await reconcileEvents(services, user, account.id, changes);
  return account;
}

export async function connectOAuthAccount(
  services: SyncServices,
  user: User,
  connectionId: string,
): Promise<CalendarAccount> {
  const connection = await readConnection(services, user.id, connectionId);
  if (connection?.purpose !== 'calendar') {
    throw new HttpError(404, 'not_found', `Calendar connection ${connectionId} does not exist.`);
  }
  const {id, provider, externalAccountId, email} = connection;
  return connectAccount(services, user, {
    id,
    provider,
    externalAccountId,
    label: email,
    serverUrl: null,
  });
}

/** With `replacedAccountId`, the credentials replace those of that account. */
export async function connectCredentialsAccount(
  services: SyncServices,
  user: User,
  credentials: Credentials,
  replacedAccountId?: string,
): Promise<CalendarAccount> {
  const username = 'username' in credentials ? credentials.username : null;
  const provider = username === null ? 'ics' : 'caldav';
  // The address of a private feed is itself a secret, so only its hash and host are readable.
  const externalAccountId = deriveId(provider, credentials.url, username?.toLowerCase() ?? '');
  const storedAccount = (await listAccounts(services, user)).find(
    account =>
      account.provider === provider &&
      (account.id === replacedAccountId || account.externalAccountId === externalAccountId),
  );
  const identity: AccountIdentity = {
    id: storedAccount?.id ?? externalAccountId,
    provider,
    externalAccountId,
    label: username ?? (URL.canParse(credentials.url) ? new URL(credentials.url).hostname : ''),
    serverUrl: provider === 'caldav' ? credentials.url : null,
  };
  return connectAccount(services, user, identity, credentials);
}

/** The account record goes last, so that the owner can repeat an interrupted call. */
export async function disconnectAccount(
  services: SyncServices,
  user: User,
  accountId: string,
): Promise<void> {
  const {firestore} = services;
  // This also stops a sync that is running from adding events.
  if (
    !(await updateAccount(services, user.id, accountId, () => ({
      state: 'expired',
      syncDueAt: null,
    })))
  ) {
    return;
  }
  const events = await getCollectionRef(firestore, user.id, 'events')
    .where('calendarAccountId', '==', accountId)
    .select()
    .get();
  await reconcileEvents(
    services,
    user,
    accountId,
    events.docs.map(({id}): Change => ({type: 'release', id})),
  );
  await deleteConnection(services, user.id, accountId);
  await getManifestsRef(firestore, user.id).doc(accountId).delete();
  await commitWrites(firestore, user.id, [buildDeleteWrite('calendarAccounts', accountId)]);
}
