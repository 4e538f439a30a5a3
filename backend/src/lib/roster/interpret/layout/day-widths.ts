import { groupBy } from "@rotapin/core/collections";
import { parseLeadingDate } from "../../grammar/dates";
import { getShare } from "../collections";
import { type Classifier, isDefiniteTime } from "../fragments";
import type { Cell } from "../grid";
import { type DayLabel, UNCERTAIN_LABEL_CONFIDENCE, UNREAD_LABEL } from "./block";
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
  const other = label.remainder && parseLeadingDate(label.remainder.text.slice(0, 40));
  return other?.weekdays &&
    !other.rest &&
    other.weekdayWord.length > 1 &&
    label.weekdayMask &&
    label.cell.source.region
    ? { ...label, confidence: UNCERTAIN_LABEL_CONFIDENCE }
    : label;
}

/** Joins headings that repeat one day, as in "Mon In | Mon Out". */
export function listHeadedColumns(labels: LabeledCell[]): DayColumns[] {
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
export function alignToContent(
  days: DayColumns[],
  width: number,
  body: Cell[],
  classifier: Classifier,
): void {
  const cellsByColumn = groupBy(body, ({ column }) => column);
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
  let offset = 0;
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
export function includeLeadingColumns(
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
export function includeOverlappingCells(
  days: DayColumns[],
  cellsByColumn: Map<number, Cell[]>,
): void {
  days.forEach((day, index) => {
    const cells = cellsByColumn.get(day.start - 1) ?? [];
    const isFree = day.start > (days[index - 1]?.end ?? 1);
    if (isFree && getShare(cells, ({ columnEnd }) => columnEnd > day.start) > 0.5) day.start -= 1;
  });
}

/** Splits the days into tables that stand side by side, and restores days whose heading is missing. */
export function listSegments(
  days: DayColumns[],
  width: number,
  hasNames: (column: number) => boolean,
): DayColumns[][] {
  const segments: DayColumns[][] = [[]];
  days.forEach((day, index) => {
    const next = days[index + 1];
    const segment = segments.at(-1) ?? [];
    const ownEnd = Math.max(day.end, day.start + width);
    if (!next) return void segment.push({ ...day, end: ownEnd });
    const gapWidth = next.start - ownEnd;
    const missingCount = Math.round(gapWidth / width);
    if (missingCount > 0 && getDayStep(day.label, next.label) === missingCount + 1) {
      segment.push({ ...day, end: ownEnd });
      for (let start = ownEnd; start < ownEnd + missingCount * width; start += width) {
        segment.push({ label: UNREAD_LABEL, start, end: Math.min(start + width, next.start) });
      }
    } else if (
      gapWidth > MAX_DAY_WIDTH ||
      Array.from({ length: gapWidth }, (_, offset) => ownEnd + offset).some(hasNames)
    ) {
      segment.push({ ...day, end: ownEnd });
      segments.push([]);
    } else {
      segment.push({ ...day, end: next.start });
    }
  });
  return segments;
}

/** Adds the first and last days that have shifts under a heading which OCR could not read. */
export function extendSegment(
  segment: DayColumns[],
  width: number,
  isUnreadDay: (column: number) => boolean,
): void {
  // Where days are skipped, a neighboring column has no predictable date.
  const steps = listDaySteps(segment.map(({ label }) => label)).filter(Number.isFinite);
  if (getShare(steps, (step) => step > 1) > 0.2 && steps.length > 6) return;
  const canGrow = () => segment.length % 7 !== 0 || segment.length >= 28;
  for (
    let end = segment[0]?.start ?? 0;
    canGrow() && end > width && isUnreadDay(end - width);
    end -= width
  )
    segment.unshift({ label: UNREAD_LABEL, start: end - width, end });
  for (let start = segment.at(-1)?.end ?? 0; canGrow() && isUnreadDay(start); start += width)
    segment.push({ label: UNREAD_LABEL, start, end: start + width });
}
