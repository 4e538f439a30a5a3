import { groupBy } from "@rotapin/core/collections";
import { countWhere, listGroups } from "../collections";
import type { Classifier } from "../fragments";
import { type Cell, replaceText } from "../grid";
import { inlineBandHeadings } from "./band-headings";
import type { Block, DayLabel } from "./block";
import { joinDateParts, joinStackedMonths, repeatSharedMonth } from "./date-parts";
import { createRow, listDatedRows } from "./dated-rows";
import { type DayColumn, findDayColumns } from "./day-columns";
import { hasMonth, joinSplitDates, type LabelReader, listDaySteps } from "./day-labels";
import { createListBlocks } from "./list-headers";

const MIN_PICKER_DAYS = 3;
const HEADING_PREFIX_PATTERN = /^\p{L}[\p{L} ]{2,40}?(?: for | - |: )/u;

/** Removes the rows of a date picker, which apps show above an agenda. */
function removeDatePicker(rows: Cell[][], readLabels: LabelReader): Cell[][] {
  return rows.filter((row) => {
    if (row.length < MIN_PICKER_DAYS || row.length > 7 || row.some(({ text }) => text.length > 7))
      return true;
    const labels = readLabels(row).filter(({ remainder }) => !remainder);
    return countWhere(listDaySteps(labels), (step) => step === 1) < row.length - 1;
  });
}

/** Reduces headings such as "Daily plan for Monday 8 March" to their dates, if they advance daily. */
function removeHeadingPrefixes(rows: Cell[][], readLabels: LabelReader): Cell[][] {
  const dateCells = rows.flatMap(([cell, other]) =>
    cell && !other && HEADING_PREFIX_PATTERN.test(cell.text)
      ? replaceText(cell, cell.text.replace(HEADING_PREFIX_PATTERN, ""))
      : [],
  );
  const labels = readLabels(dateCells).filter((label) => hasMonth(label) && !label.remainder);
  if (!listDaySteps(labels).includes(1)) return rows;
  const headings = new Map(labels.map(({ cell }) => [cell.row, [cell]]));
  return rows.map((row) => headings.get(row[0]?.row ?? -1) ?? row);
}

/** A centered date heading can lie in any column, so each is moved to the first column. */
function alignDateHeadings(tableRows: Cell[][], readLabels: LabelReader): Cell[] {
  const rows = tableRows.map((row) =>
    row.length === 2 && row[0]?.text.includes(" ") ? joinSplitDates(row) : row,
  );
  const headings = readLabels(rows.flatMap((row) => (row.length === 1 ? row : []))).filter(
    (label) => label.isDistinctive && !label.remainder,
  );
  const column = headings.reduce((first, { cell }) => Math.min(first, cell.column), Infinity);
  const headingCells = new Set(headings.map(({ cell }) => cell));
  return rows.flat().map((cell) => (headingCells.has(cell) ? { ...cell, column } : cell));
}

/**
 * Splits lists that stand side by side. The columns before the first date are repeated in each list
 * or, if their heading is not, shared by all of them.
 */
function splitParallelLists(
  cells: Cell[],
  dayColumns: DayColumn[],
  classifier: Classifier,
): Cell[][] {
  const firstDayColumn = dayColumns[0]?.column ?? 0;
  const nameHeadings = cells.filter(({ text }) => classifier.findField(text) === "name");
  const sharesNames =
    nameHeadings.length > 0 && nameHeadings.every(({ column }) => column < firstDayColumn);
  const firstColumn = cells.reduce((first, { column }) => Math.min(first, column), Infinity);
  const indent = sharesNames ? 0 : firstDayColumn - firstColumn;
  return dayColumns.map((dayColumn, index) => {
    const end = (dayColumns[index + 1]?.column ?? Infinity) - indent;
    return cells.filter(
      ({ column }) =>
        column < firstDayColumn - indent || (column >= dayColumn.column - indent && column < end),
    );
  });
}

/** Finds the blocks of a table whose days run down the page: lists and transposed grids. */
export function findRowBlocks(
  tableCells: Cell[],
  readLabels: LabelReader,
  classifier: Classifier,
): Block[] {
  const datedCells = joinStackedMonths(joinDateParts(tableCells)).map(repeatSharedMonth);
  const tableRows = listGroups(datedCells, ({ row }) => row);
  const rows = inlineBandHeadings(removeDatePicker(tableRows, readLabels), readLabels, classifier);
  const cells = alignDateHeadings(removeHeadingPrefixes(rows, readLabels), readLabels);
  const dayColumns = findDayColumns(cells, readLabels, classifier);
  const lists = dayColumns.length > 1 ? splitParallelLists(cells, dayColumns, classifier) : [cells];
  return dayColumns.flatMap((dayColumn, index) =>
    createListBlocks(listDatedRows(lists[index] ?? [], dayColumn, classifier), classifier),
  );
}

/** Treats a table without dates as the one day that its title names. */
export function createSingleDayBlocks(
  cells: Cell[],
  label: DayLabel,
  classifier: Classifier,
): Block[] {
  const rows = [...groupBy(cells, ({ row }) => row)].map(([index, rowCells]) => ({
    ...createRow(index, rowCells, classifier),
    label,
  }));
  return createListBlocks(rows, classifier);
}
