import {addDays} from 'date-fns';
import compact from 'lodash/compact';
import type {CalendarEvent} from '../../../core/calendar/types';
import {findSimilarContact} from '../../../core/contacts/contactSearch';
import {createContact} from '../../../core/contacts/createContact';
import {createDuplicateIndex} from '../../../core/contacts/duplicates';
import {buildPingDeletionWrites, buildPingWrites} from '../../../core/contacts/pingWrites';
import {normalizeTag} from '../../../core/contacts/tags';
import type {Contact, Ping, PingChannel} from '../../../core/contacts/types';
import {
  buildEncounterWrites,
  buildOutcomeWrites,
  type PersonMet,
} from '../../../core/eventMode/encounters';
import type {Participant} from '../../../core/eventMode/types';
import {generateId} from '../../../core/records/ids';
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
  type Write,
} from '../../../core/records/writes';
import {createDayDeadline, getDefaultRemindAt} from '../../../core/tasks/deadlines';
import {
  buildTaskCreationWrites,
  buildTaskDeletionWrites,
  createTask,
} from '../../../core/tasks/taskWrites';
import {MAX_TASK_NOTES_LENGTH} from '../../../core/tasks/types';
import {selectContactEntries, selectContactMap} from '../selectors/contactSelectors';
import {selectRecord} from '../selectors/recordSelectors';
import type {AppThunk, RootState} from '../store';
import {saveUndoableWrites, saveWrites} from './writeThunks';

type PersonFields = Pick<Participant, 'name' | 'company'> & Partial<Participant>;

interface ContactResolution {
  contact: Contact;
  /** Empty when the contact exists. */
  creationWrites: Write[];
}

/** Finds the contact that `person` is, or builds a new one. A first name alone identifies nobody. */
function resolveContact(
  state: RootState,
  event: CalendarEvent,
  person: PersonFields,
): ContactResolution {
  const newContact = createContact({
    ownerId: event.ownerId,
    name: person.name,
    company: person.company || null,
    title: person.jobTitle || null,
    emails: compact([person.email]),
    tags: compact([normalizeTag(event.title)]),
    source: 'event',
    createdAt: Date.now(),
  });
  const linkedContact = selectRecord(state, 'contacts', person.contactId);
  if (linkedContact?.deletedAt === null) {
    return {contact: linkedContact, creationWrites: []};
  }
  const similar = findSimilarContact(
    selectContactEntries(state),
    selectContactMap(state),
    newContact,
  );
  const duplicate = similar && createDuplicateIndex([similar.item]).findDuplicate(newContact);
  return duplicate && (duplicate.reason !== 'name' || person.name.includes(' '))
    ? {contact: duplicate.item, creationWrites: []}
    : {contact: newContact, creationWrites: [buildCreateWrite('contacts', newContact)]};
}

function buildParticipantLinkWrites({id}: PersonFields, contactId: string | null): Write[] {
  return id ? [buildUpdateWrite('participants', id, {contactId})] : [];
}

export function addParticipantAsContact(participant: Participant): AppThunk {
  return (dispatch, getState, {device, messages}) => {
    const event = selectRecord(getState(), 'events', participant.eventId);
    // The stored record has the link that the first tap of a double tap made.
    const person = selectRecord(getState(), 'participants', participant.id);
    if (!event || !person) {
      return;
    }
    const {contact, creationWrites} = resolveContact(getState(), event, person);
    const writes = [...creationWrites, ...buildParticipantLinkWrites(person, contact.id)];
    device.playHaptic('success');
    dispatch(
      creationWrites.length === 0
        ? saveWrites(writes)
        : saveUndoableWrites(
            writes,
            [buildDeleteWrite('contacts', contact.id), ...buildParticipantLinkWrites(person, null)],
            messages.t('calendar.detail.contactAdded', {name: contact.name}),
          ),
    );
  };
}

/** Returns the contact, which is created when `person` is not one yet. */
export function saveEncounter(
  event: CalendarEvent,
  person: PersonFields,
  note: string,
): AppThunk<Contact> {
  return (dispatch, getState, {device}) => {
    const {contact, creationWrites} = resolveContact(getState(), event, person);
    const metAt = Math.min(Date.now(), event.endAt - 1);
    device.playHaptic('success');
    dispatch(
      saveWrites([
        ...creationWrites,
        ...buildParticipantLinkWrites(person, contact.id),
        ...buildEncounterWrites(event, contact, note, metAt),
      ]),
    );
    return contact;
  };
}

export function followUpWithPing(
  event: CalendarEvent,
  person: PersonMet,
  channel: PingChannel,
): AppThunk {
  return (dispatch, _getState, {device, messages}) => {
    const {id: contactId, name} = person.contact;
    const note = messages.t('eventMode.followUp.pingNote', {
      event: event.title || messages.t('calendar.untitled'),
    });
    const ping: Ping = {id: generateId(), contactId, channel, note, at: Date.now()};
    device.playHaptic('success');
    dispatch(
      saveUndoableWrites(
        [...buildPingWrites(event.ownerId, ping), ...buildOutcomeWrites(event.id, person, 'ping')],
        records => [
          ...buildPingDeletionWrites(records, ping),
          ...buildOutcomeWrites(event.id, person, person.outcome),
        ],
        messages.t('eventMode.followUp.pingLogged', {name}),
      ),
    );
  };
}

export function followUpWithTask(
  event: CalendarEvent,
  person: PersonMet,
  title: string,
  dueDayCount: number,
): AppThunk {
  return (dispatch, _getState, {device, messages}) => {
    const now = Date.now();
    const deadline = createDayDeadline(addDays(now, dueDayCount));
    const task = createTask({
      ...deadline,
      ownerId: event.ownerId,
      title,
      notes: person.notes.join('\n').slice(0, MAX_TASK_NOTES_LENGTH) || null,
      contactId: person.contact.id,
      remindAt: getDefaultRemindAt(deadline, now),
      createdAt: now,
    });
    device.playHaptic('success');
    dispatch(
      saveUndoableWrites(
        [...buildTaskCreationWrites(task, now), ...buildOutcomeWrites(event.id, person, 'task')],
        [...buildTaskDeletionWrites(task), ...buildOutcomeWrites(event.id, person, person.outcome)],
        messages.t('eventMode.followUp.taskAdded', {name: person.contact.name}),
      ),
    );
  };
}
