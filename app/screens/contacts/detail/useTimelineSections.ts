import sortBy from 'lodash/sortBy';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {buildTimeline, type TimelineItem} from '../../../../core/contacts/timeline';
import {isTaskOpen} from '../../../../core/tasks/taskWrites';
import type {Task} from '../../../../core/tasks/types';
import type {ListSection} from '../../../components/CardList';
import {useAppSelector} from '../../../redux/hooks';
import {selectContactRecords} from '../../../redux/selectors/contactSelectors';

export type TimelineRowItem = TimelineItem | {type: 'openTask'; id: string; task: Task};

/** The contact's open tasks, then its history. */
export function useTimelineSections(contactId: string): ListSection<TimelineRowItem>[] {
  const {t} = useTranslation();
  const records = useAppSelector(state => selectContactRecords(state, contactId));
  return useMemo(() => {
    const openTasks = sortBy(records.tasks.filter(isTaskOpen), 'dueAt');
    return [
      {
        key: 'openTasks',
        items: openTasks.map(task => ({type: 'openTask' as const, id: `open:${task.id}`, task})),
      },
      {
        key: 'history',
        header: openTasks.length > 0 ? {title: t('contacts.timeline.history')} : undefined,
        items: buildTimeline(records),
      },
    ];
  }, [records, t]);
}
