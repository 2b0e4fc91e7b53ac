import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import range from 'lodash/range';
import type {ColumnMapping} from '../../../core/import/columns';
import {computeChecksum} from '../../../core/import/importIds';
import {assertByteCount, assertContactCount, ImportRefusedError} from '../../../core/import/limits';
import {createRowMatcher} from '../../../core/import/matchRows';
import {normalizeContact} from '../../../core/import/normalizeContact';
import type {PreviewRow} from '../../../core/import/planImport';
import type {ImportedContact, ParsedContacts, PreviewResponse} from '../../../core/import/types';
import {deriveId} from '../../../core/records/ids';
import type {FilePath} from '../../device/fileServices';
import type {ApiClient} from '../../services/apiClient';
import {type ProgressListener, uploadFile} from '../../services/fileTransfer';
import type {SessionServices} from '../../session/sessionServices';
import {mapInTimeSlices} from '../../utils/mapInTimeSlices';
import {selectRecords, selectUser} from '../selectors/recordSelectors';
import type {AppThunk} from '../store';

/** The share of the progress bar that the upload fills. The pages fill the rest. */
const UPLOAD_FRACTION = 0.6;
const DOWNLOAD_CONCURRENCY = 4;

export type ImportRequest =
  | {kind: 'file'; path: FilePath; name: string; mapping?: ColumnMapping}
  | {kind: 'account'; connectionId: string}
  | {kind: 'device'};

/** The owner's settings that affect how contacts are read. */
interface ReadOptions {
  defaultCountry: string;
  language?: string;
}

type SourceContent = ParsedContacts & {contentId: string};

export interface ImportPreview extends Omit<SourceContent, 'contacts'> {
  rows: PreviewRow[];
}

async function downloadPages(
  api: ApiClient,
  response: PreviewResponse,
  onProgress: ProgressListener,
): Promise<SourceContent> {
  if ('refusal' in response) {
    throw new ImportRefusedError(response.refusal.code, response.refusal.rowNumber);
  }
  const {pageCount, ...content} = response;
  const pages = [content.contacts];
  const downloadPage = (pageIndex: number): Promise<ImportedContact[]> =>
    api.request('GET', `/import-previews/${content.contentId}/pages/${pageIndex}`);
  for (const pageIndexes of chunk(range(1, pageCount, 1), DOWNLOAD_CONCURRENCY)) {
    onProgress(UPLOAD_FRACTION + ((1 - UPLOAD_FRACTION) * pages.length) / pageCount);
    pages.push(...(await Promise.all(pageIndexes.map(downloadPage))));
  }
  return {...content, contacts: pages.flat()};
}

async function uploadContactFile(
  {api, device: {files}}: SessionServices,
  path: FilePath,
  onProgress: ProgressListener,
): Promise<string> {
  const byteCount = await files.getByteCount(path);
  assertByteCount(byteCount);
  if (byteCount === 0) {
    throw new ImportRefusedError('no_contacts');
  }
  const fileId = deriveId('import', await files.computeSha256(path));
  await uploadFile({api, files}, fileId, path, fraction => onProgress(UPLOAD_FRACTION * fraction));
  return fileId;
}

/** The address book is read on the phone, so only the selected contacts ever leave it. */
async function readAddressBook(
  {device}: SessionServices,
  {defaultCountry, language}: ReadOptions,
): Promise<SourceContent> {
  const rawContacts = await device.addressBook.readContacts();
  assertContactCount(rawContacts.length);
  const contacts = compact(
    await mapInTimeSlices(rawContacts, (raw, index) =>
      normalizeContact(raw, index, defaultCountry, language),
    ),
  );
  if (contacts.length === 0) {
    throw new ImportRefusedError('no_contacts');
  }
  return {
    source: 'device',
    contacts,
    table: null,
    contentId: computeChecksum(contacts.map(({name}) => name).join()),
  };
}

async function readSource(
  services: SessionServices,
  request: ImportRequest,
  options: ReadOptions,
  onProgress: ProgressListener,
): Promise<SourceContent> {
  if (request.kind === 'device') {
    return readAddressBook(services, options);
  }
  const body =
    request.kind === 'file'
      ? {
          fileId: await uploadContactFile(services, request.path, onProgress),
          fileName: request.name,
          mapping: request.mapping,
        }
      : {connectionId: request.connectionId};
  const response = await services.api.request<PreviewResponse>(
    'POST',
    `/import-previews/${request.kind}`,
    {...body, ...options},
  );
  return downloadPages(services.api, response, onProgress);
}

/** Pairs each of `contacts` with its duplicate among the owner's contacts and the earlier rows. */
export function matchImportedContacts(
  contacts: ImportedContact[],
): AppThunk<Promise<PreviewRow[]>> {
  return async (_dispatch, getState) => {
    const matcher = createRowMatcher();
    const existingContacts = Object.values(selectRecords(getState()).contacts).filter(
      ({deletedAt}) => deletedAt === null,
    );
    await mapInTimeSlices(existingContacts, matcher.addContact);
    return mapInTimeSlices(contacts, (contact, index) => ({
      index,
      contact,
      duplicate: matcher.matchRow(contact, index),
    }));
  };
}

/** Writes nothing. Rejects with `ImportRefusedError` or `ApiError`. */
export function loadImportPreview(
  request: ImportRequest,
  onProgress: ProgressListener,
): AppThunk<Promise<ImportPreview>> {
  return async (dispatch, getState, services) => {
    const user = selectUser(getState());
    const options = {defaultCountry: user?.phoneRegion ?? '', language: user?.language};
    const {contacts, ...content} = await readSource(services, request, options, onProgress);
    onProgress(1);
    return {...content, rows: await dispatch(matchImportedContacts(contacts))};
  };
}
