import type {Tone} from '../../../../core/design/tokens';
import type {FollowUpOutcome} from '../../../../core/eventMode/types';

export const OUTCOME_TONES: Record<FollowUpOutcome, Tone> = {
  ping: 'success',
  task: 'warning',
  skipped: 'secondary',
};
