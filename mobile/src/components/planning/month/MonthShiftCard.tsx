import { formatDate, formatTimeRange } from "@rotapin/core/time/format";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { RoleLine, RoleStripe } from "@/components/shifts/RoleMarks";
import { Badge, Card, Text } from "@/components/ui";
import { formatTimeZone, joinDetails } from "@/lib/format";
import type { MonthEntry } from "@/lib/planning/month-entries";
import { isOvernight } from "@/lib/schedule/days";
import { useClockStore } from "@/lib/state/clock-store";
import { useRootNavigation } from "@/navigation/stack";

/** A shift of any of the user's teams, in that team's zone, which is named unless it is the device's. */
export function MonthShiftCard({ entry: { shift, team, date, hasClash } }: { entry: MonthEntry }) {
  const navigation = useRootNavigation();
  const { uses24HourClock, timeZone: deviceTimeZone } = useClockStore();
  const timeNote = joinDetails(
    team.timezone !== deviceTimeZone && `${formatTimeZone(team.timezone)} time`,
    isOvernight(shift, team.timezone) && "Ends the next day",
  );

  return (
    <Card
      testID="month-shift"
      onPress={() => navigation.navigate("ShiftDetail", { shiftId: shift.id })}
      className="flex-row items-center gap-2.5 p-2.5"
    >
      <View className="min-w-9 items-center">
        <Text variant="small" weight="medium">
          {formatDate(date, "EEE")}
        </Text>
        <Text variant="heading">{formatDate(date, "d")}</Text>
      </View>
      <RoleStripe roleLabel={shift.roleLabel} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
        <View className="max-w-full">
          <Text weight="bold" className="tracking-[-0.3px]">
            {formatTimeRange(shift, { timeZone: team.timezone, uses24HourClock })}
          </Text>
          <RoleLine roleLabel={shift.roleLabel} text={team.name} />
          {!!timeNote && <Text variant="caption">{timeNote}</Text>}
        </View>
        {hasClash && <Badge tone="warning" icon={TriangleAlert} label="Clash" />}
      </View>
    </Card>
  );
}
