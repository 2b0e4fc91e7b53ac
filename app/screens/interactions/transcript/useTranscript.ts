import {useCallback, useMemo} from 'react';
import {applySegmentCorrections} from '../../../../core/interactions/transcript';
import type {Interaction, TranscriptSegment} from '../../../../core/interactions/types';
import {type AsyncValue, useAsyncValue} from '../../../hooks/useAsyncValue';
import {useAppDispatch} from '../../../redux/hooks';
import {loadTranscript} from '../../../redux/thunks/interactionThunks';

/** Loads the transcript and applies the owner's corrections. */
export function useTranscript({
  id,
  transcriptVersion,
  segmentCorrections,
}: Interaction): AsyncValue<TranscriptSegment[]> {
  const dispatch = useAppDispatch();
  const {
    value: segments,
    error,
    reload,
  } = useAsyncValue(
    useCallback(
      async () => (transcriptVersion === 0 ? [] : dispatch(loadTranscript(id, transcriptVersion))),
      [dispatch, id, transcriptVersion],
    ),
  );
  const value = useMemo(
    () => segments && applySegmentCorrections(segments, segmentCorrections),
    [segments, segmentCorrections],
  );
  return {value, error, reload};
}
