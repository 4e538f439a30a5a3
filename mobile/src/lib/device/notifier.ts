import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import {
  notificationLinkSchema,
  parseDeviceReminders,
  type Notifier,
  type NotifierPermission,
} from "@/lib/notifications/notifier";

// iOS converts a date to a countdown in whole seconds, and rejects one that is not positive.
const MIN_DELAY_MS = 3_000;

const ANDROID_CHANNEL_NAMES = {
  reminder: "Shift reminders",
  change: "Schedule changes",
  message: "Chat messages",
};

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  const importance = Notifications.AndroidImportance.HIGH;
  for (const [channelId, name] of Object.entries(ANDROID_CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, { name, importance });
  }
}

/**
 * Android 13+ reports the status "denied" before the first prompt, and sets `granted` even when the
 * app's notifications are disabled, so neither field is enough by itself.
 */
function toPermission(response: Notifications.NotificationPermissionsStatus): NotifierPermission {
  if (response.status === "granted") return "granted";
  return response.canAskAgain && !response.granted ? "requestable" : "denied";
}

export function createDeviceNotifier(): Notifier {
  // Without a handler nothing shows in the foreground, and Android hides a banner without sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const channelCreation = createAndroidChannels();

  return {
    async schedule(shiftId, fireAt, { title, body, ...link }) {
      await channelCreation;
      if (fireAt.getTime() - Date.now() < MIN_DELAY_MS) return;
      const data = { ...link, shiftId, fireAt: fireAt.toISOString() };
      await Notifications.scheduleNotificationAsync({
        identifier: shiftId,
        // An early shift's reminder must get through an iOS Focus such as Sleep.
        content: { title, body, data, sound: true, interruptionLevel: "timeSensitive" },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: "reminder",
        },
      });
    },

    async cancel(shiftId) {
      await Notifications.cancelScheduledNotificationAsync(shiftId);
      await Notifications.dismissNotificationAsync(shiftId);
    },

    async alert(userId, { id, kind, title, body, ...link }) {
      await channelCreation;
      await Notifications.scheduleNotificationAsync({
        identifier: `${userId}.${id}`,
        content: { title, body, data: link, sound: true },
        // A trigger with only a channel fires immediately, on both platforms.
        trigger: { channelId: kind },
      });
    },

    async listReminders() {
      const pending = await Notifications.getAllScheduledNotificationsAsync();
      const presented = await Notifications.getPresentedNotificationsAsync();
      const requests = [...pending, ...presented.map(({ request }) => request)];
      return parseDeviceReminders(requests.map(({ content }) => content.data));
    },

    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      await channelCreation;
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        const link = notificationLinkSchema.safeParse(notification.request.content.data).data;
        if (link) listener(link);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
