import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../core/design/tokens';
import type {ListKey} from '../../../../core/eventMode/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Illustration} from '../../../components/Illustration';
import {Column, Row} from '../../../components/Layout';
import {ScreenSection} from '../../../components/Screen';
import {CollectionSkeleton} from '../../../components/CollectionSkeleton';
import {useAppSelector} from '../../../redux/hooks';
import {selectIsLoaded} from '../../../redux/selectors/recordSelectors';
import {LIST_ICONS} from './listIcons';

interface EmptyListProps extends ListKey {
  /** Without any filter. */
  itemCount: number;
  query: string;
}

export function EmptyList({itemCount, query, ...listKey}: EmptyListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {list} = listKey;
  const isLoaded = useAppSelector(state => selectIsLoaded(state, list));

  if (itemCount > 0) {
    return (
      <AppText color="secondary" isCentered style={styles.message}>
        {query.trim() || list === 'participants'
          ? t('eventMode.noResults', {query})
          : t(`eventMode.lists.${list}.noneMarked`)}
      </AppText>
    );
  }
  if (!isLoaded) {
    return (
      <ScreenSection>
        <CollectionSkeleton rowCount={4} />
      </ScreenSection>
    );
  }
  return (
    <ScreenSection style={styles.empty}>
      <Illustration icon={LIST_ICONS[list]} size={104} />
      <Column gap={SPACING.tiny}>
        <AppText role="heading" variant="heading" isCentered>
          {t(`eventMode.lists.${list}.emptyTitle`)}
        </AppText>
        <AppText color="secondary" isCentered>
          {t(`eventMode.lists.${list}.emptyMessage`)}
        </AppText>
      </Column>
      <Row gap={SPACING.small} isWrapping style={styles.actions}>
        <Button
          isSmall
          icon="download"
          label={t('eventMode.menu.import')}
          onPress={() => navigation.navigate('EventListImport', listKey)}
        />
        <Button
          isSmall
          variant="tinted"
          label={t('eventMode.menu.addOne')}
          onPress={() => navigation.navigate('EventItemEdit', listKey)}
        />
      </Row>
    </ScreenSection>
  );
}

const styles = StyleSheet.create({
  message: {padding: SPACING.screen},
  empty: {paddingTop: SPACING.gap, paddingBottom: SPACING.screen},
  actions: {justifyContent: 'center'},
});
