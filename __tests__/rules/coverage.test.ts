import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import uniq from 'lodash/uniq';
import {COLLECTION_NAMES} from '../../core/records/collections';

const RULE_COLLECTION = /match \S*\/(\w+)\/\{\w+\} \{/g;
/** Captures the collection as a quoted name or as a constant. */
const COLLECTION_ARGUMENT =
  /(?:\.collection\(|get(?:Record|Collection)Path\([\w.]+,)\s*('\w+'|[A-Z_]+(?=[,)]))/g;

function readSources(directory: string) {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(name => name.endsWith('.ts'))
    .map(name => readFileSync(path.join(directory, name), 'utf8'))
    .join('\n');
}

function listCaptures(text: string, pattern: RegExp) {
  return uniq([...text.matchAll(pattern)].map(match => match[1]));
}

const testSource = readSources('__tests__/rules');

function listUntestedCollections(names: string[]) {
  return names.filter(name => !new RegExp(`['/]${name}['/]`).test(testSource));
}

test('every synced collection has the tests of describeCollectionRules', () => {
  const testedNames = listCaptures(testSource, /^describeCollectionRules\('(\w+)'/gm);

  expect(testedNames.sort()).toEqual([...COLLECTION_NAMES].sort());
});

test('every collection in firestore.rules has a rules test', () => {
  const names = listCaptures(readFileSync('firestore.rules', 'utf8'), RULE_COLLECTION);

  expect(names).toEqual(expect.arrayContaining(COLLECTION_NAMES));
  expect(listUntestedCollections(names)).toEqual([]);
});

test('every collection that the functions name has a rules test', () => {
  const source = readSources('functions/src') + readSources('core');
  const names = listCaptures(source, COLLECTION_ARGUMENT).flatMap(argument =>
    argument.startsWith("'")
      ? argument.slice(1, -1)
      : listCaptures(source, new RegExp(`const ${argument} = '(\\w+)'`, 'g')),
  );

  expect(names.length).toBeGreaterThan(20);
  expect(listUntestedCollections(names)).toEqual([]);
});
