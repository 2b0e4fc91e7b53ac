import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingButton} from '../../components/FloatingButton';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {OwnerAvatar} from '../../components/OwnerAvatar';
import {Screen} from '../../components/Screen';
import {Touchable} from '../../components/Touchable';
import {useFormatters} from '../../hooks/useFormatters';
import {useSheet} from '../../hooks/useSheet';
import {NotificationBell} from '../notifications/NotificationBell';
import {CreateActionSheet} from './CreateActionSheet';
import {FeedList} from './FeedList';
import {useTabPreloading} from './useTabPreloading';

export function FeedScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatLongDay} = useFormatters();
  const createSheet = useSheet();
  useTabPreloading();
  return (
    <Screen>
      <TabHeader title={t('navigation.tabs.Feed')} caption={formatLongDay(Date.now())}>
        <IconButton
          icon="search"
          label={t('feed.search')}
          onPress={() => navigation.navigate('Search')}
        />
        <NotificationBell />
        <Touchable
          aria-label={t('settings.title')}
          hitSlop={2}
          onPress={() => navigation.navigate('Settings')}>
          <OwnerAvatar />
        </Touchable>
      </TabHeader>
      <FeedList />
      <FloatingButton label={t('feed.create')} onPress={createSheet.open} />
      <CreateActionSheet sheet={createSheet} />
    </Screen>
  );
}
