import {weakMapMemoize} from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import {useMemo} from 'react';
import {searchEntries} from '../../../../core/contacts/contactSearch';
import type {Participant} from '../../../../core/eventMode/types';
import {normalizeText, splitQuery} from '../../../../core/text/normalizeText';
import type {AvatarSubject} from '../../../components/ContactAvatar';
import {useAppSelector} from '../../../redux/hooks';
import {selectContactEntries, selectContactMap} from '../../../redux/selectors/contactSelectors';
import {selectParticipants} from '../../../redux/selectors/eventModeSelectors';

const MAX_SUGGESTION_COUNT = 3;
const MIN_QUERY_LENGTH = 2;

export interface PersonSuggestion {
  avatar: AvatarSubject;
  /** A participant's record, or the same fields of a contact. */
  person: Pick<Participant, 'name' | 'company' | 'jobTitle' | 'contactId'> & Partial<Participant>;
}

const getNameKey = weakMapMemoize((person: {name: string}) => ` ${normalizeText(person.name)}`);

/** Returns the participants and contacts with a name whose words start with those of `query`. */
export function usePersonSuggestions(eventId: string, query: string): PersonSuggestion[] {
  const participants = useAppSelector(state => selectParticipants(state, eventId));
  const entries = useAppSelector(selectContactEntries);
  const contacts = useAppSelector(selectContactMap);

  return useMemo(() => {
    if (query.trim().length < MIN_QUERY_LENGTH) {
      return [];
    }
    const terms = splitQuery(query).map(term => ` ${term}`);
    const isMatch = (person: {name: string}): boolean =>
      terms.every(term => getNameKey(person).includes(term));
    const participantSuggestions = participants
      .filter(isMatch)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(person => ({
        person,
        avatar: contacts[person.contactId ?? ''] ?? {...person, photoUrl: null},
      }));
    const contactSuggestions = searchEntries(entries, query)
      .map(({id}) => contacts[id])
      .filter(isMatch)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(contact => ({
        avatar: contact,
        person: {
          name: contact.name,
          company: contact.company ?? '',
          jobTitle: contact.title ?? '',
          contactId: contact.id,
        },
      }));
    return uniqBy<PersonSuggestion>(
      [...participantSuggestions, ...contactSuggestions],
      'avatar.id',
    ).slice(0, MAX_SUGGESTION_COUNT);
  }, [contacts, entries, participants, query]);
}
