import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  hasRequiredColumns,
  LIST_REFUSAL_MESSAGES,
  type ListImportOptions,
  type ListImportRequest,
  type ListSource,
} from '../../../../core/eventMode/listImport';
import type {EventList} from '../../../../core/eventMode/types';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {StackHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {BottomBar, Screen, ScreenSection} from '../../../components/Screen';
import {ListSkeleton} from '../../../components/Skeleton';
import {showToast} from '../../../components/Toast';
import {useAsyncValue} from '../../../hooks/useAsyncValue';
import {useAppDispatch} from '../../../redux/hooks';
import {importList, previewListImport} from '../../../redux/thunks/eventListThunks';
import {ApiError} from '../../../services/apiClient';
import type {EventProps} from '../withEvent';
import {getImportErrorText} from './importErrorText';
import {ListColumnsView} from './ListColumnsView';
import {ListPreviewRows} from './ListPreviewRows';
import {TimeZoneRow} from './TimeZoneRow';

interface ListReviewProps extends EventProps {
  list: EventList;
  source: ListSource;
  onBack: () => void;
  onImported: () => void;
}

export function ListReview({
  event,
  list,
  source,
  onBack,
  onImported,
}: ListReviewProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState<ListImportRequest>(source);
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  const [importError, setImportError] = useState<string | null>(null);
  const eventId = event.id;
  const {
    value: preview,
    error,
    reload,
  } = useAsyncValue(
    useCallback(
      () => dispatch(previewListImport({eventId, list}, request)),
      [dispatch, eventId, list, request],
    ),
  );
  const items = t(`eventMode.lists.${list}.count`, {count: preview?.itemCount ?? 0});

  function applyOptions(options: ListImportOptions): void {
    setIsEditingColumns(false);
    setRequest({...request, ...options});
  }

  async function submitImport(): Promise<void> {
    setImportError(null);
    setIsImporting(true);
    try {
      await dispatch(importList({eventId, list}, request));
      showToast({text: t('eventMode.import.imported', {items})});
      onImported();
    } catch (cause) {
      setImportError(getImportErrorText(cause, t));
      setIsImporting(false);
    }
  }

  if (preview?.table && (isEditingColumns || !hasRequiredColumns(list, preview.table.fields))) {
    return (
      <ListColumnsView
        list={list}
        table={preview.table}
        onBack={isEditingColumns ? () => setIsEditingColumns(false) : onBack}
        onSubmit={fields => applyOptions({fields})}
      />
    );
  }
  const isRefused = error instanceof ApiError && error.code in LIST_REFUSAL_MESSAGES;
  return (
    <Screen>
      <StackHeader title={t('import.review.title')} onBack={onBack}>
        {preview?.table && (
          <IconButton
            icon="options-outline"
            label={t('import.columns.title')}
            onPress={() => setIsEditingColumns(true)}
          />
        )}
      </StackHeader>
      {error && (
        <EmptyState
          icon="document-text"
          title={t('eventMode.import.failed')}
          message={getImportErrorText(error, t)}>
          {isRefused ? (
            <Button label={t('import.review.chooseAgain')} onPress={onBack} />
          ) : (
            <Button icon="refresh" label={t('common.retry')} onPress={reload} />
          )}
        </EmptyState>
      )}
      {!error && !preview && (
        <ScreenSection>
          <ListSkeleton />
        </ScreenSection>
      )}
      {preview && (
        <>
          <ListPreviewRows list={list} preview={preview}>
            {list === 'agendaItems' && (
              <TimeZoneRow
                timeZone={request.timeZone ?? event.timeZone}
                onChange={timeZone => applyOptions({timeZone})}
              />
            )}
          </ListPreviewRows>
          <BottomBar>
            {importError !== null && <Notice text={importError} />}
            <Button
              label={
                preview.itemCount > 0
                  ? t('eventMode.import.submit', {items})
                  : t('eventMode.import.nothing')
              }
              disabled={preview.itemCount === 0}
              isLoading={isImporting}
              onPress={submitImport}
            />
          </BottomBar>
        </>
      )}
    </Screen>
  );
}
