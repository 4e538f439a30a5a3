import { MAX_SCHEDULED_REMINDERS, type Reminder } from "@rotapin/core/schemas/reminders";
import type { UserContext } from "../../context";

type InstantField = "fireAt" | "start" | "end";
type ReminderRow = Omit<Reminder, InstantField> & Record<InstantField, Date>;

/** The user's nearest pending reminders, across all teams. */
export async function listReminders({ db, userId, clock }: UserContext): Promise<Reminder[]> {
  // One statement, so that a fire time is never paired with another version of its shift.
  const rows = await db.$queryRaw<ReminderRow[]>`
    SELECT "shiftId", "fireAt", start, "end", "roleLabel", "teamId",
      "Team".name AS "teamName", timezone AS "timeZone"
    FROM "Reminder" JOIN "Shift" ON "Shift".id = "shiftId" JOIN "Team" ON "Team".id = "teamId"
    WHERE "userId" = ${userId}::uuid AND "fireAt" > ${clock.now()}::timestamptz
    ORDER BY "fireAt", "shiftId" LIMIT ${MAX_SCHEDULED_REMINDERS}`;
  return rows.map((row) => ({
    ...row,
    fireAt: row.fireAt.toISOString(),
    start: row.start.toISOString(),
    end: row.end.toISOString(),
  }));
}
