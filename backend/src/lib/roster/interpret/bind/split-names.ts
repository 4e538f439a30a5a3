import { countDistinct, countWhere, getShare } from "../collections";
import type { Classifier, Fragment } from "../fragments";
import { type Cell, isRecognized, listRows, replaceText, sortCells } from "../grid";
import type { Block } from "../layout/block";
import { readPersonName } from "./person-name";

const MIN_UNKNOWN_NAME_COUNT = 4;

const joinCells = (first: Cell, second: Cell): Cell =>
  replaceText(
    { ...first, rowEnd: Math.max(first.rowEnd, second.rowEnd), columnEnd: second.columnEnd },
    `${first.text} ${second.text}`.replace("- ", "-"),
  );

function isOneWordName(cell: Cell, classifier: Classifier): boolean {
  return /^\p{Lu}[\p{L}'’-]+$/u.test(cell.text) && classifier.readCell(cell)[0]?.kind === "name";
}

/** Joins the names in `cells` with the first names or surnames in a neighboring column. */
export function joinNameColumns(cells: Cell[], block: Block, classifier: Classifier): Cell[] {
  const column = cells[0]?.column ?? 0;
  const countExact = (candidates: Cell[]) =>
    countWhere(candidates, ({ text }) => classifier.findMembers(text).isExact);
  const hasNameHeading = ([cell]: Cell[]) =>
    block.cornerCells.some(
      (heading) => heading.column === cell?.column && classifier.findField(heading.text) === "name",
    );
  const hasOneWordNames = (parts: Cell[]) =>
    getShare(parts, (cell) => isOneWordName(cell, classifier)) > 0.7;
  // Job titles repeat, whereas first names and surnames rarely do.
  const hasUnknownNames = (parts: Cell[]) =>
    countDistinct(parts, ({ text }) => text) >=
      Math.max(MIN_UNKNOWN_NAME_COUNT, 0.9 * cells.length) &&
    !parts.some(({ text }) => classifier.isMember(text));

  for (const otherColumn of [column + 1, column - 1]) {
    const others = block.labelCells.filter((cell) => cell.column === otherColumn);
    const othersByRow = new Map(others.map((cell) => [cell.row, cell]));
    const joined = cells.map((cell) => {
      const other = othersByRow.get(cell.row);
      if (!other) return cell;
      return otherColumn > column ? joinCells(cell, other) : joinCells(other, cell);
    });
    const parts = [cells, others];
    const areNameParts =
      parts.every(hasOneWordNames) && (parts.every(hasNameHeading) || parts.every(hasUnknownNames));
    if (countExact(joined) > countExact(cells) || areNameParts) return joined;
  }
  // A name can also lie wholly in the neighboring column.
  const rows = new Set(cells.flatMap(listRows));
  const strayNames = block.labelCells.filter(
    (cell) =>
      Math.abs(cell.column - column) === 1 &&
      !rows.has(cell.row) &&
      cell.lines.some(isRecognized) &&
      classifier.isMember(cell.text),
  );
  return sortCells([...cells, ...strayNames]);
}

/** The rows labeled "End" directly under a row labeled "Start". */
function listEndRows({ labelCells }: Block, classifier: Classifier): Set<number> {
  const listFieldRows = (field: string) =>
    labelCells.filter(({ text }) => classifier.findField(text) === field).map(({ row }) => row);
  const startRows = new Set(listFieldRows("start"));
  return new Set(listFieldRows("end").filter((row) => startRows.has(row - 1)));
}

/** Joins each name in `cells` that wraps onto the next row. */
export function joinWrappedNames(
  cells: Cell[],
  block: Block,
  body: Fragment[],
  classifier: Classifier,
): Cell[] {
  const endRows = listEndRows(block, classifier);
  const bodyRows = new Set(body.map(({ cell }) => cell.row));
  const printsFullNames = getShare(cells, ({ text }) => text.includes(" ")) >= 0.5;
  const isUnknownWord = (cell: Cell) =>
    isOneWordName(cell, classifier) && !classifier.isMember(cell.text);
  const isWrapped = (upper: Cell, lower: Cell) => {
    const halves = [upper, lower];
    if (lower.row - upper.rowEnd > 1 || !halves.every(({ text }) => /\p{L}/u.test(text)))
      return false;
    const [upperIds = [], lowerIds = []] = halves.map(
      ({ text }) => classifier.findMembers(text).memberIds,
    );
    const areTwoMembers =
      upperIds.length > 0 && lowerIds.length > 0 && !upperIds.some((id) => lowerIds.includes(id));
    return (
      (/\p{L}[,-]$|^\p{Lu}\.$/u.test(upper.text) && !areTwoMembers) ||
      classifier.findMembers(joinCells(upper, lower).text).isExact ||
      (endRows.has(lower.row) &&
        lower.text !== upper.text &&
        readPersonName(lower, classifier) !== null) ||
      (printsFullNames && halves.every(isUnknownWord) && !bodyRows.has(lower.row))
    );
  };
  const joined: Cell[] = [];
  for (const cell of cells) {
    const upper = joined.at(-1);
    if (upper && isWrapped(upper, cell)) joined[joined.length - 1] = joinCells(upper, cell);
    else joined.push(cell);
  }
  return joined;
}
