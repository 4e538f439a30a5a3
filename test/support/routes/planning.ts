import { getTeamDate } from "../factories";
import { createTimeOff } from "../planning-factories";
import { ADMIN, ALL_CALLERS, OWNER_AND_ADMIN, SIGNED_IN_USERS, TEAM_MEMBERS } from "./callers";
import { createMemberShift, prepareShiftInput } from "./shifts";
import { buildTeamInput } from "./teams";

/** One person's time off cannot overlap, so each call returns a later date. */
function allocateTimeOffDate(fixture) {
  fixture.timeOffCount += 1;
  return getTeamDate(fixture.team, fixture.timeOffCount);
}

async function prepareTimeOff(fixture) {
  const fields = { startDate: allocateTimeOffDate(fixture), reason: "Exam" };
  return { params: { id: (await createTimeOff(fixture.member, fixture.team, fields)).id } };
}

const buildDateRange = ({ team }, dayCount) => ({
  startDate: getTeamDate(team),
  endDate: getTeamDate(team, dayCount - 1),
});

export const planningCases = [
  {
    route: "POST /teams/{id}/copy-week",
    unverifiedIdFields: ["body.excludedShiftIds.0"],
    allowedCallers: ADMIN,
    prepare: async (fixture) => ({
      ...buildTeamInput(fixture),
      body: {
        sourceWeekStart: getTeamDate(fixture.team),
        targetWeekStart: getTeamDate(fixture.team, 14),
        excludedShiftIds: [(await createMemberShift(fixture)).id],
      },
    }),
  },
  {
    route: "POST /shifts/{id}/repeat",
    allowedCallers: OWNER_AND_ADMIN,
    prepare: async (fixture) => ({
      ...(await prepareShiftInput(fixture)),
      body: { version: 1, dates: [getTeamDate(fixture.team, 8)] },
    }),
  },
  {
    route: "GET /teams/{id}/export",
    unverifiedIdFields: ["query.assigneeId"],
    allowedCallers: TEAM_MEMBERS,
    async prepare(fixture) {
      const { assigneeId } = await createMemberShift(fixture);
      return { ...buildTeamInput(fixture), query: { ...buildDateRange(fixture, 7), assigneeId } };
    },
  },
  {
    route: "GET /teams/{id}/time-off",
    allowedCallers: TEAM_MEMBERS,
    async prepare(fixture) {
      await prepareTimeOff(fixture);
      return { ...buildTeamInput(fixture), query: buildDateRange(fixture, 365) };
    },
  },
  {
    route: "POST /teams/{id}/time-off",
    allowedCallers: OWNER_AND_ADMIN,
    prepare(fixture) {
      const date = allocateTimeOffDate(fixture);
      const body = { userId: fixture.member.id, startDate: date, endDate: date, reason: "Exam" };
      return { ...buildTeamInput(fixture), body };
    },
  },
  { route: "POST /time-off/{id}/approve", allowedCallers: ADMIN, prepare: prepareTimeOff },
  { route: "POST /time-off/{id}/reject", allowedCallers: ADMIN, prepare: prepareTimeOff },
  { route: "POST /time-off/{id}/cancel", allowedCallers: OWNER_AND_ADMIN, prepare: prepareTimeOff },
  { route: "GET /me/calendar-feed", allowedCallers: SIGNED_IN_USERS, prepare: () => ({}) },
  { route: "PUT /me/calendar-feed", allowedCallers: SIGNED_IN_USERS, prepare: () => ({}) },
  { route: "DELETE /me/calendar-feed", allowedCallers: SIGNED_IN_USERS, prepare: () => ({}) },
  {
    route: "GET /calendar/{token}/shifts.ics",
    allowedCallers: ALL_CALLERS,
    async prepare(fixture) {
      await createMemberShift(fixture);
      const { url } = await fixture.member.put("/me/calendar-feed");
      return { params: { token: url.split("/").at(-2) } };
    },
  },
];
