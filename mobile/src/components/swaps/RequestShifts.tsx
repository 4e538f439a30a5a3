import type { ShiftSnapshot, SwapRequest } from "@rotapin/core/schemas/swaps";
import { listPartyIds } from "@rotapin/core/swaps/state-machine";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { getFirstName } from "@/lib/format";
import { HalfShiftPanel, ShiftPanel, SwapPanels } from "./ShiftPanels";

interface RequestShiftsProps {
  request: SwapRequest;
  onOpenShift: (shiftId: string) => void;
}

interface SwapSide {
  shiftId: string;
  shift: ShiftSnapshot;
  ownerName: string;
}

/** The request's shift or, for a swap, both shifts with the viewer's own first. */
export function RequestShifts({ request, onOpenShift }: RequestShiftsProps) {
  const viewerId = useCurrentUser().id;
  const { shiftId, shift, targetShiftId, targetShift } = request;
  if (!targetShiftId || !targetShift) {
    return (
      <ShiftPanel
        shift={shift}
        part={request.part}
        onPress={() => onOpenShift(request.partShiftId ?? shiftId)}
      />
    );
  }

  const isParty = listPartyIds(request).includes(viewerId);
  const renderSide = (side: SwapSide, partyLabel: string) => (
    <HalfShiftPanel
      label={isParty ? partyLabel : `From ${getFirstName(side.ownerName)}`}
      shift={side.shift}
      onPress={() => onOpenShift(side.shiftId)}
    />
  );
  const requesterSide = { shiftId, shift, ownerName: request.requesterName };
  const targetSide = {
    shiftId: targetShiftId,
    shift: targetShift,
    ownerName: request.targetUserName ?? "",
  };
  const isTargetUser = request.targetUserId === viewerId;
  const hasFailed = request.closedAt !== null && request.completedAt === null;
  return (
    <SwapPanels
      left={renderSide(
        isTargetUser ? targetSide : requesterSide,
        hasFailed ? "You kept" : "You give",
      )}
      right={renderSide(
        isTargetUser ? requesterSide : targetSide,
        hasFailed ? "They kept" : "You get",
      )}
    />
  );
}
