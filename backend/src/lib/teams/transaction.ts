import type { AlertEntry } from "@rotapin/core/alerts/merge";
import type { ServerContext, UserContext } from "../../context";
import type { Team as TeamRecord } from "../../generated/prisma/client";
import type { Clock } from "../../services";
import { savePendingAlerts } from "../alerts/queue";
import type { DatabaseClient } from "../database/client";
import { ForbiddenError } from "../errors";
import { savePendingEvents, type PendingEvent } from "../events/emit";
import { assertAdmin, requireMember, type Actor } from "./access";

/**
 * Every write to a team's data holds the lock on the team's row, so writes to one team are
 * serialized. Inside a transaction use only `db`: waiting on the pool could exhaust it.
 */
export interface TeamTransaction {
  db: DatabaseClient;
  team: TeamRecord;
  now: Date;
  /** Null for work that the server starts, such as expiring requests. */
  actor: Actor | null;
  pendingEvents: PendingEvent[];
  pendingAlerts: AlertEntry[];
}

export interface MemberTransaction extends TeamTransaction {
  actor: Actor;
}

/** Locks the team inside the open transaction `db`, then saves the queued alerts and events. */
export async function runWithTeamLock<Result>(
  { db, clock }: { db: DatabaseClient; clock: Clock },
  teamId: string,
  operation: (transaction: TeamTransaction) => Promise<Result>,
): Promise<Result> {
  const [team] = await db.$queryRaw<TeamRecord[]>`
    SELECT * FROM "Team" WHERE id = ${teamId}::uuid FOR NO KEY UPDATE`;
  if (!team) throw new ForbiddenError("NOT_A_MEMBER");
  const transaction: TeamTransaction = {
    db,
    team,
    now: clock.now(),
    actor: null,
    pendingEvents: [],
    pendingAlerts: [],
  };
  const result = await operation(transaction);
  await savePendingAlerts(transaction);
  await savePendingEvents(transaction);
  return result;
}

export function runTeamTransaction<Result>(
  { db, clock, lockQueue }: ServerContext,
  teamId: string,
  operation: (transaction: TeamTransaction) => Promise<Result>,
): Promise<Result> {
  return lockQueue.runExclusively(teamId, () =>
    db.$transaction((client) => runWithTeamLock({ db: client, clock }, teamId, operation)),
  );
}

/** Checks membership under the lock, so a removal or demotion takes effect immediately. */
export function runMemberTransaction<Result>(
  context: UserContext,
  teamId: string,
  operation: (transaction: MemberTransaction) => Promise<Result>,
): Promise<Result> {
  return runTeamTransaction(context, teamId, async (transaction) => {
    const actor = await requireMember({ db: transaction.db, userId: context.userId }, teamId);
    return operation(Object.assign(transaction, { actor }));
  });
}

export function runAdminTransaction<Result>(
  context: UserContext,
  teamId: string,
  operation: (transaction: MemberTransaction) => Promise<Result>,
): Promise<Result> {
  return runMemberTransaction(context, teamId, (transaction) => {
    assertAdmin(transaction.actor);
    return operation(transaction);
  });
}
