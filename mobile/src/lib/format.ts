import type { NamedShiftState } from "@rotapin/core/schemas/shifts";
import type { Team } from "@rotapin/core/schemas/teams";
import { addDays, countDaysBetween } from "@rotapin/core/time/calendar";
import { formatDate, formatTime, type TimeDisplay } from "@rotapin/core/time/format";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** "1 shift" or "3 shifts" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "9 members · Admin" */
export function formatMembership({ memberCount, role }: Team): string {
  return joinDetails(formatCount(memberCount, "member"), role === "admin" && "Admin");
}

/** "New York" for America/New_York */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

export function getFirstName(displayName: string): string {
  return displayName.split(/\s+/)[0] ?? displayName;
}

/** "You", the assignee's name, the name on the imported sheet, or "Unassigned". */
export function getAssigneeLabel(
  shift: Pick<NamedShiftState, "assigneeId" | "assigneeName" | "printedName">,
  currentUserId: string,
): string {
  if (shift.assigneeId === currentUserId) return "You";
  return shift.assigneeName ?? shift.printedName ?? "Unassigned";
}

const isSameYear = (first: string, second: string) => first.slice(0, 4) === second.slice(0, 4);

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
