import { DAY_MS } from "@rotapin/core/time/intervals";
import { toWallInterval, toWallTime } from "@rotapin/core/time/zones";
import type { DatabaseClient } from "../../database/client";
import type { RosterContext } from "../../roster/types";
import { getMemberAliases } from "../memory/name-matching";
import { loadTeamMemory } from "../memory/queries";

const PAST_SHIFT_LOOKBACK_DAYS = 56;
const MAX_PAST_SHIFTS = 1000;

export async function loadRosterContext(
  db: DatabaseClient,
  teamId: string,
  uploadedAt: Date,
): Promise<RosterContext> {
  const { timezone } = await db.team.findUniqueOrThrow({ where: { id: teamId } });
  const { members, aliases, terms } = await loadTeamMemory(db, teamId);
  const since = new Date(uploadedAt.getTime() - PAST_SHIFT_LOOKBACK_DAYS * DAY_MS);
  const pastShifts = await db.shift.findMany({
    where: { teamId, deletedAt: null, start: { gt: since } },
    select: { assigneeId: true, start: true, end: true },
    orderBy: { start: "desc" },
    take: MAX_PAST_SHIFTS,
  });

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
      const interval = { start: shift.start.toISOString(), end: shift.end.toISOString() };
      const { start, end } = toWallInterval(interval, timezone);
      return { memberId: shift.assigneeId, start, end };
    }),
  };
}
