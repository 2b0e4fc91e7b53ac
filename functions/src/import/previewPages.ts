import {createHash} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {gzipSync} from 'node:zlib';
import range from 'lodash/range';
import pMap from 'p-map';
import {chunkByLength} from '../../../core/import/batches';
import type {ParsedContacts, PreviewResponse} from '../../../core/import/types';
import {saveFile, streamFile} from '../files/fileContent';
import type {FileKey, FileStore} from '../files/fileStore';
import {requireVerifiedFile} from '../files/uploads';
import type {PlatformServices} from '../platform/featureModule';

/** The phone parses a page of this much JSON without a visible pause. */
const MAX_PAGE_LENGTH = 900_000;
const WRITE_CONCURRENCY = 4;

export function getPageKey(ownerId: string, contentId: string, pageIndex: number): FileKey {
  return {ownerId, fileId: `import-${contentId}-${pageIndex}`};
}

export async function readVerifiedFile(fileStore: FileStore, key: FileKey): Promise<Buffer> {
  await requireVerifiedFile(fileStore, key);
  return buffer(streamFile(fileStore, key));
}

/** Returns the first page of contacts, and stores the others as gzip files that expire. */
export async function paginatePreview(
  services: Pick<PlatformServices, 'fileStore' | 'getNow'>,
  ownerId: string,
  parsed: ParsedContacts,
): Promise<PreviewResponse> {
  const pages = chunkByLength(
    parsed.contacts,
    contact => JSON.stringify(contact).length,
    MAX_PAGE_LENGTH,
  );
  const pageFiles = pages.map(page => Buffer.from(JSON.stringify(page)));
  const contentId = pageFiles
    .reduce((hash, bytes) => hash.update(bytes), createHash('sha256'))
    .digest('hex');
  await pMap(
    range(1, pages.length),
    pageIndex =>
      saveFile(
        services,
        getPageKey(ownerId, contentId, pageIndex),
        gzipSync(pageFiles[pageIndex], {level: 1}),
      ),
    {concurrency: WRITE_CONCURRENCY},
  );
  return {...parsed, contacts: pages[0], contentId, pageCount: pages.length};
}
