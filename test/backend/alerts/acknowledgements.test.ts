import { DAY_MS, HOUR_MS } from "@rotapin/core/time/intervals";
import { beforeEach, describe, expect, test } from "vitest";
import { createShift } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";
import { createCafe, deleteShift, editShift, moveShift, NEXT_WEEK, TOMORROW } from "./support";

const server = setUpTestServer();
let team, admin, theo, priya, shift;

beforeEach(async () => {
  ({ team, admin, theo, priya } = await createCafe(server));
  shift = await moveShift(admin, await createShift(theo, team, { date: TOMORROW }), 1);
});

const listUnconfirmed = () => admin.get(`/teams/${team.id}/unconfirmed-changes`);
const listUnconfirmedNames = async () =>
  (await listUnconfirmed()).map(({ displayName }) => displayName).sort();
const nudgeMembers = (...users) =>
  admin.request("POST", `/teams/${team.id}/nudges`, { userIds: users.map(({ id }) => id) });

async function confirmChange(user, historyIndex = 0) {
  const history = await user.get(`/shifts/${shift.id}/changes`);
  const changeId = history[historyIndex].id;
  await user.post(`/teams/${team.id}/acknowledgements`, { changeIds: [changeId] });
  return changeId;
}

describe("confirming", () => {
  test("records who confirmed and when", async () => {
    const changeId = await confirmChange(theo);
    expect(await priya.get(`/shifts/${shift.id}/acknowledgements`)).toEqual([
      {
        changeId,
        userId: theo.id,
        displayName: "Theo Brask",
        acknowledgedAt: expect.stringMatching(/^2027-03-08T12:/),
      },
    ]);
  });

  test("twice keeps the first time", async () => {
    await confirmChange(theo);
    const expected = await theo.get(`/shifts/${shift.id}/acknowledgements`);
    server.clock.advance(HOUR_MS);
    await confirmChange(theo);
    expect(await theo.get(`/shifts/${shift.id}/acknowledgements`)).toEqual(expected);
  });

  test("shows on the alert", async () => {
    const [{ unconfirmedChangeIds }] = await theo.get("/alerts");
    expect(unconfirmedChangeIds).toEqual([await confirmChange(theo)]);
    expect(await theo.get("/alerts")).toMatchObject([{ unconfirmedChangeIds: [] }]);
  });

  test("the newest change confirms the earlier ones", async () => {
    await moveShift(admin, shift, 1);
    await confirmChange(theo);
    expect(await listUnconfirmedNames()).toEqual([]);
  });

  test("an earlier change leaves the newest unconfirmed", async () => {
    await moveShift(admin, shift, 1);
    await confirmChange(theo, 1);
    expect(await listUnconfirmedNames()).toEqual(["Theo Brask"]);
  });

  test("for someone else has no effect", async () => {
    await confirmChange(admin);
    expect(await listUnconfirmedNames()).toEqual(["Theo Brask"]);
  });

  test("is implied by editing the changed shift", async () => {
    await editShift(theo, shift, { notes: "Bring keys" });
    expect(await listUnconfirmedNames()).toEqual([]);
  });
});

describe("the admins' list", () => {
  test("shows the net change to each shift", async () => {
    const { start } = await moveShift(admin, shift, 2);
    expect(await listUnconfirmed()).toMatchObject([
      {
        userId: theo.id,
        shiftCount: 1,
        changes: [{ before: { start: "2027-03-09T09:00:00.000Z" }, after: { start } }],
      },
    ]);
  });

  test("includes both sides of a reassignment", async () => {
    await confirmChange(theo);
    await editShift(admin, shift, { assigneeId: priya.id });
    expect(await listUnconfirmedNames()).toEqual(["Priya Nandal", "Theo Brask"]);
  });

  test("includes a deleted shift", async () => {
    await confirmChange(theo);
    await deleteShift(admin, shift);
    expect(await listUnconfirmed()).toMatchObject([{ changes: [{ after: null }] }]);
  });

  test.each([
    [TOMORROW, ["Priya Nandal", "Theo Brask"]],
    [NEXT_WEEK, ["Theo Brask"]],
  ])("includes a new shift only at short notice: %s", async (date, expectedNames) => {
    await createShift(admin, team, { assignee: priya, date });
    expect(await listUnconfirmedNames()).toEqual(expectedNames);
  });

  test.each([
    ["the shift is over", () => server.clock.advance(2 * DAY_MS)],
    ["the member is removed", () => admin.delete(`/teams/${team.id}/members/${theo.id}`)],
  ])("is empty once %s", async (_name, applyChange) => {
    await applyChange();
    expect(await listUnconfirmed()).toEqual([]);
  });
});

describe("a nudge", () => {
  test("repeats the net change", async () => {
    await moveShift(admin, shift, 2);
    await nudgeMembers(theo);
    expect((await theo.get("/alerts"))[0]).toMatchObject({
      title: "Please confirm a change to your shift",
      body: "Your shift starts 3 h later. Now Tue 9 Mar, 12:00 – 20:00. Was Tue 9 Mar, 09:00 – 17:00.",
      shiftId: shift.id,
    });
  });

  test("is limited to one an hour for each person", async () => {
    const responses = await Promise.all([nudgeMembers(theo), nudgeMembers(theo)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 429]);
    server.clock.advance(HOUR_MS);
    expect((await nudgeMembers(theo)).status).toBe(200);
  });

  test("to several people skips those who were just nudged", async () => {
    await createShift(admin, team, { assignee: priya, date: TOMORROW });
    await nudgeMembers(theo);
    expect((await nudgeMembers(theo, priya)).data).toEqual({ userIds: [priya.id] });
  });

  test("is refused if nothing is left to confirm", async () => {
    expect((await nudgeMembers(priya)).error.code).toBe("NOTHING_TO_CONFIRM");
  });
});
