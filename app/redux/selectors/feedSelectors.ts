import {createSelector} from '@reduxjs/toolkit';
import {listDueSoonTasks} from '../../../core/feed/dueSoonTasks';
import {selectNow} from '../slices/environmentSlice';
import {createListSelector} from './recordSelectors';
import {selectTasks} from './taskSelectors';

export const selectDueSoonTasks = createSelector(selectTasks, selectNow, listDueSoonTasks);

/** Newest first. */
export const selectActivityItems = createSelector(createListSelector('activityItems'), items =>
  [...items].sort((a, b) => b.at - a.at),
);
