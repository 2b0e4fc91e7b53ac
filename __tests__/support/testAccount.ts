import {getAuth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {CollectionName} from '../../core/records/collections';
import {generateId} from '../../core/records/ids';
import type {Write} from '../../core/records/writes';
import {getLoopbackUrl, PORTS} from '../../dev/addresses';
import {connectAdminApp} from '../../dev/functions/adminApp';
import {
  commitWrites,
  getCollectionRef,
  queryRecords,
  readRecord,
} from '../../functions/src/platform/records';
import {buildSeedWrites, type RecordLists} from './factories';

const SIGN_IN_URL = `${getLoopbackUrl(PORTS.auth)}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;

/** Creates an Auth user without any record, and gives the test the server's access to its data. */
export async function createTestAccount(firestore: Firestore) {
  const email = `${generateId().toLowerCase()}@example.com`;
  const password = 'correct horse';
  const {uid: ownerId} = await getAuth(connectAdminApp()).createUser({
    email,
    password,
    displayName: 'Alex Rossi',
    emailVerified: true,
  });
  const response = await fetch(SIGN_IN_URL, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email, password, returnSecureToken: true}),
  });
  const {idToken} = (await response.json()) as {idToken: string};
  return {
    ownerId,
    email,
    password,
    idToken,
    commit: (writes: Write[]) => commitWrites(firestore, ownerId, writes),
    saveRecords: (records: RecordLists) =>
      commitWrites(firestore, ownerId, buildSeedWrites(records, ownerId)),
    readRecord: <Name extends CollectionName>(collection: Name, id: string) =>
      readRecord(firestore, ownerId, collection, id),
    listRecords: <Name extends CollectionName>(collection: Name) =>
      queryRecords(getCollectionRef(firestore, ownerId, collection)),
  };
}

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;
