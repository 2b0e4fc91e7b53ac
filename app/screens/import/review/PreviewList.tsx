import {type PropsWithChildren, type ReactElement, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isImportable, type PreviewRow} from '../../../../core/import/planImport';
import type {ValidationError} from '../../../../core/import/types';
import {CardList, type ListSection} from '../../../components/CardList';
import {Column} from '../../../components/Layout';
import {CorrectionSheet} from './CorrectionSheet';
import {DuplicateRow} from './DuplicateRow';
import {DuplicateSheet} from './DuplicateSheet';
import {SelectableRow} from './SelectableRow';
import type {RowKind, RowSelection} from './useRowSelection';

function getRowKey({index}: PreviewRow): string {
  return String(index);
}

/** The duplicate, invalid and new rows, below `children`. */
export function PreviewList({
  selection,
  children,
}: PropsWithChildren<{selection: RowSelection}>): ReactElement {
  const {t} = useTranslation();
  const {rowsByKind, selectedCounts, getAction, setAction, correctRow} = selection;
  const [openDuplicate, setOpenDuplicate] = useState<PreviewRow | null>(null);
  const [correctedRow, setCorrectedRow] = useState<PreviewRow | null>(null);
  // What the owner has typed outlives a dismissed sheet.
  const [drafts] = useState(() => new Map<PreviewRow['contact'], ValidationError[]>());

  const areAllMerged = selectedCounts.duplicate === rowsByKind.duplicate.length;
  const areAllNewSelected = selectedCounts.new === rowsByKind.new.length;
  const importableCount = useMemo(
    () => rowsByKind.invalid.filter(({contact}) => isImportable(contact)).length,
    [rowsByKind],
  );
  const areAllInvalidSelected = selectedCounts.invalid === importableCount;

  const sections = useMemo(() => {
    function buildSection(kind: RowKind, isSelected: boolean): ListSection<PreviewRow> {
      const items = rowsByKind[kind];
      const selectingAction = kind === 'duplicate' ? 'merge' : 'create';
      const action = {
        label: t(isSelected ? 'import.review.skipAll' : `import.review.selectAll.${kind}`),
        onPress: () => setAction(items, isSelected ? 'skip' : selectingAction),
      };
      const hasAction = kind !== 'invalid' || importableCount > 0;
      return {
        key: kind,
        items,
        header: {
          title: t(`import.review.sections.${kind}`),
          action: hasAction ? action : undefined,
        },
      };
    }
    return [
      buildSection('duplicate', areAllMerged),
      buildSection('invalid', areAllInvalidSelected),
      buildSection('new', areAllNewSelected),
    ];
  }, [
    t,
    rowsByKind,
    setAction,
    importableCount,
    areAllMerged,
    areAllInvalidSelected,
    areAllNewSelected,
  ]);

  const renderRow = useCallback(
    (row: PreviewRow) =>
      row.duplicate ? (
        <DuplicateRow
          row={row}
          duplicate={row.duplicate}
          action={getAction(row)}
          onActionChange={setAction}
          onOpen={setOpenDuplicate}
        />
      ) : (
        <SelectableRow
          row={row}
          action={getAction(row)}
          onActionChange={setAction}
          onOpen={setCorrectedRow}
        />
      ),
    [getAction, setAction],
  );

  return (
    <>
      <CardList
        sections={sections}
        renderItem={renderRow}
        getItemKey={getRowKey}
        ListHeaderComponent={<Column>{children}</Column>}
      />
      {openDuplicate && (
        <DuplicateSheet
          row={openDuplicate}
          action={getAction(openDuplicate)}
          onActionChange={setAction}
          onOpen={setCorrectedRow}
          onClose={() => setOpenDuplicate(null)}
        />
      )}
      {correctedRow && (
        <CorrectionSheet
          contact={correctedRow.contact}
          draft={drafts.get(correctedRow.contact)}
          onDraftChange={draft => drafts.set(correctedRow.contact, draft)}
          onSubmit={contact => correctRow(correctedRow, contact)}
          onClose={() => setCorrectedRow(null)}
        />
      )}
    </>
  );
}
