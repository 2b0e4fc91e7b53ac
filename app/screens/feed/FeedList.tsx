import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList, getRecordKey} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {ScreenSection} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {useAppSelector} from '../../redux/hooks';
import {selectIsLoaded} from '../../redux/selectors/recordSelectors';
import {renderFeedItem} from './feedRows';
import {useFeedSections} from './useFeedSections';

export const FeedList = memo((): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'activityItems'));
  const {sections, loadNextPage} = useFeedSections();

  if (sections.some(({items}) => items.length > 0)) {
    return (
      <CardList
        sections={sections}
        getItemKey={getRecordKey}
        renderItem={renderFeedItem}
        onEndReached={loadNextPage}
      />
    );
  }
  if (!isLoaded) {
    return (
      <ScreenSection>
        <ListSkeleton />
      </ScreenSection>
    );
  }
  return (
    <EmptyState
      icon="mic"
      illustrationSize={240}
      title={t('feed.emptyTitle')}
      message={t('feed.emptyMessage')}>
      <Button
        icon="mic"
        label={t('recording.start')}
        onPress={() => navigation.navigate('Record')}
      />
      <Button
        variant="tinted"
        label={t('upload.title')}
        onPress={() => navigation.navigate('Upload')}
      />
    </EmptyState>
  );
});
