import { groupBy } from "@rotapin/core/collections";
import { parseLeadingDate } from "../../grammar/dates";
import { getShare } from "../collections";
import { type Classifier, isDefiniteTime } from "../fragments";
import { type Cell, isRecognized, listRows, replaceLines, replaceText, sortCells } from "../grid";

const LABEL_COLUMN_COUNT = 3;
const MAX_DATE_LENGTH = 40;
const MAX_HEADING_CELLS = 2;
// Fewer cells beside an empty column are more often a day that has lost its heading.
const MIN_BODY_CELLS = 3;

/**
 * Joins the neighboring columns of a picture that never share a row: a heading and the cells that it
 * does not quite stand over, or names or dates that are unevenly indented.
 */
export function joinSplitColumns(cells: Cell[], classifier: Classifier): Cell[] {
  if (!cells.some(({ lines }) => lines.some(isRecognized))) return cells;
  const cellsByStart = groupBy(cells, ({ column }) => column);
  const cellsByEnd = groupBy(cells, ({ columnEnd }) => columnEnd);
  const shareRow = (left: Cell[], right: Cell[], boundary: number) => {
    const leftCells = [
      ...left.filter(({ columnEnd }) => columnEnd < boundary),
      ...(cellsByEnd.get(boundary) ?? []),
    ];
    const leftRows = new Set(leftCells.flatMap(listRows));
    return right.flatMap(listRows).some((row) => leftRows.has(row));
  };
  const isName = (cell: Cell) =>
    classifier.findField(cell.text) === "name" ||
    classifier.readCell(cell).every(({ kind }) => kind === "name");
  const isDate = ({ text }: Cell) =>
    text.length <= MAX_DATE_LENGTH && parseLeadingDate(text)?.readings[0]?.month;
  const isHeadingOf = (heading: Cell[], body: Cell[]) =>
    body.length >= MIN_BODY_CELLS &&
    heading.length <= MAX_HEADING_CELLS &&
    heading.every(({ row }) => row < (body[0]?.row ?? 0)) &&
    !heading.some((cell) => classifier.readCell(cell).some(isDefiniteTime));

  const columnCount = cells.reduce((count, { columnEnd }) => Math.max(count, columnEnd), 0);
  const newColumns: number[] = [];
  let left: Cell[] = [];
  for (let column = 0; column < columnCount; column++) {
    const right = cellsByStart.get(column) ?? [];
    const leftColumn = newColumns.at(-1) ?? -1;
    // The first column has the labels, which need no heading.
    const isJoined =
      left.length > 0 &&
      right.length > 0 &&
      (isHeadingOf(left, right) ||
        (leftColumn > 0 && isHeadingOf(right, left)) ||
        (leftColumn < LABEL_COLUMN_COUNT &&
          [isName, isDate].some(
            (isKind) => getShare(left, isKind) > 0.5 && right.every(isKind),
          ))) &&
      !shareRow(left, right, column);
    newColumns.push(isJoined ? leftColumn : leftColumn + 1);
    left = isJoined ? sortCells([...left, ...right]) : right;
  }
  return cells.map((cell) => ({
    ...cell,
    column: newColumns[cell.column] ?? 0,
    columnEnd: (newColumns[cell.columnEnd - 1] ?? 0) + 1,
  }));
}

/** Joins the cells of each row into one line, for running text whose word gaps were taken for columns. */
export function joinRowCells(cells: Cell[]): Cell[] {
  return [...groupBy(cells, ({ row }) => row).values()].flatMap((row) => {
    if (row.some(({ lines }) => lines.length > 1 || lines[0]?.isStruckOut)) return row;
    const joined = replaceLines(
      { ...row[0], column: 0 },
      row.flatMap(({ lines }) => lines),
    );
    return replaceText(joined, joined.text);
  });
}
