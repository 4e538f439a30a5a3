import { listStates, summarizeChange } from "@rotapin/core/alerts/changes";
import {
  listChangeEntries,
  listCoworkerRelevantChanges,
  type AssignedInterval,
  type ChangeBatch,
} from "@rotapin/core/alerts/recipients";
import { MAX_SHIFT_HOURS } from "@rotapin/core/limits";
import type { ShiftChange } from "@rotapin/core/schemas/shifts";
import { DAY_MS, HOUR_MS, type Interval } from "@rotapin/core/time/intervals";
import type { AppliedShiftChange } from "../shifts/plan-write";
import { listAdminIds } from "../teams/members";
import type { MemberTransaction } from "../teams/transaction";
import { requestAcknowledgements } from "./acknowledgements";

/** The UTC days on which a shift that overlaps one of `intervals` can start. */
function listCandidateDays(intervals: Interval[]): string[] {
  const dayNumbers = new Set<number>();
  for (const { start, end } of intervals) {
    const firstDay = Math.floor((Date.parse(start) - MAX_SHIFT_HOURS * HOUR_MS) / DAY_MS);
    for (let day = firstDay; day * DAY_MS < Date.parse(end); day++) dayNumbers.add(day);
  }
  return [...dayNumbers].map((day) => new Date(day * DAY_MS).toISOString());
}

/** Reads by day, so that moving a shift by a year does not load the year in between. */
async function findNearbyShifts(
  { db, team }: MemberTransaction,
  intervals: Interval[],
): Promise<AssignedInterval[]> {
  if (intervals.length === 0) return [];
  const rows = await db.$queryRaw<{ assigneeId: string; start: Date; end: Date }[]>`
    SELECT shift.* FROM unnest(${listCandidateDays(intervals)}::timestamptz[]) AS day_start,
    LATERAL (
      SELECT DISTINCT "assigneeId", start, "end" FROM "Shift"
      WHERE "teamId" = ${team.id}::uuid AND "deletedAt" IS NULL AND "assigneeId" IS NOT NULL
        AND start >= day_start AND start < day_start + interval '24 hours'
    ) shift`;
  return rows.map(({ assigneeId, start, end }) => ({
    assigneeId,
    start: start.toISOString(),
    end: end.toISOString(),
  }));
}

export async function queueShiftAlerts(
  transaction: MemberTransaction,
  changes: AppliedShiftChange[],
  cause: ShiftChange["cause"],
): Promise<void> {
  const { db, team, actor, now } = transaction;
  const batch: ChangeBatch = {
    changes: changes.map((change) => summarizeChange(change.shift.id, change)),
    cause,
    actorId: actor.userId,
    now,
  };
  const changedIntervals = listCoworkerRelevantChanges(batch).flatMap(listStates);
  const entries = listChangeEntries(batch, {
    shifts: await findNearbyShifts(transaction, changedIntervals),
    adminIds: await listAdminIds(db, team.id),
  });
  for (const entry of entries) transaction.pendingAlerts.push(entry);
  await requestAcknowledgements(transaction, batch);
}
