import {OWNER_ID} from '../support/factories';
import {describeCollectionRules} from '../support/rules';

describeCollectionRules('vocabularyTerms', {
  record: {id: 'term', ownerId: OWNER_ID, term: 'cap table', createdAt: 1},
  validUpdate: {term: 'x'.repeat(60)},
  refusedFields: {ownerId: 'other', term: 'x'.repeat(61), createdAt: 'today'},
});
