import { groupBy } from "@rotapin/core/collections";
import { countWhere } from "../collections";
import type { Classifier } from "../fragments";
import { type Cell, isRecognized, listRows } from "../grid";

/**
 * Joins the neighboring columns of a picture that never share a row. They are one column whose text
 * is unevenly aligned, or whose heading does not stand over it.
 */
export function joinSplitColumns(cells: Cell[], classifier: Classifier): Cell[] {
  if (!cells.some(({ lines }) => lines.some(isRecognized))) return cells;
  const cellsByEnd = groupBy(cells, ({ columnEnd }) => columnEnd);
  const isName = (cell: Cell) => classifier.readCell(cell)[0]?.kind === "name";
  const hasNames = (column: Cell[]) => countWhere(column, isName) > Math.max(1, column.length / 2);
  const isOneColumn = (left: Cell[], right: Cell[], isFirstNameColumn: boolean) => {
    const start = right[0]?.column ?? 0;
    const leftCells = [
      ...left.filter(({ columnEnd }) => columnEnd < start),
      ...(cellsByEnd.get(start) ?? []),
    ];
    const leftRows = new Set(leftCells.flatMap(listRows));
    // Names can stand between the rows of their times, so they join only other names.
    const mixesNames =
      isFirstNameColumn &&
      hasNames(left) &&
      !right.every((cell) => isName(cell) || classifier.findField(cell.text) === "name");
    return (
      leftRows.size > 0 && !mixesNames && !right.flatMap(listRows).some((row) => leftRows.has(row))
    );
  };

  const cellsByColumn = groupBy(cells, ({ column }) => column);
  const columnCount = cells.reduce((count, { columnEnd }) => Math.max(count, columnEnd), 0);
  const newColumns: number[] = [];
  let joinedCells: Cell[] = [];
  let isFirstNameColumn = true;
  for (let column = 0; column < columnCount; column++) {
    const columnCells = cellsByColumn.get(column) ?? [];
    const isJoined = isOneColumn(joinedCells, columnCells, isFirstNameColumn);
    isFirstNameColumn &&= isJoined || !hasNames(joinedCells);
    newColumns.push((newColumns.at(-1) ?? -1) + (isJoined ? 0 : 1));
    joinedCells = isJoined ? [...joinedCells, ...columnCells] : columnCells;
  }
  return cells.map((cell) => ({
    ...cell,
    column: newColumns[cell.column] ?? 0,
    columnEnd: (newColumns[cell.columnEnd - 1] ?? 0) + 1,
  }));
}
