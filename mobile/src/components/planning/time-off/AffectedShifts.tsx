import { getDateRangeInterval, type DateRange } from "@rotapin/core/planning/date-ranges";
import { formatDateAndTimeRange } from "@rotapin/core/time/format";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { Banner, Button, Icon, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatCount } from "@/lib/format";
import { useTeamShifts } from "@/lib/queries/shifts";
import { useRootNavigation } from "@/navigation/stack";

const COLLAPSED_SHIFT_COUNT = 3;

/** The upcoming shifts of `userId` within `range`. Time off never reassigns them by itself. */
export function AffectedShifts({ userId, range }: { userId: string; range: DateRange }) {
  const navigation = useRootNavigation();
  const display = useTimeDisplay();
  const now = useNow().toISOString();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: teamShifts = [] } = useTeamShifts(getDateRangeInterval(range, display.timeZone));
  const shifts = teamShifts.filter(({ assigneeId, end }) => assigneeId === userId && end > now);
  if (shifts.length === 0) return null;

  const visibleShifts = isExpanded ? shifts : shifts.slice(0, COLLAPSED_SHIFT_COUNT);
  return (
    <Banner
      tone="warning"
      title={`Still on ${formatCount(shifts.length, "shift")}`}
      message="Time off doesn't reassign shifts."
      className="gap-0 rounded-xl pb-0"
    >
      <View className="pl-7">
        {visibleShifts.map((shift) => (
          <Pressable
            key={shift.id}
            role="button"
            onPress={() => navigation.navigate("ShiftDetail", { shiftId: shift.id })}
            className="min-h-11 flex-row items-center gap-1 py-2 active:opacity-70"
          >
            <Text variant="caption" color="ink" weight="semibold" className="flex-1">
              {formatDateAndTimeRange(shift, display)}
            </Text>
            <Icon icon={ChevronRight} color="warning" size={16} />
          </Pressable>
        ))}
      </View>
      {visibleShifts.length < shifts.length && (
        <Button
          variant="ghost"
          label="Show all"
          onPress={() => setIsExpanded(true)}
          className="ml-4 self-start"
        />
      )}
    </Banner>
  );
}
