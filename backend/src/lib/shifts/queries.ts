import { MAX_SHIFT_HOURS, MAX_SHIFTS_PER_RANGE } from "@rotapin/core/limits";
import type { Shift, ShiftRange } from "@rotapin/core/schemas/shifts";
import { DAY_MS, HOUR_MS } from "@rotapin/core/time/intervals";
import type { UserContext } from "../../context";
import { Prisma } from "../../generated/prisma/client";
import { queryPrepared, type DatabaseClient } from "../database/client";
import { ForbiddenError, NotFoundError, ValidationError } from "../errors";
import { requireMember, type Viewer } from "../teams/access";
import { SHIFT_JSON } from "./shift-json";

const ROLE_LABEL_LOOKBACK_DAYS = 90;
const MAX_ROLE_LABEL_COUNT = 50;

export class TooManyShiftsError extends ValidationError {
  constructor(maxCount: number) {
    const limit = maxCount.toLocaleString("en-US");
    super(`These days have more than ${limit} shifts. Choose fewer days.`);
  }
}

interface ShiftsRow {
  /** The text of a `Shift[]`, or null if more than the query's `maxCount` shifts match. */
  json: string | null;
}

/** The only shift serializer: a query that returns one `ShiftsRow`. */
function buildShiftsQuery(condition: Prisma.Sql, maxCount?: number): Prisma.Sql {
  const limit = Prisma.raw(maxCount === undefined ? "NULL" : String(maxCount + 1));
  return Prisma.sql`
    SELECT CASE WHEN count(*) = ${limit} THEN NULL
      ELSE concat('[', string_agg("shiftJson", ','), ']') END AS json
    FROM (
      SELECT ${SHIFT_JSON} AS "shiftJson"
      FROM "Shift" shift LEFT JOIN "User" assignee ON assignee.id = "assigneeId"
      WHERE ${condition}
      ORDER BY shift.start, shift."end", shift.id LIMIT ${limit}
    ) record`;
}

function buildRangeCondition({ from, to }: ShiftRange): Prisma.Sql {
  // The length cap gives the index on `start` a lower bound.
  const earliestStart = new Date(Date.parse(from) - MAX_SHIFT_HOURS * HOUR_MS).toISOString();
  return Prisma.sql`
    shift."deletedAt" IS NULL AND shift."end" > ${from}::timestamptz
    AND shift.start > ${earliestStart}::timestamptz AND shift.start < ${to}::timestamptz`;
}

function getShiftsJson({ json }: ShiftsRow): string {
  if (json === null) throw new TooManyShiftsError(MAX_SHIFTS_PER_RANGE);
  return json;
}

async function queryShifts(
  db: DatabaseClient,
  condition: Prisma.Sql,
  maxCount?: number,
): Promise<Shift[]> {
  const [row] = await db.$queryRaw<[ShiftsRow]>(buildShiftsQuery(condition, maxCount));
  return JSON.parse(getShiftsJson(row));
}

/** Includes deleted shifts and shifts of any team; the caller authorizes. */
export function findShiftsByIds(db: DatabaseClient, shiftIds: string[]): Promise<Shift[]> {
  return queryShifts(db, Prisma.sql`shift.id = ANY(${shiftIds}::uuid[])`);
}

export function findShiftsInRange(
  db: DatabaseClient,
  teamId: string,
  range: ShiftRange,
): Promise<Shift[]> {
  return queryShifts(
    db,
    Prisma.sql`"teamId" = ${teamId}::uuid AND ${buildRangeCondition(range)}`,
    MAX_SHIFTS_PER_RANGE,
  );
}

export function findFutureShifts(
  db: DatabaseClient,
  { teamId, assigneeId }: { teamId: string; assigneeId?: string },
  now: Date,
): Promise<Shift[]> {
  return queryShifts(
    db,
    Prisma.sql`
      "teamId" = ${teamId}::uuid AND shift."deletedAt" IS NULL AND shift.start > ${now}::timestamptz
      ${assigneeId ? Prisma.sql`AND "assigneeId" = ${assigneeId}::uuid` : Prisma.empty}`,
  );
}

/** The most frequent read: one prepared statement authorizes it and returns JSON text. */
export async function getTeamShiftsJson(
  { pool, userId }: UserContext,
  teamId: string,
  range: ShiftRange,
): Promise<string> {
  const condition = Prisma.sql`shift."teamId" = ${teamId}::uuid AND ${buildRangeCondition(range)}`;
  const [row] = await queryPrepared<ShiftsRow>(
    pool,
    "getTeamShiftsJson",
    Prisma.sql`
      SELECT (${buildShiftsQuery(condition, MAX_SHIFTS_PER_RANGE)}) AS json FROM "Membership"
      WHERE "teamId" = ${teamId}::uuid AND "userId" = ${userId}::uuid AND status = 'active'`,
  );
  if (!row) throw new ForbiddenError("NOT_A_MEMBER");
  return getShiftsJson(row);
}

/** The user's own shifts across all of their current teams. */
export function listOwnShifts({ db, userId }: UserContext, range: ShiftRange): Promise<Shift[]> {
  return queryShifts(
    db,
    Prisma.sql`
      "assigneeId" = ${userId}::uuid AND ${buildRangeCondition(range)} AND "teamId" IN (
        SELECT "teamId" FROM "Membership" WHERE "userId" = ${userId}::uuid AND status = 'active'
      )`,
    MAX_SHIFTS_PER_RANGE,
  );
}

/** Returns a shift of one of the user's teams, even a deleted one. */
export async function getShift(viewer: Viewer, shiftId: string): Promise<Shift> {
  const [shift] = await findShiftsByIds(viewer.db, [shiftId]);
  if (!shift) throw new NotFoundError("shift");
  await requireMember(viewer, shift.teamId);
  return shift;
}

/** The team's recent role labels, most used first. */
export async function listRoleLabels(context: UserContext, teamId: string): Promise<string[]> {
  await requireMember(context, teamId);
  const since = new Date(context.clock.now().getTime() - ROLE_LABEL_LOOKBACK_DAYS * DAY_MS);
  const groups = await context.db.shift.groupBy({
    by: "roleLabel",
    where: { teamId, deletedAt: null, start: { gt: since } },
    orderBy: [{ _count: { roleLabel: "desc" } }, { roleLabel: "asc" }],
    take: MAX_ROLE_LABEL_COUNT,
  });
  return groups.flatMap(({ roleLabel }) => roleLabel ?? []);
}
