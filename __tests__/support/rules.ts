import {readFileSync} from 'node:fs';
import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import {getCollectionPath, getRecordPath} from '../../core/records/collections';
import {generateId} from '../../core/records/ids';
import {HOST, PORTS} from '../../dev/addresses';
import {OWNER_ID} from './factories';

let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${generateId().toLowerCase()}`,
    firestore: {host: HOST, port: PORTS.firestore, rules: readFileSync('firestore.rules', 'utf8')},
  });
});
afterEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

async function getOutcome(request: Promise<unknown>) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') {
      return 'denied';
    }
    throw error;
  }
}

/** Each method resolves to 'allowed' or 'denied'. A null `uid` is an anonymous caller. */
export function connectAs(uid: string | null, claims: object = {email: 'alex@example.com'}) {
  const firestore = (
    uid ? environment.authenticatedContext(uid, claims) : environment.unauthenticatedContext()
  ).firestore();
  return {
    get: (path: string) => getOutcome(getDoc(doc(firestore, path))),
    list: (path: string) => getOutcome(getDocs(collection(firestore, path))),
    queryById: (path: string, id: string) =>
      getOutcome(getDocs(query(collection(firestore, path), where('id', '==', id)))),
    set: (path: string, data: object) =>
      getOutcome(setDoc(doc(firestore, path), {updatedAt: serverTimestamp(), ...data})),
    update: (path: string, data: object) =>
      getOutcome(updateDoc(doc(firestore, path), {updatedAt: serverTimestamp(), ...data})),
    delete: (path: string) => getOutcome(deleteDoc(doc(firestore, path))),
  };
}

export function storeAsServer(path: string, data: object) {
  return environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), path), data),
  );
}

type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';
const OPERATIONS: Operation[] = ['get', 'list', 'create', 'update', 'delete'];

interface CollectionRules {
  /** A valid record. */
  record: {id: string};
  /** What the owner may do; by default, everything. */
  ownerOperations?: Operation[];
  /** A change that the owner may make. */
  validUpdate?: object;
  /** Server-only fields and invalid values, each refused at creation and in an update. */
  refusedFields?: Record<string, unknown>;
}

/** Declares the tests of one collection for the owner, another user and an anonymous caller. */
export function describeCollectionRules(
  name: string,
  {record, ownerOperations = OPERATIONS, validUpdate = {}, refusedFields = {}}: CollectionRules,
) {
  const path = getRecordPath(OWNER_ID, name, record.id);

  async function attemptOperation(uid: string | null, operation: Operation, fields: object = {}) {
    const client = connectAs(uid);
    if (operation === 'create') {
      return client.set(path, {...record, ...fields});
    }
    await storeAsServer(path, record);
    if (operation === 'list') {
      return client.list(name === 'users' ? name : getCollectionPath(OWNER_ID, name));
    }
    return client[operation](path, {...validUpdate, ...fields});
  }

  describe(`${name} rules`, () => {
    describe.each(OPERATIONS)('%s', operation => {
      const ownerOutcome = ownerOperations.includes(operation) ? 'allowed' : 'denied';

      test.each([
        [ownerOutcome, 'the owner', OWNER_ID],
        ['denied', 'another user', 'other'],
        ['denied', 'an anonymous caller', null],
      ])('is %s for %s', async (expectedOutcome, _caller, uid) => {
        expect(await attemptOperation(uid, operation)).toBe(expectedOutcome);
      });
    });

    describe.each(['create', 'update'])('%s by the owner', operation => {
      test.each(Object.entries({unknownField: 1, updatedAt: 1, ...refusedFields}))(
        'is denied with a refused %s',
        async (field, value) => {
          expect(await attemptOperation(OWNER_ID, operation, {[field]: value})).toBe('denied');
        },
      );
    });
  });
}

/** Declares the tests of a document that no client, not even its owner, may read or write. */
export function describeServerOnlyPath(path: string) {
  test.each(['get', 'set', 'delete'])(`%s of ${path} is denied for the owner`, async operation => {
    expect(await connectAs(OWNER_ID)[operation](path, {ownerId: OWNER_ID})).toBe('denied');
  });
}
