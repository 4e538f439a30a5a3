import type { Member, MemberRole } from "@rotapin/core/schemas/teams";
import type { UserContext } from "../../context";
import { Prisma } from "../../generated/prisma/client";
import type { DatabaseClient } from "../database/client";
import { ConflictError, NotFoundError } from "../errors";
import { emitEvent } from "../events/emit";
import { findActor, requireAdmin, requireMember, type Actor } from "./access";
import { runAdminTransaction, type TeamTransaction } from "./transaction";

/** The only serializer of people for their teammates. It selects no contact column. */
async function queryMembers(db: DatabaseClient, teamId: string, condition: Prisma.Sql) {
  const rows = await db.$queryRaw<(Omit<Member, "joinedAt"> & { joinedAt: Date })[]>`
    SELECT "userId", "User".name AS "displayName", role::text, status::text, "joinedAt"
    FROM "Membership" JOIN "User" ON "User".id = "userId"
    WHERE "teamId" = ${teamId}::uuid AND ${condition}
    ORDER BY lower("User".name), "userId"`;
  return rows.map((row): Member => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

export function listActiveMembers(db: DatabaseClient, teamId: string): Promise<Member[]> {
  return queryMembers(db, teamId, Prisma.sql`status = 'active'`);
}

export function countActiveMembers(db: DatabaseClient, teamId: string): Promise<number> {
  return db.membership.count({ where: { teamId, status: "active" } });
}

export async function listAdminIds(db: DatabaseClient, teamId: string): Promise<string[]> {
  const admins = await queryMembers(db, teamId, Prisma.sql`status = 'active' AND role = 'admin'`);
  return admins.map(({ userId }) => userId);
}

export async function listMembers(context: UserContext, teamId: string): Promise<Member[]> {
  await requireMember(context, teamId);
  return listActiveMembers(context.db, teamId);
}

/** People whom an admin removed and who may not rejoin yet. */
export async function listRemovedMembers(context: UserContext, teamId: string): Promise<Member[]> {
  await requireAdmin(context, teamId);
  return queryMembers(context.db, teamId, Prisma.sql`"isRejoinBlocked" AND "deletedAt" IS NULL`);
}

export async function getActiveMember({ db, team }: TeamTransaction, userId: string) {
  const member = await findActor(db, team.id, userId);
  if (!member) throw new NotFoundError("member");
  return member;
}

export async function assertNotLastAdmin({ db, team }: TeamTransaction, member: Actor) {
  if (member.role !== "admin" || (await listAdminIds(db, team.id)).length > 1) return;
  const message = `${team.name} needs an admin. Make someone else an admin first.`;
  throw new ConflictError("LAST_ADMIN", message, { teamId: team.id });
}

export function setMemberRole(
  context: UserContext,
  { teamId, userId, role }: { teamId: string; userId: string; role: MemberRole },
): Promise<Member[]> {
  return runAdminTransaction(context, teamId, async (transaction) => {
    const member = await getActiveMember(transaction, userId);
    if (member.role !== role) {
      await assertNotLastAdmin(transaction, member);
      await transaction.db.membership.updateMany({ where: { teamId, userId }, data: { role } });
      emitEvent(transaction, { type: "members.changed" });
    }
    return listActiveMembers(transaction.db, teamId);
  });
}

export function allowRejoin(context: UserContext, teamId: string, userId: string): Promise<void> {
  return runAdminTransaction(context, teamId, async (transaction) => {
    const { count } = await transaction.db.membership.updateMany({
      where: { teamId, userId, status: "removed" },
      data: { isRejoinBlocked: false },
    });
    if (count === 0) throw new NotFoundError("removed member");
    emitEvent(transaction, { type: "members.changed" });
  });
}
