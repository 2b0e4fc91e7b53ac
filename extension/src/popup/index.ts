import {type ColorName, GRADIENTS, PALETTES, RADII, SPACING} from '../../../core/design/tokens';
import {resolveLanguage} from '../../../core/i18n/languages';
import type {BackgroundRequest, CaptureOutcome, PairingOutcome} from '../messages';
import {createFailureView, createSavedView, createSavingView} from './captureViews';
import {createPairingView} from './pairingView';

/** An outcome that needs no request arrives sooner, so "Saving" does not flash before it. */
const SAVING_VIEW_DELAY_MS = 120;

function defineTokenVariables(): void {
  const {style} = document.documentElement;
  for (const name of Object.keys(PALETTES.dark) as ColorName[]) {
    style.setProperty(`--${name}`, `light-dark(${PALETTES.light[name]}, ${PALETTES.dark[name]})`);
  }
  Object.entries(RADII).forEach(([name, size]) =>
    style.setProperty(`--radius-${name}`, `${size}px`),
  );
  Object.entries(SPACING).forEach(([name, size]) =>
    style.setProperty(`--space-${name}`, `${size}px`),
  );
  style.setProperty('--brand', `linear-gradient(135deg, ${GRADIENTS.brand.join(', ')})`);
}

function showView(elements: HTMLElement[]): void {
  document.querySelector('main')?.replaceChildren(...elements);
}

function requestPairing(code: string): Promise<PairingOutcome> {
  return chrome.runtime
    .sendMessage<BackgroundRequest, PairingOutcome>({type: 'pair', code})
    .catch(() => 'failed');
}

async function requestCapture(): Promise<CaptureOutcome> {
  const [{id: tabId = chrome.tabs.TAB_ID_NONE, url = ''}] = await chrome.tabs.query({
    active: true,
    currentWindow: true,
  });
  return chrome.runtime.sendMessage<BackgroundRequest, CaptureOutcome>({
    type: 'capture',
    tabId,
    url,
  });
}

function createOutcomeView(outcome: CaptureOutcome): HTMLElement[] {
  switch (outcome.status) {
    case 'saved':
      return createSavedView(outcome.capture, outcome.result);
    case 'unpaired':
    case 'unlinked':
      return createPairingView(outcome.status, requestPairing, captureActiveTab);
    default:
      return createFailureView(outcome.status, captureActiveTab);
  }
}

async function captureActiveTab(): Promise<void> {
  const timer = setTimeout(() => showView(createSavingView()), SAVING_VIEW_DELAY_MS);
  const outcome = await requestCapture().catch((): CaptureOutcome => ({status: 'failed'}));
  clearTimeout(timer);
  showView(createOutcomeView(outcome));
}

document.documentElement.lang = resolveLanguage(navigator.language);
defineTokenVariables();
captureActiveTab();
