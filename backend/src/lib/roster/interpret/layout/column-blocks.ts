import { groupBy } from "@rotapin/core/collections";
import { parseLeadingDate } from "../../grammar/dates";
import { getMedian, getShare, listGroups, listPairs } from "../collections";
import { type Classifier, isDefiniteTime, isMemberName } from "../fragments";
import { type Cell, isRecognized, listRows, replaceLines, transposeCell } from "../grid";
import type { Token } from "../tokens";
import type { Block, Day } from "./block";
import { type LabelReader, listDaySteps } from "./day-labels";
import { type DayRow, findDayRows } from "./day-rows";
import {
  alignToContent,
  type DayColumns,
  extendSegment,
  includeLeadingColumns,
  includeOverlappingCells,
  listHeadedColumns,
  listSegments,
  MAX_DAY_WIDTH,
} from "./day-widths";
import { splitPeriodRows } from "./period-rows";

const MAX_TITLE_ROWS = 8;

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
    getMedian(listPairs(days).map(([first, second]) => second.start - first.start)) ||
      MAX_DAY_WIDTH,
  );
  // Where the rule under the heading is missing, the first person's row is inside the heading.
  const firstStart = days[0]?.start ?? 0;
  const cornerNames = heading
    .filter(({ column }) => column < firstStart)
    .map((cell) => replaceLines(cell, cell.lines.slice(-1)))
    .filter(({ text }) => classifier.isMember(text));
  const remainders = dayRow.labels.flatMap(({ remainder }) => remainder ?? []);
  const cells = [...(remainders.length > 1 ? cornerNames : []), ...remainders, ...body];
  if (width > 1 && days.length > 1) alignToContent(days, width, cells, classifier);

  const cellsByColumn = groupBy(cells, ({ column }) => column);
  includeOverlappingCells(days, cellsByColumn);
  includeLeadingColumns(days, width, cellsByColumn, classifier);
  const getCellShare = (column: number, isMatch: (tokens: Token[]) => boolean) =>
    getShare(cellsByColumn.get(column) ?? [], (cell) => isMatch(classifier.readCell(cell)));
  const dayColumns = new Set(dayRow.labels.flatMap(({ cell }) => listRows(transposeCell(cell))));
  const cornerCells = heading.filter(({ column }) => !dayColumns.has(column));
  const fieldColumns = new Set(
    cornerCells.filter(({ text }) => classifier.findField(text)).map(({ column }) => column),
  );
  const hasDateLine = (cell: Cell) =>
    cell.lines.some(({ text }) => parseLeadingDate(text.slice(0, 40))?.readings[0]?.month);
  const isRange = ({ kind }: Token) => kind === "range";
  const isTime = (token: Token) => token.kind === "time" && (width > 1 || isDefiniteTime(token));
  const isUnreadDay = (column: number) =>
    !fieldColumns.has(column) &&
    heading.some(
      (cell) =>
        cell.lines.some(isRecognized) ||
        (cell.column === column && cell.lines.length > 1 && hasDateLine(cell)),
    ) &&
    [isRange, isTime, isMemberName].some((isContent) =>
      [column, days[0]?.start ?? 0].every(
        (index) => getCellShare(index, (tokens) => tokens.some(isContent)) >= 0.25,
      ),
    );

  const segments = listSegments(
    days,
    width,
    (column) =>
      fieldColumns.has(column) || getCellShare(column, ([first]) => first?.kind === "name") > 0.5,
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

/** The cells in the rows of `dayRow`, except a calendar's shifts beside a date or under an illegible one. */
function listHeadingCells(section: Cell[], dayRow: DayRow, classifier: Classifier): Set<Cell> {
  const labelSources = new Set(dayRow.labels.map(({ cell }) => cell.source));
  const hasTime = (cell: Cell | null) => cell && classifier.readCell(cell).some(isDefiniteTime);
  const isCalendarRow = dayRow.labels.some(({ remainder }) => hasTime(remainder));
  const isBesideDate = (cell: Cell) =>
    classifier.readCell(cell).some((token) => token.kind === "range" && token.text === cell.text) &&
    dayRow.labels.some(
      ({ cell: label }) =>
        label.row === cell.row && label.column <= cell.column && cell.column < label.columnEnd,
    );
  const isShift = (cell: Cell) =>
    !labelSources.has(cell.source) &&
    ((isCalendarRow && cell.row === dayRow.lastRow && hasTime(cell)) || isBesideDate(cell));
  return new Set(section.filter((cell) => cell.row <= dayRow.lastRow && !isShift(cell)));
}

/** True if the days run down the first day's column, so that `dayRow` is only a date picker. */
function isAgenda(body: Cell[], dayRow: DayRow, readLabels: LabelReader): boolean {
  const firstColumn = dayRow.labels[0]?.cell.column ?? 0;
  if (body.some(({ column }) => column < firstColumn)) return false;
  const labels = readLabels(body.filter(({ column }) => column === firstColumn));
  return listDaySteps(labels.filter((label) => label.isDistinctive && label.weekdayMask)).some(
    (step) => step < 7,
  );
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
    const body = section.filter((cell) => !heading.has(cell));
    if (isAgenda(body, dayRow, readLabels)) return [];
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
