import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_TERM_COUNT} from '../../../core/analysis/vocabulary';
import type {VocabularyTerm} from '../../../core/interactions/types';
import {buildCreateWrite, buildDeleteWrite} from '../../../core/records/writes';
import {AppText} from '../../components/AppText';
import {CardList, getRecordKey} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Screen, ScreenSection} from '../../components/Screen';
import {CollectionSkeleton} from '../../components/CollectionSkeleton';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {createListSelector, selectIsLoaded} from '../../redux/selectors/recordSelectors';
import {saveUndoableWrites} from '../../redux/thunks/writeThunks';
import {VocabularyInput} from './VocabularyInput';

const selectSortedTerms = createSelector(createListSelector('vocabularyTerms'), terms =>
  orderBy(terms, ['createdAt', ({term}) => term.toLowerCase()], ['desc', 'asc']),
);

function TermRow({record}: {record: VocabularyTerm}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {id, term} = record;

  function removeTerm(): void {
    dispatch(
      saveUndoableWrites(
        [buildDeleteWrite('vocabularyTerms', id)],
        [buildCreateWrite('vocabularyTerms', record)],
        t('vocabulary.removed', {term}),
      ),
    );
  }

  return (
    <ListRow
      title={term}
      control={
        <IconButton
          icon="close"
          size={30}
          label={t('vocabulary.remove', {term})}
          onPress={removeTerm}
        />
      }
    />
  );
}

function renderTerm(record: VocabularyTerm): ReactElement {
  return <TermRow record={record} />;
}

export function VocabularyScreen(): ReactElement {
  const {t} = useTranslation();
  const terms = useAppSelector(selectSortedTerms);
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'vocabularyTerms'));
  const header = {title: t('vocabulary.count', {termCount: terms.length, limit: MAX_TERM_COUNT})};
  const isEmpty = terms.length === 0;

  return (
    <Screen>
      <StackHeader title={t('vocabulary.title')} />
      <ScreenSection>
        <VocabularyInput storedTerms={terms} />
      </ScreenSection>
      {isEmpty && !isLoaded && (
        <ScreenSection>
          <CollectionSkeleton />
        </ScreenSection>
      )}
      {isEmpty && isLoaded && (
        <EmptyState icon="text" {...t('vocabulary.empty', {returnObjects: true})} />
      )}
      {!isEmpty && (
        <CardList
          sections={[{key: 'terms', header, items: terms}]}
          renderItem={renderTerm}
          getItemKey={getRecordKey}
          ListHeaderComponent={
            <AppText variant="caption" color="secondary">
              {t('vocabulary.explanation')}
            </AppText>
          }
        />
      )}
    </Screen>
  );
}
