import { MAX_SHIFT_HOURS } from "../limits";
import { getDurationMs, HOUR_MS, type Interval } from "../time/intervals";
import { resolveWallInterval, toWallInterval, type WallInterval } from "../time/zones";

const MAX_CLOCK_CHANGE_MS = 2 * HOUR_MS;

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

/** The interval with the same wall-clock times in another zone, on another date, or both. */
export function moveShiftInterval(
  source: Interval,
  sourceTimeZone: string,
  target: { timeZone?: string; date?: string },
): Interval & { isAdjusted: boolean } {
  const wallInterval = toWallInterval(source, sourceTimeZone);
  const { timeZone = sourceTimeZone, date = wallInterval.date } = target;
  // Wall-clock times lose detail, such as which repeated hour is meant.
  if (timeZone === sourceTimeZone && date === wallInterval.date) {
    return { start: source.start, end: source.end, isAdjusted: false };
  }
  const interval = resolveShiftInterval({ ...wallInterval, date }, timeZone);
  const sourceDurationMs = getDurationMs(source);
  if (Math.abs(getDurationMs(interval) - sourceDurationMs) <= MAX_CLOCK_CHANGE_MS) return interval;

  // Two clock times cannot describe this source: 24 hours across a clock change read 09:00–10:00.
  const end = new Date(Date.parse(interval.start) + sourceDurationMs).toISOString();
  return { start: interval.start, end, isAdjusted: true };
}
