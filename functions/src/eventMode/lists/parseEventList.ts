import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import {MAX_LABEL_LENGTH, MAX_LIST_ITEM_COUNT} from '../../../../core/eventMode/limits';
import {
  type InvalidRow,
  type ListColumnField,
  ListRefusedError,
  type ListTableLayout,
  type RowError,
} from '../../../../core/eventMode/listImport';
import {getItemLabel} from '../../../../core/eventMode/listItems';
import type {EventList, ListItemFields} from '../../../../core/eventMode/types';
import {normalizeText} from '../../../../core/text/normalizeText';
import type {Table} from '../../files/readTable';
import {describeColumns} from '../../import/csv/parseContactTable';
import {convertAgendaRows} from './agendaRows';
import {convertExhibitorRow, convertParticipantRow, shortenText} from './convertRows';
import type {EventPeriod} from './eventDays';
import {identifyListHeader, mapListColumns} from './listColumns';
import {parseAgendaIcs} from './parseAgendaIcs';
import {readListTable} from './readListTable';
import type {CellReader, ParsedRow} from './types';

const MAX_EXCERPT_LENGTH = 80;
const CALENDAR_START = /^\s*BEGIN:VCALENDAR/i;
const OTHER_DOCUMENT_START = /^\s*(<[!?a-z]|%PDF|BEGIN:V|\{|\[\s*\{)/i;
const MISSING_VALUE = /^(-+|#?n\/a|null)$/i;
const SPACE_JOINED_FIELDS: ListColumnField[] = ['name', 'familyName', 'date', 'start', 'end'];

export interface ListInput {
  list: EventList;
  text: string;
  isPasted: boolean;
  event: EventPeriod;
  /** The owner's column mapping. */
  fields?: ListColumnField[];
}

export interface ParsedList {
  items: ListItemFields[];
  invalidRows: InvalidRow[];
  table: ListTableLayout | null;
}

/** Returns the same text for two spellings of one exhibitor, agenda item or participant. */
export function getItemKey(item: ListItemFields): string {
  if ('title' in item) {
    return normalizeText(`${item.title}\n${item.startAt}\n${item.location}`);
  }
  return normalizeText('email' in item ? item.email || `${item.name}\n${item.company}` : item.name);
}

function createCellReader(cells: string[], fields: ListColumnField[]): CellReader {
  return field =>
    cells
      .filter((cell, index) => fields[index] === field && cell && !MISSING_VALUE.test(cell))
      .join(SPACE_JOINED_FIELDS.includes(field) ? ' ' : ', ')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .normalize();
}

/** A pasted list rarely has a header, so a first line that names no field is an item. */
function restoreFirstRow(table: Table, list: EventList): Table {
  const {headers, rows} = table;
  if (!headers.some(Boolean) || headers.some(header => identifyListHeader(list, header))) {
    return table;
  }
  const firstRow = {rowNumber: (rows[0]?.rowNumber ?? 2) - 1, cells: headers};
  return {...table, headers: headers.map(() => ''), rows: [firstRow, ...rows]};
}

function parseTable(input: ListInput): {rows: ParsedRow[]; table: ListTableLayout} {
  const {list, text, isPasted, event} = input;
  const {table: sourceTable, malformedRows} = readListTable(text, list);
  const table = isPasted ? restoreFirstRow(sourceTable, list) : sourceTable;
  if (table.rows.length > MAX_LIST_ITEM_COUNT) {
    throw new ListRefusedError('list_too_long');
  }
  const fields = mapListColumns(list, table).map((field, index) => input.fields?.[index] ?? field);
  const readers = table.rows.map(({cells}) => createCellReader(cells, fields));
  const convertRow = list === 'exhibitors' ? convertExhibitorRow : convertParticipantRow;
  const results =
    list === 'agendaItems'
      ? convertAgendaRows(readers, event)
      : readers.map(reader => convertRow(reader));
  const rows = table.rows.flatMap(({rowNumber, cells}, index) => {
    const result = results[index];
    return result ? {rowNumber, excerpt: compact(cells).join(', '), result} : [];
  });
  return {
    rows: sortBy([...rows, ...malformedRows], 'rowNumber'),
    table: {columns: describeColumns(table), fields},
  };
}

function findItemError(
  item: ListItemFields,
  earlierItems: Map<string, ListItemFields>,
): RowError | null {
  const {length} = getItemLabel(item);
  if (length === 0 || length > MAX_LABEL_LENGTH) {
    return length === 0 ? 'missingName' : 'nameTooLong';
  }
  return earlierItems.has(getItemKey(item)) ? 'repeated' : null;
}

/** Reads a CSV text, a typed list or an iCalendar agenda. Throws `ListRefusedError`. */
export function parseEventList(input: ListInput): ParsedList {
  const isCalendar = input.list === 'agendaItems' && CALENDAR_START.test(input.text);
  if (!isCalendar && OTHER_DOCUMENT_START.test(input.text)) {
    throw new ListRefusedError('list_unsupported');
  }
  const {rows, table} = isCalendar
    ? {rows: parseAgendaIcs(input.text, input.event), table: null}
    : parseTable(input);
  if (rows.length === 0) {
    throw new ListRefusedError('list_empty');
  }

  const items = new Map<string, ListItemFields>();
  const invalidRows: InvalidRow[] = [];
  for (const {rowNumber, excerpt, result} of rows) {
    const error = typeof result === 'string' ? result : findItemError(result, items);
    if (error) {
      invalidRows.push({rowNumber, excerpt: shortenText(excerpt, MAX_EXCERPT_LENGTH), error});
    } else if (typeof result === 'object') {
      items.set(getItemKey(result), result);
    }
  }
  return {items: [...items.values()], invalidRows, table};
}
