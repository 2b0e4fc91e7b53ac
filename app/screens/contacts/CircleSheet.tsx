import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type Circle, CIRCLES} from '../../../core/contacts/types';
import {ActionSheet} from '../../components/ActionSheet';
import {ListRow} from '../../components/ListRow';
import {useContactLabels} from '../../hooks/useContactLabels';
import {type SheetHandle, useSheet} from '../../hooks/useSheet';

interface CircleProps {
  /** Undefined marks no option, for a selection of several contacts. */
  value?: Circle | null;
  onChange: (circle: Circle | null) => void;
}

export function CircleSheet({
  sheet,
  value,
  onChange,
}: CircleProps & {sheet: SheetHandle}): ReactElement {
  const {t} = useTranslation();
  const {formatCircle} = useContactLabels();
  return (
    <ActionSheet
      sheet={sheet}
      title={t('contacts.circles.question')}
      actions={[...CIRCLES, null].map(circle => ({
        title: formatCircle(circle),
        subtitle: circle && t(`contacts.circles.descriptions.${circle}`),
        isSelected: circle === value,
        onPress: () => onChange(circle),
      }))}
    />
  );
}

export function CircleRow(props: Required<CircleProps>): ReactElement {
  const {t} = useTranslation();
  const {formatCircle} = useContactLabels();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        icon="disc"
        tone="accent"
        title={formatCircle(props.value)}
        subtitle={t('contacts.circles.closeness')}
        onPress={sheet.open}
      />
      <CircleSheet sheet={sheet} {...props} />
    </>
  );
}
