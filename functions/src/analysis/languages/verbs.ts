import {splitList} from './pattern';
import type {Verb} from './types';

/** Builds verbs from a list of infinitives. Only the first word of an entry is conjugated. */
export function conjugateVerbs(
  list: string,
  conjugateVerb: (infinitive: string) => Verb['forms'],
): Verb[] {
  return splitList(list).map(infinitive => {
    const [head, ...complement] = infinitive.split(' ');
    const forms = Object.entries({infinitive: [head], ...conjugateVerb(head)}).map(
      ([name, spellings]) => [name, spellings.map(spelling => [spelling, ...complement].join(' '))],
    );
    return {infinitive, forms: Object.fromEntries(forms)};
  });
}

/** Builds verbs from rows of `infinitive/form/form`, in the order of `formNames`. `|` separates spellings. */
export function parseVerbTable(formNames: string[], table: string): Verb[] {
  return splitList(table).map(row => {
    const [infinitive, ...cells] = row.split('/');
    const forms = cells.map((cell, index) => [formNames[index], cell.split('|')]);
    return {infinitive, forms: {infinitive: [infinitive], ...Object.fromEntries(forms)}};
  });
}

/**
 * Builds German or Dutch verbs, in which `an|rufen` marks a separable prefix. The form `marked` is
 * the infinitive with "zu" or "te".
 */
export function conjugateSeparableVerbs(
  list: string,
  conjugateVerb: (baseVerb: string) => Verb['forms'],
  markInfinitive: (baseVerb: string, particle?: string) => string,
): Verb[] {
  return splitList(list).flatMap(entry => {
    const [baseVerb, particle] = entry.split('|').reverse();
    const infinitive = entry.replace('|', '');
    return [
      {infinitive, forms: {infinitive: [infinitive], marked: [markInfinitive(baseVerb, particle)]}},
      {infinitive, particle, forms: conjugateVerb(baseVerb)},
    ];
  });
}
