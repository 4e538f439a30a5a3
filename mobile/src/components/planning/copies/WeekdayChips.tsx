import { getWeekday, getWeekStart, listDates } from "@rotapin/core/time/calendar";
import { formatDate } from "@rotapin/core/time/format";
import { View } from "react-native";
import { Chip } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useToday } from "@/hooks/useNow";

interface WeekdayChipsProps {
  /** 0 is Sunday and 6 is Saturday. */
  selectedWeekdays: ReadonlySet<number>;
  onToggle: (weekday: number) => void;
}

export function WeekdayChips({ selectedWeekdays, onToggle }: WeekdayChipsProps) {
  const weekStart = getWeekStart(useToday(), useCurrentTeam().weekStartsOn);
  return (
    <View className="flex-row flex-wrap gap-1">
      {listDates(weekStart, 7).map((date) => (
        <Chip
          key={date}
          label={formatDate(date, "EEE")}
          aria-label={`Every ${formatDate(date, "EEEE")}`}
          isSelected={selectedWeekdays.has(getWeekday(date))}
          onPress={() => onToggle(getWeekday(date))}
          className="min-w-[2.25rem] grow px-0.5"
        />
      ))}
    </View>
  );
}
