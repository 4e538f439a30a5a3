import type { MemberRole } from "@rotapin/core/schemas/teams";
import type { DatabaseClient } from "../database/client";
import { ForbiddenError } from "../errors";

/** The active member on whose behalf an operation runs. */
export interface Actor {
  userId: string;
  displayName: string;
  role: MemberRole;
}

/** The user for whom a read runs. */
export interface Viewer {
  db: DatabaseClient;
  userId: string;
}

export async function findActor(
  db: DatabaseClient,
  teamId: string,
  userId: string,
): Promise<Actor | undefined> {
  const [actor] = await db.$queryRaw<Actor[]>`
    SELECT "userId", "User".name AS "displayName", role::text
    FROM "Membership" JOIN "User" ON "User".id = "userId"
    WHERE "teamId" = ${teamId}::uuid AND "userId" = ${userId}::uuid AND status = 'active'`;
  return actor;
}

/** Authorizes a read. Writes use `runMemberTransaction`, which checks under the team's lock. */
export async function requireMember({ db, userId }: Viewer, teamId: string): Promise<Actor> {
  const actor = await findActor(db, teamId, userId);
  if (!actor) throw new ForbiddenError("NOT_A_MEMBER");
  return actor;
}

export function assertAdmin({ role }: { role: MemberRole }): void {
  if (role !== "admin") throw new ForbiddenError();
}

export async function requireAdmin(viewer: Viewer, teamId: string): Promise<void> {
  assertAdmin(await requireMember(viewer, teamId));
}
