import { groupBy } from "@rotapin/core/collections";
import { countWhere, getShare, listGroups } from "../collections";
import { type Classifier, isDefiniteTime } from "../fragments";
import { type Cell, listRows, transposeCell } from "../grid";
import type { Block, Day } from "./block";
import type { LabelReader } from "./day-labels";
import { type DayRow, findDayRows } from "./day-rows";
import { findDaySegments } from "./day-segments";
import { MAX_DAY_WIDTH } from "./day-widths";
import { isAgenda, listHeadingCells, listHeadingContent, removeCornerDate } from "./grid-headings";
import { spreadMergedCells } from "./merged-cells";
import { splitPeriodRows } from "./period-rows";

const MAX_TITLE_ROWS = 8;

function createBlocks(
  dayRow: DayRow,
  heading: Cell[],
  body: Cell[],
  titleCells: Cell[],
  classifier: Classifier,
): Block[] {
  const cellsByColumn = groupBy(
    [...listHeadingContent(dayRow, heading, classifier), ...body],
    ({ column }) => column,
  );
  const dayColumns = new Set(dayRow.labels.flatMap(({ cell }) => listRows(transposeCell(cell))));
  const cornerCells = heading.filter(({ column }) => !dayColumns.has(column));
  const segments = findDaySegments(dayRow.labels, cornerCells, cellsByColumn, classifier);
  const listCellsBetween = (start: number, end: number) =>
    Array.from(
      { length: Math.min(end - start, MAX_DAY_WIDTH) },
      (_, offset) => cellsByColumn.get(start + offset) ?? [],
    ).flat();

  return segments.flatMap((segment, index) => {
    const [start, end] = [segment[0]?.start ?? 0, segment.at(-1)?.end ?? 0];
    const previousEnd = segments[index - 1]?.at(-1)?.end ?? 0;
    const ownLabels = listCellsBetween(Math.max(previousEnd, start - MAX_DAY_WIDTH), start);
    // Weeks that only a column of totals separates share the first week's names.
    const hasOwnLabels =
      index === 0 || getShare(ownLabels, ({ text }) => /\p{L}|\d-\d/u.test(text)) > 0.3;
    return splitPeriodRows({
      isTransposed: false,
      days: segment.map((day): Day => ({
        label: day.label,
        cells: listCellsBetween(day.start, day.end),
      })),
      labelCells: hasOwnLabels ? ownLabels : listCellsBetween(0, segments[0]?.[0]?.start ?? 0),
      trailingCells: listCellsBetween(end, segments[index + 1]?.[0]?.start ?? Infinity),
      cornerCells,
      titleCells: [...titleCells, ...cornerCells.filter(({ column }) => column < start)].filter(
        (cell) => segments.length === 1 || (cell.columnEnd > previousEnd && cell.column < end),
      ),
      continuesPrevious: false,
    }).map((block) => spreadMergedCells(block, segment, classifier));
  });
}

/** Finds the blocks of a table whose days run across the page: grids and calendars. */
export function findColumnBlocks(
  cells: Cell[],
  readLabels: LabelReader,
  classifier: Classifier,
): Block[] {
  const rows = groupBy(cells, ({ row }) => row);
  const countTimedCells = (row: number) =>
    countWhere(rows.get(row) ?? [], (cell) => classifier.readCell(cell).some(isDefiniteTime));
  const dayRows = findDayRows(rows, readLabels, countTimedCells);

  let sectionIndex = 0;
  const sections = groupBy(cells, ({ row }) => {
    while (row >= (dayRows[sectionIndex]?.row ?? Infinity)) sectionIndex += 1;
    return sectionIndex;
  });
  return dayRows.flatMap((printedRow, index) => {
    const section = sections.get(index + 1) ?? [];
    const dayRow = removeCornerDate(printedRow, section, classifier);
    const previousRow = dayRows[index - 1];
    const cellsAbove = (sections.get(index) ?? []).filter(
      ({ row }) => row > (previousRow?.lastRow ?? -1),
    );
    const rowsAbove = listGroups(cellsAbove, ({ row }) => row).slice(-MAX_TITLE_ROWS);
    const lastShiftRow = previousRow ? rowsAbove.findLastIndex((row) => row.length > 2) : -1;
    const heading = listHeadingCells(section, dayRow, classifier);
    const body = section.filter((cell) => !heading.has(cell));
    if (isAgenda(body, printedRow, readLabels)) return [];
    const blocks = createBlocks(
      dayRow,
      [...heading],
      body,
      rowsAbove.slice(lastShiftRow + 1).flat(),
      classifier,
    );
    const continuesPrevious =
      dayRow.weekdayRow !== undefined && dayRow.weekdayRow === previousRow?.weekdayRow;
    return blocks.map((block) => ({ ...block, continuesPrevious }));
  });
}
