import { addDays } from "./calendar";
import type { Interval } from "./intervals";
import { memoizeConversion } from "./memoize";
import { getOffsetMs, getWallTimeOffsetMs } from "./offsets";
import { getSupportedZoneName, isSupportedByRuntime } from "./zone-aliases";

// Every conversion between instants and wall-clock time is in this module.

interface WallTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:MM */
  time: string;
}

/** A shift as people write it: the start date and two HH:MM times. */
export interface WallInterval {
  date: string;
  start: string;
  end: string;
}

export function isValidTimeZone(timeZone: string): boolean {
  // `Intl` also accepts offsets and ambiguous abbreviations, such as "BST" for Bangladesh.
  if (!/^(UTC|GMT|[a-z][\w+/-]{3,})$/i.test(timeZone)) return false;
  return isSupportedByRuntime(getSupportedZoneName(timeZone));
}

// `Intl` is slow, and a schedule repeats the same few times in every row.
const convertToWallTime = memoizeConversion((epochMs: number, timeZone: string) =>
  new Date(epochMs + getOffsetMs(epochMs, getSupportedZoneName(timeZone))).toISOString(),
);

const convertToInstant = memoizeConversion((dateTime: string, timeZone: string) => {
  const wallTimeMs = Date.parse(`${dateTime}:00Z`);
  const offsetMs = getWallTimeOffsetMs(wallTimeMs, getSupportedZoneName(timeZone));
  return new Date(wallTimeMs - offsetMs).toISOString();
});

export function toWallTime(instant: string | Date, timeZone: string): WallTime {
  const dateTime = convertToWallTime(new Date(instant).getTime(), timeZone);
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11, 16) };
}

/** A repeated time resolves to its first occurrence; a skipped time moves forward by the gap. */
export function toInstant({ date, time }: WallTime, timeZone: string): string {
  return convertToInstant(`${date}T${time}`, timeZone);
}

export function toWallInterval(interval: Interval, timeZone: string): WallInterval {
  const { date, time } = toWallTime(interval.start, timeZone);
  return { date, start: time, end: toWallTime(interval.end, timeZone).time };
}

/**
 * Converts a written shift to instants. An end at or before the start is on the next day.
 * `skippedTime` names the field whose time does not exist on that date and was moved forward.
 */
export function resolveWallInterval(
  wallInterval: WallInterval,
  timeZone: string,
): Interval & { skippedTime: "start" | "end" | null } {
  const { date, start, end } = wallInterval;
  const interval = {
    start: toInstant({ date, time: start }, timeZone),
    end: toInstant({ date: end <= start ? addDays(date, 1) : date, time: end }, timeZone),
  };
  const skippedTime = (["start", "end"] as const).find(
    (field) => toWallTime(interval[field], timeZone).time !== wallInterval[field],
  );
  return { ...interval, skippedTime: skippedTime ?? null };
}

/** The instants that bound `dayCount` calendar days from `startDate`. */
export function getDaysInterval(startDate: string, dayCount: number, timeZone: string): Interval {
  return {
    start: toInstant({ date: startDate, time: "00:00" }, timeZone),
    end: toInstant({ date: addDays(startDate, dayCount), time: "00:00" }, timeZone),
  };
}
