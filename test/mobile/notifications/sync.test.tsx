import { randomUUID } from "node:crypto";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { App } from "@/App";
import { signOut } from "@/lib/account";
import { editQueue } from "@/lib/offline/shift-edits";
import { refreshReminders } from "@/lib/queries/reminders";
import { startSession } from "@/lib/state/session-store";
import { selectTeam, useTeamStore } from "@/lib/state/team-store";
import { navigationRef } from "@/navigation/actions";
import { createMemoryNotifier } from "../support/memory-notifier";
import { SESSION, TEAM } from "../support/records";
import { renderApp, setAppState, waitForIdleQueries } from "../support/render-app";
import { configureTestServices } from "../support/services";
import {
  buildAlert,
  createNotificationApi,
  listFireTimes,
  moveShiftOnServer,
  SHIFT,
  toInstant,
} from "./support";

let api, chat, notifier;

const waitForFireTimes = (...times) =>
  waitFor(() => expect(listFireTimes(notifier)).toEqual(times));

function enqueueEdit(kind, startTime) {
  const deletedAt = kind === "delete" ? new Date().toISOString() : null;
  const shift = { ...SHIFT, start: toInstant(startTime), deletedAt };
  const edit = { id: randomUUID(), kind, shift, changedFields: ["start", "end"], refusal: null };
  return act(() => editQueue.enqueue(edit));
}

describe("reminders", () => {
  beforeEach(async () => {
    ({ api, chat, notifier } = await renderApp({ api: createNotificationApi() }));
    await waitForFireTimes("09:00");
  });

  test("state the start time in the device's clock format", () => {
    expect(notifier.reminders.get(SHIFT.id)).toMatchObject({
      title: "Your shift starts at 10:00 AM",
      body: "Tue 6 Jan, 10:00 AM – 6:00 PM · Larkfield Café",
    });
  });

  test("follow a move on return to the app", async () => {
    await setAppState("background");
    moveShiftOnServer(api, "09:00");
    await setAppState("active");
    await waitForFireTimes("08:00");
  });

  test.each([
    ["update", ["11:00"]],
    ["delete", []],
  ])("follow my own %s while it is queued offline", async (kind, expectedTimes) => {
    api.fault = "dropRequest";
    await enqueueEdit(kind, "12:00");
    await waitForFireTimes(...expectedTimes);
  });

  test.each([
    ["moves", { start: toInstant("08:00") }, ["07:00"]],
    ["unassigns", { assigneeId: null }, []],
  ])(
    "follow an event that %s my shift when the next fetch fails",
    async (_, changes, expectedTimes) => {
      await waitForIdleQueries();
      delete api.routes["GET /me/reminders"];
      const shifts = [{ ...SHIFT, ...changes, version: 2 }];
      await act(async () => chat.emitEvent({ type: "shifts.changed", shifts }));
      await waitForFireTimes(...expectedTimes);
    },
  );

  test("keep my accepted edit when the next fetch fails", async () => {
    delete api.routes["GET /me/reminders"];
    await enqueueEdit("update", "12:00");
    await waitFor(() => expect(editQueue.store.getState().edits).toEqual([]));
    await act(refreshReminders);
    expect(listFireTimes(notifier)).toEqual(["11:00"]);
  });

  test("return to the server's time when my edit is refused", async () => {
    moveShiftOnServer(api, "08:00");
    await enqueueEdit("update", "12:00");
    await waitForFireTimes("07:00");
  });

  test("are cleared at sign-out", async () => {
    await act(signOut);
    expect(listFireTimes(notifier)).toEqual([]);
  });
});

test("the foreground app shows an unseen alert and reports it as seen", async () => {
  const alert = buildAlert();
  ({ api, notifier } = await renderApp({ api: createNotificationApi({ alerts: [alert] }) }));
  await waitFor(() => expect(api.seenIds).toContain(alert.id));
  await waitFor(() => expect(notifier.alerts).toMatchObject([{ title: alert.title }]));
});

test("the device's clock format is reported to the server", async () => {
  ({ api } = await renderApp({ api: createNotificationApi() }));
  await waitFor(() => expect(api.preferences.uses24HourClock).toBe(false));
});

test("permission is requested only once there is a shift to be reminded of", async () => {
  api = createNotificationApi({ shifts: [] });
  notifier = createMemoryNotifier({ permission: "requestable" });
  await renderApp({ api, notifier });
  await act(refreshReminders);
  expect(notifier.permission).toBe("requestable");

  api.shifts.set(SHIFT.id, SHIFT);
  await act(refreshReminders);
  await waitForFireTimes("09:00");
});

describe("a tap", () => {
  test("that launches the app opens a shift of another of my teams", async () => {
    const otherTeam = { ...TEAM, id: randomUUID(), timezone: "Europe/Berlin" };
    api = createNotificationApi({ shifts: [{ ...SHIFT, teamId: otherTeam.id }] });
    api.routes["GET /teams"] = () => [TEAM, otherTeam];
    const launchLink = { teamId: otherTeam.id, target: { screen: "shift", shiftId: SHIFT.id } };
    configureTestServices({ api, notifier: createMemoryNotifier({ launchLink }) });
    await startSession(SESSION);
    selectTeam(TEAM.id);
    render(<App />);

    expect(await screen.findByTestId("shift-times")).toHaveTextContent("11:00 AM – 7:00 PM");
    expect(useTeamStore.getState().currentTeamId).toBe(otherTeam.id);
  });

  test("hides a sheet that would cover its target", async () => {
    ({ notifier } = await renderApp());
    fireEvent.press(screen.getByLabelText("Add"));
    await screen.findByText("Add to the schedule");
    await act(() => notifier.tap({ teamId: TEAM.id, target: { screen: "timeOff" } }));
    expect(
      screen.queryAllByText("Add to the schedule", { includeHiddenElements: true }),
    ).toHaveLength(0);
  });

  test.each([
    ["Swaps", { screen: "swaps", tab: "approval" }],
    ["TimeOff", { screen: "timeOff" }],
    ["MessageReports", { screen: "messageReports" }],
  ])("opens %s", async (routeName, target) => {
    ({ notifier } = await renderApp());
    await act(() => notifier.tap({ teamId: TEAM.id, target }));
    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  });
});
