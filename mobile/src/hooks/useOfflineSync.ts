import { useEffect } from "react";
import { persistQueryCache } from "@/lib/offline/cache-persistence";
import { editQueue, usePendingEdits } from "@/lib/offline/shift-edits";
import { watchTeamChanges } from "@/lib/offline/team-changes";
import { useCurrentUser } from "./useCurrentUser";
import { useIsOnline } from "./useIsOnline";

const RETRY_INTERVAL_MS = 10_000;

/** Persists the query cache, drops former teams' data and replays queued edits while online. */
export function useOfflineSync(): void {
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const hasPendingEdits = usePendingEdits().length > 0;

  useEffect(() => watchTeamChanges(), []);
  useEffect(() => persistQueryCache(userId), [userId]);

  useEffect(() => {
    if (!isOnline || !hasPendingEdits) return;
    void editQueue.flush();
    const timer = setInterval(() => void editQueue.flush(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, hasPendingEdits]);
}
