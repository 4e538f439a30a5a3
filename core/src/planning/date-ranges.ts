import { countDaysBetween } from "../time/calendar";
import { formatDate } from "../time/format";
import type { Interval } from "../time/intervals";
import { getDaysInterval } from "../time/zones";

/** Calendar dates in the team's zone. Both are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getDateRangeInterval(range: DateRange, timeZone: string): Interval {
  return getDaysInterval(range.startDate, countRangeDays(range), timeZone);
}

export function includesDate({ startDate, endDate }: DateRange, date: string): boolean {
  return startDate <= date && date <= endDate;
}

/** "Tue 9 Mar" or "Tue 9 Mar – Fri 12 Mar". A date outside the year of `today` shows its year. */
export function formatDateRange({ startDate, endDate }: DateRange, today: string): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  const currentYear = today.slice(0, 4);
  return dates
    .map((date) => formatDate(date, date.startsWith(currentYear) ? "EEE d MMM" : "EEE d MMM yyyy"))
    .join(" – ");
}
