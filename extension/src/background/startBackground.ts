import {signInWithCustomToken, signOut} from 'firebase/auth/web-extension';
import {parseProfileUrl} from '../../../core/integrations/profiles';
import type {CaptureResult} from '../../../core/integrations/types';
import type {PageCapture} from '../content/types';
import type {BackgroundRequest, CaptureOutcome, PairingOutcome} from '../messages';
import {type Backend, getErrorCode, postJson} from './backend';

const NETWORK_ERROR_CODES = ['network', 'auth/network-request-failed'];
const UNLINKED_ERROR_CODES = ['unlinked', 'auth/user-token-expired', 'auth/user-disabled'];

function classifyFailure(error: unknown): 'offline' | 'failed' {
  return NETWORK_ERROR_CODES.includes(getErrorCode(error)) ? 'offline' : 'failed';
}

async function pairBrowser(backend: Backend, code: string): Promise<PairingOutcome> {
  const browserName = chrome.runtime.getURL('').startsWith('moz-') ? 'Firefox' : 'Chrome';
  try {
    const {customToken} = await postJson<{customToken: string}>(backend, '/extension/pair', {
      code,
      browserName,
    });
    await signInWithCustomToken(backend.auth, customToken);
    return 'paired';
  } catch (error) {
    const errorCode = getErrorCode(error);
    return errorCode === 'invalid_code' || errorCode === 'too_many_attempts'
      ? errorCode
      : classifyFailure(error);
  }
}

async function readTab(tabId: number): Promise<PageCapture | null> {
  const target = {tabId};
  await chrome.scripting.executeScript({target, files: ['content.js']});
  const [{result}] = await chrome.scripting.executeScript({
    target,
    func: () => globalThis.captureAfterwordProfile(),
  });
  return result ?? null;
}

async function captureTab(backend: Backend, tabId: number, url: string): Promise<CaptureOutcome> {
  await backend.auth.authStateReady();
  if (!backend.auth.currentUser) {
    return {status: 'unpaired'};
  }
  const profileUrl = parseProfileUrl(url);
  if (!profileUrl) {
    return {status: 'notProfile'};
  }
  try {
    const page = await readTab(tabId);
    if (!page) {
      return {status: 'unrecognized'};
    }
    const capture = {...page, profileUrl};
    const result = await postJson<CaptureResult>(backend, '/extension/profiles', capture);
    return {status: 'saved', capture, result};
  } catch (error) {
    if (UNLINKED_ERROR_CODES.includes(getErrorCode(error))) {
      await signOut(backend.auth);
      return {status: 'unlinked'};
    }
    return {status: classifyFailure(error)};
  }
}

export function startBackground(backend: Backend): void {
  chrome.runtime.onMessage.addListener((request: BackgroundRequest, _sender, sendResponse) => {
    const outcome =
      request.type === 'pair'
        ? pairBrowser(backend, request.code)
        : captureTab(backend, request.tabId, request.url);
    outcome.then(sendResponse);
    // Keeps the message channel open for the asynchronous response.
    return true;
  });
}
