import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import {normalizeText} from '../../../core/text/normalizeText';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is among this many rows with content. */
const SAMPLE_ROW_COUNT = 30;
const SAMPLE_LENGTH = 500_000;
const MAX_HEADER_LENGTH = 80;
/** Cells past this index are joined into the last column. */
const MAX_COLUMN_INDEX = 499;
/** A row of dashes or similar marks is a rule, not content. */
const CONTENT = /[^\s`~*=_.:-]/;
const TOTAL_ROW =
  /^((grand )?totale?|count|sum|summe|gesamt|totaal|итого|合計)( \p{L}+)?[: ][\d ,.]{0,600}\d[\p{L} ]{0,20}$/iu;
/** An e-mail address, a web address or a long number, none of which a header has. */
const DATA_VALUE = /\S@\S|:\/\/|(\d[ ()./-]{0,2}){7}/;

export interface TableRow {
  /** As a spreadsheet shows it: it starts at 1 and counts empty rows. */
  rowNumber: number;
  /** Trimmed. A row can have fewer cells than the table has headers. */
  cells: string[];
}

export interface Table {
  /** One for each column; empty where the file has none. */
  headers: string[];
  rows: TableRow[];
  /** The row at which reading stopped, because an unclosed quote would absorb the rows below. */
  malformedRowNumber: number | null;
}

export interface TableOptions {
  isKnownHeader: (header: string) => boolean;
  /** Reading stops once `rows` is longer than this. */
  maxRowCount: number;
  /** The delimiters to choose from. By default, all common ones. */
  delimiters?: string[];
}

/** Returns one key for `E-mail 2`, `email` and `E_MAIL`. */
export function getHeaderKey(header: string): string {
  return normalizeText(header).replace(/[^\p{L}]/gu, '');
}

/** Removes the two wrappers with which spreadsheets mark a value as text: `="…"` and `'`. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  return text && text.replace(/^="(.*)"$|^'(?=[=+@-]|\d+$)/, '$1');
}

/** People type `a, "b, c"`, where the parser would not take the quote as the start of a value. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedValue = `"[^"\\n${delimiter}][^"\\n]{0,2000}"(?:[${delimiter}]|$)`;
  return text.replace(new RegExp(`[${delimiter}] {1,20}(?=${quotedValue})`, 'gm'), delimiter);
}

/** Calls `visitRow` for each row with content until it returns false. Returns `malformedRowNumber`. */
function visitRows(
  text: string,
  delimiter: string,
  visitRow: (row: TableRow) => boolean,
): number | null {
  let rowNumber = 0;
  let malformedRowNumber: number | null = null;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({data, errors}, parser) {
      rowNumber++;
      const overflow = data.splice(MAX_COLUMN_INDEX).filter(Boolean).join(delimiter);
      const cells = (overflow ? [...data, overflow] : data).map(cleanCell);
      if (
        errors.some(({code}) => code === 'MissingQuotes') ||
        (errors.length > 0 && data.some(cell => cell.includes('\n')))
      ) {
        malformedRowNumber = rowNumber;
        parser.abort();
      } else if (cells.some(cell => CONTENT.test(cell)) && !visitRow({rowNumber, cells})) {
        parser.abort();
      }
    },
  });
  return malformedRowNumber;
}

function countValues({cells}: TableRow): number {
  return cells.filter(Boolean).length;
}

function hasDataValue({cells}: TableRow): boolean {
  return cells.some(cell => DATA_VALUE.test(cell));
}

interface Layout {
  delimiter: string;
  headerRow: TableRow | undefined;
  firstRowNumber: number;
  knownHeaderCount: number;
  splitRowCount: number;
}

function detectLayout(sample: string, delimiter: string, {isKnownHeader}: TableOptions): Layout {
  const rows: TableRow[] = [];
  visitRows(sample, delimiter, row => rows.push(row) < SAMPLE_ROW_COUNT);
  const countKnownHeaders = (row: TableRow | undefined): number =>
    row && !hasDataValue(row)
      ? row.cells.filter(cell => cell && cell.length <= MAX_HEADER_LENGTH && isKnownHeader(cell))
          .length
      : 0;

  // A title has one value, so the table starts no later than the first row with more.
  const firstWideRow = rows.find(row => countValues(row) > 1);
  const bestRow = maxBy(rows, countKnownHeaders);
  const isBestRowHeader =
    countKnownHeaders(bestRow) > (rows.filter(row => countValues(row) > 1).length > 1 ? 1 : 0);
  const isFirstRowHeader =
    firstWideRow &&
    !hasDataValue(firstWideRow) &&
    (countKnownHeaders(firstWideRow) > 0 ||
      (rows.some(hasDataValue) &&
        rows.every(row => countValues(row) <= countValues(firstWideRow))));
  const headerRow = isBestRowHeader ? bestRow : isFirstRowHeader ? firstWideRow : undefined;
  return {
    delimiter,
    headerRow,
    firstRowNumber: (headerRow?.rowNumber ?? 0) + 1,
    knownHeaderCount: countKnownHeaders(headerRow),
    splitRowCount: rows.filter(
      ({cells}) => cells.length > 1 && cells.length === (headerRow ?? rows[0]).cells.length,
    ).length,
  };
}

/**
 * Reads delimited text as people save it: with any common delimiter and line ending, a title above
 * the header, empty rows, a repeated header or no header.
 */
export function readTable(fileText: string, options: TableOptions): Table {
  const text = fileText.replace(/\r{1,2}\n|\r/g, '\n');
  const layouts = (options.delimiters ?? DELIMITERS).map(delimiter =>
    detectLayout(text.slice(0, SAMPLE_LENGTH), delimiter, options),
  );
  const {delimiter, headerRow, firstRowNumber} = maxBy(
    layouts,
    layout => layout.knownHeaderCount * (SAMPLE_ROW_COUNT + 1) + layout.splitRowCount,
  ) as Layout;

  const headerCells = headerRow?.cells ?? [];
  const rows: TableRow[] = [];
  let columnCount = headerCells.length;
  const malformedRowNumber = visitRows(text, delimiter, row => {
    if (
      row.rowNumber >= firstRowNumber &&
      row.cells.some((cell, index) => cell !== headerCells[index])
    ) {
      rows.push(row);
      columnCount = Math.max(columnCount, row.cells.length);
    }
    return rows.length <= options.maxRowCount;
  });
  if (TOTAL_ROW.test(rows.at(-1)?.cells.join(' ').trim() ?? '')) {
    rows.pop();
  }
  const headers = Array.from({length: columnCount}, (_, index) =>
    (headerCells[index] ?? '').slice(0, MAX_HEADER_LENGTH).replace(/\s+/g, ' '),
  );
  return {headers, rows, malformedRowNumber};
}
