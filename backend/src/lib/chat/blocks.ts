import type { Person } from "@rotapin/core/schemas/chat";
import type { UserContext } from "../../context";
import { ForbiddenError, ValidationError } from "../errors";

export function listBlockedPeople({ db, userId }: UserContext): Promise<Person[]> {
  return db.$queryRaw<Person[]>`
    SELECT id AS "userId", name AS "displayName" FROM "UserBlock" JOIN "User" ON id = "blockedId"
    WHERE "blockerId" = ${userId}::uuid
    ORDER BY lower(name), id`;
}

/** Stops direct messages both ways, in every team. Returns the updated list. */
export async function blockPerson(context: UserContext, blockedId: string): Promise<Person[]> {
  const { db, userId } = context;
  if (blockedId === userId) throw new ValidationError("You can't block yourself");
  // The list shows names, so only a present or past member of the user's teams can be added to it.
  const sharedTeamCount = await db.membership.count({
    where: { userId: blockedId, team: { memberships: { some: { userId, status: "active" } } } },
  });
  if (sharedTeamCount === 0) throw new ForbiddenError();
  await db.userBlock.createMany({ data: { blockerId: userId, blockedId }, skipDuplicates: true });
  return listBlockedPeople(context);
}

/** Returns the updated list. */
export async function unblockPerson(context: UserContext, blockedId: string): Promise<Person[]> {
  await context.db.userBlock.deleteMany({ where: { blockerId: context.userId, blockedId } });
  return listBlockedPeople(context);
}
