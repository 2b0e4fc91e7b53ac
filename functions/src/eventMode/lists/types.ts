import type {InvalidRow, ListColumnField, RowError} from '../../../../core/eventMode/listImport';
import type {ListItemFields} from '../../../../core/eventMode/types';

/** Returns a row's text for one field, which is empty when no column holds that field. */
export type CellReader = (field: ListColumnField) => string;

/** A row of the source, with its item or the reason why it has none. */
export interface ParsedRow extends Omit<InvalidRow, 'error'> {
  result: ListItemFields | RowError;
}
