import { addDays, getWeekStart } from "@rotapin/core/time/calendar";
import { useQueries } from "@tanstack/react-query";
import { getShiftListOptions, getWeekFilter } from "@/lib/queries/shifts";
import { getMembersOptions } from "@/lib/queries/teams";
import { useCurrentTeam } from "./useCurrentTeam";
import { useToday } from "./useNow";

/** Keeps this week, next week and the member list cached, whichever week is on screen. */
export function useOfflinePrefetch(): void {
  const team = useCurrentTeam();
  const weekStart = getWeekStart(useToday(), team.weekStartsOn);
  useQueries({
    queries: [
      getShiftListOptions(getWeekFilter(team, weekStart)),
      getShiftListOptions(getWeekFilter(team, addDays(weekStart, 7))),
      getMembersOptions(team.id),
    ],
    // A constant result keeps these queries from re-rendering the caller.
    combine: () => null,
  });
}
