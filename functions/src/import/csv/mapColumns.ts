import type {ColumnField} from '../../../../core/import/columns';
import {parseEmails, parsePhones} from '../../../../core/import/parseValues';
import type {Table} from '../../files/readTable';
import {identifyHeader, isAmbiguousTitle} from './headerVocabulary';

const SAMPLE_COUNT = 50;
const HONORIFIC =
  /^(mr|mrs|ms|miss|mx|dr|prof|sir|rev|herr|frau|m|mme|mlle|monsieur|madame|sr|sra|srta|sig|dott|dhr|mevr|pan|pani)\b\.?( dr\.?)?$/i;
const NAME_PART = /^\p{L}[\p{L}\p{M} .,'’-]{0,60}$/u;
const FULL_NAME =
  /^\p{Lu}[\p{L}\p{M}.,'’-]{0,30}( [\p{L}\p{M}.'’-]{1,30}){0,2} \p{Lu}[\p{L}\p{M}'’-]{1,30}$/u;
const NAME_FIELDS: ColumnField[] = ['name', 'givenName', 'familyName'];

interface Column {
  index: number;
  header: string;
  field: ColumnField | null;
  /** The first rows that have a value in this column. */
  sampleRows: string[][];
}

export function listSampleRows({rows}: Table, columnIndex: number, maxCount: number): string[][] {
  const sampleRows: string[][] = [];
  for (const {cells} of rows) {
    if (cells[columnIndex] && sampleRows.push(cells) === maxCount) {
      break;
    }
  }
  return sampleRows;
}

function hasMostly(
  {index, sampleRows}: Column,
  predicate: (value: string, cells: string[]) => unknown,
): boolean {
  return sampleRows.filter(cells => predicate(cells[index], cells)).length > sampleRows.length / 2;
}

/** `Name` beside `Vorname` is the family name, and `Nombre` beside `Apellidos` the given name. */
function resolveNameField(column: Column, columns: Column[]): ColumnField {
  const givenColumn = columns.find(({field}) => field === 'givenName');
  const familyColumn = columns.find(({field}) => field === 'familyName');
  const partColumn = givenColumn ?? familyColumn;
  if (!partColumn || (givenColumn && familyColumn)) {
    return 'name';
  }
  if (
    hasMostly(
      partColumn,
      (part, cells) => cells[column.index]?.includes(' ') && cells[column.index].includes(part),
    )
  ) {
    return 'name';
  }
  return givenColumn ? 'familyName' : 'givenName';
}

function isHonorificColumn(column: Column, columns: Column[]): boolean {
  const hasOtherTitle = columns.some(
    ({field, header, index}) =>
      field === 'title' && (index > column.index || !isAmbiguousTitle(header)),
  );
  return (
    isAmbiguousTitle(column.header) &&
    (hasOtherTitle || hasMostly(column, value => HONORIFIC.test(value)))
  );
}

/** Google exports each address both formatted and in parts. */
function isRepeatedAddressPart(column: Column, columns: Column[]): boolean {
  const prefix = /^address \d+ - (?!formatted)/.exec(column.header.toLowerCase())?.[0];
  const formattedColumn =
    prefix && columns.find(({header}) => header.toLowerCase() === `${prefix}formatted`);
  return formattedColumn ? column.sampleRows.every(cells => cells[formattedColumn.index]) : false;
}

/** Settles the headers whose meaning depends on the other columns. */
function resolveField(column: Column, columns: Column[]): ColumnField | null {
  switch (column.field) {
    case 'name':
      return hasMostly(column, value => /^[\d\s()+-]+$/.test(value))
        ? null
        : resolveNameField(column, columns);
    case 'title':
      return isHonorificColumn(column, columns) ? 'details' : 'title';
    case 'email':
      // In each language, Outlook has a column for the type of each address.
      return hasMostly(column, value => /^(smtp|ex)$/i.test(value)) ? 'ignored' : 'email';
    case 'phone':
      return hasMostly(column, value => /^(\d{1,3}|yes|no|true|false)$/i.test(value)) &&
        !/phone/i.test(column.header)
        ? 'details'
        : 'phone';
    case 'birthday':
    case 'birthDayOfMonth':
      return columns.some(({field}) => field === 'birthMonth') &&
        hasMostly(column, value => value.length <= 2)
        ? 'birthDayOfMonth'
        : 'birthday';
    default:
      return isRepeatedAddressPart(column, columns) ? 'ignored' : column.field;
  }
}

/** Maps each column by its header, and an essential field that no header names by its values. */
export function mapColumns(
  table: Table,
  region: string,
): {fields: ColumnField[]; isAmbiguous: boolean} {
  const columns = table.headers
    .map((header, index) => ({
      index,
      header,
      field: identifyHeader(header),
      sampleRows: listSampleRows(table, index, SAMPLE_COUNT),
    }))
    .map((column, _index, identifiedColumns): Column => ({
      ...column,
      field: resolveField(column, identifiedColumns),
    }));

  function countColumns(...fields: ColumnField[]): number {
    return columns.filter(
      ({field, sampleRows}) => field && fields.includes(field) && sampleRows.length > 0,
    ).length;
  }

  function listUnmappedColumns(predicate: (value: string) => unknown): Column[] {
    return columns.filter(column => column.field === null && hasMostly(column, predicate));
  }

  let isAmbiguous = countColumns('name') > 1 || countColumns('givenName') > 1;
  const valueTests: [ColumnField, (value: string) => unknown][] = [
    ['email', value => /^\S+@/.test(value) && parseEmails(value)],
    ['phone', value => /^[+(\d][\d\s()+/-]{8,}$/.test(value) && parsePhones(value, region)],
    ['profileUrl', value => value.includes('linkedin.com/in/')],
  ];
  for (const [field, isFieldValue] of valueTests) {
    for (const column of countColumns(field) === 0 ? listUnmappedColumns(isFieldValue) : []) {
      column.field = field;
      isAmbiguous = true;
    }
  }

  if (!columns.some(({field}) => field && NAME_FIELDS.includes(field))) {
    // Without addresses or numbers, only full names show that the table lists people.
    const namePattern = countColumns('email', 'phone') > 0 ? NAME_PART : FULL_NAME;
    const [first, second] = columns.filter(
      column =>
        (column.field ?? 'details') === 'details' &&
        hasMostly(column, value => namePattern.test(value)),
    );
    if (second?.index === first?.index + 1 && !hasMostly(first, value => value.includes(' '))) {
      first.field = 'givenName';
      second.field = 'familyName';
    } else if (first) {
      first.field = 'name';
    }
    isAmbiguous ||= first !== undefined;
  }
  return {fields: columns.map(({field}) => field ?? 'details'), isAmbiguous};
}
