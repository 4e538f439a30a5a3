import { groupBy } from "@rotapin/core/collections";
import type { ServerContext } from "../../context";
import { getUserContact, sendToContact } from "../auth/contacts";
import { buildFallbackMessage } from "./fallback-message";
import { claimDueFallbacks } from "./fallback-queue";
import { getUserPreferences } from "./preferences";
import { serializeAlerts } from "./serialize";

/** Words the message at send time, so that a retry includes what has changed in the meantime. */
async function sendUnseenAlerts(context: ServerContext, userId: string, alertIds: string[]) {
  const { db, clock, settings } = context;
  const { notifyChanges, notifyFallback, uses24HourClock } = await getUserPreferences(db, userId);
  if (!notifyChanges || !notifyFallback) return;
  const user = await db.user.findUniqueOrThrow({ where: { id: userId } });
  const records = await db.alert.findMany({
    where: { id: { in: alertIds }, seenAt: null },
    orderBy: { createdAt: "desc" },
  });
  const alerts = await serializeAlerts(db, records, clock.now());
  if (alerts.length === 0) return;
  const message = buildFallbackMessage(alerts, { publicUrl: settings.PUBLIC_URL, uses24HourClock });
  await sendToContact(context, getUserContact(user), message);
}

/** Sends one e-mail or SMS to each person who has an unseen alert that is due. */
export async function sendDueFallbacks(context: ServerContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const fallbacksByUserId = groupBy(await claimDueFallbacks(context), ({ userId }) => userId);
    if (fallbacksByUserId.size === 0) return;
    await Promise.all(
      [...fallbacksByUserId].map(async ([userId, fallbacks]) => {
        const alertIds = fallbacks.map(({ alertId }) => alertId);
        try {
          await sendUnseenAlerts(context, userId, alertIds);
          await context.db.alertFallback.deleteMany({ where: { alertId: { in: alertIds } } });
        } catch (error) {
          context.logger.warn({ err: error, userId }, "Alert fallback failed and will be retried");
        }
      }),
    );
  }
}
