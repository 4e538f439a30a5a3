import { getWeekday, listDates } from "@rotapin/core/time/calendar";

interface RepeatPattern {
  sourceDate: string;
  today: string;
  weekdays: ReadonlySet<number>;
  weekCount: number;
  /** Dates chosen (true) or left out (false) one by one, which override the weekdays. */
  overrides: Record<string, boolean>;
}

/** The weeks count from the source shift's date, or from today if that date has passed. */
export function getRepeatStartDate(sourceDate: string, today: string): string {
  return sourceDate > today ? sourceDate : today;
}

/** The dates on which to repeat a shift, ascending. The source shift's own date is never one. */
export function listRepeatDates(pattern: RepeatPattern): string[] {
  const { sourceDate, today, weekdays, weekCount, overrides } = pattern;
  const weeklyDates = listDates(getRepeatStartDate(sourceDate, today), weekCount * 7).filter(
    (date) => weekdays.has(getWeekday(date)),
  );
  return [...new Set([...weeklyDates, ...Object.keys(overrides)])]
    .filter((date) => date !== sourceDate && overrides[date] !== false)
    .sort();
}
