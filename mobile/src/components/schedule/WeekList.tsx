import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { DayTimeOff } from "@/components/planning/DayTimeOff";
import { ShiftCard } from "@/components/shifts/ShiftCard";
import { FAB_CLEARANCE, LabeledDivider, VirtualList } from "@/components/ui";
import { useBottomInset } from "@/hooks/useBottomInset";
import type { ScheduleDay } from "@/lib/schedule/days";
import { buildWeekRows, type WeekRow } from "@/lib/schedule/week-rows";
import { DayHeading } from "./DayHeading";

interface WeekListProps {
  days: ScheduleDay[];
  today: string;
  isMineOnly: boolean;
  header: ReactElement;
  /** Shown below the header when `days` is empty. */
  placeholder: ReactElement;
}

export function WeekList({ days, today, isMineOnly, header, placeholder }: WeekListProps) {
  const queryClient = useQueryClient();
  const paddingBottom = useBottomInset() + FAB_CLEARANCE;
  const rows = useMemo(() => buildWeekRows(days, today), [days, today]);
  const refresh = useMutation({ mutationFn: () => queryClient.invalidateQueries() });

  function renderRow({ item: row }: { item: WeekRow }) {
    switch (row.type) {
      case "pastDivider":
        return <LabeledDivider title="Earlier this week" className="px-4 pb-1 pt-4" />;
      case "day":
        return (
          <View className="px-4">
            <DayHeading day={row.day} today={today} isMineOnly={isMineOnly} />
            <DayTimeOff date={row.day.date} />
          </View>
        );
      case "shift":
        return (
          <View className="px-4 pb-2">
            <ShiftCard shift={row.shift} />
          </View>
        );
    }
  }

  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      contentContainerStyle={{ paddingBottom }}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
    />
  );
}
