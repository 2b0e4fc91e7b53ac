import {MAX_LIST_ITEM_COUNT} from '../../../../core/eventMode/limits';
import {ListRefusedError} from '../../../../core/eventMode/listImport';
import type {EventList} from '../../../../core/eventMode/types';
import {readTable, type Table, type TableRow} from '../../files/readTable';
import {CLOCK_TIME, RANGE_SEPARATOR} from './clockTimes';
import {identifyListHeader} from './listColumns';
import type {ParsedRow} from './types';

/** A row can span lines, and a spreadsheet can export empty rows. */
const MAX_LINE_COUNT = 20 * MAX_LIST_ITEM_COUNT;
const MAX_MALFORMED_ROW_COUNT = 10;
const SAMPLE_LINE_COUNT = 50;
const MAX_TYPED_CELL_COUNT = 20;
const BULLET = /^ *[-*•–·] +/;
const ITEM_NUMBER = /^ *\d{1,4}[.)] +/;
const TYPED_SEPARATOR = / [-–—] |: /;
const LEADING_TIME = new RegExp(
  `^((?:(?:${CLOCK_TIME}|\\d{1,2})${RANGE_SEPARATOR})?${CLOCK_TIME})(?: [-–—] |:? )(?![-–—|]|[ap]\\.?m\\b|${CLOCK_TIME})(.*)`,
  'i',
);

/** In an agenda, a leading number is part of a date such as `14. Januar`. */
function removeListMarker(line: string, list: EventList): string {
  const text = line.replace(BULLET, '');
  return list === 'agendaItems' ? text : text.replace(ITEM_NUMBER, '');
}

/** Splits `Name – description` or `9:00 Title – room`. Returns null for a line of a table. */
function splitTypedLine(line: string, list: EventList): string[] | null {
  if (line.includes('\t')) {
    return null;
  }
  if (list === 'agendaItems') {
    const match = LEADING_TIME.exec(line);
    return match && [match[1], ...match[2].split(/ [-–—|@] /)];
  }
  const cells = line.split(TYPED_SEPARATOR);
  return cells.length > 1 && !/[,;|"]/.test(cells[0]) ? cells : null;
}

/** Returns null unless most lines are typed as prose, in which commas are no delimiters. */
function readTypedList(lines: string[], list: EventList): Table | null {
  const filledLines = lines
    .map((line, index) => ({line: line.trim(), rowNumber: index + 1}))
    .filter(({line}) => /[\p{L}\p{N}]/u.test(line));
  const sample = filledLines.slice(0, SAMPLE_LINE_COUNT);
  const typedCount = sample.filter(({line}) => splitTypedLine(line, list)).length;
  const delimitedCount = sample.filter(
    ({line}) => !splitTypedLine(line, list) && /[,;|\t]/.test(line),
  ).length;
  if (typedCount === 0 || typedCount < delimitedCount) {
    return null;
  }
  const rows = filledLines.slice(0, MAX_LIST_ITEM_COUNT + 1).map(({line, rowNumber}): TableRow => {
    const cells =
      splitTypedLine(line, list) ?? (list === 'agendaItems' ? [line] : line.split(TYPED_SEPARATOR));
    const overflow = cells.splice(MAX_TYPED_CELL_COUNT).join(', ');
    return {rowNumber, cells: (overflow ? [...cells, overflow] : cells).map(cell => cell.trim())};
  });
  const columnCount = Math.max(...rows.map(({cells}) => cells.length));
  return {headers: Array(columnCount).fill(''), rows, malformedRowNumber: null};
}

/** Returns the index of the line with the quote at which `table` ends. */
function findMalformedLine(lines: string[], {rows}: Table, rowNumber: number): number {
  const embeddedLineCount =
    rows
      .flatMap(({cells}) => cells)
      .join('')
      .split('\n').length - 1;
  return lines.findIndex(
    (line, index) => index >= rowNumber - 1 + embeddedLineCount && line.includes('"'),
  );
}

/** Reads a table or a typed list. A row with an unclosed quote is left out and reported. */
export function readListTable(
  text: string,
  list: EventList,
): {table: Table; malformedRows: ParsedRow[]} {
  const sourceLines = text.split(/\r{0,2}\n|\r/, MAX_LINE_COUNT + 1);
  if (sourceLines.length > MAX_LINE_COUNT) {
    throw new ListRefusedError('list_too_long');
  }
  const lines = sourceLines.map(line => removeListMarker(line, list));
  const typedTable = readTypedList(lines, list);
  if (typedTable) {
    return {table: typedTable, malformedRows: []};
  }

  // Cells that are copied from a spreadsheet have unquoted commas, and often no header.
  const isTabSeparated =
    lines.filter(line => /\S\t+\S/.test(line)).length > lines.filter(Boolean).length / 2;
  const malformedRows: ParsedRow[] = [];
  while (malformedRows.length <= MAX_MALFORMED_ROW_COUNT) {
    const table = readTable(lines.join('\n'), {
      isKnownHeader: header => identifyListHeader(list, header) !== null,
      maxRowCount: MAX_LIST_ITEM_COUNT,
      delimiters: isTabSeparated ? ['\t'] : undefined,
    });
    const rowNumber = table.malformedRowNumber;
    if (rowNumber === null) {
      return {table, malformedRows};
    }
    const [excerpt] = lines.splice(findMalformedLine(lines, table, rowNumber), 1, '');
    malformedRows.push({rowNumber, excerpt, result: 'unclosedQuote'});
  }
  throw new ListRefusedError('list_damaged');
}
