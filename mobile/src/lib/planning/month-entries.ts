import { includesDate, type DateRange } from "@rotapin/core/planning/date-ranges";
import { findOverlappingItems } from "@rotapin/core/planning/overlaps";
import type { Shift } from "@rotapin/core/schemas/shifts";
import type { Team } from "@rotapin/core/schemas/teams";
import { toWallTime } from "@rotapin/core/time/zones";

export interface MonthEntry {
  shift: Shift;
  team: Team;
  /** The start date in the team's zone. */
  date: string;
  /** The shift overlaps another of the user's shifts, in any team. */
  hasClash: boolean;
}

/** The user's `shifts` that start within `month` in their own team's zone. */
export function buildMonthEntries(shifts: Shift[], teams: Team[], month: DateRange): MonthEntry[] {
  const clashingShifts = findOverlappingItems(shifts);
  return shifts.flatMap((shift) => {
    const team = teams.find(({ id }) => id === shift.teamId);
    if (!team) return [];
    const { date } = toWallTime(shift.start, team.timezone);
    if (!includesDate(month, date)) return [];
    return { shift, team, date, hasClash: clashingShifts.has(shift) };
  });
}
