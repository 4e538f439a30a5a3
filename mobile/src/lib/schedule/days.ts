import { localDateSchema } from "@rotapin/core/schemas/common";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { listDates } from "@rotapin/core/time/calendar";
import { getDurationMs, type Interval } from "@rotapin/core/time/intervals";
import { getDaysInterval, toWallTime } from "@rotapin/core/time/zones";

export interface ScheduleDay {
  date: string;
  /** The shifts that start on `date`, in the order given. */
  shifts: Shift[];
}

/**
 * Splits `shifts` among the seven days from `weekStart`, ignoring those that start on none. It
 * compares instants with day boundaries, which is far cheaper than converting each to wall time.
 */
export function groupShiftsByDay(
  shifts: Shift[],
  weekStart: string,
  timeZone: string,
): ScheduleDay[] {
  return listDates(weekStart, 7).map((date) => {
    const day = getDaysInterval(date, 1, timeZone);
    return { date, shifts: shifts.filter(({ start }) => start >= day.start && start < day.end) };
  });
}

export function sumDurationsMs(intervals: Interval[]): number {
  return intervals.reduce((totalMs, interval) => totalMs + getDurationMs(interval), 0);
}

/** True when `interval` continues past midnight. Ending at midnight does not count. */
export function isOvernight({ start, end }: Interval, timeZone: string): boolean {
  const lastInstant = new Date(Date.parse(end) - 1);
  return toWallTime(lastInstant, timeZone).date > toWallTime(start, timeZone).date;
}

/** A date from a route parameter, which a link can set to any text. */
export function parseDateParam(param: string | undefined, fallbackDate: string): string {
  return localDateSchema.safeParse(param).data ?? fallbackDate;
}
