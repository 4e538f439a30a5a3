import type { Team } from "@rotapin/core/schemas/teams";
import { Prisma } from "../../generated/prisma/client";
import { ForbiddenError } from "../errors";
import type { Viewer } from "./access";

async function queryTeams({ db, userId }: Viewer, condition: Prisma.Sql): Promise<Team[]> {
  const rows = await db.$queryRaw<(Omit<Team, "createdAt"> & { createdAt: Date })[]>`
    SELECT id, name, "joinCode", "requireApproval", timezone, "weekStartsOn", "minRestHours",
      "maxWeeklyHours", "eventSequence", "createdAt", role::text,
      (SELECT count(*)::int FROM "Membership" WHERE "teamId" = id AND status = 'active')
        AS "memberCount"
    FROM "Membership" JOIN "Team" ON id = "teamId"
    WHERE "userId" = ${userId}::uuid AND status = 'active' AND ${condition}
    ORDER BY "joinedAt", id`;
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export function listTeams(viewer: Viewer): Promise<Team[]> {
  return queryTeams(viewer, Prisma.sql`TRUE`);
}

/** Throws NOT_A_MEMBER unless the viewer is an active member, so it also authorizes a read. */
export async function getTeam(viewer: Viewer, teamId: string): Promise<Team> {
  const [team] = await queryTeams(viewer, Prisma.sql`id = ${teamId}::uuid`);
  if (!team) throw new ForbiddenError("NOT_A_MEMBER");
  return team;
}
