import type { Shift } from "../schemas/shifts";
import {
  REQUEST_ACTIONS,
  REQUEST_TYPES,
  type RequestAction,
  type RequestType,
  type SwapRequest,
} from "../schemas/swaps";
import type { MemberRole } from "../schemas/teams";

export interface RequestActor {
  userId: string;
  role: MemberRole;
}

type RequestDenial = "wrongActor" | "wrongState";

/** `status` alone is ambiguous: "offered" and "accepted" are final if no approval was required. */
export type RequestPhase =
  "open" | "awaitingApproval" | "completed" | "rejected" | "cancelled" | "expired";

interface ActionRule {
  phases: RequestPhase[];
  isPermitted(request: SwapRequest, actor: RequestActor): boolean;
}

const UNFINISHED_PHASES: RequestPhase[] = ["open", "awaitingApproval"];

const isAdmin: ActionRule["isPermitted"] = (_request, { role }) => role === "admin";
const isRequester: ActionRule["isPermitted"] = ({ requesterId }, { userId }) =>
  requesterId === userId;
const isTargetUser: ActionRule["isPermitted"] = ({ targetUserId }, { userId }) =>
  targetUserId === userId;
const canTake: ActionRule["isPermitted"] = (request, actor) =>
  request.type === "openShift" || (request.type === "cover" && !isRequester(request, actor));
// With no taker, a repeated withdrawal is reported as the wrong state, not the wrong actor.
const canWithdraw: ActionRule["isPermitted"] = (request, actor) =>
  request.takerId ? request.takerId === actor.userId : canTake(request, actor);

const ACTION_RULES: Record<RequestAction, ActionRule> = {
  offer: { phases: ["open"], isPermitted: canTake },
  withdraw: { phases: ["awaitingApproval"], isPermitted: canWithdraw },
  accept: { phases: ["open"], isPermitted: isTargetUser },
  decline: { phases: UNFINISHED_PHASES, isPermitted: isTargetUser },
  approve: { phases: ["awaitingApproval"], isPermitted: isAdmin },
  reject: { phases: UNFINISHED_PHASES, isPermitted: isAdmin },
  cancel: { phases: UNFINISHED_PHASES, isPermitted: isRequester },
};

/** Returns the request as it stands at `now`, whether or not its expiry has been stored yet. */
export function applyExpiry(request: SwapRequest, now: Date): SwapRequest {
  if (request.closedAt !== null || request.expiresAt > now.toISOString()) return request;
  return { ...request, status: "expired", closedAt: request.expiresAt };
}

/** Expects a request that has been through `applyExpiry`. */
export function getRequestPhase({ status, completedAt }: SwapRequest): RequestPhase {
  if (status === "approved" || completedAt !== null) return "completed";
  return status === "offered" || status === "accepted" ? "awaitingApproval" : status;
}

export function listPartyIds(
  request: Pick<SwapRequest, "requesterId" | "targetUserId" | "takerId">,
): string[] {
  const { requesterId, targetUserId, takerId } = request;
  return [...new Set([requesterId, targetUserId, takerId])].filter((userId) => userId !== null);
}

export function getActionDenial(
  request: SwapRequest,
  action: RequestAction,
  actor: RequestActor,
  now: Date,
): RequestDenial | null {
  const { phases, isPermitted } = ACTION_RULES[action];
  if (!isPermitted(request, actor)) return "wrongActor";
  return phases.includes(getRequestPhase(applyExpiry(request, now))) ? null : "wrongState";
}

export function listAllowedActions(
  request: SwapRequest,
  actor: RequestActor,
  now: Date,
): RequestAction[] {
  return REQUEST_ACTIONS.filter((action) => !getActionDenial(request, action, actor, now));
}

/** Returns the request after `action`, which `getActionDenial` must have allowed. */
export function applyAction(
  request: SwapRequest,
  action: RequestAction,
  { userId, now, requireApproval }: { userId: string; now: Date; requireApproval: boolean },
): SwapRequest {
  const closure = { closedAt: now.toISOString(), closedById: userId };
  const completion = { ...closure, completedAt: closure.closedAt };
  const agreedRequest = requireApproval ? request : { ...request, ...completion };
  switch (action) {
    case "offer":
      return { ...agreedRequest, status: "offered", takerId: userId };
    case "accept":
      return { ...agreedRequest, status: "accepted" };
    case "withdraw":
      return { ...request, status: "open", takerId: null };
    case "approve":
      return { ...request, ...completion, status: "approved" };
    case "decline":
    case "reject":
      return { ...request, ...closure, status: "rejected" };
    case "cancel":
      return { ...request, ...closure, status: "cancelled" };
  }
}

export function isShiftUpcoming(shift: Pick<Shift, "start" | "deletedAt">, now: Date): boolean {
  return shift.deletedAt === null && shift.start > now.toISOString();
}

/** The assignee requests a swap or a cover; an admin offers an unassigned shift as open. */
export function getCreationDenial(
  shift: Shift,
  type: RequestType,
  actor: RequestActor,
  now: Date,
): RequestDenial | null {
  const isOpenShift = type === "openShift";
  if (isOpenShift ? actor.role !== "admin" : shift.assigneeId !== actor.userId) return "wrongActor";
  if (isOpenShift && shift.assigneeId !== null) return "wrongState";
  return isShiftUpcoming(shift, now) ? null : "wrongState";
}

export function listCreatableTypes(shift: Shift, actor: RequestActor, now: Date): RequestType[] {
  return REQUEST_TYPES.filter((type) => !getCreationDenial(shift, type, actor, now));
}
