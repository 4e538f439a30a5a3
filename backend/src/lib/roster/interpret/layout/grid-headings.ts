import { countWhere, getShare } from "../collections";
import { type Classifier, isDefiniteTime } from "../fragments";
import { type Cell, replaceLines } from "../grid";
import { FULL_NAME_PATTERN } from "../tokens";
import { hasDay, hasMonth, type LabelReader, listDaySteps } from "./day-labels";
import type { DayRow } from "./day-rows";

/** Removes a first date that stands over the names or the time bands, such as the week's start. */
export function removeCornerDate(dayRow: DayRow, section: Cell[], classifier: Classifier): DayRow {
  const [corner, ...labels] = dayRow.labels;
  const [firstDay, secondDay] = labels;
  if (!corner || !firstDay || !secondDay) return dayRow;
  const body = section.filter(({ row }) => row > dayRow.lastRow);
  const leadingCells = body.filter(({ column }) => column < corner.cell.column);
  const cornerCells = body.filter(
    ({ column }) => column >= corner.cell.column && column < firstDay.cell.column,
  );
  const dayCells = body.filter(({ column }) => column >= firstDay.cell.column);
  const startsWith = (kind: string) => (cell: Cell) => classifier.readCell(cell)[0]?.kind === kind;
  const [isName, isRange] = [startsWith("name"), startsWith("range")];
  const hasTime = (cell: Cell) => classifier.readCell(cell).some(isDefiniteTime);

  const headsNames =
    countWhere(cornerCells, isName) >
      countWhere(leadingCells, isName) + 4 * countWhere(cornerCells, hasTime) &&
    getShare(dayCells, hasTime) > getShare(dayCells, isName);
  const headsBands =
    leadingCells.length === 0 &&
    !cornerCells.some(isName) &&
    cornerCells.some(isRange) &&
    getShare(dayCells, isName) > 0.7 &&
    getShare(dayCells, hasTime) < 0.1;
  return headsNames || headsBands ? { ...dayRow, labels } : dayRow;
}

/** The cells in the rows of `dayRow`, except a calendar's shifts beside a date or under an illegible one. */
export function listHeadingCells(
  section: Cell[],
  dayRow: DayRow,
  classifier: Classifier,
): Set<Cell> {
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

/** The text that shares its cells with the dates: a calendar's shifts, or a row that no rule parts from them. */
export function listHeadingContent(
  { labels }: DayRow,
  heading: Cell[],
  classifier: Classifier,
): Cell[] {
  const remainders = labels.flatMap(({ remainder }) => remainder ?? []);
  if (countWhere(remainders, (cell) => classifier.readCell(cell).some(isDefiniteTime)) < 2)
    return remainders;
  const isName = ({ text }: Cell) =>
    classifier.isMember(text) ||
    (FULL_NAME_PATTERN.test(text) && classifier.tokenize(text)[0]?.kind === "name");
  const cornerLines = heading
    .filter(({ column }) => column < (labels[0]?.cell.column ?? 0))
    .map((cell) => replaceLines(cell, cell.lines.slice(-1)));
  return [...cornerLines.filter(isName), ...remainders];
}

/** True if the days run down the first day's column, so that `dayRow` is only a date picker. */
export function isAgenda(body: Cell[], dayRow: DayRow, readLabels: LabelReader): boolean {
  const firstColumn = dayRow.labels[0]?.cell.column ?? 0;
  if (body.some(({ column }) => column < firstColumn)) return false;
  const labels = readLabels(body.filter(({ column }) => column === firstColumn));
  const days = labels.filter((label) => label.isDistinctive && label.weekdayMask);
  const startsWithDay = days.some(
    (label) => label.cell === body[0] && hasMonth(label) && !label.remainder,
  );
  return (
    (startsWithDay && dayRow.labels.every(hasDay)) || listDaySteps(days).some((step) => step < 7)
  );
}
