import type {CalendarEvent} from '../../../../core/calendar/types';
import {CARD_ID} from '../../../../core/card/types';
import {DAY_MS} from '../../../../core/time/durations';
import {HttpError} from '../../platform/http';
import {getCollectionRef, queryRecords, readRecord} from '../../platform/records';
import {type EventScope, queryEventRecords} from '../eventRecords';
import type {RankingInput} from './types';

const RECENT_PERIOD_MS = 90 * DAY_MS;
const RECENT_INTERACTION_COUNT = 50;

export async function readRankingInput(
  scope: EventScope,
  event: CalendarEvent,
  now: number,
): Promise<RankingInput> {
  const {firestore, ownerId} = scope;
  const [
    user,
    card,
    terms,
    interactions,
    contacts,
    enrichments,
    exhibitors,
    agendaItems,
    participants,
  ] = await Promise.all([
    readRecord(firestore, ownerId, 'users', ownerId),
    readRecord(firestore, ownerId, 'cards', CARD_ID),
    queryRecords(getCollectionRef(firestore, ownerId, 'vocabularyTerms')),
    queryRecords(
      getCollectionRef(firestore, ownerId, 'interactions')
        .where('occurredAt', '>', now - RECENT_PERIOD_MS)
        .orderBy('occurredAt', 'desc')
        .limit(RECENT_INTERACTION_COUNT),
    ),
    queryRecords(getCollectionRef(firestore, ownerId, 'contacts').where('deletedAt', '==', null)),
    queryRecords(getCollectionRef(firestore, ownerId, 'enrichments')),
    queryEventRecords(scope, 'exhibitors'),
    queryEventRecords(scope, 'agendaItems'),
    queryEventRecords(scope, 'participants'),
  ]);
  if (!user) {
    throw new HttpError(404, 'not_found', `User ${ownerId} does not exist.`);
  }
  return {
    now,
    user,
    event,
    card: card?.fields,
    vocabulary: terms.map(({term}) => term),
    keyPhraseLists: interactions.map(({keyPhrases}) => keyPhrases),
    contacts,
    enrichments,
    exhibitors,
    agendaItems,
    participants,
  };
}
