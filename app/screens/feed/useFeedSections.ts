import {startOfDay} from 'date-fns/startOfDay';
import groupBy from 'lodash/groupBy';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getActivityId} from '../../../core/feed/activityWrites';
import type {ActivityItem, FeedFilter} from '../../../core/feed/types';
import type {ListSection} from '../../components/CardList';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {selectDueSoonTasks, selectFeedItems} from '../../redux/selectors/feedSelectors';

const PAGE_SIZE = 50;
const COLLAPSED_TASK_COUNT = 3;

export type FeedItem = Pick<ActivityItem, 'id' | 'type' | 'refId'>;

export function useFeedSections(filter: FeedFilter): {
  sections: ListSection<FeedItem>[];
  loadNextPage: () => void;
} {
  const {t} = useTranslation();
  const {formatDayHeading} = useFormatters();
  const dueSoonTasks = useAppSelector(selectDueSoonTasks);
  const activityItems = useAppSelector(state => selectFeedItems(state, filter));
  const hasTasks = filter === 'all' || filter === 'task';
  const [itemCount, setItemCount] = useState(PAGE_SIZE);
  const [taskCount, setTaskCount] = useState(COLLAPSED_TASK_COUNT);

  const sections = useMemo(() => {
    const taskItems = dueSoonTasks
      .slice(0, hasTasks ? taskCount : 0)
      .map(({id}): FeedItem => ({id: getActivityId('task', id), type: 'task', refId: id}));
    const taskItemIds = new Set(taskItems.map(({id}) => id));
    const pageItems = activityItems.slice(0, itemCount).filter(({id}) => !taskItemIds.has(id));
    const itemsByDay = groupBy(pageItems, ({at}) => `day-${startOfDay(at).getTime()}`);
    const showAllAction = {
      label: t('feed.showAll', {count: dueSoonTasks.length}),
      onPress: () => setTaskCount(Infinity),
    };
    return [
      {
        key: 'dueSoon',
        header: {
          title: t('feed.dueSoon'),
          action: dueSoonTasks.length > taskCount ? showAllAction : undefined,
        },
        items: taskItems,
      },
      ...Object.entries(itemsByDay).map(([key, items]) => ({
        key,
        header: {title: formatDayHeading(items[0].at)},
        items,
      })),
    ];
  }, [activityItems, dueSoonTasks, formatDayHeading, hasTasks, itemCount, t, taskCount]);

  return {
    sections,
    loadNextPage: () => setItemCount(Math.min(itemCount, activityItems.length) + PAGE_SIZE),
  };
}
