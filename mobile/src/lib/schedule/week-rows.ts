import type { Shift } from "@rotapin/core/schemas/shifts";
import type { ScheduleDay } from "./days";

export type WeekRow = { key: string } & (
  { type: "day"; day: ScheduleDay } | { type: "shift"; shift: Shift } | { type: "pastDivider" }
);

function buildDayRows(day: ScheduleDay): WeekRow[] {
  const shiftRows = day.shifts.map((shift): WeekRow => ({ key: shift.id, type: "shift", shift }));
  return [{ key: day.date, type: "day", day }, ...shiftRows];
}

/** Flattens `days` into list rows. The current week starts at `today`; its past days come last. */
export function buildWeekRows(days: ScheduleDay[], today: string): WeekRow[] {
  const remainingDays = days.filter((day) => day.date >= today);
  if (remainingDays.length === 0) return days.flatMap(buildDayRows);

  const pastDays = days.filter((day) => day.date < today && day.shifts.length > 0);
  const rows = remainingDays.flatMap(buildDayRows);
  if (pastDays.length === 0) return rows;
  return [...rows, { key: "pastDivider", type: "pastDivider" }, ...pastDays.flatMap(buildDayRows)];
}
