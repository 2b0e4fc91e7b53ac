import {TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import type {Write} from '../../core/records/writes';
import type {Services} from '../../functions/src/createServices';
import {createModules} from '../../functions/src/createModules';
import {commitWrites} from '../../functions/src/platform/records';
import {createDevServices} from '../functions/devServices';
import {FakeJobQueue} from '../functions/fakeJobQueue';

export interface SeedContext {
  services: Services;
  ownerId: string;
  timezone: string;
  now: number;
  /** Returns the instant of the local `time` (`HH:mm`), `dayOffset` days from today. */
  getInstant(dayOffset: number, time: string): number;
  commit(writes: Write[]): Promise<void>;
  /** Runs the jobs that seeding has enqueued, with the production handlers. */
  runJobs(): Promise<void>;
}

export function createSeedContext(ownerId: string, timezone: string): SeedContext {
  const jobQueue = new FakeJobQueue();
  const services = {...createDevServices(), jobQueue};
  const now = Date.now();
  return {
    services,
    ownerId,
    timezone,
    now,
    getInstant(dayOffset, time) {
      const [hours, minutes] = time.split(':').map(Number);
      return addDays(new TZDate(now, timezone), dayOffset).setHours(hours, minutes, 0, 0);
    },
    commit: writes => commitWrites(services.firestore, ownerId, writes),
    runJobs: () =>
      jobQueue.runJobs(createModules(services).flatMap(module => module.jobHandlers ?? [])),
  };
}
