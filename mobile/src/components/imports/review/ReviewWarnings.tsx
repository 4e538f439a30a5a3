import { isWrite } from "@rotapin/core/imports/reconcile";
import { resolveShiftInterval } from "@rotapin/core/shifts/wall-time";
import { useMemo } from "react";
import { View } from "react-native";
import { ScheduleWarnings } from "@/components/planning/ScheduleWarnings";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useReview } from "./review-context";

/** Overlaps, time off, short rest and long weeks that publishing would cause. */
export function ReviewWarnings() {
  const { comparisons } = useReview().review;
  const { timezone } = useCurrentTeam();
  const shifts = useMemo(() => {
    return comparisons.filter(isWrite).flatMap(({ shift, result }) => {
      const times = result ?? shift;
      if (!times) return [];
      const { start, end } = resolveShiftInterval(times, timezone);
      // A removed shift is passed without an assignee, so that it stops counting.
      return { id: shift?.id, assigneeId: result?.memberId ?? null, start, end };
    });
  }, [comparisons, timezone]);

  // The gap adds space below the warnings only when there are any.
  return (
    <View className="gap-2">
      <ScheduleWarnings shifts={shifts} />
      <View className="h-px" />
    </View>
  );
}
