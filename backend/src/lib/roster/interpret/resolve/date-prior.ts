import { type DateOrder, type DateReading, getDateParts, toEpochDay } from "../../grammar/dates";
import type { Period } from "../../grammar/periods";
import { maxBy } from "../collections";

// Costs approximate negative log-likelihoods: a difference of 1 is odds of about 3 to 1.

/** What is known about a run of days apart from their own labels. Dates are epoch days. */
export interface DateEvidence {
  today: number;
  order: DateOrder;
  /** Titles, each with a weight from 0 to 1 that falls with its distance from the block. */
  periods: { period: Period; weight: number }[];
  /** Where the run would start if it repeated or followed the previous block. */
  expectedStarts: number[];
}

const EXPECTED_START_BONUS = 4;
const LONE_DATE_WEIGHT = 0.3;
export const MAX_UNPRINTED_YEAR_DISTANCE_DAYS = 200;

const hasYear = (period: Period) =>
  ("readings" in period ? period.readings[0] : period)?.year !== undefined;

/** The dates that `reading` can mean, within a year of `near` if parts are missing. */
export function expandReading(
  { day, month, year }: DateReading,
  near: number,
  monthRadius = 1,
): number[] {
  const nearParts = getDateParts(near);
  if (month === undefined) {
    const offsets = Array.from({ length: 2 * monthRadius + 1 }, (_, index) => index - monthRadius);
    return offsets.flatMap(
      (offset) => toEpochDay(nearParts.year, nearParts.month + offset, day) ?? [],
    );
  }
  const years = year === undefined ? [-1, 0, 1].map((offset) => nearParts.year + offset) : [year];
  return years.flatMap((candidate) => toEpochDay(candidate, month, day) ?? []);
}

/** The readings that agree with `order`, or all of them if none does. */
export function filterByOrder(readings: DateReading[], order: DateOrder): DateReading[] {
  const matching = readings.filter((reading) => (reading.order ?? order) === order);
  return matching.length > 0 ? matching : readings;
}

function getIsoWeekStart(year: number, week: number): number {
  const fourthOfJanuary = toEpochDay(year, 1, 4) ?? 0;
  return fourthOfJanuary - ((getDateParts(fourthOfJanuary).weekday + 6) % 7) + (week - 1) * 7;
}

/** The first days that `period` can mean for a run of `dayCount` days. */
function listPeriodStarts(
  period: Period,
  dayCount: number,
  { today, order }: DateEvidence,
): number[] {
  switch (period.kind) {
    case "year":
      return [toEpochDay(period.year, 7, 1) ?? today];
    case "month":
      return period.months.flatMap((month) =>
        expandReading({ day: 1, month, year: period.year }, today),
      );
    case "week": {
      const starts = [-1, 0, 1].map((offset) =>
        getIsoWeekStart(period.year ?? getDateParts(today).year + offset, period.week),
      );
      // "Week 2" far from the upload date numbers the weeks of a rotation.
      return starts.filter(
        (start) => (period.year && period.week > 6) || (start > today - 21 && start < today + 70),
      );
    }
    default: {
      const offset = period.kind === "end" ? Math.ceil(dayCount / 7) * 7 - 1 : 0;
      return filterByOrder(period.readings, order).flatMap((reading) =>
        expandReading(reading, today).map((date) => date - offset),
      );
    }
  }
}

function getPeriodBonus(
  period: Period,
  periodStarts: number[],
  start: number,
  dayCount: number,
): number {
  const middle = start + Math.floor(dayCount / 2);
  if (period.kind === "year") return getDateParts(middle).year === period.year ? 2 : 0;
  const bonuses = periodStarts.map((periodStart) => {
    if (period.kind === "month") {
      const isInMonth = (date: number) =>
        date >= periodStart && getDateParts(date).day === date - periodStart + 1;
      if (isInMonth(middle)) return 6;
      return isInMonth(start) || isInMonth(start + dayCount - 1) ? 4.5 : 0;
    }
    const offset = start - periodStart;
    if (offset === 0) return 7;
    if (Math.abs(offset) <= 2) return 5.5;
    return offset < 0 && offset > -dayCount ? 5 : 0;
  });
  // A printed year outweighs any distance from the upload date.
  return Math.max(0, ...bonuses) * (hasYear(period) ? 1.6 : 1);
}

/** Rosters are uploaded shortly before their first day, or while they are in force. */
function getDistanceCost(start: number, dayCount: number, today: number): number {
  if (start >= today) return 1.2 * Math.log1p((start - today) / 14);
  const elapsedShare = Math.min(1, (today - start) / dayCount);
  return 0.5 + 1.2 * elapsedShare + Math.log1p(Math.max(0, today - start - dayCount) / 14);
}

/** Each title's period with its weight and the first days that it can mean. */
function weighPeriods(evidence: DateEvidence, dayCount: number) {
  const isYearKnown =
    evidence.expectedStarts.length > 0 || evidence.periods.some(({ period }) => hasYear(period));
  const isPlausible = (start: number) =>
    isYearKnown || Math.abs(start - evidence.today) <= MAX_UNPRINTED_YEAR_DISTANCE_DAYS + dayCount;
  const periods = evidence.periods.map((entry) => ({
    ...entry,
    starts: listPeriodStarts(entry.period, dayCount, evidence).filter(isPlausible),
  }));
  // Beside a title that names the period, a lone date is that of the printout or of a note.
  const namesPeriod = periods.some(
    ({ period, weight, starts }) =>
      weight > LONE_DATE_WEIGHT && starts.length > 0 && /start|end/.test(period.kind),
  );
  return periods.map((entry) =>
    namesPeriod && entry.period.kind === "day"
      ? { ...entry, weight: LONE_DATE_WEIGHT * entry.weight }
      : entry,
  );
}

/** True if the block's own titles name a month and a year, and none of `dates` is in that month. */
export function contradictsMonthTitle(dates: number[], { periods }: DateEvidence): boolean {
  const months = periods.flatMap(({ period, weight }) =>
    period.kind === "month" && period.year && weight > LONE_DATE_WEIGHT ? period.months : [],
  );
  return months.length > 0 && !dates.some((date) => months.includes(getDateParts(date).month));
}

/** Returns how well each first date is supported by titles and neighbors, and what it costs. */
export function createStartPrior(evidence: DateEvidence, dayCount: number) {
  const periods = weighPeriods(evidence, dayCount);
  const getSupport = (start: number) => {
    const bonuses = periods.map(
      ({ period, weight, starts }) => weight * getPeriodBonus(period, starts, start, dayCount),
    );
    const continuationBonus = evidence.expectedStarts.includes(start) ? EXPECTED_START_BONUS : 0;
    return Math.max(0, ...bonuses) + continuationBonus;
  };
  const getCost = (start: number) =>
    getDistanceCost(start, dayCount, evidence.today) - getSupport(start);
  const strongest = maxBy(
    periods.flatMap(({ starts }) => starts),
    (start) => -getCost(start),
  );
  const referenceDates = [
    evidence.today,
    ...evidence.expectedStarts,
    ...(strongest === undefined ? [] : [strongest]),
  ];
  return {
    getCost,
    getSupport,
    referenceDates,
    periodStarts: periods.flatMap(({ starts }) => starts),
  };
}
