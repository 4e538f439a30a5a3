import { teamSchema } from "@rotapin/core/schemas/teams";
import { beforeEach, describe, expect, test } from "vitest";
import {
  createShift,
  createTeam,
  createUser,
  getTeamDate,
  listShifts,
} from "../../support/factories";
import { setUpSecondServer } from "../../support/second-server";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
const getSecondClient = setUpSecondServer(server);
let team, teamPath, admin, member;

beforeEach(async () => {
  const created = await createTeam(server, { memberNames: ["Theo Brask"] });
  ({ team, admin } = created);
  [member] = created.members;
  teamPath = `/teams/${team.id}`;
});

const joinTeam = (user, code) => user.request("POST", "/teams/join", { code });
const getJoinCode = async () => (await admin.get(teamPath)).joinCode;
const setRole = (actor, user, role) =>
  actor.request("PATCH", `${teamPath}/members/${user.id}`, { role });

describe("joining", () => {
  test("accepts the code in lower case with spaces", async () => {
    const typedCode = ` ${team.joinCode.slice(0, 3)} ${team.joinCode.slice(3)}`.toLowerCase();
    const { data } = await joinTeam(await createUser(server), typedCode);
    expect(teamSchema.parse(data)).toMatchObject({ id: team.id, role: "member", memberCount: 3 });
  });

  test("keeps the role of someone who is already in the team", async () => {
    expect((await joinTeam(admin, team.joinCode)).data.role).toBe("admin");
  });

  test("rejects a code that was replaced", async () => {
    await admin.post(`${teamPath}/join-code`);
    const { error } = await joinTeam(await createUser(server), team.joinCode);
    expect(error.message).toBe("No team with this code");
  });

  test("limits wrong guesses", async () => {
    const user = await createUser(server);
    for (let index = 0; index < 10; index++) await joinTeam(user, "000000");
    expect((await joinTeam(user, team.joinCode)).status).toBe(429);
  });
});

describe("removal", () => {
  const removeMember = (query = "") => admin.delete(`${teamPath}/members/${member.id}${query}`);

  test("unassigns future shifts and keeps past ones", async () => {
    await createShift(member, team, { date: getTeamDate(team, -2) });
    await createShift(member, team);
    await removeMember();
    const shifts = await listShifts(admin, team);
    expect(shifts.map(({ assigneeName }) => assigneeName)).toEqual(["Theo Brask", null]);
  });

  test("replaces the join code by default", async () => {
    await removeMember();
    expect(await getJoinCode()).not.toBe(team.joinCode);
  });

  test("keeps the join code on request", async () => {
    await removeMember("?keepJoinCode=true");
    expect(await getJoinCode()).toBe(team.joinCode);
  });

  test("blocks rejoining until an admin allows it", async () => {
    await removeMember();
    expect((await joinTeam(member, await getJoinCode())).error.code).toBe("REJOIN_BLOCKED");
    await admin.delete(`${teamPath}/removed-members/${member.id}`);
    expect((await joinTeam(member, await getJoinCode())).status).toBe(200);
  });
});

test("someone who left can rejoin", async () => {
  await member.post(`${teamPath}/leave`);
  expect((await joinTeam(member, team.joinCode)).status).toBe(200);
});

describe("the last admin", () => {
  test("cannot leave", async () => {
    expect((await admin.request("POST", `${teamPath}/leave`)).error.code).toBe("LAST_ADMIN");
  });

  test("cannot step down", async () => {
    expect((await setRole(admin, admin, "member")).error.code).toBe("LAST_ADMIN");
  });

  test("remains when two admins leave concurrently", async () => {
    await setRole(admin, member, "admin");
    const responses = await Promise.all(
      [admin, getSecondClient(member)].map((user) => user.request("POST", `${teamPath}/leave`)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("remains when two admins demote each other concurrently", async () => {
    await setRole(admin, member, "admin");
    const responses = await Promise.all([
      setRole(admin, member, "member"),
      setRole(getSecondClient(member), admin, "member"),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });
});
