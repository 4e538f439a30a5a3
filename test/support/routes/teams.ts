import { ADMIN, SIGNED_IN_USERS, TEAM_MEMBERS } from "./callers";
import { addExtraMember, addRemovedMember } from "./fixture";

/** The input of a route whose `id` parameter is the fixture's team. */
export const buildTeamInput = ({ team }) => ({ params: { id: team.id } });

const buildMemberParams = ({ team }, user) => ({ id: team.id, userId: user.id });

export const teamCases = [
  { route: "GET /teams", allowedCallers: SIGNED_IN_USERS, prepare: () => ({}) },
  {
    route: "POST /teams",
    allowedCallers: SIGNED_IN_USERS,
    prepare: () => ({ body: { name: "Night crew", timezone: "Europe/Berlin", weekStartsOn: 0 } }),
  },
  {
    route: "POST /teams/join",
    allowedCallers: ["outsider", ...TEAM_MEMBERS],
    isDestructive: true,
    prepare: async ({ team, admin }) => ({
      body: { code: (await admin.get(`/teams/${team.id}`)).joinCode },
    }),
  },
  { route: "GET /teams/{id}", allowedCallers: TEAM_MEMBERS, prepare: buildTeamInput },
  {
    route: "PATCH /teams/{id}",
    allowedCallers: ADMIN,
    prepare({ team: { id, name, timezone, requireApproval } }) {
      const limits = { minRestHours: 10, maxWeeklyHours: 40 };
      return {
        params: { id },
        body: { name, timezone, requireApproval, weekStartsOn: 0, ...limits },
      };
    },
  },
  {
    route: "DELETE /teams/{id}",
    allowedCallers: ADMIN,
    isDestructive: true,
    async prepare({ team, admin }, caller) {
      const members = caller === admin ? await admin.get(`/teams/${team.id}/members`) : [];
      for (const { userId } of members.filter(({ userId }) => userId !== admin.id)) {
        await admin.delete(`/teams/${team.id}/members/${userId}`);
      }
      return { params: { id: team.id } };
    },
  },
  {
    route: "GET /teams/{id}/timezone-preview",
    allowedCallers: ADMIN,
    prepare: (fixture) => ({ ...buildTeamInput(fixture), query: { timezone: "Asia/Tokyo" } }),
  },
  { route: "POST /teams/{id}/join-code", allowedCallers: ADMIN, prepare: buildTeamInput },
  { route: "GET /teams/{id}/members", allowedCallers: TEAM_MEMBERS, prepare: buildTeamInput },
  {
    route: "PATCH /teams/{id}/members/{userId}",
    allowedCallers: ADMIN,
    prepare: (fixture) => ({
      params: buildMemberParams(fixture, fixture.member),
      body: { role: "member" },
    }),
  },
  {
    route: "DELETE /teams/{id}/members/{userId}",
    allowedCallers: ADMIN,
    prepare: async (fixture) => ({
      params: buildMemberParams(fixture, await addExtraMember(fixture)),
      query: { keepJoinCode: true },
    }),
  },
  {
    route: "POST /teams/{id}/leave",
    allowedCallers: TEAM_MEMBERS,
    isDestructive: true,
    async prepare(fixture, caller) {
      if (caller === fixture.admin) await addExtraMember(fixture, "admin");
      return buildTeamInput(fixture);
    },
  },
  { route: "GET /teams/{id}/removed-members", allowedCallers: ADMIN, prepare: buildTeamInput },
  {
    route: "DELETE /teams/{id}/removed-members/{userId}",
    allowedCallers: ADMIN,
    prepare: async (fixture) => ({
      params: buildMemberParams(fixture, await addRemovedMember(fixture)),
    }),
  },
];
