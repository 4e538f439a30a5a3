import { formatDate } from "@rotapin/core/time/format";
import { View } from "react-native";
import { Text, TogglePressable } from "@/components/ui";
import { mergeClasses } from "@/lib/class-names";
import { CALENDAR_MAX_FONT_SCALE } from "../MonthCalendar";

interface RepeatDayProps {
  date: string;
  isSelected: boolean;
  /** The day of the shift being repeated, which cannot be chosen. */
  isSourceDate: boolean;
  onPress: () => void;
}

export function RepeatDay({ date, isSelected, isSourceDate, onPress }: RepeatDayProps) {
  return (
    <TogglePressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatDate(date, "EEEE d MMMM")}
      disabled={isSourceDate}
      onPress={onPress}
      className="min-h-11 items-center justify-center active:opacity-70"
    >
      <View
        className={mergeClasses(
          "h-[38px] w-[38px] items-center justify-center rounded-full bg-surface",
          isSourceDate && "border border-primary-line bg-primary-soft",
          isSelected && "bg-primary",
        )}
      >
        <Text
          weight={isSelected || isSourceDate ? "bold" : "normal"}
          color={isSelected ? "on-primary" : "ink"}
          maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
        >
          {formatDate(date, "d")}
        </Text>
      </View>
    </TogglePressable>
  );
}
