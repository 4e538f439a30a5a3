import { getShare } from "../collections";
import { type Classifier, isDefiniteTime, isMemberName } from "../fragments";
import { type Cell, isRecognized } from "../grid";
import type { Token } from "../tokens";
import { UNREAD_LABEL } from "./block";
import { getDayStep, type LabeledCell, listDaySteps } from "./day-labels";
import { type DayColumns, MAX_DAY_WIDTH, measureDays } from "./day-widths";

/** Splits the days into tables that stand side by side, and restores days whose heading is missing. */
function listSegments(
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
function extendSegment(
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

/** Finds the columns of each day under a row of `labels`, grouped by the table that they are in. */
export function findDaySegments(
  labels: LabeledCell[],
  cornerCells: Cell[],
  cellsByColumn: Map<number, Cell[]>,
  classifier: Classifier,
): DayColumns[][] {
  const { days, width } = measureDays(labels, cellsByColumn, classifier);
  const getCellShare = (column: number, isMatch: (tokens: Token[]) => boolean) =>
    getShare(cellsByColumn.get(column) ?? [], (cell) => isMatch(classifier.readCell(cell)));
  const fieldColumns = new Set(
    cornerCells.filter(({ text }) => classifier.findField(text)).map(({ column }) => column),
  );
  const isFromOcr = labels.some(({ cell }) => cell.lines.some(isRecognized));
  const getNameShare = (column: number) =>
    getCellShare(column, ([first]) => first?.kind === "name");
  const hasNames = (column: number) =>
    fieldColumns.has(column) ||
    (getNameShare(column) > 0.5 && (!isFromOcr || getNameShare(days[0]?.start ?? 0) <= 0.5));

  const isRange = ({ kind }: Token) => kind === "range";
  const isTime = (token: Token) => token.kind === "time" && (width > 1 || isDefiniteTime(token));
  // A day has the same kind of content as the first day.
  const isUnreadDay = (column: number) =>
    !fieldColumns.has(column) &&
    [isRange, isTime, isMemberName].some((isContent) =>
      [column, days[0]?.start ?? 0].every(
        (index) => getCellShare(index, (tokens) => tokens.some(isContent)) >= 0.25,
      ),
    );

  const segments = listSegments(days, width, hasNames);
  if (isFromOcr) for (const segment of segments) extendSegment(segment, width, isUnreadDay);
  return segments;
}
