import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';
import {Sheet, type SheetProps} from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading'
> {
  /** Marks the current value when the actions are the options of one setting. */
  isSelected?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'sheet' | 'title'> {
  /** `false` entries are left out. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({sheet, title, actions}: ActionSheetProps): ReactElement {
  return (
    <Sheet sheet={sheet} title={title} layout="rows">
      {compact(actions).map(({onPress, isSelected, ...row}, index) => (
        <ListRow
          key={index}
          {...row}
          aria-selected={isSelected}
          trailing={isSelected ? <Icon name="checkmark" /> : null}
          onPress={() => sheet.close(onPress)}
        />
      ))}
    </Sheet>
  );
}
