import {pMapIterable} from 'p-map';
import {applySegmentCorrections} from '../../../../core/interactions/transcript';
import type {Interaction} from '../../../../core/interactions/types';
import {COLLECTION_NAMES, type CollectionName} from '../../../../core/records/collections';
import {readTranscript} from '../../interactions/interactionRefs';
import {
  type ExportSection,
  type ExportSource,
  READ_CONCURRENCY,
  readRecordBatches,
} from './exportSection';

const FILE_HEADER = '{"format": "afterword", "version": 1';
const FILE_FOOTER = '}\n';

async function attachTranscript(
  {firestore, ownerId}: ExportSource,
  interaction: Interaction,
): Promise<object> {
  const segments = await readTranscript(firestore, {ownerId, interactionId: interaction.id});
  return {
    ...interaction,
    transcript: applySegmentCorrections(segments, interaction.segmentCorrections),
  };
}

function createJsonSection(collection: CollectionName, index: number): ExportSection {
  return {
    header: `${index === 0 ? FILE_HEADER : ''},\n"${collection}": [\n`,
    separator: ',\n',
    footer: `\n]${index === COLLECTION_NAMES.length - 1 ? FILE_FOOTER : ''}`,
    async *readEntries(source, afterId) {
      for await (const records of readRecordBatches(source, collection, afterId)) {
        yield* pMapIterable(
          records,
          async record => ({
            id: record.id,
            text: JSON.stringify(
              collection === 'interactions'
                ? await attachTranscript(source, record as Interaction)
                : record,
            ),
          }),
          {concurrency: READ_CONCURRENCY},
        );
      }
    },
  };
}

/** One JSON object with an array for each collection, and one record on each line. */
export const JSON_SECTIONS = COLLECTION_NAMES.map(createJsonSection);
