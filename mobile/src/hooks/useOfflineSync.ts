import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { persistQueryCache } from "@/lib/offline/cache-persistence";
import { editQueue, usePendingEdits } from "@/lib/offline/shift-edits";
import { removeTeamData } from "@/lib/queries/shift-cache";
import { useTeams } from "@/lib/queries/teams";
import { useCurrentUser } from "./useCurrentUser";
import { useIsOnline } from "./useIsOnline";

const RETRY_INTERVAL_MS = 10_000;

/** Persists the query cache, drops former teams' data and replays queued edits while online. */
export function useOfflineSync(): void {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const teams = useTeams().data;
  const previousTeamIds = useRef<string[]>([]);
  const isOnline = useIsOnline();
  const hasPendingEdits = usePendingEdits().length > 0;

  useEffect(() => persistQueryCache(userId), [userId]);

  useEffect(() => {
    if (!teams) return;
    const teamIds = teams.map((team) => team.id);
    for (const teamId of previousTeamIds.current.filter((id) => !teamIds.includes(id))) {
      removeTeamData(queryClient, teamId);
      void editQueue.removeTeam(teamId);
    }
    previousTeamIds.current = teamIds;
  }, [queryClient, teams]);

  useEffect(() => {
    if (!isOnline || !hasPendingEdits) return;
    void editQueue.flush();
    const timer = setInterval(() => void editQueue.flush(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, hasPendingEdits]);
}
