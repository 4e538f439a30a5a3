export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A half-open span between two instants in `Date.toISOString()` format, which sorts as text. */
export interface Interval {
  start: string;
  end: string;
}

export function getDurationMs({ start, end }: Interval): number {
  return Date.parse(end) - Date.parse(start);
}

/** Intervals that only touch do not overlap. */
export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

export function getIntersection(first: Interval, second: Interval): Interval | null {
  if (!isOverlapping(first, second)) return null;
  return {
    start: first.start > second.start ? first.start : second.start,
    end: first.end < second.end ? first.end : second.end,
  };
}
