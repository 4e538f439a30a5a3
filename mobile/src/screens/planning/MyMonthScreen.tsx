import { groupBy } from "@rotapin/core/collections";
import { getDateRangeInterval } from "@rotapin/core/planning/date-ranges";
import { addDays } from "@rotapin/core/time/calendar";
import { formatDate, formatDuration } from "@rotapin/core/time/format";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { MonthDay } from "@/components/planning/month/MonthDay";
import { MonthShiftCard } from "@/components/planning/month/MonthShiftCard";
import { MonthCalendar } from "@/components/planning/MonthCalendar";
import {
  Banner,
  Button,
  EmptySection,
  IconButton,
  QueryState,
  Screen,
  SectionLabel,
  VirtualList,
} from "@/components/ui";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useToday } from "@/hooks/useNow";
import { formatCount, joinDetails } from "@/lib/format";
import { formatDayHeading } from "@/lib/format-time";
import { buildMonthEntries, type MonthEntry } from "@/lib/planning/month-entries";
import { getMonthRange, getMonthStart } from "@/lib/planning/months";
import { useMyShifts } from "@/lib/queries/shifts";
import { useTeams } from "@/lib/queries/teams";
import { sumDurationsMs } from "@/lib/schedule/days";
import type { RootScreenProps } from "@/navigation/types";

/** Covers any zone's offset, and the shifts that can clash with the month's first and last. */
const MARGIN_DAY_COUNT = 2;

function useMonthEntries(monthStart: string) {
  const teams = useTeams().data;
  const queryRange = {
    startDate: addDays(monthStart, -MARGIN_DAY_COUNT),
    endDate: addDays(getMonthRange(monthStart).endDate, MARGIN_DAY_COUNT),
  };
  const query = useMyShifts(getDateRangeInterval(queryRange, "UTC"));
  const entries = useMemo(
    () => buildMonthEntries(query.data ?? [], teams ?? [], getMonthRange(monthStart)),
    [query.data, teams, monthStart],
  );
  return { query, entries };
}

function summarizeEntries(entries: MonthEntry[]): string | undefined {
  if (entries.length === 0) return undefined;
  const durationMs = sumDurationsMs(entries.map(({ shift }) => shift));
  return joinDetails(formatCount(entries.length, "shift"), formatDuration(durationMs));
}

export function MyMonthScreen({ navigation }: RootScreenProps<"MyMonth">) {
  const today = useToday();
  const paddingBottom = useBottomInset();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const { query, entries } = useMonthEntries(monthStart);
  const entriesByDate = groupBy(entries, ({ date }) => date);
  const listedEntries = selectedDate ? (entriesByDate.get(selectedDate) ?? []) : entries;

  function changeMonth(nextMonthStart: string) {
    setMonthStart(nextMonthStart);
    setSelectedDate(null);
  }

  const header = (
    <View className="gap-3 px-4 pb-2 pt-4">
      <OfflineBanner query={query} />
      <MonthCalendar
        monthStart={monthStart}
        onMonthChange={changeMonth}
        renderDay={(date) => (
          <MonthDay
            date={date}
            entries={entriesByDate.get(date) ?? []}
            isToday={date === today}
            isSelected={date === selectedDate}
            onPress={() => setSelectedDate(date === selectedDate ? null : date)}
          />
        )}
      />
      {listedEntries.some(({ hasClash }) => hasClash) && (
        <Banner
          tone="warning"
          title="Some of your shifts clash"
          message="Only you see clashes between your teams."
        />
      )}
      <SectionLabel
        title={
          selectedDate ? formatDayHeading(selectedDate, today) : formatDate(monthStart, "MMMM")
        }
        detail={summarizeEntries(listedEntries)}
      />
    </View>
  );

  return (
    <Screen
      scroll={false}
      title="My month"
      subtitle="All your teams"
      right={
        <IconButton
          variant="header"
          icon={CalendarSync}
          label="Calendar feed"
          onPress={() => navigation.navigate("CalendarFeed")}
        />
      }
    >
      <VirtualList
        data={listedEntries}
        renderItem={({ item }) => (
          <View className="px-4 pb-2">
            <MonthShiftCard entry={item} />
          </View>
        )}
        keyExtractor={({ shift }) => shift.id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryState query={query}>
            {() => (
              <View className="px-4">
                <EmptySection
                  message={`You have no shifts ${selectedDate ? "on this day" : "this month"}.`}
                />
              </View>
            )}
          </QueryState>
        }
        ListFooterComponent={
          <View className="px-4 pb-2">
            {!!selectedDate && (
              <Button
                variant="ghost"
                label="Show the whole month"
                onPress={() => setSelectedDate(null)}
              />
            )}
          </View>
        }
        contentContainerStyle={{ paddingBottom }}
      />
    </Screen>
  );
}
