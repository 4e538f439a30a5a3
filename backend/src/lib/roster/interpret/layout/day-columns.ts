import { groupBy } from "@rotapin/core/collections";
import { findMonths } from "../../grammar/calendar-names";
import { parsePeriod } from "../../grammar/periods";
import { countWhere, getShare, listPairs, maxBy } from "../collections";
import type { Classifier } from "../fragments";
import type { Cell } from "../grid";
import { type Candidate, extendLabel, MAX_HEADING_DEPTH, readCandidate } from "./date-candidates";
import {
  getDayStep,
  hasDay,
  hasMonth,
  type LabeledCell,
  type LabelReader,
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

const MAX_COMPANION_DISTANCE = 3;
const MAX_PARALLEL_LISTS = 12;
const MIDNIGHT_PATTERN = /^(?:0?0:00(?::00)?|12:00(?::00)? ?AM)$/i;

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
  const neighbors = candidates.filter((other) => getDistance(other) <= MAX_COMPANION_DISTANCE);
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

/** Numbers alone count the rows, unless they have a date heading or run through one month. */
function listsDayNumbers({ field, labels }: Candidate, cells: Cell[]): boolean {
  return (
    field === "date" ||
    cells.slice(0, MAX_HEADING_DEPTH).some(({ text }) => parsePeriod(text)?.kind === "month") ||
    (labels.length >= 28 && !cells.some(({ text }) => text === "32"))
  );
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
  const getDateHeading = ({ heading, field }: Candidate) =>
    field === "name" || field === "role" ? "" : heading;
  const isParallel = (other: Candidate) =>
    getDateHeading(other) === getDateHeading(primary) &&
    Math.abs(other.column - primary.column) > 1 &&
    other.score >= primary.score / 2 &&
    other.labels.some(hasDay) === primary.labels.some(hasDay) &&
    (getDateHeading(other) !== "" || isYearPlanner || getShare(other.labels, isOtherDay) > 0.8);
  const lists = candidates
    .filter((candidate) => candidate === primary || isParallel(candidate))
    .sort((first, second) => first.column - second.column)
    .slice(0, MAX_PARALLEL_LISTS);
  const companions = candidates.filter((candidate) => !lists.includes(candidate));
  return lists.flatMap((candidate) => {
    const dayColumn = createDayColumn(candidate, companions, columns);
    const hasNamedDays = dayColumn.labels.some((label) => label.weekdayMask || hasMonth(label));
    return hasNamedDays || listsDayNumbers(candidate, columns.get(candidate.column) ?? [])
      ? dayColumn
      : [];
  });
}
