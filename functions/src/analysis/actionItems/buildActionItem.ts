import truncate from 'lodash/truncate';
import upperFirst from 'lodash/upperFirst';
import type {TaskAssignee} from '../../../../core/tasks/types';
import type {ActionKind} from '../languages/types';
import type {ActionItem, AnalysisSegment} from '../types';
import type {ActionMention} from './findMentions';

const MAX_TITLE_LENGTH = 80;
const OTHER_PARTY = {owner: 'contact', contact: 'owner'} as const;

export interface Parties {
  segments: AnalysisSegment[];
  speakerCount: number;
  contactName?: string;
}

/** Until the owner names the speakers, the first unnamed one is taken to be the owner. */
function getSpeakerRole(segments: AnalysisSegment[], segmentIndex: number): TaskAssignee {
  const {speaker, speakerRole} = segments[segmentIndex];
  const ownerSegment =
    segments.find(segment => segment.speakerRole === 'owner') ??
    segments.find(segment => !segment.speakerRole);
  return speakerRole ?? (speaker === ownerSegment?.speaker ? 'owner' : 'contact');
}

function getAssignee(
  kind: ActionKind,
  speakerRole: TaskAssignee,
  speakerCount: number,
): TaskAssignee {
  if (kind === 'assignment') {
    return 'contact';
  }
  const isForListener =
    kind === 'request' || kind === 'delegation' || (kind === 'command' && speakerCount > 1);
  return isForListener ? OTHER_PARTY[speakerRole] : speakerRole;
}

function formatTitle(
  {title, sentence: {language}}: ActionMention,
  speakerRole: TaskAssignee,
  contactName?: string,
): string {
  const partyNames = language.grammar?.actions.partyNames;
  const names = {owner: partyNames?.owner, contact: contactName ?? partyNames?.contact};
  const fullTitle = title.replace(
    /\{(speaker|listener)\}/g,
    (_placeholder, party) =>
      names[party === 'speaker' ? speakerRole : OTHER_PARTY[speakerRole]] ?? '',
  );
  return upperFirst(truncate(fullTitle, {length: MAX_TITLE_LENGTH, separator: ' ', omission: '…'}));
}

export function buildActionItem(
  mention: ActionMention,
  {segments, speakerCount, contactName}: Parties,
): ActionItem {
  const {quote, segmentIndex} = mention.sentence;
  const speakerRole = getSpeakerRole(segments, segmentIndex);
  return {
    title: formatTitle(mention, speakerRole, contactName),
    dueAt: mention.deadline?.dueAt ?? null,
    hasDueTime: mention.deadline?.hasDueTime ?? false,
    priority: mention.priority,
    assignee: getAssignee(mention.kind, speakerRole, speakerCount),
    quote,
    segmentIndex,
  };
}
