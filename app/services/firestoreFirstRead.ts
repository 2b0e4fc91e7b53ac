import {
  collection,
  type Firestore,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import noop from 'lodash/noop';
import type {Unsubscribe} from '../device/systemServices';
import {type CollectionObserver, MAX_VERSION_SKEW} from './backend';
import {convertToTimestamp, listenToCollection, parseDocument} from './firestoreListeners';

export const FIRST_READ_PAGE_SIZE = 500;

/**
 * Reads a collection in pages, and then listens to its last minute and every later change. One
 * listener would show nothing until it had every document, and would keep them all in the SDK.
 */
export function startFirstRead(
  firestore: Firestore,
  path: string,
  observer: CollectionObserver,
): Unsubscribe {
  const latestFirst = query(collection(firestore, path), orderBy('updatedAt', 'desc'));
  let isStopped = false;
  let stopListener: Unsubscribe = noop;

  async function readPages(maxVersion: number): Promise<void> {
    const firstPageQuery = query(
      latestFirst,
      where('updatedAt', '<=', convertToTimestamp(maxVersion)),
      limit(FIRST_READ_PAGE_SIZE),
    );
    let page = await getDocsFromServer(firstPageQuery);
    while (!isStopped) {
      observer.onPage(page.docs.map(document => parseDocument(document.data())));
      if (page.size < FIRST_READ_PAGE_SIZE) {
        return;
      }
      page = await getDocsFromServer(query(firstPageQuery, startAfter(page.docs.at(-1))));
    }
  }

  async function readAndListen(): Promise<void> {
    const [latestDocument] = (await getDocsFromServer(query(latestFirst, limit(1)))).docs;
    const settledVersion = latestDocument
      ? parseDocument(latestDocument.data()).version - MAX_VERSION_SKEW
      : 0;
    if (latestDocument) {
      await readPages(settledVersion);
    }
    if (!isStopped) {
      stopListener = listenToCollection(firestore, path, settledVersion, observer);
    }
  }

  readAndListen().catch(error => isStopped || observer.onError(error));
  return () => {
    isStopped = true;
    stopListener();
  };
}
