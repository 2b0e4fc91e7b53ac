import {listPhrases} from '../keyPhrases';
import type {Sentence} from '../sentences';
import {isCapitalized} from '../tokens';
import type {ActionMention} from './findMentions';

const MAX_SENTENCE_DISTANCE = 4;

/**
 * Turns "Send it" into "Send the report" when a deliverable, or the object of one of
 * `earlierMentions`, was named shortly before.
 */
export function resolveObjectPronoun(
  mention: ActionMention,
  sentences: Sentence[],
  earlierMentions: ActionMention[],
): ActionMention {
  const {sentence, title} = mention;
  const actions = sentence.language.grammar?.actions;
  if (!actions?.objectPronouns?.pattern.occursIn(title)) {
    return mention;
  }
  const {pattern, article} = actions.objectPronouns;
  const index = sentences.indexOf(sentence);
  const antecedent = sentences
    .slice(Math.max(0, index - MAX_SENTENCE_DISTANCE), index + 1)
    .flatMap(candidate => listPhrases(candidate))
    .filter(({isNoun, stems, text}) => (isNoun || stems.length > 1) && !title.includes(text))
    .findLast(
      ({text}) =>
        actions.taskWords.matchesEnd(text) ||
        (!isCapitalized(text) && earlierMentions.some(({object}) => object.endsWith(text))),
    );
  return antecedent
    ? {...mention, title: pattern.replaceAll(title, `${article} ${antecedent.text}`)}
    : mention;
}
