import { randomUUID } from "node:crypto";
import { listDates } from "@rotapin/core/time/calendar";
import { runQuery } from "../../dev/database";
import { buildInterval, getTeamDate } from "./factories";

/** Requests time off as `user`. By default it is the single day a week from today. */
export function createTimeOff(user, team, options = {}) {
  const { startDate = getTeamDate(team, 7), endDate = startDate, ...fields } = options;
  return user.post(`/teams/${team.id}/time-off`, { startDate, endDate, ...fields });
}

/** Inserts shifts without history, spread over a week and `assigneeIds`, faster than the API can. */
export async function insertWeekShifts(
  server,
  team,
  { weekStart, shiftCount, assigneeIds = [null] },
) {
  const intervals = listDates(weekStart, 7).map((date) =>
    buildInterval(team, date, "09:00", "17:00"),
  );
  const rows = Array.from({ length: shiftCount }, (_, index) => ({
    id: randomUUID(),
    teamId: team.id,
    assigneeId: assigneeIds[index % assigneeIds.length],
    ...intervals[index % intervals.length],
    source: "manual",
    version: 1,
    updatedAt: new Date(),
  }));
  const sql = 'INSERT INTO "Shift" SELECT * FROM json_populate_recordset(NULL::"Shift", $1)';
  await runQuery(server.database.url, sql, [JSON.stringify(rows)]);
}
