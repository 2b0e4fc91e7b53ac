import type {ParseKeys} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

const ERROR_KEYS: Partial<Record<string, ParseKeys>> = {
  'auth/invalid-credential': 'auth.errors.invalidCredentials',
  'auth/wrong-password': 'auth.errors.invalidCredentials',
  'auth/user-not-found': 'auth.errors.invalidCredentials',
  'auth/invalid-email': 'validation.email',
  'auth/email-already-in-use': 'auth.errors.emailInUse',
  'auth/account-exists-with-different-credential': 'auth.errors.otherProvider',
  'auth/weak-password': 'auth.errors.weakPassword',
  'auth/password-does-not-meet-requirements': 'auth.errors.weakPassword',
  'auth/user-disabled': 'auth.errors.disabled',
  'auth/too-many-requests': 'auth.errors.tooManyRequests',
  'auth/network-request-failed': 'common.networkError',
  network: 'common.networkError',
  rate_limited: 'common.rateLimited',
};

/** For a signed-in owner, who has entered no email address. */
export const REAUTHENTICATION_ERROR_KEYS: typeof ERROR_KEYS = {
  ...ERROR_KEYS,
  'auth/invalid-credential': 'auth.errors.wrongPassword',
  'auth/wrong-password': 'auth.errors.wrongPassword',
  'auth/user-mismatch': 'auth.errors.otherAccount',
};

export interface AuthRequest {
  /** The `name` of the request in progress. */
  pendingName: string | null;
  errorText: string | null;
  runRequest: (name: string, request: () => Promise<void>) => Promise<void>;
}

/** Runs one authentication request at a time, and explains its failure. */
export function useAuthRequest(errorKeys: typeof ERROR_KEYS = ERROR_KEYS): AuthRequest {
  const {t} = useTranslation();
  const [pendingName, setPendingName] = useState<string | null>(null);
  const [errorKey, setErrorKey] = useState<ParseKeys | null>(null);

  async function runRequest(name: string, request: () => Promise<void>): Promise<void> {
    if (pendingName) {
      return;
    }
    setPendingName(name);
    setErrorKey(null);
    try {
      await request();
    } catch (error) {
      setErrorKey(errorKeys[(error as {code: string}).code] ?? 'common.serverError');
    } finally {
      setPendingName(null);
    }
  }

  return {pendingName, errorText: errorKey && t(errorKey), runRequest};
}
