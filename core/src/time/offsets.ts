import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { DAY_MS } from "./intervals";

/**
 * The zone's UTC offset at `epochMs`. Only this token of date-fns-tz is exact: its conversions and
 * `getTimezoneOffset` are an hour off around daylight-saving transitions, including the device's.
 */
export function getOffsetMs(epochMs: number, timeZone: string): number {
  return -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(epochMs, timeZone, "xxx")}`);
}

/**
 * The UTC offset of a wall-clock time, given as if it were in UTC. A repeated or skipped time takes
 * the offset from before the transition.
 */
export function getWallTimeOffsetMs(wallTimeMs: number, timeZone: string): number {
  const earlierOffsetMs = getOffsetMs(wallTimeMs - DAY_MS, timeZone);
  const offsetMs = getOffsetMs(wallTimeMs - earlierOffsetMs, timeZone);
  if (offsetMs === earlierOffsetMs) return offsetMs;
  const isSkipped = getOffsetMs(wallTimeMs - offsetMs, timeZone) !== offsetMs;
  return isSkipped ? earlierOffsetMs : offsetMs;
}
