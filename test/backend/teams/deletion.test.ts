import { Client } from "pg";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { createShift, createTeam, getTeamDate } from "../../support/factories";
import { insertWeekShifts } from "../../support/planning-factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
let team, teamPath, admin, member;

beforeEach(async () => {
  const created = await createTeam(server, { memberNames: ["Theo Brask"] });
  ({ team, admin } = created);
  [member] = created.members;
  teamPath = `/teams/${team.id}`;
});

test("a team that has other members cannot be deleted", async () => {
  expect((await admin.request("DELETE", teamPath)).error.code).toBe("TEAM_NOT_EMPTY");
});

test("the purge deletes a team of several batches, and no other team's shifts", async () => {
  const otherShift = await createShift(admin, await admin.post("/teams", team));
  await insertWeekShifts(server, team, { weekStart: getTeamDate(team), shiftCount: 2500 });
  await member.post(`${teamPath}/leave`);
  await admin.delete(teamPath);

  await expect.poll(() => server.db.team.count({ where: { id: team.id } })).toBe(0);
  expect(await admin.get(`/shifts/${otherShift.id}`)).toEqual(otherShift);
});

describe("before the purge, a deleted team", () => {
  let lockHolder;

  beforeEach(async () => {
    await createShift(admin, team, { date: getTeamDate(team, 2) });
    await member.post(`${teamPath}/leave`);
    lockHolder = new Client(server.database.url);
    await lockHolder.connect();
    await lockHolder.query(`BEGIN; LOCK "Message"`);
    await admin.delete(teamPath);
  });

  afterEach(() => lockHolder.end());

  test.each(["/teams", "/alerts", "/me/reminders"])("is absent from %s", async (path) => {
    expect(await admin.get(path)).toEqual([]);
  });

  test("cannot be read", async () => {
    expect((await admin.request("GET", teamPath)).status).toBe(403);
  });

  test("cannot be joined", async () => {
    const { error } = await member.request("POST", "/teams/join", { code: team.joinCode });

    expect(error.code).toBe("UNKNOWN_JOIN_CODE");
  });
});
