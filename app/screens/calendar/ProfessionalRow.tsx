import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {Toggle} from '../../components/Toggle';

export function ProfessionalRow(toggleProps: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  const {t} = useTranslation();
  const label = t('calendar.professional');
  return (
    <ListRow
      icon="briefcase"
      tone="success"
      title={label}
      subtitle={t('calendar.professionalHint')}
      subtitleLineCount={3}
      control={<Toggle label={label} {...toggleProps} />}
    />
  );
}
