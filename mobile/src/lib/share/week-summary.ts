import type { Shift } from "@rotapin/core/schemas/shifts";
import { formatDate, formatTimeRange, type TimeDisplay } from "@rotapin/core/time/format";
import { formatTimeZone, getAssigneeName, joinDetails } from "@/lib/format";
import { formatFullWeekRange } from "@/lib/format-time";
import { buildPersonWeeks, type PersonWeek } from "@/lib/planning/person-weeks";
import { isOvernight, type ScheduleDay } from "@/lib/schedule/days";

/** The content of a shared week. It leaves the app, so it has no join code and no shift notes. */
export interface WeekSummary {
  teamName: string;
  /** Set when the summary holds only one person's shifts. */
  personName: string | null;
  weekStart: string;
  days: ScheduleDay[];
  display: TimeDisplay;
}

/** One row for each person who has a shift in the week. */
export function listSummaryRows({ days }: Pick<WeekSummary, "days">): PersonWeek[] {
  return buildPersonWeeks(days, [], [])
    .filter(({ shiftCount }) => shiftCount > 0)
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function formatSummaryTitle({ teamName, personName }: WeekSummary): string {
  return personName ? `${personName} at ${teamName}` : teamName;
}

export function formatSummarySubtitle({ weekStart, display }: WeekSummary): string {
  return joinDetails(formatFullWeekRange(weekStart), `${formatTimeZone(display.timeZone)} time`);
}

export function formatShiftHours(shift: Shift, display: TimeDisplay): string {
  const hours = formatTimeRange(shift, display);
  return isOvernight(shift, display.timeZone) ? `${hours} (next day)` : hours;
}

export function formatSummaryText(summary: WeekSummary): string {
  const { personName, days, display } = summary;
  const formatShift = (shift: Shift) =>
    joinDetails(
      formatShiftHours(shift, display),
      !personName && getAssigneeName(shift),
      shift.roleLabel,
    );
  const dayBlocks = days.map(({ date, shifts }) => {
    return `${formatDate(date)}\n${shifts.map(formatShift).join("\n") || "No shifts"}`;
  });
  const heading = `${formatSummaryTitle(summary)}\n${formatSummarySubtitle(summary)}`;
  return [heading, ...dayBlocks].join("\n\n");
}
