import { MINUTE_MS } from "@rotapin/core/time/intervals";
import { SYNC_INTERVAL_MINUTES, syncNotifications } from "@/lib/notifications/sync";

let timer: number | undefined;

/** Tops up the reminders of a tab that stays open for days. */
export async function registerBackgroundSync(): Promise<void> {
  timer ??= window.setInterval(syncNotifications, SYNC_INTERVAL_MINUTES * MINUTE_MS);
}

export async function unregisterBackgroundSync(): Promise<void> {
  window.clearInterval(timer);
  timer = undefined;
}
