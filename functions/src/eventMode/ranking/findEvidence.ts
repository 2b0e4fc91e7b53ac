import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import {combineWeights} from './relevance';
import {createTextIndex, type TextIndex} from './textIndex';
import type {Evidence, Topic} from './types';

/** A goal counts with any of its words, a phrase of the card with two, and other topics whole. */
function getRequiredWordCount({kind}: Topic, wordCount: number): number {
  if (kind === 'goal') {
    return 1;
  }
  return kind === 'card' ? Math.min(2, wordCount) : wordCount;
}

/** Returns, by index, the part of `topic` that each text has, with the weight of that part. */
function matchTopic(topic: Topic, index: TextIndex): Map<number, Topic> {
  const words = uniqBy(topic.words, word => index.getStem(word));
  const postings = words.map(word => ({word, strengths: index.findWord(word)}));
  const matches = new Map<number, Topic>();
  for (const textIndex of new Set(postings.flatMap(({strengths}) => [...strengths.keys()]))) {
    const hits = postings.filter(({strengths}) => strengths.has(textIndex));
    if (hits.length >= getRequiredWordCount(topic, words.length)) {
      const strength = combineWeights(hits.map(({strengths}) => strengths.get(textIndex) ?? 0));
      const isPartialGoal = topic.kind === 'goal' && hits.length < words.length;
      const matchedWords = hits.map(({word}) => word);
      matches.set(textIndex, {
        ...topic,
        words: matchedWords,
        kind: isPartialGoal ? 'relatedGoal' : topic.kind,
        label: isPartialGoal || hits.length === words.length ? topic.label : matchedWords.join(' '),
        weight: topic.weight * strength * Math.cbrt(hits.length / words.length),
      });
    }
  }
  return matches;
}

/** A word counts once, for its strongest topic, and so does a goal with several related terms. */
function removeRepetitions(matches: Topic[], index: TextIndex): Topic[] {
  const countedStems = new Set<string>();
  const distinctMatches = orderBy(matches, 'weight', 'desc').filter(({words}) => {
    const previousSize = countedStems.size;
    words.forEach(word => countedStems.add(index.getStem(word)));
    return countedStems.size > previousSize;
  });
  return uniqBy(distinctMatches, ({label}) => label.toLowerCase());
}

/** Returns, for each of `texts`, the topics that it mentions, strongest first. */
export function findEvidence(
  texts: string[],
  topics: Topic[],
  languageCodes: string[],
): Evidence[][] {
  const index = createTextIndex(texts, languageCodes);
  const matchesByText = texts.map((): Topic[] => []);
  for (const topic of topics) {
    matchTopic(topic, index).forEach((match, textIndex) => matchesByText[textIndex].push(match));
  }
  return matchesByText.map(matches => removeRepetitions(matches, index));
}
