import {DAY_MS} from '../../../../core/time/durations';
import type {OccurrenceRange} from '../occurrences';
import type {Manifest, ManifestEntry} from './manifests';
import {type FetchedEvent, hashValue, type Snapshot} from './snapshot';

/** Providers place all-day events in their own zone, so absence this near an edge proves nothing. */
const EDGE_MARGIN_MS = DAY_MS;

/**
 * `cancel`: the provider removed the event. `release`: its calendar is no longer synced.
 * `untrack`: it only left the window, so its document stays as it is.
 */
export type RemovalType = 'cancel' | 'release' | 'untrack';

export type Change = ({type: 'upsert'} & FetchedEvent) | {type: RemovalType; id: string};

/** `range` is the range in which `snapshot` is complete. Removals come first. */
export function listChanges(
  manifest: Manifest,
  snapshot: Snapshot,
  calendarIds: string[],
  {rangeStart, rangeEnd}: OccurrenceRange,
): Change[] {
  const calendarKeys = new Set(calendarIds.map(hashValue));

  function classifyAbsence({calendarKey, startAt, endAt}: ManifestEntry): RemovalType | null {
    if (!calendarKeys.has(calendarKey)) {
      return 'release';
    }
    if (endAt <= rangeStart + EDGE_MARGIN_MS) {
      return 'untrack';
    }
    return startAt < rangeEnd - EDGE_MARGIN_MS ? 'cancel' : null;
  }

  const removals = Object.entries(manifest).flatMap(([id, entry]): Change[] => {
    const type = snapshot.has(id) ? null : classifyAbsence(entry);
    return type ? [{type, id}] : [];
  });
  const upserts = [...snapshot.values()]
    .filter(
      ({id, entry}) =>
        manifest[id]?.hash !== entry.hash || manifest[id].calendarKey !== entry.calendarKey,
    )
    .map((event): Change => ({type: 'upsert', ...event}));
  return [...removals, ...upserts];
}
