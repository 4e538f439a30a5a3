import { alertTargetSchema } from "@rotapin/core/schemas/alerts";
import * as z from "zod";

/** What a tap opens. It is stored with the notification, which can outlive an app update. */
export const notificationLinkSchema = z.object({
  teamId: z.string(),
  target: z.union([
    alertTargetSchema,
    z.object({ screen: z.literal("conversation"), conversationId: z.string() }),
  ]),
  /** The inbox alert that the tap marks as read. */
  alertId: z.string().optional(),
});
export type NotificationLink = z.infer<typeof notificationLinkSchema>;

const deviceReminderSchema = z.object({ shiftId: z.string(), fireAt: z.string() });
type DeviceReminder = z.infer<typeof deviceReminderSchema>;

/** Picks the reminders out of the data that is stored with notifications. */
export function parseDeviceReminders(storedData: unknown[]): DeviceReminder[] {
  return storedData.flatMap((data) => deviceReminderSchema.safeParse(data).data ?? []);
}

interface NotificationContent extends NotificationLink {
  title: string;
  body: string;
}

interface AlertPayload extends NotificationContent {
  /** A later payload with the same id replaces the notification. */
  id: string;
  kind: "change" | "message";
}

/** With "denied", only the system's or the browser's settings can turn notifications on. */
export type NotifierPermission = "granted" | "requestable" | "denied" | "unsupported";

/** Local notifications on this device. */
export interface Notifier {
  /** Replaces the shift's pending reminder. Does nothing if `fireAt` has passed. */
  schedule(shiftId: string, fireAt: Date, content: NotificationContent): Promise<void>;
  /** Removes the shift's reminder, whether it is pending or already showing. */
  cancel(shiftId: string): Promise<void>;
  /** Shows a notification now. */
  alert(userId: string, payload: AlertPayload): Promise<void>;
  /** The reminders that are pending or showing. */
  listReminders(): Promise<DeviceReminder[]>;
  /** Removes every pending and showing notification. */
  clear(): Promise<void>;
  getPermission(): Promise<NotifierPermission>;
  requestPermission(): Promise<NotifierPermission>;
  /** Also reports the tap that launched the app, once. Returns the unsubscribe function. */
  subscribeToTaps(listener: (link: NotificationLink) => void): () => void;
}
