import { addDays, countDaysBetween } from "@rotapin/core/time/calendar";
import {
  formatDate,
  formatTime,
  formatWallTime,
  type TimeDisplay,
} from "@rotapin/core/time/format";
import { DAY_MS, HOUR_MS, MINUTE_MS, type Interval } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import { formatCount, joinDetails } from "./format";

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

export const isSameYear = (first: string, second: string) =>
  first.slice(0, 4) === second.slice(0, 4);

/** "Tue 9 Mar", with the year when it is not the year of `today`. */
function formatShortDate(date: string, today: string): string {
  return formatDate(date, isSameYear(date, today) ? "EEE d MMM" : "EEE d MMM yyyy");
}

/** "Today", "Tomorrow", "Yesterday" or "Thu 11 Mar" */
export function formatRelativeDate(date: string, today: string): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatShortDate(date, today);
}

/** "Tomorrow · Tue 9 Mar" or "Thu 11 Mar" */
export function formatDayHeading(date: string, today: string): string {
  return joinDetails(
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)],
    formatShortDate(date, today),
  );
}

/** "8 – 14 March" or "29 Mar – 4 Apr", with the year when it is not the year of `today`. */
export function formatWeekRange(weekStart: string, today: string): string {
  const weekEnd = addDays(weekStart, 6);
  const year = isSameYear(weekEnd, today) ? "" : " yyyy";
  return weekStart.slice(0, 7) === weekEnd.slice(0, 7)
    ? `${formatDate(weekStart, "d")} – ${formatDate(weekEnd, `d MMMM${year}`)}`
    : `${formatDate(weekStart, "d MMM")} – ${formatDate(weekEnd, `d MMM${year}`)}`;
}

/** "8 Mar – 14 Mar 2027", for a week that is read outside the app. */
export function formatFullWeekRange(weekStart: string): string {
  return `${formatDate(weekStart, "d MMM")} – ${formatDate(addDays(weekStart, 6), "d MMM yyyy")}`;
}

/** Formats HH:MM as "8 AM", "8:30 AM" or "08:00". */
export function formatCompactWallTime(time: string, uses24HourClock: boolean): string {
  return formatWallTime(time, uses24HourClock).replace(":00 ", " ");
}

export function formatCompactTime(instant: string, display: TimeDisplay): string {
  return formatCompactWallTime(toWallTime(instant, display.timeZone).time, display.uses24HourClock);
}

/** "8 AM – 4:30 PM" */
export function formatCompactTimeRange({ start, end }: Interval, display: TimeDisplay): string {
  return `${formatCompactTime(start, display)} – ${formatCompactTime(end, display)}`;
}

/** "Today, 8:52 AM" or "Fri 5 Mar, 8:52 AM" */
export function formatTimestamp(instant: string | Date, now: Date, display: TimeDisplay): string {
  const { date } = toWallTime(instant, display.timeZone);
  const today = toWallTime(now, display.timeZone).date;
  return `${formatRelativeDate(date, today)}, ${formatTime(instant, display)}`;
}

/** "just now", "25 min ago", "1 h ago" or "3 days ago" */
export function formatTimeAgo(instant: string, now: Date): string {
  const elapsedMs = now.getTime() - Date.parse(instant);
  if (elapsedMs < MINUTE_MS) return "just now";
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(elapsedMs / DAY_MS), "day")} ago`;
}
