import type { Shift } from "@rotapin/core/schemas/shifts";
import { isRecentlyChanged } from "@rotapin/core/shifts/rules";
import { formatDate } from "@rotapin/core/time/format";
import History from "lucide-react-native/icons/history";
import Moon from "lucide-react-native/icons/moon";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { Pressable, View } from "react-native";
import { ShiftRequestBadge } from "@/components/swaps/ShiftRequestBadge";
import { Badge, Icon, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { mergeClasses } from "@/lib/class-names";
import { joinDetails } from "@/lib/format";
import { formatCompactTimeRange } from "@/lib/format-time";
import { useHasPendingEdit } from "@/lib/offline/shift-edits";
import type { PersonDay } from "@/lib/planning/person-weeks";
import { isOvernight } from "@/lib/schedule/days";
import { useRootNavigation } from "@/navigation/stack";
import { useRoleHue } from "@/theme/colors";
import { getTimeOffLabel, TimeOffMark } from "./TimeOffMark";

interface ShiftCellProps {
  shift: Shift;
  personName: string;
  day: PersonDay;
}

export function ShiftCell({ shift, personName, day: { date, timeOff } }: ShiftCellProps) {
  const navigation = useRootNavigation();
  const display = useTimeDisplay();
  const hue = useRoleHue(shift.roleLabel);
  const isPending = useHasPendingEdit(shift.id);
  const isChanged = isRecentlyChanged(shift, useNow()) && !isPending;

  const timeRange = formatCompactTimeRange(shift, display);
  const markers = [
    { icon: Moon, label: "Ends the next day", isShown: isOvernight(shift, display.timeZone) },
    { icon: RefreshCw, label: "Waiting to sync", isShown: isPending },
  ].filter(({ isShown }) => isShown);

  return (
    <Pressable
      role="button"
      testID="grid-shift"
      aria-label={joinDetails(
        personName,
        formatDate(date),
        timeRange,
        shift.roleLabel,
        ...markers.map(({ label }) => label),
        isChanged && "Changed",
        timeOff && getTimeOffLabel(timeOff),
      )}
      onPress={() => navigation.navigate("ShiftDetail", { shiftId: shift.id })}
      className={mergeClasses(
        "grow items-start justify-center rounded-lg border px-2 py-1 active:opacity-70",
        shift.assigneeId === null ? "border-dashed" : "border-solid",
      )}
      style={{ backgroundColor: hue.soft, borderColor: shift.assigneeId ? hue.line : hue.text }}
    >
      <Text variant="caption" color="ink" weight="bold" className="tracking-[-0.3px]">
        {timeRange}
      </Text>
      <View className="flex-row items-center gap-1 self-stretch">
        <Text
          variant="small"
          weight="semibold"
          numberOfLines={1}
          className="flex-1"
          style={{ color: hue.text }}
        >
          {shift.roleLabel}
        </Text>
        {markers.map(({ icon, label }) => (
          <Icon key={label} icon={icon} color="ink" size={13} />
        ))}
      </View>
      {timeOff && <TimeOffMark timeOff={timeOff} color="danger" />}
      {isChanged && (
        <Badge
          tone="warning"
          icon={History}
          label="Changed"
          className="border border-warning-line py-0.5"
        />
      )}
      <ShiftRequestBadge shift={shift} />
    </Pressable>
  );
}
