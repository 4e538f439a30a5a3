import { isAssigneeDropped, type ShiftCopy } from "@rotapin/core/planning/copies";
import { formatTimeRange } from "@rotapin/core/time/format";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { RoleLine, RoleStripe } from "@/components/shifts/RoleMarks";
import { Avatar, Card, Icon, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { getAssigneeLabel, joinDetails } from "@/lib/format";

interface CopyRowProps {
  copy: ShiftCopy;
  isExcluded: boolean;
  onToggle: () => void;
}

/** A shift as the copy would create it. Pressing it leaves it out or takes it back in. */
export function CopyRow({ copy, isExcluded, onToggle }: CopyRowProps) {
  const user = useCurrentUser();
  const display = useTimeDisplay();
  const { source, state, isDuplicate, isAdjusted } = copy;
  const assigneeName = state.assigneeId && source.assigneeName;
  const isCreated = !isDuplicate && !isExcluded;
  const difference = joinDetails(
    isAdjusted && `Was ${formatTimeRange(source, display)}`,
    isAssigneeDropped(copy) && `${source.assigneeName} has left`,
  );

  return (
    <Card
      tone={isCreated ? undefined : "neutral"}
      {...(!isDuplicate && { role: "checkbox", "aria-checked": !isExcluded, onPress: onToggle })}
      className="flex-row items-center gap-2.5 p-2.5"
    >
      <RoleStripe roleLabel={state.roleLabel} />
      <Avatar userId={state.assigneeId} name={assigneeName} />
      <View className="flex-1">
        <Text weight="bold" color={isCreated ? "ink" : "muted"} className="tracking-[-0.3px]">
          {formatTimeRange(state, display)}
        </Text>
        <RoleLine
          roleLabel={state.roleLabel}
          text={getAssigneeLabel({ ...state, assigneeName }, user.id)}
        />
        {isDuplicate && <Text variant="caption">Already on the schedule</Text>}
        {isCreated && !!difference && (
          <Text variant="caption" color="warning" weight="medium">
            {difference}
          </Text>
        )}
      </View>
      {!isDuplicate && (
        <Icon
          icon={isExcluded ? Circle : CircleCheck}
          color={isExcluded ? "control" : "accent"}
          size={22}
        />
      )}
    </Card>
  );
}
