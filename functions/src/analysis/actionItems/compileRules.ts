import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {Pattern} from '../languages/pattern';
import type {ActionData, ActionKind, RuleStrength, Verb} from '../languages/types';

export interface VerbPattern {
  pattern: Pattern;
  /** The verbs that the group `verb` of `pattern` can stand for. */
  verbsBySpelling: Map<string, Verb[]>;
}

export interface CompiledRule extends VerbPattern {
  kind: ActionKind;
  strength: RuleStrength;
}

interface CompiledRules {
  rules: CompiledRule[];
  /** Matches a clause that starts with a listed verb in any form. */
  leadingVerb: VerbPattern;
  anyForm: Pattern;
}

const SLOT = /(?<!\\p)\{([a-z][a-zA-Z|]+)\}/g;

/** Without `formNames`, it takes every form. */
function groupBySpelling(verbs: Verb[], formNames?: string[]): Map<string, Verb[]> {
  const verbsBySpelling = new Map<string, Verb[]>();
  for (const verb of verbs) {
    const spellings = (formNames ?? Object.keys(verb.forms)).flatMap(
      name => verb.forms[name] ?? [],
    );
    for (const spelling of uniq(spellings)) {
      verbsBySpelling.set(spelling, [...(verbsBySpelling.get(spelling) ?? []), verb]);
    }
  }
  if (verbsBySpelling.size === 0) {
    throw new Error(`No verb has one of the forms ${formNames}.`);
  }
  return verbsBySpelling;
}

function joinSpellings(verbsBySpelling: Map<string, Verb[]>): string {
  return sortBy([...verbsBySpelling.keys()], ({length}) => -length).join('|');
}

function compileTemplate(template: string, {verbs, anyVerb, object}: ActionData): VerbPattern {
  const namedSlots: Record<string, string> = {
    anyVerb: `(?<anyVerb>${anyVerb})`,
    object: `(?<object>${object})`,
    subject: "(?<subject>[^\\s']{2,20})",
  };
  let verbsBySpelling = new Map<string, Verb[]>();
  const source = template.replace(SLOT, (_slot, name: string) => {
    if (name in namedSlots) {
      return namedSlots[name];
    }
    verbsBySpelling = groupBySpelling(verbs, name.split('|'));
    return `(?<verb>${joinSpellings(verbsBySpelling)})`;
  });
  return {pattern: new Pattern(source), verbsBySpelling};
}

export const getCompiledRules = memoize((actions: ActionData): CompiledRules => {
  const verbsBySpelling = groupBySpelling(actions.verbs);
  const anySpelling = joinSpellings(verbsBySpelling);
  return {
    rules: actions.rules.map(([kind, template, strength = 'normal']) => ({
      kind,
      strength,
      ...compileTemplate(template, actions),
    })),
    leadingVerb: {pattern: new Pattern(`^(?<verb>${anySpelling})`), verbsBySpelling},
    anyForm: new Pattern(anySpelling),
  };
});
