import { parseLeadingDate } from "../../grammar/dates";
import { getMedian, getShare, listPairs } from "../collections";
import { type Classifier, isDefiniteTime } from "../fragments";
import type { Cell } from "../grid";
import { type DayLabel, UNCERTAIN_LABEL_CONFIDENCE } from "./block";
import { getDayStep, type LabeledCell, listDaySteps } from "./day-labels";

/** The columns of one day; `end` is exclusive. */
export interface DayColumns {
  label: DayLabel;
  start: number;
  end: number;
}

export const MAX_DAY_WIDTH = 64;

/** A heading that also names another day stands over two columns that were not told apart. */
function distrustMergedHeading(label: LabeledCell): DayLabel {
  const other =
    label.cell.source.region && parseLeadingDate(label.remainder?.text.slice(0, 40) ?? "");
  if (!other || other.rest) return label;
  const isNextDate =
    getDayStep(label, { weekdayMask: 0, readings: other.readings, confidence: 1 }) === 1;
  return isNextDate || (label.weekdayMask && other.weekdayWord.length > 1)
    ? { ...label, confidence: UNCERTAIN_LABEL_CONFIDENCE }
    : label;
}

/** Joins headings that repeat one day, as in "Mon In | Mon Out". */
function listHeadedColumns(labels: LabeledCell[]): DayColumns[] {
  const days: DayColumns[] = [];
  // A single repeat in a picture is a misread date.
  const repeatsEachDay = listDaySteps(labels).length < 0.6 * labels.length - 1;
  for (const label of labels) {
    const previous = days.at(-1);
    const isRepeat =
      previous &&
      getDayStep(previous.label, label) === 0 &&
      previous.label.weekdayMask === label.weekdayMask;
    if (isRepeat && (label.remainder || label.confidence === 1 || repeatsEachDay))
      previous.end = label.cell.columnEnd;
    else
      days.push({
        label: distrustMergedHeading(label),
        start: label.cell.column,
        end: label.cell.columnEnd,
      });
  }
  return days;
}

/** A heading that is centered over several columns starts to the right of its day's first column. */
function alignToContent(
  days: DayColumns[],
  width: number,
  cellsByColumn: Map<number, Cell[]>,
  classifier: Classifier,
): void {
  const hasStartHeading = (column: number) =>
    cellsByColumn
      .get(column)
      ?.slice(0, 2)
      .some(({ text }) => classifier.findField(text) === "start");
  const hasTimes = (column: number) =>
    getShare(cellsByColumn.get(column) ?? [], (cell) =>
      classifier
        .readCell(cell)
        .some((fragment) => fragment.kind === "time" && isDefiniteTime(fragment)),
    ) > 0.4;
  // In "9 | - | 5", the heading is over the dash.
  const isOverDashes =
    getShare(
      days.flatMap(({ start }) => cellsByColumn.get(start) ?? []),
      ({ text }) => /^(?:-|to|bis)$/i.test(text),
    ) > 0.9;
  let offset = width > 2 && isOverDashes ? 1 : 0;
  while (offset < width - 1 && hasTimes((days[0]?.start ?? 0) - offset - 1)) offset += 1;

  days.forEach((day, index) => {
    const minStart = Math.max((days[index - 1]?.start ?? -1) + 1, day.end - width);
    let start = day.start;
    while (start >= minStart && !hasStartHeading(start)) start -= 1;
    day.start =
      start >= minStart ? start : Math.min(day.start, Math.max(minStart, day.start - offset));
  });
}

/** Extends each day over the unheaded columns before it, such as a column of tasks before "Start". */
function includeLeadingColumns(
  days: DayColumns[],
  width: number,
  cellsByColumn: Map<number, Cell[]>,
  classifier: Classifier,
): void {
  const listWords = (column: number) =>
    (cellsByColumn.get(column) ?? [])
      .map(({ text }) => text)
      .filter((text) => /\p{L}{2}/u.test(text) && classifier.findField(text) !== "end");
  const [first, ...others] = days;
  const repeatsDaily = (offset: number) => {
    const otherWords = new Set(others.flatMap(({ start }) => listWords(start - offset)));
    return getShare(listWords((first?.start ?? 0) - offset), (word) => otherWords.has(word)) > 0.4;
  };
  let offset = 0;
  while (offset < width - 1 && repeatsDaily(offset + 1)) offset += 1;
  for (const day of days) day.start -= offset;
}

/** Starts each day at the cells that lie under its heading but begin further left. */
function includeOverlappingCells(days: DayColumns[], cellsByColumn: Map<number, Cell[]>): void {
  days.forEach((day, index) => {
    const cells = cellsByColumn.get(day.start - 1) ?? [];
    const isFree = day.start > (days[index - 1]?.end ?? 1);
    if (isFree && getShare(cells, ({ columnEnd }) => columnEnd > day.start) > 0.5) day.start -= 1;
  });
}

/** Finds the first column of each day, and the number of columns that a day usually has. */
export function measureDays(
  labels: LabeledCell[],
  cellsByColumn: Map<number, Cell[]>,
  classifier: Classifier,
) {
  const days = listHeadedColumns(labels);
  const distances = listPairs(days).map(([first, second]) => second.start - first.start);
  const width = Math.min(MAX_DAY_WIDTH, getMedian(distances) || MAX_DAY_WIDTH);
  if (width > 1 && days.length > 1) alignToContent(days, width, cellsByColumn, classifier);
  includeOverlappingCells(days, cellsByColumn);
  includeLeadingColumns(days, width, cellsByColumn, classifier);
  return { days, width };
}
