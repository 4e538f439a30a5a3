import { buildInterval, createShift, getTeamDate } from "../factories";
import { requestCover, requestSwap } from "../swap-factories";
import { ADMIN, OWNER, TEAM_MEMBERS } from "./callers";
import { buildTeamInput } from "./teams";

async function prepareCover({ team }, requester) {
  const shift = await createShift(requester, team);
  return { params: { id: (await requestCover(requester, shift, { note: "Dentist" })).id } };
}

const prepareMemberCover = (fixture) => prepareCover(fixture, fixture.member);

async function prepareMemberOffer(fixture) {
  const { params } = await prepareCover(fixture, fixture.teammate);
  await fixture.member.post(`/swaps/${params.id}/offer`);
  return { params, query: { takerId: fixture.member.id } };
}

async function prepareSwapWithMember({ team, member, teammate }) {
  const shift = await createShift(teammate, team);
  const request = await requestSwap(teammate, shift, await createShift(member, team));
  return { params: { id: request.id } };
}

export const swapCases = [
  {
    route: "GET /teams/{id}/swaps",
    allowedCallers: TEAM_MEMBERS,
    async prepare(fixture) {
      await prepareMemberOffer(fixture);
      return buildTeamInput(fixture);
    },
  },
  {
    route: "POST /swaps",
    variant: "swap",
    allowedCallers: OWNER,
    prepare: async ({ team, member, teammate }) => ({
      body: {
        type: "swap",
        shiftId: (await createShift(member, team)).id,
        shiftVersion: 1,
        targetShiftId: (await createShift(teammate, team)).id,
        targetShiftVersion: 1,
      },
    }),
  },
  {
    route: "POST /swaps",
    variant: "cover",
    allowedCallers: OWNER,
    prepare: async ({ team, member }) => ({
      body: {
        type: "cover",
        shiftId: (await createShift(member, team)).id,
        part: buildInterval(team, getTeamDate(team, 1), "13:00", "17:00"),
        note: "Dentist",
      },
    }),
  },
  {
    route: "POST /swaps",
    variant: "openShift",
    allowedCallers: ADMIN,
    prepare: async ({ team, admin }) => ({
      body: { type: "openShift", shiftId: (await createShift(admin, team, { assignee: null })).id },
    }),
  },
  { route: "GET /swaps/{id}", allowedCallers: TEAM_MEMBERS, prepare: prepareMemberCover },
  { route: "POST /swaps/{id}/cancel", allowedCallers: OWNER, prepare: prepareMemberCover },
  {
    route: "POST /swaps/{id}/offer",
    allowedCallers: ["teammate", "admin"],
    prepare: prepareMemberCover,
  },
  { route: "POST /swaps/{id}/withdraw", allowedCallers: OWNER, prepare: prepareMemberOffer },
  { route: "POST /swaps/{id}/accept", allowedCallers: OWNER, prepare: prepareSwapWithMember },
  { route: "POST /swaps/{id}/decline", allowedCallers: OWNER, prepare: prepareSwapWithMember },
  { route: "POST /swaps/{id}/approve", allowedCallers: ADMIN, prepare: prepareMemberOffer },
  { route: "POST /swaps/{id}/reject", allowedCallers: ADMIN, prepare: prepareMemberOffer },
];
