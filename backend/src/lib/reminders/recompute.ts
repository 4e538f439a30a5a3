import { getReminderFireTime } from "@rotapin/core/reminders/fire-time";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { loadPreferences } from "../alerts/preferences";
import type { AppliedShiftChange } from "../shifts/plan-write";
import { findFutureShifts } from "../shifts/queries";
import type { MemberTransaction } from "../teams/transaction";

async function replaceReminders({ db, now }: MemberTransaction, shifts: Shift[]) {
  const getPreferences = await loadPreferences(
    db,
    shifts.flatMap(({ assigneeId }) => assigneeId ?? []),
  );
  const rows = shifts.flatMap(({ id, assigneeId, start, deletedAt }) => {
    if (!assigneeId || deletedAt) return [];
    const fireAt = getReminderFireTime(start, getPreferences(assigneeId).reminderLeadMinutes, now);
    return fireAt ? { shiftId: id, userId: assigneeId, fireAt } : [];
  });
  await db.$executeRaw`
    DELETE FROM "Reminder" WHERE "shiftId" = ANY(${shifts.map(({ id }) => id)}::uuid[])`;
  await db.$executeRaw`
    INSERT INTO "Reminder" ("shiftId", "userId", "fireAt")
    SELECT "shiftId", "userId", "fireAt"
    FROM jsonb_populate_recordset(NULL::"Reminder", ${JSON.stringify(rows)}::jsonb)`;
}

export function recomputeShiftReminders(
  transaction: MemberTransaction,
  changes: AppliedShiftChange[],
): Promise<void> {
  const shifts = changes.map(({ shift }) => shift);
  return replaceReminders(transaction, shifts);
}

/** Applies the actor's current lead time to their future shifts in the transaction's team. */
export async function recomputeActorReminders(transaction: MemberTransaction): Promise<void> {
  const { db, team, actor, now } = transaction;
  const shifts = await findFutureShifts(db, { teamId: team.id, assigneeId: actor.userId }, now);
  await replaceReminders(transaction, shifts);
}
