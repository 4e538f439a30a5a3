import { getDaysInterval } from "@rotapin/core/time/zones";
import { Prisma } from "../../generated/prisma/client";

/** Selects the team's shifts that start on one of `dates`, with one index range for each date. */
export function buildShiftsOnDatesQuery(
  team: { id: string; timezone: string },
  dates: string[],
): Prisma.Sql {
  const days = [...new Set(dates)].map((date) => getDaysInterval(date, 1, team.timezone));
  // OFFSET 0 keeps the planner from joining the days to all of the team's shifts.
  return Prisma.sql`
    SELECT shift.*
    FROM json_to_recordset(${JSON.stringify(days)}::json) AS day(start timestamptz, "end" timestamptz),
    LATERAL (
      SELECT * FROM "Shift"
      WHERE "teamId" = ${team.id}::uuid AND "deletedAt" IS NULL
        AND start >= day.start AND start < day."end"
      OFFSET 0
    ) shift`;
}
