import type { TimeOff } from "../schemas/planning";
import type { MemberRole } from "../schemas/teams";

export const TIME_OFF_ACTIONS = ["approve", "reject", "cancel"] as const;
export type TimeOffAction = (typeof TIME_OFF_ACTIONS)[number];

type TimeOffStatus = TimeOff["status"];

export const ACTIVE_TIME_OFF_STATUSES: TimeOffStatus[] = ["pending", "approved"];

const TRANSITIONS: Record<TimeOffAction, { from: TimeOffStatus[]; to: TimeOffStatus }> = {
  approve: { from: ["pending"], to: "approved" },
  reject: { from: ["pending"], to: "rejected" },
  cancel: { from: ACTIVE_TIME_OFF_STATUSES, to: "cancelled" },
};

/** Returns null if `action` does not apply to an entry in `status`. */
export function getNextTimeOffStatus(
  status: TimeOffStatus,
  action: TimeOffAction,
): TimeOffStatus | null {
  const { from, to } = TRANSITIONS[action];
  return from.includes(status) ? to : null;
}

export function isActiveTimeOff({ status }: Pick<TimeOff, "status">): boolean {
  return ACTIVE_TIME_OFF_STATUSES.includes(status);
}

/** Admins and the person taking the time off may create it, cancel it and read its reason. */
export function canManageTimeOff(
  actor: { userId: string; role: MemberRole },
  timeOff: Pick<TimeOff, "userId">,
): boolean {
  return actor.role === "admin" || actor.userId === timeOff.userId;
}
