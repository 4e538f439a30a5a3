import { useQueries } from "@tanstack/react-query";
import { getShiftListOptions, listOfflineWeekFilters } from "@/lib/queries/shifts";
import { getMembersOptions } from "@/lib/queries/teams";
import { useCurrentTeam } from "./useCurrentTeam";
import { useToday } from "./useNow";

/** Keeps this week, next week and the member list cached for offline use. */
export function useOfflinePrefetch(): void {
  const team = useCurrentTeam();
  const weekFilters = listOfflineWeekFilters(team, useToday());
  useQueries({
    queries: [...weekFilters.map(getShiftListOptions), getMembersOptions(team.id)],
    // A constant result keeps these queries from re-rendering the caller.
    combine: () => null,
  });
}
