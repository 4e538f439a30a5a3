import { groupBy } from "@rotapin/core/collections";
import { countWhere, getMedian, getShare, listPairs } from "../collections";
import {
  type Classifier,
  type Fragment,
  isDefiniteTime,
  isMemberName,
  isName,
  isRange,
  isTimed,
} from "../fragments";
import { type Cell, isRecognized, listRows, sortCells } from "../grid";
import { type DayLabel, UNCERTAIN_LABEL_CONFIDENCE, UNREAD_LABEL } from "./block";
import type { DayColumn } from "./day-columns";
import { getDayStep } from "./day-labels";
import { assignRows } from "./ownership";

export interface Row {
  index: number;
  /** The row's cells without its date. */
  cells: Cell[];
  fragments: Fragment[];
  label: DayLabel | null;
  /** True if the date is printed in this row. */
  hasOwnLabel: boolean;
}

/** The rows that a date is printed in. */
interface Span {
  row: number;
  rowEnd: number;
  label: DayColumn["labels"][number];
}

// The most rows of a card that can stand above its date.
const MAX_LEADING_ROWS = 2;
const MIN_LEGIBLE_CONFIDENCE = 0.6;
const MIN_REGULAR_DAYS = 5;

export function createRow(index: number, cells: Cell[], classifier: Classifier): Row {
  const fragments = cells.flatMap(classifier.readCell);
  return { index, cells, fragments, label: null, hasOwnLabel: false };
}

/** True for a row of names over columns that hold no names, even if it has a date in its corner. */
function headsPersonColumns([first, ...others]: Row[]): boolean {
  const otherFragments = others
    .slice(0, MIN_REGULAR_DAYS * 2)
    .flatMap(({ fragments }) => fragments);
  return (
    first !== undefined &&
    first.cells.length > 2 &&
    getShare(first.fragments, isName) > 0.7 &&
    getShare(otherFragments, isName) < getShare(otherFragments, isDefiniteTime) / 2
  );
}

/** True unless the picture shows that `leadingRows` lie nearer to the date above than to the one below. */
function liesNearNextDate(spans: Span[], leadingRows: (Row | undefined)[]): boolean {
  const getTop = (cell?: Cell) => cell?.lines[0]?.region?.top ?? 0;
  const margins = listPairs(spans).map(([above, below], index) => {
    const top = getTop(leadingRows[index + 1]?.cells[0]);
    return 2 * top - getTop(above.label.cell) - getTop(below.label.cell);
  });
  return getMedian(margins) >= 0;
}

/** Starts each day at the time or the name above its date, in a list of cards that begin with one. */
function includeLeadingRows(spans: Span[], rows: Row[]): Span[] {
  const rowsByIndex = new Map(rows.map((row) => [row.index, row]));
  const lastRow = spans.at(-1)?.row ?? 0;
  return [isRange, isName].reduce((current, isKind) => {
    const hasKind = (row?: Row) => row?.fragments.some(isKind);
    if (spans.length < 2 || rows.some((row) => row.index >= lastRow && hasKind(row)))
      return current;
    const leadingRows = current.map(({ row }, index) =>
      Array.from({ length: MAX_LEADING_ROWS }, (_, offset) => rowsByIndex.get(row - 1 - offset))
        .filter((above) => above && above.index >= (spans[index - 1]?.rowEnd ?? 0))
        .find(hasKind),
    );
    return leadingRows.every(Boolean) && liesNearNextDate(spans, leadingRows)
      ? current.map((span, index) => ({ ...span, row: leadingRows[index]?.index ?? span.row }))
      : current;
  }, spans);
}

/** The labels after which a day is missing or can follow. */
function listLabelsBeforeGaps(spans: Span[]): Set<DayLabel> {
  const labels = spans.map(({ label }) => label);
  return new Set(
    labels.filter((label, index) => getDayStep(label, labels[index + 1] ?? UNREAD_LABEL) > 1),
  );
}

/** In a picture with one row for each day, the undated rows that stand where one day is missing. */
function listLostDateRows(spans: Span[]): Set<number> {
  const gaps = listPairs(spans).map(([above, below]) => ({
    row: above.rowEnd,
    rowCount: below.row - above.rowEnd,
    dayCount: above.label.confidence < 1 ? getDayStep(above.label, below.label) - 1 : NaN,
  }));
  const isRegular =
    getShare(gaps, ({ rowCount, dayCount }) => rowCount === 0 && dayCount === 0) >= 0.7;
  return new Set(
    gaps.flatMap(({ row, rowCount, dayCount }) =>
      isRegular && rowCount === 1 && dayCount === 1 ? row : [],
    ),
  );
}

/** True for a recognized line that is neither a name nor a time, and resembles a date. */
function isUnreadHeading({ cells, fragments, hasOwnLabel }: Row): boolean {
  const resemblesDate = ({ kind, text, line }: Fragment) =>
    isRecognized(line) && (kind === "illegible" || /\p{L}{3}.*\d$/u.test(text));
  const isContent = (fragment: Fragment) =>
    isDefiniteTime(fragment) || isMemberName(fragment) || fragment.kind === "struckOut";
  return (
    !hasOwnLabel && cells.length <= 2 && fragments.some(resemblesDate) && !fragments.some(isContent)
  );
}

/** Labels the rows of a list in which each date is a heading above its rows. */
function labelUnderHeadings(rows: Row[], printedSpans: Span[]): void {
  const spans = includeLeadingRows(printedSpans, rows);
  const labelsByRow = new Map(spans.map(({ row, label }) => [row, label]));
  const labelsBeforeGaps = listLabelsBeforeGaps(spans);
  let printedLabel: DayLabel | undefined;
  let label: DayLabel | null = null;
  for (const row of rows) {
    printedLabel = labelsByRow.get(row.index) ?? printedLabel;
    label = labelsByRow.get(row.index) ?? label;
    if (printedLabel && labelsBeforeGaps.has(printedLabel) && isUnreadHeading(row))
      label = { ...UNREAD_LABEL };
    row.label = label;
  }
}

/** Labels the rows of a list in which each date is in the margin beside its rows. */
function labelBesideDates(
  rows: Row[],
  spans: Span[],
  findMarginCell: (row: Row) => Cell | undefined,
  classifier: Classifier,
): void {
  const [firstRow, endRow] = [spans[0]?.row ?? 0, spans.at(-1)?.rowEnd ?? 0];
  const hasTimesBesideDates =
    countWhere(rows, (row) => row.hasOwnLabel && row.fragments.some(isTimed)) >= spans.length / 3;
  const hasOneRowPerDate =
    spans.length >= MIN_REGULAR_DAYS &&
    rows.every((row) => row.hasOwnLabel || row.index < firstRow || row.index >= endRow);
  const isInDay = (row: Row) => {
    // Under a list that dates every row, a line of text is a note.
    if (row.index >= endRow)
      return !hasOneRowPerDate || row.cells.length > 1 || row.fragments.every(isTimed);
    return (
      row.index >= firstRow ||
      (hasTimesBesideDates && !findMarginCell(row) && row.fragments.some(isDefiniteTime))
    );
  };
  const owners = assignRows(
    spans,
    rows.filter(isInDay).map(({ index }) => index),
  );
  const labelsBeforeGaps = listLabelsBeforeGaps(spans);
  const isUnreadDate = (marginCell: Cell, row: Row, previous: DayLabel | undefined) => {
    if (!marginCell.lines.some(isRecognized) || classifier.findField(marginCell.text)) return false;
    const hasRange = row.fragments.some(
      (fragment) => isRange(fragment) && fragment.cell !== marginCell,
    );
    if (!previous) return hasRange && hasTimesBesideDates && row.index === firstRow - 1;
    const fillsGap = hasRange && labelsBeforeGaps.has(previous) && row.index < endRow;
    return fillsGap || (/\d/.test(marginCell.text) && row.cells.length > 1);
  };

  const lostDateRows = listLostDateRows(spans);
  // Other text in the margin ends a day, unless it is the next day's misread date.
  const successors = new Map<DayLabel, DayLabel | null>();
  for (const row of rows) {
    const owner = owners.get(row.index);
    const label = owner?.label.label;
    const marginCell = findMarginCell(row);
    if (row.index >= (owner?.label.rowEnd ?? 0) && (marginCell ?? lostDateRows.has(row.index))) {
      row.label = !marginCell || isUnreadDate(marginCell, row, label) ? { ...UNREAD_LABEL } : null;
      if (row.label) row.cells = row.cells.filter((cell) => cell !== marginCell);
      if (label) successors.set(label, row.label);
    } else if (label && successors.has(label)) {
      row.label = successors.get(label) ?? null;
    } else if (label) {
      row.label = owner.isCertain ? label : { ...label, confidence: UNCERTAIN_LABEL_CONFIDENCE };
    }
  }
}

/** Copies a time that a spreadsheet merges over several rows to each that has its own name or date. */
function repeatMergedTimes(
  cells: Cell[],
  dateCells: DayColumn["remainders"],
  classifier: Classifier,
): Cell[] {
  const merged = cells.filter(
    (cell) =>
      cell.rowEnd > cell.row + 1 &&
      !cell.source.region &&
      !dateCells.has(cell) &&
      classifier.readCell(cell).some(isDefiniteTime),
  );
  if (merged.length === 0) return cells;
  const recordRows = new Set(
    cells
      .filter((cell) => dateCells.has(cell) || classifier.readCell(cell).some(isName))
      .map(({ row }) => row),
  );
  const copies = merged.flatMap((cell) =>
    listRows(cell)
      .slice(1)
      .filter((row) => recordRows.has(row))
      .map((row) => ({
        ...cell,
        row,
        rowEnd: row + 1,
        lines: cell.lines.map((line) => ({ ...line })),
      })),
  );
  return sortCells([...cells, ...copies]);
}

/** Lists the rows of a table whose days run down the page, each with the day that it belongs to. */
export function listDatedRows(
  cells: Cell[],
  { labels, remainders }: DayColumn,
  classifier: Classifier,
): Row[] {
  const rows = [...groupBy(repeatMergedTimes(cells, remainders, classifier), ({ row }) => row)].map(
    ([index, rowCells]) => ({
      ...createRow(
        index,
        rowCells.flatMap((cell) => (remainders.has(cell) ? (remainders.get(cell) ?? []) : cell)),
        classifier,
      ),
      hasOwnLabel: rowCells.some((cell) => remainders.has(cell)),
    }),
  );
  const spans = labels.map((label) => ({ row: label.cell.row, rowEnd: label.cell.rowEnd, label }));
  const dateColumn = labels.at(-1)?.cell.column;
  const findMarginCell = (row: Row) =>
    row.hasOwnLabel ? undefined : row.cells.find(({ column }) => column === dateColumn);
  const hasLegibleMarginText = (row: Row) =>
    findMarginCell(row)?.lines.some(({ confidence }) => confidence >= MIN_LEGIBLE_CONFIDENCE);
  const isInMargin =
    countWhere(
      rows,
      (row) => row.hasOwnLabel && row.cells.some(({ column }) => column !== dateColumn),
    ) > countWhere(rows, (row) => row.index > (spans[0]?.row ?? 0) && hasLegibleMarginText(row));
  if (!isInMargin) {
    labelUnderHeadings(rows, spans);
    return rows;
  }

  // A date in or above the header is a title.
  const fullRows = rows.filter((row) => row.cells.length > (row.hasOwnLabel ? 0 : 1));
  const header =
    fullRows[0]?.hasOwnLabel && !headsPersonColumns(fullRows) ? undefined : fullRows[0];
  const headerIndex = header?.index ?? -1;
  labelBesideDates(
    rows.filter(({ index }) => index > headerIndex),
    spans.filter(({ row }) => row > headerIndex),
    findMarginCell,
    classifier,
  );
  return rows;
}
