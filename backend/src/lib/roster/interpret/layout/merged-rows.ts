import { sumBy } from "@rotapin/core/collections";
import type { TextLine } from "../../sheet";
import { countDistinct, countWhere, listGroups, maxBy } from "../collections";
import { type Classifier, isDefiniteTime } from "../fragments";
import { type Cell, distrustPosition, replaceLines, sortCells } from "../grid";
import { type LabelReader, listDaySteps } from "./day-labels";

/** The cell that shows one row to be several, with its lines grouped by their true row. */
interface RowKey {
  cell: Cell;
  groups: TextLine[][];
}

const MAX_KEY_COLUMNS = 3;
const MIN_TIMED_CELLS = 3;
// How far a line can lie from the middle of its row, as a share of the row's height.
const MAX_LEVEL_OFFSET = 0.3;

/** The height of a line's center within its cell, from 0 to 1. */
function getRelativeTop({ region }: TextLine, { source }: Cell): number {
  if (!region || !source.region) return 0;
  return (region.top + region.height / 2 - source.region.top) / source.region.height;
}

function groupByDay(cell: Cell, readLabels: LabelReader): TextLine[][] | null {
  const labels = readLabels(cell.lines.map((line) => replaceLines(cell, [line])));
  const steps = listDaySteps(labels.filter((label) => label.isDistinctive && !label.remainder));
  const listsDays = countWhere(steps, (step) => step === 1) > (cell.lines.length - 1) / 2;
  return listsDays ? cell.lines.map((line) => [line]) : null;
}

/** Groups the lines of a cell that lists different members, each with as many lines of details. */
function groupByMember({ lines }: Cell, classifier: Classifier): TextLine[][] | null {
  const getMemberKey = (line?: TextLine) =>
    classifier.findMembers(line?.text ?? "").memberIds.join();
  let memberCount = 0;
  const groups = listGroups(lines, (line) => (getMemberKey(line) ? ++memberCount : memberCount));
  const listsMembers =
    memberCount > 1 &&
    groups.length === memberCount &&
    countDistinct(groups, ([line]) => getMemberKey(line)) === memberCount &&
    countDistinct(groups, (group) => group.length) === 1;
  return listsMembers ? groups : null;
}

function findRowKey(row: Cell[], readLabels: LabelReader, classifier: Classifier): RowKey | null {
  const candidates = row.filter(({ lines, source }) => lines.length > 1 && source.region);
  if (candidates.length === 0 || row.some((cell) => cell.rowEnd > cell.row + 1)) return null;
  const timedCells = row.filter((cell) => classifier.readCell(cell).some(isDefiniteTime));
  for (const cell of candidates.slice(0, MAX_KEY_COLUMNS)) {
    const isGridLabel =
      timedCells.length >= MIN_TIMED_CELLS &&
      timedCells.every(({ column }) => column > cell.column);
    // In a list, two dates can be the start and end of a night, and two people can share a shift.
    const groups =
      (isGridLabel || cell.lines.length > 2 ? groupByDay(cell, readLabels) : null) ??
      (isGridLabel ? groupByMember(cell, classifier) : null);
    if (groups) return { cell, groups };
  }
  return null;
}

/** Distributes the lines of `cell` over the rows of `key` by their height. */
function splitCell(cell: Cell, key: RowKey): Cell[] {
  const rowTops = key.groups.map(
    (lines) => sumBy(lines, (line) => getRelativeTop(line, key.cell)) / lines.length,
  );
  const placements = cell.lines.map((line) => {
    const distances = rowTops.map((top) => Math.abs(top - getRelativeTop(line, cell)));
    const [offset, distance] = maxBy(distances.entries(), ([, value]) => -value) ?? [0, 0];
    return { line, offset, isLevel: line.region && distance < MAX_LEVEL_OFFSET / rowTops.length };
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
    const key = findRowKey(row, readLabels, classifier);
    const offset = addedRowCount;
    const parts = key ? sortCells(row.flatMap((cell) => splitCell(cell, key))) : row;
    addedRowCount += (key?.groups.length ?? 1) - 1;
    return offset === 0
      ? parts
      : parts.map((cell) => ({ ...cell, row: cell.row + offset, rowEnd: cell.rowEnd + offset }));
  });
}
