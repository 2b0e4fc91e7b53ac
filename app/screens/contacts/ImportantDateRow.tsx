import type {ReactElement} from 'react';
import type {ImportantDate} from '../../../core/contacts/types';
import type {IconName} from '../../components/Icon';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {useContactLabels} from '../../hooks/useContactLabels';

const DATE_ICONS: Record<ImportantDate['kind'], IconName> = {
  birthday: 'gift',
  anniversary: 'heart',
  custom: 'star',
};

export function ImportantDateRow({
  date,
  ...props
}: Partial<ListRowProps> & {date: ImportantDate}): ReactElement {
  const {formatDateName, formatCalendarDate} = useContactLabels();
  return (
    <ListRow
      icon={DATE_ICONS[date.kind]}
      tone="accent"
      title={formatDateName(date)}
      subtitle={formatCalendarDate(date)}
      {...props}
    />
  );
}
