import { MINUTE_MS } from "@rotapin/core/time/intervals";
import { runPeriodicSync, SYNC_INTERVAL_MINUTES } from "@/lib/offline/periodic-sync";

let timer: number | undefined;

/** Tops up the reminders of a tab that stays open for days. */
export async function registerBackgroundSync(): Promise<void> {
  timer ??= window.setInterval(runPeriodicSync, SYNC_INTERVAL_MINUTES * MINUTE_MS);
}

export async function unregisterBackgroundSync(): Promise<void> {
  window.clearInterval(timer);
  timer = undefined;
}
