import { describe, expect, test } from "vitest";
import { buildInterval, getTeamDate } from "../../support/factories";
import {
  createSwapFixture,
  requestCover,
  requestSwap,
  sendAction,
} from "../../support/swap-factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
const createFixture = () => createSwapFixture(server, { requireApproval: true });

describe("cancellation", () => {
  test("an edit cancels a request that awaits approval", async () => {
    const { admin, jonas, sana, jonasShift, getRequest } = await createFixture();
    const request = await requestCover(jonas, jonasShift);
    await sendAction(sana, request, "offer");
    await admin.patch(`/shifts/${jonasShift.id}`, { version: 1, roleLabel: "Floor" });
    expect(await getRequest(request)).toMatchObject({
      status: "cancelled",
      cancelReason: "shiftEdited",
      closedAt: expect.any(String),
      shift: { roleLabel: "Bar" },
    });
  });

  test("deleting the target shift cancels a swap", async () => {
    const { jonas, priya, jonasShift, priyaShift, getRequest } = await createFixture();
    const request = await requestSwap(jonas, jonasShift, priyaShift);
    await priya.delete(`/shifts/${priyaShift.id}?version=1`);
    expect((await getRequest(request)).cancelReason).toBe("shiftDeleted");
  });

  test("a save that changes nothing keeps the request", async () => {
    const { jonas, jonasShift, getRequest } = await createFixture();
    const request = await requestCover(jonas, jonasShift);
    await jonas.patch(`/shifts/${jonasShift.id}`, { version: 1, roleLabel: "Bar" });
    expect((await getRequest(request)).status).toBe("open");
  });

  test("removing the target user cancels a swap", async () => {
    const { team, admin, jonas, priya, jonasShift, priyaShift, getRequest } = await createFixture();
    const request = await requestSwap(jonas, jonasShift, priyaShift);
    await admin.delete(`/teams/${team.id}/members/${priya.id}`);
    expect((await getRequest(request)).cancelReason).toBe("memberLeft");
  });

  test("leaving cancels the member's request and erases its note", async () => {
    const { team, jonas, jonasShift, getRequest } = await createFixture();
    const request = await requestCover(jonas, jonasShift, { note: "Hospital appointment" });
    await jonas.delete(`/teams/${team.id}/members/${jonas.id}`);
    expect(await getRequest(request)).toMatchObject({ status: "cancelled", note: null });
  });

  test("removing the taker withdraws their offer", async () => {
    const { team, admin, jonas, sana, jonasShift, getRequest } = await createFixture();
    const request = await requestCover(jonas, jonasShift);
    await sendAction(sana, request, "offer");
    await admin.delete(`/teams/${team.id}/members/${sana.id}`);
    expect(await getRequest(request)).toMatchObject({ status: "open", takerId: null });
  });
});

describe("expiry", () => {
  test("a swap reads as expired once its earlier shift starts", async () => {
    const { priya, jonasShift, priyaShift, getRequest } = await createFixture();
    const request = await requestSwap(priya, priyaShift, jonasShift);
    server.clock.set(jonasShift.start);
    expect(await getRequest(request)).toMatchObject({
      status: "expired",
      closedAt: jonasShift.start,
    });
  });

  test("approval is refused once the shift starts", async () => {
    const { admin, jonas, sana, jonasShift } = await createFixture();
    const request = await requestCover(jonas, jonasShift);
    await sendAction(sana, request, "offer");
    server.clock.set(jonasShift.start);
    expect((await sendAction(admin, request, "approve")).status).toBe(409);
  });

  test("an expired swap frees its later shift", async () => {
    const { priya, jonasShift, priyaShift } = await createFixture();
    await requestSwap(priya, priyaShift, jonasShift);
    server.clock.set(jonasShift.start);
    expect((await requestCover(priya, priyaShift)).status).toBe("open");
  });

  test("postponing a started shift does not reopen its request", async () => {
    const { team, jonas, jonasShift, getRequest } = await createFixture();
    const request = await requestCover(jonas, jonasShift);
    server.clock.set(jonasShift.start);
    const interval = buildInterval(team, getTeamDate(team, 4), "09:00", "17:00");
    await jonas.patch(`/shifts/${jonasShift.id}`, { version: 1, ...interval });
    expect((await getRequest(request)).status).toBe("expired");
  });

  test("the job closes only the requests that are overdue", async () => {
    const { team, jonas, priya, jonasShift, priyaShift } = await createFixture();
    await requestCover(jonas, jonasShift);
    await requestCover(priya, priyaShift);
    server.clock.set(jonasShift.end);
    await server.runJob("expireSwapRequests");
    const records = await server.db.swapRequest.findMany({
      where: { teamId: team.id },
      orderBy: { expiresAt: "asc" },
    });
    expect(records).toMatchObject([
      { status: "expired", closedAt: new Date(jonasShift.start) },
      { status: "open", closedAt: null },
    ]);
  });
});
