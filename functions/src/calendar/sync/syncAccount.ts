import clamp from 'lodash/clamp';
import type {User} from '../../../../core/account/types';
import type {CalendarAccount, CalendarSummary} from '../../../../core/calendar/types';
import {buildSetWrite} from '../../../../core/records/writes';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../../core/time/durations';
import {getRecordRef, readRecord, stageWrites} from '../../platform/records';
import {CalendarError} from '../calendarError';
import type {CalendarClient} from '../clients/calendarClient';
import {createAccountClient} from '../clients/createClient';
import type {OccurrenceRange} from '../occurrences';
import type {SyncServices} from '../services';
import {type Change, listChanges} from './changes';
import {getManifestsRef, parseManifest} from './manifests';
import {reconcileEvents} from './reconcileEvents';
import {fetchSnapshot, type Snapshot, type SnapshotSource} from './snapshot';

export const SYNC_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_BACKOFF_MS = 4 * HOUR_MS;
const WINDOW_PAST_MS = 30 * DAY_MS;
const WINDOW_FUTURE_MS = 90 * DAY_MS;
const LOOKAHEAD_WINDOW_COUNT = 3;

/** Keeps the owner's selection. A calendar that appears after the first listing is not selected. */
export function mergeCalendars(
  storedCalendars: CalendarSummary[],
  listedCalendars: CalendarSummary[],
): CalendarSummary[] {
  if (listedCalendars.length === 0) {
    throw new CalendarError('calendar_not_found', 'The account has no calendars.');
  }
  if (storedCalendars.length === 0) {
    return listedCalendars;
  }
  return listedCalendars.map(calendar => ({
    ...calendar,
    isSelected: storedCalendars.some(({id, isSelected}) => isSelected && id === calendar.id),
  }));
}

/** An event that was postponed past the window looks cancelled, so this looks for it there. */
async function resolvePostponements(
  source: SnapshotSource,
  window: OccurrenceRange,
  changes: Change[],
): Promise<Change[]> {
  let resolvedChanges = changes;
  for (
    let index = 0;
    index < LOOKAHEAD_WINDOW_COUNT && resolvedChanges.some(({type}) => type === 'cancel');
    index++
  ) {
    const rangeStart = window.rangeEnd + index * WINDOW_FUTURE_MS;
    const snapshot: Snapshot = await fetchSnapshot(source, {
      ...window,
      rangeStart,
      rangeEnd: rangeStart + WINDOW_FUTURE_MS,
    });
    resolvedChanges = resolvedChanges.map(change => {
      const postponedEvent = change.type === 'cancel' && snapshot.get(change.id);
      return postponedEvent ? {type: 'upsert', ...postponedEvent} : change;
    });
  }
  return resolvedChanges;
}

/** Compares the selected calendars with the manifest. It writes nothing. */
export async function fetchChanges(
  {firestore, getNow}: SyncServices,
  user: User,
  account: CalendarAccount,
  client: CalendarClient,
): Promise<Change[]> {
  const now = getNow();
  const window = {
    rangeStart: now - WINDOW_PAST_MS,
    rangeEnd: now + WINDOW_FUTURE_MS,
    timeZone: user.timezone,
  };
  const calendarIds = account.calendars.filter(({isSelected}) => isSelected).map(({id}) => id);
  const source = {client, calendarIds, ownerEmails: [user.email, account.label]};
  // Read before the fetch, so that an event which a concurrent sync adds cannot look cancelled.
  const manifest = parseManifest(await getManifestsRef(firestore, user.id).doc(account.id).get());
  const snapshot = await fetchSnapshot(source, window);
  // Many feeds drop an event once it is over.
  const completeRange = account.provider === 'ics' ? {...window, rangeStart: now - DAY_MS} : window;
  return resolvePostponements(
    source,
    window,
    listChanges(manifest, snapshot, calendarIds, completeRange),
  );
}

/** Resolves to the updated account, or to undefined when it does not exist. */
export function updateAccount(
  {firestore}: SyncServices,
  ownerId: string,
  accountId: string,
  getFields: (account: CalendarAccount) => Partial<CalendarAccount>,
): Promise<CalendarAccount | undefined> {
  return firestore.runTransaction(async transaction => {
    const account = (
      await transaction.get(getRecordRef(firestore, ownerId, 'calendarAccounts', accountId))
    ).data();
    if (!account) {
      return undefined;
    }
    const nextAccount = {...account, ...getFields(account)};
    await stageWrites(firestore, transaction, ownerId, [
      buildSetWrite('calendarAccounts', nextAccount),
    ]);
    return nextAccount;
  });
}

function getFailureFields(
  {failureCount}: CalendarAccount,
  error: CalendarError,
  now: number,
): Partial<CalendarAccount> {
  const fields = {error: error.code, failureCount: failureCount + 1};
  if (error.code === 'calendar_unauthorized') {
    return {...fields, state: 'expired', syncDueAt: null};
  }
  const backoffMs = Math.min(SYNC_INTERVAL_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return {...fields, syncDueAt: now + clamp(error.retryAfterMs, backoffMs, DAY_MS)};
}

/** Stores a provider's failure on the account, and resolves to the account after the sync. */
export async function syncAccount(
  services: SyncServices,
  ownerId: string,
  accountId: string,
): Promise<CalendarAccount | undefined> {
  const [user, account] = await Promise.all([
    readRecord(services.firestore, ownerId, 'users', ownerId),
    readRecord(services.firestore, ownerId, 'calendarAccounts', accountId),
  ]);
  if (!user || account?.state !== 'active') {
    return account;
  }
  const now = services.getNow();
  try {
    const client = await createAccountClient(services, ownerId, account);
    const listedCalendars = await client.listCalendars();
    const calendars = mergeCalendars(account.calendars, listedCalendars);
    await reconcileEvents(
      services,
      user,
      accountId,
      await fetchChanges(services, user, {...account, calendars}, client),
    );
    return await updateAccount(services, ownerId, accountId, storedAccount => ({
      calendars: mergeCalendars(storedAccount.calendars, listedCalendars),
      lastSyncAt: now,
      error: null,
      failureCount: 0,
      syncDueAt: Math.min(storedAccount.syncDueAt ?? Infinity, now + SYNC_INTERVAL_MS),
    }));
  } catch (error) {
    if (!(error instanceof CalendarError)) {
      throw error;
    }
    return updateAccount(services, ownerId, accountId, storedAccount =>
      getFailureFields(storedAccount, error, now),
    );
  }
}
