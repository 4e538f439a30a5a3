import { includesDate } from "@rotapin/core/planning/date-ranges";
import { formatDate } from "@rotapin/core/time/format";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, PeriodStepper, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { getMonthRange, getMonthStart, listCalendarWeeks } from "@/lib/planning/months";

/** Seven columns leave no room for larger text. */
export const CALENDAR_MAX_FONT_SCALE = 1.3;

interface MonthCalendarProps {
  monthStart: string;
  onMonthChange: (monthStart: string) => void;
  renderDay: (date: string) => ReactNode;
}

export function MonthCalendar({ monthStart, onMonthChange, renderDay }: MonthCalendarProps) {
  const month = getMonthRange(monthStart);
  const weeks = listCalendarWeeks(month, useCurrentTeam().weekStartsOn);
  return (
    <Card className="p-1">
      <PeriodStepper
        title={formatDate(monthStart, "MMMM yyyy")}
        periodName="month"
        onStep={(step) => onMonthChange(getMonthStart(monthStart, step))}
      />
      <View aria-hidden className="flex-row pb-1">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="small"
            weight="medium"
            maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatDate(date, "EEE")}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} className="flex-row">
          {dates.map((date) => (
            <View key={date} className="flex-1">
              {includesDate(month, date) && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
