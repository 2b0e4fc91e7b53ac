import {StackActions, useNavigation} from '@react-navigation/native';
import noop from 'lodash/noop';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {useDevice} from '../../context/RuntimeContext';
import {useForegroundEffect} from '../../hooks/useForegroundEffect';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  importCallRecordings,
  MIN_RECORDING_AGE_MS,
  selectCallImport,
} from '../../redux/thunks/callImportThunks';
import {takeSharedFiles} from '../../redux/thunks/sharedFileThunks';
import {createSerialExecutor} from '../../utils/serialExecutor';

function useSharedFiles(): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const [runSerially] = useState(createSerialExecutor);

  const openSharedFiles = useCallback(() => {
    runSerially(async () => {
      for (const file of await dispatch(takeSharedFiles())) {
        if (file.type === 'audio') {
          navigation.dispatch(StackActions.push('SharedAudio', {audio: file.audio}));
        } else if (file.type === 'contacts') {
          navigation.dispatch(
            StackActions.push('Import', {sharedFile: {path: file.path, name: file.name}}),
          );
        } else {
          const text = t(
            file.type === 'unsupported' ? 'upload.unsupported' : 'integrations.sharing.unreadable',
          );
          showToast({text, tone: 'error'});
        }
      }
      // After a failure the files stay in their directory until the next call.
    }).catch(noop);
  }, [dispatch, navigation, runSerially, t]);

  useForegroundEffect(openSharedFiles);
  useEffect(() => device.subscribeToSharedFiles(openSharedFiles), [device, openSharedFiles]);
}

function useCallImport(): void {
  const dispatch = useAppDispatch();
  const {callRecordings} = useDevice();
  const directory = useAppSelector(state => selectCallImport(state)?.directory);
  const [runSerially] = useState(createSerialExecutor);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const importRecordings = useCallback(async () => {
    if (!callRecordings || !directory) {
      return;
    }
    const {hasUnfinishedRecording} = await runSerially(() =>
      dispatch(importCallRecordings(callRecordings)),
    );
    clearTimeout(timer.current);
    if (hasUnfinishedRecording) {
      timer.current = setTimeout(importRecordings, MIN_RECORDING_AGE_MS);
    }
  }, [callRecordings, directory, dispatch, runSerially]);

  useForegroundEffect(importRecordings);
  useEffect(() => () => clearTimeout(timer.current), []);
}

export function useIntegrationEffects(): void {
  useSharedFiles();
  useCallImport();
}
