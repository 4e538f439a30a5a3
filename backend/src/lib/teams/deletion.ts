import type { UserContext } from "../../context";
import { deleteMemberAlertData } from "../alerts/cleanup";
import type { DatabaseClient } from "../database/client";
import { ConflictError } from "../errors";
import { notifyUserTeamsChanged } from "../events/membership-signal";
import { enqueueJob, type JobDefinition } from "../jobs/queue";
import { countActiveMembers } from "./members";
import { runAdminTransaction, type MemberTransaction } from "./transaction";

const PURGE_JOB_NAME = "purgeDeletedTeams";
const PURGE_BATCH_SIZE = 1000;

/**
 * Deletes a team whose only member is the actor. Its data is out of reach at once and is purged by
 * a job, because cascading through years of shifts takes longer than a request may.
 */
export async function markTeamDeleted(transaction: MemberTransaction): Promise<void> {
  const { db, team, actor, now } = transaction;
  const { userId } = actor;
  // The id is unique, and too long to be accepted as a join code.
  await db.team.update({ where: { id: team.id }, data: { deletedAt: now, joinCode: team.id } });
  await db.membership.updateMany({
    where: { teamId: team.id, userId },
    data: { status: "removed" },
  });
  await db.reminder.deleteMany({ where: { userId, shift: { teamId: team.id } } });
  await deleteMemberAlertData(transaction, userId);
  await notifyUserTeamsChanged(db, userId);
  await enqueueJob(db, PURGE_JOB_NAME);
}

export function deleteTeam(context: UserContext, teamId: string): Promise<void> {
  return runAdminTransaction(context, teamId, async (transaction) => {
    if ((await countActiveMembers(transaction.db, teamId)) > 1) {
      const message = "Only a team with no one else in it can be deleted";
      throw new ConflictError("TEAM_NOT_EMPTY", message);
    }
    await markTeamDeleted(transaction);
  });
}

/** Deletes a batch of one deleted team's rows. Returns false if no such team is available. */
async function purgeNextBatch(db: DatabaseClient): Promise<boolean> {
  const [team] = await db.$queryRaw<{ id: string }[]>`
    SELECT id FROM "Team" WHERE "deletedAt" IS NOT NULL
    ORDER BY "deletedAt" LIMIT 1 FOR UPDATE SKIP LOCKED`;
  if (!team) return false;

  const teamId = team.id;
  const limit = PURGE_BATCH_SIZE;
  const shifts = await db.shift.deleteMany({ where: { teamId }, limit });
  const messages = await db.message.deleteMany({ where: { conversation: { teamId } }, limit });
  if (shifts.count + messages.count === 0) await db.team.delete({ where: { id: teamId } });
  return true;
}

export const purgeTeamsJob: JobDefinition = {
  name: PURGE_JOB_NAME,
  cron: "53 * * * *",
  async run({ db }, signal) {
    let hasMore = true;
    while (hasMore && !signal.aborted) hasMore = await db.$transaction(purgeNextBatch);
  },
};
