import type {TableColumn} from '../import/columns';
import {MAX_LIST_ITEM_COUNT, MAX_LIST_MEGABYTES} from './limits';
import type {EventList, ListItemFields} from './types';

/** What a column can hold. The values of several columns with one field are joined. */
export const LIST_COLUMN_FIELDS = {
  exhibitors: ['name', 'description', 'booth', 'ignored'],
  agendaItems: ['title', 'date', 'start', 'end', 'duration', 'location', 'description', 'ignored'],
  participants: [
    'name',
    'familyName',
    'email',
    'jobTitle',
    'company',
    'school',
    'interests',
    'ignored',
  ],
} as const;

export type ListColumnField = (typeof LIST_COLUMN_FIELDS)[EventList][number];

const REQUIRED_COLUMN_FIELDS: Record<EventList, ListColumnField[]> = {
  exhibitors: ['name'],
  agendaItems: ['title', 'start'],
  participants: ['name'],
};

export function hasRequiredColumns(list: EventList, fields: (ListColumnField | null)[]): boolean {
  return REQUIRED_COLUMN_FIELDS[list].every(field => fields.includes(field));
}

/** An uploaded file or a pasted text. */
export type ListSource = {fileId: string} | {text: string};

export interface ListImportOptions {
  /** The owner's column mapping, which replaces the detected one. */
  fields?: ListColumnField[];
  /** The zone of times that name none. By default, the event's. */
  timeZone?: string;
}

export type ListImportRequest = ListSource & ListImportOptions;

export type RowError =
  | 'missingName'
  | 'nameTooLong'
  | 'invalidEmail'
  | 'missingDay'
  | 'invalidDay'
  | 'missingTime'
  | 'invalidTime'
  | 'endBeforeStart'
  | 'outsideEvent'
  | 'unclosedQuote'
  | 'repeated';

export interface InvalidRow {
  /** Null for an entry of an .ics file. */
  rowNumber: number | null;
  /** The start of the row's text. */
  excerpt: string;
  error: RowError;
}

export interface ListTableLayout {
  columns: TableColumn[];
  fields: ListColumnField[];
}

export interface ListPreview {
  itemCount: number;
  /** How many of the items the event has already. */
  existingCount: number;
  /** The first few items. */
  sampleItems: ListItemFields[];
  invalidRows: InvalidRow[];
  /** Null for an .ics file. */
  table: ListTableLayout | null;
}

export const LIST_REFUSAL_MESSAGES = {
  list_too_large: `The file exceeds ${MAX_LIST_MEGABYTES} MB.`,
  list_too_long: `The list would have more than ${MAX_LIST_ITEM_COUNT} items.`,
  list_empty: 'The source has no rows.',
  list_unsupported: 'The source is neither delimited text nor, for an agenda, iCalendar.',
  list_damaged: 'The source is truncated or malformed.',
};

export type ListRefusalCode = keyof typeof LIST_REFUSAL_MESSAGES;

/** The source cannot be imported as it is, so a retry does not help. */
export class ListRefusedError extends Error {
  constructor(readonly code: ListRefusalCode) {
    super(LIST_REFUSAL_MESSAGES[code]);
  }
}
