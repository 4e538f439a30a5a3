import type { SwapRequest } from "@rotapin/core/schemas/swaps";
import {
  getRequestPhase,
  listPartyIds,
  type RequestActor,
} from "@rotapin/core/swaps/state-machine";

export type SwapsTab = "open" | "mine" | "approval";

type RequestFilter = (request: SwapRequest, actor: RequestActor) => boolean;

const isParty: RequestFilter = (request, { userId }) => listPartyIds(request).includes(userId);

export const needsReply: RequestFilter = ({ status, targetUserId }, { userId }) =>
  status === "open" && targetUserId === userId;

export const needsApproval: RequestFilter = (request, { role }) =>
  role === "admin" && getRequestPhase(request) === "awaitingApproval";

/** True if the target user of a swap turned it down, as opposed to an admin. */
export function isDeclined({ status, closedById, targetUserId }: SwapRequest): boolean {
  return status === "rejected" && closedById === targetUserId;
}

const TAB_FILTERS: Record<SwapsTab, RequestFilter> = {
  open: (request, actor) =>
    request.closedAt === null &&
    (request.type !== "swap" || actor.role === "admin" || isParty(request, actor)),
  mine: isParty,
  approval: (request, actor) =>
    needsApproval(request, actor) ||
    request.status === "approved" ||
    (request.status === "rejected" && !isDeclined(request)),
};

/**
 * A tab's requests. Unfinished ones are ordered by expiry, after those that need the user's reply;
 * closed ones are newest first.
 */
export function listTabRequests(requests: SwapRequest[], tab: SwapsTab, actor: RequestActor) {
  const tabRequests = requests.filter((request) => TAB_FILTERS[tab](request, actor));
  return {
    unfinished: tabRequests
      .filter(({ closedAt }) => closedAt === null)
      .sort(
        (first, second) =>
          Number(needsReply(second, actor)) - Number(needsReply(first, actor)) ||
          Date.parse(first.expiresAt) - Date.parse(second.expiresAt) ||
          Date.parse(first.createdAt) - Date.parse(second.createdAt),
      ),
    closed: tabRequests
      .filter((request): request is SwapRequest & { closedAt: string } => request.closedAt !== null)
      .sort((first, second) => Date.parse(second.closedAt) - Date.parse(first.closedAt)),
  };
}

/** The unfinished request that has the shift on either side. There is at most one. */
export function findShiftRequest(requests: SwapRequest[] | undefined, shiftId: string) {
  return requests?.find(
    (request) =>
      request.closedAt === null &&
      (request.shiftId === shiftId || request.targetShiftId === shiftId),
  );
}
