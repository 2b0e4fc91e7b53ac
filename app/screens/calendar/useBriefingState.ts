import {getBriefingTime, getCurrentBriefing, isMeeting} from '../../../core/calendar/events';
import type {CalendarEvent} from '../../../core/calendar/types';
import {useAppSelector} from '../../redux/hooks';
import {selectNow} from '../../redux/slices/environmentSlice';

/** A briefing is also ready by the phone's own clock, so that it appears without a network. */
export function useBriefingState(event: CalendarEvent): 'none' | 'scheduled' | 'ready' {
  return useAppSelector(state => {
    const now = selectNow(state);
    if (!isMeeting(event) || event.endAt <= now) {
      return 'none';
    }
    return getCurrentBriefing(event) !== null || now >= getBriefingTime(event)
      ? 'ready'
      : 'scheduled';
  });
}
