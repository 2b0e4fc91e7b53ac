import noop from 'lodash/noop';
import type {KeyValueStorage, Unsubscribe} from '../device/systemServices';
import type {Account, AuthService} from '../services/backend';
import {parseRow} from '../sync/persistedCache';
import {createSerialExecutor} from '../utils/serialExecutor';
import type {Session} from './openSession';

const LAST_ACCOUNT_KEY = 'lastAccount';

export type SessionState =
  | {status: 'loading' | 'signedOut'}
  | {status: 'failed'; retry: () => void}
  | {status: 'signedIn'; session: Session};

export interface SessionManager {
  getState(): SessionState;
  subscribe(listener: () => void): Unsubscribe;
}

/**
 * Keeps one session open for the account that is signed in. The state stays `loading` until
 * `languageLoaded` resolves, so that no screen shows in another language first.
 */
export function startSessionManager(
  storage: KeyValueStorage,
  auth: AuthService,
  languageLoaded: Promise<void>,
  openSession: (account: Account) => Promise<Session>,
): SessionManager {
  const listeners = new Set<() => void>();
  const runSerially = createSerialExecutor();
  let state: SessionState = {status: 'loading'};

  function setState(nextState: SessionState): void {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  async function switchAccount(account: Account | null): Promise<void> {
    await languageLoaded;
    const session = state.status === 'signedIn' ? state.session : null;
    if (session && session.services.account.id === account?.id) {
      return;
    }
    if (session) {
      // Neither a full disk nor a failed close may leave this account open for the next one.
      await storage.removeItem(LAST_ACCOUNT_KEY).catch(noop);
      await session.close().catch(noop);
    }
    await storage.setItem(LAST_ACCOUNT_KEY, JSON.stringify(account)).catch(noop);
    try {
      setState(
        account ? {status: 'signedIn', session: await openSession(account)} : {status: 'signedOut'},
      );
    } catch {
      setState({status: 'failed', retry: () => runSerially(() => switchAccount(account))});
    }
  }

  // Firebase Auth calls the network before it reports a stored user, so the last account opens first.
  runSerially(async () => {
    const lastAccount = parseRow<Account>(await storage.getItem(LAST_ACCOUNT_KEY));
    if (lastAccount?.id) {
      await switchAccount(lastAccount);
    }
  }).catch(noop);
  auth.subscribe(account => runSerially(() => switchAccount(account)));

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
