import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";
import { createMemoryNotifier } from "../support/memory-notifier";
import { renderApp, setAppState } from "../support/render-app";
import { createNotificationApi, listFireTimes } from "./support";

const BANNER_TITLE = "Reminders won't arrive";

async function openSettings(permission = "granted") {
  const notifier = createMemoryNotifier({ permission });
  const services = await renderApp({ api: createNotificationApi(), notifier });
  fireEvent.press(screen.getByRole("tab", { name: "Settings" }));
  await screen.findByText("Remind me before a shift");
  return services;
}

test("a new lead time moves the reminder", async () => {
  const { notifier } = await openSettings();
  fireEvent.press(screen.getByRole("radio", { name: "15 min" }));
  await waitFor(() => expect(listFireTimes(notifier)).toEqual(["09:45"]));
});

test("a switch that cannot be saved reverts, with a message", async () => {
  const { api } = await openSettings();
  api.fault = "dropRequest";
  fireEvent.press(screen.getByRole("switch", { name: "Chat messages" }));
  expect(await screen.findByTestId("toast")).toHaveTextContent(/Can.t connect/);
  await waitFor(() => expect(screen.getByRole("switch", { name: "Chat messages" })).toBeChecked());
});

test("allowing notifications in the system's settings removes the banner and sets reminders", async () => {
  const { notifier } = await openSettings("denied");
  expect(await screen.findByText(BANNER_TITLE)).toBeOnTheScreen();

  await setAppState("background");
  notifier.permission = "granted";
  await setAppState("active");
  await waitFor(() => expect(listFireTimes(notifier)).toEqual(["09:00"]));
  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test("only Android links to the exact-alarm setting", async () => {
  const isAndroid = Platform.OS === "android";
  if (isAndroid) jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  await openSettings();
  for (const row of screen.queryAllByText("On-time reminders")) fireEvent.press(row);
  await waitFor(() =>
    expect(startActivityAsync.mock.calls.map(([action]) => action)).toEqual(
      isAndroid ? ["android.settings.REQUEST_SCHEDULE_EXACT_ALARM"] : [],
    ),
  );
});
