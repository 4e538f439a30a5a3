import type { Shift, ShiftChange } from "@rotapin/core/schemas/shifts";
import { queueShiftAlerts } from "../alerts/shift-alerts";
import { emitEvent } from "../events/emit";
import { recomputeShiftReminders } from "../reminders/recompute";
import { cancelRequestsOnShifts } from "../swaps/cancellation";
import { listActiveMembers } from "../teams/members";
import type { MemberTransaction } from "../teams/transaction";
import {
  describeChange,
  DuplicateShiftIdError,
  planWrite,
  type AppliedShiftChange,
  type ShiftWrite,
} from "./plan-write";
import { findShiftsByIds } from "./queries";

// Above this size an event tells clients to reload, so that frames stay small.
const MAX_SHIFTS_PER_EVENT = 200;

async function saveShifts({ db }: MemberTransaction, shifts: Shift[]) {
  const rowCount = await db.$executeRaw`
    INSERT INTO "Shift"
    SELECT * FROM jsonb_populate_recordset(NULL::"Shift", ${JSON.stringify(shifts)}::jsonb)
    ON CONFLICT (id) DO UPDATE SET
      "assigneeId" = excluded."assigneeId", start = excluded.start, "end" = excluded."end",
      "roleLabel" = excluded."roleLabel", notes = excluded.notes,
      "printedName" = excluded."printedName", version = excluded.version,
      "changedAt" = excluded."changedAt", "deletedAt" = excluded."deletedAt",
      "updatedAt" = excluded."updatedAt"
    WHERE "Shift"."teamId" = excluded."teamId"`;
  // The team lock does not stop another team from inserting the same client-supplied id.
  if (rowCount !== shifts.length) throw new DuplicateShiftIdError();
}

async function saveHistory(
  { db, actor, now }: MemberTransaction,
  changes: AppliedShiftChange[],
  cause: ShiftChange["cause"],
) {
  const rows = changes.map(({ shift, ...change }) => ({
    ...change,
    shiftId: shift.id,
    version: shift.version,
    actorId: actor.userId,
    cause,
    at: now,
  }));
  await db.$executeRaw`
    INSERT INTO "ShiftChange"
    SELECT * FROM jsonb_populate_recordset(NULL::"ShiftChange", ${JSON.stringify(rows)}::jsonb)`;
}

/**
 * The single write path for shifts. It checks versions, writes the shifts and their history,
 * cancels affected requests, recomputes reminders, and queues alerts and the team's event, in a
 * number of queries that does not depend on the batch size. The caller authorizes the writes, and
 * names each shift at most once.
 *
 * `shifts` has one entry per write, in order; `changes` omits writes that changed nothing.
 */
export async function writeShifts(
  transaction: MemberTransaction,
  writes: ShiftWrite[],
  cause: ShiftChange["cause"],
): Promise<{ shifts: Shift[]; changes: AppliedShiftChange[] }> {
  const { db, team, now } = transaction;
  const storedShifts = await findShiftsByIds(
    db,
    writes.flatMap(({ id }) => id ?? []),
  );
  const storedShiftsById = new Map(storedShifts.map((shift) => [shift.id, shift]));
  const members = await listActiveMembers(db, team.id);
  const scope = {
    teamId: team.id,
    timeZone: team.timezone,
    now: now.toISOString(),
    memberNames: new Map(members.map(({ userId, displayName }) => [userId, displayName])),
  };

  const shifts = writes.map((write) =>
    planWrite(scope, write, write.id ? storedShiftsById.get(write.id) : undefined),
  );
  const changedShifts = shifts.filter((shift) => shift !== storedShiftsById.get(shift.id));
  const changes = changedShifts.map((shift) =>
    describeChange(storedShiftsById.get(shift.id), shift),
  );
  if (changes.length === 0) return { shifts, changes };

  await saveShifts(transaction, changedShifts);
  await saveHistory(transaction, changes, cause);
  emitEvent(
    transaction,
    changedShifts.length <= MAX_SHIFTS_PER_EVENT
      ? { type: "shifts.changed", shifts: changedShifts }
      : { type: "shifts.invalidated" },
  );
  await recomputeShiftReminders(transaction, changes);
  await queueShiftAlerts(transaction, changes, cause);
  await cancelRequestsOnShifts(transaction, changes);
  return { shifts, changes };
}
