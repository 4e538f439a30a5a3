import type { Team } from "@rotapin/core/schemas/teams";
import { TEAMS_KEY } from "@/lib/queries/keys";
import { queryClient } from "@/lib/queries/query-client";
import { refreshQueries } from "@/lib/queries/query-updates";
import { removeTeamData, resetTeamShifts } from "@/lib/queries/shift-cache";
import { findCachedTeam, getCachedTeams } from "@/lib/queries/teams";
import { editQueue } from "./shift-edits";

function discardOutdatedData({ id, timezone }: Team): void {
  const currentTeam = findCachedTeam(id);
  if (!currentTeam) {
    removeTeamData(queryClient, id);
    refreshQueries(queryClient, (resource) => resource === "alerts" || resource === "reminders");
    void editQueue.removeTeam(id);
  } else if (currentTeam.timezone !== timezone) {
    // The server moved the shifts, so their cached instants give wrong times in the new zone.
    resetTeamShifts(queryClient, id);
  }
}

/**
 * Discards cached data as soon as the team list loses a team or changes a time zone, before either
 * is rendered or persisted. Returns the unsubscribe function.
 */
export function watchTeamChanges(): () => void {
  let knownTeams = getCachedTeams();
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== "updated" || query.queryKey[0] !== TEAMS_KEY[0]) return;
    // The list is absent after a 401, which must not delete the queued edits.
    if (!queryClient.getQueryData(TEAMS_KEY)) return;
    const previousTeams = knownTeams;
    knownTeams = getCachedTeams();
    previousTeams.forEach(discardOutdatedData);
  });
}
