import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import type {Channel} from '../../../core/integrations/types';
import type {RootState} from '../store';
import {createListSelector} from './recordSelectors';

const selectAllLinks = createListSelector('channelLinks');

/** The links of one channel, oldest first. */
export const selectChannelLinks = createSelector(
  selectAllLinks,
  (_state: RootState, channel: Channel) => channel,
  (links, channel) =>
    sortBy(
      links.filter(link => link.channel === channel),
      'pairedAt',
    ),
);
