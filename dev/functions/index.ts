import {onRequest} from 'firebase-functions/https';
import {createFunctions} from '../../functions/src/createFunctions';
import {createModules} from '../../functions/src/createModules';
import {dispatchDueJobs} from '../../functions/src/platform/dispatchDueJobs';
import {createDevServices} from './devServices';

const services = createDevServices();

// The emulator starts a process for each concurrent job.
export const afterword = createFunctions(services, {
  secrets: [],
  minBackoffSeconds: 0.2,
  maxConcurrentDispatches: 3,
});

/** The emulator never fires `onSchedule`. The query parameter `now` defaults to the current time. */
export const runDispatcher = onRequest(async (request, response) => {
  const sources = createModules(services).flatMap(module => module.dueJobSources ?? []);
  await dispatchDueJobs(services, sources, Number(request.query.now ?? Date.now()));
  response.json({});
});
