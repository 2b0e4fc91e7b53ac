import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import {createListSelector} from './recordSelectors';

/** Newest first. */
export const selectNotifications = createSelector(
  createListSelector('notifications'),
  notifications => orderBy(notifications, 'createdAt', 'desc'),
);

export const selectUnreadNotificationIds = createSelector(selectNotifications, notifications =>
  notifications.filter(({readAt}) => readAt === null).map(({id}) => id),
);
