import type { Member } from "@rotapin/core/schemas/teams";
import { useMemo } from "react";
import { View } from "react-native";
import { FAB_CLEARANCE, QueryState, VirtualList } from "@/components/ui";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { buildGridLines, buildPersonWeeks, type GridLine } from "@/lib/planning/person-weeks";
import { useMembers } from "@/lib/queries/teams";
import { useWeekTimeOff } from "@/lib/queries/time-off";
import type { ScheduleDay } from "@/lib/schedule/days";
import { useTeamStore } from "@/lib/state/team-store";
import { GridHeader } from "./grid/GridHeader";
import { GridRow } from "./grid/GridRow";

// A line holds seven cells, so the default distance renders more of them off screen than on it.
const DRAW_DISTANCE = 120;

interface WeekGridProps {
  weekStart: string;
  days: ScheduleDay[];
}

const renderLine = ({ item }: { item: GridLine }) => <GridRow line={item} />;

function GridTable({ weekStart, days, members }: WeekGridProps & { members: Member[] }) {
  const { role } = useCurrentTeam();
  const userId = useCurrentUser().id;
  const isMineOnly = useTeamStore((state) => state.isMineOnly);
  const timeOff = useWeekTimeOff(weekStart).data;
  const paddingBottom = useBottomInset() + FAB_CLEARANCE;

  const lines = useMemo(() => {
    const weeks = buildPersonWeeks(days, members, timeOff ?? []).filter((week) => {
      if (isMineOnly) return week.userId === userId;
      // Admins keep the empty unassigned row, to add open shifts to it.
      return week.kind === "member" || week.shiftCount > 0 || role === "admin";
    });
    return buildGridLines(weeks);
  }, [days, members, timeOff, isMineOnly, userId, role]);

  return (
    <View testID="week-grid" className="mx-4 mt-1 flex-1">
      <GridHeader days={days} />
      <VirtualList
        data={lines}
        drawDistance={DRAW_DISTANCE}
        renderItem={renderLine}
        keyExtractor={(line) => line.key}
        ListFooterComponent={<View className="h-3 rounded-b-2xl border border-line bg-subtle" />}
        contentContainerStyle={{ paddingBottom }}
        // A scroll bar would narrow the rows and misalign them with the header.
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

/** The week as people by days, for wide windows. */
export function WeekGrid(props: WeekGridProps) {
  return (
    <QueryState query={useMembers()}>
      {(members) => <GridTable {...props} members={members} />}
    </QueryState>
  );
}
