import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccountRecords} from '../../../core/records/collections';
import type {Write} from '../../../core/records/writes';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CardList, getRecordKey} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {Row, Spacer} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Screen, ScreenSection} from '../../components/Screen';
import {useConfirm} from '../../context/ConfirmContext';
import {useSession} from '../../context/SessionContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectRecords, selectRejectedWrites} from '../../redux/selectors/recordSelectors';
import type {Operation} from '../../sync/operationStore';
import {joinLabels} from '../../utils/joinLabels';

function getRecordName(records: AccountRecords, write: Write): string | undefined {
  const record = ('record' in write ? write.record : records[write.collection][write.id]) as
    {name?: string; title?: string} | undefined;
  return record?.name || record?.title || undefined;
}

function RejectedWriteRow({operation}: {operation: Operation}): ReactElement {
  const {t} = useTranslation();
  const {writeQueue} = useSession();
  const requestConfirmation = useConfirm();
  const {formatDayAndTime} = useFormatters();
  const [mainWrite] = operation.writes;
  const recordName = useAppSelector(state => getRecordName(selectRecords(state), mainWrite));

  async function discardOperation(): Promise<void> {
    if (
      await requestConfirmation({
        ...t('sync.confirmDiscard', {returnObjects: true}),
        isDestructive: true,
      })
    ) {
      await writeQueue.discardRejected(operation.id);
    }
  }

  return (
    <ListRow
      icon="cloud-offline"
      tone="error"
      title={joinLabels(t(`sync.collections.${mainWrite.collection}`), recordName)}
      subtitle={joinLabels(
        t(`sync.writeTypes.${mainWrite.type}`),
        formatDayAndTime(operation.createdAt),
      )}>
      <Row gap={4}>
        <Spacer />
        <Button isSmall variant="plain" label={t('common.discard')} onPress={discardOperation} />
        <Button
          isSmall
          icon="refresh"
          label={t('common.retry')}
          onPress={() => writeQueue.retryRejected(operation.id)}
        />
      </Row>
    </ListRow>
  );
}

export function RejectedWritesScreen({navigation}: ScreenProps<'RejectedWrites'>): ReactElement {
  const {t} = useTranslation();
  const rejectedWrites = useAppSelector(selectRejectedWrites);
  return (
    <Screen>
      <StackHeader title={t('sync.rejectedTitle')} />
      {rejectedWrites.length === 0 ? (
        <EmptyState icon="cloud-done" title={t('sync.emptyTitle')} message={t('sync.emptyMessage')}>
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <>
          <ScreenSection>
            <AppText color="secondary">{t('sync.rejectedMessage')}</AppText>
          </ScreenSection>
          <CardList
            sections={[{key: 'rejected', items: rejectedWrites}]}
            getItemKey={getRecordKey}
            renderItem={operation => <RejectedWriteRow operation={operation} />}
          />
        </>
      )}
    </Screen>
  );
}
