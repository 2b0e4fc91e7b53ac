import {collapseSpaces} from '../languages/pattern';
import type {ActionData, ActionKind, Language, RuleStrength, Verb} from '../languages/types';
import {isCapitalized} from '../tokens';
import type {Clause} from './clauses';
import {type CompiledRule, getCompiledRules} from './compileRules';

export interface Action {
  kind: ActionKind;
  verb: string;
  /** The title without its verb. */
  object: string;
  /** May contain the placeholders of `ActionData.objectRewrites`. */
  title: string;
}

export interface ClauseContext extends Pick<Clause, 'text' | 'isQuestion'> {
  language: Language;
  actions: ActionData;
  hasDeadline: boolean;
  /** The kind of the action that this clause continues with "and". */
  inheritedKind?: ActionKind;
}

const QUESTION_KINDS: ActionKind[] = ['request', 'reminder'];

/** Returns the infinitive of the one of `verbs` that fits `tail`, and `tail` without its separable prefix. */
function resolveVerb(
  verbs: Verb[],
  tail: string,
  language: Language,
): {verb: string; tail: string} | null {
  const words = tail.split(' ');
  const plainVerb = verbs.find(({particle}) => !particle);
  for (const {infinitive, particle} of verbs) {
    const index = particle ? words.lastIndexOf(particle) : -1;
    const nextWord = words.at(index + 1);
    // Before a noun phrase, the same word is a preposition.
    const isPreposition =
      nextWord && (isCapitalized(nextWord) || language.nounMarkers?.matchesWhole(nextWord));
    if (index >= 0 && !(isPreposition && plainVerb)) {
      return {verb: infinitive, tail: words.toSpliced(index, 1).join(' ')};
    }
  }
  return plainVerb ? {verb: plainVerb.infinitive, tail} : null;
}

function isPerson(subject: string, prefix: string, {actions, language}: ClauseContext): boolean {
  const isName =
    (isCapitalized(subject) || prefix === '') && !language.stopwords.has(subject.toLowerCase());
  return isName || actions.personWords.matchesWhole(subject);
}

function buildAction(
  kind: ActionKind,
  verb: string,
  [head, tail]: string[],
  {actions, language}: ClauseContext,
): Action {
  function rewriteText(text: string): string {
    return actions.objectRewrites.reduce(
      (result, [pattern, replacement]) => pattern.replaceAll(result, replacement),
      collapseSpaces(text),
    );
  }
  const {wordSeparator, danglingWords} = language;
  const object = danglingWords.trimEnd(rewriteText(head + wordSeparator + tail)).trim();
  const titleParts = {
    verbFirst: [verb, object],
    verbLast: [object, verb],
    asSpoken: [rewriteText(head + verb + tail)],
  }[actions.wordOrder];
  return {kind, verb, object, title: titleParts.join(wordSeparator).trim()};
}

function hasEvidence(
  {verb, object, title}: Action,
  strength: RuleStrength,
  {actions, hasDeadline}: ClauseContext,
): boolean {
  const isConcrete = hasDeadline || actions.taskWords.occursIn(object);
  return {
    dated: hasDeadline,
    weak: isConcrete,
    note: isConcrete || actions.taskWords.occursIn(title),
    normal: isConcrete || !actions.weakVerbs.matchesWhole(verb),
    idiom: true,
  }[strength];
}

function applyRule(
  {kind, pattern, verbsBySpelling, strength}: CompiledRule,
  context: ClauseContext,
): Action | null {
  const {text, actions, language} = context;
  const match = pattern.find(text);
  if (
    !match?.groups ||
    (context.isQuestion && !QUESTION_KINDS.includes(kind) && strength !== 'idiom')
  ) {
    return null;
  }
  const {verb: spelling, anyVerb, subject, object: head = ''} = match.groups;
  const prefix = text.slice(0, match.index);
  const tail = text.slice(match.index + match[0].length);
  const resolved = anyVerb
    ? {verb: anyVerb, tail}
    : resolveVerb(verbsBySpelling.get(spelling.toLowerCase()) ?? [], tail, language);
  if (
    !resolved ||
    actions.leadingBlockers.occursIn(`${prefix} ${head}`) ||
    actions.blockers.occursIn(`${prefix} ${head} ${tail}`) ||
    (subject && !isPerson(subject, prefix, context))
  ) {
    return null;
  }
  const action = buildAction(kind, resolved.verb, [head, resolved.tail], context);
  if (kind === 'reminder') {
    return action;
  }
  const isSpelledOut = strength === 'idiom' || strength === 'dated';
  const isNonVerb =
    anyVerb && !isSpelledOut && (language.stopwords.has(anyVerb) || isCapitalized(anyVerb));
  return !isNonVerb &&
    hasEvidence(action, strength, context) &&
    !actions.smallTalk.occursIn(action.title)
    ? action
    : null;
}

/** Returns the action of the first rule that accepts the clause. */
export function matchAction(context: ClauseContext): Action | null {
  const {rules, leadingVerb} = getCompiledRules(context.actions);
  const inheritedRules: CompiledRule[] = context.inheritedKind
    ? [{...leadingVerb, kind: context.inheritedKind, strength: 'normal'}]
    : [];
  for (const rule of [...inheritedRules, ...rules]) {
    const action = applyRule(rule, context);
    if (action) {
      return action;
    }
  }
  return null;
}
