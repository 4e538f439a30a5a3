import { listStates, summarizeChange } from "@rotapin/core/alerts/changes";
import {
  listChangeEntries,
  listCoworkerRelevantChanges,
  type AssignedInterval,
  type ChangeBatch,
} from "@rotapin/core/alerts/recipients";
import { MAX_SHIFT_HOURS } from "@rotapin/core/limits";
import type { ShiftChange } from "@rotapin/core/schemas/shifts";
import { countDaysBetween, listDates } from "@rotapin/core/time/calendar";
import { HOUR_MS, type Interval } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import { buildShiftsOnDatesQuery } from "../shifts/dates-query";
import type { AppliedShiftChange } from "../shifts/plan-write";
import { listAdminIds } from "../teams/members";
import type { MemberTransaction } from "../teams/transaction";
import { requestAcknowledgements } from "./acknowledgements";

/** The dates on which a shift that overlaps `interval` can start. */
function listCandidateDates({ start, end }: Interval, timeZone: string): string[] {
  const earliestStart = new Date(Date.parse(start) - MAX_SHIFT_HOURS * HOUR_MS);
  const firstDate = toWallTime(earliestStart, timeZone).date;
  return listDates(firstDate, countDaysBetween(firstDate, toWallTime(end, timeZone).date) + 1);
}

/** Reads by day, so that moving a shift by a year does not load the year in between. */
async function findNearbyShifts(
  { db, team }: MemberTransaction,
  intervals: Interval[],
): Promise<AssignedInterval[]> {
  if (intervals.length === 0) return [];
  const dates = intervals.flatMap((interval) => listCandidateDates(interval, team.timezone));
  const rows = await db.$queryRaw<{ assigneeId: string; start: Date; end: Date }[]>`
    SELECT DISTINCT "assigneeId", start, "end" FROM (${buildShiftsOnDatesQuery(team, dates)}) shift
    WHERE "assigneeId" IS NOT NULL`;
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
