import { getWeekStart } from "@rotapin/core/time/calendar";
import { formatDateAndTimeRange } from "@rotapin/core/time/format";
import { isOverlapping, type Interval } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import { Banner } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { useWeekShifts } from "@/lib/queries/shifts";

interface CandidateShift extends Interval {
  id?: string;
  assigneeId: string | null;
}

function OverlapWarning({ candidate }: { candidate: CandidateShift }) {
  const team = useCurrentTeam();
  const display = useTimeDisplay();
  const { date } = toWallTime(candidate.start, team.timezone);
  // The week's query is already cached, so the warning also works offline.
  const { data: weekShifts = [] } = useWeekShifts(getWeekStart(date, team.weekStartsOn));
  const overlapping = weekShifts.find(
    (shift) =>
      shift.id !== candidate.id &&
      shift.assigneeId === candidate.assigneeId &&
      isOverlapping(shift, candidate),
  );
  if (!overlapping?.assigneeName) return null;
  return (
    <Banner
      tone="warning"
      title="Overlaps another shift"
      message={`${overlapping.assigneeName} already works ${formatDateAndTimeRange(overlapping, display)}.`}
    />
  );
}

/** Non-blocking warnings about shifts that are about to be saved. */
export function ScheduleWarnings({ shifts }: { shifts: CandidateShift[] }) {
  return shifts.map((shift, index) => <OverlapWarning key={shift.id ?? index} candidate={shift} />);
}
