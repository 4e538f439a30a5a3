import { isDeepStrictEqual } from "node:util";
import type { UndoResult } from "@rotapin/core/schemas/imports";
import type { Shift, ShiftState } from "@rotapin/core/schemas/shifts";
import { moveShiftInterval } from "@rotapin/core/shifts/wall-time";
import type { UserContext } from "../../../context";
import { Prisma } from "../../../generated/prisma/client";
import { ConflictError } from "../../errors";
import { getShiftState, type ShiftWrite } from "../../shifts/plan-write";
import { findShiftsByIds } from "../../shifts/queries";
import { writeShifts } from "../../shifts/write";
import { listActiveMembers } from "../../teams/members";
import type { MemberTransaction } from "../../teams/transaction";
import { runImportTransaction, type ImportRecord } from "../access";
import { assertNotSuperseded } from "./later-imports";

interface PublishedChange {
  shiftId: string;
  before: ShiftState | null;
  after: ShiftState | null;
}

async function planReversal({ db, team, now }: MemberTransaction, record: ImportRecord) {
  const { shiftChangeIds, publishedZone } = record;
  const changes = await db.$queryRaw<PublishedChange[]>`
    SELECT "shiftId", before, after FROM "ShiftChange" WHERE id = ANY(${shiftChangeIds}::uuid[])`;
  const changesByShiftId = new Map(changes.map((change) => [change.shiftId, change]));
  const memberIds = new Set((await listActiveMembers(db, team.id)).map(({ userId }) => userId));

  /** A change of the team's zone since the publish kept the wall-clock times of future shifts. */
  function convertToTeamZone(state: ShiftState | null = null): ShiftState | null {
    if (!state || !publishedZone || state.start <= now.toISOString()) return state;
    const { start, end } = moveShiftInterval(state, publishedZone, { timeZone: team.timezone });
    return { ...state, start, end };
  }

  function toReverseWrite(shift: Shift, before: ShiftState | null): ShiftWrite {
    const { id, version } = shift;
    if (!before) return { type: "delete", id, version };
    // A former member keeps the shifts that they worked, but cannot be given any.
    const isWorked = before.assigneeId === shift.assigneeId && before.start <= now.toISOString();
    const isAssignable = isWorked || memberIds.has(before.assigneeId ?? "");
    const state = isAssignable ? before : { ...before, assigneeId: null };
    return { type: shift.deletedAt ? "restore" : "update", id, version, state };
  }

  const writes: ShiftWrite[] = [];
  const skippedShifts: Shift[] = [];
  for (const shift of await findShiftsByIds(db, [...changesByShiftId.keys()])) {
    const change = changesByShiftId.get(shift.id);
    const before = convertToTeamZone(change?.before);
    const after = convertToTeamZone(change?.after);
    const state = shift.deletedAt ? null : getShiftState(shift);
    // States are compared instead of versions, so that successive imports can be undone in turn.
    if (isDeepStrictEqual(state, after)) writes.push(toReverseWrite(shift, before));
    else if (!isDeepStrictEqual(state, before)) skippedShifts.push(shift);
  }
  return { writes, skippedShifts };
}

/** Reverts a publish, except for shifts that changed since, and returns the import to review. */
export function undoImport(context: UserContext, jobId: string): Promise<UndoResult> {
  return runImportTransaction(context, jobId, async (transaction, record) => {
    const { db } = transaction;
    if (record.status !== "published") {
      throw new ConflictError("NOT_PUBLISHED", "This import isn't published");
    }
    await assertNotSuperseded(transaction, record);
    const { writes, skippedShifts } = await planReversal(transaction, record);
    const { shifts } = await writeShifts(transaction, writes, "importUndo");

    // A deleted shift that kept a baseline would look like a deletion made in the app.
    const deletedIds = shifts.filter(({ deletedAt }) => deletedAt).map(({ id }) => id);
    const skippedIds = skippedShifts.map(({ id }) => id);
    await db.$executeRaw`
      DELETE FROM "ImportedShift"
      WHERE "shiftId" = ANY(${deletedIds}::uuid[])
        OR ("jobId" = ${jobId}::uuid AND "shiftId" <> ALL(${skippedIds}::uuid[]))`;
    await db.importJob.updateMany({
      where: { id: jobId },
      data: {
        status: "ready",
        publishedAt: null,
        publishedZone: null,
        publishedCounts: Prisma.DbNull,
        shiftChangeIds: [],
      },
    });
    return { revertedCount: writes.length, skippedShifts };
  });
}
