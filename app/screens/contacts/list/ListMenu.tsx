import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CONTACT_SORT_ORDERS, type ContactSortOrder} from '../../../../core/contacts/contactFilters';
import {ActionSheet} from '../../../components/ActionSheet';
import {IconButton} from '../../../components/IconButton';
import {useSheet} from '../../../hooks/useSheet';

const SORT_ICONS = {name: 'text', lastTouchAt: 'time', createdAt: 'calendar'} as const;

interface ListMenuProps {
  sortOrder: ContactSortOrder;
  onSort: (sortOrder: ContactSortOrder) => void;
  onStartSelection: () => void;
}

export function ListMenu({sortOrder, onSort, onStartSelection}: ListMenuProps): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="options-outline" label={t('contacts.list.options')} onPress={sheet.open} />
      <ActionSheet
        sheet={sheet}
        actions={[
          ...CONTACT_SORT_ORDERS.map(order => ({
            icon: SORT_ICONS[order],
            title: t(`contacts.list.sort.${order}`),
            isSelected: order === sortOrder,
            onPress: () => onSort(order),
          })),
          {
            icon: 'checkmark-circle',
            tone: 'success',
            title: t('contacts.selection.start'),
            onPress: onStartSelection,
          },
          {
            icon: 'pricetags',
            tone: 'accent',
            title: t('contacts.tags.manage'),
            onPress: () => navigate('Tags'),
          },
          {
            icon: 'trash',
            tone: 'secondary',
            title: t('contacts.deleted.title'),
            onPress: () => navigate('RecentlyDeleted'),
          },
        ]}
      />
    </>
  );
}
