import { getDateRangeInterval } from "@rotapin/core/planning/date-ranges";
import { MAX_EXPORTED_SHIFTS } from "@rotapin/core/planning/limits";
import type { ExportFilter, ScheduleExport } from "@rotapin/core/schemas/planning";
import { toWallInterval } from "@rotapin/core/time/zones";
import Papa from "papaparse";
import type { UserContext } from "../../context";
import type { RateLimit } from "../rate-limiter";
import { TooManyShiftsError } from "../shifts/queries";
import { getTeam } from "../teams/queries";

const COLUMN_NAMES = ["Name", "Date", "Start", "End", "Role", "Notes"];
// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = "\uFEFF";
// Papa Parse's default pattern misses multi-line text. Text that already has apostrophes before
// the formula character also gets one, so that the reader can always remove exactly one.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const EXPORT_RATE_LIMIT: RateLimit = { name: "scheduleExport", maxCount: 60, windowSeconds: 3600 };

/** Exports the shifts that start on the filter's dates, with times in the team's zone. */
export async function exportSchedule(
  context: UserContext,
  teamId: string,
  filter: ExportFilter,
): Promise<ScheduleExport> {
  const { db, rateLimiter, userId } = context;
  const { timezone } = await getTeam(context, teamId);
  await rateLimiter.consume(EXPORT_RATE_LIMIT, userId);

  const period = getDateRangeInterval(filter, timezone);
  const where = {
    teamId,
    assigneeId: filter.assigneeId,
    deletedAt: null,
    start: { gte: period.start, lt: period.end },
  };
  if ((await db.shift.count({ where })) > MAX_EXPORTED_SHIFTS) {
    throw new TooManyShiftsError(MAX_EXPORTED_SHIFTS);
  }
  const shifts = await db.shift.findMany({
    where,
    select: {
      assignee: { select: { name: true } },
      printedName: true,
      start: true,
      end: true,
      roleLabel: true,
      notes: true,
    },
    orderBy: [{ start: "asc" }, { end: "asc" }, { id: "asc" }],
  });

  const rows = shifts.map((shift) => {
    const interval = { start: shift.start.toISOString(), end: shift.end.toISOString() };
    const { date, start, end } = toWallInterval(interval, timezone);
    const name = shift.assignee?.name ?? shift.printedName;
    return [name, date, start, end, shift.roleLabel, shift.notes];
  });
  const table = Papa.unparse([COLUMN_NAMES, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return {
    fileName: `schedule-${filter.startDate}-to-${filter.endDate}.csv`,
    csv: `${BYTE_ORDER_MARK}${table}\r\n`,
    shiftCount: rows.length,
  };
}
