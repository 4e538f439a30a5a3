import { MAX_SCHEDULED_REMINDERS, type Reminder } from "@rotapin/core/schemas/reminders";
import type { UserContext } from "../../context";

type InstantField = "fireAt" | "start" | "end";
type ReminderRow = Omit<Reminder, InstantField> & Record<InstantField, Date>;

/**
 * The user's nearest reminders, across all teams. One that is already due stays listed until its
 * shift starts, so that a device whose alarm is late does not cancel it.
 */
export async function listReminders({ db, userId, clock }: UserContext): Promise<Reminder[]> {
  // One statement, so that a fire time is never paired with another version of its shift.
  const rows = await db.$queryRaw<ReminderRow[]>`
    SELECT "shiftId", version AS "shiftVersion", "fireAt", start, "end", "roleLabel", "teamId",
      "Team".name AS "teamName", timezone AS "timeZone"
    FROM "Reminder" JOIN "Shift" ON "Shift".id = "shiftId" JOIN "Team" ON "Team".id = "teamId"
    WHERE "userId" = ${userId}::uuid AND start > ${clock.now()}::timestamptz
    ORDER BY "fireAt", "shiftId" LIMIT ${MAX_SCHEDULED_REMINDERS}`;
  return rows.map((row) => ({
    ...row,
    fireAt: row.fireAt.toISOString(),
    start: row.start.toISOString(),
    end: row.end.toISOString(),
  }));
}
