import type { Shift } from "@rotapin/core/schemas/shifts";
import type { SwapRequest } from "@rotapin/core/schemas/swaps";
import { formatDateAndTimeRange, type TimeDisplay } from "@rotapin/core/time/format";

type Assignment = Pick<Shift, "id" | "assigneeId" | "start" | "end">;

/** The shift that a closed request shows `userId` as working, as it stood when the request closed. */
export function findFinalAssignment(request: SwapRequest, userId: string): Assignment | undefined {
  if (!request.closedAt) return undefined;
  const { shiftId, shift, targetShiftId, targetShift, requesterId, targetUserId } = request;
  const assignments: Assignment[] = [];
  if (request.completedAt) {
    const id = request.partShiftId ?? shiftId;
    assignments.push({
      ...(request.part ?? shift),
      id,
      assigneeId: targetUserId ?? request.takerId,
    });
  } else if (request.type !== "openShift") {
    assignments.push({ ...shift, id: shiftId, assigneeId: requesterId });
  }
  if (targetShiftId && targetShift) {
    const assigneeId = request.completedAt ? requesterId : targetUserId;
    assignments.push({ ...targetShift, id: targetShiftId, assigneeId });
  }
  return assignments.find(({ assigneeId }) => assigneeId === userId);
}

/** How `shift` now differs from `assignment`; null if it has the same assignee and times. */
export function formatShiftUpdate(
  assignment: Assignment,
  shift: Shift,
  display: TimeDisplay,
): string | null {
  if (shift.deletedAt || shift.assigneeId !== assignment.assigneeId) {
    return "This shift is no longer yours.";
  }
  if (shift.start === assignment.start && shift.end === assignment.end) return null;
  return `Since then, your shift changed to ${formatDateAndTimeRange(shift, display)}.`;
}
