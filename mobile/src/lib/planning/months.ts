import type { DateRange } from "@rotapin/core/planning/date-ranges";
import { addDays, getWeekStart, listDates } from "@rotapin/core/time/calendar";

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const monthStart = new Date(date);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1);
  return monthStart.toISOString().slice(0, 10);
}

export function getMonthRange(date: string): DateRange {
  return { startDate: getMonthStart(date), endDate: addDays(getMonthStart(date, 1), -1) };
}

/** The whole weeks that cover `range`, as seven dates each. */
export function listCalendarWeeks(range: DateRange, weekStartsOn: number): string[][] {
  const weeks: string[][] = [];
  let weekStart = getWeekStart(range.startDate, weekStartsOn);
  while (weekStart <= range.endDate) {
    weeks.push(listDates(weekStart, 7));
    weekStart = addDays(weekStart, 7);
  }
  return weeks;
}
