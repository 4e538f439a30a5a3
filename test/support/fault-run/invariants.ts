import assert from "node:assert/strict";
import { groupBy } from "@rotapin/core/collections";
import { DEFAULT_PREFERENCES } from "@rotapin/core/schemas/preferences";
import { shiftStateSchema } from "@rotapin/core/schemas/shifts";
import { REQUEST_TYPES } from "@rotapin/core/schemas/swaps";
import { MINUTE_MS } from "@rotapin/core/time/intervals";

// Each check takes the database's tables and the acknowledged writes, listed by operation name.

const TABLE_NAMES = [
  "Team",
  "Membership",
  "TeamEvent",
  "Shift",
  "ShiftChange",
  "Reminder",
  "SwapRequest",
  "ImportJob",
  "Message",
];

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

const getState = (shift) => (shift.deletedAt ? null : shiftStateSchema.parse(shift));

/** Clients retry these until they get an answer, so the two sets must be equal. */
function assertShiftWritesAppliedOnce({ ShiftChange }, { createShift, editShift, deleteShift }) {
  const shifts = [...createShift, ...editShift, ...deleteShift];
  const changes = ShiftChange.filter(({ cause }) => cause === "manual");
  assert.equal(
    changes.length,
    shifts.length,
    "Manual history entries and acknowledged writes differ in number",
  );
  assert.deepEqual(
    new Map(changes.map(({ shiftId, version, after }) => [`${shiftId} ${version}`, after])),
    new Map(shifts.map((shift) => [`${shift.id} ${shift.version}`, getState(shift)])),
  );
}

function assertMessagesStoredOnce({ Message }, { sendMessage }) {
  const listBodies = (messages) => messages.map(({ body }) => body).sort();
  const textMessages = Message.filter(({ swapRequestId }) => !swapRequestId);
  assert.deepEqual(listBodies(textMessages), listBodies(sendMessage));
}

function assertRequestsStored({ SwapRequest }, { createRequest, answerRequest }) {
  const storedRequests = indexById(SwapRequest);
  const getOutcome = ({ status, takerId, closedAt, completedAt }) => ({
    status,
    takerId,
    closedAt,
    completedAt,
  });
  for (const request of [...createRequest, ...answerRequest]) {
    const storedRequest = storedRequests.get(request.id);
    assert(storedRequest, `Request ${request.id} was lost`);
    if (request.closedAt) assert.deepEqual(getOutcome(storedRequest), getOutcome(request));
  }
}

function assertCompletedRequestsAppliedOnce({ SwapRequest, ShiftChange }) {
  const expectedAssignments = SwapRequest.filter(({ completedAt }) => completedAt).flatMap(
    ({ type, shiftId, targetShiftId, requesterId, targetUserId, takerId }) =>
      type === "swap"
        ? [`${shiftId} ${targetUserId}`, `${targetShiftId} ${requesterId}`]
        : `${shiftId} ${takerId}`,
  );
  const assignments = ShiftChange.filter(({ cause }) => REQUEST_TYPES.includes(cause)).map(
    ({ shiftId, after }) => `${shiftId} ${after.assigneeId}`,
  );
  assert.deepEqual(assignments.sort(), expectedAssignments.sort());
}

function assertUnfinishedRequestsAreCurrent({ SwapRequest, Shift }) {
  const availableShifts = indexById(Shift.filter(({ deletedAt }) => !deletedAt));
  for (const request of SwapRequest.filter(({ closedAt }) => !closedAt)) {
    const sides = [[request.shiftId, request.type === "openShift" ? null : request.requesterId]];
    if (request.type === "swap") sides.push([request.targetShiftId, request.targetUserId]);
    for (const [shiftId, assigneeId] of sides) {
      const message = `Shift ${shiftId} of request ${request.id} is deleted, reassigned or in another request`;
      assert.equal(availableShifts.get(shiftId)?.assigneeId, assigneeId, message);
      availableShifts.delete(shiftId);
    }
  }
}

function assertImportsPublishedOnce({ ImportJob, Shift }, { uploadImport, publishImport }) {
  const jobs = indexById(ImportJob);
  for (const { id } of uploadImport) assert(jobs.has(id), `Import ${id} was lost`);
  for (const { id, publishedCounts } of publishImport) {
    assert.deepEqual(jobs.get(id)?.publishedCounts, publishedCounts);
  }
  const shiftsByJobId = groupBy(Shift, ({ importJobId }) => importJobId);
  for (const { id, publishedCounts } of ImportJob) {
    const shiftCount = shiftsByJobId.get(id)?.length ?? 0;
    assert.equal(
      shiftCount,
      publishedCounts?.added ?? 0,
      `Import ${id} created ${shiftCount} shifts`,
    );
  }
}

function assertHistoryReplaysToState({ Shift, ShiftChange }) {
  const sortedChanges = ShiftChange.toSorted((first, second) => first.version - second.version);
  const changesByShiftId = groupBy(sortedChanges, ({ shiftId }) => shiftId);
  for (const shift of Shift) {
    let replayed = { version: 0, state: null };
    for (const { version, before, after } of changesByShiftId.get(shift.id) ?? []) {
      assert.deepEqual({ version: version - 1, state: before }, replayed);
      replayed = { version, state: after };
    }
    assert.deepEqual(replayed, { version: shift.version, state: getState(shift) });
  }
}

/** Every shift of a run is in the future, and every member has reminders on. */
function assertRemindersMatchShifts({ Shift, Reminder }) {
  const leadMs = DEFAULT_PREFERENCES.reminderLeadMinutes * MINUTE_MS;
  const assignedShifts = Shift.filter(({ assigneeId, deletedAt }) => assigneeId && !deletedAt);
  assert.deepEqual(
    new Map(Reminder.map(({ shiftId, userId, fireAt }) => [shiftId, [userId, Date.parse(fireAt)]])),
    new Map(
      assignedShifts.map(({ id, assigneeId, start }) => [
        id,
        [assigneeId, Date.parse(start) - leadMs],
      ]),
    ),
  );
}

function assertEveryTeamHasAdmin({ Team, Membership }) {
  const admins = Membership.filter(({ role, status }) => role === "admin" && status === "active");
  assert.deepEqual(new Set(admins.map(({ teamId }) => teamId)), new Set(Team.map(({ id }) => id)));
}

function assertEventsHaveNoGaps({ Team, TeamEvent }) {
  const eventsByTeamId = groupBy(TeamEvent, ({ teamId }) => teamId);
  for (const { id, eventSequence } of Team) {
    assert.equal(
      eventsByTeamId.get(id).length,
      eventSequence,
      `Team ${id} has a gap in its events`,
    );
  }
}

const INVARIANTS = [
  assertShiftWritesAppliedOnce,
  assertMessagesStoredOnce,
  assertRequestsStored,
  assertCompletedRequestsAppliedOnce,
  assertUnfinishedRequestsAreCurrent,
  assertImportsPublishedOnce,
  assertHistoryReplaysToState,
  assertRemindersMatchShifts,
  assertEveryTeamHasAdmin,
  assertEventsHaveNoGaps,
];

/** A JSON reviver that converts PostgreSQL's instants to the API's format. */
function normalizeInstant(_key, value) {
  const isInstant = typeof value === "string" && /^\d{4}-\d\d-\d\dT/.test(value);
  return isInstant ? new Date(value).toISOString() : value;
}

/** An import that a fault interrupted must resume or fail, with no client polling it. */
export async function assertImportsSettled(cluster) {
  const query = `SELECT id FROM "ImportJob" WHERE status IN ('uploaded', 'processing')`;
  assert.deepEqual(await cluster.runQuery(query), []);
}

export async function assertDatabaseInvariants(cluster, acknowledgedWrites) {
  // One statement reads every table from the same snapshot.
  const columns = TABLE_NAMES.map(
    (name) => `(SELECT coalesce(json_agg(record), '[]') FROM "${name}" record) AS "${name}"`,
  );
  const [{ json }] = await cluster.runQuery(
    `SELECT to_json(tables)::text AS json FROM (SELECT ${columns.join(", ")}) tables`,
  );
  const tables = JSON.parse(json, normalizeInstant);
  for (const assertInvariant of INVARIANTS) assertInvariant(tables, acknowledgedWrites);
}
