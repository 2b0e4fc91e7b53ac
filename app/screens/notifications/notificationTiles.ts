import type {Tone} from '../../../core/design/tokens';
import type {NotificationKind} from '../../../core/notifications/types';
import type {IconName} from '../../components/Icon';

export const NOTIFICATION_TILES: Record<NotificationKind, {icon: IconName; tone: Tone}> = {
  taskReminder: {icon: 'checkbox', tone: 'warning'},
  cadence: {icon: 'hand-left', tone: 'success'},
  importantDate: {icon: 'gift', tone: 'accent'},
  briefing: {icon: 'sparkles', tone: 'accent'},
  followUp: {icon: 'arrow-redo', tone: 'primary'},
  agendaItem: {icon: 'easel', tone: 'success'},
  summaryReady: {icon: 'document-text', tone: 'primary'},
  processingFailed: {icon: 'alert-circle', tone: 'error'},
};
