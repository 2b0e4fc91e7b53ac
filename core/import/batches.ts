import type {ImportEntry} from './planImport';

/** The owner's own writes wait behind at most one batch, so a batch must commit quickly. */
export const MAX_BATCH_CONTACT_COUNT = 100;
/** Keeps a batch, which is one row of the persisted cache, well below Android's 2 MB. */
const MAX_BATCH_LENGTH = 500_000;
const ESTIMATED_LENGTHS = {fields: 1000, date: 1000, pendingPhoto: 60_000};

function estimateLength({fields}: ImportEntry): number {
  return (
    ESTIMATED_LENGTHS.fields +
    ESTIMATED_LENGTHS.date * fields.importantDates.length +
    fields.notes.length +
    (fields.photoDataUri?.length ?? (fields.pendingPhotoUri ? ESTIMATED_LENGTHS.pendingPhoto : 0))
  );
}

/** Splits `items`, in order, into groups within both limits. An oversized item is a group alone. */
export function chunkByLength<Item>(
  items: Item[],
  getLength: (item: Item) => number,
  maxLength: number,
  maxCount: number = Infinity,
): Item[][] {
  const chunks: Item[][] = [];
  let chunkLength = 0;
  for (const item of items) {
    const length = getLength(item);
    const chunk = chunks.at(-1);
    if (chunk && chunk.length < maxCount && chunkLength + length <= maxLength) {
      chunk.push(item);
      chunkLength += length;
    } else {
      chunks.push([item]);
      chunkLength = length;
    }
  }
  return chunks;
}

export function splitIntoBatches(entries: ImportEntry[]): ImportEntry[][] {
  return chunkByLength(entries, estimateLength, MAX_BATCH_LENGTH, MAX_BATCH_CONTACT_COUNT);
}
