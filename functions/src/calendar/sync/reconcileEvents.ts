import type {Firestore, Transaction} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import type {User} from '../../../../core/account/types';
import {createEvent, hasOwnerContent} from '../../../../core/calendar/events';
import {
  buildEventDeletionWrites,
  buildEventUpdateWrites,
} from '../../../../core/calendar/eventWrites';
import type {CalendarAccount, CalendarEvent} from '../../../../core/calendar/types';
import {buildSetWrite, type Write} from '../../../../core/records/writes';
import type {PlatformServices} from '../../platform/featureModule';
import {getCollectionRef, getRecordRef, stageWrites} from '../../platform/records';
import {MAX_FILTER_VALUE_COUNT} from '../attendeeContacts';
import type {Change, RemovalType} from './changes';
import {getManifestsRef, type Manifest, parseManifest, serializeManifest} from './manifests';
import {type FetchedEvent, isBetterCopy} from './snapshot';

/** Keeps a commit of events with many attendees below Firestore's 10 MiB. */
const CHANGES_PER_TRANSACTION = 200;

interface ReconciliationState {
  user: User;
  accountId: string;
  now: number;
  /** All of the owner's accounts and their manifests, by account id. */
  accounts: Record<string, CalendarAccount>;
  manifests: Record<string, Manifest>;
  /** The removed events that an interaction links to. */
  linkedEventIds: Set<string>;
}

/** Of the accounts that hold a meeting, one writes it. An ICS feed can lag, so it yields. */
function isWrittenByOtherAccount(
  {accountId, accounts, manifests}: ReconciliationState,
  storedEvent: CalendarEvent,
  {id, fields}: FetchedEvent,
): boolean {
  const writer = accounts[storedEvent.calendarAccountId ?? ''];
  if (
    !writer ||
    writer.id === accountId ||
    writer.state === 'expired' ||
    !manifests[writer.id][id]
  ) {
    return false;
  }
  const replacesFeed = writer.provider === 'ics' && accounts[accountId].provider !== 'ics';
  return !replacesFeed && !isBetterCopy(fields, storedEvent);
}

function upsertEvent(
  state: ReconciliationState,
  fetchedEvent: FetchedEvent,
  storedEvent?: CalendarEvent,
): Write[] {
  const {user, accountId, now, manifests} = state;
  const {id, externalId, entry} = fetchedEvent;
  const fields = {
    ...fetchedEvent.fields,
    externalId,
    calendarAccountId: accountId,
    timeZone: user.timezone,
  };
  manifests[accountId][id] = entry;
  if (!storedEvent) {
    return [buildSetWrite('events', createEvent({id, ownerId: user.id, ...fields}, now))];
  }
  return isWrittenByOtherAccount(state, storedEvent, fetchedEvent)
    ? []
    : buildEventUpdateWrites(storedEvent, fields, now);
}

function removeEvent(
  {accountId, now, accounts, manifests, linkedEventIds}: ReconciliationState,
  {type, id}: {type: RemovalType; id: string},
  storedEvent?: CalendarEvent,
): Write[] {
  delete manifests[accountId][id];
  if (type === 'untrack' || storedEvent?.calendarAccountId !== accountId) {
    return [];
  }
  const otherHolders = Object.values(accounts).filter(account => manifests[account.id][id]);
  // An invalid hash makes each of them reconcile its own copy at its next sync.
  otherHolders.forEach(holder => (manifests[holder.id][id].hash = ''));
  const nextWriter = otherHolders.find(holder => holder.state === 'active');
  if (nextWriter) {
    return buildEventUpdateWrites(storedEvent, {calendarAccountId: nextWriter.id}, now);
  }
  if (!hasOwnerContent(storedEvent) && !linkedEventIds.has(id)) {
    return buildEventDeletionWrites(storedEvent, now);
  }
  return buildEventUpdateWrites(
    storedEvent,
    type === 'cancel' ? {status: 'cancelled'} : {calendarAccountId: null},
    now,
  );
}

async function readLinkedEventIds(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
  changes: Change[],
): Promise<Set<string>> {
  const removedIds = changes
    .filter(({type}) => type === 'cancel' || type === 'release')
    .map(({id}) => id);
  const results = await Promise.all(
    chunk(removedIds, MAX_FILTER_VALUE_COUNT).map(ids =>
      transaction.get(
        getCollectionRef(firestore, ownerId, 'interactions')
          .where('eventId', 'in', ids)
          .select('eventId'),
      ),
    ),
  );
  return new Set(results.flatMap(({docs}) => docs.map(document => document.get('eventId'))));
}

/**
 * Applies one account's `changes` to the owner's events. Each transaction also updates the
 * manifests, so an interrupted or concurrent sync leaves the two consistent.
 */
export async function reconcileEvents(
  {firestore, getNow}: PlatformServices,
  user: User,
  accountId: string,
  changes: Change[],
): Promise<void> {
  const manifestsRef = getManifestsRef(firestore, user.id);

  async function stageChanges(transaction: Transaction, batch: Change[]): Promise<void> {
    const [accountDocuments, manifestDocuments, eventDocuments, linkedEventIds] = await Promise.all(
      [
        transaction.get(getCollectionRef(firestore, user.id, 'calendarAccounts')),
        transaction.get(manifestsRef),
        transaction.getAll(...batch.map(({id}) => getRecordRef(firestore, user.id, 'events', id))),
        readLinkedEventIds(firestore, transaction, user.id, batch),
      ],
    );
    const accounts = keyBy(
      accountDocuments.docs.map(document => document.data()),
      'id',
    );
    const isAdding = batch.some(({type}) => type === 'upsert');
    // The owner has disconnected the account during this sync.
    if (!accounts[accountId] || (isAdding && accounts[accountId].state !== 'active')) {
      return;
    }
    const storedManifests = keyBy(manifestDocuments.docs, 'id');
    const manifests = Object.fromEntries(
      Object.keys(accounts).map(id => [id, parseManifest(storedManifests[id])]),
    );
    const state = {user, accountId, now: getNow(), accounts, manifests, linkedEventIds};

    const writes = batch.flatMap((change, index) =>
      change.type === 'upsert'
        ? upsertEvent(state, change, eventDocuments[index].data())
        : removeEvent(state, change, eventDocuments[index].data()),
    );
    await stageWrites(firestore, transaction, user.id, writes);
    for (const [id, manifest] of Object.entries(manifests)) {
      const data = serializeManifest(manifest);
      if (data.entries !== storedManifests[id]?.get('entries')) {
        transaction.set(manifestsRef.doc(id), data);
      }
    }
  }

  for (const batch of chunk(changes, CHANGES_PER_TRANSACTION)) {
    await firestore.runTransaction(transaction => stageChanges(transaction, batch));
  }
}
