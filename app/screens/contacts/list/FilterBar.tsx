import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type ContactFilter, EMPTY_CONTACT_FILTER} from '../../../../core/contacts/contactFilters';
import {CIRCLES} from '../../../../core/contacts/types';
import {SPACING} from '../../../../core/design/tokens';
import {ActionSheet} from '../../../components/ActionSheet';
import {Chip, ChipBar} from '../../../components/Chip';
import {useContactLabels} from '../../../hooks/useContactLabels';
import {useSheet} from '../../../hooks/useSheet';
import {useAppSelector} from '../../../redux/hooks';
import {selectOverdueCount, selectTagCounts} from '../../../redux/selectors/contactSelectors';
import {joinLabels} from '../../../utils/joinLabels';

export interface FilterProps {
  filter: ContactFilter;
  onChange: (filter: ContactFilter) => void;
}

interface OptionChipProps<Value> {
  title: string;
  /** The option whose value is null turns the filter off. */
  options: {value: Value | null; label: string}[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function OptionChip<Value>({
  title,
  options,
  value,
  onChange,
}: OptionChipProps<Value>): ReactElement {
  const sheet = useSheet();
  const selectedOption = options.find(option => value !== null && option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? title}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={sheet.open}
      />
      <ActionSheet
        sheet={sheet}
        title={title}
        actions={options.map(option => ({
          title: option.label,
          isSelected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}

export function FilterBar({filter, onChange}: FilterProps): ReactElement {
  const {t} = useTranslation();
  const {formatCircle} = useContactLabels();
  const overdueCount = useAppSelector(selectOverdueCount);
  const tagCounts = useAppSelector(selectTagCounts);
  const {query, tag, circle, isOverdue} = filter;
  return (
    <View style={styles.bar}>
      <ChipBar>
        <Chip
          label={t('contacts.list.all')}
          isSelected={tag === null && circle === null && !isOverdue}
          onPress={() => onChange({...EMPTY_CONTACT_FILTER, query})}
        />
        <Chip
          label={joinLabels(
            t('contacts.list.overdue'),
            overdueCount > 0 && t('common.number', {value: overdueCount}),
          )}
          isSelected={isOverdue}
          onPress={() => onChange({...filter, isOverdue: !isOverdue})}
        />
        <OptionChip<ContactFilter['circle']>
          title={t('contacts.list.circle')}
          options={[
            {value: null, label: t('contacts.list.anyCircle')},
            ...CIRCLES.map(value => ({value, label: formatCircle(value)})),
            {value: 'unassigned', label: formatCircle(null)},
          ]}
          value={circle}
          onChange={value => onChange({...filter, circle: value})}
        />
        {(tagCounts.length > 0 || tag !== null) && (
          <OptionChip
            title={t('contacts.list.tag')}
            options={[
              {value: null, label: t('contacts.list.anyTag')},
              ...tagCounts.map(({tag: value}) => ({value, label: value})),
            ]}
            value={tag}
            onChange={value => onChange({...filter, tag: value})}
          />
        )}
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({bar: {marginTop: -SPACING.tiny, marginBottom: SPACING.small}});
