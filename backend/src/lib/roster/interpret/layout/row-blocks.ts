import { groupBy } from "@rotapin/core/collections";
import { getStepMinutes, MAX_SLOT_MINUTES } from "../clock-arithmetic";
import { countWhere, getShare, listGroups, listPairs } from "../collections";
import { type Classifier, type Fragment, isDefiniteTime, isMemberName } from "../fragments";
import { type Cell, transposeCell } from "../grid";
import type { Block, DayLabel } from "./block";
import { joinDateParts, joinStackedMonths, repeatSharedMonth } from "./date-parts";
import { createRow, listDatedRows, type Row } from "./dated-rows";
import { type DayColumn, findDayColumns } from "./day-columns";
import { joinSplitDates, type LabelReader, listDaySteps } from "./day-labels";

interface Section {
  header: Row[];
  body: Row[];
}

const MAX_HEADER_ROWS = 4;
const MIN_TIMELINE_STEPS = 4;
const MAX_TITLE_ROWS = 8;
const MIN_STRIP_DAYS = 3;

/** True for a row of times that advance by an hour or less. */
function isTimeline({ fragments }: Row): boolean {
  const clocks = fragments.flatMap((fragment) => {
    if (fragment.kind === "range") return fragment.isCode ? [] : fragment.range;
    return fragment.kind === "time" ? { start: fragment.clock, end: null } : [];
  });
  const steps = listPairs(clocks).filter(([{ start, end }, next]) => {
    const step = getStepMinutes(start, next.start);
    return step > 0 && step <= MAX_SLOT_MINUTES && (!end || getStepMinutes(start, end) <= step);
  });
  return steps.length >= Math.max(MIN_TIMELINE_STEPS, 0.9 * (clocks.length - 1));
}

/** True for a row of column headings: field names, or the time bands of the columns. */
function isHeaderRow(row: Row, classifier: Classifier): boolean {
  const { cells, fragments, hasOwnLabel } = row;
  if (cells.length < 2 || fragments.some(isMemberName)) return false;
  if (isTimeline(row)) return true;
  const fields = cells.map(({ text }) => classifier.findField(text));
  const times = fragments.filter(isDefiniteTime);
  if (times.length === 0)
    return countWhere(fields, Boolean) >= Math.max(2, cells.length * (hasOwnLabel ? 0.8 : 0.3));
  // After "Start", "End", "Break" or "Hours", the times are values and not bands.
  const [cornerField] = fields;
  const hasValues =
    cornerField === "hours"
      ? times.every(({ kind }) => kind === "time")
      : /start|end|ignored/.test(cornerField ?? "");
  const bandCount = new Set(times.map(({ cell }) => cell)).size;
  return !hasOwnLabel && bandCount >= 2 && Boolean(cornerField) && !hasValues;
}

/** True for a member's shift. Above the first date it has lost its date, and is no header. */
function isUndatedShift({ fragments }: Row): boolean {
  const wholeCells = fragments.filter(({ text, cell }) => text === cell.text);
  const isPrintedTime = (fragment: Fragment) =>
    isDefiniteTime(fragment) && !(fragment.kind === "range" && fragment.isCode);
  return countWhere(wholeCells, isMemberName) === 1 && wholeCells.some(isPrintedTime);
}

/** True for a row such as "Shift | 9-5 | 2-10" under a day's heading that lists the people. */
function givesTimesToNames(row: Row, previous: Row | undefined): boolean {
  return (
    previous?.hasOwnLabel === true &&
    previous.label === row.label &&
    previous.cells.length > 1 &&
    row.fragments.some(isDefiniteTime) &&
    getShare(previous.fragments, ({ kind }) => kind === "name") > 0.7
  );
}

/** Starts a section at each header, so that stacked tables can have different columns. */
function splitAtHeaders(rows: Row[], classifier: Classifier): Section[] {
  let section: Section = { header: [], body: [] };
  const sections = [section];
  for (const row of rows) {
    const { header, body } = section;
    const cornerText = header.findLast(({ cells }) => cells.length > 1)?.cells[0]?.text;
    const repeatsHeader =
      !row.hasOwnLabel && row.cells.length > 1 && row.cells[0]?.text === cornerText;
    const isHeader =
      repeatsHeader || (isHeaderRow(row, classifier) && !givesTimesToNames(row, body.at(-1)));
    if (row.cells.length === 0) {
      body.push(row);
    } else if (!body.findLast(({ cells }) => cells.length > 0)) {
      (isHeader || !(row.label ?? isUndatedShift(row)) ? header : body).push(row);
    } else if (isHeader) {
      const lastShiftIndex = body.findLastIndex(
        (other) => other.label ?? other.fragments.some(isDefiniteTime),
      );
      // A date directly above the header can share its row with further headings.
      const last = body[lastShiftIndex];
      const isHeading =
        last?.hasOwnLabel &&
        last.label === row.label &&
        !last.fragments.some((fragment) => isDefiniteTime(fragment) || isMemberName(fragment));
      section = { header: [...body.splice(lastShiftIndex + (isHeading ? 0 : 1)), row], body: [] };
      sections.push(section);
    } else {
      body.push(row);
    }
  }
  return sections;
}

/** True for a row such as "Period: | March", which says nothing about the columns below it. */
function isFormRow({ cells }: Row): boolean {
  const isLabel = ({ lines: [line] }: Cell) => line?.text.endsWith(":");
  return cells.length === 2
    ? cells.some(isLabel)
    : cells.slice(1).some(isLabel) && !cells.every(isLabel);
}

function toBlock({ header, body }: Section): Block {
  const fullRows = header.filter(({ cells }) => cells.length > 1).slice(-MAX_HEADER_ROWS);
  const headerRows = fullRows.slice(fullRows.slice(0, -1).findLastIndex(isFormRow) + 1);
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
}

/** Removes the rows of a date picker, which apps show above an agenda. */
function removeDatePicker(rows: Cell[][], readLabels: LabelReader): Cell[][] {
  return rows.filter((row) => {
    if (row.length < MIN_STRIP_DAYS || row.length > 7 || row.some(({ text }) => text.length > 7))
      return true;
    const labels = readLabels(row).filter(({ remainder }) => !remainder);
    return countWhere(listDaySteps(labels), (step) => step === 1) < row.length - 1;
  });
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
  const rows = removeDatePicker(
    listGroups(datedCells, ({ row }) => row),
    readLabels,
  );
  const cells = alignDateHeadings(rows, readLabels);
  const dayColumns = findDayColumns(cells, readLabels, classifier);
  const lists = dayColumns.length > 1 ? splitParallelLists(cells, dayColumns, classifier) : [cells];
  return dayColumns.flatMap((dayColumn, index) =>
    splitAtHeaders(listDatedRows(lists[index] ?? [], dayColumn, classifier), classifier).map(
      toBlock,
    ),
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
  return splitAtHeaders(rows, classifier).map(toBlock);
}
