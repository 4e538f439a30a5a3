import type { Term } from "@rotapin/core/schemas/import-memory";
import type { ImportSummary, OutcomeCounts } from "@rotapin/core/schemas/imports";
import { countDaysBetween } from "@rotapin/core/time/calendar";
import { formatDate, formatWallTime, formatWallTimeRange } from "@rotapin/core/time/format";
import { formatCount, joinDetails } from "@/lib/format";
import { isSameYear } from "@/lib/format-time";

export function formatPersonName(name: string): string {
  return name || "Unassigned";
}

/** "10:00 PM – 6:00 AM +1", or "5:00 PM – ?" without an end. */
export function formatRowTimes(
  { start, end }: { start: string; end: string | null },
  uses24HourClock: boolean,
): string {
  if (end === null) return `${formatWallTime(start, uses24HourClock)} – ?`;
  const endsNextDay = end === start || (end < start && end !== "00:00");
  return formatWallTimeRange(start, end, uses24HourClock) + (endsNextDay ? " +1" : "");
}

/** "Week of 8 Mar" or "1 Mar – 31 Mar", with the year when it is not the year of `today`. */
export function formatSheetDates(
  { firstDate, lastDate }: Pick<ImportSummary, "firstDate" | "lastDate">,
  today: string,
): string {
  if (!firstDate || !lastDate) return "New import";
  const formatDay = (date: string) =>
    formatDate(date, isSameYear(date, today) ? "d MMM" : "d MMM yyyy");
  return countDaysBetween(firstDate, lastDate) < 7
    ? `Week of ${formatDay(firstDate)}`
    : `${formatDate(firstDate, "d MMM")} – ${formatDay(lastDate)}`;
}

export function countWrites({ added, changed, removed }: OutcomeCounts): number {
  return added + changed + removed;
}

/** True if the sheet meets shifts that are already in the schedule. */
export function isReimport({ changed, removed, unchanged, kept }: OutcomeCounts): boolean {
  return changed + removed + unchanged + kept > 0;
}

/** "38 shifts" or "3 changes" */
export function formatWriteCount(counts: OutcomeCounts): string {
  return formatCount(countWrites(counts), isReimport(counts) ? "change" : "shift");
}

/** "2 added · 1 changed · 35 unchanged" */
export function formatOutcomeCounts(counts: OutcomeCounts): string {
  const outcomes = ["added", "changed", "removed", "kept", "unchanged"] as const;
  return joinDetails(
    ...outcomes.map((outcome) => counts[outcome] > 0 && `${counts[outcome]}\u00a0${outcome}`),
  );
}

export function formatTermMeaning(term: Term, uses24HourClock: boolean): string {
  if (term.kind === "word") return formatWallTime(term.time, uses24HourClock);
  return term.times ? formatRowTimes(term.times, uses24HourClock) : "Not a shift";
}
