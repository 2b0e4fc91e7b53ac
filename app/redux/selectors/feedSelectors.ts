import {createSelector} from '@reduxjs/toolkit';
import {listDueSoonTasks} from '../../../core/feed/dueSoonTasks';
import type {FeedFilter} from '../../../core/feed/types';
import {selectNow} from '../slices/environmentSlice';
import type {RootState} from '../store';
import {createListSelector} from './recordSelectors';
import {selectTasks} from './taskSelectors';

export const selectDueSoonTasks = createSelector(selectTasks, selectNow, listDueSoonTasks);

/** Newest first. */
const selectActivityItems = createSelector(createListSelector('activityItems'), items =>
  [...items].sort((a, b) => b.at - a.at),
);

/** The ids of the interactions that have proposed tasks. */
export const selectUnreviewedInteractionIds = createSelector(
  selectTasks,
  tasks => new Set(tasks.filter(task => task.proposed).map(task => task.sourceInteractionId)),
);

/** An event enters the Feed only once its time has come. */
export const selectFeedItems = createSelector(
  [
    selectActivityItems,
    selectUnreviewedInteractionIds,
    selectNow,
    (_state: RootState, filter: FeedFilter) => filter,
  ],
  (items, unreviewedIds, now, filter) =>
    filter === 'unreviewed'
      ? items.filter(({type, refId}) => type === 'interaction' && unreviewedIds.has(refId))
      : items.filter(
          ({type, at}) => (filter === 'all' || type === filter) && (type !== 'event' || at <= now),
        ),
);
