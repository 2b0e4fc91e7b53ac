import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenSection} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {useFormatters} from '../../../hooks/useFormatters';
import type {EventListRow} from '../../../redux/selectors/eventListRows';
import {AgendaItemCard} from './AgendaItemCard';
import {ExhibitorCard} from './ExhibitorCard';
import {PersonCard} from './PersonCard';

function RowContent({row}: {row: EventListRow}): ReactElement {
  const {t} = useTranslation();
  const {formatDayHeading} = useFormatters();
  switch (row.type) {
    case 'exhibitor':
      return <ExhibitorCard exhibitor={row.exhibitor} />;
    case 'day':
      return <SectionHeader title={formatDayHeading(row.day)} />;
    case 'agendaItem':
      return <AgendaItemCard item={row.item} overlappingTitle={row.overlappingTitle} />;
    case 'section':
      return <SectionHeader title={t(`eventMode.people.${row.name}`)} count={row.count} />;
    case 'person':
      return <PersonCard match={row.match} participant={row.participant} />;
  }
}

export function renderListRow({item}: {item: EventListRow}): ReactElement {
  return (
    <ScreenSection>
      <RowContent row={item} />
    </ScreenSection>
  );
}
