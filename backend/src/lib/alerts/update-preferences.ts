import type { Preferences } from "@rotapin/core/schemas/preferences";
import type { UserContext } from "../../context";
import { emitEvent } from "../events/emit";
import { recomputeActorReminders } from "../reminders/recompute";
import { runInEachTeam, runUserTransaction } from "../users/transaction";
import { getUserPreferences } from "./preferences";

export function updatePreferences(
  context: UserContext,
  input: Partial<Preferences>,
): Promise<Preferences> {
  const { userId } = context;
  const { uses24HourClock, ...settings } = input;
  return runUserTransaction(context, async (db) => {
    await db.preference.upsert({ where: { userId }, create: { userId, ...input }, update: input });
    // A clock report emits no event: two devices with different formats would overwrite in a loop.
    if (Object.keys(settings).length > 0) {
      await runInEachTeam(context, db, async (transaction) => {
        if ("reminderLeadMinutes" in settings) await recomputeActorReminders(transaction);
        emitEvent(transaction, { type: "preferences.changed" }, [userId]);
      });
    }
    return getUserPreferences(db, userId);
  });
}
