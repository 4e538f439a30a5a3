import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { MINUTE_MS, type Interval } from "./intervals";
import { memoizeConversion } from "./memoize";
import { toWallInterval, toWallTime } from "./zones";

/** The team's time zone and the viewer's clock format. */
export interface TimeDisplay {
  timeZone: string;
  uses24HourClock: boolean;
}

/** Formats HH:MM as "21:00" or "9:00 PM". */
export function formatWallTime(time: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}

export function formatWallTimeRange(start: string, end: string, uses24HourClock: boolean): string {
  return `${formatWallTime(start, uses24HourClock)} – ${formatWallTime(end, uses24HourClock)}`;
}

// Noon exists on every day in the device's zone; midnight does not.
const applyDatePattern = memoizeConversion((date: string, pattern: string) =>
  format(parseISO(`${date}T12:00`), pattern),
);

/** Formats YYYY-MM-DD with a date-fns pattern; the default gives "Tue 9 Mar". */
export function formatDate(date: string, pattern = "EEE d MMM"): string {
  return applyDatePattern(date, pattern);
}

export function formatTime(instant: string | Date, display: TimeDisplay): string {
  return formatWallTime(toWallTime(instant, display.timeZone).time, display.uses24HourClock);
}

/** "8:00 AM – 4:00 PM" */
export function formatTimeRange(interval: Interval, display: TimeDisplay): string {
  const { start, end } = toWallInterval(interval, display.timeZone);
  return formatWallTimeRange(start, end, display.uses24HourClock);
}

/** "Tue 9 Mar, 8:00 AM – 4:00 PM" */
export function formatDateAndTimeRange(interval: Interval, display: TimeDisplay): string {
  const { date } = toWallTime(interval.start, display.timeZone);
  return `${formatDate(date)}, ${formatTimeRange(interval, display)}`;
}

/** "8 h", "7 h 30 min" or "45 min" */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) return `${hours} h`;
  return hours === 0 ? `${minutes} min` : `${hours} h ${minutes} min`;
}
