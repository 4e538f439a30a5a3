import type { Shift } from "@rotapin/core/schemas/shifts";
import { isShiftUpcoming } from "@rotapin/core/swaps/state-machine";
import { addDays, getWeekStart } from "@rotapin/core/time/calendar";
import { toWallTime } from "@rotapin/core/time/zones";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useState } from "react";
import { View } from "react-native";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { ShiftChoiceList } from "@/components/shifts/ShiftChoiceList";
import { EmptyState, PeriodStepper, QueryState, SectionLabel } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useNow, useToday } from "@/hooks/useNow";
import { formatWeekRange } from "@/lib/format-time";
import { useWeekShifts } from "@/lib/queries/shifts";
import { useRequests } from "@/lib/queries/swaps";
import { groupShiftsByDay } from "@/lib/schedule/days";
import { findShiftRequest } from "@/lib/swaps/lists";
import { ShiftPanel } from "./ShiftPanels";
import { SwapReviewSheet } from "./SwapReviewSheet";

/** Lists, week by week, the teammates' shifts that `shift` can be swapped for. */
export function SwapPicker({ shift, onCreated }: { shift: Shift; onCreated: () => void }) {
  const { timezone, weekStartsOn } = useCurrentTeam();
  const now = useNow();
  const today = useToday();
  const [weekStart, setWeekStart] = useState(() =>
    getWeekStart(toWallTime(shift.start, timezone).date, weekStartsOn),
  );
  const [targetShiftId, setTargetShiftId] = useState<string | null>(null);
  const weekQuery = useWeekShifts(weekStart);
  const { data: requests } = useRequests();

  const candidates = groupShiftsByDay(weekQuery.data ?? [], weekStart, timezone)
    .flatMap((day) => day.shifts)
    .filter(
      (candidate) =>
        candidate.assigneeId !== null &&
        candidate.assigneeId !== shift.assigneeId &&
        isShiftUpcoming(candidate, now) &&
        !findShiftRequest(requests, candidate.id),
    );
  const targetShift = candidates.find(({ id }) => id === targetShiftId);

  return (
    <>
      <View className="gap-2 px-4 pt-4">
        <OfflineBanner query={weekQuery} />
        <SectionLabel title="You give" />
        <ShiftPanel shift={shift} />
        <PeriodStepper
          label="Pick a shift to get"
          title={formatWeekRange(weekStart, today)}
          periodName="week"
          canStepBack={weekStart > today}
          onStep={(step) => setWeekStart(addDays(weekStart, step * 7))}
        />
      </View>
      <QueryState query={weekQuery}>
        {() => (
          <ShiftChoiceList
            key={weekStart}
            shifts={candidates}
            onSelect={({ id }) => setTargetShiftId(id)}
            emptyState={
              <EmptyState
                icon={CalendarX}
                title="Nothing to swap this week"
                message="Try another week, or go back and request cover."
              />
            }
          />
        )}
      </QueryState>
      {targetShift && (
        <SwapReviewSheet
          shift={shift}
          targetShift={targetShift}
          onClose={() => setTargetShiftId(null)}
          onCreated={onCreated}
        />
      )}
    </>
  );
}
