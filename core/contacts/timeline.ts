import type {Interaction} from '../interactions/types';
import type {Task} from '../tasks/types';
import type {Enrichment, Ping, RoleChange} from './types';

export type TimelineItem = {id: string; at: number} & (
  | {type: 'interaction'; interaction: Interaction}
  | {type: 'ping'; ping: Ping}
  | {type: 'completedTask'; task: Task}
  | {type: 'roleChange'; roleChange: RoleChange}
);

interface TimelineRecords {
  interactions: Interaction[];
  pings: Ping[];
  tasks: Task[];
  enrichment?: Enrichment;
}

/** Returns one contact's history, newest first. */
export function buildTimeline(records: TimelineRecords): TimelineItem[] {
  const items: TimelineItem[] = [];
  for (const interaction of records.interactions) {
    items.push({type: 'interaction', id: interaction.id, at: interaction.occurredAt, interaction});
  }
  for (const ping of records.pings) {
    items.push({type: 'ping', id: ping.id, at: ping.at, ping});
  }
  for (const task of records.tasks) {
    if (task.completedAt !== null) {
      items.push({type: 'completedTask', id: task.id, at: task.completedAt, task});
    }
  }
  records.enrichment?.roleChanges.forEach((roleChange, index) =>
    items.push({type: 'roleChange', id: `role:${index}`, at: roleChange.capturedAt, roleChange}),
  );
  return items.sort((a, b) => b.at - a.at);
}
