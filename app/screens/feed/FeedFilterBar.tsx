import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../core/design/tokens';
import type {FeedFilter} from '../../../core/feed/types';
import {Chip, ChipBar} from '../../components/Chip';
import {useAppSelector} from '../../redux/hooks';
import {selectUnreviewedInteractionIds} from '../../redux/selectors/feedSelectors';
import {joinLabels} from '../../utils/joinLabels';

const FILTERS: FeedFilter[] = [
  'all',
  'unreviewed',
  'interaction',
  'task',
  'ping',
  'event',
  'import',
];

interface FeedFilterBarProps {
  value: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

export function FeedFilterBar({value, onChange}: FeedFilterBarProps): ReactElement {
  const {t} = useTranslation();
  const unreviewedCount = useAppSelector(state => selectUnreviewedInteractionIds(state).size);
  return (
    <View style={styles.fullWidth}>
      <ChipBar>
        {FILTERS.map(filter => (
          <Chip
            key={filter}
            label={joinLabels(
              t(`feed.filters.${filter}`),
              filter === 'unreviewed' &&
                unreviewedCount > 0 &&
                t('common.number', {value: unreviewedCount}),
            )}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: {marginHorizontal: -SPACING.screen, marginBottom: -SPACING.tiny},
});
