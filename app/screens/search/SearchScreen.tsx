import {type ReactElement, useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';
import {SPACING} from '../../../core/design/tokens';
import {MAX_QUERY_LENGTH, parseQuery} from '../../../core/search/query';
import {addRecentQuery} from '../../../core/search/recentQueries';
import {ErrorState} from '../../components/EmptyState';
import {BackButton} from '../../components/Header';
import {Column, Row} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {usePreference} from '../../hooks/usePreference';
import type {ScreenProps} from '../../navigation/types';
import {getApiErrorText} from '../../utils/apiErrorText';
import {RecentQueries} from './RecentQueries';
import {ResultsSkeleton, SearchResultsView} from './SearchResultsView';
import {useSearch} from './useSearch';

const NO_QUERIES: string[] = [];

export function SearchScreen({route: {params}}: ScreenProps<'Search'>): ReactElement {
  const {t} = useTranslation();
  const fieldRef = useRef<TextInput>(null);
  const [text, setText] = useState(params?.query ?? '');
  const [recentQueries, setRecentQueries] = usePreference('recentQueries', NO_QUERIES);
  const query = parseQuery(text).length > 0 ? text.trim().slice(0, MAX_QUERY_LENGTH) : '';
  const {response, error, retry} = useSearch(query);

  useEffect(() => setText(params?.query ?? ''), [params]);

  const saveQuery = useCallback(
    (usedQuery: string) => setRecentQueries(addRecentQuery(recentQueries, usedQuery)),
    [recentQueries, setRecentQueries],
  );
  const clearText = useCallback(() => {
    setText('');
    fieldRef.current?.focus();
  }, []);

  function renderContent(): ReactElement {
    if (query === '') {
      return (
        <RecentQueries queries={recentQueries} onSelect={setText} onChange={setRecentQueries} />
      );
    }
    if (error) {
      return (
        <ErrorState
          title={t('search.errorTitle')}
          message={getApiErrorText(error, t)}
          onRetry={retry}
        />
      );
    }
    if (!response) {
      return <ResultsSkeleton />;
    }
    return <SearchResultsView response={response} onOpenHit={saveQuery} onClear={clearText} />;
  }

  return (
    <Screen>
      <Row style={styles.header}>
        <BackButton />
        <Column isFlexible>
          <SearchField
            inputRef={fieldRef}
            autoFocus={!params?.query}
            placeholder={t('search.placeholder')}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => query !== '' && saveQuery(query)}
          />
        </Column>
      </Row>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.small,
  },
});
