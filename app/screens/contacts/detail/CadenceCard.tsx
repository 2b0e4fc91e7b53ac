import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getCadenceDueAt, isCadenceOverdue} from '../../../../core/contacts/cadence';
import {type DateOccurrence, listUpcomingDates} from '../../../../core/contacts/importantDates';
import type {Contact} from '../../../../core/contacts/types';
import {DAY_MS, HOUR_MS} from '../../../../core/time/durations';
import {Badge} from '../../../components/Badge';
import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {ProgressBar} from '../../../components/ProgressBar';
import {useContactLabels} from '../../../hooks/useContactLabels';
import {useFormatters} from '../../../hooks/useFormatters';
import {useUser} from '../../../hooks/useRecord';
import {useSheet} from '../../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectContactRecords} from '../../../redux/selectors/contactSelectors';
import {selectNow} from '../../../redux/slices/environmentSlice';
import {setCadence} from '../../../redux/thunks/contactThunks';
import {joinLabels} from '../../../utils/joinLabels';
import {CadenceSheet} from '../CadenceSheet';
import {ImportantDateRow} from '../ImportantDateRow';

const UPCOMING_DAY_COUNT = 60;

function CadenceRow({contact, onPress}: {contact: Contact; onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  const {formatCadence, formatLastTouch} = useContactLabels();
  const now = useAppSelector(selectNow);
  const {cadenceDays} = contact;
  const dueAt = getCadenceDueAt(contact);
  const subtitle = formatLastTouch(contact.lastTouchAt);
  if (cadenceDays === null || dueAt === null) {
    const title = t('contacts.cadence.prompt');
    return <ListRow icon="repeat" title={title} subtitle={subtitle} onPress={onPress} />;
  }
  const remainingDays = (dueAt - now) / DAY_MS;
  const count = Math.max(1, Math.round(Math.abs(remainingDays)));
  const isOverdue = isCadenceOverdue(contact, now);
  const tone = isOverdue ? 'warning' : 'success';
  const label = t(isOverdue ? 'contacts.cadence.overdueBy' : 'contacts.cadence.dueIn', {count});
  return (
    <ListRow
      title={formatCadence(cadenceDays)}
      subtitle={subtitle}
      trailing={<Badge tone={tone} label={label} />}
      onPress={onPress}>
      <ProgressBar label={label} tone={tone} fraction={1 - remainingDays / cadenceDays} />
    </ListRow>
  );
}

function UpcomingDateRow({date, startAt, daysUntil, yearCount}: DateOccurrence): ReactElement {
  const {t} = useTranslation();
  const {formatLongDay} = useFormatters();
  const name = useContactLabels().formatDateName(date);
  const titleKey = (['today', 'tomorrow'] as const).at(daysUntil) ?? 'inDays';
  const yearKey = date.kind === 'birthday' ? 'contacts.dates.age' : 'contacts.dates.years';
  return (
    <ImportantDateRow
      date={date}
      title={t(`contacts.dates.${titleKey}`, {name, count: daysUntil})}
      subtitle={joinLabels(
        formatLongDay(startAt + 12 * HOUR_MS),
        yearCount !== null && t(yearKey, {count: yearCount}),
      )}
    />
  );
}

/** Whether it is time to get in touch: the cadence and the upcoming dates. */
export function CadenceCard({contact}: {contact: Contact}): ReactElement {
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const now = useAppSelector(selectNow);
  const {importantDates} = useAppSelector(state => selectContactRecords(state, contact.id));
  const {timezone} = useUser();
  return (
    <>
      <RowGroup>
        <CadenceRow contact={contact} onPress={sheet.open} />
        {listUpcomingDates(importantDates, now, timezone, UPCOMING_DAY_COUNT).map(occurrence => (
          <UpcomingDateRow key={occurrence.date.id} {...occurrence} />
        ))}
      </RowGroup>
      <CadenceSheet
        sheet={sheet}
        value={contact.cadenceDays}
        onChange={cadenceDays => dispatch(setCadence([contact], cadenceDays))}
      />
    </>
  );
}
