import {startOfDay} from 'date-fns/startOfDay';
import groupBy from 'lodash/groupBy';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../../core/design/tokens';
import type {Notification} from '../../../core/notifications/types';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CardList, getRecordKey} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Screen, ScreenSection} from '../../components/Screen';
import {CollectionSkeleton} from '../../components/CollectionSkeleton';
import {useTheme} from '../../context/ThemeContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectNotifications,
  selectUnreadNotificationIds,
} from '../../redux/selectors/notificationSelectors';
import {selectIsLoaded} from '../../redux/selectors/recordSelectors';
import {markNotificationsRead} from '../../redux/thunks/notificationThunks';
import {NOTIFICATION_TILES} from './notificationTiles';
import {useOpenNotification} from './useOpenNotification';

function NotificationRow({notification}: {notification: Notification}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatTime} = useFormatters();
  const openNotification = useOpenNotification();
  const isUnread = notification.readAt === null;
  return (
    <ListRow
      {...NOTIFICATION_TILES[notification.kind]}
      title={notification.title}
      titleColor={isUnread ? 'text' : 'secondary'}
      subtitle={notification.body}
      trailing={
        <Column gap={6} style={styles.status}>
          <AppText variant="caption" color="secondary">
            {formatTime(notification.createdAt)}
          </AppText>
          {isUnread && (
            <View
              role="img"
              aria-label={t('notifications.unread')}
              style={[styles.unreadDot, {backgroundColor: colors.primary}]}
            />
          )}
        </Column>
      }
      onPress={() => openNotification(notification)}
    />
  );
}

function renderNotification(notification: Notification): ReactElement {
  return <NotificationRow notification={notification} />;
}

export function NotificationsScreen({navigation}: ScreenProps<'Notifications'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatDayHeading} = useFormatters();
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'notifications'));
  const notifications = useAppSelector(selectNotifications);
  const unreadIds = useAppSelector(selectUnreadNotificationIds);
  const sections = useMemo(() => {
    const markAllAction = {
      label: t('notifications.markAllRead'),
      onPress: () => dispatch(markNotificationsRead(unreadIds)),
    };
    const notificationsByDay = groupBy(notifications, ({createdAt}) =>
      startOfDay(createdAt).toISOString(),
    );
    return Object.entries(notificationsByDay).map(([key, items], index) => ({
      key,
      header: {
        title: formatDayHeading(items[0].createdAt),
        action: index === 0 && unreadIds.length > 0 ? markAllAction : undefined,
      },
      items,
    }));
  }, [dispatch, formatDayHeading, notifications, t, unreadIds]);

  function openSettings(): void {
    navigation.navigate('NotificationSettings');
  }

  const placeholder = isLoaded ? (
    <EmptyState
      icon="notifications"
      title={t('notifications.emptyTitle')}
      message={t('notifications.emptyMessage')}>
      <Button variant="tinted" label={t('notifications.emptyAction')} onPress={openSettings} />
    </EmptyState>
  ) : (
    <ScreenSection>
      <CollectionSkeleton />
    </ScreenSection>
  );

  return (
    <Screen>
      <StackHeader title={t('notifications.title')}>
        <IconButton
          icon="options-outline"
          label={t('notifications.settings.title')}
          onPress={openSettings}
        />
      </StackHeader>
      {sections.length > 0 ? (
        <CardList sections={sections} getItemKey={getRecordKey} renderItem={renderNotification} />
      ) : (
        placeholder
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: {alignSelf: 'flex-start', alignItems: 'flex-end', paddingTop: 2},
  unreadDot: {width: 9, height: 9, borderRadius: RADII.pill},
});
