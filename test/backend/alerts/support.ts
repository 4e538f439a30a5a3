import { writeShifts } from "@rotapin/backend/lib/shifts/write";
import { runAdminTransaction } from "@rotapin/backend/lib/teams/transaction";
import { HOUR_MS } from "@rotapin/core/time/intervals";
import { createTeam } from "../../support/factories";

// 8 March 2027 is a Monday, and London is on UTC.
const NOW = "2027-03-08T12:00:00.000Z";
export const TOMORROW = "2027-03-09";
export const NEXT_WEEK = "2027-03-16";

/** Sets the clock to `NOW` and creates a team of the admin Maya and three members. */
export async function createCafe(server, options?) {
  server.clock.set(NOW);
  const memberNames = ["Theo Brask", "Priya Nandal", "Jonas Welde"];
  const { team, admin, members } = await createTeam(server, { memberNames, ...options });
  const [theo, priya, jonas] = members;
  return { team, admin, theo, priya, jonas };
}

export function editShift(actor, { id, version }, fields) {
  return actor.patch(`/shifts/${id}`, { version, ...fields });
}

export function moveShift(actor, shift, hourCount) {
  const addHours = (instant) => new Date(Date.parse(instant) + hourCount * HOUR_MS);
  return editShift(actor, shift, { start: addHours(shift.start), end: addHours(shift.end) });
}

export function deleteShift(actor, { id, version }) {
  return actor.delete(`/shifts/${id}?version=${version}`);
}

export function runAsAdmin(server, { team, admin }, operation) {
  return runAdminTransaction({ ...server.context, userId: admin.id }, team.id, operation);
}

export async function writeBatch(server, cafe, writes, cause = "import") {
  const applyWrites = (transaction) => writeShifts(transaction, writes, cause);
  return (await runAsAdmin(server, cafe, applyWrites)).shifts;
}

export async function listAlertTitles(user) {
  return (await user.get("/alerts")).map(({ title }) => title);
}
