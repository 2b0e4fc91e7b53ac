import type {CaptureResult, ProfileCapture} from '../../core/integrations/types';

export type PairingOutcome = 'paired' | 'invalid_code' | 'too_many_attempts' | 'offline' | 'failed';

export type CaptureFailure = 'notProfile' | 'unrecognized' | 'offline' | 'failed';

export type CaptureOutcome =
  | {status: 'saved'; capture: ProfileCapture; result: CaptureResult}
  | {status: 'unpaired' | 'unlinked' | CaptureFailure};

/** The popup's requests. The background script does the work, so it outlasts a closed popup. */
export type BackgroundRequest =
  {type: 'pair'; code: string} | {type: 'capture'; tabId: number; url: string};
