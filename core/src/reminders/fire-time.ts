import { MINUTE_MS } from "../time/intervals";

/** Returns null if reminders are off or the fire time has already passed. */
export function getReminderFireTime(
  shiftStart: string,
  leadMinutes: number | null,
  now: Date,
): string | null {
  if (leadMinutes === null) return null;
  const fireAt = new Date(Date.parse(shiftStart) - leadMinutes * MINUTE_MS);
  return fireAt > now ? fireAt.toISOString() : null;
}
