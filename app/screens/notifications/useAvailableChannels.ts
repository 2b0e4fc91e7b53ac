import {BOT_CHANNELS} from '../../../core/integrations/types';
import {NOTIFICATION_CHANNELS, type NotificationChannel} from '../../../core/notifications/types';
import {useCapability} from '../../hooks/useCapability';
import {useAppSelector} from '../../redux/hooks';
import {selectRecord} from '../../redux/selectors/recordSelectors';

/** Push is always available, because it also controls the phone's own reminders. */
export function useAvailableChannels(): NotificationChannel[] {
  const availability = {
    inApp: true,
    push: true,
    email: useCapability('email'),
    messaging: useAppSelector(state =>
      BOT_CHANNELS.some(channel => selectRecord(state, 'channelLinks', channel)),
    ),
  };
  return NOTIFICATION_CHANNELS.filter(channel => availability[channel]);
}
