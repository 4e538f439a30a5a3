import { formatDate, formatTimeRange, type TimeDisplay } from "@rotapin/core/time/format";
import type { Interval } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import { isOvernight } from "@/lib/schedule/days";

/** Lets a time range wrap only after its dash, so that a time never loses its "AM" or "PM". */
function restrictLineBreaks(timeRange: string): string {
  return timeRange.replaceAll(" ", "\u00A0").replace("–\u00A0", "– ");
}

export function formatShiftLabels(interval: Interval, display: TimeDisplay) {
  const overnightSuffix = isOvernight(interval, display.timeZone) ? " +1" : "";
  return {
    date: formatDate(toWallTime(interval.start, display.timeZone).date),
    times: restrictLineBreaks(formatTimeRange(interval, display) + overnightSuffix),
  };
}

/** "Last part of 1:00 PM – 9:00 PM" */
export function formatShiftPart(shift: Interval, part: Interval, display: TimeDisplay): string {
  const times = restrictLineBreaks(formatTimeRange(shift, display));
  return `${part.start === shift.start ? "First" : "Last"} part of ${times}`;
}
