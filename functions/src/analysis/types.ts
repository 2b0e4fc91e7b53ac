import type {SummaryPoint, TranscriptSegment} from '../../../core/interactions/types';
import type {TaskAssignee, TaskPriority} from '../../../core/tasks/types';

export interface AnalysisSegment extends TranscriptSegment {
  /** Set where the owner has assigned the speaker. */
  speakerRole?: TaskAssignee;
}

export interface AnalysisInput {
  segments: AnalysisSegment[];
  language: string;
  occurredAt: number;
  timeZone: string;
  maxSummaryWordCount?: number;
}

export interface ActionItem {
  title: string;
  dueAt: number | null;
  hasDueTime: boolean;
  priority: TaskPriority;
  assignee: TaskAssignee;
  quote: string;
  segmentIndex: number;
}

export interface Analysis {
  title: string | null;
  summaryPoints: SummaryPoint[];
  keyPhrases: string[];
  actionItems: ActionItem[];
}
