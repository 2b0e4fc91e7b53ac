import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import {createAttendeeMatcher, listAttendeeContacts} from '../../../../core/calendar/attendees';
import {createDuplicateIndex} from '../../../../core/contacts/duplicates';
import type {Contact, Enrichment} from '../../../../core/contacts/types';
import type {Participant} from '../../../../core/eventMode/types';
import type {RankingInput} from './types';

/** A participant, a contact on the invitation, or a person who is both. */
export interface Candidate {
  name: string;
  participant: Participant | undefined;
  contact: Contact | undefined;
  schools: string[];
  employers: string[];
  interests: string[];
  /** What the person does and cares about. */
  profileText: string;
}

export function splitEntries(text: string = ''): string[] {
  return compact(text.split(/[,;|\n、，]/).map(entry => entry.trim()));
}

function createCandidate(
  participant: Participant | undefined,
  contact: Contact | undefined,
  {
    education = [],
    pastRoles = [],
    interests = [],
    skills = [],
    headline,
  }: Enrichment['dimensions'] = {},
): Candidate {
  const company = participant?.company || contact?.company;
  const jobTitle = participant?.jobTitle || contact?.title;
  return {
    name: participant?.name ?? contact?.name ?? '',
    participant,
    contact,
    schools: compact([
      ...splitEntries(participant?.school),
      ...education.map(entry => entry.organization),
    ]),
    employers: compact([company, ...pastRoles.map(role => role.organization)]),
    interests: [...splitEntries(participant?.interests), ...interests],
    profileText: compact([
      jobTitle,
      company,
      participant?.interests,
      headline,
      ...skills,
      ...(contact?.tags ?? []),
    ]).join('\n'),
  };
}

/** Returns everybody who is known to attend, apart from the owner. */
export function listCandidates({
  user,
  card,
  event,
  participants,
  contacts,
  enrichments,
}: RankingInput): Candidate[] {
  const contactsById = keyBy(contacts, 'id');
  const profiles = new Map(enrichments.map(({id, dimensions}) => [id, dimensions]));
  const contactIndex = createDuplicateIndex(participants.length > 0 ? contacts : []);
  const ownerIndex = createDuplicateIndex([
    {name: user.name, company: card?.company, emails: [user.email, ...(card?.emails ?? [])]},
  ]);

  const candidates = participants.flatMap(participant => {
    const {name, company, email, contactId} = participant;
    const identity = {name, company, emails: compact([email])};
    const contact: Contact | undefined =
      contactsById[contactId ?? ''] ?? contactIndex.findDuplicate(identity)?.item;
    return ownerIndex.findDuplicate(identity)
      ? []
      : createCandidate(participant, contact, profiles.get(contact?.id));
  });
  const listedContacts = new Set(candidates.map(({contact}) => contact));
  const invitedCandidates = listAttendeeContacts(
    event.attendees,
    createAttendeeMatcher(contactsById),
  )
    .filter(contact => !listedContacts.has(contact))
    .map(contact => createCandidate(undefined, contact, profiles.get(contact.id)));
  return [...candidates, ...invitedCandidates];
}
