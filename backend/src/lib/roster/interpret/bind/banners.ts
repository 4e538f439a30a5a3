import { countWhere, listGroups } from "../collections";
import type { Classifier } from "../fragments";
import { type Cell, sortCells } from "../grid";
import type { Block } from "../layout/block";

const MIN_DAY_COUNT = 3;

/**
 * Turns the banners of a grid into labels. A banner is a name or a time band on a row of its own,
 * in a grid that has no names, or no times, anywhere else.
 */
export function promoteBanners(block: Block, classifier: Classifier): Block {
  if (block.isTransposed || block.days.length < MIN_DAY_COUNT) return block;
  const rows = listGroups(
    sortCells([...block.labelCells, ...block.days.flatMap(({ cells }) => cells)]),
    ({ row }) => row,
  );
  const isOneCell = (row: Cell[]) => row.every(({ lines }) => lines === row[0]?.lines);
  const otherCells = rows.filter((row) => !isOneCell(row)).flat();
  const labelCells = new Set(block.labelCells);
  const bannerRows = ["name", "range"].flatMap((kind) => {
    const hasKind = (cell: Cell) => classifier.readCell(cell).some((token) => token.kind === kind);
    const candidates = rows.filter((row) => isOneCell(row) && row.some(hasKind));
    const isConvention =
      candidates.length > 1 &&
      candidates[0] === rows[0] &&
      countWhere(otherCells, hasKind) < otherCells.length / 10;
    return isConvention ? candidates : [];
  });
  const banners = new Set(bannerRows.flat());
  if ([...banners].every((cell) => labelCells.has(cell))) return block;

  const column = block.labelCells[0]?.column ?? -1;
  const removeBanners = (cells: Cell[]) => cells.filter((cell) => !banners.has(cell));
  return {
    ...block,
    days: block.days.map((day) => ({ ...day, cells: removeBanners(day.cells) })),
    labelCells: sortCells([
      ...removeBanners(block.labelCells),
      ...bannerRows.flatMap(([cell]) => (cell ? { ...cell, column, columnEnd: column + 1 } : [])),
    ]),
  };
}
