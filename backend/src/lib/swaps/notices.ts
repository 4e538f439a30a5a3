import type { Notice } from "@rotapin/core/schemas/alerts";
import type { RequestAction, RequestType, SwapRequest } from "@rotapin/core/schemas/swaps";
import { getRequestPhase, listPartyIds } from "@rotapin/core/swaps/state-machine";
import type { Interval } from "@rotapin/core/time/intervals";
import { queueNotice } from "../alerts/queue";
import { listAdminIds } from "../teams/members";
import type { MemberTransaction, TeamTransaction } from "../teams/transaction";

export const REQUEST_NOUNS: Record<RequestType, string> = {
  swap: "swap",
  cover: "cover request",
  openShift: "open shift",
};

/** For a swap, a notice shows the one shift that `userId` now has, never the other person's. */
function getNoticeInterval(request: SwapRequest, userId?: string): Interval {
  const targetShiftAssigneeId = request.completedAt ? request.requesterId : request.targetUserId;
  const { start, end } =
    request.targetShift && userId === targetShiftAssigneeId
      ? request.targetShift
      : (request.part ?? request.shift);
  return { start, end };
}

/** States whether `userId` works the shift, so that no step is mistaken for a handover. */
function describeAssignment(request: SwapRequest, userId: string): string | undefined {
  const isCompleted = request.completedAt !== null;
  if (request.type === "swap")
    return isCompleted ? "You now work this shift." : "This shift is still yours.";
  if (userId === request.takerId)
    return isCompleted ? "You now work this shift." : "You're not working this shift.";
  if (request.type === "openShift") return undefined;
  if (!isCompleted) return "This shift is still yours.";
  return request.part ? "You still work the rest of the shift." : "You no longer work this shift.";
}

function queuePartyNotice(
  transaction: TeamTransaction,
  request: SwapRequest,
  userId: string,
  text: Pick<Notice, "title" | "detail">,
) {
  queueNotice(transaction, [userId], {
    ...text,
    interval: getNoticeInterval(request, userId),
    isAboutOwnShift: request.type !== "openShift" || userId === request.takerId,
    target: { screen: "swaps", tab: "mine" },
  });
}

export function queuePartyNotices(
  transaction: TeamTransaction,
  request: SwapRequest,
  text: Pick<Notice, "title" | "detail">,
): void {
  for (const userId of listPartyIds(request)) queuePartyNotice(transaction, request, userId, text);
}

function describeAction(request: SwapRequest, action: RequestAction): string {
  const noun = REQUEST_NOUNS[request.type];
  const shift =
    request.type === "openShift" ? "the open shift" : `${request.part ? "part of " : ""}your shift`;
  const descriptions: Record<RequestAction, string> = {
    offer: request.completedAt ? `took ${shift}` : `offered to take ${shift}`,
    withdraw: "withdrew their offer",
    accept: "accepted the swap",
    decline: "declined the swap",
    approve: `approved the ${noun}`,
    reject: `rejected the ${noun}`,
    cancel: `cancelled the ${noun}`,
  };
  return descriptions[action];
}

function queueApprovalNotice(
  transaction: TeamTransaction,
  request: SwapRequest,
  adminIds: string[],
) {
  const { requesterName, targetUserName, takerName } = request;
  const details: Record<RequestType, string> = {
    swap: `${requesterName} and ${targetUserName} want to swap shifts.`,
    cover: `${takerName} offered to cover for ${requesterName}.`,
    openShift: `${takerName} offered to take an open shift.`,
  };
  queueNotice(transaction, adminIds, {
    title: "A request needs your approval",
    detail: details[request.type],
    interval: getNoticeInterval(request),
    target: { screen: "swaps", tab: "approval" },
  });
}

/** Notifies the parties of `request` as it stands after `action`, and admins if approval is due. */
export async function queueActionNotices(
  transaction: MemberTransaction,
  request: SwapRequest,
  action: RequestAction,
): Promise<void> {
  const { db, team, actor } = transaction;
  const isApprovalDue = getRequestPhase(request) === "awaitingApproval";
  const approverIds = isApprovalDue ? await listAdminIds(db, team.id) : [];
  if (isApprovalDue) queueApprovalNotice(transaction, request, approverIds);

  for (const userId of listPartyIds(request)) {
    if (approverIds.includes(userId)) continue;
    queuePartyNotice(transaction, request, userId, {
      title: `${actor.displayName} ${describeAction(request, action)}`,
      detail: isApprovalDue
        ? "This shift is still yours until an admin approves."
        : describeAssignment(request, userId),
    });
  }
}
