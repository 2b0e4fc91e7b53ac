import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {ContactImport} from '../../../core/import/types';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import type {IconName} from '../../components/Icon';
import {Column} from '../../components/Layout';
import {MissingRecordScreen} from '../../components/MissingRecordScreen';
import {ProgressBar} from '../../components/ProgressBar';
import {BottomBar, Screen} from '../../components/Screen';
import {useConfirm} from '../../context/ConfirmContext';
import {useSession} from '../../context/SessionContext';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import {useRecord} from '../../hooks/useRecord';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsOnline} from '../../redux/slices/environmentSlice';
import {getImportJobTable, isImportActive, undoImport} from '../../redux/thunks/importThunks';
import {CountsCard} from './CountsCard';
import {summarizeImport} from './importSummary';

const STATUS_ICONS: Record<ContactImport['status'], IconName> = {
  importing: 'people',
  done: 'checkmark',
  undoing: 'arrow-undo',
  undone: 'arrow-undo',
};

function useStatusMessage({id, status, source, createdCount, removedCount}: ContactImport): string {
  const {t} = useTranslation();
  const {cache} = useSession();
  const isOnline = useAppSelector(selectIsOnline);
  const {value: hasJob = true} = useAsyncValue(
    useCallback(async () => Boolean(await getImportJobTable(cache).read(id)), [cache, id]),
  );
  if (status === 'done') {
    return t('import.detail.source', {source: t(`import.sources.${source}.title`)});
  }
  if (status === 'undone') {
    return t(
      createdCount > removedCount ? 'import.detail.removedSome' : 'import.detail.removedAll',
      {count: removedCount},
    );
  }
  if (status === 'importing' && !hasJob) {
    return t('import.detail.startedElsewhere');
  }
  return t(isOnline ? 'import.detail.running' : 'import.detail.offline');
}

function ImportStatus({contactImport}: {contactImport: ContactImport}): ReactElement {
  const {t} = useTranslation();
  const message = useStatusMessage(contactImport);
  const {title, progressText, fraction} = summarizeImport(contactImport, t);
  const {status, createdCount, mergedCount, skippedCount} = contactImport;
  return (
    <EmptyState icon={STATUS_ICONS[status]} illustrationSize={148} title={title} message={message}>
      {isImportActive(contactImport) && (
        <Card>
          <Column>
            <ProgressBar label={title} fraction={fraction} />
            <AppText variant="caption" color="secondary" isCentered isTabular>
              {progressText}
            </AppText>
          </Column>
        </Card>
      )}
      {status === 'done' && (
        <CountsCard
          counts={[
            {label: t('import.detail.added'), count: createdCount, tone: 'success'},
            {label: t('import.detail.merged'), count: mergedCount, tone: 'primary'},
            {label: t('import.detail.skipped'), count: skippedCount, tone: 'secondary'},
          ]}
        />
      )}
    </EmptyState>
  );
}

export function ImportDetailScreen({navigation, route}: ScreenProps<'ImportDetail'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const {importId} = route.params;
  const contactImport = useRecord('imports', importId);
  if (!contactImport) {
    return <MissingRecordScreen collection="imports" />;
  }

  async function confirmUndo(): Promise<void> {
    if (
      await requestConfirmation({
        ...t('import.detail.confirmUndo', {returnObjects: true}),
        isDestructive: true,
      })
    ) {
      dispatch(undoImport(importId));
    }
  }

  return (
    <Screen>
      <StackHeader />
      <ImportStatus contactImport={contactImport} />
      <BottomBar>
        <Button
          label={t('import.detail.showContacts')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Contacts'})}
        />
        {['importing', 'done'].includes(contactImport.status) && (
          <Button variant="plain" isSmall label={t('import.detail.undo')} onPress={confirmUndo} />
        )}
      </BottomBar>
    </Screen>
  );
}
