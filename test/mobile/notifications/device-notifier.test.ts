import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createDeviceNotifier } from "@/lib/device/notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const LINK = { teamId: "team", target: { screen: "timeOff" } };
const CONTENT = { title: "Title", body: "Body", ...LINK };
const FIRE_AT = new Date("2099-01-06T09:00:00Z");
let notifier;

beforeEach(() => {
  jest.clearAllMocks();
  notifier = createDeviceNotifier();
});

test("schedules a reminder under its shift's id, on the reminder channel", async () => {
  await notifier.schedule("shift", FIRE_AT, CONTENT);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "shift",
    content: {
      title: "Title",
      body: "Body",
      sound: true,
      interruptionLevel: "timeSensitive",
      data: expect.objectContaining(LINK),
    },
    trigger: { type: "date", date: FIRE_AT, channelId: "reminder" },
  });
});

test.each([-60_000, 500])("skips a fire time that is %i ms away", async (delayMs) => {
  await notifier.schedule("shift", new Date(Date.now() + delayMs), CONTENT);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("lists pending and showing reminders, and no alert", async () => {
  await notifier.schedule("pending", FIRE_AT, CONTENT);
  await notifier.schedule("showing", FIRE_AT, CONTENT);
  await notifier.alert("user", { id: "alert", kind: "change", ...CONTENT });
  const [pending, ...presented] = Notifications.scheduleNotificationAsync.mock.calls.flat();
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([pending]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(
    presented.map((request) => ({ request })),
  );
  expect(await notifier.listReminders()).toEqual([
    { shiftId: "pending", fireAt: FIRE_AT.toISOString() },
    { shiftId: "showing", fireAt: FIRE_AT.toISOString() },
  ]);
});

test("creates channels before the permission prompt, on Android only", async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { status: "granted" };
  });
  await notifier.requestPermission();
  expect(channelIds).toEqual(Platform.OS === "android" ? ["reminder", "change", "message"] : []);
});

test.each([
  ["granted", "after the user agreed", { status: "granted", granted: true, canAskAgain: true }],
  ["requestable", "before iOS asks", { status: "undetermined", granted: false, canAskAgain: true }],
  ["requestable", "before Android asks", { status: "denied", granted: false, canAskAgain: true }],
  ["denied", "after a refusal", { status: "denied", granted: false, canAskAgain: false }],
  ["denied", "once Android disables it", { status: "denied", granted: true, canAskAgain: true }],
])("the permission is %s %s", async (expectedPermission, _name, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifier.getPermission()).toBe(expectedPermission);
});

test("reports the tap that launched the app once", () => {
  let lastResponse = { notification: { request: { content: { data: LINK } } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  const listener = jest.fn();
  notifier.subscribeToTaps(listener);
  notifier.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[LINK]]);
});
