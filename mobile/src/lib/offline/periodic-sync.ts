import { toWallTime } from "@rotapin/core/time/zones";
import { restoreAccount } from "@/lib/account";
import { presentAlerts } from "@/lib/notifications/alerts";
import { reconcileReminders } from "@/lib/notifications/reminders";
import { fetchAlerts } from "@/lib/queries/alerts";
import { queryClient } from "@/lib/queries/query-client";
import { fetchReminders } from "@/lib/queries/reminders";
import { getShiftListOptions, listOfflineWeekFilters } from "@/lib/queries/shifts";
import { findCachedTeam, teamsOptions } from "@/lib/queries/teams";
import { getSession } from "@/lib/state/session-store";
import { useTeamStore } from "@/lib/state/team-store";
import { saveQueryCache } from "./cache-persistence";
import { editQueue } from "./shift-edits";
import { watchTeamChanges } from "./team-changes";

/** The shortest interval that Android allows for a background task. */
export const SYNC_INTERVAL_MINUTES = 15;

// TanStack Query pauses a retry until the app is in the foreground.
const FETCH_OPTIONS = { staleTime: 0, retry: false };

/** Keeps the stored schedule consistent with the reminders, in case the next launch is offline. */
async function refreshStoredSchedule(userId: string): Promise<void> {
  const stopWatching = watchTeamChanges();
  try {
    await queryClient.fetchQuery({ ...teamsOptions, ...FETCH_OPTIONS });
    const team = findCachedTeam(useTeamStore.getState().currentTeamId);
    const weekFilters = team
      ? listOfflineWeekFilters(team, toWallTime(new Date(), team.timezone).date)
      : [];
    await Promise.all(
      [{ assigneeId: userId }, ...weekFilters].map((filter) =>
        queryClient.fetchQuery({ ...getShiftListOptions(filter), ...FETCH_OPTIONS }),
      ),
    );
  } finally {
    stopWatching();
    await saveQueryCache(userId);
  }
}

/**
 * Sends queued edits, then updates reminders, alerts and the stored schedule, without a React tree.
 * Resolves with false on failure.
 */
export async function runPeriodicSync(): Promise<boolean> {
  try {
    if (!getSession()) await restoreAccount();
  } catch {
    // The keychain cannot be read until the phone has been unlocked once.
    return false;
  }
  if (getSession()) await editQueue.flush();
  const session = getSession();
  if (!session) return true;

  const isSameSession = () => session.token === getSession()?.token;
  const results = await Promise.allSettled([
    fetchReminders().then((reminders) => (isSameSession() ? reconcileReminders(reminders) : null)),
    fetchAlerts().then((alerts) => (isSameSession() ? presentAlerts(alerts) : null)),
    refreshStoredSchedule(session.user.id),
  ]);
  return results.every(({ status }) => status === "fulfilled");
}
