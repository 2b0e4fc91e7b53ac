import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  hasRequiredColumns,
  LIST_COLUMN_FIELDS,
  type ListColumnField,
  type ListTableLayout,
} from '../../../../core/eventMode/listImport';
import type {EventList} from '../../../../core/eventMode/types';
import {Button} from '../../../components/Button';
import {StackHeader} from '../../../components/Header';
import {Notice} from '../../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../../components/Screen';
import {ColumnFieldList} from '../../import/review/ColumnFieldList';

interface ListColumnsViewProps {
  list: EventList;
  table: ListTableLayout;
  onBack: () => void;
  onSubmit: (fields: ListColumnField[]) => void;
}

export function ListColumnsView({
  list,
  table,
  onBack,
  onSubmit,
}: ListColumnsViewProps): ReactElement {
  const {t} = useTranslation();
  const [fields, setFields] = useState(table.fields);
  const isComplete = hasRequiredColumns(list, fields);
  return (
    <Screen>
      <StackHeader title={t('import.columns.title')} onBack={onBack} />
      <ScrollContent>
        <ColumnFieldList
          columns={table.columns}
          fields={fields}
          options={LIST_COLUMN_FIELDS[list]}
          getFieldLabel={field => t(`eventMode.fields.${field}`)}
          onChange={setFields}
        />
      </ScrollContent>
      <BottomBar>
        {!isComplete && <Notice text={t(`eventMode.lists.${list}.missingColumns`)} />}
        <Button
          label={t('import.columns.submit')}
          disabled={!isComplete}
          onPress={() => onSubmit(fields)}
        />
      </BottomBar>
    </Screen>
  );
}
