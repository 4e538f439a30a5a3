import type { Member } from "@rotapin/core/schemas/teams";
import type { UserContext } from "../../context";
import { deleteMemberAlertData } from "../alerts/cleanup";
import { queueNotice } from "../alerts/queue";
import { emitEvent } from "../events/emit";
import { notifyUserTeamsChanged } from "../events/membership-signal";
import { findFutureShifts } from "../shifts/queries";
import { writeShifts } from "../shifts/write";
import { cancelRequestsOfMember } from "../swaps/cancellation";
import { assertAdmin, type Actor } from "./access";
import { replaceJoinCode } from "./join-codes";
import { assertNotLastAdmin, getActiveMember, listActiveMembers, listAdminIds } from "./members";
import { runMemberTransaction, type MemberTransaction } from "./transaction";

/** Ends a membership, by leaving or removal. The member's future shifts become unassigned. */
export async function deactivateMembership(
  transaction: MemberTransaction,
  member: Actor,
): Promise<void> {
  const { db, team, now, actor } = transaction;
  const { userId } = member;
  const isLeaving = userId === actor.userId;
  const where = { teamId: team.id, userId };
  await assertNotLastAdmin(transaction, member);
  await db.membership.updateMany({
    where,
    data: { status: "removed", role: "member", isRejoinBlocked: !isLeaving },
  });

  await cancelRequestsOfMember(transaction, userId);
  const shifts = await findFutureShifts(db, { teamId: team.id, assigneeId: userId }, now);
  await writeShifts(
    transaction,
    shifts.map(({ id, version }) => ({ type: "update", id, version, state: { assigneeId: null } })),
    "memberDeparture",
  );
  await db.timeOff.deleteMany({ where });
  await db.nameAlias.deleteMany({ where });
  await deleteMemberAlertData(transaction, userId);

  if (isLeaving) {
    queueNotice(transaction, await listAdminIds(db, team.id), {
      title: `${member.displayName} left the team`,
      target: { screen: "schedule" },
    });
  }
  emitEvent(transaction, { type: "members.changed" });
  emitEvent(transaction, { type: "timeOff.changed" });
  await notifyUserTeamsChanged(db, userId);
}

export function leaveTeam(context: UserContext, teamId: string): Promise<void> {
  return runMemberTransaction(context, teamId, (transaction) =>
    deactivateMembership(transaction, transaction.actor),
  );
}

/** Returns the remaining members. Removing oneself is leaving, and returns an empty list. */
export function removeMember(
  context: UserContext,
  { teamId, userId, keepJoinCode }: { teamId: string; userId: string; keepJoinCode: boolean },
): Promise<Member[]> {
  return runMemberTransaction(context, teamId, async (transaction) => {
    if (userId === transaction.actor.userId) {
      await deactivateMembership(transaction, transaction.actor);
      return [];
    }
    assertAdmin(transaction.actor);
    await deactivateMembership(transaction, await getActiveMember(transaction, userId));
    if (!keepJoinCode) await replaceJoinCode(transaction);
    return listActiveMembers(transaction.db, teamId);
  });
}
