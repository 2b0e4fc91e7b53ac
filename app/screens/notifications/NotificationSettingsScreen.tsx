import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SPACING} from '../../../core/design/tokens';
import {NOTIFICATION_KINDS, type NotificationKind} from '../../../core/notifications/types';
import {buildSubscriptionWrite, listEnabledChannels} from '../../../core/notifications/userFields';
import {RowGroup} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {StackHeader} from '../../components/Header';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollContent} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useCapability} from '../../hooks/useCapability';
import {useUser} from '../../hooks/useRecord';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../redux/hooks';
import {saveWrites} from '../../redux/thunks/writeThunks';
import {joinLabels} from '../../utils/joinLabels';
import {EmailVerificationPrompt} from './EmailVerificationPrompt';
import {WeeklyEmailRow} from './NotificationSettingsRows';
import {NOTIFICATION_TILES} from './notificationTiles';
import {PermissionPrompt} from './PermissionPrompt';
import {useAvailableChannels} from './useAvailableChannels';

function ChannelsRow({kind}: {kind: NotificationKind}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  // Only the phone announces agenda items.
  const channels = useAvailableChannels().filter(
    channel => kind !== 'agendaItem' || channel === 'push',
  );
  const labels = t(`notifications.kinds.${kind}`, {returnObjects: true});
  return (
    <ListRow {...NOTIFICATION_TILES[kind]} {...labels}>
      <Row gap={SPACING.small} isWrapping>
        {channels.map(channel => {
          const label = t(`notifications.channels.${channel}`);
          const isEnabled = listEnabledChannels(user, kind).includes(channel);
          return (
            <Chip
              key={channel}
              role="checkbox"
              aria-label={joinLabels(labels.title, label)}
              aria-checked={isEnabled}
              label={label}
              isSelected={isEnabled}
              onPress={() =>
                dispatch(saveWrites([buildSubscriptionWrite(user.id, kind, channel, !isEnabled)]))
              }
            />
          );
        })}
      </Row>
    </ListRow>
  );
}

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>): ReactElement {
  const {t} = useTranslation();
  const channels = useAvailableChannels();
  const hasTelegramBot = useCapability('telegram');
  const hasWhatsAppBot = useCapability('whatsapp');
  return (
    <Screen>
      <StackHeader title={t('notifications.settings.title')} />
      <ScrollContent>
        <PermissionPrompt />
        {channels.includes('email') && (
          <>
            <EmailVerificationPrompt />
            <RowGroup>
              <WeeklyEmailRow />
            </RowGroup>
          </>
        )}
        <SectionHeader title={t('notifications.settings.channelsHeading')} />
        <RowGroup>
          {NOTIFICATION_KINDS.map(kind => (
            <ChannelsRow key={kind} kind={kind} />
          ))}
        </RowGroup>
        {(hasTelegramBot || hasWhatsAppBot) && !channels.includes('messaging') && (
          <RowGroup>
            <ListRow
              icon="chatbubbles"
              tone="success"
              title={t('notifications.settings.linkChat')}
              subtitle={t('notifications.settings.linkChatHint')}
              onPress={() => navigation.navigate('Integrations')}
            />
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
