import { MAX_REQUEST_HISTORY_COUNT } from "@rotapin/core/swaps/limits";
import { expect, test } from "vitest";
import {
  copyRequest,
  createSwapFixture,
  requestCover,
  sendAction,
} from "../../support/swap-factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
const listRequests = (user, team) => user.get(`/teams/${team.id}/swaps`);

test("every member sees an unfinished request", async () => {
  const { team, jonas, sana, jonasShift } = await createSwapFixture(server);
  const request = await requestCover(jonas, jonasShift);
  expect(await listRequests(sana, team)).toEqual([request]);
});

test("an approved request is listed only for its parties and admins", async () => {
  const fixture = await createSwapFixture(server, { requireApproval: true });
  const { team, admin, jonas, priya, sana, jonasShift } = fixture;
  const request = await requestCover(jonas, jonasShift);
  await sendAction(sana, request, "offer");
  await sendAction(admin, request, "approve");
  const lists = await Promise.all(
    [jonas, sana, admin, priya].map((user) => listRequests(user, team)),
  );
  expect(lists.map(({ length }) => length)).toEqual([1, 1, 1, 0]);
});

test("a long history is truncated without hiding unfinished requests", async () => {
  const { team, jonas, priya, jonasShift, priyaShift } = await createSwapFixture(server);
  const openRequest = await requestCover(priya, priyaShift);
  const cancelledRequest = await requestCover(jonas, jonasShift);
  await sendAction(jonas, cancelledRequest, "cancel");
  await copyRequest(server, cancelledRequest, 1000);
  const requests = await listRequests(jonas, team);
  expect(requests).toHaveLength(MAX_REQUEST_HISTORY_COUNT + 1);
  expect(requests[0]).toEqual(openRequest);
});
