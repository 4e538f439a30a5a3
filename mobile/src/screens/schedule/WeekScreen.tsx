import { formatDuration } from "@rotapin/core/time/format";
import Share from "lucide-react-native/icons/share";
import { useMemo } from "react";
import { ScrollView, View } from "react-native";
import { AlertBell } from "@/components/alerts/AlertBell";
import { ImportPrompts } from "@/components/imports/ImportPrompts";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { RefusedEdits } from "@/components/offline/RefusedEdits";
import { WeekGrid } from "@/components/planning/WeekGrid";
import { AddShiftFab } from "@/components/schedule/AddShiftFab";
import { EmptyGridPrompt, EmptyWeek } from "@/components/schedule/EmptyWeek";
import { NextShiftCard } from "@/components/schedule/NextShiftCard";
import { TimeZoneNote } from "@/components/schedule/TimeZoneNote";
import { WeekList } from "@/components/schedule/WeekList";
import { WeekNavigator } from "@/components/schedule/WeekNavigator";
import { WeekStrip } from "@/components/schedule/WeekStrip";
import { IconButton, QueryState, Screen, SwitchRow } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useToday } from "@/hooks/useNow";
import { useOfflinePrefetch } from "@/hooks/useOfflinePrefetch";
import { useScheduleWeek } from "@/hooks/useScheduleWeek";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { formatMembership } from "@/lib/format";
import { parseDateParam, sumDurationsMs } from "@/lib/schedule/days";
import { setMineOnly, useTeamStore } from "@/lib/state/team-store";
import { openDay } from "@/navigation/actions";
import { useRootNavigation } from "@/navigation/stack";
import type { ScheduleScreenProps } from "@/navigation/types";

export function WeekScreen({ route, navigation }: ScheduleScreenProps<"Week">) {
  const rootNavigation = useRootNavigation();
  const team = useCurrentTeam();
  const today = useToday();
  const { isWide } = useWindowLayout();
  const isMineOnly = useTeamStore((state) => state.isMineOnly);
  const { weekStart, query, days, ownDays } = useScheduleWeek(
    parseDateParam(route.params?.date, today),
  );
  useOfflinePrefetch();

  const hasShifts = days.some((day) => day.shifts.length > 0);
  const visibleDays = useMemo(() => {
    if (isMineOnly) return ownDays.filter((day) => day.shifts.length > 0);
    return hasShifts ? days : [];
  }, [isMineOnly, hasShifts, days, ownDays]);
  const showsEmptyGrid = team.role === "admin" && query.data !== undefined && !hasShifts;
  const ownDurationMs = sumDurationsMs(ownDays.flatMap((day) => day.shifts));

  const weekNavigator = (
    <WeekNavigator
      weekStart={weekStart}
      today={today}
      onChange={(date) => navigation.setParams({ date })}
    />
  );
  const filter = (
    <SwitchRow
      label="My shifts only"
      detail={ownDurationMs > 0 ? `${formatDuration(ownDurationMs)} this week` : undefined}
      value={isMineOnly}
      onChange={setMineOnly}
      className="rounded-2xl bg-subtle pl-3.5 pr-2.5"
    />
  );
  const header = (
    <View className="gap-2 px-4 pb-2 pt-4">
      <OfflineBanner query={query} />
      <RefusedEdits />
      {team.role === "admin" && <ImportPrompts />}
      {isWide ? (
        <View className="flex-row items-center gap-6">
          <View className="flex-1">
            <NextShiftCard />
          </View>
          <View className="w-[320px]">{weekNavigator}</View>
          <View className="flex-1">{filter}</View>
        </View>
      ) : (
        <>
          <NextShiftCard />
          <View className="-mt-1">
            {weekNavigator}
            <WeekStrip ownDays={ownDays} selectedDate={today} onSelect={openDay} />
          </View>
          {filter}
        </>
      )}
      <TimeZoneNote instants={days.map((day) => `${day.date}T12:00:00Z`)} />
    </View>
  );
  const placeholder = (
    <QueryState query={query}>
      {() => <EmptyWeek weekStart={weekStart} hasHiddenShifts={hasShifts} />}
    </QueryState>
  );

  return (
    <Screen
      scroll={false}
      wide={isWide}
      title={team.name}
      subtitle={formatMembership(team)}
      onTitlePress={() => rootNavigation.navigate("TeamPicker")}
      left={
        <IconButton
          variant="header"
          icon={Share}
          label="Share schedule"
          onPress={() => rootNavigation.navigate("ShareSchedule", { weekStart })}
        />
      }
      right={<AlertBell />}
    >
      {isWide ? (
        <>
          {header}
          {showsEmptyGrid && <EmptyGridPrompt weekStart={weekStart} />}
          {visibleDays.length > 0 || showsEmptyGrid ? (
            <View className="flex-1">
              <WeekGrid weekStart={weekStart} days={isMineOnly ? ownDays : days} />
            </View>
          ) : (
            <ScrollView contentContainerClassName="pb-20">{placeholder}</ScrollView>
          )}
        </>
      ) : (
        <WeekList
          days={visibleDays}
          today={today}
          isMineOnly={isMineOnly}
          header={header}
          placeholder={placeholder}
        />
      )}
      <AddShiftFab date={days.some((day) => day.date === today) ? today : weekStart} />
    </Screen>
  );
}
