import type {TZDate} from '@date-fns/tz';
import type {TaskAssignee, TaskPriority} from '../../../../core/tasks/types';
import type {ActionData} from '../languages/types';
import type {Sentence} from '../sentences';
import {listStems, tokenizeText} from '../tokens';
import {splitClauses} from './clauses';
import {type Deadline, extractDeadline} from './deadlines';
import {type Action, matchAction} from './matchAction';
import {getAssignee, type Parties} from './parties';

/** One occurrence of an action in the transcript. */
export interface ActionMention extends Action {
  sentence: Sentence;
  deadline: Deadline | null;
  priority: TaskPriority;
  assignee: TaskAssignee;
  /** Empty when the object is only a pronoun. */
  objectStems: string[];
  hasTaskWord: boolean;
}

/** `low` comes first, because "not urgent" contains "urgent". */
const MARKED_PRIORITIES = ['low', 'urgent', 'high'] as const;

function findPriority({quote}: Sentence, {priorities}: ActionData): TaskPriority {
  return MARKED_PRIORITIES.find(priority => priorities[priority].occursIn(quote)) ?? 'medium';
}

export function findMentions(sentence: Sentence, parties: Parties, now: TZDate): ActionMention[] {
  const {language} = sentence;
  if (!language.grammar || sentence.tokens.length < 2) {
    return [];
  }
  const {actions, dates} = language.grammar;
  const clauses = splitClauses(sentence.text, language, actions).map(clause => {
    const {deadline, remainder} = extractDeadline(clause.text, now, language, dates);
    return {...clause, deadline, text: language.openers.trimStart(remainder)};
  });
  const mentions: ActionMention[] = [];
  let previousKind: Action['kind'] | undefined;
  for (const [index, clause] of clauses.entries()) {
    // "Tomorrow, I'll call her": a clause that is only a date belongs to its neighbour.
    const dateClause = [clauses[index - 1], clauses[index + 1]].find(
      neighbour => neighbour?.deadline && neighbour.text === '',
    );
    const deadline = clause.deadline ?? dateClause?.deadline ?? null;
    const action: Action | null = clause.isHypothetical
      ? null
      : matchAction({
          ...clause,
          language,
          actions,
          hasDeadline: deadline !== null,
          inheritedKind: clause.isCoordinated ? previousKind : undefined,
        });
    if (action) {
      mentions.push({
        ...action,
        sentence,
        deadline,
        priority: findPriority(sentence, actions),
        assignee: getAssignee(action.kind, sentence.segmentIndex, parties),
        objectStems: listStems(
          tokenizeText(action.object.replace(/\{\w+\}/g, ''), language),
          language,
        ),
        hasTaskWord: actions.taskWords.occursIn(action.title),
      });
    }
    previousKind = action?.kind;
  }
  return mentions;
}
