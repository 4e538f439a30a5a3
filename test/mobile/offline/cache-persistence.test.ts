import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { signIn } from "@/lib/account";
import { persistQueryCache } from "@/lib/offline/cache-persistence";
import { queryClient } from "@/lib/queries/query-client";
import { applyTeamToCache, getCachedTeams, teamsOptions } from "@/lib/queries/teams";
import { endSession, startSession } from "@/lib/state/session-store";
import { MEMBERS, SESSION, TEAM, USER } from "../support/records";
import { configureTestServices } from "../support/services";

const readStoredCache = () => AsyncStorage.getItem("rotapin.cache");
let api, stopPersisting;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ api } = configureTestServices());
  await startSession(SESSION);
  await queryClient.fetchQuery(teamsOptions);
  stopPersisting = persistQueryCache(USER.id);
});

afterEach(async () => {
  stopPersisting();
  await endSession();
  jest.useRealTimers();
});

test("a burst of changes is written once, after a delay", async () => {
  AsyncStorage.setItem.mockClear();
  await applyTeamToCache({ ...TEAM, name: "First name" });
  await applyTeamToCache({ ...TEAM, name: "Second name" });

  await jest.advanceTimersByTimeAsync(500);

  expect(AsyncStorage.setItem.mock.calls).toEqual([
    ["rotapin.cache", expect.stringContaining("Second name")],
  ]);
});

test("no write follows the deletion of the cache at sign-out", async () => {
  await applyTeamToCache(TEAM);
  await endSession();
  await jest.runAllTimersAsync();
  expect(await readStoredCache()).toBeNull();
});

test("a recent change is written when the app goes to the background", async () => {
  await applyTeamToCache({ ...TEAM, name: "First name" });
  await applyTeamToCache({ ...TEAM, name: "Second name" });
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  handleAppState("background");
  await jest.advanceTimersByTimeAsync(0);
  expect(await readStoredCache()).toContain("Second name");
});

test("a response that arrives after sign-out is not shown to the next user", async () => {
  await endSession();
  await applyTeamToCache(TEAM);
  const nextSession = { token: "next-token", user: { ...USER, id: MEMBERS[1].userId } };
  api.routes["POST /auth/verify"] = () => nextSession;
  await signIn("theo@example.com", "123456");
  expect(getCachedTeams()).toEqual([]);
});
