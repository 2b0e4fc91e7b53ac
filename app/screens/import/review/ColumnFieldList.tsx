import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SPACING} from '../../../../core/design/tokens';
import type {TableColumn} from '../../../../core/import/columns';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {RowGroup} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {useSheet} from '../../../hooks/useSheet';
import {joinLabels} from '../../../utils/joinLabels';

interface ColumnFieldListProps<FieldName> {
  columns: TableColumn[];
  /** By column index. */
  fields: FieldName[];
  options: readonly FieldName[];
  getFieldLabel: (field: FieldName) => string;
  onChange: (fields: FieldName[]) => void;
}

/** Shows the field of each column that has values, and lets the owner change it. */
export function ColumnFieldList<FieldName extends string>({
  columns,
  fields,
  options,
  getFieldLabel,
  onChange,
}: ColumnFieldListProps<FieldName>): ReactElement {
  const {t} = useTranslation();
  const fieldSheet = useSheet();
  const [editedIndex, setEditedIndex] = useState(0);

  function getColumnTitle(index: number): string {
    return columns[index]?.header || t('import.columns.untitled', {number: index + 1});
  }

  function editColumn(index: number): void {
    setEditedIndex(index);
    fieldSheet.open();
  }

  function selectField(field: FieldName): void {
    onChange(fields.map((other, index) => (index === editedIndex ? field : other)));
    fieldSheet.close();
  }

  return (
    <>
      <AppText color="secondary">{t('import.columns.introduction')}</AppText>
      <RowGroup>
        {columns.map(
          ({samples}, index) =>
            samples.length > 0 && (
              <ListRow
                key={index}
                title={getColumnTitle(index)}
                subtitle={joinLabels(...samples)}
                subtitleLineCount={1}
                trailing={
                  <Row gap={SPACING.tiny}>
                    <Badge
                      label={getFieldLabel(fields[index])}
                      tone={
                        ['details', 'ignored'].includes(fields[index]) ? 'secondary' : 'primary'
                      }
                    />
                    <Icon name="chevron-down" size={16} color="secondary" />
                  </Row>
                }
                onPress={() => editColumn(index)}
              />
            ),
        )}
      </RowGroup>
      <Sheet sheet={fieldSheet} title={getColumnTitle(editedIndex)}>
        <AppText color="secondary" numberOfLines={2}>
          {joinLabels(...(columns[editedIndex]?.samples ?? []))}
        </AppText>
        <Row isWrapping gap={SPACING.small}>
          {options.map(field => (
            <Chip
              key={field}
              label={getFieldLabel(field)}
              isSelected={field === fields[editedIndex]}
              onPress={() => selectField(field)}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}
