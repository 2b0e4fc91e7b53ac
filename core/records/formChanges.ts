import {getChangedFields} from './applyWrites';
import {mergeNotes} from './mergeNotes';

/**
 * Returns the fields that a form changed since it opened with `initialValues`. Edited notes keep
 * the lines that `currentRecord` has gained from another device since then.
 */
export function getFormChanges<Values extends {notes: string | null}>(
  initialValues: Values,
  currentRecord: Pick<Values, 'notes'>,
  formValues: Partial<Values>,
): Partial<Values> {
  const changes = getChangedFields(initialValues, formValues);
  return changes.notes === undefined
    ? changes
    : {...changes, notes: mergeNotes(initialValues.notes, changes.notes, currentRecord.notes)};
}
