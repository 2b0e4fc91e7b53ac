import type {TaskAssignee} from '../../../../core/tasks/types';
import type {ActionKind} from '../languages/types';
import type {AnalysisSegment} from '../types';

export const OTHER_PARTY = {owner: 'contact', contact: 'owner'} as const;

export interface Parties {
  /** By segment index. */
  speakerRoles: TaskAssignee[];
  speakerCount: number;
}

/** Until the owner names the speakers, the first unnamed one is taken to be the owner. */
export function identifyParties(segments: AnalysisSegment[]): Parties {
  const ownerSegment =
    segments.find(({speakerRole}) => speakerRole === 'owner') ??
    segments.find(({speakerRole}) => !speakerRole);
  // A recognizer labels the same people `A2` and `B2` in the second audio segment.
  const speakers = segments.map(({speaker}) => speaker.replace(/(?<=^[A-Z])\d+$/, ''));
  return {
    speakerRoles: segments.map(
      ({speaker, speakerRole}) =>
        speakerRole ?? (speaker === ownerSegment?.speaker ? 'owner' : 'contact'),
    ),
    speakerCount: new Set(speakers).size,
  };
}

/** Returns who owes an action of `kind` that was said in the segment at `segmentIndex`. */
export function getAssignee(
  kind: ActionKind,
  segmentIndex: number,
  {speakerRoles, speakerCount}: Parties,
): TaskAssignee {
  if (kind === 'assignment') {
    return 'contact';
  }
  const speakerRole = speakerRoles[segmentIndex];
  const isForListener =
    kind === 'request' || kind === 'delegation' || (kind === 'command' && speakerCount > 1);
  return isForListener ? OTHER_PARTY[speakerRole] : speakerRole;
}
