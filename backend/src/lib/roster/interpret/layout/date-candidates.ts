import { sumBy } from "@rotapin/core/collections";
import { parseLeadingDate } from "../../grammar/dates";
import { type Field, findDayPart } from "../../grammar/vocabulary";
import { countDistinct, countWhere, getShare } from "../collections";
import { type Classifier, isDefiniteTime, isMemberName } from "../fragments";
import { type Cell, isRecognized } from "../grid";
import { type DayLabel, UNCERTAIN_LABEL_CONFIDENCE } from "./block";
import {
  getDayStep,
  hasDay,
  hasMonth,
  type LabeledCell,
  type LabelReader,
  listDaySteps,
} from "./day-labels";

/** A column that may hold the dates of a list. A higher `score` makes that more likely. */
export interface Candidate {
  column: number;
  heading: string;
  field: Field | null;
  labels: LabeledCell[];
  score: number;
}

export const MAX_HEADING_DEPTH = 6;
const MAX_RANGE_DAYS = 31;

/** The last day of a period such as "12.07. - 18.07.", or null if `label` is a single day. */
function findPeriodEnd({ cell, remainder, confidence }: LabeledCell): DayLabel | null {
  const isTimeLike = /^\d+([-.])\d+ - \d+\1\d+$/.test(cell.text);
  const end =
    remainder && parseLeadingDate(remainder.text.replace(/^(?:to|bis|au|al?) /, ""), isTimeLike);
  return end && !end.rest && end.readings[0]?.month
    ? { weekdayMask: 0, readings: end.readings, confidence }
    : null;
}

/** Extends `label` over the days up to `end`. A longer range than a month keeps only its first day. */
export function extendLabel(label: LabeledCell, end: DayLabel): LabeledCell {
  const dayCount = getDayStep(label, end) + 1;
  // An end on the next day is that of a night shift.
  if (dayCount <= 2) return label;
  // A start that includes a time begins one continuous duty, which does not repeat daily.
  const repeatsDaily = !label.remainder && dayCount <= MAX_RANGE_DAYS;
  return { ...label, dayCount: repeatsDaily ? dayCount : 1 };
}

/** The lowest field name above the first date of a column. */
function findHeading(cells: Cell[], classifier: Classifier): string {
  const texts = cells.slice(0, MAX_HEADING_DEPTH).map(({ text }) => text);
  const dates = texts.map((text) => parseLeadingDate(text.slice(0, 40)));
  // Above full dates, "To" is a heading and not the Danish for Thursday.
  const hasFullDates = dates.at(-1)?.readings[0]?.month !== undefined;
  const firstDateIndex =
    dates.findLastIndex((date) => !date || (hasFullDates && date.readings.length === 0)) + 1;
  return texts.slice(0, firstDateIndex).findLast((text) => classifier.findField(text)) ?? "";
}

function scoreLabels(labels: LabeledCell[]): number {
  const steps = listDaySteps(labels);
  if (labels.some((label) => label.isDistinctive)) {
    return labels.some(hasDay) || steps.length > 0
      ? sumBy(labels, (label) => (hasDay(label) && label.isDistinctive ? 4 : 2))
      : 0;
  }
  const isSeries =
    countDistinct(labels, ({ cell }) => cell.text) > 3 &&
    getShare(steps, (step) => step === 1) >=
      (getShare(labels, ({ cell }) => /^\p{L}{2}\.?$/u.test(cell.text)) > 0.8 ? 0.4 : 0.7);
  return isSeries ? labels.length / 8 : 0;
}

/** Among dates that fill their cells, one with text left over, such as "Sun 1y March", is misread. */
function distrustDamagedLabels(labels: LabeledCell[], classifier: Classifier): LabeledCell[] {
  if (getShare(labels, (label) => hasMonth(label) && !label.remainder) < 0.6) return labels;
  return labels.map((label) => {
    const { remainder, weekdayMask } = label;
    const isDamaged =
      weekdayMask > 0 &&
      !hasMonth(label) &&
      remainder?.lines.some(isRecognized) &&
      !classifier.readCell(remainder).some((token) => isDefiniteTime(token) || isMemberName(token));
    return isDamaged
      ? { ...label, readings: [], remainder: null, confidence: UNCERTAIN_LABEL_CONFIDENCE }
      : label;
  });
}

/** Selects the labels of a column that are days, as opposed to a title, a name or a count. */
function selectDayLabels(labels: LabeledCell[]): LabeledCell[] {
  const distinctive = labels.filter((label) => label.isDistinctive);
  const datedCount = countWhere(distinctive, hasDay);
  const weekdayStepCount = listDaySteps(distinctive.filter((label) => !hasDay(label))).length;
  const [first, ...others] = labels;
  const startsWithTitle =
    first?.weekdayMask === 0 && others.length > 3 && others.every((label) => !hasDay(label));
  if (
    startsWithTitle ||
    datedCount <= weekdayStepCount + Math.sign(weekdayStepCount) ||
    datedCount * 8 < labels.length - distinctive.length
  )
    return (startsWithTitle ? others : labels).filter(
      (label) => label.isDistinctive || !label.remainder,
    );
  // Next to full dates, "Sam" is a name and "3" is a count.
  return distinctive.filter(
    (label) => hasDay(label) || (!label.remainder && label.cell.text.length > 5),
  );
}

export function readCandidate(
  column: number,
  cells: Cell[],
  readLabels: LabelReader,
  classifier: Classifier,
): Candidate {
  const heading = findHeading(cells, classifier);
  const field = classifier.findField(heading);
  const hasDateHeading = field === "date" && !findDayPart(heading);
  const cellLabels = distrustDamagedLabels(readLabels(cells, hasDateHeading), classifier);
  // Among single days, a period is the title of a week.
  const listsPeriods = hasDateHeading && getShare(cellLabels, findPeriodEnd) > 0.5;
  const parsed = cellLabels.flatMap((label) => {
    const end = findPeriodEnd(label);
    if (!end) return label;
    return listsPeriods ? extendLabel({ ...label, remainder: null }, end) : [];
  });
  const labels = selectDayLabels(parsed);
  const weights: Partial<Record<string, number>> = {
    date: 1.2,
    start: 1.1,
    end: 0.5,
    ignored: 0.3,
    notes: 0.5,
    name: 0.9,
  };
  const weight = /week\b|week_/i.test(heading) ? 0.4 : (weights[field ?? ""] ?? 1);
  return {
    column,
    heading,
    field,
    labels,
    score: scoreLabels(labels) * (labels.length > 1 && !field ? 1 : weight),
  };
}
