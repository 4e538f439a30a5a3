import { CHANGED_BADGE_HOURS, MAX_SHIFT_HOURS } from "../limits";
import type { Shift } from "../schemas/shifts";
import type { MemberRole } from "../schemas/teams";
import { getDurationMs, HOUR_MS, type Interval } from "../time/intervals";

/** Returns the user-facing reason why `interval` is not a valid shift, or null if it is valid. */
export function getShiftIntervalError(interval: Interval): string | null {
  const durationMs = getDurationMs(interval);
  if (durationMs <= 0) return "A shift must end after it starts";
  if (durationMs > MAX_SHIFT_HOURS * HOUR_MS) {
    return `A shift can't be longer than ${MAX_SHIFT_HOURS} hours`;
  }
  return null;
}

/** Admins manage every shift; members manage only their own. */
export function canManageShift(
  actor: { userId: string; role: MemberRole },
  shift: Pick<Shift, "assigneeId">,
): boolean {
  return actor.role === "admin" || shift.assigneeId === actor.userId;
}

export function isRecentlyChanged({ changedAt }: Pick<Shift, "changedAt">, now: Date): boolean {
  return (
    changedAt !== null && now.getTime() - Date.parse(changedAt) < CHANGED_BADGE_HOURS * HOUR_MS
  );
}
