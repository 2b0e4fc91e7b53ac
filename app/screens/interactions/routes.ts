import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {InteractionDetailScreen} from './detail/InteractionDetailScreen';
import {InteractionEditScreen} from './edit/InteractionEditScreen';
import {SegmentEditScreen} from './edit/SegmentEditScreen';
import {SummaryEditScreen} from './edit/SummaryEditScreen';
import {RecordScreen} from './record/RecordScreen';
import {UploadScreen} from './upload/UploadScreen';

export interface RecordParams {
  contactIds?: string[];
  eventId?: string;
  title?: string;
  kind?: 'recording' | 'voice_note';
}

export type InteractionsParamList = {
  Record: RecordParams | undefined;
  Upload: undefined;
  /** With `startMs`, it opens the transcript and plays from there. */
  InteractionDetail: {interactionId: string; startMs?: number};
  InteractionEdit: {interactionId: string};
  SummaryEdit: {interactionId: string};
  SegmentEdit: {interactionId: string; startMs: number; text: string};
};

export const interactionsScreens: ScreenDefinitions<InteractionsParamList> = {
  Record: {component: RecordScreen, isModal: true},
  Upload: {component: UploadScreen, isModal: true},
  InteractionDetail: {component: InteractionDetailScreen, linkPath: 'interactions/:interactionId'},
  InteractionEdit: {component: InteractionEditScreen, isModal: true},
  SummaryEdit: {component: SummaryEditScreen, isModal: true},
  SegmentEdit: {component: SegmentEditScreen, isModal: true},
};
