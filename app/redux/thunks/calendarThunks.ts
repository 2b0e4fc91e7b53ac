import isEmpty from 'lodash/isEmpty';
import {buildEventUpdateWrites} from '../../../core/calendar/eventWrites';
import type {Attendee, CalendarEvent} from '../../../core/calendar/types';
import {createContact} from '../../../core/contacts/createContact';
import {CONTACT_LIMITS} from '../../../core/contacts/limits';
import type {Contact} from '../../../core/contacts/types';
import {buildCreateWrite, buildDeleteWrite, buildUpdateWrite} from '../../../core/records/writes';
import {selectAttendeeMatcher} from '../selectors/calendarSelectors';
import type {AppThunk} from '../store';
import {saveUndoableWrites, saveWrites} from './writeThunks';

export function updateEvent(event: CalendarEvent, changes: Partial<CalendarEvent>): AppThunk {
  return saveWrites(isEmpty(changes) ? [] : buildEventUpdateWrites(event, changes, Date.now()));
}

export function addAttendeeAsContact(attendee: Attendee): AppThunk {
  return (dispatch, getState, {account, device, messages}) => {
    if (selectAttendeeMatcher(getState())(attendee)) {
      return;
    }
    const {name, email} = attendee;
    const contact = createContact({
      ownerId: account.id,
      name,
      emails: [email],
      source: 'event',
      createdAt: Date.now(),
    });
    device.playHaptic('success');
    dispatch(
      saveUndoableWrites(
        [buildCreateWrite('contacts', contact)],
        [buildDeleteWrite('contacts', contact.id)],
        messages.t('calendar.detail.contactAdded', {name: contact.name}),
      ),
    );
  };
}

/** The address links the contact to this attendee in every event, across syncs. */
export function linkAttendeeToContact({email}: Attendee, {id, name, emails}: Contact): AppThunk {
  return (dispatch, _getState, {messages}) => {
    if (emails.length >= CONTACT_LIMITS.emailCount) {
      messages.showToast({text: messages.t('calendar.detail.emailLimit', {name}), tone: 'error'});
      return;
    }
    dispatch(
      saveUndoableWrites(
        [buildUpdateWrite('contacts', id, {}, {arrayUnion: {emails: [email]}})],
        [buildUpdateWrite('contacts', id, {}, {arrayRemove: {emails: [email]}})],
        messages.t('calendar.detail.emailAdded', {email, name}),
      ),
    );
  };
}
