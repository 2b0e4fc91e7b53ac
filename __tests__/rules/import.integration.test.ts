import {createContactImport} from '../../core/import/importWrites';
import {NOW} from '../support/factories';
import {describeCollectionRules, describeServerOnlyPath} from '../support/rules';

describeCollectionRules('imports', {
  record: createContactImport({id: 'first', source: 'csv', totalCount: 3, createdAt: NOW}),
  ownerOperations: ['get', 'list', 'create', 'update'],
  validUpdate: {status: 'done', createdCount: 3},
  refusedFields: {source: 'fax', status: 'paused', totalCount: 20_001, createdCount: -1},
});

describeServerOnlyPath('users/owner/secrets/google');
describeServerOnlyPath('users/owner/providerConnections/google');
describeServerOnlyPath('users/owner/authorizations/pending');
