import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../../components/ActionSheet';
import {useCapability} from '../../../hooks/useCapability';
import type {SheetHandle} from '../../../hooks/useSheet';
import {type CalendarSource, SOURCE_ICONS} from './sources';

export function SourceSheet({
  sheet,
  onSelect,
}: {
  sheet: SheetHandle;
  onSelect: (source: CalendarSource) => void;
}): ReactElement {
  const {t} = useTranslation();
  const sources = [
    useCapability('google') && 'google',
    useCapability('microsoft') && 'microsoft',
    'icloud',
    'caldav',
    'ics',
  ] as const;
  return (
    <ActionSheet
      sheet={sheet}
      title={t('calendar.accounts.connect')}
      actions={sources.map(
        source =>
          source && {
            icon: SOURCE_ICONS[source],
            title: t(`calendar.sources.${source}`),
            subtitle: t(`calendar.sourceHints.${source}`),
            onPress: () => onSelect(source),
          },
      )}
    />
  );
}
