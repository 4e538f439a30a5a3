import { formatDate } from "@rotapin/core/time/format";
import { Pressable, View } from "react-native";
import { Text } from "@/components/ui";
import { mergeClasses } from "@/lib/class-names";
import type { ScheduleDay } from "@/lib/schedule/days";

const MAX_FONT_SCALE = 1.2;

interface WeekStripProps {
  /** The week with only the user's shifts; a day that has one gets a dot. */
  ownDays: ScheduleDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function WeekStrip({ ownDays, selectedDate, onSelect }: WeekStripProps) {
  return (
    <View className="flex-row">
      {ownDays.map(({ date, shifts }) => {
        const isSelected = date === selectedDate;
        const isWorking = shifts.length > 0;
        return (
          <Pressable
            key={date}
            role="button"
            aria-label={`${formatDate(date, "EEEE d MMMM")}${isWorking ? ", you work" : ""}`}
            onPress={() => onSelect(date)}
            className={mergeClasses(
              "flex-1 items-center rounded-2xl py-1.5 active:opacity-70",
              isSelected ? "bg-primary" : "bg-canvas",
            )}
          >
            <Text
              variant="small"
              weight="medium"
              color={isSelected ? "on-primary" : "muted"}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatDate(date, "EEE")}
            </Text>
            <Text
              variant="heading"
              color={isSelected ? "on-primary" : "ink"}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatDate(date, "d")}
            </Text>
            <View
              className={mergeClasses(
                "my-0.5 h-1.5 w-1.5 rounded-full",
                isSelected ? "bg-on-primary" : "bg-accent",
                !isWorking && "opacity-0",
              )}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
