import type { TeamSequences } from "@rotapin/core/schemas/frames";
import type { ServerContext } from "../../context";
import { Prisma } from "../../generated/prisma/client";
import { queryPrepared } from "../database/client";

/** Maps each session that is still valid to its user's teams and their latest event numbers. */
export async function readSessionTeams(
  { pool, clock }: ServerContext,
  sessionIds: string[],
): Promise<Map<string, TeamSequences>> {
  const rows = await queryPrepared<{ id: string; sequences: TeamSequences }>(
    pool,
    "readSessionTeams",
    Prisma.sql`
      SELECT id, (
        SELECT coalesce(json_object_agg("teamId", "eventSequence"), '{}')
        FROM "Membership" JOIN "Team" ON "Team".id = "teamId"
        WHERE "userId" = session."userId" AND status = 'active'
      ) AS sequences
      FROM "Session" session
      WHERE id = ANY(${sessionIds}::uuid[]) AND "expiresAt" > ${clock.now()}::timestamptz`,
  );
  return new Map(rows.map(({ id, sequences }) => [id, sequences]));
}

/** The number of the team's last stored event from before the user joined. */
export async function readJoinSequence(
  { db }: ServerContext,
  teamId: string,
  userId: string,
): Promise<number> {
  const [event] = await db.$queryRaw<{ sequence: number }[]>`
    SELECT sequence FROM "TeamEvent" JOIN "Membership" USING ("teamId")
    WHERE "teamId" = ${teamId}::uuid AND "userId" = ${userId}::uuid AND "createdAt" < "joinedAt"
    ORDER BY sequence DESC LIMIT 1`;
  return event?.sequence ?? 0;
}
