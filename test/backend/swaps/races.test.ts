import { expect, test } from "vitest";
import { createShift, createTeam, getTeamDate } from "../../support/factories";
import {
  createSwapFixture,
  requestCover,
  requestSwap,
  sendAction,
} from "../../support/swap-factories";
import { setUpSecondServer } from "../../support/second-server";
import { setUpTestServer } from "../../support/test-server";

const ROUND_COUNT = 8;
const server = setUpTestServer();
const getSecondClient = setUpSecondServer(server);

/** Runs both operations concurrently. `round` alternates which one starts first. */
async function raceOperations(round, first, second) {
  if (round % 2 === 0) return Promise.all([first(), second()]);
  return (await Promise.all([second(), first()])).reverse();
}

test.each([false, true])(
  "20 simultaneous offers have one winner (approval: %s)",
  async (requireApproval) => {
    const memberNames = Array.from({ length: 20 }, (_, index) => `Member ${index}`);
    const { team, admin, members } = await createTeam(server, { memberNames, requireApproval });
    const shift = await createShift(admin, team);
    const request = await requestCover(admin, shift);

    const responses = await Promise.all(
      members.map((member, index) =>
        sendAction(index % 2 === 0 ? member : getSecondClient(member), request, "offer"),
      ),
    );
    const statuses = responses.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([200, ...Array(19).fill(409)]);
    if (requireApproval) await sendAction(admin, request, "approve");
    const winner = members[statuses.indexOf(200)];
    expect(await admin.get(`/shifts/${shift.id}`)).toMatchObject({
      assigneeId: winner.id,
      version: 2,
    });
  },
);

test("of an approval and an edit, exactly one takes effect", async () => {
  const fixture = await createSwapFixture(server, { requireApproval: true });
  const { team, admin, jonas, priya, getRequest, getAssigneeId } = fixture;
  for (let round = 0; round < ROUND_COUNT; round++) {
    const shift = await createShift(jonas, team);
    const targetShift = await createShift(priya, team);
    const request = await requestSwap(jonas, shift, targetShift);
    await sendAction(priya, request, "accept");

    const [approval, edit] = await raceOperations(
      round,
      () => sendAction(admin, request, "approve"),
      () =>
        getSecondClient(admin).request("PATCH", `/shifts/${targetShift.id}`, {
          version: 1,
          roleLabel: "Floor",
        }),
    );
    expect([
      [200, 409, "approved", priya.id, jonas.id],
      [409, 200, "cancelled", jonas.id, priya.id],
    ]).toContainEqual([
      approval.status,
      edit.status,
      (await getRequest(request)).status,
      await getAssigneeId(shift),
      await getAssigneeId(targetShift),
    ]);
  }
});

test("of two crossing swaps, exactly one is created", async () => {
  const { team, jonas, priya } = await createSwapFixture(server);
  const postSwap = (user, shift, targetShift) =>
    user.request("POST", "/swaps", {
      type: "swap",
      shiftId: shift.id,
      targetShiftId: targetShift.id,
    });
  for (let round = 0; round < ROUND_COUNT; round++) {
    const jonasShift = await createShift(jonas, team);
    const priyaShift = await createShift(priya, team, { date: getTeamDate(team, 2) });
    const responses = await raceOperations(
      round,
      () => postSwap(jonas, jonasShift, priyaShift),
      () => postSwap(getSecondClient(priya), priyaShift, jonasShift),
    );
    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  }
});

test.each([0, 1])(
  "an offer during removal leaves no shift with the removed member (%i)",
  async (round) => {
    const { team, admin, jonas, sana, jonasShift, getAssigneeId } = await createSwapFixture(server);
    const request = await requestCover(jonas, jonasShift);
    const [offer] = await raceOperations(
      round,
      () => sendAction(getSecondClient(sana), request, "offer"),
      () => admin.delete(`/teams/${team.id}/members/${sana.id}`),
    );
    expect([
      [200, null],
      [403, jonas.id],
    ]).toContainEqual([offer.status, await getAssigneeId(jonasShift)]);
  },
);
