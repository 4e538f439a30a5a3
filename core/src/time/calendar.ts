import { DAY_MS } from "./intervals";

// Calendar dates are YYYY-MM-DD strings. Arithmetic runs in UTC, where every day has 24 hours, so
// results do not depend on the device's time zone.

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Positive when `endDate` is later than `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: string, weekStartsOn: number): string {
  return addDays(date, -((getWeekday(date) - weekStartsOn + 7) % 7));
}

export function listDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}
