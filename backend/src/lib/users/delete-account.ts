import type { UserContext } from "../../context";
import { deleteUserAlertData } from "../alerts/cleanup";
import { buildPlaceholderEmail } from "../auth/contacts";
import { revokeUserSessions } from "../auth/sessions";
import { deleteUserChatData } from "../chat/cleanup";
import type { DatabaseClient } from "../database/client";
import { emitEvent } from "../events/emit";
import { countActiveMembers } from "../teams/members";
import { deactivateMembership } from "../teams/departure";
import { runInEachTeam, runUserTransaction } from "./transaction";

const FORMER_MEMBER_NAME = "Former member";

/** Replaces the printed name that a shift carried until that name was matched to `userId`. */
async function anonymizePrintedNames(db: DatabaseClient, userId: string) {
  const replacement = JSON.stringify({ printedName: FORMER_MEMBER_NAME });
  await db.$executeRaw`
    WITH link AS (
      SELECT change."shiftId", change.version, change.before ->> 'printedName' AS name
      FROM "Membership" membership
      JOIN "Shift" shift USING ("teamId")
      JOIN "ShiftChange" change ON change."shiftId" = shift.id
      WHERE membership."userId" = ${userId}::uuid AND change.after ->> 'assigneeId' = ${userId}
        AND (change.cause = 'nameLink' OR lower(change.before ->> 'printedName') IN (
          SELECT lower(name) FROM "ImportedShift"
          WHERE "shiftId" = shift.id AND "memberId" = ${userId}::uuid
        ))
    )
    UPDATE "ShiftChange" change SET
      before = CASE WHEN before ->> 'printedName' = link.name
        THEN before || ${replacement}::jsonb ELSE before END,
      after = CASE WHEN after ->> 'printedName' = link.name
        THEN after || ${replacement}::jsonb ELSE after END
    FROM link WHERE change."shiftId" = link."shiftId" AND change.version <= link.version`;
}

async function anonymizeUser(db: DatabaseClient, userId: string, now: Date) {
  const { email, phoneNumber } = await db.user.findUniqueOrThrow({ where: { id: userId } });
  await db.verification.deleteMany({ where: { identifier: `sign-in-otp-${email}` } });
  if (phoneNumber) await db.smsCode.deleteMany({ where: { phoneNumber } });
  await db.$executeRaw`
    UPDATE "IdempotencyKey"
    SET response = response || jsonb_build_object('assigneeName', ${FORMER_MEMBER_NAME}::text)
    WHERE response ->> 'assigneeId' = ${userId} AND "userId" IN (
      SELECT teammate."userId" FROM "Membership" own JOIN "Membership" teammate USING ("teamId")
      WHERE own."userId" = ${userId}::uuid
    )`;
  await anonymizePrintedNames(db, userId);
  await db.user.update({
    where: { id: userId },
    data: {
      name: FORMER_MEMBER_NAME,
      email: buildPlaceholderEmail(),
      phoneNumber: null,
      deletedAt: now,
    },
  });
}

/**
 * Leaves every team, deletes teams that have no other member, and erases personal data. Fails as a
 * whole with LAST_ADMIN if a team would be left with members but no admin.
 */
export function deleteAccount(context: UserContext): Promise<void> {
  const { userId } = context;
  return runUserTransaction(context, async (db) => {
    await runInEachTeam(context, db, async (transaction) => {
      const teamId = transaction.team.id;
      if ((await countActiveMembers(db, teamId)) === 1) {
        await db.team.delete({ where: { id: teamId } });
        return;
      }
      await deactivateMembership(transaction, transaction.actor);
      // Stored events contain the user's name and messages. Clients that miss them reload.
      await db.teamEvent.deleteMany({ where: { teamId } });
      emitEvent(transaction, { type: "member.renamed", userId, displayName: FORMER_MEMBER_NAME });
    });
    await deleteUserChatData(db, userId);
    await deleteUserAlertData(db, userId);
    await db.calendarFeed.deleteMany({ where: { userId } });
    await db.idempotencyKey.deleteMany({ where: { userId } });
    await revokeUserSessions(db, userId);
    await anonymizeUser(db, userId, context.clock.now());
  });
}
