import { classifyField } from "../../grammar/vocabulary";
import { countDistinct, countWhere, getMedian, getShare, listPairs } from "../collections";
import type { Cell } from "../grid";
import {
  getDayStep,
  hasDay,
  hasMonth,
  joinSplitDates,
  type LabeledCell,
  type LabelReader,
  listDaySteps,
  mergeLabels,
} from "./day-labels";
import { splitJoinedHeadings } from "./merged-cells";

/** A row whose cells name the days of the columns below it. */
export interface DayRow {
  row: number;
  /** The last row of the heading, which can have one row for weekdays and one for dates. */
  lastRow: number;
  labels: LabeledCell[];
  /** The row of weekday names that this row of dates lies under. */
  weekdayRow?: DayRow;
}

const MIN_INDISTINCT_STEPS = 4;
const MAX_HEADING_ROW_GAP = 2;

/** Removes what only resembles a day at either end of the row, such as a row number or a total. */
function trimLabels(candidates: LabeledCell[]): LabeledCell[] {
  const isDistinctiveRow = getShare(candidates, (label) => label.isDistinctive) >= 0.5;
  const labels = candidates.filter((label, index) => {
    const [previous, next] = [candidates[index - 1], candidates[index + 1]];
    // Before "Mon", the heading "Monday date" is over the date of each week.
    const repeatsWeekday = next && !hasDay(label) && getDayStep(label, next) === 0;
    if (repeatsWeekday && classifyField(label.cell.text) === "date") return false;
    // A date without a weekday, before days that have one, is a title.
    if (!previous && next?.weekdayMask && !label.weekdayMask && getDayStep(label, next) !== 1)
      return false;
    const isLinked =
      (previous && getDayStep(previous, label) === 1) || (next && getDayStep(label, next) === 1);
    return label.isDistinctive || !isDistinctiveRow || (isLinked && previous && next);
  });
  const links = listPairs(labels).map(([first, second]) => {
    const step = getDayStep(first, second);
    if (!isDistinctiveRow) return step === 1 || step === 2;
    return hasDay(first) && hasDay(second) ? true : step <= 3;
  });
  return labels.slice(Math.max(0, links.indexOf(true)), links.lastIndexOf(true) + 2);
}

/** True for codes such as "12N" and "F1", each of which is also a day and a weekday's initial. */
function areShiftCodes(labels: LabeledCell[]): boolean {
  const advancesDaily = ([first, second]: [LabeledCell, LabeledCell]) =>
    getDayStep(first, second) === 1 && getDayStep({ ...first, readings: [] }, second) === 1;
  return (
    labels.every(({ cell }) => /^(?:\d+ ?\p{L}|\p{L}\d+)$/u.test(cell.text)) &&
    getShare(listPairs(labels), advancesDaily) <= 0.5
  );
}

function isDaySeries(labels: LabeledCell[], candidateCount: number): boolean {
  if (areShiftCodes(labels)) return false;
  const steps = listDaySteps(labels);
  if (getShare(labels, (label) => label.isDistinctive) >= 0.5) {
    if (steps.length === 1)
      return (
        labels.every((label) => !label.remainder) &&
        (labels.every((label) => hasDay(label) || label.cell.text.length > 5) || steps[0] === 1)
      );
    return getShare(steps, (step) => step <= (labels.some(hasDay) ? 14 : 2)) >= 0.5;
  }
  // One letter can name successive days, so a row of shift codes can resemble a series.
  if (countDistinct(labels, ({ cell }) => cell.text.toLowerCase()) < MIN_INDISTINCT_STEPS)
    return false;
  const texts = labels.map(({ cell }) => cell.text);
  if (
    texts.some(
      (text, index) =>
        /^\p{L}$/u.test(text) && text === texts[index + 1] && text === texts[index + 2],
    )
  )
    return false;
  const unitStepCount = countWhere(steps, (step) => step === 1);
  return (
    unitStepCount >= MIN_INDISTINCT_STEPS &&
    unitStepCount >= 0.7 * steps.length &&
    unitStepCount >= 0.45 * candidateCount
  );
}

function isFollowedBy({ labels }: DayRow, { labels: [next] }: DayRow): boolean {
  const last = labels.at(-1);
  return last !== undefined && next !== undefined && getDayStep(last, next) === 1;
}

/** True for the one or two days that are left over for the last of several stacked grids. */
function hasFinalDays(dayRow: DayRow, previous: DayRow | undefined): boolean {
  const { labels } = dayRow;
  return (
    previous !== undefined &&
    labels.length <= 2 &&
    labels.every(({ isDistinctive }) => isDistinctive) &&
    labels[0]?.cell.column === previous.labels[0]?.cell.column &&
    isFollowedBy(previous, dayRow)
  );
}

/** Returns a lookup of the label of `dayRow` that lies over a cell. */
function indexByColumn({ labels }: DayRow): (cell: Cell) => LabeledCell | undefined {
  const width = Math.min(
    8,
    getMedian(listPairs(labels).map(([first, second]) => second.cell.column - first.cell.column)),
  );
  const labelsByColumn = new Map<number, LabeledCell>();
  for (const label of labels) {
    const { column, columnEnd } = label.cell;
    for (let index = column; index < Math.max(columnEnd, column + width); index++)
      labelsByColumn.set(index, label);
  }
  return (cell) => labelsByColumn.get(cell.columnEnd - 1) ?? labelsByColumn.get(cell.column);
}

/** Merges the labels of two rows by column. A day that only one row has is kept. */
function mergeRows(dayRow: DayRow, other: DayRow): LabeledCell[] {
  const findOther = indexByColumn(other);
  const unusedLabels = new Set(other.labels);
  const merged = dayRow.labels.map((label) => {
    const otherLabel = findOther(label.cell);
    if (!otherLabel) return label;
    unusedLabels.delete(otherLabel);
    // A date can be in any of the columns that its weekday spans.
    const { column, columnEnd } = otherLabel.cell;
    const isWithinOther = column <= label.cell.column && columnEnd >= label.cell.columnEnd;
    const isSameWeek = dayRow.labels.length <= other.labels.length;
    const cell = isWithinOther && isSameWeek ? { ...label.cell, column, columnEnd } : label.cell;
    return { ...mergeLabels(label, otherLabel), cell };
  });
  return [...merged, ...unusedLabels].sort(
    (first, second) => first.cell.column - second.cell.column,
  );
}

/** True if `lower` is the rest of a slanted heading: it has its days only where `upper` lacks them. */
function continuesRow(upper: DayRow, lower: DayRow): boolean {
  const isDated = lower.labels.some(hasDay);
  const columns = new Set(
    upper.labels.filter((label) => hasDay(label) === isDated).map(({ cell }) => cell.column),
  );
  return lower.labels.every(({ cell, remainder }) => !remainder && !columns.has(cell.column));
}

/** True if `partial` has too few days to be a series but lies one week from `full`. */
function isAdjacentWeek(partial: DayRow, full: DayRow): boolean {
  const findLabel = indexByColumn(full);
  const isOneWeekApart = (label: LabeledCell) => {
    const [day, fullDay] = [label, findLabel(label.cell)].map((entry) => entry?.readings[0]?.day);
    if (day === undefined || fullDay === undefined) return false;
    const difference = partial.row < full.row ? fullDay - day : day - fullDay;
    return (
      difference === 7 || (partial.labels.length > 1 && difference <= -21 && difference >= -24)
    );
  };
  // Hours in a person's row repeat, and have no month where the real dates do.
  const resemblesDates =
    countDistinct(partial.labels, ({ cell }) => cell.text) > partial.labels.length / 2 &&
    (partial.labels.some(hasMonth) || !full.labels.every(hasMonth));
  return resemblesDates && getShare(partial.labels, isOneWeekApart) > 0.6;
}

/** Adds the weeks of a calendar that have few days, or several misread day numbers. */
function addPartialWeeks(seriesRows: DayRow[], candidates: DayRow[]): DayRow[] {
  const [first] = seriesRows;
  const hasWeekdayRow = first !== undefined && !first.labels.some(hasDay);
  const hasFilledDays =
    seriesRows.length > 1 &&
    seriesRows.every(({ labels }) => labels.some(({ remainder }) => remainder));
  if (!(hasWeekdayRow || hasFilledDays) || (first?.labels.length ?? 0) > 7) return seriesRows;
  let nextIndex = 0;
  return candidates.flatMap((candidate) => {
    const next = seriesRows[nextIndex];
    if (next?.row === candidate.row) {
      nextIndex += 1;
      return next;
    }
    const partial = { ...candidate, labels: candidate.labels.filter(hasDay) };
    const isWeek =
      (nextIndex > 0 || !hasWeekdayRow) &&
      [seriesRows[nextIndex - 1], next].some((full) => full && isAdjacentWeek(partial, full));
    return isWeek ? partial : [];
  });
}

/** Finds the rows that head columns of days. `hasShifts` tells whether a row holds any time. */
export function findDayRows(
  rows: Map<number, Cell[]>,
  readLabels: LabelReader,
  hasShifts: (row: number) => boolean,
): DayRow[] {
  const candidates = [...rows].map(([row, cells]) => ({
    row,
    lastRow: row,
    labels: readLabels(
      joinSplitDates(cells.flatMap((cell) => splitJoinedHeadings(cell, readLabels))),
    ),
  }));
  const trimmedRows = candidates.map((candidate) => ({
    ...candidate,
    labels: trimLabels(candidate.labels),
  }));
  const series = new Set(
    trimmedRows.filter(({ labels }, index) =>
      isDaySeries(labels, candidates[index]?.labels.length ?? 0),
    ),
  );
  const fullRow = [...series].find(({ labels }) => labels.length > 2);
  const seriesRows: DayRow[] = [];
  for (const dayRow of trimmedRows) {
    // Two dates are a period or part of a record, unless they are the first or last days of a grid.
    const isPeriod =
      dayRow.labels.length === 2 &&
      (fullRow ? !isFollowedBy(dayRow, fullRow) : hasShifts(dayRow.row));
    if ((series.has(dayRow) && !isPeriod) || hasFinalDays(dayRow, seriesRows.at(-1)))
      seriesRows.push(dayRow);
  }

  const dayRows: DayRow[] = [];
  let weekdayRow: DayRow | undefined;
  for (const dayRow of addPartialWeeks(seriesRows, candidates)) {
    const previous = dayRows.at(-1);
    const isDated = dayRow.labels.some(hasDay);
    const gap = dayRow.row - (previous?.lastRow ?? -Infinity);
    const hasFilledDays =
      getShare(previous?.labels ?? [], ({ remainder }) => /\d/.test(remainder?.text ?? "")) > 0.4;
    const isAdjacent =
      gap <= MAX_HEADING_ROW_GAP && ((gap === 1 && !hasFilledDays) || !hasShifts(dayRow.row - 1));
    const [firstLabel, previousLabel] = [dayRow.labels[0], previous?.labels[0]];
    const repeatsDays = firstLabel && previousLabel && getDayStep(previousLabel, firstLabel) === 0;
    if (
      previous &&
      isAdjacent &&
      (previous.labels.some(hasDay) !== isDated ||
        (gap === 1 && (repeatsDays || continuesRow(previous, dayRow))))
    ) {
      previous.labels = isDated ? mergeRows(dayRow, previous) : mergeRows(previous, dayRow);
      previous.lastRow = dayRow.row;
      previous.weekdayRow = isDated ? weekdayRow : undefined;
    } else if (
      isDated &&
      weekdayRow &&
      weekdayRow.labels.length <= 7 &&
      dayRow.labels.length <= 7
    ) {
      dayRows.push({ ...dayRow, labels: mergeRows(dayRow, weekdayRow), weekdayRow });
    } else {
      weekdayRow = isDated ? undefined : dayRow;
      dayRows.push({ ...dayRow });
    }
  }
  return dayRows;
}
