import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {useDevice} from '../../../context/RuntimeContext';
import type {StartBlocker} from './useRecordingStart';

const ICONS = {
  consent: 'people',
  permission: 'mic-off',
  storage: 'server',
  microphone: 'mic-off',
} as const;

export function StartBlockerView({
  blocker,
  onStart,
}: {
  blocker: StartBlocker;
  onStart: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  return (
    <EmptyState
      icon={ICONS[blocker]}
      illustrationSize={220}
      {...t(`recording.blockers.${blocker}`, {returnObjects: true})}>
      {blocker === 'permission' && (
        <Button
          icon="settings"
          label={t('common.openSettings')}
          onPress={() => permissions.openSettings()}
        />
      )}
      {blocker === 'consent' ? (
        <Button icon="mic" label={t('recording.start')} onPress={onStart} />
      ) : (
        <Button variant="tinted" label={t('common.tryAgain')} onPress={onStart} />
      )}
    </EmptyState>
  );
}
