import type { Shift } from "@rotapin/core/schemas/shifts";
import { getWeekStart } from "@rotapin/core/time/calendar";
import { getIntersection } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import { useMemo } from "react";
import { useWeekShifts } from "@/lib/queries/shifts";
import { useCurrentTeam } from "./useCurrentTeam";

/** A member's id, or the printed name of someone who has not joined. Null for an open shift. */
const getPersonKey = (shift: Shift) => shift.assigneeId ?? shift.printedName;

function findCoworkers(shift: Shift, weekShifts: Shift[]) {
  const overlaps = weekShifts.flatMap((other) => {
    const personKey = getPersonKey(other);
    const interval = getIntersection(shift, other);
    if (!interval || !personKey || personKey === getPersonKey(shift) || other.id === shift.id)
      return [];
    const person = { userId: other.assigneeId, name: other.assigneeName ?? personKey };
    return [{ shiftId: other.id, personKey, person, interval }];
  });
  const people = [
    ...new Map(overlaps.map(({ personKey, person }) => [personKey, person])).values(),
  ];
  return { overlaps, people };
}

/** Other people's shifts that overlap `shift`, and those people, each listed once. */
export function useCoworkers(shift: Shift) {
  const team = useCurrentTeam();
  const { date } = toWallTime(shift.start, team.timezone);
  const { data, error } = useWeekShifts(getWeekStart(date, team.weekStartsOn));
  return { data: useMemo(() => data && findCoworkers(shift, data), [shift, data]), error };
}
