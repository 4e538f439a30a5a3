import type { RequestAction, SwapRequest } from "@rotapin/core/schemas/swaps";
import { ScheduleWarnings } from "@/components/planning/ScheduleWarnings";
import { useCurrentUser } from "@/hooks/useCurrentUser";

const AGREEING_ACTIONS: RequestAction[] = ["offer", "accept", "approve"];

interface RequestWarningsProps {
  request: SwapRequest;
  /** The viewer's actions. Only someone who can agree to the request is warned. */
  actions: RequestAction[];
}

/** Warnings about the schedule as it would be if `request` went through. */
export function RequestWarnings({ request, actions }: RequestWarningsProps) {
  const viewerId = useCurrentUser().id;
  if (!actions.some((action) => AGREEING_ACTIONS.includes(action))) return null;

  const { shiftId, shift, part, targetShiftId, targetShift } = request;
  const assigneeId = request.targetUserId ?? request.takerId ?? viewerId;
  const shifts = [{ ...(part ?? shift), id: shiftId, assigneeId }];
  if (targetShiftId && targetShift) {
    shifts.push({ ...targetShift, id: targetShiftId, assigneeId: request.requesterId });
  }
  return <ScheduleWarnings shifts={shifts} />;
}
