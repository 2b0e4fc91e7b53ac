import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LEAP_YEAR} from '../../../../core/contacts/importantDates';
import {
  COLUMN_FIELDS,
  type ColumnMapping,
  hasIdentifyingField,
  type TableLayout,
} from '../../../../core/import/columns';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {StackHeader} from '../../../components/Header';
import {Column} from '../../../components/Layout';
import {Notice} from '../../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useFormatters} from '../../../hooks/useFormatters';
import {ColumnFieldList} from './ColumnFieldList';

interface ColumnMappingViewProps {
  table: TableLayout;
  onSubmit: (mapping: ColumnMapping) => void;
}

export function ColumnMappingView({
  table: {columns, mapping, ambiguousDate},
  onSubmit,
}: ColumnMappingViewProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const [fields, setFields] = useState(mapping.fields);
  const [dateOrder, setDateOrder] = useState(mapping.dateOrder);
  const isIdentifiable = hasIdentifyingField(
    fields.filter((_field, index) => columns[index].samples.length > 0),
  );

  function formatMonthDay(month: number, day: number): string {
    return formatDate(new Date(LEAP_YEAR, month - 1, day, 12).getTime(), {
      month: 'long',
      day: 'numeric',
    });
  }

  return (
    <Screen>
      <StackHeader title={t('import.columns.title')} />
      <ScrollContent>
        {ambiguousDate && (
          <Card>
            <Column>
              <AppText variant="strong">
                {t('import.columns.dateQuestion', {text: ambiguousDate.text})}
              </AppText>
              <SegmentedControl
                isInset
                options={[
                  {
                    value: 'dayFirst',
                    label: formatMonthDay(ambiguousDate.secondNumber, ambiguousDate.firstNumber),
                  },
                  {
                    value: 'monthFirst',
                    label: formatMonthDay(ambiguousDate.firstNumber, ambiguousDate.secondNumber),
                  },
                ]}
                value={dateOrder ?? ''}
                onChange={order => setDateOrder(order || null)}
              />
            </Column>
          </Card>
        )}
        <ColumnFieldList
          columns={columns}
          fields={fields}
          options={COLUMN_FIELDS}
          getFieldLabel={field => t(`import.fields.${field}`)}
          onChange={setFields}
        />
      </ScrollContent>
      <BottomBar>
        {!isIdentifiable && <Notice text={t('import.columns.notIdentifiable')} />}
        <Button
          label={t('import.columns.submit')}
          disabled={!isIdentifiable || (ambiguousDate !== null && dateOrder === null)}
          onPress={() => onSubmit({fields, dateOrder})}
        />
      </BottomBar>
    </Screen>
  );
}
