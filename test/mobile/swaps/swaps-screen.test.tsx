import { randomUUID } from "node:crypto";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { openSwaps } from "@/navigation/actions";
import { buildRequest } from "../../support/request-records";
import { createMemoryApi } from "../support/memory-api";
import { MEMBERS, TEAM, USER } from "../support/records";
import { renderApp } from "../support/render-app";

async function renderSwapsScreen(overrides) {
  const request = buildRequest("swap", {
    id: randomUUID(),
    teamId: TEAM.id,
    shiftId: randomUUID(),
    targetShiftId: randomUUID(),
    requesterId: MEMBERS[1].userId,
    targetUserId: USER.id,
    ...overrides,
  });
  const api = createMemoryApi([]);
  const closedAt = new Date().toISOString();
  api.routes[`GET /teams/${TEAM.id}/swaps`] = () => [request];
  api.routes[`POST /swaps/${request.id}/accept`] = () =>
    Object.assign(request, { status: "accepted", closedAt, completedAt: closedAt });
  await renderApp({ api });
  await act(async () => openSwaps({ tab: "mine" }));
}

test("accepting a swap moves it to the history after a confirmation", async () => {
  await renderSwapsScreen({ expiresAt: "2099-01-01T00:00:00.000Z" });

  fireEvent.press(await screen.findByLabelText("Accept"));
  const confirmButton = await screen.findByLabelText("Swap shifts");
  await act(async () => fireEvent.press(confirmButton));

  expect(await screen.findByText("Jonas swapped with you")).toBeOnTheScreen();
});

test("a cached request that is past its expiry cannot be accepted", async () => {
  await renderSwapsScreen({ expiresAt: "2020-01-01T00:00:00.000Z" });

  await screen.findByText("Expired");
  expect(screen.queryByLabelText("Accept")).toBeNull();
});
