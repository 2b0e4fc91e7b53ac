import Papa from 'papaparse';
import type {Contact, ImportantDate} from '../../../../core/contacts/types';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Google Contacts separates the values within a cell in this way. */
const VALUE_SEPARATOR = ' ::: ';

/** Papa Parse's default pattern misses leading spaces and cells of several lines. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

type CellGetter = (contact: Contact, dates: ImportantDate[]) => string | number | null;

function formatDate({year, month, day}: ImportantDate): string {
  return [year ?? '-', ...[month, day].map(part => String(part).padStart(2, '0'))].join('-');
}

function formatDates(dates: ImportantDate[], kind: ImportantDate['kind']): string {
  return dates
    .filter(date => date.kind === kind)
    .map(date => (kind === 'custom' ? `${date.label}: ${formatDate(date)}` : formatDate(date)))
    .join(VALUE_SEPARATOR);
}

const COLUMNS: Record<string, CellGetter> = {
  Name: ({name}) => name,
  Email: ({emails}) => emails.join(VALUE_SEPARATOR),
  Phone: ({phones}) => phones.join(VALUE_SEPARATOR),
  Company: ({company}) => company,
  'Job Title': ({title}) => title,
  Website: ({profileUrl}) => profileUrl,
  Tags: ({tags}) => tags.join(VALUE_SEPARATOR),
  Birthday: (_contact, dates) => formatDates(dates, 'birthday'),
  Anniversary: (_contact, dates) => formatDates(dates, 'anniversary'),
  'Other Dates': (_contact, dates) => formatDates(dates, 'custom'),
  Notes: ({notes}) => notes,
  Circle: ({circle}) => circle,
  'Cadence Days': ({cadenceDays}) => cadenceDays,
  'Last Touch': ({lastTouchAt}) =>
    lastTouchAt === null ? null : new Date(lastTouchAt).toISOString(),
};

function formatRow(cells: ReturnType<CellGetter>[]): string {
  return `${Papa.unparse([cells], {quotes: true, escapeFormulae: FORMULA_PATTERN})}\r\n`;
}

export const CSV_HEADER = BYTE_ORDER_MARK + formatRow(Object.keys(COLUMNS));

/** A cell that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatContactRow(contact: Contact, dates: ImportantDate[]): string {
  return formatRow(Object.values(COLUMNS).map(getCell => getCell(contact, dates)));
}
