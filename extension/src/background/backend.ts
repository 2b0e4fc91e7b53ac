import {FirebaseError, initializeApp} from 'firebase/app';
import {type Auth, indexedDBLocalPersistence, initializeAuth} from 'firebase/auth/web-extension';

/** Chrome stops a service worker whose request takes more than 30 seconds. */
const REQUEST_TIMEOUT_MS = 25_000;

export interface Backend {
  auth: Auth;
  apiUrl: string;
}

class ApiError extends Error {
  constructor(readonly code: string) {
    super(`The request failed with code "${code}".`);
  }
}

export function createExtensionAuth(apiKey: string): Auth {
  return initializeAuth(initializeApp({apiKey}), {persistence: indexedDBLocalPersistence});
}

export async function postJson<Result>(
  {auth, apiUrl}: Backend,
  path: string,
  body: object,
): Promise<Result> {
  const idToken = await auth.currentUser?.getIdToken();
  const response = await fetch(apiUrl + path, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && {Authorization: `Bearer ${idToken}`}),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => {
    throw new ApiError('network');
  });
  const result = await response.json();
  if (!response.ok) {
    throw new ApiError(result.code);
  }
  return result;
}

/** Returns the code of a function's or Firebase Authentication's error, and '' for any other. */
export function getErrorCode(error: unknown): string {
  return error instanceof ApiError || error instanceof FirebaseError ? error.code : '';
}
