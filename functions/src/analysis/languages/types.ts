import type {Chrono} from 'chrono-node';
import type {Pattern} from './pattern';

export type Rewrite = [pattern: Pattern, replacement: string];

/** What the summary and the key phrases need to know about a language. */
export interface TextData {
  /** Lowercase words that say nothing about the topic. */
  stopwords: Set<string>;
  stemWord: (word: string) => string;
  /** Words whose period does not end a sentence. */
  abbreviations: Pattern;
  /** Hesitations, removed anywhere. */
  fillers: Pattern;
  /** Words that are correctly said twice in a row. */
  repeatableWords: Pattern;
  /** Hedges and pronouns that make a sentence hard to read out of context. */
  vagueWords: Pattern;
  /** Words that state what is to happen. */
  intentWords: Pattern;
  /** Discourse markers, removed at the start of a sentence or clause. */
  openers: Pattern;
  /** A match starts a new clause, with or without punctuation. */
  clauseStarts: Pattern;
  /** Words that cannot end a sentence or a title. */
  danglingWords: Pattern;
  /** Decisions and personal news. */
  newsWords: Pattern;
  /** Greetings, thanks and talk about the conversation itself. */
  pleasantries: Pattern;
  /** Words that precede a noun phrase. Null in a language without articles. */
  nounMarkers: Pattern | null;
  /** Words that join two nouns into one phrase. */
  nounLinks: Pattern;
  /** Words that cannot be part of a noun phrase. */
  nonNouns: Pattern;
  /** Words that cannot end a noun phrase. */
  modifiers: Pattern;
  /** Nouns that are too general to be a key phrase on their own. */
  vagueNouns: Pattern;
  /** Whether a verb's spelling is commonly a noun too, as in "security review". */
  hasNounsLikeVerbs: boolean;
  /** A noun and the verb after it, where that verb could also be a noun. */
  subjectVerbPairs: Pattern;
}

export interface Verb {
  /** The form that a title uses. */
  infinitive: string;
  /** The separable prefix that has to follow these forms. */
  particle?: string;
  /** Spellings by form name. Rule templates refer to these names. */
  forms: Record<string, string[]>;
}

/**
 * `reminder`: "remind me to". `promise`: "I'll", "I have to". `request`: "could you".
 * `command`: a bare imperative. `delegation`: "you will". `assignment`: "Maya will".
 * `plan`: "we need to".
 */
export type ActionKind =
  'reminder' | 'promise' | 'request' | 'command' | 'delegation' | 'assignment' | 'plan';

/**
 * `template` is a regular expression with slots. `{present|future}` matches a listed verb in one of
 * those forms, `{anyVerb}` an unlisted verb, `{object}` the text before the verb that belongs in
 * the title, and `{subject}` a person.
 */
export type ActionRule = [kind: ActionKind, template: string, strength?: RuleStrength];

/**
 * What a rule needs besides its match. `dated`: a deadline. `weak`: a deadline, or one of
 * `taskWords` in the object. `note`: as `weak`, but the verb counts too. `idiom`: nothing, whatever
 * the verb. `normal`, the default: nothing, unless the verb is one of `weakVerbs`.
 */
export type RuleStrength = 'dated' | 'weak' | 'note' | 'normal' | 'idiom';

export interface ActionData {
  verbs: Verb[];
  /** The shape of an infinitive. */
  anyVerb: Pattern;
  /** What the `{object}` slot matches. */
  object: Pattern;
  /** The first rule that yields an action wins. */
  rules: ActionRule[];
  wordOrder: 'verbFirst' | 'verbLast' | 'asSpoken';
  conjunctions: Pattern;
  /** Clause endings whose comma introduces their complement. */
  complementCues?: Pattern;
  /** Adverbs and polite phrases, removed before the rules apply. */
  padding: Pattern;
  /** Subjects other than names that can owe a task. */
  personWords: Pattern;
  /** Conditions and introductions to quoted speech, which rule out their clause and its neighbours. */
  conditions: Pattern;
  /** Negations and question words that rule out the action after them. */
  leadingBlockers: Pattern;
  /** Negations, hedges and habits that rule out an action anywhere in its clause. */
  blockers: Pattern;
  /** Titles with these verbs are treated as the result of a `weak` rule. */
  weakVerbs: Pattern;
  /** Titles that are figures of speech, or are done on the spot. */
  smallTalk: Pattern;
  /** Verbs and nouns typical of follow-up work. */
  taskWords: Pattern;
  /** Infinitives that all mean "send", so that a promise is recognized in another wording. */
  sendingVerbs: Pattern;
  /** In the listener's answer, these decline a request. */
  refusals: Pattern;
  /** At the start of a sentence, these take back the action before it. */
  retractions: Pattern;
  /**
   * Applied to a title without its verb. A replacement may contain the placeholders `{speaker}`,
   * `{listener}`, `{speakerPossessive}` and `{listenerPossessive}`.
   */
  objectRewrites: Rewrite[];
  /** Pronouns in a title that a noun phrase mentioned shortly before can replace. */
  objectPronouns?: {pattern: Pattern; article: string};
  /** What `{speaker}` and `{listener}` become when no name is known. */
  partyNames?: {owner: string; contact: string};
  /** What `{speakerPossessive}` and `{listenerPossessive}` become. */
  possessives?: {owner: string; contact: string};
  priorities: {low: Pattern; urgent: Pattern; high: Pattern};
}

export type RelativeDay =
  | 'dayAfterTomorrow'
  | 'tomorrow'
  | 'today'
  | 'weekend'
  | 'nextWeek'
  | 'thisWeek'
  | 'nextMonth'
  | 'thisMonth'
  | 'thisQuarter'
  | 'thisYear';

export interface DateData {
  /** Parses dates that have a month and a day. */
  calendarParser: Chrono;
  /** Words before and after a date that belong to it. */
  prefixes: Pattern;
  suffixes: Pattern;
  /** Words before and after a date that make it something other than a deadline. */
  excludingPrefixes: Pattern;
  excludingSuffixes: Pattern;
  /** A date after one of these stays in the title, as in "Move the call to Friday". */
  retainingPrefixes?: Pattern;
  /** Monday first. */
  weekdays: Pattern[];
  /** Moves an adjacent weekday into next week. */
  nextMarkers: Pattern;
  relativeDays: Record<RelativeDay, Pattern>;
  /** The words for 1, 2, 3 and so on. */
  numbers: Pattern[];
  /** Has the group `count`, and one of the groups `days`, `weeks` and `months`. */
  offset: Pattern;
  /** Has the group `day`. */
  dayOfMonth: Pattern;
  /** Words before a month's name that mean its last day. */
  monthEndPrefixes: Pattern;
  /** Has the group `hour`, and optionally `minute` or `half`. */
  clockTime: Pattern;
  morningMarkers: Pattern;
  eveningMarkers: Pattern;
}

export interface TaskGrammar {
  actions: ActionData;
  dates: DateData;
}

export interface LanguageData extends TaskGrammar {
  text: Partial<TextData>;
}

export interface Language extends TextData {
  code: string;
  /** What stands between two words. */
  wordSeparator: ' ' | '';
  /** January first, each in the forms with and without a day. */
  months: Pattern[];
  anyMonth: Pattern;
  /** Null where tasks are not suggested. */
  grammar: TaskGrammar | null;
}
