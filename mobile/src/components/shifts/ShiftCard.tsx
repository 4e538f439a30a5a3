import type { Shift } from "@rotapin/core/schemas/shifts";
import { isRecentlyChanged } from "@rotapin/core/shifts/rules";
import { formatDate, formatWallTimeRange } from "@rotapin/core/time/format";
import { toWallInterval } from "@rotapin/core/time/zones";
import History from "lucide-react-native/icons/history";
import Moon from "lucide-react-native/icons/moon";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { View } from "react-native";
import { ShiftRequestBadge } from "@/components/swaps/ShiftRequestBadge";
import { Avatar, Badge, Card, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useNow } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { mergeClasses } from "@/lib/class-names";
import { getAssigneeLabel } from "@/lib/format";
import { useHasPendingEdit } from "@/lib/offline/shift-edits";
import { isOvernight } from "@/lib/schedule/days";
import { useRootNavigation } from "@/navigation/stack";
import { RoleLine, RoleStripe } from "./RoleMarks";

interface ShiftCardProps {
  shift: Shift;
  /** Adds the date, for lists that have no day headings. */
  showDate?: boolean;
  /** The default opens the shift's details. */
  onPress?: () => void;
}

export function ShiftCard({ shift, showDate = false, onPress }: ShiftCardProps) {
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const { timeZone, uses24HourClock } = useTimeDisplay();
  const isChanged = isRecentlyChanged(shift, useNow());
  const isPending = useHasPendingEdit(shift.id);
  const { date, start, end } = toWallInterval(shift, timeZone);

  return (
    <Card
      testID="shift-card"
      tone={shift.assigneeId === user.id ? "primary" : undefined}
      onPress={onPress ?? (() => navigation.navigate("ShiftDetail", { shiftId: shift.id }))}
      className={mergeClasses(
        "flex-row items-center gap-2.5 p-2.5",
        shift.assigneeId === null && "border-dashed border-control",
      )}
    >
      <RoleStripe roleLabel={shift.roleLabel} />
      <Avatar userId={shift.assigneeId} name={shift.assigneeName} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
        <View className="max-w-full">
          {showDate && <Text variant="caption">{formatDate(date)}</Text>}
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text weight="bold" className="shrink tracking-[-0.3px]">
              {formatWallTimeRange(start, end, uses24HourClock)}
            </Text>
            {isOvernight(shift, timeZone) && (
              <View role="img" aria-label="Ends the next day">
                <Badge icon={Moon} label="+1" className="px-1.5 py-0.5" />
              </View>
            )}
          </View>
          <RoleLine roleLabel={shift.roleLabel} text={getAssigneeLabel(shift, user.id)} />
        </View>
        <View className="max-w-full flex-row flex-wrap gap-1">
          {isPending && (
            <Badge
              icon={RefreshCw}
              label="Waiting to sync"
              className="border border-control bg-canvas px-2"
            />
          )}
          {!isPending && isChanged && <Badge tone="warning" icon={History} label="Changed" />}
          <ShiftRequestBadge shift={shift} />
        </View>
      </View>
    </Card>
  );
}
