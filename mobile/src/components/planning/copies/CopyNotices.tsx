import { summarizeCopies, type ShiftCopy } from "@rotapin/core/planning/copies";
import { formatDateAndTimeRange } from "@rotapin/core/time/format";
import Clock from "lucide-react-native/icons/clock";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useMemo } from "react";
import { Banner } from "@/components/ui";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatCount } from "@/lib/format";
import { ScheduleWarnings } from "../ScheduleWarnings";

/** How `copies` differ from their sources, and the warnings that creating them raises. */
export function CopyNotices({ copies }: { copies: ShiftCopy[] }) {
  const display = useTimeDisplay();
  const { skippedCount, adjustedCount, unassignedCount } = summarizeCopies(copies);
  const firstAdjusted = copies.find(({ isAdjusted, isDuplicate }) => isAdjusted && !isDuplicate);
  const newShifts = useMemo(
    () => copies.filter(({ isDuplicate }) => !isDuplicate).map(({ state }) => state),
    [copies],
  );
  return (
    <>
      {firstAdjusted && (
        <Banner
          tone="warning"
          icon={Clock}
          title={`A clock change moves ${formatCount(adjustedCount, "shift")}`}
          message={`${adjustedCount === 1 ? "It" : "The first"} becomes ${formatDateAndTimeRange(firstAdjusted.state, display)}.`}
        />
      )}
      {unassignedCount > 0 && (
        <Banner
          tone="warning"
          icon={UserMinus}
          title={`${formatCount(unassignedCount, "shift")} will be unassigned`}
          message="People who have left the team can't be given new shifts."
        />
      )}
      <ScheduleWarnings shifts={newShifts} />
      {skippedCount > 0 && (
        <Banner
          message={`Skipping ${formatCount(skippedCount, "shift")} already on the schedule.`}
        />
      )}
    </>
  );
}
