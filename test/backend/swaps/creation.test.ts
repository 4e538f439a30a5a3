import { REQUEST_RATE_LIMIT } from "@rotapin/backend/lib/swaps/rate-limit";
import { swapRequestSchema } from "@rotapin/core/schemas/swaps";
import { MAX_UNFINISHED_REQUESTS_PER_TEAM } from "@rotapin/core/swaps/limits";
import { describe, expect, test } from "vitest";
import { buildInterval, createShift, createTeam, getTeamDate } from "../../support/factories";
import {
  copyRequest,
  createSwapFixture,
  requestCover,
  requestSwap,
  sendAction,
} from "../../support/swap-factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();

const postRequest = (user, type, shift, fields?) =>
  user.request("POST", "/swaps", { type, shiftId: shift.id, ...fields });

test("a swap is addressed to the assignee of the target shift", async () => {
  const { jonas, priya, jonasShift, priyaShift } = await createSwapFixture(server);
  const request = swapRequestSchema.parse(await requestSwap(jonas, jonasShift, priyaShift));
  expect(request).toMatchObject({ status: "open", requesterId: jonas.id, targetUserId: priya.id });
});

describe("one unfinished request per shift", () => {
  test("refuses a second request on the same shift", async () => {
    const { jonas, jonasShift } = await createSwapFixture(server);
    await requestCover(jonas, jonasShift);
    const response = await postRequest(jonas, "cover", jonasShift);
    expect(response).toMatchObject({ status: 409, error: { code: "REQUEST_EXISTS" } });
  });

  test("refuses a request on the target shift of a swap", async () => {
    const { jonas, priya, jonasShift, priyaShift } = await createSwapFixture(server);
    await requestSwap(jonas, jonasShift, priyaShift);
    expect((await postRequest(priya, "cover", priyaShift)).status).toBe(409);
  });

  test("refuses a swap whose target shift has a request", async () => {
    const { jonas, priya, jonasShift, priyaShift } = await createSwapFixture(server);
    await requestCover(priya, priyaShift);
    const response = await postRequest(jonas, "swap", jonasShift, { targetShiftId: priyaShift.id });
    expect(response.status).toBe(409);
  });

  test("allows a new request after a cancellation", async () => {
    const { jonas, jonasShift } = await createSwapFixture(server);
    await sendAction(jonas, await requestCover(jonas, jonasShift), "cancel");
    expect((await postRequest(jonas, "cover", jonasShift)).status).toBe(200);
  });
});

describe("refusals", () => {
  test("403 for someone else's shift, even from an admin", async () => {
    const { admin, jonasShift } = await createSwapFixture(server);
    expect((await postRequest(admin, "cover", jonasShift)).status).toBe(403);
  });

  test("403 for an open shift from a member", async () => {
    const { team, admin, jonas } = await createSwapFixture(server);
    const shift = await createShift(admin, team, { assignee: null });
    expect((await postRequest(jonas, "openShift", shift)).status).toBe(403);
  });

  test("409 for an open shift that has an assignee", async () => {
    const { admin, jonasShift } = await createSwapFixture(server);
    expect((await postRequest(admin, "openShift", jonasShift)).status).toBe(409);
  });

  test("409 for a shift that has started", async () => {
    const { jonas, jonasShift } = await createSwapFixture(server);
    server.clock.set(jonasShift.start);
    const { status, error } = await postRequest(jonas, "cover", jonasShift);
    expect([status, error.message]).toEqual([409, "This shift has already started"]);
  });

  test("409 for a deleted target shift", async () => {
    const { jonas, priya, jonasShift, priyaShift } = await createSwapFixture(server);
    await priya.delete(`/shifts/${priyaShift.id}?version=1`);
    const response = await postRequest(jonas, "swap", jonasShift, { targetShiftId: priyaShift.id });
    expect(response).toMatchObject({ status: 409, error: { message: "This shift was deleted" } });
  });

  test("409 for a target shift that changed since the requester saw it", async () => {
    const { jonas, priya, jonasShift, priyaShift } = await createSwapFixture(server);
    await priya.patch(`/shifts/${priyaShift.id}`, { version: 1, roleLabel: "Kitchen" });
    const fields = { targetShiftId: priyaShift.id, targetShiftVersion: 1 };
    const response = await postRequest(jonas, "swap", jonasShift, fields);
    expect(response.error.code).toBe("VERSION_CONFLICT");
  });

  test("400 for a swap with the requester's own shift", async () => {
    const { jonas, jonasShift } = await createSwapFixture(server);
    const response = await postRequest(jonas, "swap", jonasShift, { targetShiftId: jonasShift.id });
    expect(response.status).toBe(400);
  });

  test("404 for a target shift in another team", async () => {
    const { jonas, jonasShift } = await createSwapFixture(server);
    const other = await createTeam(server);
    const { id } = await createShift(other.admin, other.team);
    expect((await postRequest(jonas, "swap", jonasShift, { targetShiftId: id })).status).toBe(404);
  });

  test("400 for cover of the middle of a shift", async () => {
    const { team, jonas, jonasShift } = await createSwapFixture(server);
    const part = buildInterval(team, getTeamDate(team, 1), "11:00", "13:00");
    expect((await postRequest(jonas, "cover", jonasShift, { part })).status).toBe(400);
  });

  test("409 once the team is at its limit of unfinished requests", async () => {
    const { jonas, priya, jonasShift, priyaShift } = await createSwapFixture(server);
    const request = await requestCover(priya, priyaShift);
    await copyRequest(server, request, MAX_UNFINISHED_REQUESTS_PER_TEAM - 1);
    expect((await postRequest(jonas, "cover", jonasShift)).error.code).toBe("TOO_MANY_REQUESTS");
  });

  test("429 past the hourly limit", async () => {
    const { jonas, jonasShift } = await createSwapFixture(server);
    for (let count = 0; count < REQUEST_RATE_LIMIT.maxCount; count++) {
      await server.context.rateLimiter.consume(REQUEST_RATE_LIMIT, jonas.id);
    }
    expect((await postRequest(jonas, "cover", jonasShift)).status).toBe(429);
  });
});
