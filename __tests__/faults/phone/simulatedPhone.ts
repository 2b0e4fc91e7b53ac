import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';
import {requireSignedInUser} from '../../../app/services/firebaseAuth';
import {openSession, type Session} from '../../../app/session/openSession';
import {type SessionManager, startSessionManager} from '../../../app/session/sessionManager';
import {startImportQueue} from '../../../app/sync/importQueue';
import {MINUTE_MS, SECOND_MS} from '../../../core/time/durations';
import {createFakeStorage} from '../../../dev/device/fakeStorage';
import {createFakeDevice} from '../../support/fakeDevice';
import {AppProcess, FaultSchedule} from './appProcess';
import type {FakeServer} from './fakeServer';
import {createFaultyConnection} from './faultyConnection';
import {createFaultyDevice} from './faultyDevice';
import {sleep} from './virtualTime';

/** Firebase Auth calls the network before it reports the stored user. */
const AUTH_LATENCY_MS = 3 * SECOND_MS;
/** Outlasts the longest fault and several of the longest backoffs. */
const SETTLING_DURATION_MS = 10 * MINUTE_MS;
const QUEUE_ROW_KEY = /\/(operations|recordingDrafts|importJobs)\//;

/** Runs the production session on a device and a connection that fail as `faults` prescribes. */
export class SimulatedPhone {
  readonly faults = new FaultSchedule();
  readonly rows = new Map<string, string>();
  readonly files = new Map<string, File>();
  readonly device = {...createFakeDevice(this.files), storage: createFakeStorage(this.rows)};
  /** The account id of each session that has been opened, in order. */
  readonly openedAccountIds: string[] = [];
  readonly toastTexts: string[] = [];
  appProcess: AppProcess;
  private sessions: SessionManager;
  private readonly auth = {authStateReady: noop, currentUser: null};
  private reportAccount = noop;

  /** Starts signed in to the account of the first of `servers`. */
  constructor(private readonly servers: FakeServer[]) {
    this.auth.currentUser = {uid: servers[0].ownerId};
    this.faults.changeListeners.add(() => {
      if (this.faults.isActive('kill')) {
        this.appProcess.isAlive = false;
        this.device.audioRecorder.stop();
      } else if (!this.appProcess.isAlive) {
        this.launchApp();
      }
    });
    this.launchApp();
  }

  get server() {
    return this.servers.find(({ownerId}) => ownerId === this.auth.currentUser?.uid);
  }

  /** Signs out as a revoked token does, which keeps the account's data on the phone. */
  async switchAccount(ownerId: string) {
    this.setUser(null);
    await this.waitForState('signedOut');
    this.setUser({uid: ownerId});
  }

  async waitForSession(): Promise<Session> {
    return (await this.waitForState('signedIn')).session;
  }

  isSessionOpen(session: Session) {
    return this.sessions.getState().session === session;
  }

  /** Resolves when `action` has settled or the app has been killed. */
  async runAction(action: (session: Session) => Promise<unknown>) {
    const session = await this.waitForSession();
    const {appProcess} = this;
    await new Promise((resolve, reject) => {
      this.faults.changeListeners.add(() => appProcess.isAlive || resolve());
      action(session).then(resolve, reject);
    });
  }

  /** Lets the faults end, then asserts that no work is stuck and that the phone shows the server's records. */
  async expectSettled() {
    await sleep(SECOND_MS);
    this.faults.schedule([]);
    await sleep(SETTLING_DURATION_MS);
    const {sync, uploads} = (await this.waitForSession()).store.getState();
    const {server} = this;

    expect([
      ...sync.operations,
      ...uploads.ids,
      ...[...this.rows.keys()].filter(
        key => key.startsWith(server.ownerId) && QUEUE_ROW_KEY.test(key),
      ),
      ...[...this.files.keys()].filter(path =>
        path.startsWith(`documents/accounts/${server.ownerId}`),
      ),
      ...server.listRecords('interactions').filter(({status}) => status !== 'queued'),
      ...server.listRecords('imports').filter(({status}) => status !== 'done'),
    ]).toEqual([]);
    expect(sync.records).toEqual(
      mapValues(sync.records, (_records, name) => keyBy(server.listRecords(name), 'id')),
    );
  }

  private setUser(user: {uid: string} | null) {
    this.auth.currentUser = user;
    this.reportAccount();
  }

  private async waitForState(status: string) {
    for (
      let delayMs = 5;
      !this.appProcess.isAlive || this.sessions.getState().status !== status;
      delayMs += 5
    ) {
      await sleep(delayMs);
    }
    return this.sessions.getState();
  }

  private launchApp() {
    const appProcess = (this.appProcess = new AppProcess(this.faults));
    const device = createFaultyDevice(this.device, appProcess);
    const messages = {t: key => key, showToast: ({text}) => this.toastTexts.push(text)};
    const auth = {
      subscribe: listener => {
        this.reportAccount = () =>
          listener(this.auth.currentUser && {id: this.auth.currentUser.uid, email: '', name: ''});
        setTimeout(this.reportAccount, AUTH_LATENCY_MS);
      },
    };
    const connectAccount = (id: string) =>
      createFaultyConnection(
        this.servers.find(({ownerId}) => ownerId === id),
        appProcess,
        () => requireSignedInUser(this.auth, id),
      );

    this.sessions = startSessionManager(device.storage, auth, Promise.resolve(), async account => {
      this.openedAccountIds.push(account.id);
      const session = await openSession(account, device, {auth, connectAccount}, messages);
      const stopImportQueue = startImportQueue(session.store);
      return {...session, close: () => session.close().finally(stopImportQueue)};
    });
  }
}
