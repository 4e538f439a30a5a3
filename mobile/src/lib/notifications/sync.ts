import { restoreAccount } from "@/lib/account";
import { fetchAlerts } from "@/lib/queries/alerts";
import { fetchReminders } from "@/lib/queries/reminders";
import { getSession } from "@/lib/state/session-store";
import { presentAlerts } from "./alerts";
import { reconcileReminders } from "./reminders";

/** The shortest interval that Android allows for a background task. */
export const SYNC_INTERVAL_MINUTES = 15;

/** Updates reminders and shows missed alerts without a React tree. Resolves with false on failure. */
export async function syncNotifications(): Promise<boolean> {
  try {
    if (!getSession()) await restoreAccount();
    const token = getSession()?.token;
    if (!token) return true;
    const isSameSession = () => token === getSession()?.token;
    const results = await Promise.allSettled([
      fetchReminders().then((reminders) =>
        isSameSession() ? reconcileReminders(reminders) : null,
      ),
      fetchAlerts().then((alerts) => (isSameSession() ? presentAlerts(alerts) : null)),
    ]);
    return results.every(({ status }) => status === "fulfilled");
  } catch {
    // The keychain cannot be read until the phone has been unlocked once.
    return false;
  }
}
