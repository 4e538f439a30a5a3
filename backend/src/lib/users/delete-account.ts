import type { UserContext } from "../../context";
import { deleteUserAlertData } from "../alerts/cleanup";
import { revokeUserSessions } from "../auth/sessions";
import { deleteUserChatData } from "../chat/cleanup";
import type { DatabaseClient } from "../database/client";
import { emitEvent } from "../events/emit";
import { findActor } from "../teams/access";
import { markTeamDeleted } from "../teams/deletion";
import { countActiveMembers } from "../teams/members";
import { deactivateMembership } from "../teams/departure";
import { runWithTeamLock, type TeamTransaction } from "../teams/transaction";
import { anonymizeUser, FORMER_MEMBER_NAME } from "./anonymization";
import { runUserTransaction } from "./transaction";

/** Locks the user's present and former teams, and returns their ids. */
async function lockAllTeams(db: DatabaseClient, userId: string): Promise<string[]> {
  const teams = await db.$queryRaw<{ id: string }[]>`
    SELECT id FROM "Team" JOIN "Membership" ON "teamId" = id WHERE "userId" = ${userId}::uuid
    ORDER BY id FOR NO KEY UPDATE OF "Team"`;
  return teams.map(({ id }) => id);
}

async function eraseFromTeam(transaction: TeamTransaction, userId: string) {
  const { db, team } = transaction;
  const actor = await findActor(db, team.id, userId);
  if (actor) {
    const memberTransaction = Object.assign(transaction, { actor });
    if ((await countActiveMembers(db, team.id)) === 1) await markTeamDeleted(memberTransaction);
    else await deactivateMembership(memberTransaction, actor);
  }
  // Stored events contain the user's name and messages. Clients that miss them reload.
  await db.teamEvent.deleteMany({ where: { teamId: team.id } });
  emitEvent(transaction, { type: "member.renamed", userId, displayName: FORMER_MEMBER_NAME });
}

/**
 * Leaves every team, deletes teams that have no other member, and erases personal data. Fails as a
 * whole with LAST_ADMIN if a team would be left with members but no admin.
 */
export function deleteAccount(context: UserContext): Promise<void> {
  const { userId, clock } = context;
  return runUserTransaction(context, async (db) => {
    const teamIds = await lockAllTeams(db, userId);
    for (const teamId of teamIds) {
      await runWithTeamLock({ db, clock }, teamId, (transaction) =>
        eraseFromTeam(transaction, userId),
      );
    }
    await deleteUserChatData(db, userId);
    await deleteUserAlertData(db, userId);
    await db.calendarFeed.deleteMany({ where: { userId } });
    await db.idempotencyKey.deleteMany({ where: { userId } });
    await revokeUserSessions(db, userId);
    await anonymizeUser(db, { userId, teamIds, now: clock.now() });
  });
}
