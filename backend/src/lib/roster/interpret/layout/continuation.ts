import type { PageRegion } from "@rotapin/core/schemas/roster";
import { getShare, maxBy } from "../collections";
import type { Classifier } from "../fragments";
import { type Cell, sortCells } from "../grid";

const COMPARED_CELL_COUNT = 20;
const LEADING_COLUMN_COUNT = 8;

const getCenter = ({ left, width }: PageRegion) => left + width / 2;
const getOverlap = (first: PageRegion, second: PageRegion) =>
  Math.min(first.left + first.width, second.left + second.width) -
  Math.max(first.left, second.left);

/** The smallest region that contains all of `regions` on the first one's page. */
export function mergeRegions(regions: (PageRegion | null)[]): PageRegion | null {
  return regions.reduce((merged, region) => {
    if (!merged || !region || merged.pageIndex !== region.pageIndex) return merged ?? region;
    const [left, top] = [Math.min(merged.left, region.left), Math.min(merged.top, region.top)];
    const width = Math.max(merged.left + merged.width, region.left + region.width) - left;
    const height = Math.max(merged.top + merged.height, region.top + region.height) - top;
    return { pageIndex: merged.pageIndex, left, top, width, height };
  }, null);
}

export const getCellsRegion = (cells: Cell[]) =>
  mergeRegions(cells.map(({ source }) => source.region));

/**
 * Appends `next` to the table above it or on the previous page, aligning
 * the columns by position. Returns null if `next` is not placed as a continuation.
 */
export function appendContinuation(
  table: Cell[],
  next: Cell[],
  classifier: Classifier,
): Cell[] | null {
  const [region, nextRegion] = [getCellsRegion(table), getCellsRegion(next)];
  if (!region || !nextRegion || getOverlap(region, nextRegion) < region.width / 3) return null;
  const isBelow =
    nextRegion.pageIndex > region.pageIndex || nextRegion.top > region.top + region.height / 2;
  if (!isBelow) return null;

  const countColumns = (cells: Cell[]) =>
    maxBy(cells, ({ columnEnd }) => columnEnd)?.columnEnd ?? 0;
  const hasTimes = next.some((cell) =>
    classifier
      .readCell(cell)
      .some(({ kind, text }) => kind === "range" && text === cell.lines[0]?.text),
  );
  if (!hasTimes && countColumns(next) < countColumns(table) / 2) return null;
  // Later rows overwrite earlier ones, so each column is measured nearest to the continuation.
  const columnRegions = new Map(
    table.flatMap(({ column, columnEnd, source }) =>
      source.region && columnEnd === column + 1 ? [[column, source.region]] : [],
    ),
  );
  const findColumn = ({ column, lines, source }: Cell) => {
    // Without rules, a cell reaches far beyond its text.
    const cellRegion = lines[0]?.region ?? source.region;
    if (!cellRegion) return column;
    const getAffinity = (other: PageRegion) =>
      getOverlap(other, cellRegion) - Math.abs(getCenter(other) - getCenter(cellRegion));
    // A table that has only the row of days lacks the columns of names.
    if (getCenter(cellRegion) < region.left) return column - LEADING_COLUMN_COUNT;
    return maxBy(columnRegions, ([, other]) => getAffinity(other))?.[0] ?? column;
  };
  const hasSameColumns =
    countColumns(table) === countColumns(next) &&
    (nextRegion.pageIndex > region.pageIndex ||
      getShare(next.slice(0, COMPARED_CELL_COUNT), (cell) => findColumn(cell) === cell.column) >
        0.6);
  const rowOffset = maxBy(table, ({ rowEnd }) => rowEnd)?.rowEnd ?? 0;
  const movedCells = next.map((cell) => {
    const column = hasSameColumns ? cell.column : findColumn(cell);
    const columnEnd = hasSameColumns ? cell.columnEnd : column + 1;
    return {
      ...cell,
      row: cell.row + rowOffset,
      rowEnd: cell.rowEnd + rowOffset,
      column,
      columnEnd,
    };
  });
  const shift = movedCells.reduce((largest, { column }) => Math.max(largest, -column), 0);
  return [...table, ...sortCells(movedCells)].map((cell) => ({
    ...cell,
    column: cell.column + shift,
    columnEnd: cell.columnEnd + shift,
  }));
}
