import without from 'lodash/without';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ScrollContent} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {Touchable} from '../../components/Touchable';

interface RecentQueriesProps {
  queries: string[];
  onSelect: (query: string) => void;
  onChange: (queries: string[]) => void;
}

export function RecentQueries({queries, onSelect, onChange}: RecentQueriesProps): ReactElement {
  const {t} = useTranslation();
  if (queries.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('search.intro.title')}
        message={t('search.intro.message')}
      />
    );
  }
  return (
    <ScrollContent keyboardDismissMode="on-drag">
      <SectionHeader
        title={t('search.recent.title')}
        action={{label: t('search.recent.clear'), onPress: () => onChange([])}}
      />
      <RowGroup>
        {queries.map(query => (
          <ListRow
            key={query}
            icon="time-outline"
            title={query}
            onPress={() => onSelect(query)}
            control={
              <Touchable
                aria-label={t('search.recent.remove', {query})}
                hitSlop={13}
                onPress={() => onChange(without(queries, query))}>
                <Icon name="close" size={18} color="secondary" />
              </Touchable>
            }
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
