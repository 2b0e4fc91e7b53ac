import partition from 'lodash/partition';
import {buildDeleteWrite, buildSetWrite, type Write} from '../../../../core/records/writes';
import type {Task} from '../../../../core/tasks/types';

/** A task as the analysis proposed it, with the time range of its transcript segment. */
export interface Proposal {
  task: Task;
  startMs: number;
  endMs: number;
}

export interface Reconciliation {
  /** The proposals to remember for the next analysis. */
  proposals: Proposal[];
  writes: Write[];
}

const EDITABLE_FIELDS = [
  'proposed',
  'title',
  'notes',
  'priority',
  'status',
  'dueAt',
  'remindAt',
  'assignee',
] as const;

function isUnedited(
  {task}: Proposal,
  storedTasks: Task[],
  linkedContactId: string | null,
): boolean {
  const storedTask = storedTasks.find(({id}) => id === task.id);
  return (
    storedTask !== undefined &&
    [task.contactId, linkedContactId].includes(storedTask.contactId) &&
    EDITABLE_FIELDS.every(field => storedTask[field] === task[field])
  );
}

/**
 * Replaces the unedited proposals of an earlier analysis with `nextProposals`. A time range in
 * which the owner accepted, edited or rejected a task stays as it is.
 */
export function reconcileProposals(
  previousProposals: Proposal[],
  nextProposals: Proposal[],
  storedTasks: Task[],
  linkedContactId: string | null,
): Reconciliation {
  const reviewedProposals = previousProposals.filter(
    proposal => !isUnedited(proposal, storedTasks, linkedContactId),
  );
  function isInReviewedRange({startMs, endMs}: Proposal): boolean {
    return reviewedProposals.some(reviewed => startMs < reviewed.endMs && reviewed.startMs < endMs);
  }
  const [retainedProposals, replacedProposals] = partition(previousProposals, isInReviewedRange);
  const addedProposals = nextProposals.filter(proposal => !isInReviewedRange(proposal));
  return {
    proposals: [...retainedProposals, ...addedProposals],
    writes: [
      ...replacedProposals.map(({task}) => buildDeleteWrite('tasks', task.id)),
      ...addedProposals.map(({task}) => buildSetWrite('tasks', task)),
    ],
  };
}
