import {addDays} from 'date-fns/addDays';
import {isSameDay} from 'date-fns/isSameDay';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createDayDeadline,
  type Deadline,
  NO_DEADLINE,
  setDeadlineDay,
} from '../../../../core/tasks/deadlines';
import {ActionSheet} from '../../../components/ActionSheet';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {useDateTimePicker} from '../../../hooks/useDateTimePicker';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSheet} from '../../../hooks/useSheet';

const DEFAULT_DUE_HOUR = 17;
const DAY_PRESETS = [
  {titleKey: 'time.today', dayOffset: 0, icon: 'today'},
  {titleKey: 'time.tomorrow', dayOffset: 1, icon: 'sunny'},
  {titleKey: 'tasks.deadline.nextWeek', dayOffset: 7, icon: 'arrow-redo'},
] as const;

interface DeadlineRowProps {
  deadline: Deadline;
  onChange: (deadline: Deadline) => void;
}

export function DeadlineRow({deadline, onChange}: DeadlineRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatLongDay, formatDayAndTime} = useFormatters();
  const {pickDateTime, pickerElement} = useDateTimePicker();
  const sheet = useSheet();
  const {dueAt, hasDueTime} = deadline;
  const title = t('tasks.deadline.title');
  const formatDeadline = hasDueTime ? formatDayAndTime : formatLongDay;

  async function pickDay(): Promise<void> {
    const day = await pickDateTime({mode: 'date', title, value: dueAt ?? Date.now()});
    if (day !== null) {
      onChange(setDeadlineDay(deadline, day));
    }
  }

  async function pickTime(day: number): Promise<void> {
    const value = hasDueTime ? day : new Date(day).setHours(DEFAULT_DUE_HOUR, 0, 0, 0);
    const time = await pickDateTime({mode: 'time', title, value});
    if (time !== null) {
      onChange({dueAt: time, hasDueTime: true});
    }
  }

  return (
    <>
      <ListRow
        icon="calendar"
        tone="warning"
        title={dueAt === null ? t('tasks.noDeadline') : formatDeadline(dueAt)}
        subtitle={title}
        control={
          dueAt !== null && (
            <IconButton
              icon="time-outline"
              size={36}
              label={t('tasks.deadline.pickTime')}
              onPress={() => pickTime(dueAt)}
            />
          )
        }
        onPress={sheet.open}
      />
      <ActionSheet
        sheet={sheet}
        title={title}
        actions={[
          ...DAY_PRESETS.map(({titleKey, dayOffset, icon}) => {
            const day = addDays(Date.now(), dayOffset).getTime();
            return {
              icon,
              title: t(titleKey),
              subtitle: formatLongDay(day),
              isSelected: dueAt !== null && isSameDay(dueAt, day),
              onPress: () => onChange(setDeadlineDay(deadline, day)),
            };
          }),
          {
            icon: 'calendar',
            tone: 'warning',
            title: t('tasks.deadline.pickDate'),
            onPress: pickDay,
          },
          dueAt !== null &&
            hasDueTime && {
              icon: 'time',
              tone: 'secondary',
              title: t('tasks.deadline.removeTime'),
              onPress: () => onChange(createDayDeadline(dueAt)),
            },
          dueAt !== null && {
            icon: 'close',
            tone: 'secondary',
            title: t('tasks.noDeadline'),
            onPress: () => onChange(NO_DEADLINE),
          },
        ]}
      />
      {pickerElement}
    </>
  );
}
