import { type Classifier, isDefiniteTime } from "../fragments";
import { type Cell, replaceText } from "../grid";
import { hasDay, type LabelReader } from "./day-labels";

/** In a list that is grouped by time band, moves each band's heading into the rows under it. */
export function inlineBandHeadings(
  rows: Cell[][],
  readLabels: LabelReader,
  classifier: Classifier,
): Cell[][] {
  const listFragments = (cells: Cell[]) => cells.flatMap(classifier.readCell);
  const isDate = (cell: Cell) => readLabels([cell]).some(({ isDistinctive }) => isDistinctive);
  const isBand = (row: Cell[]) =>
    row.length === 1 &&
    listFragments(row).some(({ kind }) => kind === "range") &&
    !readLabels(row).some(hasDay);
  const isDateWithNames = ([first, ...others]: Cell[] = []) =>
    first !== undefined &&
    isDate(first) &&
    listFragments(others).some(({ kind }) => kind === "name");

  const bandIndices = rows.flatMap((row, index) => (isBand(row) ? index : []));
  const isGroupedByBand =
    bandIndices.length > 1 &&
    bandIndices.every((index) => isDateWithNames(rows[index + 1])) &&
    rows.every(
      (row) =>
        isBand(row) || !listFragments(row.length > 1 ? row.slice(1) : row).some(isDefiniteTime),
    );
  if (!isGroupedByBand) return rows;

  const column = rows.flat().reduce((last, { columnEnd }) => Math.max(last, columnEnd), 0);
  let band: Cell | undefined;
  return rows.flatMap((cells) => {
    const [first] = cells;
    if (isBand(cells)) {
      band = first;
      return [];
    }
    if (!band || !first || (cells.length === 1 && first.column === band.column)) return [cells];
    const position = { row: first.row, rowEnd: first.row + 1, column, columnEnd: column + 1 };
    return [[...cells, replaceText({ ...band, ...position }, band.text)]];
  });
}
