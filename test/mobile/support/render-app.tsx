import { resolveWallInterval, toWallTime } from "@rotapin/core/time/zones";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, configure, render, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { App } from "@/App";
import { clearAccountData } from "@/lib/account";
import { queryClient } from "@/lib/queries/query-client";
import { startSession, useSessionStore } from "@/lib/state/session-store";
import { selectTeam } from "@/lib/state/team-store";
import { createMemoryApi } from "./memory-api";
import { buildShift, SESSION, TEAM } from "./records";
import { configureTestServices } from "./services";

// Testing Library advances fake timers inside `act`, so results do not depend on the machine's speed.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 3_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

const appStateListeners = new Set();

beforeEach(() => {
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  await act(clearAccountData);
  // A delayed cache write would otherwise reach the next test, which signs in as the same user.
  await act(() => jest.runOnlyPendingTimersAsync());
  await act(async () => onlineManager.setOnline(true));
});

export function setAppState(state) {
  AppState.currentState = state;
  return act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Waits until no query is fetching and the results are rendered. */
export async function waitForIdleQueries() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** One of the user's shifts that starts today, between two wall-clock times in the team's zone. */
export function buildShiftToday(start, end) {
  const { date } = toWallTime(new Date(), TEAM.timezone);
  const interval = resolveWallInterval({ date, start, end }, TEAM.timezone);
  return buildShift({ start: interval.start, end: interval.end });
}

/** Launches the whole app with a stored session and waits for the schedule. */
export async function renderApp({ shifts = [], ...overrides } = {}) {
  const services = configureTestServices({ api: createMemoryApi(shifts), ...overrides });
  await startSession(SESSION);
  selectTeam(TEAM.id);
  // As at a launch, the session is in storage but not yet in memory.
  useSessionStore.setState({ session: null });

  render(<App />);
  await screen.findByText("My shifts only");
  return services;
}
