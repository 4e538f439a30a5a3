import { MINUTE_MS } from "@rotapin/core/time/intervals";
import {
  notificationLinkSchema,
  parseDeviceReminders,
  type Notifier,
  type NotifierPermission,
} from "@/lib/notifications/notifier";

// Mobile browsers show notifications only through a service worker. This one controls no page.
const WORKER_URL = "/notifications/worker.js";
// A timer pauses while the computer sleeps and overflows after 24 days, so long waits are split.
const MAX_TIMER_DELAY_MS = MINUTE_MS;
const MAX_LATENESS_MS = 10 * MINUTE_MS;

function readPermission(): NotifierPermission {
  // Absent on plain HTTP, and in Safari on iOS unless the site is on the Home Screen.
  if (!("Notification" in window && "serviceWorker" in navigator)) return "unsupported";
  return Notification.permission === "default" ? "requestable" : Notification.permission;
}

/** Resolves with the active worker's registration, or with null if notifications are off. */
async function getRegistration(): Promise<ServiceWorkerRegistration | null> {
  if (readPermission() !== "granted") return null;
  const registration = await navigator.serviceWorker.register(WORKER_URL);
  const worker = registration.installing ?? registration.waiting;
  while (worker && !registration.active && worker.state !== "redundant") {
    await new Promise((resolve) => worker.addEventListener("statechange", resolve, { once: true }));
  }
  return registration;
}

async function showNotification(title: string, options: NotificationOptions): Promise<void> {
  const registration = await getRegistration();
  await registration?.showNotification(title, { icon: "/favicon.ico", ...options });
}

async function listNotifications(tag?: string): Promise<Notification[]> {
  const registration = await getRegistration();
  return registration?.getNotifications({ tag }) ?? [];
}

/** Reminders are timers, so they fire only while the page is open. */
export function createDeviceNotifier(): Notifier {
  const pendingReminders = new Map<string, { timer: number; data: object }>();

  function stopTimer(shiftId: string) {
    window.clearTimeout(pendingReminders.get(shiftId)?.timer);
    pendingReminders.delete(shiftId);
  }

  return {
    async schedule(shiftId, fireAt, { title, body, ...link }) {
      if (fireAt.getTime() <= Date.now()) return;
      const data = { ...link, shiftId, fireAt: fireAt.toISOString() };
      function fireWhenDue() {
        stopTimer(shiftId);
        const remainingMs = fireAt.getTime() - Date.now();
        if (remainingMs > 0) {
          const timer = window.setTimeout(fireWhenDue, Math.min(remainingMs, MAX_TIMER_DELAY_MS));
          pendingReminders.set(shiftId, { timer, data });
        } else if (-remainingMs <= MAX_LATENESS_MS) {
          void showNotification(title, { body, data, tag: shiftId });
        }
      }
      fireWhenDue();
    },

    async cancel(shiftId) {
      stopTimer(shiftId);
      for (const notification of await listNotifications(shiftId)) notification.close();
    },

    alert: (userId, { id, title, body, ...data }) =>
      showNotification(title, { body, data, tag: `${userId}.${id}` }),

    async listReminders() {
      const notifications = [...pendingReminders.values(), ...(await listNotifications())];
      return parseDeviceReminders(notifications.map(({ data }) => data));
    },

    async clear() {
      for (const shiftId of pendingReminders.keys()) stopTimer(shiftId);
      for (const notification of await listNotifications()) notification.close();
    },

    getPermission: async () => readPermission(),

    async requestPermission() {
      await Notification.requestPermission();
      return readPermission();
    },

    subscribeToTaps(listener) {
      function handleMessage({ data }: MessageEvent) {
        const link = notificationLinkSchema.safeParse(data).data;
        if (link) listener(link);
      }
      navigator.serviceWorker?.addEventListener("message", handleMessage);
      return () => navigator.serviceWorker?.removeEventListener("message", handleMessage);
    },
  };
}
