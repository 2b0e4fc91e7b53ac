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
  /** Fills the summary up to this many words, in place of the limit of seven points. */
  maxSummaryWordCount?: number;
  /** What task titles call the other person. */
  contactName?: string;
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
