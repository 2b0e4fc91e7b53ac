import {createSelector} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SIZES, SPACING} from '../../../../core/design/tokens';
import type {RowDuplicate} from '../../../../core/import/matchRows';
import {listMergeAdditions} from '../../../../core/import/mergeAdditions';
import {ListRow} from '../../../components/ListRow';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useRecord} from '../../../hooks/useRecord';
import {useAppSelector} from '../../../redux/hooks';
import {selectImportantDates} from '../../../redux/selectors/contactSelectors';
import {joinLabels} from '../../../utils/joinLabels';
import {getRowTitle, type PreviewRowProps, RowAvatar} from './rowPresentation';

/** On a narrower screen, or with larger text, the control goes below the name. */
const MIN_INLINE_WIDTH = 360;

const selectDatesByContact = createSelector(selectImportantDates, dates =>
  groupBy(dates, 'contactId'),
);

export const DuplicateRow = memo(
  ({
    row,
    duplicate,
    action,
    onActionChange,
    onOpen,
  }: PreviewRowProps & {duplicate: RowDuplicate}): ReactElement => {
    const {t} = useTranslation();
    const {width, fontScale} = useWindowDimensions();
    const {target, reason, name} = duplicate;
    const existingContact = useRecord('contacts', typeof target === 'string' ? target : null);
    const existingDates = useAppSelector(state => selectDatesByContact(state)[target]);
    const title = getRowTitle(row.contact, t);

    function describeEffect(): string | null {
      if (action === 'create') {
        return t('import.review.effects.separate');
      }
      if (!existingContact) {
        return t('import.review.effects.repeated');
      }
      if (action === 'skip') {
        return null;
      }
      const additions = listMergeAdditions(existingContact, existingDates ?? [], row.contact);
      return additions.length === 1
        ? t(`import.review.additions.${additions[0]}`)
        : t('import.review.effects.additions', {count: additions.length});
    }

    const reasonText = t(`import.review.reasons.${reason}`);
    const isInline = width / fontScale >= MIN_INLINE_WIDTH;
    const control = (
      <View style={isInline ? styles.inlineControl : styles.stackedControl}>
        <SegmentedControl
          isInset
          options={[
            {value: 'merge', label: t('import.review.options.merge.title')},
            {value: 'skip', label: t('import.review.options.skip.title')},
          ]}
          value={action}
          onChange={nextAction => onActionChange([row], nextAction)}
        />
      </View>
    );
    return (
      <>
        <ListRow
          leading={<RowAvatar contact={row.contact} contactId={existingContact?.id} />}
          title={title}
          subtitle={joinLabels(
            name && name !== title
              ? t('import.review.reasonWithName', {reason: reasonText, name})
              : reasonText,
            describeEffect(),
          )}
          subtitleLineCount={3}
          control={isInline && control}
          onPress={() => onOpen(row)}
        />
        {!isInline && control}
      </>
    );
  },
);

const styles = StyleSheet.create({
  inlineControl: {width: 114},
  stackedControl: {
    marginLeft: SPACING.card + SIZES.tile + SPACING.gap,
    marginRight: SPACING.card,
    marginBottom: SPACING.gap,
  },
});
