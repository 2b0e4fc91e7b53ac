import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import type {CalendarEvent} from '../../../../core/calendar/types';
import {MAX_LIST_BYTE_COUNT, MAX_LIST_ITEM_COUNT} from '../../../../core/eventMode/limits';
import {
  type ListImportRequest,
  type ListPreview,
  ListRefusedError,
} from '../../../../core/eventMode/listImport';
import {createListItem} from '../../../../core/eventMode/listItems';
import type {EventList, ListItem} from '../../../../core/eventMode/types';
import {getChangedFields} from '../../../../core/records/applyWrites';
import {deriveId} from '../../../../core/records/ids';
import {buildSetWrite, buildUpdateWrite, type Write} from '../../../../core/records/writes';
import {transposeInstant} from '../../../../core/tasks/deadlines';
import {decodeText} from '../../files/decodeText';
import type {FileKey, FileStore} from '../../files/fileStore';
import {requireVerifiedFile} from '../../files/uploads';
import {readVerifiedFile} from '../../import/previewPages';
import {type EventScope, queryEventRecords} from '../eventRecords';
import {requireEvent} from '../requireEvent';
import type {EventPeriod} from './eventDays';
import {getItemKey, parseEventList} from './parseEventList';

const SAMPLE_ITEM_COUNT = 20;

export interface ImportPlan {
  preview: ListPreview;
  writes: Write[];
}

async function readFileText(fileStore: FileStore, key: FileKey): Promise<string> {
  if ((await requireVerifiedFile(fileStore, key)).byteCount > MAX_LIST_BYTE_COUNT) {
    throw new ListRefusedError('list_too_large');
  }
  const text = decodeText(await readVerifiedFile(fileStore, key));
  if (text === null) {
    throw new ListRefusedError('list_unsupported');
  }
  return text;
}

/** An all-day event is on the same dates in every zone. */
function getEventPeriod(event: CalendarEvent, timeZone: string = event.timeZone): EventPeriod {
  const [startAt, endAt] = [event.startAt, event.endAt].map(at =>
    event.allDay ? transposeInstant(at, event.timeZone, timeZone) : at,
  );
  return {startAt, endAt, timeZone};
}

/** An item that the event has already takes the source's values and keeps its star or selection. */
export async function planListImport(
  scope: EventScope,
  fileStore: FileStore,
  list: EventList,
  request: ListImportRequest,
): Promise<ImportPlan> {
  const {ownerId, eventId} = scope;
  const event = getEventPeriod(await requireEvent(scope), request.timeZone);
  const isPasted = 'text' in request;
  const text = isPasted
    ? request.text
    : await readFileText(fileStore, {ownerId, fileId: request.fileId});
  const {items, invalidRows, table} = parseEventList({
    list,
    text,
    isPasted,
    event,
    fields: request.fields,
  });

  const storedItems: ListItem[] = await queryEventRecords(scope, list);
  const storedItemsByKey = new Map(storedItems.map(item => [getItemKey(item), item]));
  const storedItemsById = new Map(storedItems.map(item => [item.id, item]));
  const creations: Write[] = [];
  const updates: Write[] = [];
  for (const fields of items) {
    const key = getItemKey(fields);
    const id = deriveId(list, eventId, key);
    const storedItem = storedItemsByKey.get(key);
    if (storedItem) {
      const changes = getChangedFields<ListItem>(storedItem, pickBy(fields));
      updates.push(...(isEmpty(changes) ? [] : [buildUpdateWrite(list, storedItem.id, changes)]));
    } else if (!storedItemsById.has(id)) {
      // An item with this id and another key has been corrected by the owner, and stays as it is.
      creations.push(buildSetWrite(list, createListItem(list, {...fields, id, eventId})));
    }
  }
  if (storedItems.length + creations.length > MAX_LIST_ITEM_COUNT) {
    throw new ListRefusedError('list_too_long');
  }

  return {
    writes: [...creations, ...updates],
    preview: {
      itemCount: items.length,
      existingCount: items.length - creations.length,
      sampleItems: items.slice(0, SAMPLE_ITEM_COUNT),
      invalidRows,
      table,
    },
  };
}
