import type { SwapRequest } from "@rotapin/core/schemas/swaps";
import { emitEvent } from "../events/emit";
import type { AppliedShiftChange } from "../shifts/plan-write";
import type { MemberTransaction } from "../teams/transaction";
import { queuePartyNotices, REQUEST_NOUNS } from "./notices";
import { buildUnfinishedFilter, findRequests, findRequestsOnShifts } from "./queries";

type CancelReason = NonNullable<SwapRequest["cancelReason"]>;

const CANCEL_DETAILS: Record<CancelReason, string> = {
  shiftEdited: "A shift in it was changed.",
  shiftDeleted: "A shift in it was deleted.",
  memberLeft: "The other person is no longer on the team.",
};

async function cancelRequests(
  transaction: MemberTransaction,
  requests: SwapRequest[],
  cancelReason: CancelReason,
  changedAssigneeIds?: Set<string>,
) {
  if (requests.length === 0) return;
  const { db, actor, now } = transaction;
  await db.swapRequest.updateMany({
    where: { id: { in: requests.map(({ id }) => id) } },
    data: { status: "cancelled", cancelReason, closedAt: now, closedById: actor.userId },
  });
  for (const request of requests) {
    const text = {
      title: `The ${REQUEST_NOUNS[request.type]} was cancelled`,
      detail: CANCEL_DETAILS[cancelReason],
    };
    queuePartyNotices(transaction, request, text, changedAssigneeIds);
  }
  emitEvent(transaction, { type: "swaps.changed" });
}

/** Cancels every unfinished request that has a changed shift on either side. */
export async function cancelRequestsOnShifts(
  transaction: MemberTransaction,
  changes: AppliedShiftChange[],
): Promise<void> {
  const shiftIds = changes.filter(({ kind }) => kind !== "created").map(({ shift }) => shift.id);
  const requests = await findRequestsOnShifts(transaction, shiftIds);
  const deletedShiftIds = new Set<string | null>(
    changes.filter(({ kind }) => kind === "deleted").map(({ shift }) => shift.id),
  );
  const hasDeletedShift = ({ shiftId, targetShiftId }: SwapRequest) =>
    deletedShiftIds.has(shiftId) || deletedShiftIds.has(targetShiftId);
  const editedRequests = requests.filter((request) => !hasDeletedShift(request));
  const assigneeIds = new Set(changes.flatMap(({ before }) => before?.assigneeId ?? []));
  await cancelRequests(transaction, requests.filter(hasDeletedShift), "shiftDeleted", assigneeIds);
  await cancelRequests(transaction, editedRequests, "shiftEdited", assigneeIds);
}

/** The requester still needs someone for the shift, so the request reopens instead of closing. */
async function withdrawOffersOfMember(transaction: MemberTransaction, takerId: string) {
  const { db, team, now } = transaction;
  const where = { ...buildUnfinishedFilter(team.id, now), takerId };
  const requests = await findRequests(db, where);
  if (requests.length === 0) return;
  await db.swapRequest.updateMany({ where, data: { status: "open", takerId: null } });
  for (const request of requests) {
    queuePartyNotices(transaction, request, {
      title: `Your ${REQUEST_NOUNS[request.type]} needs someone again`,
      detail: `${request.takerName} is no longer on the team.`,
    });
  }
  emitEvent(transaction, { type: "swaps.changed" });
}

export async function cancelRequestsOfMember(
  transaction: MemberTransaction,
  userId: string,
): Promise<void> {
  const { db, team, now } = transaction;
  const requests = await findRequests(db, {
    ...buildUnfinishedFilter(team.id, now),
    OR: [{ requesterId: userId }, { targetUserId: userId }],
  });
  await cancelRequests(transaction, requests, "memberLeft");
  await withdrawOffersOfMember(transaction, userId);
  // Notes give personal reasons, so they do not outlive the membership.
  await db.swapRequest.updateMany({
    where: { teamId: team.id, requesterId: userId, note: { not: null } },
    data: { note: null },
  });
}
