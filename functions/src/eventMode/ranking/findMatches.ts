import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import {listDueContacts} from '../../../../core/contacts/cadence';
import type {Match} from '../../../../core/eventMode/types';
import {deriveId} from '../../../../core/records/ids';
import {type Candidate, splitEntries} from './candidates';
import {findEvidence} from './findEvidence';
import {getOrganizationKey} from './organizations';
import {computeScore, createReasonFormatter} from './relevance';
import {listOwnerLanguages} from './topics';
import type {Evidence, RankingInput, Topic} from './types';

const MAX_MATCH_COUNT = 100;
const PERSONAL_WEIGHTS = {overdue: 0.65, employer: 0.5, school: 0.45, interest: 0.35};

function findSharedBackground(
  {schools, employers, interests}: Candidate,
  ownerKeys: Set<string>,
): Evidence[] {
  const entryLists = [
    ['school', schools],
    ['employer', employers],
    ['interest', interests],
  ] as const;
  return entryLists.flatMap(([kind, entries]) => {
    const label = entries.find(entry => ownerKeys.has(getOrganizationKey(entry)));
    return label ? {kind, label, weight: PERSONAL_WEIGHTS[kind]} : [];
  });
}

/** Returns the candidates whom the owner has a concrete reason to meet, best first. */
export function findMatches(
  {user, card, event, contacts, now}: RankingInput,
  candidates: Candidate[],
  topics: Topic[],
): Match[] {
  const formatReason = createReasonFormatter(user.language);
  const dueContacts = new Set(listDueContacts(contacts, now));
  const ownerKeys = new Set(
    compact([...splitEntries(user.background), card?.company ?? ''].map(getOrganizationKey)),
  );
  const goalEvidence = findEvidence(
    candidates.map(({profileText}) => profileText),
    topics.filter(({kind}) => kind === 'goal' || kind === 'relatedGoal'),
    listOwnerLanguages(user),
  );

  const scoredCandidates = candidates.map((candidate, index) => {
    const evidence = [...goalEvidence[index], ...findSharedBackground(candidate, ownerKeys)];
    if (candidate.contact && dueContacts.has(candidate.contact)) {
      evidence.push({kind: 'overdue', label: '', weight: PERSONAL_WEIGHTS.overdue});
    }
    return {...candidate, evidence, score: computeScore(evidence)};
  });

  return orderBy(
    scoredCandidates.filter(({score}) => score > 0),
    ['score', 'name'],
    ['desc', 'asc'],
  )
    .slice(0, MAX_MATCH_COUNT)
    .map(({name, participant, contact, evidence, score}) => ({
      id: deriveId('match', event.id, participant?.id ?? contact?.id ?? ''),
      eventId: event.id,
      name,
      reason: formatReason(evidence),
      score,
      participantId: participant?.id ?? null,
      contactId: contact?.id ?? null,
    }));
}
