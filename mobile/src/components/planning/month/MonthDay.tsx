import { formatDate } from "@rotapin/core/time/format";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Pressable, View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { mergeClasses } from "@/lib/class-names";
import { formatCount, joinDetails } from "@/lib/format";
import type { MonthEntry } from "@/lib/planning/month-entries";
import { useRoleHue } from "@/theme/colors";
import { CALENDAR_MAX_FONT_SCALE } from "../MonthCalendar";

const MAX_DOT_COUNT = 3;

interface MonthDayProps {
  date: string;
  entries: MonthEntry[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function RoleDot({ roleLabel }: { roleLabel: string | null }) {
  const backgroundColor = useRoleHue(roleLabel).text;
  return <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor }} />;
}

export function MonthDay({ date, entries, isToday, isSelected, onPress }: MonthDayProps) {
  const hasClash = entries.some((entry) => entry.hasClash);
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        formatDate(date, "EEEE d MMMM"),
        formatCount(entries.length, "shift"),
        hasClash && "clash",
        isSelected && "selected",
      )}
      onPress={onPress}
      className="p-0.5 active:opacity-70"
    >
      <View
        className={mergeClasses(
          "items-center rounded-xl border-2 border-transparent bg-surface py-0.5",
          entries.length > 0 && "bg-primary-soft",
          hasClash && "bg-warning-soft",
          isSelected && "border-accent",
        )}
      >
        <View
          className={mergeClasses(
            "h-7 min-w-7 items-center justify-center rounded-full border-primary px-0.5",
            isToday && "bg-primary",
          )}
        >
          <Text
            weight={entries.length > 0 || isToday ? "bold" : "normal"}
            color={isToday ? "on-primary" : "ink"}
            maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
          >
            {formatDate(date, "d")}
          </Text>
        </View>
        <View className="h-3 flex-row items-center gap-0.5">
          {hasClash ? (
            <Icon icon={TriangleAlert} color="warning" size={12} strokeWidth={2.6} />
          ) : (
            entries
              .slice(0, MAX_DOT_COUNT)
              .map(({ shift }) => <RoleDot key={shift.id} roleLabel={shift.roleLabel} />)
          )}
        </View>
      </View>
    </Pressable>
  );
}
