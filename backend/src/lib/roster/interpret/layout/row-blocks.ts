import { groupBy } from "@rotapin/core/collections";
import { countWhere, listPairs } from "../collections";
import { type Classifier, isDefiniteTime, isMemberName, isTimed } from "../fragments";
import { type Cell, isRecognized, transposeCell } from "../grid";
import { type Block, type DayLabel, UNCERTAIN_LABEL_CONFIDENCE, UNREAD_LABEL } from "./block";
import { joinDateParts, repeatSharedMonth } from "./date-parts";
import { alignDateHeadings, type DayColumn, findDayColumns } from "./day-columns";
import { getDayStep, type LabelReader } from "./day-labels";
import { assignRows } from "./ownership";

interface Row {
  index: number;
  cells: Cell[];
  label: DayLabel | null;
  /** True if the date is printed in this row. */
  hasOwnLabel: boolean;
}

const MAX_HEADER_ROWS = 4;
const MIN_TIMELINE_STEPS = 4;
const MAX_TITLE_ROWS = 8;

/** True for a row of column headings: field names, or the time bands of the columns. */
function isHeaderRow({ cells, hasOwnLabel }: Row, classifier: Classifier): boolean {
  const fragments = cells.flatMap(classifier.readCell);
  if (cells.length < 2 || fragments.some(isMemberName)) return false;
  const fieldCount = countWhere(cells, ({ text }) => classifier.findField(text));
  const hours = fragments.flatMap((fragment) =>
    fragment.kind === "time" ? fragment.clock.hour : [],
  );
  const isTimeline =
    hours.length > MIN_TIMELINE_STEPS &&
    listPairs(hours).every(([first, second]) => (second - first + 12) % 12 === 1);
  if (isTimeline) return true;
  if (!fragments.some(isDefiniteTime))
    return fieldCount >= Math.max(2, cells.length * (hasOwnLabel ? 0.8 : 0.3));
  const bandCount = countWhere(cells, (cell) => classifier.readCell(cell).some(isDefiniteTime));
  const cornerField = classifier.findField(cells[0]?.text ?? "");
  // After "Start", "End" or "Break", the times are values and not bands.
  return (
    !hasOwnLabel && bandCount >= 2 && cornerField !== null && !/start|end|ignored/.test(cornerField)
  );
}

/** Starts a block at each header, so that stacked tables can have different columns. */
function splitAtHeaders(rows: Row[], classifier: Classifier): Block[] {
  const sections: { header: Row[]; body: Row[] }[] = [{ header: [], body: [] }];
  for (const row of rows) {
    const { header, body } = sections.at(-1) ?? { header: [], body: [] };
    const cornerText = header.findLast(({ cells }) => cells.length > 1)?.cells[0]?.text;
    const repeatsHeader =
      !row.hasOwnLabel && row.cells.length > 1 && row.cells[0]?.text === cornerText;
    const isHeader = repeatsHeader || isHeaderRow(row, classifier);
    if (row.cells.length === 0) body.push(row);
    else if (body.every(({ cells }) => cells.length === 0))
      (isHeader || !row.label ? header : body).push(row);
    else if (!isHeader) body.push(row);
    else
      sections.push({
        header: [...body.splice(body.findLastIndex(({ label }) => label) + 1), row],
        body: [],
      });
  }

  return sections.map(({ header, body }) => {
    const headerRows = header.filter(({ cells }) => cells.length > 1).slice(-MAX_HEADER_ROWS);
    const days: Block["days"] = [];
    for (const { label, cells } of body) {
      if (days.at(-1)?.label !== label) days.push({ label, cells: [] });
      days.at(-1)?.cells.push(...cells.map(transposeCell));
    }
    return {
      isTransposed: true,
      days,
      labelCells: headerRows.flatMap(({ cells }) => cells.map(transposeCell)),
      trailingCells: [],
      cornerCells: [],
      titleCells: header.slice(-MAX_TITLE_ROWS).flatMap(({ cells }) => cells),
      continuesPrevious: false,
    };
  });
}

function listDatedRows(
  cells: Cell[],
  { labels, remainders }: DayColumn,
  classifier: Classifier,
): Row[] {
  const rows = [...groupBy(cells, ({ row }) => row)].map(([index, rowCells]): Row => ({
    index,
    cells: rowCells.flatMap((cell) => (remainders.has(cell) ? (remainders.get(cell) ?? []) : cell)),
    label: null,
    hasOwnLabel: rowCells.some((cell) => remainders.has(cell)),
  }));
  // Dates are either headings above their rows, or they are in the margin beside them.
  const dateColumn = labels.at(-1)?.cell.column;
  const hasMarginText = (row: Row) =>
    !row.hasOwnLabel && row.cells.some(({ column }) => column === dateColumn);
  const hasTimes = (row: Row) => row.cells.some((cell) => classifier.readCell(cell).some(isTimed));
  const firstIndex = labels[0]?.cell.row ?? 0;
  const isInMargin =
    countWhere(
      rows,
      (row) => row.hasOwnLabel && row.cells.some(({ column }) => column !== dateColumn),
    ) > countWhere(rows, (row) => row.index > firstIndex && hasMarginText(row));
  const firstFullRow = rows.find((row) => row.cells.length > (row.hasOwnLabel ? 0 : 1));
  const isTitle = (index: number) =>
    isInMargin && firstFullRow?.hasOwnLabel === false && index < firstFullRow.index;

  const spans = labels
    .filter(({ cell }) => !isTitle(cell.row))
    .map((label) => ({ ...label.cell, label }));
  const firstRow = spans[0]?.row ?? 0;
  const hasTimesBesideDates =
    countWhere(rows, (row) => row.hasOwnLabel && hasTimes(row)) >= labels.length / 3;
  const isAboveFirstDay = (row: Row) =>
    row.index < firstRow &&
    (!isInMargin ||
      row === firstFullRow ||
      hasMarginText(row) ||
      !row.cells.some((cell) => classifier.readCell(cell).some(isDefiniteTime)) ||
      !hasTimesBesideDates);
  const owners = assignRows(
    spans,
    rows.filter((row) => !isAboveFirstDay(row)).map(({ index }) => index),
  );

  // Where a day is missing, a line that is neither a name nor a time is its misread heading.
  const labelsBeforeGap = new Set(
    listPairs(labels)
      .flatMap(([first, second]) => (getDayStep(first, second) > 1 ? first : []))
      .concat(labels.slice(-1)),
  );
  const isUnreadHeading = ({ cells: rowCells, hasOwnLabel }: Row) => {
    const fragments = rowCells.flatMap(classifier.readCell);
    return (
      !hasOwnLabel &&
      rowCells.length <= 2 &&
      fragments.some(
        ({ kind, text, line }) =>
          isRecognized(line) && (kind === "illegible" || /\p{L}{3}.*\d$/u.test(text)),
      ) &&
      !fragments.some(
        (fragment) =>
          isDefiniteTime(fragment) || isMemberName(fragment) || fragment.kind === "struckOut",
      )
    );
  };
  const replacements = new Map<DayLabel, DayLabel>();
  let endedLabel: DayLabel | undefined;
  for (const row of rows) {
    const owner = owners.get(row.index);
    if (!owner) continue;
    const { label } = owner.label;
    if (isInMargin && hasMarginText(row) && row.index >= owner.label.rowEnd) {
      endedLabel = label;
      const marginText = row.cells.find(({ column }) => column === dateColumn)?.text ?? "";
      const isUnreadDate =
        /\d/.test(marginText) && row.cells.length > 1 && !classifier.findField(marginText);
      if (isUnreadDate && row.cells.some(({ lines }) => lines.some(isRecognized)))
        row.label = { ...UNREAD_LABEL };
    }
    if (!isInMargin && labelsBeforeGap.has(label) && isUnreadHeading(row))
      replacements.set(label, { ...UNREAD_LABEL });
    if (label === endedLabel) continue;
    row.label =
      replacements.get(label) ??
      (owner.isCertain ? label : { ...label, confidence: UNCERTAIN_LABEL_CONFIDENCE });
  }
  return rows;
}

/** Finds the blocks of a table whose days run down the page: lists and transposed grids. */
export function findRowBlocks(
  tableCells: Cell[],
  readLabels: LabelReader,
  classifier: Classifier,
): Block[] {
  const cells = alignDateHeadings(joinDateParts(tableCells).map(repeatSharedMonth), readLabels);
  const dayColumns = findDayColumns(cells, readLabels, classifier);
  const firstColumn = cells.reduce((first, { column }) => Math.min(first, column), Infinity);
  const indent = (dayColumns[0]?.column ?? 0) - firstColumn;
  return dayColumns.flatMap((dayColumn, index) => {
    const [start, end] = [
      dayColumn.column - indent,
      (dayColumns[index + 1]?.column ?? Infinity) - indent,
    ];
    const part = cells.filter(({ column }) => column >= start && column < end);
    return splitAtHeaders(listDatedRows(part, dayColumn, classifier), classifier);
  });
}

/** Treats a table without dates as the one day that its title names. */
export function createSingleDayBlocks(
  cells: Cell[],
  label: DayLabel,
  classifier: Classifier,
): Block[] {
  const rows = [...groupBy(cells, ({ row }) => row)].map(([index, rowCells]) => ({
    index,
    cells: rowCells,
    label,
    hasOwnLabel: false,
  }));
  return splitAtHeaders(rows, classifier);
}
