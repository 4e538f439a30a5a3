import type { RequestAction } from "@rotapin/core/schemas/swaps";
import Check from "lucide-react-native/icons/check";
import Hand from "lucide-react-native/icons/hand";
import type { ComponentProps } from "react";
import { Button } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { RequestControls } from "@/hooks/useRequestControls";

const ACTION_BUTTONS: Record<RequestAction, ComponentProps<typeof Button>> = {
  offer: { label: "Offer to take", icon: Hand },
  accept: { label: "Accept" },
  approve: { label: "Approve", icon: Check },
  withdraw: { label: "Withdraw offer", variant: "outline" },
  decline: { label: "Decline", variant: "outline" },
  cancel: { label: "Cancel request", variant: "outline" },
  reject: { label: "Reject", variant: "dangerOutline" },
};

interface RequestActionButtonProps {
  action: RequestAction;
  controls: RequestControls;
  className?: string;
}

export function RequestActionButton({ action, controls, className }: RequestActionButtonProps) {
  const isOnline = useIsOnline();
  const { pendingAction, performAction } = controls;
  return (
    <Button
      {...ACTION_BUTTONS[action]}
      size="compact"
      isLoading={pendingAction === action}
      disabled={!isOnline || (pendingAction !== null && pendingAction !== action)}
      onPress={() => performAction(action)}
      className={className}
    />
  );
}
