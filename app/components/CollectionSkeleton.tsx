import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../redux/hooks';
import {selectIsOnline} from '../redux/slices/environmentSlice';
import {RowGroup} from './Card';
import {ListRow} from './ListRow';
import {ListSkeleton} from './Skeleton';

/** Stands for a collection that this phone has never read, which needs a connection. */
export function CollectionSkeleton({rowCount}: {rowCount?: number}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? (
    <ListSkeleton rowCount={rowCount} />
  ) : (
    <RowGroup>
      <ListRow
        icon="cloud-offline"
        tone="warning"
        title={t('common.notLoaded.title')}
        subtitle={t('common.notLoaded.message')}
        subtitleLineCount={4}
      />
    </RowGroup>
  );
}
