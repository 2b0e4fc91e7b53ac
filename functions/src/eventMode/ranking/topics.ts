import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type {User} from '../../../../core/account/types';
import {countTags, getTagKey, normalizeTag} from '../../../../core/contacts/tags';
import {normalizeText} from '../../../../core/text/normalizeText';
import {getLanguage} from '../../analysis/languages/getLanguage';
import {INTENT_WORDS, RELATED_TERM_GROUPS} from './goalVocabulary';
import type {RankingInput, Topic, TopicKind} from './types';
import {splitPhrases, splitWords} from './words';

const TOPIC_WEIGHTS: Record<TopicKind, number> = {
  goal: 0.95,
  relatedGoal: 0.55,
  vocabulary: 0.4,
  keyPhrase: 0.25,
  card: 0.25,
  tag: 0.2,
};
/** A key phrase that recurs weighs up to this many times as much. */
const MAX_RECURRENCE_FACTOR = 2;
const MAX_TAG_COUNT = 100;

/** Returns the ISO 639-1 codes of the languages that the owner is likely to read and write. */
export function listOwnerLanguages({language, locales}: User): string[] {
  return uniq(['en', language.split('-')[0], ...locales]);
}

function createTopic(kind: TopicKind, label: string, text: string = label): Topic {
  return {kind, label, weight: TOPIC_WEIGHTS[kind], words: splitWords(text).map(word => word.text)};
}

function joinEnglishStems(text: string): string {
  const {stemWord} = getLanguage('en');
  return ` ${splitWords(text)
    .map(({lowerText}) => stemWord(lowerText))
    .join(' ')} `;
}

function listRelatedTopics(goalPhrases: string[]): Topic[] {
  const goals = goalPhrases.map(phrase => ({phrase, stems: joinEnglishStems(phrase)}));
  return RELATED_TERM_GROUPS.flatMap(terms => {
    const termStems = terms.map(joinEnglishStems);
    const goal = goals.find(({stems}) => termStems.some(term => stems.includes(term)));
    return goal ? terms.map(term => createTopic('relatedGoal', goal.phrase, term)) : [];
  });
}

function listKeyPhraseTopics(keyPhraseLists: string[][]): Topic[] {
  const mentions = keyPhraseLists.flatMap(phrases => uniqBy(phrases, normalizeText));
  return Object.values(groupBy(mentions, normalizeText)).map(phrases => ({
    ...createTopic('keyPhrase', phrases[0]),
    count: phrases.length,
    weight: TOPIC_WEIGHTS.keyPhrase * Math.min(Math.sqrt(phrases.length), MAX_RECURRENCE_FACTOR),
  }));
}

/** Returns what the owner's goals, card, vocabulary, tags and recent interactions are about. */
export function listTopics({
  user,
  event,
  card,
  vocabulary,
  contacts,
  keyPhraseLists,
}: RankingInput): Topic[] {
  const languages = listOwnerLanguages(user).map(code => getLanguage(code));
  const isIgnoredWord = (word: string): boolean =>
    INTENT_WORDS.has(word) ||
    /^\d+$/.test(word) ||
    languages.some(({stopwords}) => stopwords.has(word));
  const goalPhrases = splitPhrases(event.goals, isIgnoredWord);
  const cardPhrases = card ? splitPhrases(`${card.title}\n${card.bio}`, isIgnoredWord) : [];
  // The people met carry the event's own title as a tag, which is no interest.
  const tags = countTags(contacts)
    .filter(({tag}) => getTagKey(tag) !== getTagKey(normalizeTag(event.title)))
    .slice(0, MAX_TAG_COUNT);

  return [
    ...goalPhrases.map(phrase => createTopic('goal', phrase)),
    ...listRelatedTopics(goalPhrases),
    ...cardPhrases.map(phrase => createTopic('card', phrase)),
    ...vocabulary.map(term => createTopic('vocabulary', term)),
    ...tags
      .filter(({tag}) => !isIgnoredWord(getTagKey(tag)))
      .map(({tag}) => createTopic('tag', tag)),
    ...listKeyPhraseTopics(keyPhraseLists),
  ];
}
