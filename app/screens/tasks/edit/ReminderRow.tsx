import {addHours} from 'date-fns/addHours';
import {startOfHour} from 'date-fns/startOfHour';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findReminderPreset,
  listReminderPresets,
  type TaskSchedule,
} from '../../../../core/tasks/deadlines';
import {ActionSheet, type SheetAction} from '../../../components/ActionSheet';
import {ListRow} from '../../../components/ListRow';
import {showToast} from '../../../components/Toast';
import {useDateTimePicker} from '../../../hooks/useDateTimePicker';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSheet} from '../../../hooks/useSheet';

interface ReminderRowProps {
  schedule: TaskSchedule;
  onChange: (remindAt: number | null) => void;
}

export function ReminderRow({schedule, onChange}: ReminderRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatTime, formatDayAndTime} = useFormatters();
  const {pickDateTime, pickerElement} = useDateTimePicker();
  const sheet = useSheet();
  const title = t('tasks.reminder.title');
  const presetTimes = listReminderPresets(schedule)
    .map(({remindAt}) => remindAt)
    .filter(remindAt => remindAt > Date.now());

  function formatReminder(remindAt: number | null): string {
    if (remindAt === null) {
      return t('tasks.reminder.none');
    }
    const preset = findReminderPreset({...schedule, remindAt});
    return preset
      ? t(`tasks.reminder.${preset.name}`, {time: formatTime(remindAt)})
      : formatDayAndTime(remindAt);
  }

  function createOption(remindAt: number | null): SheetAction {
    return {
      icon: 'notifications',
      title: formatReminder(remindAt),
      isSelected: remindAt === schedule.remindAt,
      onPress: () => onChange(remindAt),
    };
  }

  async function pickCustomTime(): Promise<void> {
    const value = Math.max(schedule.remindAt ?? 0, addHours(startOfHour(Date.now()), 1).getTime());
    const day = await pickDateTime({mode: 'date', title, value});
    const remindAt = day === null ? null : await pickDateTime({mode: 'time', title, value: day});
    if (remindAt === null) {
      return;
    }
    if (remindAt > Date.now()) {
      onChange(remindAt);
    } else {
      showToast({text: t('tasks.reminder.inPast'), tone: 'error'});
    }
  }

  return (
    <>
      <ListRow
        icon="notifications"
        title={formatReminder(schedule.remindAt)}
        subtitle={title}
        onPress={sheet.open}
      />
      <ActionSheet
        sheet={sheet}
        title={title}
        actions={[
          ...presetTimes.map(createOption),
          {
            icon: 'alarm',
            tone: 'warning',
            title: t('tasks.reminder.custom'),
            onPress: pickCustomTime,
          },
          {...createOption(null), icon: 'notifications-off', tone: 'secondary'},
        ]}
      />
      {pickerElement}
    </>
  );
}
