import { addDays, getWeekStart } from "@rotapin/core/time/calendar";
import { View } from "react-native";
import { WeekMenu } from "@/components/planning/WeekMenu";
import { Button, PeriodStepper } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { formatWeekRange } from "@/lib/format-time";

interface WeekNavigatorProps {
  weekStart: string;
  today: string;
  /** Receives undefined for the current week, so that the screen keeps following today's date. */
  onChange: (weekStart: string | undefined) => void;
}

export function WeekNavigator({ weekStart, today, onChange }: WeekNavigatorProps) {
  const currentWeekStart = getWeekStart(today, useCurrentTeam().weekStartsOn);

  function moveWeek(step: number) {
    const nextWeekStart = addDays(weekStart, step * 7);
    onChange(nextWeekStart === currentWeekStart ? undefined : nextWeekStart);
  }

  return (
    <PeriodStepper
      title={formatWeekRange(weekStart, today)}
      periodName="week"
      onStep={moveWeek}
      renderTitle={(title) => (
        <View className="max-w-full flex-row flex-wrap items-center justify-center">
          <WeekMenu weekStart={weekStart}>{title}</WeekMenu>
          {weekStart !== currentWeekStart && (
            <Button
              variant="ghost"
              label="Today"
              onPress={() => onChange(undefined)}
              className="px-2"
            />
          )}
        </View>
      )}
    />
  );
}
