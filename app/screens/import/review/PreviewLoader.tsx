import noop from 'lodash/noop';
import {type ReactElement, type ReactNode, useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type ColumnMapping, requiresConfirmation} from '../../../../core/import/columns';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {StackHeader} from '../../../components/Header';
import {Column} from '../../../components/Layout';
import {ProgressBar} from '../../../components/ProgressBar';
import {Screen, ScreenSection} from '../../../components/Screen';
import {ListSkeleton} from '../../../components/Skeleton';
import {useDevice} from '../../../context/RuntimeContext';
import {useAsyncValue} from '../../../hooks/useAsyncValue';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectIsLoaded} from '../../../redux/selectors/recordSelectors';
import {type ImportRequest, loadImportPreview} from '../../../redux/thunks/importPreviewThunks';
import {ColumnMappingView} from './ColumnMappingView';
import {PreviewErrorView} from './PreviewErrorView';
import {PreviewView} from './PreviewView';

interface PreviewLoaderProps {
  initialRequest: ImportRequest;
  notice?: ReactNode;
}

/** Reads a source, and shows its progress, its error, the question about its columns or its rows. */
export function PreviewLoader({initialRequest, notice}: PreviewLoaderProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {files} = useDevice();
  const [request, setRequest] = useState(initialRequest);
  const [fraction, setFraction] = useState(0);
  const file = request.kind === 'file' ? request : null;
  const filePath = file?.path;

  // Before the first sync has finished, duplicates would look new.
  const isSynced = useAppSelector(
    state => selectIsLoaded(state, 'contacts') && selectIsLoaded(state, 'imports'),
  );
  const {
    value: preview,
    error,
    reload,
  } = useAsyncValue(
    useCallback(
      async () => (isSynced ? dispatch(loadImportPreview(request, setFraction)) : undefined),
      [dispatch, isSynced, request],
    ),
  );

  useEffect(
    () => () => {
      if (filePath) {
        files.deletePath(filePath).catch(noop);
      }
    },
    [files, filePath],
  );

  function applyMapping(mapping: ColumnMapping): void {
    if (file) {
      setFraction(0);
      setRequest({...file, mapping});
    }
  }

  if (preview?.table && requiresConfirmation(preview.table)) {
    return <ColumnMappingView table={preview.table} onSubmit={applyMapping} />;
  }
  if (preview) {
    return <PreviewView preview={preview} notice={notice} onMappingChange={applyMapping} />;
  }
  const loadingText = file?.name
    ? t('import.review.readingFile', {name: file.name})
    : t('import.review.reading');
  return (
    <Screen>
      <StackHeader title={t(error ? 'import.title' : 'import.review.title')} />
      {notice && <ScreenSection>{notice}</ScreenSection>}
      {error ? (
        <PreviewErrorView error={error} isFile={file !== null} onRetry={reload} />
      ) : (
        <ScreenSection>
          <Card>
            <Column>
              <AppText variant="strong" numberOfLines={2}>
                {loadingText}
              </AppText>
              <ProgressBar label={loadingText} fraction={fraction} />
            </Column>
          </Card>
          <ListSkeleton />
        </ScreenSection>
      )}
    </Screen>
  );
}
