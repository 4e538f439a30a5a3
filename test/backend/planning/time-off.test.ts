import { timeOffSchema } from "@rotapin/core/schemas/planning";
import { beforeEach, describe, expect, test } from "vitest";
import { createTeam, createUser, getTeamDate } from "../../support/factories";
import { createTimeOff } from "../../support/planning-factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
let team, admin, theo, priya;

beforeEach(async () => {
  const created = await createTeam(server, { memberNames: ["Theo Brask", "Priya Nandal"] });
  ({ team, admin } = created);
  [theo, priya] = created.members;
});

const listTimeOff = (user, query = "startDate=2000-01-01") =>
  user.get(`/teams/${team.id}/time-off?${query}`);
const sendAction = (user, { id }, action) => user.request("POST", `/time-off/${id}/${action}`);
const sendRequest = (user, [startOffset, endOffset], fields?) =>
  user.request("POST", `/teams/${team.id}/time-off`, {
    startDate: getTeamDate(team, startOffset),
    endDate: getTeamDate(team, endOffset),
    ...fields,
  });

describe("creating", () => {
  test("a member's request is pending", async () => {
    const { data } = await sendRequest(theo, [0, 2]);
    expect(timeOffSchema.parse(data)).toMatchObject({
      userName: "Theo Brask",
      status: "pending",
      startDate: getTeamDate(team),
      endDate: getTeamDate(team, 2),
    });
  });

  test("an admin records a member's past absence as approved", async () => {
    const { data } = await sendRequest(admin, [-2, -1], { userId: theo.id });
    expect(data).toMatchObject({ userId: theo.id, status: "approved" });
  });

  test("a member cannot request for someone else", async () => {
    expect((await sendRequest(theo, [1, 1], { userId: priya.id })).status).toBe(403);
  });

  test("an admin cannot add time off for an outsider", async () => {
    const outsider = await createUser(server);
    expect((await sendRequest(admin, [1, 1], { userId: outsider.id })).status).toBe(404);
  });

  test.each([
    ["a reversed range", [3, 2]],
    ["past days", [-3, -1]],
    ["more than 366 days", [1, 367]],
  ])("refuses %s", async (_, dayOffsets) => {
    expect((await sendRequest(theo, dayOffsets)).status).toBe(400);
  });

  test("refuses days that are already requested", async () => {
    await sendRequest(theo, [1, 3]);
    expect((await sendRequest(theo, [3, 5])).error.code).toBe("TIME_OFF_OVERLAP");
  });

  test("rejected days can be requested again", async () => {
    await sendAction(admin, (await sendRequest(theo, [1, 3])).data, "reject");
    expect((await sendRequest(theo, [1, 3])).status).toBe(200);
  });
});

describe("deciding", () => {
  test.each([
    ["approve", "approved"],
    ["reject", "rejected"],
    ["cancel", "cancelled"],
  ])("an admin can %s a request", async (action, status) => {
    await sendAction(admin, await createTimeOff(theo, team), action);
    expect(await listTimeOff(theo)).toMatchObject([{ status }]);
  });

  test("a member cannot approve their own request", async () => {
    expect((await sendAction(theo, await createTimeOff(theo, team), "approve")).status).toBe(403);
  });

  test("a member cancels their own approved time off", async () => {
    const timeOff = await createTimeOff(admin, team, { userId: theo.id });
    expect((await sendAction(theo, timeOff, "cancel")).data.status).toBe("cancelled");
  });

  test("a member cannot cancel a teammate's", async () => {
    expect((await sendAction(priya, await createTimeOff(theo, team), "cancel")).status).toBe(403);
  });

  test("only one of two simultaneous decisions succeeds", async () => {
    const timeOff = await createTimeOff(theo, team);
    const responses = await Promise.all(
      ["approve", "reject"].map((action) => sendAction(admin, timeOff, action)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe("listing", () => {
  test("teammates do not see a pending request", async () => {
    await createTimeOff(theo, team);
    expect(await listTimeOff(priya)).toEqual([]);
  });

  test("only the author and admins see the reason", async () => {
    await sendAction(admin, await createTimeOff(theo, team, { reason: "Surgery" }), "approve");
    const lists = await Promise.all([theo, admin, priya].map((user) => listTimeOff(user)));
    expect(lists.map(([{ reason }]) => reason)).toEqual(["Surgery", "Surgery", null]);
  });

  test.each([
    [[1, 4], 0],
    [[1, 5], 1],
    [[7, 9], 1],
    [[8, 9], 0],
  ])("days %j match %i entries on days 5 to 7", async ([startOffset, endOffset], entryCount) => {
    await sendRequest(theo, [5, 7]);
    const query = `startDate=${getTeamDate(team, startOffset)}&endDate=${getTeamDate(team, endOffset)}`;
    expect(await listTimeOff(admin, query)).toHaveLength(entryCount);
  });

  test("a removed member's entries are deleted", async () => {
    await createTimeOff(theo, team);
    await admin.delete(`/teams/${team.id}/members/${theo.id}`);
    expect(await listTimeOff(admin)).toEqual([]);
  });
});
