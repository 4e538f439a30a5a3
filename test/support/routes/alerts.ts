import { DEFAULT_PREFERENCES } from "@rotapin/core/schemas/preferences";
import { createShift } from "../factories";
import { ADMIN, SIGNED_IN_USERS, TEAM_MEMBERS } from "./callers";
import { addExtraMember } from "./fixture";
import { buildTeamInput } from "./teams";

/** Gives `assignee` a shift, with its alert, its reminder and a change to confirm. */
async function assignShift({ team, admin, member }, assignee = member) {
  const { id, version } = await createShift(admin, team);
  return admin.patch(`/shifts/${id}`, { version, assigneeId: assignee.id });
}

async function prepareAssignment(fixture) {
  await assignShift(fixture);
  return {};
}

async function prepareAlertIds(fixture) {
  await assignShift(fixture);
  const [alert] = await fixture.member.get("/alerts");
  return { body: { alertIds: [alert.id] } };
}

export const alertCases = [
  { route: "GET /alerts", allowedCallers: SIGNED_IN_USERS, prepare: prepareAssignment },
  {
    route: "POST /alerts/seen",
    unverifiedIdFields: ["body.alertIds.0"],
    allowedCallers: SIGNED_IN_USERS,
    prepare: prepareAlertIds,
  },
  {
    route: "POST /alerts/read",
    unverifiedIdFields: ["body.alertIds.0"],
    allowedCallers: SIGNED_IN_USERS,
    prepare: prepareAlertIds,
  },
  { route: "GET /me/preferences", allowedCallers: SIGNED_IN_USERS, prepare: () => ({}) },
  {
    route: "PATCH /me/preferences",
    allowedCallers: SIGNED_IN_USERS,
    prepare: () => ({ body: DEFAULT_PREFERENCES }),
  },
  { route: "GET /me/reminders", allowedCallers: SIGNED_IN_USERS, prepare: prepareAssignment },
  {
    route: "GET /shifts/{id}/acknowledgements",
    allowedCallers: TEAM_MEMBERS,
    prepare: async (fixture) => ({ params: { id: (await assignShift(fixture)).id } }),
  },
  {
    route: "POST /teams/{id}/acknowledgements",
    unverifiedIdFields: ["body.changeIds.0"],
    allowedCallers: TEAM_MEMBERS,
    async prepare(fixture) {
      const shift = await assignShift(fixture);
      const [change] = await fixture.member.get(`/shifts/${shift.id}/changes`);
      return { ...buildTeamInput(fixture), body: { changeIds: [change.id] } };
    },
  },
  {
    route: "GET /teams/{id}/unconfirmed-changes",
    allowedCallers: ADMIN,
    async prepare(fixture) {
      await assignShift(fixture);
      return buildTeamInput(fixture);
    },
  },
  {
    route: "POST /teams/{id}/nudges",
    allowedCallers: ADMIN,
    async prepare(fixture) {
      // A person can be nudged only once an hour.
      const user = await addExtraMember(fixture);
      await assignShift(fixture, user);
      return { ...buildTeamInput(fixture), body: { userIds: [user.id] } };
    },
  },
];
