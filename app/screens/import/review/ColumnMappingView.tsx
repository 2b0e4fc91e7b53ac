import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LEAP_YEAR} from '../../../../core/contacts/importantDates';
import {
  COLUMN_FIELDS,
  type ColumnMapping,
  hasIdentifyingField,
  type TableLayout,
} from '../../../../core/import/columns';
import {ActionSheet} from '../../../components/ActionSheet';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card, RowGroup} from '../../../components/Card';
import {StackHeader} from '../../../components/Header';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSheet} from '../../../hooks/useSheet';
import {joinLabels} from '../../../utils/joinLabels';
import {SPACING} from '../../../../core/design/tokens';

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
  const fieldSheet = useSheet();
  const [fields, setFields] = useState(mapping.fields);
  const [dateOrder, setDateOrder] = useState(mapping.dateOrder);
  const [editedIndex, setEditedIndex] = useState(0);
  const isIdentifiable = hasIdentifyingField(
    fields.filter((_field, index) => columns[index].samples.length > 0),
  );

  function getColumnTitle(index: number): string {
    return columns[index].header || t('import.columns.untitled', {number: index + 1});
  }

  function formatMonthDay(month: number, day: number): string {
    return formatDate(new Date(LEAP_YEAR, month - 1, day, 12).getTime(), {
      month: 'long',
      day: 'numeric',
    });
  }

  function editColumn(index: number): void {
    setEditedIndex(index);
    fieldSheet.open();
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
                        label={t(`import.fields.${fields[index]}`)}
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
      </ScrollContent>
      <BottomBar>
        {!isIdentifiable && <Notice text={t('import.columns.notIdentifiable')} />}
        <Button
          label={t('import.columns.submit')}
          disabled={!isIdentifiable || (ambiguousDate !== null && dateOrder === null)}
          onPress={() => onSubmit({fields, dateOrder})}
        />
      </BottomBar>
      <ActionSheet
        sheet={fieldSheet}
        title={getColumnTitle(editedIndex)}
        actions={COLUMN_FIELDS.map(field => ({
          title: t(`import.fields.${field}`),
          isSelected: field === fields[editedIndex],
          onPress: () =>
            setFields(fields.map((other, index) => (index === editedIndex ? field : other))),
        }))}
      />
    </Screen>
  );
}
