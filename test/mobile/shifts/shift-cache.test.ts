import { getDaysInterval } from "@rotapin/core/time/zones";
import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { getMembersKey, getShiftKey, getShiftListKey } from "@/lib/queries/keys";
import { applyShiftsToCache, removeTeamData } from "@/lib/queries/shift-cache";
import { buildShift, MEMBERS, TEAM, USER } from "../support/records";

const getWeekKey = (weekStart) =>
  getShiftListKey({ teamId: TEAM.id, interval: getDaysInterval(weekStart, 7, TEAM.timezone) });

const shift = buildShift({ version: 2 });
const WEEK_KEY = getWeekKey("2027-03-08");
const NEXT_WEEK_KEY = getWeekKey("2027-03-15");
const OWN_KEY = getShiftListKey({ assigneeId: USER.id });

function createCache() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(WEEK_KEY, [shift], { updatedAt: 1000 });
  queryClient.setQueryData(NEXT_WEEK_KEY, []);
  queryClient.setQueryData(OWN_KEY, [shift]);
  queryClient.setQueryData(getShiftKey(shift.id), shift);
  queryClient.setQueryData(getMembersKey(TEAM.id), MEMBERS);
  return queryClient;
}

test("a shift moved to another week changes lists", () => {
  const queryClient = createCache();
  const moved = {
    ...shift,
    version: 3,
    start: "2027-03-16T09:00:00.000Z",
    end: "2027-03-16T17:00:00.000Z",
  };

  applyShiftsToCache(queryClient, [moved]);

  expect(queryClient.getQueryData(WEEK_KEY)).toEqual([]);
  expect(queryClient.getQueryData(NEXT_WEEK_KEY)).toEqual([moved]);
});

test("a reassigned shift leaves my own list", () => {
  const queryClient = createCache();

  applyShiftsToCache(queryClient, [{ ...shift, version: 3, assigneeId: MEMBERS[1].userId }]);

  expect(queryClient.getQueryData(OWN_KEY)).toEqual([]);
});

test("a deleted shift leaves the lists and stays readable by id", () => {
  const queryClient = createCache();
  const deleted = { ...shift, version: 3, deletedAt: shift.updatedAt };

  applyShiftsToCache(queryClient, [deleted]);

  expect(queryClient.getQueryData(WEEK_KEY)).toEqual([]);
  expect(queryClient.getQueryData(getShiftKey(shift.id))).toEqual(deleted);
});

test("an older version is ignored", () => {
  const queryClient = createCache();

  applyShiftsToCache(queryClient, [{ ...shift, version: 1, notes: "Old" }]);

  expect(queryClient.getQueryData(WEEK_KEY)).toEqual([shift]);
});

test("a merge does not advance the list's Last updated time", () => {
  const queryClient = createCache();

  applyShiftsToCache(queryClient, [{ ...shift, version: 3 }]);

  expect(queryClient.getQueryState(WEEK_KEY).dataUpdatedAt).toBe(1000);
});

test("a response that was in flight during a change does not undo it", async () => {
  const queryClient = createCache();
  const changed = { ...shift, version: 3, notes: "New" };
  const queryFn = jest.fn().mockResolvedValueOnce([shift]).mockResolvedValue([changed]);
  new QueryObserver(queryClient, { queryKey: WEEK_KEY, queryFn }).subscribe(() => {});

  applyShiftsToCache(queryClient, [changed]);

  await waitFor(() => expect(queryFn).toHaveBeenCalledTimes(2));
  expect(queryClient.getQueryData(WEEK_KEY)).toEqual([changed]);
});

test("removing a team leaves none of its data", () => {
  const queryClient = createCache();

  removeTeamData(queryClient, TEAM.id);

  expect(queryClient.getQueriesData({})).toEqual([[OWN_KEY, []]]);
});
