import { type DateOrder, getDateParts } from "../../grammar/dates";
import { getMedian, getShare, listPairs } from "../collections";
import { type DayLabel, UNCERTAIN_LABEL_CONFIDENCE } from "../layout/block";
import { hasDay, hasMonth } from "../layout/day-labels";
import {
  type DateEvidence,
  expandReading,
  filterByOrder,
  MAX_UNPRINTED_YEAR_DISTANCE_DAYS,
} from "./date-prior";

export interface ResolvedDay {
  /** Days since 1970-01-01. */
  date: number;
  isCertain: boolean;
  alternatives: number[];
}

interface DatedRun {
  labels: DayLabel[];
  dates: number[];
  /** Other dates for the same labels that are almost as likely. */
  rivals: number[][];
  isList: boolean;
  /** True if the run contradicts its title, or lies far from the upload date with no printed year. */
  isUnsupported: boolean;
}

const MAX_UPLOAD_DISTANCE_DAYS = 5 * 365;
const MIN_OUTLIER_DAYS = 14;
const MIN_LABEL_CONFIDENCE = 0.5;
const MIN_AGREEING_SHARE = 0.7;

export function compareLabel(label: DayLabel, date: number, order: DateOrder) {
  const { year, month, day, weekday } = getDateParts(date);
  const mismatchCounts = filterByOrder(label.readings, order).map(
    (reading) =>
      Number(reading.day !== day) +
      Number((reading.month ?? month) !== month) +
      Number((reading.year ?? year) !== year),
  );
  return {
    mismatchCount: hasDay(label) ? Math.min(...mismatchCounts) : 0,
    hasWrongWeekday: label.weekdayMask !== 0 && (label.weekdayMask & (1 << weekday)) === 0,
  };
}

/** True if `label` counts on past the end of a month, as a template does with "31" in April. */
export function isPastMonthEnd({ readings: [reading] }: DayLabel, date: number): boolean {
  if (!reading || reading.month !== undefined || reading.day < 29) return false;
  const { day } = getDateParts(date);
  return reading.day === getDateParts(date - day).day + day;
}

/** The dates near `date` that the label's day, or else its weekday, would give on its own. */
function listLiteralDates(label: DayLabel, date: number, near: number, order: DateOrder): number[] {
  const maxDistance = hasMonth(label) ? 183 : 16;
  const printedDates = filterByOrder(label.readings, order)
    .flatMap((reading) => expandReading(reading, near))
    .filter((other) => Math.abs(other - near) < maxDistance);
  const weekdayDates = [-3, -2, -1, 1, 2, 3]
    .map((offset) => date + offset)
    .filter((other) => label.weekdayMask === 1 << getDateParts(other).weekday);
  return [...printedDates, ...weekdayDates];
}

/** Decides which dates of a run are certain, and lists alternatives for the others. */
export function assessDates(
  { labels, dates, rivals, isList, isUnsupported }: DatedRun,
  { order, today }: DateEvidence,
): ResolvedDay[] {
  const days = labels.map((label, index) => {
    const date = dates[index] ?? today;
    const { mismatchCount, hasWrongWeekday } = compareLabel(label, date, order);
    const gaps = [dates[index - 1], dates[index + 1]].flatMap((other) =>
      other === undefined ? [] : Math.abs(other - date),
    );
    return { label, date, gaps, mismatchCount, agrees: mismatchCount === 0 && !hasWrongWeekday };
  });
  const agreeingShare = getShare(days, ({ agrees }) => agrees);
  const medianDate = getMedian(dates);
  const maxDistance = Math.max(
    MIN_OUTLIER_DAYS,
    3 * getMedian(dates.map((date) => Math.abs(date - medianDate))),
  );

  const isConsecutive = ({ gaps }: (typeof days)[number]) => gaps.every((gap) => gap === 1);
  const isRegularGrid =
    !isList &&
    agreeingShare >= MIN_AGREEING_SHARE &&
    getShare(days, isConsecutive) >= MIN_AGREEING_SHARE;

  const isReliable = (day: (typeof days)[number]) => {
    const { label, date, gaps, mismatchCount, agrees } = day;
    // The neighboring days can confirm a mistyped weekday, or a label that OCR misread or missed.
    const isConfirmed = isRegularGrid && isConsecutive(day);
    if (isPastMonthEnd(label, date)) return false;
    if (label.confidence === 1) return agrees || (isConfirmed && mismatchCount === 0);
    const isLegible = label.confidence >= MIN_LABEL_CONFIDENCE;
    if (agrees && isLegible && Math.abs(date - medianDate) <= maxDistance) return true;
    if (!isList) return isConfirmed;
    const maxGap = agrees && hasDay(label) && label.confidence > UNCERTAIN_LABEL_CONFIDENCE ? 1 : 0;
    return gaps.length === 2 && gaps.every((gap) => gap <= maxGap);
  };

  // A jump of one year between neighbors is a year that was mistyped, or left in a template.
  const skipsYear =
    listPairs(dates.toSorted((first, second) => first - second)).some(
      ([first, second]) => second - first > MAX_UNPRINTED_YEAR_DISTANCE_DAYS,
    ) && days.some(({ gaps }) => gaps.some((gap) => Math.abs(gap - 365) <= 3));

  const maxUploadDistance = skipsYear ? MAX_UNPRINTED_YEAR_DISTANCE_DAYS : MAX_UPLOAD_DISTANCE_DAYS;

  return days.map((day, index) => {
    const { label, date } = day;
    if (Math.abs(date - today) > maxUploadDistance) {
      const otherYears = expandReading({ ...getDateParts(date), year: undefined }, today);
      return {
        date,
        isCertain: false,
        alternatives: otherYears.filter((other) => Math.abs(other - today) < 183),
      };
    }
    const rivalDates = rivals
      .flatMap((rival) => rival[index] ?? [])
      .filter((other) => other !== date);
    if (isReliable(day) && !isUnsupported && rivalDates.length === 0)
      return { date, isCertain: true, alternatives: [] };
    const literalDates = listLiteralDates(label, date, isUnsupported ? today : date, order);
    return { date, isCertain: false, alternatives: [...rivalDates, ...literalDates] };
  });
}
