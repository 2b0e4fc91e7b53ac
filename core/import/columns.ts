/** `details` copies a value to the notes together with its header. */
export const COLUMN_FIELDS = [
  'name',
  'givenName',
  'middleName',
  'familyName',
  'email',
  'phone',
  'company',
  'title',
  'profileUrl',
  'tags',
  'birthday',
  'anniversary',
  'customDate',
  'birthDayOfMonth',
  'birthMonth',
  'birthYear',
  'photo',
  'notes',
  'details',
  'ignored',
] as const;

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ColumnMapping {
  /** By column index. */
  fields: ColumnField[];
  /** Null leaves it to the dates in the table. */
  dateOrder: DateOrder | null;
}

export interface TableColumn {
  /** Empty in a table without a header row. */
  header: string;
  /** The first few values. An empty column has none. */
  samples: string[];
}

export interface TableLayout {
  columns: TableColumn[];
  mapping: ColumnMapping;
  /** Whether the owner must confirm `mapping.fields`, because they rest on a guess. */
  isMappingAmbiguous: boolean;
  /** A date that reads differently in each order, where the table does not settle the order. */
  ambiguousDate: {text: string; firstNumber: number; secondNumber: number} | null;
}

export function requiresConfirmation({
  isMappingAmbiguous,
  ambiguousDate,
  mapping,
}: TableLayout): boolean {
  return isMappingAmbiguous || (ambiguousDate !== null && mapping.dateOrder === null);
}

const IDENTIFYING_FIELDS: ColumnField[] = [
  'name',
  'givenName',
  'familyName',
  'email',
  'phone',
  'company',
];

export function hasIdentifyingField(fields: ColumnField[]): boolean {
  return fields.some(field => IDENTIFYING_FIELDS.includes(field));
}
