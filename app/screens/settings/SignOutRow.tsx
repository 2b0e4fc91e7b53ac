import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useConfirm} from '../../context/ConfirmContext';
import {useAppDispatch} from '../../redux/hooks';
import {countUnsentWork, signOut} from '../../redux/thunks/accountThunks';

export function SignOutRow(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const {recordingCount, changeCount} = await dispatch(countUnsentWork());
    const warnings = compact([
      recordingCount > 0 && t('settings.signOut.unsentRecordings', {count: recordingCount}),
      changeCount > 0 && t('settings.signOut.unsentChanges', {count: changeCount}),
    ]);
    const isConfirmed = await requestConfirmation(
      warnings.length > 0
        ? {
            title: t('settings.signOut.unsentTitle'),
            message: [...warnings, t('settings.signOut.unsentAdvice')].join(' '),
            confirmLabel: t('settings.signOut.unsentConfirm'),
            isDestructive: true,
          }
        : {
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.label'),
          },
    );
    if (isConfirmed) {
      await dispatch(signOut());
    }
  }

  return (
    <ListRow
      icon="log-out"
      tone="error"
      title={t('settings.signOut.label')}
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}
