import chunk from 'lodash/chunk';
import pick from 'lodash/pick';
import {SNOOZE_DURATION_MS} from '../../../core/contacts/cadence';
import {buildRestoreWrite, buildSoftDeleteWrite} from '../../../core/contacts/deletion';
import {formatVCard, VCARD_MIME_TYPE} from '../../../core/contacts/formatVCard';
import {buildTagWrites} from '../../../core/contacts/tags';
import type {Circle, Contact} from '../../../core/contacts/types';
import {buildUpdateWrite, type Write} from '../../../core/records/writes';
import {selectContactRecords} from '../selectors/contactSelectors';
import type {AppThunk} from '../store';
import {evictPhoto, loadPhoto} from './photoThunks';
import {shareTextFile} from './shareThunks';
import {saveWrites} from './writeThunks';

/** An operation reads each of its records in one transaction, so a bulk change is split. */
const WRITES_PER_OPERATION = 250;

/** The values of a message that names one contact or counts several. */
export function getSubjectValues(contacts: Contact[]): {count: number; name: string} {
  return {count: contacts.length, name: contacts[0]?.name};
}

export function saveBulkWrites(writes: Write[]): AppThunk {
  return dispatch =>
    chunk(writes, WRITES_PER_OPERATION).forEach(part => dispatch(saveWrites(part)));
}

function saveUndoableBulkWrites(writes: Write[], undoWrites: Write[], text: string): AppThunk {
  return (dispatch, _getState, {messages}) => {
    dispatch(saveBulkWrites(writes));
    const onPress = (): void => dispatch(saveBulkWrites(undoWrites));
    messages.showToast({text, action: {label: messages.t('common.undo'), onPress}});
  };
}

function updateContacts(contacts: Contact[], fields: Partial<Contact>, text: string): AppThunk {
  return saveUndoableBulkWrites(
    contacts.map(({id}) => buildUpdateWrite('contacts', id, fields)),
    contacts.map(contact =>
      buildUpdateWrite('contacts', contact.id, pick(contact, Object.keys(fields))),
    ),
    text,
  );
}

export function setCircle(contacts: Contact[], circle: Circle | null): AppThunk {
  return (dispatch, _getState, {messages}) => {
    const key = circle ? 'contacts.circles.moved' : 'contacts.circles.removed';
    const text = messages.t(key, {...getSubjectValues(contacts), circle});
    dispatch(updateContacts(contacts, {circle}, text));
  };
}

export function setCadence(contacts: Contact[], cadenceDays: number | null): AppThunk {
  return (dispatch, _getState, {messages}) => {
    const text = messages.t('contacts.cadence.changed', getSubjectValues(contacts));
    dispatch(updateContacts(contacts, {cadenceDays, snoozedUntil: null}, text));
  };
}

export function snoozeContact(contact: Contact): AppThunk {
  return (dispatch, _getState, {messages}) => {
    const text = messages.t('contacts.cadence.snoozed', {name: contact.name});
    dispatch(updateContacts([contact], {snoozedUntil: Date.now() + SNOOZE_DURATION_MS}, text));
  };
}

export function changeTags(
  contacts: Contact[],
  addedTags: string[],
  removedTags: string[],
): AppThunk {
  return (dispatch, _getState, {messages}) => {
    const undoWrites = contacts.map(({id, tags}) => {
      const arrayRemove = {tags: addedTags.filter(tag => !tags.includes(tag))};
      const arrayUnion = {tags: removedTags.filter(tag => tags.includes(tag))};
      return buildUpdateWrite('contacts', id, {}, {arrayRemove, arrayUnion});
    });
    const writes = buildTagWrites(contacts, addedTags, removedTags);
    if (writes.length > 0) {
      const text = messages.t('contacts.tags.changed', getSubjectValues(contacts));
      dispatch(saveUndoableBulkWrites(writes, undoWrites, text));
    }
  };
}

export function deleteContacts(contacts: Contact[]): AppThunk {
  return (dispatch, _getState, {messages}) => {
    const now = Date.now();
    dispatch(
      saveUndoableBulkWrites(
        contacts.map(({id}) => buildSoftDeleteWrite(id, now)),
        contacts.map(({id}) => buildRestoreWrite(id)),
        messages.t('contacts.deleted.done', getSubjectValues(contacts)),
      ),
    );
    contacts.forEach(({photoUrl}) => dispatch(evictPhoto(photoUrl)));
  };
}

/** Leaves out the owner's private notes, tags and custom dates. */
export function shareContact(contact: Contact): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {importantDates} = selectContactRecords(getState(), contact.id);
    const text = formatVCard({
      ...pick(contact, 'name', 'company', 'title', 'emails', 'phones'),
      urls: contact.profileUrl ? [contact.profileUrl] : [],
      importantDates: importantDates.filter(({kind}) => kind !== 'custom'),
      photoDataUri: await dispatch(loadPhoto(contact.photoUrl)),
    });
    await dispatch(
      shareTextFile({baseName: contact.name, extension: 'vcf', mimeType: VCARD_MIME_TYPE, text}),
    );
  };
}
