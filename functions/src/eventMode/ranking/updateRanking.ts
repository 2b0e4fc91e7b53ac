import {FieldValue, GrpcStatus} from 'firebase-admin/firestore';
import differenceBy from 'lodash/differenceBy';
import differenceWith from 'lodash/differenceWith';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import {EVENT_LISTS, type ListItem, type Match} from '../../../../core/eventMode/types';
import {getChangedFields} from '../../../../core/records/applyWrites';
import {getRecordPath} from '../../../../core/records/collections';
import {buildDeleteWrite, buildSetWrite} from '../../../../core/records/writes';
import {commitInBatches, type EventScope, queryEventRecords} from '../eventRecords';
import {requireEvent} from '../requireEvent';
import {rankEvent, type Ranking} from './rankEvent';
import {readRankingInput} from './readRankingInput';
import type {RankingInput} from './types';

function ignoreDeletedRecord(error: {code: GrpcStatus}): void {
  if (error.code !== GrpcStatus.NOT_FOUND) {
    throw error;
  }
}

/** Writes only what has changed. `commitWrites` would read and lock each of the records again. */
async function saveListChanges(
  {firestore, ownerId}: EventScope,
  input: RankingInput,
  ranking: Ranking,
): Promise<void> {
  const writer = firestore.bulkWriter({throttling: false});
  const updates = EVENT_LISTS.flatMap(list =>
    input[list].flatMap((item, index) => {
      const changes = getChangedFields<ListItem>(item, ranking[list][index]);
      return isEmpty(changes)
        ? []
        : writer
            .update(firestore.doc(getRecordPath(ownerId, list, item.id)), {
              ...changes,
              updatedAt: FieldValue.serverTimestamp(),
            })
            .catch(ignoreDeletedRecord);
    }),
  );
  await Promise.all([...updates, writer.close()]);
}

async function saveMatches(scope: EventScope, matches: Match[]): Promise<void> {
  const storedMatches = await queryEventRecords(scope, 'matches');
  await commitInBatches(scope, [
    ...differenceBy(storedMatches, matches, 'id').map(({id}) => buildDeleteWrite('matches', id)),
    ...differenceWith(matches, storedMatches, isEqual).map(match =>
      buildSetWrite('matches', match),
    ),
  ]);
}

/** Stores the scores and the matches of one event. */
export async function updateRanking(scope: EventScope, now: number): Promise<void> {
  let event = await requireEvent(scope);
  let rankedGoals: string;
  // A run for newer goals can finish first, in which case this one has overwritten its scores.
  do {
    const input = await readRankingInput(scope, event, now);
    const ranking = rankEvent(input);
    await Promise.all([
      saveListChanges(scope, input, ranking),
      saveMatches(scope, ranking.matches),
    ]);
    rankedGoals = event.goals;
    event = await requireEvent(scope);
  } while (event.goals !== rankedGoals);
}
