import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ListPreview} from '../../../../core/eventMode/listImport';
import {getItemLabel} from '../../../../core/eventMode/listItems';
import type {EventList, ListItemFields} from '../../../../core/eventMode/types';
import {CardList, getRecordKey, type ListSection} from '../../../components/CardList';
import {Column} from '../../../components/Layout';
import {ListRow, type ListRowProps} from '../../../components/ListRow';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinLabels} from '../../../utils/joinLabels';
import {CountsCard} from '../../import/CountsCard';
import {LIST_ICONS} from '../lists/listIcons';

type PreviewEntry = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & {id: string};

function renderEntry({id, ...row}: PreviewEntry): ReactElement {
  return <ListRow {...row} />;
}

/** Lists the rows that are left out, and the first items. `children` go below the counts. */
export function ListPreviewRows({
  list,
  preview,
  children,
}: PropsWithChildren<{list: EventList; preview: ListPreview}>): ReactElement {
  const {t} = useTranslation();
  const {formatDayAndTime, formatTime} = useFormatters();
  const {itemCount, existingCount, invalidRows, sampleItems} = preview;

  const sections = useMemo((): ListSection<PreviewEntry>[] => {
    function describeItem(item: ListItemFields): string {
      if ('title' in item) {
        const period = t('calendar.range', {
          start: formatDayAndTime(item.startAt),
          end: formatTime(item.endAt),
        });
        return joinLabels(period, item.location);
      }
      return 'email' in item
        ? joinLabels(item.jobTitle, item.company, item.email)
        : joinLabels(item.booth, item.description);
    }
    const errorTexts = t('eventMode.import.rowErrors', {returnObjects: true});
    const isPartial = sampleItems.length < itemCount;

    return [
      {
        key: 'invalid',
        header: {title: t('eventMode.import.leftOut')},
        items: invalidRows.map(({rowNumber, excerpt, error}, index) => ({
          id: `invalid-${index}`,
          icon: 'alert-circle',
          tone: 'warning',
          title: joinLabels(
            rowNumber !== null && t('import.review.row', {number: rowNumber}),
            errorTexts[error],
          ),
          subtitle: excerpt,
        })),
      },
      {
        key: 'valid',
        header: {
          title: isPartial
            ? t('eventMode.import.firstItems', {itemCount: sampleItems.length})
            : t('eventMode.import.ready'),
        },
        items: sampleItems.map((item, index) => ({
          id: `valid-${index}`,
          icon: LIST_ICONS[list],
          title: getItemLabel(item),
          subtitle: describeItem(item),
        })),
      },
    ];
  }, [formatDayAndTime, formatTime, invalidRows, itemCount, list, sampleItems, t]);

  return (
    <CardList
      sections={sections}
      renderItem={renderEntry}
      getItemKey={getRecordKey}
      ListHeaderComponent={
        <Column>
          <CountsCard
            counts={[
              {label: t('eventMode.import.new'), count: itemCount - existingCount, tone: 'success'},
              {label: t('eventMode.import.existing'), count: existingCount, tone: 'primary'},
              {label: t('eventMode.import.leftOut'), count: invalidRows.length, tone: 'warning'},
            ]}
          />
          {children}
        </Column>
      }
    />
  );
}
