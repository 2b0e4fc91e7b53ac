import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/Toast';
import {Toggle} from '../../components/Toggle';
import {useConfirm} from '../../context/ConfirmContext';
import type {CallRecordings} from '../../device/integrationServices';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  disableCallImport,
  enableCallImport,
  selectCallImport,
} from '../../redux/thunks/callImportThunks';

export function CallImportCard({callRecordings}: {callRecordings: CallRecordings}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const callImport = useAppSelector(selectCallImport);

  async function chooseDirectory(): Promise<void> {
    try {
      if (await dispatch(enableCallImport(callRecordings))) {
        showToast({text: t('integrations.calls.enabled')});
      }
    } catch {
      showToast({text: t('integrations.calls.pickFailed'), tone: 'error'});
    }
  }

  async function handleToggle(isOn: boolean): Promise<void> {
    if (!isOn) {
      dispatch(disableCallImport(callRecordings));
    } else if (await requestConfirmation(t('integrations.calls.consent', {returnObjects: true}))) {
      await chooseDirectory();
    }
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="call"
          tone="success"
          title={t('integrations.calls.title')}
          subtitle={t(
            callImport ? 'integrations.calls.enabledDescription' : 'integrations.calls.description',
          )}
          subtitleLineCount={4}
          control={
            <Toggle
              label={t('integrations.calls.title')}
              isOn={callImport !== null}
              onChange={handleToggle}
            />
          }
        />
        {callImport && (
          <ListRow
            icon="folder-open"
            tone="warning"
            title={t('integrations.calls.directory')}
            subtitle={callImport.directory.name}
            onPress={chooseDirectory}
          />
        )}
      </RowGroup>
      {callImport?.error && <Notice text={t(`integrations.calls.errors.${callImport.error}`)} />}
    </>
  );
}
