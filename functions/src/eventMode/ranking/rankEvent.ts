import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import pickBy from 'lodash/pickBy';
import {CIRCLES, type Contact} from '../../../../core/contacts/types';
import type {
  ExhibitorRelevance,
  Match,
  Participant,
  Relevance,
} from '../../../../core/eventMode/types';
import {listCandidates} from './candidates';
import {findEvidence} from './findEvidence';
import {findMatches} from './findMatches';
import {getOrganizationKey} from './organizations';
import {computeScore, createReasonFormatter} from './relevance';
import {listOwnerLanguages, listTopics} from './topics';
import type {RankingInput, Topic} from './types';

/** By the number of contacts who work for an exhibitor. */
const EMPLOYEE_WEIGHTS = [0, 0.45, 0.52, 0.58];

/** `exhibitors`, `agendaItems` and `participants` are in the order of the input's lists. */
export interface Ranking {
  exhibitors: ExhibitorRelevance[];
  agendaItems: Relevance[];
  /** Has no `contactId` for a participant who is not a contact. */
  participants: Partial<Pick<Participant, 'contactId'>>[];
  matches: Match[];
}

/** A list in which nothing is relevant has no order, and so no scores. */
function clearEmptyScores<Item extends Relevance>(items: Item[]): Item[] {
  return items.some(({score}) => score) ? items : items.map(item => ({...item, score: null}));
}

function rankExhibitors(
  {exhibitors, contacts, user}: RankingInput,
  topics: Topic[],
): ExhibitorRelevance[] {
  const formatReason = createReasonFormatter(user.language);
  const contactsByEmployer = new Map<string, Contact[]>(
    Object.entries(groupBy(contacts, ({company}) => getOrganizationKey(company ?? ''))),
  );
  contactsByEmployer.delete('');
  const texts = exhibitors.map(({name, description}) => `${name}\n${description}`);

  return findEvidence(texts, topics, listOwnerLanguages(user)).map((evidence, index) => {
    const employees = contactsByEmployer.get(getOrganizationKey(exhibitors[index].name)) ?? [];
    const weight = EMPLOYEE_WEIGHTS[Math.min(employees.length, EMPLOYEE_WEIGHTS.length - 1)];
    return {
      score: computeScore([...evidence, {weight}]),
      reason: formatReason(evidence),
      contactId: minBy(employees, ({circle}) => circle ?? CIRCLES.length + 1)?.id ?? null,
      contactCount: employees.length,
    };
  });
}

function rankAgendaItems({agendaItems, user}: RankingInput, topics: Topic[]): Relevance[] {
  const formatReason = createReasonFormatter(user.language);
  const texts = agendaItems.map(({title, description}) => `${title}\n${description}`);
  return findEvidence(texts, topics, listOwnerLanguages(user)).map(evidence => ({
    score: computeScore(evidence),
    reason: formatReason(evidence),
  }));
}

export function rankEvent(input: RankingInput): Ranking {
  const topics = listTopics(input);
  const candidates = listCandidates(input);
  const contactIds = new Map(
    candidates.map(({participant, contact}) => [participant, contact?.id]),
  );
  return {
    exhibitors: clearEmptyScores(rankExhibitors(input, topics)),
    agendaItems: clearEmptyScores(rankAgendaItems(input, topics)),
    participants: input.participants.map(participant =>
      pickBy({contactId: contactIds.get(participant)}),
    ),
    matches: findMatches(input, candidates, topics),
  };
}
