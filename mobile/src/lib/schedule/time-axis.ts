import { HOUR_MS, type Interval } from "@rotapin/core/time/intervals";

const TICK_STEP_HOURS = [1, 2, 3, 4, 6, 8];
const MAX_TICK_STEP_HOURS = 12;
/** How much the axis shows of last night's shifts, and of tonight's past midnight. */
const OVERNIGHT_HOURS = 2;
const END_PADDING = 8;

export const TICK_LABEL_WIDTH = 52;

export interface TimeAxis {
  width: number;
  ticks: { instant: string; x: number }[];
  /** The part of `interval` that is on the axis, in px, and whether it continues past an edge. */
  getSpan(interval: Interval): {
    left: number;
    width: number;
    isStartClipped: boolean;
    isEndClipped: boolean;
  };
}

/** Maps the hours of `day` that `shifts` cover onto `width` px. Distance is elapsed time. */
export function createTimeAxis(shifts: Interval[], day: Interval, width: number): TimeAxis {
  const dayStartMs = Date.parse(day.start);
  const toHours = (instant: string) => (Date.parse(instant) - dayStartMs) / HOUR_MS;
  const getFirstShownHour = ({ start, end }: Interval) =>
    toHours(start) < 0 ? toHours(end) - OVERNIGHT_HOURS : toHours(start);
  const earliestHour = Math.floor(Math.min(...shifts.map(getFirstShownHour)));
  const latestHour = Math.ceil(Math.max(...shifts.map((shift) => toHours(shift.end))));
  const firstHour = Math.max(earliestHour, 0);
  const lastHour = Math.min(latestHour, toHours(day.end) + OVERNIGHT_HOURS);

  const hourWidth = (width - END_PADDING) / (lastHour - firstHour);
  const toX = (hours: number) => (hours - firstHour) * hourWidth;
  const stepHours =
    TICK_STEP_HOURS.find((hours) => hours * hourWidth >= TICK_LABEL_WIDTH) ?? MAX_TICK_STEP_HOURS;

  const ticks = [];
  for (let hours = firstHour; hours < lastHour; hours += stepHours) {
    ticks.push({ instant: new Date(dayStartMs + hours * HOUR_MS).toISOString(), x: toX(hours) });
  }

  return {
    width,
    ticks: ticks.filter(({ x }) => x + TICK_LABEL_WIDTH / 2 <= width),
    getSpan({ start, end }) {
      const isStartClipped = toHours(start) < firstHour;
      const isEndClipped = toHours(end) > lastHour;
      const left = isStartClipped ? 0 : toX(toHours(start));
      const right = isEndClipped ? width : toX(toHours(end));
      return { left, width: right - left, isStartClipped, isEndClipped };
    },
  };
}
