import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {applyOpacity, RADII, SPACING} from '../../../../core/design/tokens';
import type {Task, TaskStatus} from '../../../../core/tasks/types';
import {AppText} from '../../../components/AppText';
import {getRecordKey} from '../../../components/CardList';
import {FLOATING_BUTTON_CLEARANCE} from '../../../components/FloatingButton';
import {Column} from '../../../components/Layout';
import {SectionHeader} from '../../../components/SectionHeader';
import {useTheme} from '../../../context/ThemeContext';

interface BoardColumnProps {
  status: TaskStatus;
  tasks: Task[];
  width: number;
  isDropTarget: boolean;
  renderCard: ListRenderItem<Task>;
}

export const BoardColumn = memo(
  ({status, tasks, width, isDropTarget, renderCard}: BoardColumnProps): ReactElement => {
    const {t} = useTranslation();
    const {colors} = useTheme();
    return (
      <Column style={{width}}>
        {isDropTarget && (
          <View
            style={[
              styles.highlight,
              {borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary)},
            ]}
          />
        )}
        <SectionHeader title={t(`tasks.statuses.${status}`)} count={tasks.length} />
        <FlashList
          data={tasks}
          renderItem={renderCard}
          keyExtractor={getRecordKey}
          maintainVisibleContentPosition={{disabled: true}}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.cards}
          ListEmptyComponent={
            <View style={[styles.placeholder, {borderColor: colors.divider}]}>
              <AppText variant="caption" color="secondary" isCentered>
                {t('tasks.board.emptyColumn')}
              </AppText>
            </View>
          }
        />
      </Column>
    );
  },
);

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    top: -2,
    bottom: 4,
    left: -7,
    right: -7,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  cards: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
  placeholder: {
    paddingHorizontal: SPACING.card,
    paddingVertical: 44,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
});
