import {useCallback, useMemo, useRef, useState} from 'react';
import {
  getDefaultAction,
  isImportable,
  type PreviewRow,
  type RowAction,
} from '../../../../core/import/planImport';
import type {ImportedContact} from '../../../../core/import/types';
import {useUser} from '../../../hooks/useRecord';
import {useAppDispatch} from '../../../redux/hooks';
import {type ImportPreview, matchImportedContacts} from '../../../redux/thunks/importPreviewThunks';

export type RowKind = 'duplicate' | 'invalid' | 'new';

export interface RowSelection {
  rows: PreviewRow[];
  rowsByKind: Record<RowKind, PreviewRow[]>;
  selectedCounts: Record<RowKind, number>;
  isChanged: boolean;
  /** True while the rows are matched again after a correction. */
  isMatching: boolean;
  getAction: (row: PreviewRow) => RowAction;
  setAction: (rows: PreviewRow[], action: RowAction) => void;
  correctRow: (row: PreviewRow, contact: ImportedContact) => Promise<void>;
}

/** The rows of a preview with the owner's corrections, and what the owner chose for each. */
export function useRowSelection(preview: ImportPreview): RowSelection {
  const dispatch = useAppDispatch();
  const ownerName = useUser().name;
  const [rows, setRows] = useState(preview.rows);
  const [isMatching, setIsMatching] = useState(false);
  const latestRows = useRef(rows);
  // The owner takes part in their own chats.
  const [initialActions] = useState(() =>
    rows.map(row =>
      preview.source === 'whatsapp' && row.contact.name === ownerName
        ? 'skip'
        : getDefaultAction(row),
    ),
  );
  const [actions, setActions] = useState(initialActions);

  const rowsByKind = useMemo(
    () => ({
      duplicate: rows.filter(({duplicate}) => duplicate),
      invalid: rows.filter(
        ({duplicate, contact}) => !duplicate && contact.validationErrors.length > 0,
      ),
      new: rows.filter(
        ({duplicate, contact}) => !duplicate && contact.validationErrors.length === 0,
      ),
    }),
    [rows],
  );
  const selectedCounts = useMemo(() => {
    const countSelected = (kind: RowKind): number =>
      rowsByKind[kind].filter(({index}) => actions[index] !== 'skip').length;
    return {
      duplicate: countSelected('duplicate'),
      invalid: countSelected('invalid'),
      new: countSelected('new'),
    };
  }, [rowsByKind, actions]);

  const getAction = useCallback(({index}: PreviewRow) => actions[index], [actions]);
  const setAction = useCallback((changedRows: PreviewRow[], action: RowAction) => {
    setActions(currentActions => {
      const nextActions = currentActions.slice();
      for (const {index, contact} of changedRows) {
        nextActions[index] = action === 'create' && !isImportable(contact) ? 'skip' : action;
      }
      return nextActions;
    });
  }, []);

  // A corrected value can reveal a duplicate, of this row or of a later one.
  async function correctRow(row: PreviewRow, contact: ImportedContact): Promise<void> {
    const correctedRow = {...row, contact};
    const correctedRows = rows.map(other => (other.index === row.index ? correctedRow : other));
    latestRows.current = correctedRows;
    setRows(correctedRows);
    setAction([correctedRow], row.duplicate ? getDefaultAction(correctedRow) : 'create');
    setIsMatching(true);
    const matchedRows = await dispatch(
      matchImportedContacts(correctedRows.map(other => other.contact)),
    );
    if (latestRows.current === correctedRows) {
      setRows(matchedRows);
      setAction(
        matchedRows.filter(
          ({index, duplicate}) => duplicate && !duplicate.isSharedValue && !rows[index].duplicate,
        ),
        'merge',
      );
      setIsMatching(false);
    }
  }

  return {
    rows,
    rowsByKind,
    selectedCounts,
    isChanged: actions !== initialActions,
    isMatching,
    getAction,
    setAction,
    correctRow,
  };
}
