import AsyncStorage from "@react-native-async-storage/async-storage";
import { describeAlert } from "@rotapin/core/alerts/wording";
import { MAX_INBOX_ALERTS, type Alert } from "@rotapin/core/schemas/alerts";
import { AppState } from "react-native";
import * as z from "zod";
import { markAlerts } from "@/lib/queries/alerts";
import { useClockStore } from "@/lib/state/clock-store";
import { showToast } from "@/lib/state/toast-store";
import { parseStoredJson } from "@/lib/stored-json";
import { enqueueNotifierTask, enqueueSessionTask } from "./task-queue";

const NOTIFIED_IDS_KEY = "rotapin.notifiedAlerts";
const NOTIFIED_IDS_FORMAT_VERSION = 1;
/** After a long absence only the newest alerts become notifications; the inbox has them all. */
const MAX_NOTIFICATIONS_PER_SYNC = 10;

const notifiedIdsSchema = z.object({
  version: z.literal(NOTIFIED_IDS_FORMAT_VERSION),
  alertIds: z.array(z.string()),
});

const announcedIds = new Set<string>();

/** Shows each alert as a notification once, also across launches and background runs. */
function showNotifications(alerts: Alert[]): Promise<void> {
  return enqueueSessionTask(async (notifier, userId) => {
    const json = await AsyncStorage.getItem(NOTIFIED_IDS_KEY);
    const notifiedIds = parseStoredJson(json, notifiedIdsSchema)?.alertIds ?? [];
    const newAlerts = alerts.filter(({ id }) => !notifiedIds.includes(id));
    if (newAlerts.length === 0 || (await notifier.getPermission()) !== "granted") return;

    for (const alert of newAlerts.slice(0, MAX_NOTIFICATIONS_PER_SYNC).reverse()) {
      const { id, teamId, target } = alert;
      const { title, body } = describeAlert(alert, useClockStore.getState().uses24HourClock);
      const link = { teamId, target, alertId: id };
      const text = { title, body: `${body}\n${alert.teamName}`.trim() };
      await notifier.alert(userId, { id, kind: "change", ...text, ...link });
    }
    const alertIds = [...newAlerts.map(({ id }) => id), ...notifiedIds].slice(0, MAX_INBOX_ALERTS);
    const stored = { version: NOTIFIED_IDS_FORMAT_VERSION, alertIds };
    await AsyncStorage.setItem(NOTIFIED_IDS_KEY, JSON.stringify(stored));
  });
}

/** The system may suppress a notification, so only the app's own toast makes an alert seen. */
async function announceInForeground(alerts: Alert[]): Promise<void> {
  if (AppState.currentState !== "active") return;
  const newAlerts = alerts.filter(({ id }) => !announcedIds.has(id));
  const title = (newAlerts.find(({ content }) => content.ownChangeCount > 0) ?? newAlerts[0])
    ?.title;
  const otherCount = newAlerts.length - 1;
  if (title) showToast(otherCount > 0 ? `${title} (+${otherCount} more)` : title, "info");
  const alertIds = alerts.map(({ id }) => id);
  for (const id of alertIds) announcedIds.add(id);
  await markAlerts("seen", alertIds);
}

/** Brings the unseen ones among `alerts`, which are newest first, to the user's attention. */
export async function presentAlerts(alerts: Alert[]): Promise<void> {
  const unseenAlerts = alerts.filter(({ seenAt }) => seenAt === null);
  if (unseenAlerts.length === 0) return;
  await Promise.all([showNotifications(unseenAlerts), announceInForeground(unseenAlerts)]);
}

/** Removes every reminder and notification from the device, and the record of them. */
export function clearNotifications(): Promise<void> {
  announcedIds.clear();
  return enqueueNotifierTask(async (notifier) => {
    await notifier.clear();
    await AsyncStorage.removeItem(NOTIFIED_IDS_KEY);
  });
}
