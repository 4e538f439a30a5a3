import type { Acknowledgement } from "@rotapin/core/schemas/acknowledgements";
import type { Shift, ShiftChange } from "@rotapin/core/schemas/shifts";
import CheckCheck from "lucide-react-native/icons/check-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useNow } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { joinDetails } from "@/lib/format";
import { formatTimestamp } from "@/lib/format-time";
import { useShiftAcknowledgements } from "@/lib/queries/acknowledgements";
import { AcknowledgeButton } from "./AcknowledgeButton";

function AcknowledgementStatus({ userId, displayName, acknowledgedAt }: Acknowledgement) {
  const name = useCurrentUser().id === userId ? "You" : displayName;
  const display = useTimeDisplay();
  const now = useNow();
  const color = acknowledgedAt ? "success" : "muted";
  return (
    <View className="w-full flex-row items-center gap-1.5">
      <Icon icon={acknowledgedAt ? CheckCheck : Hourglass} color={color} size={15} />
      <Text variant="caption" color={color} className="flex-1">
        {acknowledgedAt
          ? joinDetails(`${name} confirmed`, formatTimestamp(acknowledgedAt, now, display))
          : `${name} hasn't confirmed yet`}
      </Text>
    </View>
  );
}

/** Who has confirmed a history entry, and "Got it" on the newest one that awaits the user. */
export function ChangeAcknowledgement({ shift, change }: { shift: Shift; change: ShiftChange }) {
  const user = useCurrentUser();
  const { data: acknowledgements = [] } = useShiftAcknowledgements(shift);
  const isOwnPending = ({ userId, acknowledgedAt }: Acknowledgement) =>
    userId === user.id && acknowledgedAt === null;
  return (
    <>
      {acknowledgements.find(isOwnPending)?.changeId === change.id && (
        <AcknowledgeButton teamId={shift.teamId} changeIds={[change.id]} />
      )}
      {acknowledgements
        .filter((entry) => entry.changeId === change.id && !isOwnPending(entry))
        .map((entry) => (
          <AcknowledgementStatus key={entry.userId} {...entry} />
        ))}
    </>
  );
}
