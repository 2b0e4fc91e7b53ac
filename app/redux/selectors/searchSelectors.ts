import {createSelector} from '@reduxjs/toolkit';
import type {RecordMap} from '../../../core/records/collections';
import {
  buildContactDocuments,
  buildEventDocuments,
  buildInteractionDocuments,
  buildPingDocuments,
  buildTaskDocuments,
} from '../../../core/search/documents';
import {type TokenizedDocument, tokenizeDocument} from '../../../core/search/ranking';
import type {SearchDocument, SearchedCollection} from '../../../core/search/types';
import type {RootState} from '../store';
import type {CachedTranscript} from '../thunks/interactionThunks';

/** Tokenizing yields to the interface after this long, so that typing stays responsive. */
const TIME_SLICE_MS = 25;

export type SearchedRecords = {[Name in SearchedCollection | 'enrichments']: RecordMap<Name>};

/** Keeps its identity until a searchable record changes. */
export const selectSearchedRecords = createSelector(
  [
    (state: RootState) => state.sync.records.contacts,
    (state: RootState) => state.sync.records.enrichments,
    (state: RootState) => state.sync.records.interactions,
    (state: RootState) => state.sync.records.pings,
    (state: RootState) => state.sync.records.tasks,
    (state: RootState) => state.sync.records.events,
  ],
  (contacts, enrichments, interactions, pings, tasks, events): SearchedRecords => ({
    contacts,
    enrichments,
    interactions,
    pings,
    tasks,
    events,
  }),
);

async function tokenizeRecords<Source>(
  recordMap: Record<string, Source>,
  buildDocuments: (record: Source) => SearchDocument[],
): Promise<TokenizedDocument[]> {
  const documents: TokenizedDocument[] = [];
  let sliceStartTime = Date.now();
  for (const record of Object.values(recordMap)) {
    documents.push(...buildDocuments(record).map(tokenizeDocument));
    if (Date.now() - sliceStartTime > TIME_SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  }
  return documents;
}

/** Each is memoized, so a change to one collection leaves the others tokenized. */
const DOCUMENT_SELECTORS = [
  createSelector(
    [
      (records: SearchedRecords) => records.contacts,
      (records: SearchedRecords) => records.enrichments,
    ],
    (contacts, enrichments) =>
      tokenizeRecords(contacts, contact => buildContactDocuments(contact, enrichments[contact.id])),
  ),
  createSelector(
    [(records: SearchedRecords) => records.pings, (records: SearchedRecords) => records.contacts],
    (pings, contacts) => tokenizeRecords(pings, ping => buildPingDocuments(ping, contacts)),
  ),
  createSelector([(records: SearchedRecords) => records.tasks], tasks =>
    tokenizeRecords(tasks, buildTaskDocuments),
  ),
  createSelector([(records: SearchedRecords) => records.events], events =>
    tokenizeRecords(events, buildEventDocuments),
  ),
];

/** Returns the documents of `records`. A cached transcript of an older version is left out. */
export async function tokenizeLocalRecords(
  records: SearchedRecords,
  transcripts: Partial<Record<string, CachedTranscript>>,
): Promise<TokenizedDocument[]> {
  let documents = await tokenizeRecords(records.interactions, interaction => {
    const transcript = transcripts[interaction.id];
    const isCurrent = transcript?.transcriptVersion === interaction.transcriptVersion;
    return buildInteractionDocuments(interaction, isCurrent ? transcript.segments : []);
  });
  for (const selectDocuments of DOCUMENT_SELECTORS) {
    documents = documents.concat(await selectDocuments(records));
  }
  return documents;
}
