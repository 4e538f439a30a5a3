import type { Notice } from "@rotapin/core/schemas/alerts";
import type { RequestAction, RequestType, SwapRequest } from "@rotapin/core/schemas/swaps";
import { getRequestPhase, listPartyIds } from "@rotapin/core/swaps/state-machine";
import { queueNotice } from "../alerts/queue";
import { listAdminIds } from "../teams/members";
import type { MemberTransaction, TeamTransaction } from "../teams/transaction";

export const REQUEST_NOUNS: Record<RequestType, string> = {
  swap: "swap",
  cover: "cover request",
  openShift: "open shift request",
};

type NoticeText = Pick<Notice, "title" | "detail">;

/** For a swap, each party's notice shows their own shift, never the other person's. */
function getNoticeShift(
  request: SwapRequest,
  userId?: string,
): Pick<Notice, "shiftId" | "interval"> {
  const { targetShiftId, targetShift, part } = request;
  // With `shiftId`, a later change to the whole shift would be reported as the part's new time.
  if (part) return { interval: part };
  const [shiftId, { start, end }] =
    targetShiftId && targetShift && userId === request.targetUserId
      ? [targetShiftId, targetShift]
      : [request.shiftId, request.shift];
  return { shiftId, interval: { start, end } };
}

/**
 * If `hasShiftChanged`, the recipient's alert already lists their shift's new state, so the notice
 * omits the time that it replaced.
 */
function queuePartyNotice(
  transaction: TeamTransaction,
  request: SwapRequest,
  { userId, hasShiftChanged }: { userId: string; hasShiftChanged: boolean },
  text: NoticeText,
) {
  const isAboutOwnShift = request.type !== "openShift" || userId === request.takerId;
  queueNotice(transaction, [userId], {
    ...text,
    ...(hasShiftChanged && isAboutOwnShift ? {} : getNoticeShift(request, userId)),
    isAboutOwnShift,
    target: { screen: "swaps", tab: "mine" },
  });
}

/** `changedAssigneeIds` are the people whose shifts changed in the same transaction. */
export function queuePartyNotices(
  transaction: TeamTransaction,
  request: SwapRequest,
  text: NoticeText,
  changedAssigneeIds = new Set<string>(),
): void {
  for (const userId of listPartyIds(request)) {
    const hasShiftChanged = changedAssigneeIds.has(userId);
    queuePartyNotice(transaction, request, { userId, hasShiftChanged }, text);
  }
}

/** States whether `userId` works the shift, so that no earlier step is mistaken for a handover. */
function describeAssignment(request: SwapRequest, userId: string): string | undefined {
  if (request.completedAt) return undefined;
  if (userId === request.takerId) return "You're not working this shift.";
  if (request.type === "openShift") return undefined;
  return getRequestPhase(request) === "awaitingApproval"
    ? "This shift is still yours until an admin approves."
    : "This shift is still yours.";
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
  for (const adminId of adminIds) {
    queueNotice(transaction, [adminId], {
      title: "A request needs your approval",
      detail: details[request.type],
      ...getNoticeShift(request, adminId),
      isAboutOwnShift: request.type !== "openShift" && listPartyIds(request).includes(adminId),
      target: { screen: "swaps", tab: "approval" },
    });
  }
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
    const recipient = { userId, hasShiftChanged: request.completedAt !== null };
    queuePartyNotice(transaction, request, recipient, {
      title: `${actor.displayName} ${describeAction(request, action)}`,
      detail: describeAssignment(request, userId),
    });
  }
}
