import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import {normalizeText} from '../../../core/text/normalizeText';
import {createListSelector} from './recordSelectors';

export const selectContacts = createListSelector('contacts');

/** The contacts that are not deleted, ordered by name. */
export const selectActiveContacts = createSelector(selectContacts, contacts =>
  sortBy(
    contacts.filter(({deletedAt}) => deletedAt === null),
    ({name}) => normalizeText(name),
  ),
);
