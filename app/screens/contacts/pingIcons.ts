import type {PingChannel} from '../../../core/contacts/types';
import type {IconName} from '../../components/Icon';

export const PING_ICONS: Record<PingChannel, IconName> = {
  call: 'call',
  message: 'chatbubble',
  in_person: 'cafe',
  other: 'hand-right',
};
