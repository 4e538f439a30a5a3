import { groupBy } from "@rotapin/core/collections";
import { parseLeadingDate } from "../../grammar/dates";
import { parsePeriod } from "../../grammar/periods";
import { getMedian, getShare, listGroups, listPairs } from "../collections";
import { type Classifier, isDefiniteTime } from "../fragments";
import { type Cell, isRecognized, listRows, transposeCell } from "../grid";
import type { Block, Day } from "./block";
import { hasDay, type LabelReader } from "./day-labels";
import { type DayRow, findDayRows } from "./day-rows";
import {
  alignToContent,
  type DayColumns,
  extendSegment,
  includeLeadingColumns,
  listHeadedColumns,
  listSegments,
  MAX_DAY_WIDTH,
} from "./day-widths";

const MAX_TITLE_ROWS = 8;
const MAX_PERIOD_ROWS = 60;

/** Under weekday names alone, each dated row is one week; under day numbers, each month's row is. */
function splitPeriodRows(block: Block): Block[] {
  const hasDayNumbers = block.days.some(({ label }) => label && hasDay(label));
  if (
    hasDayNumbers &&
    !block.labelCells.every(({ text }) => parsePeriod(text)?.kind === "month" && !/ \D/.test(text))
  )
    return [block];
  const weekColumn = block.cornerCells.find(
    ({ text }) => parsePeriod(`${text} 10`)?.kind === "week",
  )?.column;
  const namesWeek = ({ text, column }: Cell) =>
    /\d/.test(text) &&
    (column === weekColumn || /start|end|week/.test(parsePeriod(text)?.kind ?? ""));
  const periodCells = hasDayNumbers ? block.labelCells : block.labelCells.filter(namesWeek);
  const periodRows = [
    ...new Set(
      periodCells
        .filter(({ text }, index) => text !== periodCells[index - 1]?.text)
        .map(({ row }) => row),
    ),
  ].sort((first, second) => first - second);
  if (periodRows.length < (weekColumn === undefined ? 2 : 1) || periodRows.length > MAX_PERIOD_ROWS)
    return [block];
  const toTitle = (cell: Cell) =>
    /^\d+$/.test(cell.text) ? { ...cell, text: `Week ${cell.text}` } : cell;
  return [-1, ...periodRows].map((firstRow, index) => {
    const isInPeriod = ({ row }: Cell) => row >= firstRow && row < (periodRows[index] ?? Infinity);
    return {
      ...block,
      days: block.days.map(({ label, cells }) => ({ label, cells: cells.filter(isInPeriod) })),
      labelCells: block.labelCells.filter(
        (cell) => isInPeriod(cell) && !periodCells.includes(cell),
      ),
      trailingCells: block.trailingCells.filter(isInPeriod),
      titleCells: [
        ...block.titleCells,
        ...periodCells.filter(isInPeriod).slice(0, 2).map(toTitle).reverse(),
      ],
    };
  });
}

function createBlocks(
  dayRow: DayRow,
  heading: Cell[],
  body: Cell[],
  titleCells: Cell[],
  classifier: Classifier,
): Block[] {
  const days = listHeadedColumns(dayRow.labels);
  const width = Math.min(
    MAX_DAY_WIDTH,
    getMedian(listPairs(days).map(([first, second]) => second.start - first.start)) || 1,
  );
  const cells = [...dayRow.labels.flatMap(({ remainder }) => remainder ?? []), ...body];
  if (width > 1) alignToContent(days, width, cells, classifier);

  const cellsByColumn = groupBy(cells, ({ column }) => column);
  includeLeadingColumns(days, width, cellsByColumn);
  const getKindShare = (column: number, kind: string) =>
    getShare(
      cellsByColumn.get(column) ?? [],
      (cell) => classifier.readCell(cell)[0]?.kind === kind,
    );
  const dayColumns = new Set(dayRow.labels.flatMap(({ cell }) => listRows(transposeCell(cell))));
  const cornerCells = heading.filter(({ column }) => !dayColumns.has(column));
  const fieldColumns = new Set(
    cornerCells.filter(({ text }) => classifier.findField(text)).map(({ column }) => column),
  );
  const hasDateLine = (cell: Cell) =>
    cell.lines.some(({ text }) => parseLeadingDate(text.slice(0, 40))?.readings[0]?.month);
  const isUnreadDay = (column: number) =>
    !fieldColumns.has(column) &&
    heading.some(
      (cell) =>
        cell.lines.some(isRecognized) ||
        (cell.column === column && cell.lines.length > 1 && hasDateLine(cell)),
    ) &&
    [column, days[0]?.start ?? 0].every(
      (index) => getKindShare(index, width > 1 ? "time" : "range") >= 0.25,
    );

  const segments = listSegments(
    days,
    width,
    (column) => fieldColumns.has(column) || getKindShare(column, "name") > 0.5,
  );
  for (const segment of segments) extendSegment(segment, width, isUnreadDay);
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

/** Copies a cell that is merged across several days into each of them. */
function spreadMergedCells(block: Block, segment: DayColumns[], classifier: Classifier): Block {
  const days = block.days.map(({ label }): Day => ({ label, cells: [] }));
  block.days.forEach(({ cells }, index) => {
    for (const cell of cells) {
      let dayCount = 1;
      while ((segment[index + dayCount]?.start ?? Infinity) < cell.columnEnd) dayCount += 1;
      const ranges =
        dayCount > 1 ? classifier.readCell(cell).filter(({ kind }) => kind === "range") : [];
      // A cell that starts inside one day and covers the start of the next belongs to the next.
      const firstOffset =
        dayCount > Math.max(1, ranges.length) && cell.column > (segment[index]?.start ?? 0) ? 1 : 0;
      for (let offset = firstOffset; offset < dayCount; offset++) {
        // OCR joins the times of neighboring cells when they touch.
        const range =
          ranges.length === dayCount && cell.lines.length === 1 ? ranges[offset] : undefined;
        const content = range && {
          text: range.text,
          lines: [{ ...range.line, text: range.text, alternatives: [] }],
        };
        const column = offset === 0 ? cell.column : (segment[index + offset]?.start ?? cell.column);
        days[index + offset]?.cells.push(dayCount === 1 ? cell : { ...cell, ...content, column });
      }
    }
  });
  return { ...block, days };
}

/** The cells in the rows of `dayRow`, except the shifts that a calendar prints beside its dates. */
function listHeadingCells(section: Cell[], dayRow: DayRow, classifier: Classifier): Set<Cell> {
  const isShift = (cell: Cell) =>
    classifier.readCell(cell).some((token) => token.kind === "range" && token.text === cell.text) &&
    dayRow.labels.some(
      ({ cell: label }) =>
        label.source !== cell.source &&
        label.row === cell.row &&
        label.column <= cell.column &&
        cell.column < label.columnEnd,
    );
  return new Set(section.filter((cell) => cell.row <= dayRow.lastRow && !isShift(cell)));
}

/** Finds the blocks of a table whose days run across the page: grids and calendars. */
export function findColumnBlocks(
  cells: Cell[],
  readLabels: LabelReader,
  classifier: Classifier,
): Block[] {
  const rows = groupBy(cells, ({ row }) => row);
  const hasShifts = (row: number) =>
    (rows.get(row) ?? []).some((cell) => classifier.readCell(cell).some(isDefiniteTime));
  const dayRows = findDayRows(rows, readLabels, hasShifts);

  let sectionIndex = 0;
  const sections = groupBy(cells, ({ row }) => {
    while (row >= (dayRows[sectionIndex]?.row ?? Infinity)) sectionIndex += 1;
    return sectionIndex;
  });
  return dayRows.flatMap((dayRow, index) => {
    const section = sections.get(index + 1) ?? [];
    const previousRow = dayRows[index - 1];
    const cellsAbove = (sections.get(index) ?? []).filter(
      ({ row }) => row > (previousRow?.lastRow ?? -1),
    );
    const rowsAbove = listGroups(cellsAbove, ({ row }) => row).slice(-MAX_TITLE_ROWS);
    const lastShiftRow = previousRow ? rowsAbove.findLastIndex((row) => row.length > 2) : -1;
    const heading = listHeadingCells(section, dayRow, classifier);
    const blocks = createBlocks(
      dayRow,
      [...heading],
      section.filter((cell) => !heading.has(cell)),
      rowsAbove.slice(lastShiftRow + 1).flat(),
      classifier,
    );
    const continuesPrevious =
      dayRow.weekdayRow !== undefined && dayRow.weekdayRow === previousRow?.weekdayRow;
    return blocks.map((block) => ({ ...block, continuesPrevious }));
  });
}
