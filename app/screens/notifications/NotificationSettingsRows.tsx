import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NOTIFICATION_KINDS} from '../../../core/notifications/types';
import {listEnabledChannels, WEEKLY_EMAIL_HOUR} from '../../../core/notifications/userFields';
import {ListRow} from '../../components/ListRow';
import {Toggle} from '../../components/Toggle';
import {useCapability} from '../../hooks/useCapability';
import {useFormatters} from '../../hooks/useFormatters';
import {useUser} from '../../hooks/useRecord';
import {useAppDispatch} from '../../redux/hooks';
import {updateUser} from '../../redux/thunks/accountThunks';
import {useAvailableChannels} from './useAvailableChannels';

export function NotificationsRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const enabledChannels = NOTIFICATION_KINDS.flatMap(kind => listEnabledChannels(user, kind));
  const channelNames = useAvailableChannels()
    .filter(channel => enabledChannels.includes(channel))
    .map(channel => t(`notifications.channels.${channel}`));
  return (
    <ListRow
      icon="notifications"
      title={t('notifications.title')}
      subtitle={channelNames.join(', ') || t('notifications.settings.off')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}

export function WeeklyEmailRow(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatTime} = useFormatters();
  const {weeklyEmail} = useUser();
  const canSendEmail = useCapability('email');
  const title = t('notifications.weeklyEmail.title');
  const time = formatTime(new Date().setHours(WEEKLY_EMAIL_HOUR, 0));
  return canSendEmail ? (
    <ListRow
      icon="mail"
      title={title}
      subtitle={t('notifications.weeklyEmail.schedule', {time})}
      control={
        <Toggle
          label={title}
          isOn={weeklyEmail}
          onChange={isOn => dispatch(updateUser({weeklyEmail: isOn}))}
        />
      }
    />
  ) : null;
}
