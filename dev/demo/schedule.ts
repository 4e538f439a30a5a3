import type { ShiftWrite } from "@rotapin/backend/lib/shifts/plan-write";
import { writeShifts } from "@rotapin/backend/lib/shifts/write";
import { runAdminTransaction } from "@rotapin/backend/lib/teams/transaction";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { resolveShiftInterval } from "@rotapin/core/shifts/wall-time";
import { addDays, countDaysBetween, getWeekStart, listDates } from "@rotapin/core/time/calendar";
import { DAY_MS } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import { DEMO_PEOPLE, type DemoPersonKey, type DemoTeam } from "./people";

// Few enough days ahead that most of next week stays free for the sample photo.
const FUTURE_DAY_COUNT = 4;

/** Publishes shifts from the start of last week to a few days ahead, in date order. */
export async function seedSchedule({ team, userIds, actAs }: DemoTeam): Promise<Shift[]> {
  const today = toWallTime(new Date(), team.timezone).date;
  const firstDate = getWeekStart(addDays(today, -7), team.weekStartsOn);
  const dates = listDates(firstDate, countDaysBetween(firstDate, today) + 1 + FUTURE_DAY_COUNT);

  function buildWrite(
    date: string,
    hours: string,
    roleLabel: string,
    assigneeId: string | null,
  ): ShiftWrite {
    const wallInterval = { date, start: hours.slice(0, 5), end: hours.slice(6) };
    const { start, end } = resolveShiftInterval(wallInterval, team.timezone);
    return { type: "create", state: { start, end, roleLabel, assigneeId } };
  }

  const writes = dates.flatMap((date) =>
    Object.entries(DEMO_PEOPLE).flatMap(([key, { roleLabel, shiftPattern }]) => {
      const hours = shiftPattern.split(" ").at(countDaysBetween(today, date) % 7) ?? "-";
      return hours === "-" ? [] : buildWrite(date, hours, roleLabel, userIds[key as DemoPersonKey]);
    }),
  );
  writes.push(buildWrite(addDays(today, 2), "12:00-17:00", "Barista", null));

  const { shifts } = await runAdminTransaction(actAs("theo", 14 * DAY_MS), team.id, (transaction) =>
    writeShifts(transaction, writes, "manual"),
  );
  return shifts;
}
