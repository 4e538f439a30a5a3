import { groupBy } from "@rotapin/core/collections";
import { findMonths } from "../../grammar/calendar-names";
import { parseLeadingDate } from "../../grammar/dates";
import { parsePeriod } from "../../grammar/periods";
import { type Field, findDayPart } from "../../grammar/vocabulary";
import { countDistinct, countWhere, getShare, listPairs, maxBy, sumBy } from "../collections";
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
  mergeLabels,
} from "./day-labels";

/** A column whose cells name the days of the rows beside or below them. */
export interface DayColumn {
  /** The first column that holds a part of the date. */
  column: number;
  labels: LabeledCell[];
  /** What remains of each cell that holds a part of a date. */
  remainders: Map<Cell, Cell | null>;
}

interface Candidate {
  column: number;
  heading: string;
  field: Field | null;
  labels: LabeledCell[];
  score: number;
}

const MAX_COMPANION_DISTANCE = 3;
const MAX_HEADING_DEPTH = 6;
const MAX_RANGE_DAYS = 31;
const MIDNIGHT_PATTERN = /^(?:0?0:00(?::00)?|12:00(?::00)? ?AM)$/i;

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
function extendLabel(label: LabeledCell, end: DayLabel): LabeledCell {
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

function readCandidate(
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

/** Joins a weekday and a date that are on successive rows, as in the margin of a phone's agenda. */
function mergeStackedLabels(labels: LabeledCell[]): LabeledCell[] {
  const isStacked = ([first, second]: [LabeledCell, LabeledCell]) =>
    second.cell.row - first.cell.row <= 2 &&
    hasDay(first) !== hasDay(second) &&
    Boolean(first.weekdayMask) !== Boolean(second.weekdayMask);
  if (countWhere(listPairs(labels), isStacked) < labels.length / 3) {
    const hasWeekdays = getShare(labels, (label) => label.weekdayMask) > 0.5;
    return labels.filter((label) => !hasWeekdays || label.weekdayMask || label.isDistinctive);
  }
  const merged: LabeledCell[] = [];
  let pending: LabeledCell | undefined;
  for (const label of labels) {
    if (pending && isStacked([pending, label])) {
      merged[merged.length - 1] = {
        ...mergeLabels(pending, label),
        cell: { ...pending.cell, rowEnd: label.cell.rowEnd },
      };
      pending = undefined;
    } else {
      merged.push(label);
      pending = label;
    }
  }
  return merged;
}

/** Completes the labels of `primary` with the weekday, day or month in neighboring columns. */
function createDayColumn(
  primary: Candidate,
  candidates: Candidate[],
  columns: Map<number, Cell[]>,
): DayColumn {
  const labelsByRow = new Map(primary.labels.map((label) => [label.cell.row, label]));
  const hasOnlyMidnight = primary.labels.every(({ remainder }) =>
    MIDNIGHT_PATTERN.test(remainder?.text ?? "0:00"),
  );
  const remainders = new Map(
    primary.labels.map(({ cell, remainder }) => [cell, hasOnlyMidnight ? null : remainder]),
  );
  let firstColumn = primary.column;

  const getDistance = ({ column }: Candidate) => Math.abs(column - primary.column);
  const neighbors = candidates.filter(
    (other) => other !== primary && getDistance(other) <= MAX_COMPANION_DISTANCE,
  );
  for (const other of neighbors.sort((first, second) => getDistance(first) - getDistance(second))) {
    for (const end of other.field === "end" ? other.labels.filter(hasMonth) : []) {
      const label = labelsByRow.get(end.cell.row);
      if (label) labelsByRow.set(end.cell.row, extendLabel(label, end));
    }
    const pairs = other.labels.flatMap((companion) => {
      const label = labelsByRow.get(companion.cell.row);
      return label && !companion.remainder && hasDay(label) !== hasDay(companion)
        ? { label, companion }
        : [];
    });
    const agreement = getShare(
      listPairs(pairs),
      ([first, second]) =>
        getDayStep(first.label, second.label) % 7 ===
        getDayStep(first.companion, second.companion) % 7,
    );
    const isCompanion =
      agreement >= 0.7 ||
      pairs.every(({ companion }) => companion.isDistinctive && !hasDay(companion));
    if (isCompanion && other.score > 0 && pairs.length >= 0.7 * labelsByRow.size) {
      for (const { label, companion } of pairs)
        labelsByRow.set(label.cell.row, mergeLabels(label, companion));
      for (const companion of other.labels.filter(({ remainder }) => !remainder)) {
        remainders.set(companion.cell, null);
        if (!labelsByRow.has(companion.cell.row) && !hasDay(companion))
          labelsByRow.set(companion.cell.row, companion);
      }
      firstColumn = Math.min(firstColumn, other.column);
    }
    const cells = (columns.get(other.column) ?? []).filter(({ row }) => labelsByRow.has(row));
    if (!cells.every(({ text }) => /^\p{L}+\.?$/u.test(text) && findMonths(text).length > 0))
      continue;
    for (const cell of cells) {
      const label = labelsByRow.get(cell.row);
      const day = label?.readings[0]?.day;
      remainders.set(cell, null);
      if (!label || !day || hasMonth(label)) continue;
      labelsByRow.set(cell.row, {
        ...label,
        readings: findMonths(cell.text).map((month) => ({ day, month })),
      });
    }
  }
  const labels = [...labelsByRow.values()].sort(
    (first, second) => first.cell.row - second.cell.row,
  );
  return { column: firstColumn, labels: mergeStackedLabels(labels), remainders };
}

/** Finds the column of dates, or several if the list is printed in parts that stand side by side. */
export function findDayColumns(
  cells: Cell[],
  readLabels: LabelReader,
  classifier: Classifier,
): DayColumn[] {
  const columns = groupBy(cells, ({ column }) => column);
  const candidates = [...columns].map(([column, columnCells]) =>
    readCandidate(column, columnCells, readLabels, classifier),
  );
  const primary = maxBy(candidates, ({ score, column }) => score - column / 1e6);
  if (!primary || primary.score === 0) return [];

  const labelsByRow = new Map(primary.labels.map((label) => [label.cell.row, label]));
  const isOtherDay = (label: LabeledCell) => {
    const primaryLabel = labelsByRow.get(label.cell.row);
    return (
      !primaryLabel ||
      (hasDay(primaryLabel) === hasDay(label) && getDayStep(primaryLabel, label) > 0)
    );
  };
  // Some months of a year have the same weekdays.
  const isYearPlanner =
    countWhere(candidates, ({ score }) => score >= 0.8 * primary.score) > 2 &&
    !primary.labels.some(hasMonth);
  const isParallel = (other: Candidate) =>
    other.heading === primary.heading &&
    Math.abs(other.column - primary.column) > 1 &&
    other.score >= primary.score / 2 &&
    other.labels.some(hasDay) === primary.labels.some(hasDay) &&
    (other.heading !== "" || isYearPlanner || getShare(other.labels, isOtherDay) > 0.8);
  return candidates
    .filter((candidate) => candidate === primary || isParallel(candidate))
    .sort((first, second) => first.column - second.column)
    .slice(0, 12)
    .flatMap((candidate) => {
      const dayColumn = createDayColumn(candidate, candidates, columns);
      // Numbers alone count the rows, unless they have a date heading or run through one month.
      const countsPastMonth = columns.get(candidate.column)?.some(({ text }) => text === "32");
      const hasDateHeading =
        candidate.field === "date" ||
        columns
          .get(candidate.column)
          ?.slice(0, MAX_HEADING_DEPTH)
          .some(({ text }) => parsePeriod(text)?.kind === "month");
      const isMonth = hasDateHeading || (candidate.labels.length >= 28 && !countsPastMonth);
      return isMonth || dayColumn.labels.some((label) => label.weekdayMask || hasMonth(label))
        ? dayColumn
        : [];
    });
}
