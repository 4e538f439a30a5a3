import { groupBy, sumBy } from "@rotapin/core/collections";
import { splitWords } from "@rotapin/core/names/normalize";
import { DAY_OFF } from "../../grammar/vocabulary";
import { countDistinct, countWhere, listGroups, memoize } from "../collections";
import { type Cell, listRows } from "../grid";
import { getLookalikeKey } from "../lexicon";
import { LEGEND_TITLE_PATTERN } from "./definitions";
import type { TableEntry } from "./table-entries";

// A person's row can have the form of a legend entry. These checks tell them apart.

const MAX_ROW_STEP = 2;
const MIN_GRID_COLUMNS = 3;

const hasTime = ({ text }: Cell) => /\d.{0,4}-.?\d|\d[:.h]\d\d/.test(text.slice(0, 60));
const isExplicit = ({ definitions }: TableEntry) =>
  definitions.some(({ form }) => form === "explicit");
const isTimed = ({ definitions }: TableEntry) =>
  definitions.some(({ ranges }) => ranges.length > 0);

/** Groups the entries that lie one below another. */
function listStacks(entries: TableEntry[]): TableEntry[][] {
  return listGroups(entries, ({ anchor }) => anchor.column).flatMap((column) => {
    let stackIndex = 0;
    let previousEnd = 0;
    return listGroups(column, ({ anchor }) => {
      if (anchor.row - previousEnd >= MAX_ROW_STEP) stackIndex += 1;
      previousEnd = anchor.rowEnd;
      return stackIndex;
    });
  });
}

/**
 * The stacks of one table that are not part of its grid; those side by side are joined. A stack in
 * the grid's rows or in its columns of times must have several distinct codes, and none is in both.
 */
export function listStacksOutsideGrid(entries: TableEntry[], cells: Cell[]): TableEntry[][] {
  if (entries.length === 0) return [];
  const entryCells = new Set(entries.flatMap((entry) => entry.cells));
  const gridCells = cells.filter(
    (cell) =>
      !entryCells.has(cell) &&
      !LEGEND_TITLE_PATTERN.test(cell.text) &&
      !/^\d+$|=|:$/.test(cell.text),
  );
  const firstColumns = new Map(
    gridCells.toReversed().flatMap((cell) => listRows(cell).map((row) => [row, cell.column])),
  );
  const gridEnds = new Set(gridCells.map(({ row, columnEnd }) => `${row}:${columnEnd}`));
  const shiftColumns = new Set(gridCells.filter(hasTime).map(({ column }) => column));
  const hasEqualsSign = (entry: TableEntry) => entry.cells.some(({ text }) => text.includes("="));
  const isBesideGrid = (entry: TableEntry) =>
    (firstColumns.get(entry.anchor.row) ?? Infinity) < entry.anchor.column && !hasEqualsSign(entry);

  // Entries are in reading order, so a cell that continues the grid passes that on to the next.
  const separateEntries = entries.filter((entry) => {
    const { row, column, columnEnd } = entry.anchor;
    if (hasEqualsSign(entry) || !gridEnds.has(`${row}:${column}`)) return true;
    gridEnds.add(`${row}:${columnEnd}`);
    shiftColumns.add(column);
    return false;
  });
  const isInShiftColumn = ({ column }: Cell) => shiftColumns.has(column);
  const stacks = listStacks(separateEntries).map((stack) => {
    const hasSeveralCodes =
      countWhere(stack, isTimed) > 1 &&
      countDistinct(stack, ({ anchor }) => anchor.text) === stack.length;
    return stack.filter((entry) =>
      isBesideGrid(entry)
        ? hasSeveralCodes && !entry.cells.some(isInShiftColumn)
        : hasSeveralCodes ||
          isExplicit(entry) ||
          entry.cells.length === 1 ||
          !isInShiftColumn(entry.anchor),
    );
  });
  return listGroups(stacks, ([first]) => first?.anchor.row).map((group) => group.flat());
}

/** True if `uses` fill a grid as codes do. Day and row numbers do not repeat side by side. */
function fillsGrid(uses: Cell[]): boolean {
  const positions = new Set(uses.map(({ row, column }) => `${row}:${column}`));
  return (
    countDistinct(uses, ({ column }) => column) >= MIN_GRID_COLUMNS &&
    countDistinct(uses, ({ row }) => row) > 1 &&
    uses.some(({ row, columnEnd }) => positions.has(`${row}:${columnEnd}`))
  );
}

/** Keeps the explicit entries, and the stacks whose codes the other cells of `tables` use. */
export function selectUsedEntries(stacks: TableEntry[][], tables: Cell[][]): TableEntry[] {
  if (stacks.every((stack) => stack.length === 0)) return [];
  const entryCells = new Set(stacks.flat().flatMap(({ cells }) => cells));
  const getKey = memoize(getLookalikeKey);
  const usesByKey = groupBy(
    tables.flat().filter((cell) => !entryCells.has(cell)),
    ({ text, lines }) => getKey(/\d-|-\s?\d/.test(text) ? text : (lines[0]?.text ?? "")),
  );
  const measureUses = memoize((code: string) => {
    const uses = DAY_OFF.equals(splitWords(code)) ? [] : (usesByKey.get(getKey(code)) ?? []);
    return { uses, usesByColumn: groupBy(uses, ({ column }) => column), isInGrid: fillsGrid(uses) };
  });
  const countEntryUses = ({ definitions, codeCells }: TableEntry) =>
    sumBy(definitions, ({ code, form }) => {
      const codeCell = codeCells.findLast(({ text }) => text.includes(code));
      if (!codeCell) return 0;
      const { uses, usesByColumn, isInGrid } = measureUses(code);
      if (isInGrid) return uses.length;
      // Numbers and initials also occur as days and weekdays, and names repeat in their own column.
      if (form === "implied" || !/\p{L}/u.test(code)) return 0;
      return uses.length - (usesByColumn.get(codeCell.column)?.length ?? 0);
    });
  const hasLetters = ({ anchor }: TableEntry) => /\p{L}/u.test(anchor.text);

  return stacks.flatMap((stack) => {
    const isLegend =
      countWhere(stack, countEntryUses) >= (stack.length > 2 ? 2 : 1) &&
      stack.length > 1 &&
      sumBy(stack, countEntryUses) >= stack.length &&
      countDistinct(stack, ({ anchor }) => anchor.text) > 0.8 * stack.length;
    if (isLegend) return stack;
    return stack.filter(
      (entry) => isExplicit(entry) || (hasLetters(entry) && countEntryUses(entry) > 0),
    );
  });
}
