import { describe, expect, test } from "vitest";
import { buildInterval, createShift, getTeamDate, listShifts } from "../../support/factories";
import {
  createSwapFixture,
  offerOpenShift,
  requestCover,
  requestSwap,
  sendAction,
} from "../../support/swap-factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();

/** Sana has offered to cover Jonas's shift, and approval is due. */
async function createPendingCover() {
  const fixture = await createSwapFixture(server, { requireApproval: true });
  const request = await requestCover(fixture.jonas, fixture.jonasShift);
  await sendAction(fixture.sana, request, "offer");
  return { ...fixture, request };
}

describe("without approval", () => {
  test("a cover completes on offer and stays offered", async () => {
    const { jonas, sana, jonasShift, getAssigneeId } = await createSwapFixture(server);
    const { data } = await sendAction(sana, await requestCover(jonas, jonasShift), "offer");
    expect(data).toMatchObject({ status: "offered", completedAt: expect.any(String) });
    expect(await getAssigneeId(jonasShift)).toBe(sana.id);
  });

  test("a swap completes on acceptance and stays accepted", async () => {
    const { jonas, priya, jonasShift, priyaShift, getAssigneeId } = await createSwapFixture(server);
    const request = await requestSwap(jonas, jonasShift, priyaShift);
    const { data } = await sendAction(priya, request, "accept");
    expect(data).toMatchObject({ status: "accepted", completedAt: expect.any(String) });
    expect(await getAssigneeId(jonasShift)).toBe(priya.id);
    expect(await getAssigneeId(priyaShift)).toBe(jonas.id);
  });

  test("a declined swap is rejected and records who declined", async () => {
    const { jonas, priya, jonasShift, priyaShift } = await createSwapFixture(server);
    const request = await requestSwap(jonas, jonasShift, priyaShift);
    const { data } = await sendAction(priya, request, "decline");
    expect(data).toMatchObject({ status: "rejected", closedById: priya.id, completedAt: null });
  });

  test("a completed request cannot be cancelled", async () => {
    const { jonas, sana, jonasShift } = await createSwapFixture(server);
    const request = await requestCover(jonas, jonasShift);
    await sendAction(sana, request, "offer");
    expect((await sendAction(jonas, request, "cancel")).status).toBe(409);
  });
});

describe("with approval", () => {
  test("an offer leaves the shift with its owner", async () => {
    const { jonas, jonasShift, request, getRequest, getAssigneeId } = await createPendingCover();
    expect(await getRequest(request)).toMatchObject({ status: "offered", closedAt: null });
    expect(await getAssigneeId(jonasShift)).toBe(jonas.id);
  });

  test("approval reassigns the shift, with the admin in its history", async () => {
    const { admin, sana, jonasShift, request } = await createPendingCover();
    expect((await sendAction(admin, request, "approve")).data.status).toBe("approved");
    const [change] = await admin.get(`/shifts/${jonasShift.id}/changes`);
    expect(change).toMatchObject({
      kind: "reassigned",
      cause: "cover",
      actorId: admin.id,
      after: { assigneeId: sana.id },
    });
  });

  test("a member cannot approve", async () => {
    const { jonas, request } = await createPendingCover();
    expect((await sendAction(jonas, request, "approve")).status).toBe(403);
  });

  test("rejection leaves the shift with its owner", async () => {
    const { admin, jonas, jonasShift, request, getAssigneeId } = await createPendingCover();
    expect((await sendAction(admin, request, "reject")).data.status).toBe("rejected");
    expect(await getAssigneeId(jonasShift)).toBe(jonas.id);
  });

  test("a withdrawn offer reopens the request", async () => {
    const { sana, request } = await createPendingCover();
    const { data } = await sendAction(sana, request, "withdraw");
    expect(data).toMatchObject({ status: "open", takerId: null, takerName: null });
  });

  test("approval of a replaced offer is refused", async () => {
    const { admin, priya, sana, request } = await createPendingCover();
    await sendAction(sana, request, "withdraw");
    await sendAction(priya, request, "offer");
    expect((await sendAction(admin, request, `approve?takerId=${sana.id}`)).status).toBe(409);
  });

  test("a pending request stays pending when approval is turned off", async () => {
    const { team, admin, request, getRequest } = await createPendingCover();
    await admin.patch(`/teams/${team.id}`, { requireApproval: false });
    expect(await getRequest(request)).toMatchObject({ status: "offered", completedAt: null });
    expect((await sendAction(admin, request, "approve")).data.status).toBe("approved");
  });

  test("an admin may approve their own swap, and the request records it", async () => {
    const { team, admin, priya, priyaShift, getAssigneeId } = await createPendingCover();
    const request = await requestSwap(admin, await createShift(admin, team), priyaShift);
    await sendAction(priya, request, "accept");
    const { data } = await sendAction(admin, request, "approve");
    expect(data).toMatchObject({ requesterId: admin.id, closedByName: admin.displayName });
    expect(await getAssigneeId(priyaShift)).toBe(admin.id);
  });

  test("an open shift stays unassigned until approved", async () => {
    const { team, admin, priya, getAssigneeId } = await createPendingCover();
    const shift = await createShift(admin, team, { assignee: null });
    const request = await offerOpenShift(admin, shift);
    await sendAction(priya, request, "offer");
    expect(await getAssigneeId(shift)).toBeNull();
    await sendAction(admin, request, "approve");
    expect(await getAssigneeId(shift)).toBe(priya.id);
  });
});

test.each([
  { covered: ["21:00", "01:00"], kept: ["13:00", "21:00"] },
  { covered: ["13:00", "16:30"], kept: ["16:30", "01:00"] },
])("covering $covered of 13:00–01:00 leaves the owner $kept", async ({ covered, kept }) => {
  const { team, jonas, sana } = await createSwapFixture(server);
  const date = getTeamDate(team, 5);
  const details = { roleLabel: "Bar", notes: "Stock take" };
  const shift = await createShift(jonas, team, { date, start: "13:00", end: "01:00", ...details });
  const part = buildInterval(team, date, ...covered);
  await sendAction(sana, await requestCover(jonas, shift, { part }), "offer");

  const shifts = await listShifts(jonas, team, date);
  expect(shifts.filter(({ id }) => id === shift.id)).toMatchObject([
    { assigneeId: jonas.id, ...buildInterval(team, date, ...kept) },
  ]);
  expect(shifts.filter(({ id }) => id !== shift.id)).toMatchObject([
    { assigneeId: sana.id, ...part, ...details },
  ]);
});
