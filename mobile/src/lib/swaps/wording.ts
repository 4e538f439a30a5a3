import type { SwapRequest } from "@rotapin/core/schemas/swaps";
import { getRequestPhase, listPartyIds } from "@rotapin/core/swaps/state-machine";
import { getFirstName } from "@/lib/format";
import { isDeclined } from "./lists";

type Participant = "requester" | "targetUser" | "taker" | "closedBy";

const CANCEL_REASONS: Record<NonNullable<SwapRequest["cancelReason"]>, string> = {
  shiftEdited: "Cancelled because a shift was changed",
  shiftDeleted: "Cancelled because a shift was deleted",
  memberLeft: "Cancelled because someone left the team",
};

/** "you" for the viewer, otherwise the participant's first name. */
function getObjectName(request: SwapRequest, participant: Participant, viewerId: string): string {
  if (request[`${participant}Id`] === viewerId) return "you";
  return getFirstName(request[`${participant}Name`] ?? "");
}

function getSubjectName(request: SwapRequest, participant: Participant, viewerId: string): string {
  if (request[`${participant}Id`] === viewerId) return "You";
  return getObjectName(request, participant, viewerId);
}

function formatSwapTitle(request: SwapRequest, viewerId: string): string {
  const phase = getRequestPhase(request);
  const requester = getSubjectName(request, "requester", viewerId);
  const targetUser = getObjectName(request, "targetUser", viewerId);
  if (phase === "completed") return `${requester} swapped with ${targetUser}`;
  if (phase === "awaitingApproval") {
    return `${getSubjectName(request, "targetUser", viewerId)} agreed to swap`;
  }
  if (phase === "open" && request.targetUserId === viewerId) return `${requester} wants to swap`;
  return `${requester} asked ${targetUser} to swap`;
}

/** "Jonas needs cover" or "Sana offered to cover" */
export function formatRequestTitle(request: SwapRequest, viewerId: string): string {
  const { type, status, takerId, completedAt, part } = request;
  if (type === "swap") return formatSwapTitle(request, viewerId);
  const taker = getSubjectName(request, "taker", viewerId);
  if (completedAt) return `${taker} took ${part ? "part of " : ""}the shift`;
  if (takerId) return `${taker} offered to ${type === "cover" ? "cover" : "take it"}`;
  if (type === "openShift") return "Open shift";
  const requester = getSubjectName(request, "requester", viewerId);
  const isOpenToViewer = status === "open" && request.requesterId !== viewerId;
  return isOpenToViewer ? `${requester} needs cover` : `${requester} asked for cover`;
}

/** The type of request, with the requester's name where the title does not give it. */
export function formatRequestType(request: SwapRequest, viewerId: string): string {
  const requester = getObjectName(request, "requester", viewerId);
  switch (request.type) {
    case "swap":
      return getRequestPhase(request) === "awaitingApproval" ? `Swap with ${requester}` : "Swap";
    case "cover":
      return request.takerId ? `Cover for ${requester}` : "Cover";
    case "openShift":
      return request.takerId ? "Open shift" : `Posted by ${requester}`;
  }
}

/** The person that `formatRequestTitle` starts with; nobody for an unclaimed open shift. */
export function getRequestSubject(request: SwapRequest) {
  if (request.takerId || request.type === "openShift") {
    return { userId: request.takerId, name: request.takerName };
  }
  return getRequestPhase(request) === "awaitingApproval"
    ? { userId: request.targetUserId, name: request.targetUserName }
    : { userId: request.requesterId, name: request.requesterName };
}

/** How a closed request ended or, for a party to an unfinished one, that nothing has changed yet. */
export function formatRequestOutcome(request: SwapRequest, viewerId: string): string | null {
  const { type, status, cancelReason } = request;
  const closer = request.closedById === viewerId ? "you" : request.closedByName;
  switch (getRequestPhase(request)) {
    case "open":
      if (type === "openShift" || request.requesterId !== viewerId) return null;
      return type === "swap"
        ? `Nothing changes until ${getObjectName(request, "targetUser", viewerId)} accepts.`
        : "It's still your shift until someone takes it.";
    case "awaitingApproval":
      return listPartyIds(request).includes(viewerId)
        ? "Nothing changes until an admin approves."
        : null;
    case "completed":
      return status === "approved" ? `Approved by ${closer}` : null;
    case "rejected":
      return `${isDeclined(request) ? "Declined" : "Rejected"} by ${closer}`;
    case "cancelled":
      return cancelReason ? CANCEL_REASONS[cancelReason] : `Cancelled by ${closer}`;
    case "expired":
      return "The shift started before this went through.";
  }
}
