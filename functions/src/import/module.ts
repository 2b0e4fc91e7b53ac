import Joi from 'joi';
import {COLUMN_FIELDS, DATE_ORDERS} from '../../../core/import/columns';
import {assertByteCount, ImportRefusedError} from '../../../core/import/limits';
import type {ParsedContacts, PreviewResponse} from '../../../core/import/types';
import {requireVerifiedFile} from '../files/uploads';
import {getOwnerId} from '../platform/authentication';
import type {FeatureModule, PlatformServices} from '../platform/featureModule';
import {recordIdSchema, validateInput, validateRecordId} from '../platform/http';
import {deleteConnection, readConnection} from '../providers/connections';
import {InvalidGrantError} from '../providers/errors';
import {createProvidersModule} from '../providers/module';
import type {ProviderServices} from '../providers/services';
import {readAccountContacts} from './accounts/readAccountContacts';
import {loadPhotos, type PhotoServices} from './loadPhotos';
import {type ContactFile, parseContactFile} from './parseContactFile';
import {getPageKey, paginatePreview, readVerifiedFile} from './previewPages';
import {normalizeContactList} from './rawContactList';

type FileRequest = Omit<ContactFile, 'fileBytes'> & {fileId: string};
type AccountRequest = Pick<ContactFile, 'defaultCountry' | 'language'> & {connectionId: string};

const countrySchema = Joi.string().max(3).allow('').required();
const languageSchema = Joi.string().max(35);
const fileRequestSchema = Joi.object<FileRequest>({
  fileId: recordIdSchema.required(),
  fileName: Joi.string().allow('').max(1000).required(),
  defaultCountry: countrySchema,
  language: languageSchema,
  mapping: Joi.object({
    fields: Joi.array()
      .items(Joi.valid(...COLUMN_FIELDS))
      .required(),
    dateOrder: Joi.valid(...DATE_ORDERS, null).required(),
  }),
});
const accountRequestSchema = Joi.object<AccountRequest>({
  connectionId: recordIdSchema.required(),
  defaultCountry: countrySchema,
  language: languageSchema,
});
const pageIndexSchema = Joi.number().integer().min(1).label('pageIndex');

/** The routes only read. The phone writes the contacts that the owner selects. */
export function createImportModule(
  services: PlatformServices & ProviderServices & PhotoServices,
): FeatureModule {
  const {fileStore} = services;
  const providersModule = createProvidersModule(services);
  const {ownerRoutes} = providersModule;

  async function parseFile(
    ownerId: string,
    {fileId, ...file}: FileRequest,
  ): Promise<ParsedContacts> {
    const key = {ownerId, fileId};
    assertByteCount((await requireVerifiedFile(fileStore, key)).byteCount);
    return parseContactFile({...file, fileBytes: await readVerifiedFile(fileStore, key)});
  }

  async function parseAccount(
    ownerId: string,
    {connectionId, defaultCountry, language}: AccountRequest,
  ): Promise<ParsedContacts> {
    const connection = await readConnection(services, ownerId, connectionId);
    if (connection?.purpose !== 'contacts') {
      throw new InvalidGrantError(`Connection ${connectionId} grants no access to contacts.`);
    }
    const list = await readAccountContacts(services, ownerId, connection);
    // An import reads the account once, so the access is not kept.
    await deleteConnection(services, ownerId, connectionId);
    return normalizeContactList(list, defaultCountry, language);
  }

  async function buildPreview(
    ownerId: string,
    parsing: Promise<ParsedContacts>,
  ): Promise<PreviewResponse> {
    try {
      const parsed = await parsing;
      return await paginatePreview(services, ownerId, {
        ...parsed,
        contacts: await loadPhotos(parsed.contacts, services),
      });
    } catch (error) {
      if (error instanceof ImportRefusedError) {
        return {refusal: {code: error.code, rowNumber: error.rowNumber}};
      }
      throw error;
    }
  }

  ownerRoutes.post('/import-previews/file', async (request, response) => {
    const ownerId = getOwnerId(response);
    response.json(
      await buildPreview(
        ownerId,
        parseFile(ownerId, validateInput(fileRequestSchema, request.body)),
      ),
    );
  });

  ownerRoutes.post('/import-previews/account', async (request, response) => {
    const ownerId = getOwnerId(response);
    response.json(
      await buildPreview(
        ownerId,
        parseAccount(ownerId, validateInput(accountRequestSchema, request.body)),
      ),
    );
  });

  ownerRoutes.get('/import-previews/:contentId/pages/:pageIndex', async ({params}, response) => {
    const key = getPageKey(
      getOwnerId(response),
      validateRecordId(params.contentId),
      validateInput(pageIndexSchema, params.pageIndex),
    );
    const gzipBytes = await readVerifiedFile(fileStore, key);
    response
      .set({'Cache-Control': 'no-store', 'Content-Encoding': 'gzip'})
      .type('json')
      .send(gzipBytes);
  });

  return providersModule;
}
