import {shallowEqual} from 'react-redux';
import type {User} from '../../core/account/types';
import type {Contact} from '../../core/contacts/types';
import type {CollectionName, RecordTypes} from '../../core/records/collections';
import {useAppSelector} from '../redux/hooks';
import {selectRecord, selectUser} from '../redux/selectors/recordSelectors';
import type {RootState} from '../redux/store';

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return useAppSelector(state => selectRecord(state, collection, id));
}

/** The signed-in screens mount only once the user record exists. */
export function useUser(): User {
  return useAppSelector(selectUser) as User;
}

/** Follows a merge, and treats a deleted contact as missing. */
function selectActiveContact(state: RootState, id: string | null | undefined): Contact | undefined {
  const storedContact = selectRecord(state, 'contacts', id);
  const contact = selectRecord(state, 'contacts', storedContact?.mergedIntoId) ?? storedContact;
  return contact?.deletedAt === null ? contact : undefined;
}

export function useContact(id: string | null | undefined): Contact | undefined {
  return useAppSelector(state => selectActiveContact(state, id));
}

export function useContacts(ids: string[]): Contact[] {
  return useAppSelector(
    state => [...new Set(ids.flatMap(id => selectActiveContact(state, id) ?? []))],
    shallowEqual,
  );
}
