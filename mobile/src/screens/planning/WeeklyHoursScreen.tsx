import { addDays } from "@rotapin/core/time/calendar";
import { formatDuration } from "@rotapin/core/time/format";
import { HOUR_MS } from "@rotapin/core/time/intervals";
import { useMemo } from "react";
import { View } from "react-native";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { HoursRow } from "@/components/planning/HoursRow";
import { Card, PeriodStepper, QueryState, Screen, Text, VirtualList } from "@/components/ui";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useToday } from "@/hooks/useNow";
import { useScheduleWeek } from "@/hooks/useScheduleWeek";
import { formatCount, joinDetails } from "@/lib/format";
import { formatWeekRange } from "@/lib/format-time";
import { buildPersonWeeks, type PersonWeek } from "@/lib/planning/person-weeks";
import { deriveQuery } from "@/lib/queries/derived-query";
import { useMembers } from "@/lib/queries/teams";
import { useWeekTimeOff } from "@/lib/queries/time-off";
import { parseDateParam } from "@/lib/schedule/days";
import type { RootScreenProps } from "@/navigation/types";

function TeamTotal({ weeks }: { weeks: PersonWeek[] }) {
  const durationMs = weeks.reduce((total, week) => total + week.durationMs, 0);
  const shiftCount = weeks.reduce((total, week) => total + week.shiftCount, 0);
  const unassignedMs = weeks.find(({ kind }) => kind === "unassigned")?.durationMs ?? 0;
  return (
    <Card tone="primary" className="px-4">
      <Text variant="label" color="accent">
        Team total
      </Text>
      <Text variant="display">{formatDuration(durationMs)}</Text>
      <Text variant="caption">
        {joinDetails(
          formatCount(shiftCount, "shift"),
          unassignedMs > 0 && `${formatDuration(unassignedMs)} unassigned`,
        )}
      </Text>
    </Card>
  );
}

export function WeeklyHoursScreen({ route, navigation }: RootScreenProps<"WeeklyHours">) {
  const team = useCurrentTeam();
  const today = useToday();
  const paddingBottom = useBottomInset();
  const { weekStart, query, days } = useScheduleWeek(parseDateParam(route.params?.date, today));
  const membersQuery = useMembers();
  const timeOff = useWeekTimeOff(weekStart).data;

  const weeks = useMemo(
    () =>
      query.data && membersQuery.data && buildPersonWeeks(days, membersQuery.data, timeOff ?? []),
    [query.data, days, membersQuery.data, timeOff],
  );
  const rankedWeeks = (weeks ?? [])
    .filter(({ kind }) => kind !== "unassigned")
    .sort((first, second) => second.durationMs - first.durationMs);
  const fullBarMs = Math.max(rankedWeeks[0]?.durationMs ?? 0, (team.maxWeeklyHours ?? 1) * HOUR_MS);

  return (
    <Screen scroll={false} title="Weekly hours" subtitle={team.name}>
      <VirtualList
        data={rankedWeeks}
        renderItem={({ item }) => <HoursRow week={item} fullBarMs={fullBarMs} />}
        keyExtractor={(week) => week.key}
        ListHeaderComponent={
          <View className="gap-2 px-4 pb-2 pt-3">
            <OfflineBanner query={query} />
            <PeriodStepper
              title={formatWeekRange(weekStart, today)}
              periodName="week"
              onStep={(step) => navigation.setParams({ date: addDays(weekStart, step * 7) })}
            />
            {weeks && <TeamTotal weeks={weeks} />}
          </View>
        }
        ListFooterComponent={
          <QueryState query={deriveQuery(weeks, [query, membersQuery])}>
            {() => (
              <Text variant="caption" className="p-4 text-center">
                A shift counts toward the week it starts in.
              </Text>
            )}
          </QueryState>
        }
        contentContainerStyle={{ paddingBottom }}
      />
    </Screen>
  );
}
