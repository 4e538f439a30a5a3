import { MAX_INBOX_ALERTS, type Alert } from "@rotapin/core/schemas/alerts";
import type { UserContext } from "../../context";
import { serializeAlerts } from "./serialize";

/** The user's newest alerts across all teams. Listing them does not mark them as seen. */
export async function listAlerts({ db, userId, clock }: UserContext): Promise<Alert[]> {
  const records = await db.alert.findMany({
    where: { userId },
    orderBy: { createdAt: "desc" },
    take: MAX_INBOX_ALERTS,
  });
  return serializeAlerts(db, records, clock.now());
}

/** Cancels the e-mail or SMS fallback. Ids of other people's alerts are ignored. */
export async function markAlertsSeen(context: UserContext, alertIds: string[]): Promise<void> {
  const { db, userId, clock } = context;
  await db.alertFallback.deleteMany({ where: { userId, alertId: { in: alertIds } } });
  await db.alert.updateMany({
    where: { userId, id: { in: alertIds }, seenAt: null },
    data: { seenAt: clock.now() },
  });
}

export async function markAlertsRead(context: UserContext, alertIds: string[]): Promise<void> {
  const { db, userId, clock } = context;
  await markAlertsSeen(context, alertIds);
  await db.alert.updateMany({
    where: { userId, id: { in: alertIds }, readAt: null },
    data: { readAt: clock.now() },
  });
}
