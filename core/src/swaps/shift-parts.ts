import { getDurationMs, MINUTE_MS, type Interval } from "../time/intervals";
import { MIN_SHIFT_PART_MINUTES } from "./limits";

/** What the owner keeps of `shift` when its first or last `part` is covered. */
export function getRemainder(shift: Interval, part: Interval): Interval {
  return part.start === shift.start
    ? { start: part.end, end: shift.end }
    : { start: shift.start, end: part.start };
}

/** Returns the user-facing reason why `part` of `shift` cannot be covered, or null if it can. */
export function getShiftPartError(shift: Interval, part: Interval): string | null {
  if (part.start !== shift.start && part.end !== shift.end) {
    return "Choose the first or the last part of the shift";
  }
  const shortestMs = Math.min(getDurationMs(part), getDurationMs(getRemainder(shift, part)));
  if (shortestMs <= 0) return "Choose a time during the shift";
  if (shortestMs < MIN_SHIFT_PART_MINUTES * MINUTE_MS) {
    return `Each part must last at least ${MIN_SHIFT_PART_MINUTES} minutes`;
  }
  return null;
}
