import { isLongWeek } from "@rotapin/core/planning/warnings";
import { formatDuration } from "@rotapin/core/time/format";
import { View } from "react-native";
import { Avatar, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { mergeClasses } from "@/lib/class-names";
import { joinDetails } from "@/lib/format";
import { PERSON_KIND_LABELS, type GridLine, type PersonWeek } from "@/lib/planning/person-weeks";
import { DAY_COLUMN_CLASSES, NAME_COLUMN_CLASSES } from "./columns";
import { EmptyCell } from "./EmptyCell";
import { ShiftCell } from "./ShiftCell";

function PersonHeading({ week }: { week: PersonWeek }) {
  const team = useCurrentTeam();
  const isCurrentUser = week.userId === useCurrentUser().id;
  const isLong = week.kind !== "unassigned" && isLongWeek(week.durationMs, team);
  return (
    <>
      <Avatar userId={week.userId} name={week.name} />
      <View className="flex-1">
        <Text variant="strong" color={isCurrentUser ? "accent" : "ink"} numberOfLines={2}>
          {week.name}
        </Text>
        <Text
          variant="small"
          color={isLong ? "warning" : "muted"}
          weight={isLong ? "bold" : "normal"}
        >
          {joinDetails(
            formatDuration(week.durationMs),
            isLong && "Long week",
            PERSON_KIND_LABELS[week.kind],
          )}
        </Text>
      </View>
    </>
  );
}

export function GridRow({ line: { week, lineIndex } }: { line: GridLine }) {
  const isFirstLine = lineIndex === 0;
  return (
    <View
      className={mergeClasses(
        "min-h-14 flex-row border-x border-line bg-surface",
        isFirstLine && "border-t",
      )}
    >
      <View className={`flex-row items-center gap-2.5 py-1 ${NAME_COLUMN_CLASSES}`}>
        {isFirstLine && <PersonHeading week={week} />}
      </View>
      {week.days.map((day, dayIndex) => {
        const shift = day.shifts[lineIndex];
        return (
          <View key={dayIndex} className={DAY_COLUMN_CLASSES}>
            {shift ? (
              <ShiftCell shift={shift} personName={week.name} day={day} />
            ) : (
              <EmptyCell
                week={week}
                date={day.date}
                timeOff={isFirstLine ? day.timeOff : undefined}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}
