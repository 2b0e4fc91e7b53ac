import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CollectionName} from '../../core/records/collections';
import {useAppSelector} from '../redux/hooks';
import {selectIsLoaded} from '../redux/selectors/recordSelectors';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {StackHeader} from './Header';
import {Screen, ScreenSection} from './Screen';
import {CollectionSkeleton} from './CollectionSkeleton';

/** Replaces a screen whose record has been deleted or has not been downloaded yet. */
export function MissingRecordScreen({collection}: {collection: CollectionName}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useAppSelector(state => selectIsLoaded(state, collection));
  return (
    <Screen>
      <StackHeader />
      {isLoaded ? (
        <EmptyState
          icon="help"
          title={t('common.missing.title')}
          message={t('common.missing.message')}>
          <Button label={t('common.missing.action')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <ScreenSection>
          <CollectionSkeleton />
        </ScreenSection>
      )}
    </Screen>
  );
}
