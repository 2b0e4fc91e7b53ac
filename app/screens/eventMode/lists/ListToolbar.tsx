import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {SPACING} from '../../../../core/design/tokens';
import type {ListKey} from '../../../../core/eventMode/types';
import {ActionSheet} from '../../../components/ActionSheet';
import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Layout';
import {showToast} from '../../../components/Toast';
import {useConfirm} from '../../../context/ConfirmContext';
import {useTheme} from '../../../context/ThemeContext';
import {useSheet} from '../../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectListItemCount} from '../../../redux/selectors/eventModeSelectors';
import {clearList} from '../../../redux/thunks/eventListThunks';
import {getApiErrorText} from '../../../utils/apiErrorText';

interface ListToolbarProps extends ListKey {
  isRanking: boolean;
  isMarkedOnly: boolean;
  onFilterChange: (isMarkedOnly: boolean) => void;
}

export function ListToolbar({
  isRanking,
  isMarkedOnly,
  onFilterChange,
  ...listKey
}: ListToolbarProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const sheet = useSheet();
  const {eventId, list} = listKey;
  const count = useAppSelector(state => selectListItemCount(state, eventId, list));
  const countLabel = t(`eventMode.lists.${list}.count`, {count});

  async function confirmRemoval(): Promise<void> {
    const options = t('eventMode.menu.confirmRemoveAll', {returnObjects: true, items: countLabel});
    if (await requestConfirmation({...options, isDestructive: true})) {
      showToast({text: t('eventMode.menu.removing', {items: countLabel})});
      dispatch(clearList(listKey)).catch(error =>
        showToast({text: getApiErrorText(error, t), tone: 'error'}),
      );
    }
  }

  return (
    <>
      <Row gap={SPACING.small}>
        <Row gap={SPACING.small} isFlexible isWrapping>
          {list === 'participants' ? (
            <AppText variant="caption" color="secondary">
              {count > 0 ? countLabel : t('eventMode.people.fromInvitation')}
            </AppText>
          ) : (
            <>
              <Chip
                label={t('eventMode.all', {itemCount: count})}
                isSelected={!isMarkedOnly}
                onPress={() => onFilterChange(false)}
              />
              <Chip
                label={t(`eventMode.lists.${list}.marked`)}
                isSelected={isMarkedOnly}
                onPress={() => onFilterChange(true)}
              />
            </>
          )}
        </Row>
        {isRanking && (
          <ActivityIndicator aria-label={t('eventMode.ranking.updating')} color={colors.accent} />
        )}
        <IconButton
          icon="add"
          size={36}
          label={t(`eventMode.lists.${list}.addTitle`)}
          onPress={sheet.open}
        />
      </Row>
      <ActionSheet
        sheet={sheet}
        title={t(`eventMode.lists.${list}.title`)}
        actions={[
          {
            icon: 'download',
            title: t('eventMode.menu.import'),
            subtitle: t(`eventMode.lists.${list}.importHint`),
            onPress: () => navigation.navigate('EventListImport', listKey),
          },
          {
            icon: 'create',
            tone: 'success',
            title: t('eventMode.menu.addOne'),
            onPress: () => navigation.navigate('EventItemEdit', listKey),
          },
          count > 0 && {
            icon: 'trash',
            tone: 'error',
            title: t('eventMode.menu.removeAll'),
            onPress: confirmRemoval,
          },
        ]}
      />
    </>
  );
}
