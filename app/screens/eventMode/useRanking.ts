import {useCallback, useEffect} from 'react';
import type {CalendarEvent} from '../../../core/calendar/types';
import {CARD_ID} from '../../../core/card/types';
import {HOUR_MS} from '../../../core/time/durations';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import {usePreference} from '../../hooks/usePreference';
import {useRecord, useUser} from '../../hooks/useRecord';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsOnline, selectNow} from '../../redux/slices/environmentSlice';
import {LIST_REVISION_KEY, requestRanking} from '../../redux/thunks/eventListThunks';

export interface RankingState {
  status: 'current' | 'updating' | 'offline' | 'failed';
  retry: () => void;
}

/**
 * Has the server rank the event after a change of its goals, its lists or the owner's profile.
 * Changes to contacts and conversations are taken in once an hour.
 */
export function useRanking({id: eventId, goals}: CalendarEvent): RankingState {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const {background, language} = useUser();
  const cardFields = useRecord('cards', CARD_ID)?.fields;
  const hourIndex = useAppSelector(state => Math.floor(selectNow(state) / HOUR_MS));
  const [listRevision] = usePreference(LIST_REVISION_KEY, '');
  const [rankedInputs, setRankedInputs] = usePreference('rankedEventInputs', '');
  const inputs = JSON.stringify([
    eventId,
    goals,
    background,
    language,
    cardFields,
    listRevision,
    hourIndex,
  ]);
  const isCurrent = inputs === rankedInputs;

  const {
    value: confirmedInputs,
    error,
    reload,
  } = useAsyncValue(
    useCallback(async () => {
      if (isCurrent || !isOnline) {
        return null;
      }
      // If the owner returns to the previous inputs meanwhile, those must be ranked again.
      setRankedInputs('');
      await dispatch(requestRanking(eventId));
      return inputs;
    }, [dispatch, eventId, inputs, isCurrent, isOnline, setRankedInputs]),
  );
  useEffect(() => {
    if (confirmedInputs) {
      setRankedInputs(confirmedInputs);
    }
  }, [confirmedInputs, setRankedInputs]);

  if (isCurrent || !isOnline) {
    return {status: isCurrent ? 'current' : 'offline', retry: reload};
  }
  return {status: error ? 'failed' : 'updating', retry: reload};
}
