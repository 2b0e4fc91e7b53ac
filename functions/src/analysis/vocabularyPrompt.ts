import type {Firestore} from 'firebase-admin/firestore';
import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import type {CalendarEvent} from '../../../core/calendar/types';
import type {Contact} from '../../../core/contacts/types';
import type {Interaction, VocabularyTerm} from '../../../core/interactions/types';
import {normalizeText} from '../../../core/text/normalizeText';
import {getCollectionRef, queryRecords, readRecord} from '../platform/records';
import {loadConcurrentEvents} from './concurrentEvents';

/** Whisper keeps the last 223 tokens of a prompt, which is about this many terms. */
const MAX_PROMPT_TERM_COUNT = 60;
const MAX_NAME_COUNT = 12;

interface PromptSources {
  terms: VocabularyTerm[];
  contacts: Contact[];
  events: CalendarEvent[];
  title: string | null;
}

/**
 * Ranks the participants' names, then the terms that occur in their records, then the newest terms.
 * The prompt lists them in reverse, because Whisper cuts a prompt at its start.
 */
export function buildVocabularyPrompt({terms, contacts, events, title}: PromptSources): string {
  const context = normalizeText(
    [
      title,
      ...contacts.flatMap(contact => [
        contact.company,
        contact.title,
        contact.notes,
        ...contact.tags,
      ]),
      ...events.flatMap(event => [event.title, event.notes]),
    ].join('\n'),
  );
  const rankedTerms = orderBy(
    terms,
    [({term}) => context.includes(normalizeText(term)), 'createdAt'],
    ['desc', 'desc'],
  );
  const names = compact(
    [...contacts, ...events.flatMap(({attendees}) => attendees)].map(({name}) => name),
  );
  const entries = [
    ...names.slice(0, MAX_NAME_COUNT),
    ...rankedTerms.map(({term}) => term),
    ...compact(contacts.map(({company}) => company)),
  ];
  return uniqBy(entries, normalizeText).slice(0, MAX_PROMPT_TERM_COUNT).reverse().join(', ');
}

export async function loadVocabularyPrompt(
  firestore: Firestore,
  interaction: Interaction,
): Promise<string> {
  const {ownerId, contactIds, title} = interaction;
  const [terms, contacts, events] = await Promise.all([
    queryRecords(getCollectionRef(firestore, ownerId, 'vocabularyTerms')),
    Promise.all(
      contactIds.slice(0, MAX_NAME_COUNT).map(id => readRecord(firestore, ownerId, 'contacts', id)),
    ),
    loadConcurrentEvents(firestore, interaction),
  ]);
  return buildVocabularyPrompt({terms, contacts: compact(contacts), events, title});
}
