import { randomInt } from "node:crypto";
import { createApiClient } from "../api-client";
import { addMember, createTeam } from "../factories";

/** A number in the North American range that is reserved for fiction. */
const generatePhoneNumber = () => `+1${randomInt(200, 1000)}5550${randomInt(100, 200)}`;

/** Adds a member with the team's current join code. */
export async function addExtraMember({ server, team, admin }, role = "member") {
  const user = await addMember(server, await admin.get(`/teams/${team.id}`), "Sana Kade");
  await admin.patch(`/teams/${team.id}/members/${user.id}`, { role });
  return user;
}

/** The user was an admin, so a check that ignores the removal would grant every right. */
export async function addRemovedMember(fixture) {
  const user = await addExtraMember(fixture, "admin");
  await fixture.admin.delete(`/teams/${fixture.team.id}/members/${user.id}?keepJoinCode=true`);
  return user;
}

/** A team that requires approval, and an API client under each name in `ALL_CALLERS`. */
export async function createRouteFixture(server) {
  const anonymous = createApiClient(server.url);
  const { isSmsEnabled } = await anonymous.get("/config");
  const { team, admin } = await createTeam(server, { requireApproval: true });
  const otherTeam = await createTeam(server, { name: "Harbour Inn", adminName: "Theo Brask" });
  const memberContact = isSmsEnabled ? generatePhoneNumber() : undefined;
  return {
    server,
    team,
    anonymous,
    outsider: otherTeam.admin,
    removedMember: await addRemovedMember({ server, team, admin }),
    teammate: await addMember(server, team, "Priya Nandal"),
    member: await addMember(server, team, "Jonas Welde", memberContact),
    admin,
    sharedImports: {},
    timeOffCount: 0,
  };
}
