import {Router} from 'express';
import Joi from 'joi';
import {MAX_QUERY_LENGTH} from '../../../core/search/query';
import {SEARCH_GROUPS, type SearchRequest} from '../../../core/search/types';
import {DAY_MS} from '../../../core/time/durations';
import {pipelineFinishedJob} from '../interactions/pipeline/pipelineRuns';
import {getOwnerId} from '../platform/authentication';
import type {DueJobPayload} from '../platform/dispatchDueJobs';
import type {FeatureModule} from '../platform/featureModule';
import {validateInput} from '../platform/http';
import {createJobHandler, defineJob} from '../platform/jobs';
import {deleteInteractionEntries} from './indexEntries';
import {queryIndex} from './queryIndex';
import {type IndexServices, SEARCH_STATE, updateIndex, verifyIndex} from './updateIndex';

const verifyIndexJob = defineJob<DueJobPayload>('verifySearchIndex');

const searchRequestSchema = Joi.object<SearchRequest>({
  query: Joi.string().allow('').max(MAX_QUERY_LENGTH).required(),
  group: Joi.string().valid(...SEARCH_GROUPS),
  cursor: Joi.string().pattern(/^\d{16}-[^/]{1,256}$/),
  skipIndexUpdate: Joi.boolean(),
}).with('cursor', 'group');

export function createSearchModule(services: IndexServices): FeatureModule {
  const {firestore} = services;
  return {
    // POST keeps the query out of request logs.
    ownerRoutes: Router().post('/search', async (request, response) => {
      const searchRequest = validateInput(searchRequestSchema, request.body);
      const ownerId = getOwnerId(response);
      if (!searchRequest.skipIndexUpdate) {
        await updateIndex(services, ownerId);
      }
      response.json(await queryIndex(firestore, ownerId, searchRequest));
    }),
    jobHandlers: [
      createJobHandler(pipelineFinishedJob, ownerId => updateIndex(services, ownerId)),
      createJobHandler(verifyIndexJob, ownerId => verifyIndex(services, ownerId)),
    ],
    dueJobSources: [
      {
        collection: SEARCH_STATE,
        dueField: 'verifyAt',
        job: verifyIndexJob,
        // Deleted text leaves the index within a day even if the owner never searches again.
        getNextDueAt: (_state, now) => now + DAY_MS,
      },
    ],
    deletionHandlers: [
      {
        collection: 'interactions',
        handle: (ownerId, id) => deleteInteractionEntries(firestore, ownerId, id),
      },
    ],
  };
}
