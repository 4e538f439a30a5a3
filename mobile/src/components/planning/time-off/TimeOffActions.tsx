import { formatDateRange } from "@rotapin/core/planning/date-ranges";
import type { TimeOffAction } from "@rotapin/core/planning/time-off";
import type { TimeOff } from "@rotapin/core/schemas/planning";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Button } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToday } from "@/hooks/useNow";
import { useTimeOffAction } from "@/lib/queries/time-off";
import { requestConfirmation } from "@/lib/state/confirmation-store";

const CONFIRMATIONS = {
  approve: null,
  reject: { title: "Reject this request?", confirmLabel: "Reject" },
  cancel: {
    title: "Cancel this time off?",
    confirmLabel: "Cancel time off",
    cancelLabel: "Keep it",
  },
};

/** The buttons for a pending or approved entry that the user may manage. */
export function TimeOffActions({ timeOff }: { timeOff: TimeOff }) {
  const isAdmin = useCurrentTeam().role === "admin";
  const isOnline = useIsOnline();
  const today = useToday();
  const { mutate, isPending, variables } = useTimeOffAction();

  async function runAction(action: TimeOffAction) {
    const confirmation = CONFIRMATIONS[action];
    const message = `${timeOff.userName}, ${formatDateRange(timeOff, today)}`;
    const isConfirmed =
      !confirmation ||
      (await requestConfirmation({ ...confirmation, message, isDestructive: true }));
    if (isConfirmed) mutate({ id: timeOff.id, action });
  }

  const getButtonProps = (action: TimeOffAction) => ({
    disabled: !isOnline,
    isLoading: isPending && variables.action === action,
    onPress: () => runAction(action),
  });

  if (timeOff.status === "pending" && isAdmin) {
    return (
      <View className="flex-row gap-2">
        <Button
          variant="dangerOutline"
          label="Reject"
          className="flex-1"
          {...getButtonProps("reject")}
        />
        <Button icon={Check} label="Approve" className="flex-1" {...getButtonProps("approve")} />
      </View>
    );
  }
  const label = timeOff.status === "pending" ? "Cancel request" : "Cancel time off";
  return <Button variant="outline" label={label} {...getButtonProps("cancel")} />;
}
