import { randomBytes } from "node:crypto";
import { addDays } from "@rotapin/core/time/calendar";
import { resolveWallInterval, toWallTime } from "@rotapin/core/time/zones";
import { createApiClient } from "./api-client";

/** The latest sign-in code that `server` sent to `contact`. */
export function getSignInCode(server, contact) {
  const message = server.outbox.findLast(({ to, text }) => to === contact && /^\d{6} /.test(text));
  return message.text.slice(0, 6);
}

export function generateEmail() {
  return `user-${randomBytes(6).toString("hex")}@example.com`;
}

/** Signs in through the API. The result is an API client with `id`, `token` and `contact`. */
export async function createUser(server, displayName = "Maya Okoro", contact = generateEmail()) {
  const anonymous = createApiClient(server.url);
  await anonymous.post("/auth/code", { contact });
  const code = getSignInCode(server, contact);
  const { token, user } = await anonymous.post("/auth/verify", { contact, code });
  const client = createApiClient(server.url, token);
  await client.patch("/me", { displayName });
  return { ...client, id: user.id, displayName, contact, token };
}

export async function addMember(server, team, displayName, contact?) {
  const member = await createUser(server, displayName, contact);
  await member.post("/teams/join", { code: team.joinCode });
  return member;
}

/** Creates a team with an admin and members. Other options are applied as team settings. */
export async function createTeam(server, options = {}) {
  const {
    name = "Larkfield Café",
    timezone = "Europe/London",
    adminName = "Maya Okoro",
    memberNames = [],
    ...settings
  } = options;
  const admin = await createUser(server, adminName);
  const { id } = await admin.post("/teams", { name, timezone });
  const team = await admin.patch(`/teams/${id}`, settings);
  const members = [];
  for (const memberName of memberNames) members.push(await addMember(server, team, memberName));
  return { team, admin, members };
}

/** The date `dayOffset` days from today in the team's zone. */
export function getTeamDate(team, dayOffset = 0) {
  return addDays(toWallTime(new Date(), team.timezone).date, dayOffset);
}

/** Converts wall-clock times in the team's zone to `{ start, end }` instants. */
export function buildInterval(team, date, start, end) {
  const interval = resolveWallInterval({ date, start, end }, team.timezone);
  return { start: interval.start, end: interval.end };
}

/** Creates a shift as `actor`. By default it is the actor's own, tomorrow from 09:00 to 17:00. */
export function createShift(actor, team, options = {}) {
  const {
    assignee = actor,
    date = getTeamDate(team, 1),
    start = "09:00",
    end = "17:00",
    ...fields
  } = options;
  return actor.post("/shifts", {
    teamId: team.id,
    assigneeId: assignee?.id ?? null,
    ...buildInterval(team, date, start, end),
    ...fields,
  });
}

/** Lists the team's shifts from `startDate` (default: 30 days ago) for a year. */
export function listShifts(user, team, startDate = getTeamDate(team, -30)) {
  const range = `from=${startDate}T00:00:00Z&to=${addDays(startDate, 365)}T00:00:00Z`;
  return user.get(`/teams/${team.id}/shifts?${range}`);
}
