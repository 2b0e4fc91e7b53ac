import {readFileSync} from 'node:fs';
import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import pMap from 'p-map';
import {getLoopbackUrl, PORTS, PROJECT_ID} from '../addresses';
import {exitWithError} from './processes';
import {takeTestProjectIds} from './testProjects';

// The emulator runs any query without an index, so this compares the queries that it has run
// with firestore.indexes.json.

interface IndexMode {
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: (IndexMode & {fieldPath: string})[];
}

interface IndexConfig {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (IndexMode & {queryScope: string})[];
  }[];
}

interface UsageReport {
  index: Omit<Index, 'collectionGroup'> & {name: string};
}

/** Search has only equality filters, which Firestore serves by merging single-field indexes. */
function listRequiredIndexes({index}: UsageReport): Index[] {
  const collectionGroup = index.name.split('/collectionGroups/')[1].split('/')[0];
  const fields = index.fields.filter(({fieldPath}) => fieldPath !== '__name__');
  const isSearchQuery = fields.some(({fieldPath}) => fieldPath.startsWith('terms.'));
  const fieldGroups = isSearchQuery ? fields.map(field => [field]) : [fields];
  return fieldGroups.map(group => ({collectionGroup, queryScope: index.queryScope, fields: group}));
}

async function fetchRequiredIndexes(projectId: string): Promise<Index[]> {
  const response = await fetch(
    `${getLoopbackUrl(PORTS.firestore)}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const {reports = []} = (await response.json()) as {reports?: UsageReport[]};
  return reports.flatMap(listRequiredIndexes);
}

function isDeclared(config: IndexConfig, index: Index): boolean {
  if (index.fields.length > 1) {
    return config.indexes.some(declaredIndex => isEqual(declaredIndex, index));
  }
  const {fieldPath, ...mode} = index.fields[0];
  const override = config.fieldOverrides.find(
    candidate =>
      candidate.collectionGroup === index.collectionGroup &&
      `${fieldPath}.`.startsWith(`${candidate.fieldPath}.`),
  );
  return override
    ? override.indexes.some(declaredMode =>
        isEqual(declaredMode, {...mode, queryScope: index.queryScope}),
      )
    : index.queryScope === 'COLLECTION';
}

async function main(): Promise<void> {
  const config: IndexConfig = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const indexLists = await pMap([PROJECT_ID, ...takeTestProjectIds()], fetchRequiredIndexes, {
    concurrency: 4,
  });
  const requiredIndexes = uniqWith(indexLists.flat(), isEqual);
  const missingIndexes = requiredIndexes.filter(index => !isDeclared(config, index));
  if (requiredIndexes.length === 0) {
    throw new Error('The emulator reported no query; run the tests first.');
  }
  if (missingIndexes.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks:\n${missingIndexes.map(index => JSON.stringify(index)).join('\n')}`,
    );
  }
  console.log(
    `firestore.indexes.json covers all ${requiredIndexes.length} indexes that the tests used.`,
  );
}

main().catch(exitWithError);
