import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {Pattern} from '../languages/pattern';
import type {ActionData, ActionKind, RuleStrength, Verb} from '../languages/types';

export interface CompiledRule {
  kind: ActionKind;
  pattern: Pattern;
  strength: RuleStrength;
}

interface CompiledRules {
  rules: CompiledRule[];
  /** Matches a clause that starts with a listed verb in any form. */
  coordinatedRule: Pattern;
  anyForm: Pattern;
  verbsBySpelling: Map<string, Verb[]>;
}

const SLOT = /(?<!\\p)\{([a-z][a-zA-Z|]+)\}/g;

function listSpellings({forms}: Verb, formNames: string[] = Object.keys(forms)): string[] {
  return uniq(formNames.flatMap(name => forms[name] ?? []));
}

function joinSpellings(verbs: Verb[], formNames?: string[]): string {
  const spellings = uniq(verbs.flatMap(verb => listSpellings(verb, formNames)));
  if (spellings.length === 0) {
    throw new Error(`No verb has one of the forms ${formNames}.`);
  }
  return sortBy(spellings, ({length}) => -length).join('|');
}

export const getCompiledRules = memoize(
  ({verbs, rules, anyVerb, object}: ActionData): CompiledRules => {
    const namedSlots: Record<string, string> = {
      anyVerb: `(?<anyVerb>${anyVerb})`,
      object: `(?<object>${object})`,
      subject: "(?<subject>[^\\s']{2,20})",
    };
    const verbsBySpelling = new Map<string, Verb[]>();
    for (const verb of verbs) {
      for (const spelling of listSpellings(verb)) {
        verbsBySpelling.set(spelling, [...(verbsBySpelling.get(spelling) ?? []), verb]);
      }
    }
    return {
      rules: rules.map(([kind, template, strength = 'normal']) => ({
        kind,
        strength,
        pattern: new Pattern(
          template.replace(
            SLOT,
            (_slot, name: string) =>
              namedSlots[name] ?? `(?<verb>${joinSpellings(verbs, name.split('|'))})`,
          ),
        ),
      })),
      coordinatedRule: new Pattern(`^(?<verb>${joinSpellings(verbs)})`),
      anyForm: new Pattern(joinSpellings(verbs)),
      verbsBySpelling,
    };
  },
);
