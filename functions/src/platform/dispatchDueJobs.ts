import {type DocumentData, GrpcStatus, type QueryDocumentSnapshot} from 'firebase-admin/firestore';
import pMap from 'p-map';
import type {PlatformServices} from './featureModule';
import type {JobType} from './jobs';

const PAGE_SIZE = 200;
const DISPATCH_CONCURRENCY = 20;

export interface DueJobPayload {
  recordId: string;
  dueAt: number;
}

/** A due-time field. It needs a collection-group entry in `firestore.indexes.json`. */
export interface DueJobSource {
  /** `users`, a collection under it, or a top-level collection whose documents have `ownerId`. */
  collection: string;
  dueField: string;
  job: JobType<DueJobPayload>;
  /** The next value of `dueField`, later than `now`. Without it, the field becomes null. */
  getNextDueAt?: (data: DocumentData, now: number) => number | null;
}

type DispatchServices = Pick<PlatformServices, 'firestore' | 'jobQueue'>;

async function* listDueDocuments(
  {firestore}: DispatchServices,
  source: DueJobSource,
  now: number,
): AsyncGenerator<QueryDocumentSnapshot> {
  const query = firestore
    .collectionGroup(source.collection)
    .where(source.dueField, '<=', now)
    .orderBy(source.dueField)
    .limit(PAGE_SIZE);
  let page = await query.get();
  yield* page.docs;
  while (page.size === PAGE_SIZE) {
    page = await query.startAfter(page.docs[PAGE_SIZE - 1]).get();
    yield* page.docs;
  }
}

async function dispatchDocument(
  {jobQueue}: DispatchServices,
  source: DueJobSource,
  snapshot: QueryDocumentSnapshot,
  now: number,
): Promise<void> {
  const [rootCollection, rootId] = snapshot.ref.path.split('/');
  const ownerId: string = rootCollection === 'users' ? rootId : snapshot.get('ownerId');
  const dueAt: number = snapshot.get(source.dueField);
  await jobQueue.enqueue(
    source.job,
    ownerId,
    {recordId: snapshot.id, dueAt},
    `${snapshot.id}:${dueAt}`,
  );

  const nextDueAt = source.getNextDueAt?.(snapshot.data(), now) ?? null;
  try {
    await snapshot.ref.update(
      {[source.dueField]: nextDueAt},
      {lastUpdateTime: snapshot.updateTime},
    );
  } catch (error) {
    // A concurrent write wins. If the document is still due, the next run advances it.
    const {code} = error as {code?: GrpcStatus};
    if (code !== GrpcStatus.FAILED_PRECONDITION && code !== GrpcStatus.NOT_FOUND) {
      throw error;
    }
  }
}

/**
 * Enqueues a job for each document that is due at `now`, then advances its due time. It leaves
 * `updatedAt` unchanged, so phones do not download a record for that alone.
 */
export async function dispatchDueJobs(
  services: DispatchServices,
  sources: DueJobSource[],
  now: number,
): Promise<void> {
  await pMap(
    sources,
    source =>
      pMap(
        listDueDocuments(services, source, now),
        snapshot => dispatchDocument(services, source, snapshot, now),
        {
          concurrency: DISPATCH_CONCURRENCY,
          stopOnError: false,
        },
      ),
    {stopOnError: false},
  );
}
