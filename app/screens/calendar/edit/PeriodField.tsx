import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getNextDayStart} from '../../../../core/calendar/agenda';
import {type EventPeriod, moveStart, setAllDay} from '../../../../core/calendar/eventForm';
import {SPACING} from '../../../../core/design/tokens';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {Row, Spacer} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {Toggle} from '../../../components/Toggle';
import {useDateTimePicker} from '../../../hooks/useDateTimePicker';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinLabels} from '../../../utils/joinLabels';

interface InstantRowProps {
  boundary: 'start' | 'end';
  value: number;
  hasTime: boolean;
  onChange: (value: number) => void;
}

export function InstantRow({boundary, value, hasTime, onChange}: InstantRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatDay, formatTime} = useFormatters();
  const {pickDateTime, pickerElement} = useDateTimePicker();

  function renderButton(mode: 'date' | 'time', title: string, label: string): ReactElement {
    return (
      <Button
        isSmall
        variant="tinted"
        label={label}
        aria-label={joinLabels(title, label)}
        onPress={async () => onChange((await pickDateTime({mode, title, value})) ?? value)}
      />
    );
  }

  return (
    <>
      <Row gap={SPACING.small} isWrapping style={styles.row}>
        <AppText variant="strong">{t(`calendar.form.${boundary}s`)}</AppText>
        <Spacer />
        {renderButton('date', t(`calendar.form.${boundary}Date`), formatDay(value))}
        {hasTime && renderButton('time', t(`calendar.form.${boundary}Time`), formatTime(value))}
      </Row>
      {pickerElement}
    </>
  );
}

export function PeriodField({
  period,
  onChange,
}: {
  period: EventPeriod;
  onChange: (period: EventPeriod) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {startAt, endAt, allDay} = period;
  return (
    <RowGroup>
      <ListRow
        title={t('calendar.allDay')}
        control={
          <Toggle
            label={t('calendar.allDay')}
            isOn={allDay}
            onChange={isOn => onChange(setAllDay(period, isOn))}
          />
        }
      />
      <InstantRow
        boundary="start"
        value={startAt}
        hasTime={!allDay}
        onChange={value => onChange(moveStart(period, value))}
      />
      <InstantRow
        boundary="end"
        value={allDay ? endAt - 1 : endAt}
        hasTime={!allDay}
        onChange={value => onChange({...period, endAt: allDay ? getNextDayStart(value) : value})}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap},
});
