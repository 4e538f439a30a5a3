import { formatDate, formatDuration } from "@rotapin/core/time/format";
import { Pressable, View } from "react-native";
import { Text } from "@/components/ui";
import { useToday } from "@/hooks/useNow";
import { mergeClasses } from "@/lib/class-names";
import { formatCount } from "@/lib/format";
import { sumDurationsMs, type ScheduleDay } from "@/lib/schedule/days";
import { openDay } from "@/navigation/actions";
import { DAY_COLUMN_CLASSES, NAME_COLUMN_CLASSES } from "./columns";

function ColumnHeading({ day: { date, shifts }, isToday }: { day: ScheduleDay; isToday: boolean }) {
  return (
    <Pressable
      role="button"
      onPress={() => openDay(date)}
      className={mergeClasses(
        "min-h-11 justify-center rounded-xl px-2 py-1 active:opacity-70",
        isToday ? "bg-primary" : "bg-subtle",
      )}
    >
      <Text weight="bold" color={isToday ? "on-primary" : "ink"}>
        {formatDate(date, "EEE d")}
      </Text>
      <Text variant="small" color={isToday ? "on-primary" : "muted"}>
        {shifts.length === 0 ? "No shifts" : formatCount(shifts.length, "shift")}
      </Text>
    </Pressable>
  );
}

export function GridHeader({ days }: { days: ScheduleDay[] }) {
  const today = useToday();
  const shifts = days.flatMap((day) => day.shifts);
  return (
    <View className="z-10 -mb-px flex-row rounded-t-2xl border border-line bg-subtle">
      <View className={`justify-center ${NAME_COLUMN_CLASSES}`}>
        <Text weight="bold">{formatDuration(sumDurationsMs(shifts))}</Text>
        <Text variant="small">{formatCount(shifts.length, "shift")} this week</Text>
      </View>
      {days.map((day) => (
        <View key={day.date} className={DAY_COLUMN_CLASSES}>
          <ColumnHeading day={day} isToday={day.date === today} />
        </View>
      ))}
    </View>
  );
}
