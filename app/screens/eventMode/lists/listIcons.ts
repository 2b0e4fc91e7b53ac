import type {EventList} from '../../../../core/eventMode/types';
import type {IconName} from '../../../components/Icon';

export const LIST_ICONS: Record<EventList, IconName> = {
  exhibitors: 'storefront',
  agendaItems: 'easel',
  participants: 'people',
};
