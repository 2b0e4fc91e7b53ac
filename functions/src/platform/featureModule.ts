import type {Router} from 'express';
import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {CollectionName} from '../../../core/records/collections';
import type {FileStore} from '../files/fileStore';
import type {DueJobSource} from './dispatchDueJobs';
import type {JobHandler, JobQueue} from './jobs';

/** The services that every feature may use. */
export interface PlatformServices {
  auth: Auth;
  firestore: Firestore;
  fileStore: FileStore;
  jobQueue: JobQueue;
  getNow: () => number;
}

export interface DeletionHandler {
  collection: CollectionName;
  /** Runs at least once after a record of `collection` has been deleted. */
  handle: (ownerId: string, recordId: string) => Promise<void>;
}

/** What one feature adds to the deployed functions. */
export interface FeatureModule {
  /** Routes that require the owner's ID token. JSON bodies are already parsed. */
  ownerRoutes?: Router;
  /** Routes that do their own authentication. Each needs an entry in `PUBLIC_LIMITS`. */
  publicRoutes?: Router;
  jobHandlers?: JobHandler[];
  dueJobSources?: DueJobSource[];
  deletionHandlers?: DeletionHandler[];
  /** Names of the optional integrations that this deployment has settings for. */
  capabilities?: string[];
}
