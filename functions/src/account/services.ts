import type {Settings} from '../platform/settings';
import {type AppleAuthClient, createAppleAuthClient} from './appleAuthClient';

export interface AccountServices {
  /** The address at which card viewers reach the `afterword-api` function. */
  publicUrl: string;
  /** Null without the Sign in with Apple settings. */
  appleAuthClient: AppleAuthClient | null;
}

export function createAccountServices(
  settings: Settings,
  appleBaseUrl: string = 'https://appleid.apple.com',
): AccountServices {
  const {
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
  } = settings;
  return {
    publicUrl:
      settings.PUBLIC_URL?.replace(/\/$/, '') ||
      `https://us-central1-${settings.GCLOUD_PROJECT}.cloudfunctions.net/afterword-api`,
    appleAuthClient:
      clientId && teamId && keyId && privateKey
        ? createAppleAuthClient({baseUrl: appleBaseUrl, clientId, teamId, keyId, privateKey})
        : null,
  };
}
