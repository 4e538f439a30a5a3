import type { Shift } from "@rotapin/core/schemas/shifts";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { ScheduleWarnings } from "@/components/planning/ScheduleWarnings";
import { Button, Sheet } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useCreateRequest } from "@/lib/queries/swaps";
import { HalfShiftPanel, SwapPanels } from "./ShiftPanels";

interface SwapReviewSheetProps {
  shift: Shift;
  targetShift: Shift;
  onClose: () => void;
  onCreated: () => void;
}

export function SwapReviewSheet({ shift, targetShift, onClose, onCreated }: SwapReviewSheetProps) {
  const { requireApproval } = useCurrentTeam();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useCreateRequest(() => {
    onClose();
    onCreated();
  });
  const sendRequest = () =>
    mutate({
      type: "swap",
      shiftId: shift.id,
      shiftVersion: shift.version,
      targetShiftId: targetShift.id,
      targetShiftVersion: targetShift.version,
    });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Swap with ${targetShift.assigneeName}`}
      subtitle={`Nothing changes until they accept${requireApproval ? " and an admin approves" : ""}.`}
      footer={
        <Button
          size="large"
          label="Send request"
          isLoading={isPending}
          disabled={!isOnline}
          onPress={sendRequest}
        />
      }
    >
      <OfflineBanner />
      <SwapPanels
        left={<HalfShiftPanel label="You give" shift={shift} />}
        right={<HalfShiftPanel label="You get" shift={targetShift} />}
      />
      <ScheduleWarnings
        shifts={[
          { ...targetShift, assigneeId: shift.assigneeId },
          { ...shift, assigneeId: targetShift.assigneeId },
        ]}
      />
    </Sheet>
  );
}
