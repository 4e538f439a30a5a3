import { formatDate } from "@rotapin/core/time/format";
import { isOverlapping } from "@rotapin/core/time/intervals";
import { getDaysInterval } from "@rotapin/core/time/zones";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useMemo } from "react";
import { ScrollView, View } from "react-native";
import { AlertBell } from "@/components/alerts/AlertBell";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { AddShiftButton } from "@/components/schedule/AddShiftButton";
import { DayTimeline } from "@/components/schedule/DayTimeline";
import { TimeZoneNote } from "@/components/schedule/TimeZoneNote";
import { WeekStrip } from "@/components/schedule/WeekStrip";
import { EmptyState, QueryState, Screen } from "@/components/ui";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useToday } from "@/hooks/useNow";
import { useScheduleWeek } from "@/hooks/useScheduleWeek";
import { formatCount, joinDetails } from "@/lib/format";
import { parseDateParam } from "@/lib/schedule/days";
import type { ScheduleScreenProps } from "@/navigation/types";

export function DayScreen({ route, navigation }: ScheduleScreenProps<"Day">) {
  const team = useCurrentTeam();
  const paddingBottom = useBottomInset();
  const date = parseDateParam(route.params.date, useToday());
  const { query, ownDays } = useScheduleWeek(date);
  const day = useMemo(() => getDaysInterval(date, 1, team.timezone), [date, team.timezone]);
  // Unlike the week list, this includes a shift that runs on from the previous night.
  const shifts = useMemo(
    () => query.data?.filter((shift) => isOverlapping(shift, day)) ?? [],
    [query.data, day],
  );
  const startCount = shifts.filter(({ start }) => start >= day.start).length;

  return (
    <Screen
      scroll={false}
      title={formatDate(date, "EEEE d MMMM")}
      subtitle={joinDetails(startCount > 0 && formatCount(startCount, "shift"), team.name)}
      right={<AlertBell />}
    >
      <View className="gap-2 px-4 pb-3 pt-3.5">
        <OfflineBanner query={query} />
        <WeekStrip
          ownDays={ownDays}
          selectedDate={date}
          onSelect={(selectedDate) => navigation.setParams({ date: selectedDate })}
        />
        <TimeZoneNote instants={[day.start, day.end]} />
      </View>
      {shifts.length > 0 ? (
        <DayTimeline key={date} shifts={shifts} day={day} footer={<AddShiftButton date={date} />} />
      ) : (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
          <QueryState query={query}>
            {() => (
              <EmptyState icon={CalendarDays} title="Nobody works this day">
                <AddShiftButton date={date} />
              </EmptyState>
            )}
          </QueryState>
        </ScrollView>
      )}
    </Screen>
  );
}
