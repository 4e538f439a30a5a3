import { randomUUID } from "node:crypto";
import { buildInterval, createShift, getTeamDate } from "../factories";
import { OWNER_AND_ADMIN, SIGNED_IN_USERS, TEAM_MEMBERS } from "./callers";
import { buildTeamInput } from "./teams";

/** The admin creates it, so the member also gets an alert and a change to confirm. */
export const createMemberShift = ({ team, admin, member }) =>
  createShift(admin, team, { assignee: member, roleLabel: "Bar" });

export async function prepareShiftInput(fixture) {
  return { params: { id: (await createMemberShift(fixture)).id } };
}

async function prepareWeekQuery(fixture) {
  await createMemberShift(fixture);
  const [from, to] = [0, 7].map((dayOffset) => `${getTeamDate(fixture.team, dayOffset)}T00:00:00Z`);
  return { query: { from, to } };
}

const buildIdempotencyHeaders = () => ({ "Idempotency-Key": randomUUID() });

const buildShiftFields = ({ team, member }) => ({
  assigneeId: member.id,
  ...buildInterval(team, getTeamDate(team, 2), "10:00", "18:00"),
  roleLabel: "Kitchen",
  notes: "Delivery at noon",
});

export const shiftCases = [
  {
    route: "GET /teams/{id}/shifts",
    allowedCallers: TEAM_MEMBERS,
    prepare: async (fixture) => ({
      ...buildTeamInput(fixture),
      ...(await prepareWeekQuery(fixture)),
    }),
  },
  { route: "GET /me/shifts", allowedCallers: SIGNED_IN_USERS, prepare: prepareWeekQuery },
  {
    route: "GET /teams/{id}/role-labels",
    allowedCallers: TEAM_MEMBERS,
    async prepare(fixture) {
      await createMemberShift(fixture);
      return buildTeamInput(fixture);
    },
  },
  {
    route: "POST /shifts",
    unverifiedIdFields: ["body.id"],
    allowedCallers: OWNER_AND_ADMIN,
    prepare: (fixture) => ({
      headers: buildIdempotencyHeaders(),
      body: { id: randomUUID(), teamId: fixture.team.id, ...buildShiftFields(fixture) },
    }),
  },
  { route: "GET /shifts/{id}", allowedCallers: TEAM_MEMBERS, prepare: prepareShiftInput },
  {
    route: "PATCH /shifts/{id}",
    allowedCallers: OWNER_AND_ADMIN,
    prepare: async (fixture) => ({
      ...(await prepareShiftInput(fixture)),
      headers: buildIdempotencyHeaders(),
      body: { version: 1, ...buildShiftFields(fixture) },
    }),
  },
  {
    route: "DELETE /shifts/{id}",
    allowedCallers: OWNER_AND_ADMIN,
    prepare: async (fixture) => ({
      ...(await prepareShiftInput(fixture)),
      headers: buildIdempotencyHeaders(),
      query: { version: 1 },
    }),
  },
  { route: "GET /shifts/{id}/changes", allowedCallers: TEAM_MEMBERS, prepare: prepareShiftInput },
];
