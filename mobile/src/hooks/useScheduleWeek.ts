import { getWeekStart } from "@rotapin/core/time/calendar";
import { useMemo } from "react";
import { useWeekShifts } from "@/lib/queries/shifts";
import { groupShiftsByDay } from "@/lib/schedule/days";
import { useCurrentTeam } from "./useCurrentTeam";
import { useCurrentUser } from "./useCurrentUser";

/** The week that contains `date`: its seven days with all shifts, and with the user's own. */
export function useScheduleWeek(date: string) {
  const { timezone, weekStartsOn } = useCurrentTeam();
  const userId = useCurrentUser().id;
  const weekStart = getWeekStart(date, weekStartsOn);
  const query = useWeekShifts(weekStart);

  const days = useMemo(
    () => groupShiftsByDay(query.data ?? [], weekStart, timezone),
    [query.data, weekStart, timezone],
  );
  const ownDays = useMemo(
    () =>
      days.map((day) => ({
        ...day,
        shifts: day.shifts.filter((shift) => shift.assigneeId === userId),
      })),
    [days, userId],
  );
  return { weekStart, query, days, ownDays };
}
