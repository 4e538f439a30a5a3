import { addDays, getWeekStart } from "@rotapin/core/time/calendar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { WeekMenu } from "@/components/planning/WeekMenu";
import { Button, IconButton, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { formatWeekRange } from "@/lib/format";

interface WeekNavigatorProps {
  weekStart: string;
  today: string;
  /** Receives undefined for the current week, so that the screen keeps following today's date. */
  onChange: (weekStart: string | undefined) => void;
}

export function WeekNavigator({ weekStart, today, onChange }: WeekNavigatorProps) {
  const currentWeekStart = getWeekStart(today, useCurrentTeam().weekStartsOn);

  function moveWeek(dayCount: number) {
    const nextWeekStart = addDays(weekStart, dayCount);
    onChange(nextWeekStart === currentWeekStart ? undefined : nextWeekStart);
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        color="ink"
        label="Previous week"
        onPress={() => moveWeek(-7)}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-center">
        <WeekMenu weekStart={weekStart}>
          <Text weight="bold" aria-live="polite" className="shrink text-center text-md">
            {formatWeekRange(weekStart, today)}
          </Text>
        </WeekMenu>
        {weekStart !== currentWeekStart && (
          <Button
            variant="ghost"
            label="Today"
            onPress={() => onChange(undefined)}
            className="px-2"
          />
        )}
      </View>
      <IconButton icon={ChevronRight} color="ink" label="Next week" onPress={() => moveWeek(7)} />
    </View>
  );
}
