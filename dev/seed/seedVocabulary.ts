import {buildVocabularyWrites} from '../../core/analysis/vocabulary';
import type {SeedContext} from './seedContext';

const TERMS = [
  'ARR',
  'cap table',
  'data room',
  'Fontainebleau',
  'net retention',
  'Northwind',
  'Príncipe Real',
  'SAFE note',
  'SOC 2',
];

export async function seedVocabulary({ownerId, getInstant, commit}: SeedContext): Promise<void> {
  await commit(buildVocabularyWrites(ownerId, TERMS, getInstant(-28, '18:00')));
}
