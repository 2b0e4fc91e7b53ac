export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats an offset into a recording as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatOffset(offsetMs: number): string {
  const hours = Math.floor(offsetMs / HOUR_MS);
  const minutes = String(Math.floor(offsetMs / MINUTE_MS) % 60);
  const seconds = String(Math.floor(offsetMs / SECOND_MS) % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
