import type { UserContext } from "../../context";
import type { DatabaseClient } from "../database/client";
import { UnauthorizedError } from "../errors";
import { findActor } from "../teams/access";
import { runWithTeamLock, type MemberTransaction } from "../teams/transaction";

/**
 * Serializes changes to one account and its set of teams. Lock order is the user, then teams by
 * ascending id, which rules out deadlocks.
 */
export function runUserTransaction<Result>(
  context: UserContext,
  operation: (db: DatabaseClient) => Promise<Result>,
): Promise<Result> {
  async function runWithUserLock(db: DatabaseClient) {
    const rowCount = await db.$executeRaw`
      SELECT FROM "User" WHERE id = ${context.userId}::uuid AND "deletedAt" IS NULL
      FOR NO KEY UPDATE`;
    if (rowCount === 0) throw new UnauthorizedError();
    return operation(db);
  }
  return context.lockQueue.runExclusively(context.userId, () =>
    context.db.$transaction(runWithUserLock),
  );
}

/** Runs `operation` for each of the user's teams, inside the user transaction `db`. */
export async function runInEachTeam(
  { userId, clock }: UserContext,
  db: DatabaseClient,
  operation: (transaction: MemberTransaction) => Promise<void>,
): Promise<void> {
  const memberships = await db.membership.findMany({
    where: { userId, status: "active" },
    orderBy: { teamId: "asc" },
  });
  for (const { teamId } of memberships) {
    await runWithTeamLock({ db, clock }, teamId, async (transaction) => {
      // An admin may have removed the user while this transaction waited for the lock.
      const actor = await findActor(db, teamId, userId);
      if (actor) await operation(Object.assign(transaction, { actor }));
    });
  }
}
