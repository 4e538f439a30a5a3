import { MAX_SHIFT_HOURS } from "../limits";
import { getDurationMs, HOUR_MS, type Interval } from "../time/intervals";
import { resolveWallInterval, type WallInterval } from "../time/zones";

/**
 * Converts a written shift to a valid interval, for bulk writes that cannot ask about each shift.
 * `isAdjusted` is true if a clock change made the result differ from the written times.
 */
export function resolveShiftInterval(
  wallInterval: WallInterval,
  timeZone: string,
): Interval & { isAdjusted: boolean } {
  const { skippedTime, ...interval } = resolveWallInterval(wallInterval, timeZone);
  const durationMs = getDurationMs(interval);
  if (durationMs > 0 && durationMs <= MAX_SHIFT_HOURS * HOUR_MS) {
    return { ...interval, isAdjusted: skippedTime !== null };
  }
  // A skipped start moved past the end, or a repeated hour exceeded the cap: keep the written length.
  const writtenDurationMs = getDurationMs(resolveWallInterval(wallInterval, "UTC"));
  const end = new Date(Date.parse(interval.start) + writtenDurationMs).toISOString();
  return { start: interval.start, end, isAdjusted: true };
}
