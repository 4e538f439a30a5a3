import { useMutation, useQueryClient } from "@tanstack/react-query";
import { printDocument } from "@/lib/device/print";
import { buildPersonWeeks } from "@/lib/planning/person-weeks";
import { buildWeekDocument } from "@/lib/planning/week-document";
import { getShiftListOptions, getWeekFilter } from "@/lib/queries/shifts";
import { getMembersOptions } from "@/lib/queries/teams";
import { getWeekTimeOffOptions } from "@/lib/queries/time-off";
import { groupShiftsByDay } from "@/lib/schedule/days";
import { useCurrentTeam } from "./useCurrentTeam";
import { useTimeDisplay } from "./useTimeDisplay";

/** Prints the whole team's week. Stale data is refetched first, since paper cannot be corrected. */
export function usePrintWeek() {
  const queryClient = useQueryClient();
  const team = useCurrentTeam();
  const display = useTimeDisplay();
  return useMutation({
    mutationFn: async (weekStart: string) => {
      const [shifts, members, timeOff] = await Promise.all([
        queryClient.fetchQuery(getShiftListOptions(getWeekFilter(team, weekStart))),
        queryClient.fetchQuery(getMembersOptions(team.id)),
        queryClient.fetchQuery(getWeekTimeOffOptions(team.id, weekStart)),
      ]);
      const days = groupShiftsByDay(shifts, weekStart, team.timezone);
      const weeks = buildPersonWeeks(days, members, timeOff);
      await printDocument(
        buildWeekDocument({ teamName: team.name, weekStart, weeks, display, now: new Date() }),
      );
    },
  }).mutate;
}
