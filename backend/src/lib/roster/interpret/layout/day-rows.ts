import { countDistinct, getMedian, getShare, listPairs } from "../collections";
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
import { isDaySeries, trimLabels } from "./day-series";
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

type TimedCellCounter = (row: number) => number;

const MAX_HEADING_ROW_GAP = 2;

/** True for the one day that is left over for the last of several stacked grids. */
function isFinalDay([label, other]: LabeledCell[], previous: DayRow | undefined): boolean {
  const [first, last] = [previous?.labels[0], previous?.labels.at(-1)];
  if (!label?.isDistinctive || other || !first || !last) return false;
  return label.cell.column === first.cell.column && getDayStep(last, label) === 1;
}

/** Selects the rows whose labels are a series of days. */
function listSeriesRows(candidates: DayRow[], countTimedCells: TimedCellCounter): DayRow[] {
  const rows = candidates.map((candidate) => {
    const labels = trimLabels(candidate.labels);
    return {
      dayRow: { ...candidate, labels },
      isSeries: isDaySeries(labels, candidate.labels.length),
    };
  });
  const hasFullRow = rows.some(({ dayRow, isSeries }) => isSeries && dayRow.labels.length > 2);
  // Two dates can also be the ends of one shift, or of the grid's period.
  const isPeriod = ({ row, labels }: DayRow) =>
    labels.length === 2 &&
    (countTimedCells(row) > 1 || (hasFullRow && listDaySteps(labels).some((step) => step > 1)));
  const seriesRows: DayRow[] = [];
  for (const { dayRow, isSeries } of rows) {
    if (isSeries ? !isPeriod(dayRow) : isFinalDay(dayRow.labels, seriesRows.at(-1)))
      seriesRows.push(dayRow);
  }
  return seriesRows;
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

/** Joins a weekday with the date in the next column, where no day is missing between the dates. */
function joinOffsetLabels(labels: LabeledCell[]): LabeledCell[] {
  const joined: LabeledCell[] = [];
  for (const label of labels) {
    const [date, weekday] = [joined.at(-2), joined.at(-1)];
    if (date && weekday && !hasDay(weekday) && !label.weekdayMask && getDayStep(date, label) === 1)
      joined[joined.length - 1] = {
        ...mergeLabels(label, weekday),
        cell: { ...label.cell, column: weekday.cell.column },
      };
    else joined.push(label);
  }
  return joined;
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
  return joinOffsetLabels(
    [...merged, ...unusedLabels].sort((first, second) => first.cell.column - second.cell.column),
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

/** True if two rows form one heading, such as the weekdays and their dates. */
function isOneHeading(upper: DayRow, lower: DayRow, countTimedCells: TimedCellCounter): boolean {
  const gap = lower.row - upper.lastRow;
  const hasFilledDays =
    getShare(upper.labels, ({ remainder }) => /\d/.test(remainder?.text ?? "")) > 0.4;
  if (
    gap > MAX_HEADING_ROW_GAP ||
    ((gap > 1 || hasFilledDays) && countTimedCells(lower.row - 1) > 0)
  )
    return false;
  if (upper.labels.some(hasDay) !== lower.labels.some(hasDay)) return true;
  const repeatsDays =
    listDaySteps([upper, lower].flatMap(({ labels }) => labels.slice(0, 1))).length === 0;
  return gap === 1 && (repeatsDays || continuesRow(upper, lower));
}

/** Finds the rows that head columns of days. */
export function findDayRows(
  rows: Map<number, Cell[]>,
  readLabels: LabelReader,
  countTimedCells: TimedCellCounter,
): DayRow[] {
  const candidates = [...rows].map(([row, cells]) => {
    const headings = joinSplitDates(cells.flatMap((cell) => splitJoinedHeadings(cell, readLabels)));
    return { row, lastRow: row, labels: readLabels(headings) };
  });
  const dayRows: DayRow[] = [];
  let weekdayRow: DayRow | undefined;
  for (const dayRow of addPartialWeeks(listSeriesRows(candidates, countTimedCells), candidates)) {
    const previous = dayRows.at(-1);
    const isDated = dayRow.labels.some(hasDay);
    if (previous && isOneHeading(previous, dayRow, countTimedCells)) {
      previous.labels = isDated ? mergeRows(dayRow, previous) : mergeRows(previous, dayRow);
      previous.lastRow = dayRow.row;
      previous.weekdayRow = isDated ? weekdayRow : undefined;
    } else if (
      isDated &&
      weekdayRow &&
      Math.max(weekdayRow.labels.length, dayRow.labels.length) <= 7
    ) {
      dayRows.push({ ...dayRow, labels: mergeRows(dayRow, weekdayRow), weekdayRow });
    } else {
      weekdayRow = isDated ? undefined : dayRow;
      dayRows.push({ ...dayRow });
    }
  }
  return dayRows;
}
