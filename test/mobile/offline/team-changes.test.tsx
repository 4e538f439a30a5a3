import { resolveWallInterval, toWallInterval } from "@rotapin/core/time/zones";
import { act, screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/lib/queries/query-client";
import { findListedShift } from "@/lib/queries/shift-cache";
import { TEAM } from "../support/records";
import { buildShiftToday, renderApp, waitForIdleQueries } from "../support/render-app";

const NEW_TIME_ZONE = "Europe/Berlin";
const shift = buildShiftToday("09:00", "17:00");
const { start, end } = resolveWallInterval(toWallInterval(shift, TEAM.timezone), NEW_TIME_ZONE);
const movedShift = { ...shift, start, end, version: 2 };
let api, chat;

const refetchAll = () => act(() => queryClient.invalidateQueries());

beforeEach(async () => {
  ({ api, chat } = await renderApp({ shifts: [shift] }));
  await screen.findByTestId("shift-card");
  await waitForIdleQueries();
});

describe("after a time zone change", () => {
  beforeEach(() => {
    api.shifts.set(shift.id, movedShift);
    api.routes["GET /teams"] = () => [{ ...TEAM, timezone: NEW_TIME_ZONE }];
  });

  test("a shift keeps its clock times", async () => {
    await refetchAll();
    await waitForIdleQueries();
    expect(await screen.findByTestId("shift-card")).toHaveTextContent(/9:00 AM – 5:00 PM/);
  });

  test("fetched shifts are not shown in the old zone if the team list fails", async () => {
    delete api.routes["GET /teams"];
    await refetchAll();
    await screen.findByText(/Couldn't refresh/);
    expect(screen.getByTestId("shift-card")).toHaveTextContent(/9:00 AM – 5:00 PM/);
  });

  test("cached shifts are not kept for the new zone if the shift lists fail", async () => {
    delete api.routes["GET /me/shifts"];
    delete api.routes[`GET /teams/${TEAM.id}/shifts`];
    await refetchAll();
    expect(findListedShift(queryClient, shift.id)).toBeUndefined();
  });

  test("an event's shifts are not shown in the old zone if every refetch fails", async () => {
    api.fault = "dropRequest";
    await act(async () => {
      chat.emitEvent({ type: "team.changed", timezone: NEW_TIME_ZONE });
      chat.emitEvent({ type: "shifts.changed", shifts: [movedShift] });
    });
    await screen.findAllByText(/You're offline/);
    await waitForIdleQueries();
    expect(screen.queryAllByText(/8:00 AM – 4:00 PM/)).toHaveLength(0);
  });
});

test("a team that leaves the list takes its shifts out of the cache", async () => {
  api.routes["GET /teams"] = () => [];
  api.shifts.clear();
  await act(() => queryClient.invalidateQueries({ queryKey: ["teams"] }));
  await waitFor(() => expect(screen.queryByTestId("shift-card")).not.toBeOnTheScreen());
  expect(findListedShift(queryClient, shift.id)).toBeUndefined();
});
