import { type Clock, createResolvedClock, DAY_MINUTES } from "../../grammar/clocks";
import type { PrintedRange } from "../../grammar/times";
import type { DayPart } from "../../grammar/vocabulary";
import type { RosterContext } from "../../types";
import { countWhere, getShare } from "../collections";

/** Minutes after midnight. `end` is null if the sheet prints none. */
export interface ShiftTimes {
  start: number;
  end: number | null;
}

export interface ResolvedTimes extends ShiftTimes {
  /** Readings with the other am or pm that the evidence does not rule out. */
  alternatives: ShiftTimes[];
}

interface MeridiemHints {
  memberId?: string | null;
  dayPart?: DayPart | null;
  /** The start of the same person's previous shift on that day. */
  earliestStart?: number;
  /** True if the same person has a later shift on that day. */
  isFollowed?: boolean;
}

const NOON = 720;
const ASSUMED_CLOSING_TIME = 23 * 60;
const AMBIGUITY_MARGIN = 1.3;
// How unusual it is, as a negative log-likelihood, for a shift to start or end in each hour.
const START_COSTS = [
  3.5, 5, 5, 4.5, 3, 1.6, 0.5, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0.1, 0.2, 0.9, 2, 2.3, 2.4, 2, 2.2,
];
const END_COSTS = [
  0.2, 0.7, 0.8, 1.3, 1.4, 1.4, 1, 1, 1, 1.2, 1.2, 0.8, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0,
];

const toMinutes = ({ hour, minute }: Clock) => (hour * 60 + minute) % DAY_MINUTES;
const isUnambiguous = ({ notation, hour }: Clock) =>
  notation === "resolved" || hour > 12 || hour === 0;
const listClocks = ({ start, end }: PrintedRange) => (end ? [start, end] : [start]);

/** An end at or before the start is on the next day. */
export function getDurationMinutes(start: number, end: number): number {
  return (end - start + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
}

function getDurationCost(minutes: number): number {
  const hours = minutes / 60;
  if (hours < 3) return (3 - hours) * 0.5;
  return hours <= 12.5 ? Math.max(0, hours - 10) * 0.2 : Math.min(7, hours - 10.5);
}

function getDayPartCost(dayPart: DayPart, startHour: number): number {
  if (dayPart === "morning") return startHour >= 15 ? 5 : 0;
  // A late shift can start before noon.
  return startHour >= 1 && startHour < (dayPart === "night" ? 13 : 10) ? 6 : 0;
}

function listReadings(
  range: PrintedRange,
  uses24HourClock: boolean,
): (ShiftTimes & { cost: number })[] {
  const is24Hour =
    uses24HourClock ||
    listClocks(range).some((clock) => clock.notation !== "resolved" && isUnambiguous(clock));
  // Even among 24-hour times, "2:45-10:15" can be an afternoon.
  const isEarlyHours =
    range.start.hour < 4 &&
    listClocks(range).every((clock) => clock.notation === "plain" && !isUnambiguous(clock));
  const getOtherHalfCost = ({ hour }: Clock) => {
    if (isEarlyHours) return 1;
    return hour >= 10 ? 8 : 4;
  };
  const endsAtStart = range.end?.hasMinutes && toMinutes(range.end) === toMinutes(range.start);
  const listOptions = (clock: Clock) => {
    const literal = { minutes: toMinutes(clock), cost: 0 };
    if (isUnambiguous(clock) || (is24Hour && endsAtStart)) return [literal];
    if (
      is24Hour &&
      (clock.notation === "padded" ||
        (clock === range.start &&
          (range.end?.hour ?? 0) > 12 &&
          range.end?.notation !== "resolved"))
    )
      return [literal];
    return [
      literal,
      {
        minutes: (literal.minutes + NOON) % DAY_MINUTES,
        cost: is24Hour ? getOtherHalfCost(clock) : 0,
      },
    ];
  };
  return listOptions(range.start).flatMap((start): (ShiftTimes & { cost: number })[] => {
    const isPaddedMorning = range.start.notation === "padded" && start.minutes < NOON;
    const startCost =
      start.cost +
      (is24Hour ? 0.3 : 1) * (START_COSTS[Math.floor(start.minutes / 60)] ?? 0) -
      (isPaddedMorning ? 1.5 : 0);
    if (!range.end) {
      const closingCost = range.endWord
        ? Math.max(0, (ASSUMED_CLOSING_TIME - start.minutes) / 60 - 12.5)
        : 0;
      return [{ start: start.minutes, end: null, cost: startCost + closingCost }];
    }
    return listOptions(range.end).map((end) => ({
      start: start.minutes,
      end: end.minutes,
      cost:
        startCost +
        end.cost +
        (END_COSTS[Math.floor(end.minutes / 60)] ?? 0) * (end.minutes > start.minutes ? 0.5 : 1) +
        getDurationCost(getDurationMinutes(start.minutes, end.minutes)),
    }));
  });
}

function chooseReading(readings: (ShiftTimes & { cost: number })[]): ResolvedTimes {
  const [best = { start: 0, end: null, cost: 0 }, ...others] = readings.sort(
    (first, second) => first.cost - second.cost,
  );
  return {
    start: best.start,
    end: best.end,
    alternatives: others.filter(({ cost }) => cost < best.cost + AMBIGUITY_MARGIN),
  };
}

/**
 * Returns a function that settles am and pm for a range. The evidence is the plausibility of each
 * reading, the clock format and working hours of `sheetRanges`, and the team's past shifts.
 */
export function createMeridiemResolver(
  sheetRanges: PrintedRange[],
  pastShifts: RosterContext["pastShifts"] = [],
) {
  const unmarkedRanges = sheetRanges.filter((range) =>
    listClocks(range).every(({ notation }) => notation !== "resolved"),
  );
  // "9-5" shows that the sheet mixes both clocks.
  const is12Hour = ({ start, end }: PrintedRange) =>
    end?.notation === "plain" && start.hour <= 12 && end.hour > 0 && end.hour < start.hour;
  // One or two hours above 12 can be recognition errors.
  const evidenceCount = countWhere(unmarkedRanges, (range) =>
    listClocks(range).some(isUnambiguous),
  );
  const uses24HourClock =
    getShare(unmarkedRanges, is12Hour) < 0.05 &&
    evidenceCount >= unmarkedRanges.length * (evidenceCount > 2 ? 0.15 : 0.5) &&
    evidenceCount > 0;
  const pastTimes = pastShifts.map(({ start, end, memberId }) => ({
    start: toMinutes(createResolvedClock(start)),
    end: toMinutes(createResolvedClock(end)),
    memberId,
  }));
  const sheetTimes = sheetRanges
    .filter((range) => !listClocks(range).some(({ isSuspect }) => isSuspect))
    .map((range) => chooseReading(listReadings(range, uses24HourClock)))
    .filter(({ alternatives }) => alternatives.length === 0);
  const knownTimes = [...sheetTimes, ...pastTimes];
  const getEnd = ({ start, end }: ShiftTimes) =>
    end === null ? start : start + getDurationMinutes(start, end);
  const hasWorkingHours = countWhere(knownTimes, ({ end }) => end !== null) >= 5;
  const opening = knownTimes.reduce(
    (earliest, { start }) => Math.min(earliest, start),
    DAY_MINUTES,
  );
  const closing = knownTimes.reduce((latest, times) => Math.max(latest, getEnd(times)), 0);
  const knownStarts = new Set(knownTimes.map(({ start }) => start));
  const pastKeys = new Set(
    pastTimes.flatMap(({ start, end, memberId }) => [
      `${start}-${end}`,
      `${start}-${end}:${memberId}`,
      `${start}-null`,
    ]),
  );

  return (
    range: PrintedRange,
    { memberId, dayPart, earliestStart, isFollowed }: MeridiemHints = {},
  ): ResolvedTimes => {
    const getEvidenceCost = (times: ShiftTimes) => {
      const { start, end } = times;
      const minutesOutside = Math.max(0, opening - start) + Math.max(0, getEnd(times) - closing);
      return (
        (hasWorkingHours ? Math.min(1.5, (0.35 * minutesOutside) / 60) : 0) +
        (dayPart ? getDayPartCost(dayPart, start / 60) : 0) +
        (earliestStart !== undefined && start < earliestStart ? 4.5 : 0) +
        (isFollowed && start >= 16 * 60 ? 2.5 : 0) -
        (knownStarts.has(start) ? 0.5 : 0) -
        (pastKeys.has(`${start}-${end}`) ? 4.5 : 0) -
        (memberId && pastKeys.has(`${start}-${end}:${memberId}`) ? 3 : 0)
      );
    };
    return chooseReading(
      listReadings(range, uses24HourClock).map((reading) => ({
        ...reading,
        cost: reading.cost + getEvidenceCost(reading),
      })),
    );
  };
}
