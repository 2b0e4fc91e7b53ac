import {
  type ColumnField,
  type ColumnMapping,
  type DateOrder,
  hasIdentifyingField,
  type TableLayout,
} from '../../../../core/import/columns';
import {
  assertContactCount,
  ImportRefusedError,
  MAX_IMPORT_CONTACT_COUNT,
} from '../../../../core/import/limits';
import {getHeaderKey, readTable, type Table} from '../../files/readTable';
import {parseDateCandidates} from '../parseDateText';
import type {RawContactList} from '../rawContactList';
import {convertRow, type RowColumn, VALUE_SEPARATOR} from './convertRow';
import {identifyHeader} from './headerVocabulary';
import {listSampleRows, mapColumns} from './mapColumns';

const DISPLAYED_SAMPLE_COUNT = 3;
const DISPLAYED_SAMPLE_LENGTH = 60;
const DATE_FIELDS: ColumnField[] = ['birthday', 'anniversary', 'customDate'];
const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR'];

/** One date such as 25/12 settles the order for the whole table, unless another contradicts it. */
function inferDateOrder(
  {rows}: Table,
  fields: ColumnField[],
): Pick<TableLayout, 'ambiguousDate'> & {dateOrder: DateOrder | null} {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: TableLayout['ambiguousDate'] = null;
  const dateCells = rows.flatMap(({cells}) =>
    cells.filter((cell, index) => cell && DATE_FIELDS.includes(fields[index])),
  );
  for (const text of new Set(dateCells.flatMap(cell => cell.split(VALUE_SEPARATOR)))) {
    const {dayFirst, monthFirst} = parseDateCandidates(text);
    if (Boolean(dayFirst) !== Boolean(monthFirst)) {
      provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
    } else if (dayFirst && dayFirst.day !== monthFirst?.day) {
      ambiguousDate ??= {text, firstNumber: dayFirst.day, secondNumber: dayFirst.month};
    }
  }
  return provenOrders.size === 1
    ? {dateOrder: [...provenOrders][0], ambiguousDate: null}
    : {dateOrder: null, ambiguousDate};
}

function buildRowColumns(headers: string[], fields: ColumnField[]): RowColumn[] {
  const labelIndexes = new Map<string, number>();
  headers.forEach((header, index) => {
    const prefix = /^(.*\d[ _-]+)(label|type)$/i.exec(header)?.[1];
    if (prefix) {
      labelIndexes.set(`${prefix.toLowerCase()}value`, index);
    }
  });
  return headers.map((header, index) => ({
    header,
    field: fields[index],
    labelIndex: labelIndexes.get(header.toLowerCase()),
  }));
}

export function describeColumns(table: Table): TableLayout['columns'] {
  return table.headers.map((header, index) => ({
    header,
    samples: listSampleRows(table, index, DISPLAYED_SAMPLE_COUNT).map(cells =>
      cells[index].slice(0, DISPLAYED_SAMPLE_LENGTH),
    ),
  }));
}

/** `confirmedMapping` is the owner's, and replaces the detected one. */
export function parseContactTable(
  text: string,
  region: string,
  confirmedMapping?: ColumnMapping,
): RawContactList {
  const table = readTable(text, {
    isKnownHeader: header => (identifyHeader(header) ?? 'details') !== 'details',
    maxRowCount: MAX_IMPORT_CONTACT_COUNT,
  });
  if (table.malformedRowNumber) {
    throw new ImportRefusedError('unclosed_quote', table.malformedRowNumber);
  }
  assertContactCount(table.rows.length);

  const detected = mapColumns(table, region);
  const fields = detected.fields.map((field, index) => confirmedMapping?.fields[index] ?? field);
  if (!hasIdentifyingField(fields)) {
    throw new ImportRefusedError('no_contacts');
  }
  const confirmedOrder = confirmedMapping?.dateOrder ?? null;
  const {dateOrder, ambiguousDate} = inferDateOrder(table, fields);
  const regionalOrder = MONTH_FIRST_REGIONS.includes(region.toUpperCase())
    ? 'monthFirst'
    : 'dayFirst';
  const rowColumns = buildRowColumns(table.headers, fields);
  // For a closed account, LinkedIn exports a row with nothing but the date of the connection.
  const contactRows = table.rows.filter(({cells}) =>
    cells.some((cell, index) => cell && !['details', 'ignored'].includes(fields[index])),
  );

  return {
    source: table.headers.map(getHeaderKey).includes('connectedon') ? 'linkedin' : 'csv',
    rawContacts: contactRows.map(row =>
      convertRow(row, rowColumns, dateOrder ?? confirmedOrder ?? regionalOrder),
    ),
    table: {
      columns: describeColumns(table),
      mapping: {fields, dateOrder: confirmedOrder},
      isMappingAmbiguous: detected.isAmbiguous && !confirmedMapping,
      ambiguousDate,
    },
  };
}
