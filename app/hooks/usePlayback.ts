import {useFocusEffect} from '@react-navigation/native';
import noop from 'lodash/noop';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Interaction} from '../../core/interactions/types';
import {SECOND_MS} from '../../core/time/durations';
import {showToast} from '../components/Toast';
import {useDevice} from '../context/RuntimeContext';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectRecordingStatus} from '../redux/slices/recordingSlice';
import {loadAudioFile} from '../redux/thunks/audioThunks';
import {ApiError} from '../services/apiClient';

const RATES = [1, 1.25, 1.5, 2];
const END_TOLERANCE_MS = 2 * SECOND_MS;

export interface Playback {
  status: 'paused' | 'loading' | 'playing';
  positionMs: number;
  rate: number;
  playFrom: (positionMs: number) => void;
  /** Moves the position, and keeps playing or paused. */
  seekTo: (positionMs: number) => void;
  togglePlaying: () => void;
  cycleRate: () => void;
}

/** Plays an interaction's audio while the screen is focused. */
export function usePlayback({
  id,
  audioKey,
  durationSec,
}: Pick<Interaction, 'id' | 'audioKey' | 'durationSec'>): Playback {
  const {t} = useTranslation();
  const {audioPlayer} = useDevice();
  const dispatch = useAppDispatch();
  // On iOS, starting playback changes the audio session and ends a recording.
  const isRecording = useAppSelector(selectRecordingStatus) !== 'idle';
  const [status, setStatus] = useState<Playback['status']>('paused');
  const [positionMs, setPositionMs] = useState(0);
  const [rate, setRate] = useState(1);
  const currentRequestId = useRef(0);

  const pausePlayback = useCallback(() => {
    currentRequestId.current++;
    setStatus('paused');
    audioPlayer.stop().catch(noop);
  }, [audioPlayer]);

  useFocusEffect(useCallback(() => pausePlayback, [pausePlayback]));

  const playFrom = useCallback(
    async (startMs: number) => {
      if (isRecording) {
        showToast({text: t('player.blockedByRecording')});
        return;
      }
      const requestId = ++currentRequestId.current;
      const isCurrent = (): boolean => requestId === currentRequestId.current;
      let hasSeeked = false;
      setPositionMs(startMs);
      setStatus('loading');
      try {
        const path = await dispatch(loadAudioFile({id, audioKey}));
        if (!isCurrent()) {
          return;
        }
        if (!path) {
          pausePlayback();
          showToast({text: t('player.notReady')});
          return;
        }
        await audioPlayer.start(path, {
          onProgress: currentMs =>
            hasSeeked && isCurrent() && setPositionMs(Math.max(currentMs, startMs)),
          onEnd: () => isCurrent() && pausePlayback(),
        });
        await audioPlayer.seek(startMs);
        await audioPlayer.setRate(rate);
        hasSeeked = true;
        if (isCurrent()) {
          setStatus('playing');
        }
      } catch (error) {
        if (isCurrent()) {
          pausePlayback();
          showToast({
            text: t(error instanceof ApiError ? 'player.downloadFailed' : 'player.playFailed'),
            tone: 'error',
          });
        }
      }
    },
    [audioKey, audioPlayer, dispatch, id, isRecording, pausePlayback, rate, t],
  );

  return {
    status,
    positionMs,
    rate,
    playFrom,
    seekTo: status === 'paused' ? setPositionMs : playFrom,
    togglePlaying() {
      if (status === 'paused') {
        playFrom(positionMs > durationSec * SECOND_MS - END_TOLERANCE_MS ? 0 : positionMs);
      } else {
        pausePlayback();
      }
    },
    cycleRate() {
      const nextRate = RATES[(RATES.indexOf(rate) + 1) % RATES.length];
      setRate(nextRate);
      if (status === 'playing') {
        audioPlayer.setRate(nextRate).catch(noop);
      }
    },
  };
}
