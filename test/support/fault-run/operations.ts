import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { canManageShift } from "@rotapin/core/shifts/rules";
import { listAllowedActions, listCreatableTypes } from "@rotapin/core/swaps/state-machine";
import { buildInterval, getTeamDate } from "../factories";
import { buildImportForm } from "../imports";
import { SCHEDULE_DAY_COUNT } from "./cached-reads";

// Each operation acts on the client's cache, which may be stale, so conflicts happen as in real
// use. It resolves to a record of the write if the server acknowledged one.

const pickOptional = (random, items) => (items.length > 0 ? random.pickItem(items) : undefined);

function getActor(client) {
  return client.getCached("members").find(({ userId }) => userId === client.user.id);
}

function generateShiftFields(client, random) {
  const { team } = client;
  const actor = getActor(client);
  const assignee = actor.role === "admin" ? random.pickItem(client.getCached("members")) : actor;
  const date = getTeamDate(team, random.nextInteger(2, 8));
  const [start, end] = random.pickItem([
    ["06:00", "14:00"],
    ["12:00", "20:00"],
    ["22:00", "06:00"],
  ]);
  // Unique notes ensure that every accepted edit changes the shift.
  return {
    assigneeId: assignee.userId,
    ...buildInterval(team, date, start, end),
    notes: randomUUID(),
  };
}

/** Prefers recently changed shifts, so that clients contend for the same ones. */
function pickManagedShift(client, random) {
  const shifts = client
    .getCached("shifts")
    .filter((shift) => canManageShift(getActor(client), shift))
    .toSorted((first, second) => second.updatedAt.localeCompare(first.updatedAt));
  return pickOptional(random, shifts.slice(0, 5));
}

/** Retries under one idempotency key, as the app's edit queue does. */
async function writeShift(client, method, path, body?) {
  const headers = { "Idempotency-Key": randomUUID() };
  return (await client.requestWithRetries(method, path, body, headers)).data;
}

function createShift(client, random) {
  const body = { teamId: client.team.id, ...generateShiftFields(client, random) };
  return writeShift(client, "POST", "/shifts", body);
}

function editShift(client, random) {
  const shift = pickManagedShift(client, random);
  if (!shift) return;
  const body = { version: shift.version, ...generateShiftFields(client, random) };
  return writeShift(client, "PATCH", `/shifts/${shift.id}`, body);
}

function deleteShift(client, random) {
  const shift = pickManagedShift(client, random);
  return shift && writeShift(client, "DELETE", `/shifts/${shift.id}?version=${shift.version}`);
}

async function createRequest(client, random) {
  const shifts = client.getCached("shifts");
  const choices = shifts.flatMap((shift) =>
    listCreatableTypes(shift, getActor(client), new Date()).map((type) => ({
      type,
      shiftId: shift.id,
    })),
  );
  const body = pickOptional(random, choices);
  if (!body) return;
  if (body.type === "swap") body.targetShiftId = random.pickItem(shifts).id;
  return (await client.requestOnce("POST", "/swaps", body))?.data;
}

async function answerRequest(client, random) {
  const paths = client
    .getCached("swaps")
    .flatMap((request) =>
      listAllowedActions(request, getActor(client), new Date()).map(
        (action) => `/swaps/${request.id}/${action}`,
      ),
    );
  const agreeingPaths = paths.filter((path) => /(offer|accept|approve)$/.test(path));
  const path = pickOptional(random, random.nextBoolean(0.8) ? agreeingPaths : paths);
  return path && (await client.requestOnce("POST", path))?.data;
}

/** A sheet that gives each of `people` one shift on a random date. */
export function generateCsv(team, people, random) {
  const date = getTeamDate(team, random.nextInteger(2, SCHEDULE_DAY_COUNT));
  const lines = people.map(({ displayName }) => `${displayName},${date},09:00,17:00`);
  return ["Name,Date,Start,End", ...lines].join("\n");
}

async function uploadImport(client, random) {
  if (getActor(client).role !== "admin") return;
  const form = buildImportForm(
    client.team,
    generateCsv(client.team, client.getCached("members"), random),
  );
  return (await client.requestOnce("POST", "/imports", form))?.data;
}

async function publishImport(client) {
  if (getActor(client).role !== "admin") return;
  const response = await client.requestOnce("GET", `/teams/${client.team.id}/imports`);
  const job = response?.data?.find(({ status }) => status === "ready");
  return job && (await client.requestWithRetries("POST", `/imports/${job.id}/publish`)).data;
}

async function sendMessage(client) {
  const frame = {
    type: "send",
    conversationId: client.channel.id,
    messageId: randomUUID(),
    body: randomUUID(),
  };
  const reply = await client.sendMessage(frame);
  assert.notEqual(reply.type, "error", `A message was refused with ${reply.code}`);
  return frame;
}

/** Keeps the number of admins near one, where concurrent changes could leave none. */
async function changeRole(client, random) {
  if (getActor(client).role !== "admin") return;
  const members = client.getCached("members");
  const admins = members.filter(({ role }) => role === "admin");
  const [candidates, role] = admins.length > 1 ? [admins, "member"] : [members, "admin"];
  const path = `/teams/${client.team.id}/members/${random.pickItem(candidates).userId}`;
  return (await client.requestOnce("PATCH", path, { role }))?.data;
}

async function leaveAndRejoin(client) {
  const { team } = client;
  const { error } = await client.requestWithRetries("POST", `/teams/${team.id}/leave`);
  if (error?.code === "LAST_ADMIN") return;
  client.closeTeam();
  const { status, data } = await client.requestWithRetries("POST", "/teams/join", {
    code: team.joinCode,
  });
  assert.equal(status, 200, `Rejoining returned status ${status}`);
  client.openTeam();
  return data;
}

/** The operations by name, with their relative frequencies. */
export const OPERATIONS = {
  createShift: { run: createShift, weight: 10 },
  editShift: { run: editShift, weight: 10 },
  deleteShift: { run: deleteShift, weight: 6 },
  createRequest: { run: createRequest, weight: 8 },
  answerRequest: { run: answerRequest, weight: 14 },
  uploadImport: { run: uploadImport, weight: 4 },
  publishImport: { run: publishImport, weight: 6 },
  sendMessage: { run: sendMessage, weight: 14 },
  changeRole: { run: changeRole, weight: 6 },
  leaveAndRejoin: { run: leaveAndRejoin, weight: 1 },
};
