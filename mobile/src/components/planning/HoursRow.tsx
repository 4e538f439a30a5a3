import { isLongWeek } from "@rotapin/core/planning/warnings";
import { formatDuration } from "@rotapin/core/time/format";
import { View } from "react-native";
import { Avatar, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { mergeClasses } from "@/lib/class-names";
import { formatCount, joinDetails } from "@/lib/format";
import { PERSON_KIND_LABELS, type PersonWeek } from "@/lib/planning/person-weeks";

/** `fullBarMs` is the duration that fills the bar. */
export function HoursRow({ week, fullBarMs }: { week: PersonWeek; fullBarMs: number }) {
  const team = useCurrentTeam();
  const isLong = isLongWeek(week.durationMs, team);
  const daysOffCount = week.days.filter(({ timeOff }) => timeOff?.status === "approved").length;
  return (
    <View accessible testID="hours-row" className="flex-row items-center gap-3 px-4 py-2.5">
      <Avatar userId={week.userId} name={week.name} size={40} />
      <View className="flex-1 gap-1">
        <View className="flex-row gap-3">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {week.name}
          </Text>
          <Text weight="bold" color={isLong ? "warning" : "ink"}>
            {formatDuration(week.durationMs)}
          </Text>
        </View>
        <View className="h-1.5 rounded-full bg-subtle">
          <View
            className={mergeClasses(
              "h-full rounded-full",
              isLong ? "bg-warning-line" : "bg-primary",
            )}
            style={{ width: `${(week.durationMs / fullBarMs) * 100}%` }}
          />
        </View>
        <Text variant="caption" color={isLong ? "warning" : "muted"}>
          {joinDetails(
            formatCount(week.shiftCount, "shift"),
            daysOffCount > 0 && `${formatCount(daysOffCount, "day")} of time off`,
            PERSON_KIND_LABELS[week.kind],
            isLong && `Over ${team.maxWeeklyHours} h`,
          )}
        </Text>
      </View>
    </View>
  );
}
