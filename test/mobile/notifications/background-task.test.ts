import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import { registerBackgroundSync } from "@/lib/device/background-sync";
import { editQueue } from "@/lib/offline/shift-edits";
import { buildUpdateEdit } from "@/lib/shifts/submit-edit";
import { endSession, startSession, useSessionStore } from "@/lib/state/session-store";
import { SESSION } from "../support/records";
import { configureTestServices } from "../support/services";
import {
  buildAlert,
  createNotificationApi,
  listFireTimes,
  moveShiftOnServer,
  SHIFT,
  toInstant,
} from "./support";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  ...jest.requireActual("expo-background-task"),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

const [[taskName, runTask]] = defineTask.mock.calls;
let api, notifier;

beforeEach(async () => {
  AppState.currentState = "background";
  const alerts = [buildAlert(), buildAlert({ seenAt: new Date().toISOString() })];
  ({ api, notifier } = configureTestServices({ api: createNotificationApi({ alerts }) }));
  await startSession(SESSION);
  // The system starts the task with the session in storage but not in memory.
  useSessionStore.setState({ session: null });
});

test("moves the reminder of a moved shift", async () => {
  await runTask();
  moveShiftOnServer(api, "09:00");
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(listFireTimes(notifier)).toEqual(["08:00"]);
});

test("cancels the reminder of a deleted shift", async () => {
  await runTask();
  api.shifts.delete(SHIFT.id);
  await runTask();
  expect(listFireTimes(notifier)).toEqual([]);
});

test("keeps the reminders when the server cannot be reached", async () => {
  await runTask();
  api.fault = "dropRequest";
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(listFireTimes(notifier)).toEqual(["09:00"]);
});

test("stores a moved shift for the next offline launch", async () => {
  api.routes["GET /me/shifts"] = () => [...api.shifts.values()];
  moveShiftOnServer(api, "07:00");
  await runTask();
  expect(await AsyncStorage.getItem("rotapin.cache")).toContain(toInstant("07:00"));
});

test("sends an edit that was queued offline", async () => {
  const edit = buildUpdateEdit(SHIFT, { ...SHIFT, notes: "Keys" });
  await editQueue.open(SESSION.user.id);
  await editQueue.enqueue({ ...edit, id: randomUUID(), refusal: null });
  await runTask();
  expect(api.shifts.get(SHIFT.id).notes).toBe("Keys");
});

test("shows a missed alert once", async () => {
  await runTask();
  await runTask();
  expect(notifier.alerts).toMatchObject([
    {
      title: "Your shift starts 1 h later",
      body: "Now Tue 6 Jan, 10:00 AM – 6:00 PM. Was Tue 6 Jan, 9:00 AM – 6:00 PM.\nLarkfield Café",
      target: { screen: "shift", shiftId: SHIFT.id },
    },
  ]);
});

test("does not report an alert as seen", async () => {
  await runTask();
  expect(api.seenIds).toEqual([]);
});

test("schedules nothing if the user signs out while it is fetching", async () => {
  api.routes["GET /alerts"] = () => {
    void endSession();
    return [];
  };
  await runTask();
  expect(listFireTimes(notifier)).toEqual([]);
});

test.each([
  ["Available", [[taskName, { minimumInterval: 15 }]]],
  ["Restricted", []],
])("is registered according to the status %s", async (status, expectedCalls) => {
  registerTaskAsync.mockClear();
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus[status]);
  await registerBackgroundSync();
  expect(registerTaskAsync.mock.calls).toEqual(expectedCalls);
});
