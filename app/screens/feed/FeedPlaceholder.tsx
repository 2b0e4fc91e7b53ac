import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../../../core/design/tokens';
import type {FeedFilter} from '../../../core/feed/types';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FLOATING_BUTTON_CLEARANCE} from '../../components/FloatingButton';
import {CollectionSkeleton} from '../../components/CollectionSkeleton';
import {useAppSelector} from '../../redux/hooks';
import {selectIsLoaded} from '../../redux/selectors/recordSelectors';

const ILLUSTRATION_HEIGHT_FRACTION = 0.29;

interface FeedPlaceholderProps {
  filter: FeedFilter;
  onClearFilter: () => void;
}

/** Stands in the list while it has no rows. */
export function FeedPlaceholder({filter, onClearFilter}: FeedPlaceholderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {height} = useWindowDimensions();
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'activityItems'));
  if (!isLoaded) {
    return <CollectionSkeleton />;
  }
  return (
    <View style={styles.container}>
      {filter === 'all' ? (
        <EmptyState
          icon="mic"
          illustrationSize={height * ILLUSTRATION_HEIGHT_FRACTION}
          title={t('feed.emptyTitle')}
          message={t('feed.emptyMessage')}>
          <Button
            icon="mic"
            label={t('recording.start')}
            onPress={() => navigation.navigate('Record')}
          />
          <Button
            variant="tinted"
            label={t('feed.importContacts')}
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon={filter === 'unreviewed' ? 'checkmark-done' : 'funnel'}
          illustrationSize={120}
          {...t(filter === 'unreviewed' ? 'feed.allReviewed' : 'feed.noMatches', {
            returnObjects: true,
          })}>
          <Button variant="tinted" label={t('feed.showEverything')} onPress={onClearFilter} />
        </EmptyState>
      )}
    </View>
  );
}

// `EmptyState` has the same padding as the list around it.
const styles = StyleSheet.create({
  container: {marginHorizontal: -SPACING.screen, marginBottom: -FLOATING_BUTTON_CLEARANCE},
});
