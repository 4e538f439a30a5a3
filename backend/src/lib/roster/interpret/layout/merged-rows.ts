import type { TextLine } from "../../sheet";
import { countDistinct, countWhere, listGroups, maxBy } from "../collections";
import { type Classifier, isDefiniteTime } from "../fragments";
import { type Cell, distrustPosition, replaceLines, sortCells } from "../grid";
import { type LabelReader, listDaySteps } from "./day-labels";

const MAX_KEY_COLUMNS = 3;
const MIN_TIMED_CELLS = 3;

/** The height of a line's center within its cell, from 0 to 1. */
function getRelativeTop({ region }: TextLine, { source }: Cell): number {
  if (!region || !source.region) return 0;
  return (region.top + region.height / 2 - source.region.top) / source.region.height;
}

/** The cell that shows `row` to be several rows: one whose lines are successive days or different members. */
function findKeyCell(
  row: Cell[],
  readLabels: LabelReader,
  classifier: Classifier,
): Cell | undefined {
  const candidates = row.filter(({ lines, source }) => lines.length > 1 && source.region);
  if (candidates.length === 0 || row.some((cell) => cell.rowEnd > cell.row + 1)) return undefined;
  const timedCells = row.filter((cell) => classifier.readCell(cell).some(isDefiniteTime));
  const listsDays = (cell: Cell) => {
    const labels = readLabels(cell.lines.map((line) => replaceLines(cell, [line])));
    const steps = listDaySteps(labels.filter((label) => label.isDistinctive && !label.remainder));
    return countWhere(steps, (step) => step === 1) > (cell.lines.length - 1) / 2;
  };
  const listsMembers = ({ lines }: Cell) => {
    const memberIds = lines.map(({ text }) => classifier.findMembers(text).memberIds);
    return (
      memberIds.every((ids) => ids.length === 1) &&
      countDistinct(memberIds.flat(), String) === lines.length
    );
  };
  const labelsTimes = ({ column }: Cell) =>
    timedCells.length >= MIN_TIMED_CELLS && timedCells.every((timed) => timed.column > column);
  // Two dates can be the start and the end of a night shift.
  return candidates
    .slice(0, MAX_KEY_COLUMNS)
    .find((cell) =>
      labelsTimes(cell)
        ? listsDays(cell) || listsMembers(cell)
        : cell.lines.length > 2 && listsDays(cell),
    );
}

/** Distributes the lines of `cell` over the rows that the lines of `keyCell` stand for. */
function splitCell(cell: Cell, keyCell: Cell): Cell[] {
  const keyTops = keyCell.lines.map((line) => getRelativeTop(line, keyCell));
  const placements = cell.lines.map((line) => {
    const distances = keyTops.map((top) => Math.abs(top - getRelativeTop(line, cell)));
    const [offset, distance] = maxBy(distances.entries(), ([, value]) => -value) ?? [0, 0];
    return { line, offset, isLevel: line.region && distance < 0.3 / keyTops.length };
  });
  return listGroups(placements, ({ offset }) => offset).map((group) => {
    const row = cell.row + (group[0]?.offset ?? 0);
    const position = { ...cell, row, rowEnd: row + 1, source: { ...cell.source } };
    const part = replaceLines(
      position,
      group.map(({ line }) => line),
    );
    return group.every(({ isLevel }) => isLevel) ? part : distrustPosition(part);
  });
}

/** Splits the rows of a picture or a PDF that hold several days or people because no rule parts them. */
export function splitMergedRows(
  cells: Cell[],
  readLabels: LabelReader,
  classifier: Classifier,
): Cell[] {
  let addedRowCount = 0;
  return listGroups(cells, ({ row }) => row).flatMap((row) => {
    const keyCell = findKeyCell(row, readLabels, classifier);
    const offset = addedRowCount;
    const parts = keyCell ? sortCells(row.flatMap((cell) => splitCell(cell, keyCell))) : row;
    addedRowCount += (keyCell?.lines.length ?? 1) - 1;
    return offset === 0
      ? parts
      : parts.map((cell) => ({ ...cell, row: cell.row + offset, rowEnd: cell.rowEnd + offset }));
  });
}
