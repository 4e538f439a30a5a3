import type { Shift } from "@rotapin/core/schemas/shifts";
import { DAY_MS } from "@rotapin/core/time/intervals";
import { toWallInterval, toWallTime } from "@rotapin/core/time/zones";
import type { DatabaseClient } from "../../database/client";
import type { RosterContext } from "../../roster/types";
import { getMemberAliases } from "../memory/name-matching";
import { loadTeamMemory } from "../memory/queries";

const PAST_SHIFT_LOOKBACK_DAYS = 56;
const MAX_PAST_SHIFTS = 1000;

type PastShift = Pick<Shift, "assigneeId" | "start" | "end">;

/** Selects one JSON value, because Prisma blocks the event loop while it maps this many rows. */
async function listPastShifts(db: DatabaseClient, teamId: string, now: Date): Promise<PastShift[]> {
  const since = new Date(now.getTime() - PAST_SHIFT_LOOKBACK_DAYS * DAY_MS);
  const [{ json }] = await db.$queryRaw<[{ json: string }]>`
    SELECT coalesce(json_agg(shift), '[]')::text AS json FROM (
      SELECT "assigneeId", start, "end" FROM "Shift"
      WHERE "teamId" = ${teamId}::uuid AND "deletedAt" IS NULL AND start > ${since}::timestamptz
      ORDER BY start DESC LIMIT ${MAX_PAST_SHIFTS}
    ) shift`;
  return JSON.parse(json);
}

export async function loadRosterContext(
  db: DatabaseClient,
  teamId: string,
  uploadedAt: Date,
): Promise<RosterContext> {
  const { timezone } = await db.team.findUniqueOrThrow({ where: { id: teamId } });
  const { members, aliases, terms } = await loadTeamMemory(db, teamId);
  const pastShifts = await listPastShifts(db, teamId, uploadedAt);

  return {
    today: toWallTime(uploadedAt, timezone).date,
    timezone,
    members: members.map(({ id, displayName }) => ({ id, displayName })),
    legend: Object.fromEntries(
      terms.flatMap(({ term }) => (term.kind === "code" ? [[term.text, term.times]] : [])),
    ),
    timeWords: Object.fromEntries(
      terms.flatMap(({ term }) => (term.kind === "word" ? [[term.text, term.time]] : [])),
    ),
    nameAliases: getMemberAliases(aliases),
    pastShifts: pastShifts.map((shift) => {
      const { start, end } = toWallInterval(shift, timezone);
      return { memberId: shift.assigneeId, start, end };
    }),
  };
}
