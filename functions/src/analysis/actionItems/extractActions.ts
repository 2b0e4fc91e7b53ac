import type {TZDate} from '@date-fns/tz';
import sumBy from 'lodash/sumBy';
import type {Sentence} from '../sentences';
import {type ActionMention, findMentions} from './findMentions';
import type {Parties} from './parties';
import {applyReplies} from './replies';
import {resolveObjectPronoun} from './resolveObjectPronoun';
import {selectMentions} from './selectMentions';

/** Returns one mention for each action that is worth proposing, in spoken order. */
export function extractActions(
  sentences: Sentence[],
  parties: Parties,
  now: TZDate,
): ActionMention[] {
  const mentionsBySentence = sentences.map(sentence => findMentions(sentence, parties, now));
  const mentions = selectMentions(applyReplies(mentionsBySentence, sentences, now), {
    speakerCount: parties.speakerCount,
    wordCount: sumBy(sentences, ({tokens}) => tokens.length),
  });
  return mentions.map((mention, index) =>
    resolveObjectPronoun(mention, sentences, mentions.slice(0, index)),
  );
}
