import type {TZDate} from '@date-fns/tz';
import type {Sentence} from '../sentences';
import {type Deadline, extractDeadline} from './deadlines';
import type {ActionMention} from './findMentions';

function isCancelledBy({kind, sentence}: ActionMention, reply: Sentence): boolean {
  const actions = reply.language.grammar?.actions;
  if (!actions) {
    return false;
  }
  const isAnswer = kind === 'request' && reply.speaker !== sentence.speaker;
  return (
    actions.retractions.matchesStart(reply.text) ||
    (isAnswer && actions.refusals.occursIn(reply.text))
  );
}

/** Returns the deadline of a statement that is only a date, such as "By Thursday." */
function findBareDeadline({text, language}: Sentence, now: TZDate): Deadline | null {
  if (!language.grammar) {
    return null;
  }
  const statement = text.replace(/[.!。！]$/, '');
  const {deadline, remainder} = extractDeadline(statement, now, language, language.grammar.dates);
  return remainder === '' ? deadline : null;
}

/**
 * Applies what was said right after each sentence's last action: a refusal or a retraction drops
 * the action, and a bare date becomes its deadline. `mentionsBySentence` is parallel to `sentences`.
 */
export function applyReplies(
  mentionsBySentence: ActionMention[][],
  sentences: Sentence[],
  now: TZDate,
): ActionMention[] {
  return mentionsBySentence.flatMap((mentions, index) => {
    const mention = mentions.at(-1);
    const reply = sentences.at(index + 1);
    if (!mention || !reply || mentionsBySentence[index + 1].length > 0) {
      return mentions;
    }
    const earlierMentions = mentions.slice(0, -1);
    if (isCancelledBy(mention, reply)) {
      return earlierMentions;
    }
    // Skips a reply without content, such as "By when?".
    const dateReply = reply.stems.length === 0 ? sentences.at(index + 2) : undefined;
    const deadline =
      mention.deadline ??
      findBareDeadline(reply, now) ??
      (dateReply ? findBareDeadline(dateReply, now) : null);
    return [...earlierMentions, {...mention, deadline}];
  });
}
