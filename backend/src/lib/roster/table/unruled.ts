import { getCenterX } from "./geometry";
import type { Block } from "./grids";
import { addClearGutters, addGutters, findGutterRange, getCrossedSeparators } from "./gutters";
import { getBandIndex, type Separator } from "./separators";
import type { TextRow } from "./text-rows";

/** A row with this many boxes above the body is a heading, even if they span several columns. */
const MIN_HEADING_BOX_COUNT = 5;

function fitsColumns({ boxes }: TextRow, columns: Separator[]): boolean {
  const confined = boxes.filter((box) => getCrossedSeparators(box, columns).length === 0);
  const columnIndices = new Set(confined.map((box) => getBandIndex(columns, getCenterX(box))));
  return boxes.length === 1 || columnIndices.size >= 0.5 * boxes.length;
}

/** Splits `rows` into runs whose text shares the same gutters. */
export function findUnruledBlocks(rows: TextRow[]): Block[] {
  if (rows.length === 0) return [];
  let { start, end } = findGutterRange(rows);
  if (end - start < 2)
    return [{ boxes: rows.flatMap((row) => row.boxes), columns: [], isRuled: false }];
  const body = rows.slice(start, end);
  const columns = addClearGutters(
    body.flatMap((row) => row.boxes),
    addGutters(body, [], 1),
  );
  while (
    start > 0 &&
    (fitsColumns(rows[start - 1]!, columns) ||
      rows[start - 1]!.boxes.length >= MIN_HEADING_BOX_COUNT)
  )
    start--;
  // One odd row, such as a note in two parts, does not end the table.
  while (rows.slice(end, end + 2).some((row) => fitsColumns(row, columns))) end++;
  const block = {
    boxes: rows.slice(start, end).flatMap((row) => row.boxes),
    columns,
    isRuled: false,
  };
  return [...findUnruledBlocks(rows.slice(0, start)), block, ...findUnruledBlocks(rows.slice(end))];
}
