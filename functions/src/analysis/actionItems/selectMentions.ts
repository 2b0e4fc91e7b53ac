import sortBy from 'lodash/sortBy';
import type {ActionKind} from '../languages/types';
import type {ActionMention} from './findMentions';

const MAX_ITEM_COUNT = 25;
const MAX_MENTION_COUNT = 300;
/** How many segments back "I'll send it tomorrow" can refer. */
const MAX_REFERENCE_DISTANCE = 2;
/** People agree on next steps in this last part of a conversation. */
const CLOSING_POSITION = 0.85;
const LONG_CONVERSATION_WORD_COUNT = 600;

const KIND_CONFIDENCES: Record<ActionKind, number> = {
  reminder: 4,
  promise: 2,
  request: 2,
  delegation: 2,
  assignment: 2,
  plan: 1,
  command: 0,
};

export interface ConversationSize {
  wordCount: number;
  speakerCount: number;
}

function computeConfidence({
  kind,
  deadline,
  hasTaskWord,
  sentence,
  objectStems,
}: ActionMention): number {
  return (
    KIND_CONFIDENCES[kind] +
    (deadline ? 2 : 0) +
    (hasTaskWord ? 1 : 0) +
    (sentence.position >= CLOSING_POSITION ? 2 : 0) -
    (objectStems.length === 0 ? 1 : 0)
  );
}

/** In a long discussion, and more so in a group, most of "we need to" and "I'll" is thinking aloud. */
function getMinConfidence({wordCount, speakerCount}: ConversationSize): number {
  if (wordCount < LONG_CONVERSATION_WORD_COUNT) {
    return 0;
  }
  return speakerCount > 2 ? 4 : 2;
}

function hasSameVerb(earlier: ActionMention, later: ActionMention): boolean {
  const sendingVerbs = later.sentence.language.grammar?.actions.sendingVerbs;
  return (
    earlier.verb === later.verb ||
    [earlier, later].every(({verb}) => sendingVerbs?.matchesWhole(verb))
  );
}

function isSameAction(earlier: ActionMention, later: ActionMention): boolean {
  const isAnswer = earlier.kind === 'request' && later.kind === 'promise';
  const isRestated = isAnswer || hasSameVerb(earlier, later);
  if (later.objectStems.length === 0) {
    const distance = later.sentence.segmentIndex - earlier.sentence.segmentIndex;
    const isNextStep = earlier.sentence === later.sentence && !later.title.includes('{listener}');
    const refersBack = isRestated || !later.hasTaskWord || isNextStep;
    return earlier.title === later.title || (distance <= MAX_REFERENCE_DISTANCE && refersBack);
  }
  const [fewerStems, moreStems] = sortBy([earlier.objectStems, later.objectStems], 'length');
  return isRestated && fewerStems.length > 0 && fewerStems.every(stem => moreStems.includes(stem));
}

/** Assignees can be told apart only between two labelled speakers, and a plan is anyone's. */
function canShareAssignee(
  earlier: ActionMention,
  later: ActionMention,
  speakerCount: number,
): boolean {
  return speakerCount !== 2 || earlier.kind === 'plan' || earlier.assignee === later.assignee;
}

function isSelfContained({objectStems, hasTaskWord, deadline, kind}: ActionMention): boolean {
  return objectStems.length > 0 || hasTaskWord || deadline !== null || kind === 'reminder';
}

/** Keeps the first wording of a repeated action, with its latest deadline and priority. */
function mergeRepeats(mentions: ActionMention[], speakerCount: number): ActionMention[] {
  const distinctMentions: ActionMention[] = [];
  for (const mention of mentions) {
    const earlier = distinctMentions.findLast(
      candidate =>
        canShareAssignee(candidate, mention, speakerCount) && isSameAction(candidate, mention),
    );
    if (earlier) {
      earlier.deadline = mention.deadline ?? earlier.deadline;
      earlier.priority = mention.priority === 'medium' ? earlier.priority : mention.priority;
      earlier.assignee = earlier.kind === 'plan' ? mention.assignee : earlier.assignee;
    } else if (isSelfContained(mention)) {
      distinctMentions.push({...mention});
    }
  }
  return distinctMentions;
}

function keepMostConfident(mentions: ActionMention[], count: number): ActionMention[] {
  const keptMentions = new Set(
    sortBy(mentions, mention => -computeConfidence(mention)).slice(0, count),
  );
  return mentions.filter(mention => keptMentions.has(mention));
}

/** Returns the distinct actions that are worth proposing, in spoken order. */
export function selectMentions(mentions: ActionMention[], size: ConversationSize): ActionMention[] {
  const confidentMentions = mentions.filter(
    mention => computeConfidence(mention) >= getMinConfidence(size),
  );
  return keepMostConfident(
    mergeRepeats(keepMostConfident(confidentMentions, MAX_MENTION_COUNT), size.speakerCount),
    MAX_ITEM_COUNT,
  );
}
