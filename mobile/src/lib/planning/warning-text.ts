import type { ScheduleWarning } from "@rotapin/core/planning/warnings";
import {
  formatDate,
  formatDateAndTimeRange,
  formatDuration,
  type TimeDisplay,
} from "@rotapin/core/time/format";

export const WARNING_TITLES: Record<ScheduleWarning["kind"], string> = {
  overlap: "Overlaps another shift",
  timeOff: "During time off",
  shortRest: "Short rest",
  longWeek: "Long week",
};

interface WarningTextOptions {
  /** Null when the warning is about the reader. */
  assigneeName: string | null;
  display: TimeDisplay;
}

export function describeWarning(
  warning: ScheduleWarning,
  { assigneeName, display }: WarningTextOptions,
): string {
  const hasClause = assigneeName === null ? "You have" : `${assigneeName} has`;
  switch (warning.kind) {
    case "overlap": {
      const worksClause =
        assigneeName === null ? "You already work" : `${assigneeName} already works`;
      return `${worksClause} ${formatDateAndTimeRange(warning.otherShift, display)}.`;
    }
    case "timeOff": {
      const phrase = warning.timeOff.status === "pending" ? "asked for time off" : "time off";
      return `${hasClause} ${phrase} during ${formatDateAndTimeRange(warning.shift, display)}.`;
    }
    case "shortRest": {
      const amount = warning.restMs === 0 ? "no" : `only ${formatDuration(warning.restMs)} of`;
      return `${hasClause} ${amount} rest before ${formatDateAndTimeRange(warning.nextShift, display)}.`;
    }
    case "longWeek": {
      const total = formatDuration(warning.durationMs);
      return `${assigneeName ?? "You"} would work ${total} in the week of ${formatDate(warning.weekStart, "d MMM")}.`;
    }
  }
}
