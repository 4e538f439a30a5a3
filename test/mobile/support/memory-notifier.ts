/** An in-memory `Notifier`. `reminders` are the pending ones by shift id; `alerts` were shown. */
export function createMemoryNotifier({ permission = "granted", launchLink = null } = {}) {
  const tapListeners = new Set();
  const notifier = {
    permission,
    reminders: new Map(),
    alerts: [],
    tap: (link) => Promise.all([...tapListeners].map((listener) => listener(link))),

    async schedule(shiftId, fireAt, content) {
      if (fireAt <= new Date()) return;
      notifier.reminders.set(shiftId, { ...content, shiftId, fireAt: fireAt.toISOString() });
    },
    cancel: async (shiftId) => void notifier.reminders.delete(shiftId),
    alert: async (userId, payload) => void notifier.alerts.push({ userId, ...payload }),
    listReminders: async () => [...notifier.reminders.values()],
    async clear() {
      notifier.reminders.clear();
      notifier.alerts.length = 0;
    },
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === "requestable") notifier.permission = "granted";
      return notifier.permission;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchLink) listener(launchLink);
      launchLink = null;
      return () => void tapListeners.delete(listener);
    },
  };
  return notifier;
}
