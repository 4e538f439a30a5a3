import { countDistinct } from "../collections";
import type { Classifier } from "../fragments";
import { type Cell, replaceText } from "../grid";
import type { Block } from "../layout/block";

/** Splits "Anna Start" and "Anna End" into one name and two field labels. */
function splitNamedFields(cells: Cell[], classifier: Classifier): Cell[] {
  const parts = cells.flatMap((cell) => {
    const [, name = "", fieldWord = ""] = /^(.{2,40}?)[ _(-]+(\p{L}+)\)?$/u.exec(cell.text) ?? [];
    const field = classifier.findField(fieldWord);
    return (field === "start" || field === "end") && classifier.tokenize(name)[0]?.kind === "name"
      ? { cell, name, fieldWord, field }
      : [];
  });
  const starts = parts.filter(({ field }) => field === "start");
  if (countDistinct(starts, ({ name }) => name) < 2 || starts.length * 2 !== parts.length)
    return cells;
  const splitCells = new Set(parts.map(({ cell }) => cell));
  return [
    ...cells.filter((cell) => !splitCells.has(cell)),
    ...starts.map(({ cell, name }) => replaceText(cell, name)),
    ...parts.map(({ cell, fieldWord }) =>
      replaceText({ ...cell, column: cell.columnEnd, columnEnd: cell.columnEnd + 1 }, fieldWord),
    ),
  ].sort((first, second) => first.column - second.column || first.row - second.row);
}

/** Joins the labels under "Start" and "End" headings into one time band. */
function joinBandTimes({ labelCells, cornerCells }: Block, classifier: Classifier): Cell[] {
  const [startColumn, endColumn] = ["start", "end"].map(
    (field) => cornerCells.find(({ text }) => classifier.findField(text) === field)?.column,
  );
  if (startColumn === undefined) return labelCells;
  const endsByRow = new Map(
    labelCells.filter(({ column }) => column === endColumn).map((cell) => [cell.row, cell]),
  );
  return labelCells
    .filter(({ column }) => column !== endColumn)
    .map((cell) => {
      const end = cell.column === startColumn && endsByRow.get(cell.row);
      return end
        ? replaceText({ ...cell, lines: [...cell.lines, ...end.lines] }, `${cell.text}-${end.text}`)
        : cell;
    });
}

/** Rewrites the block's labels so that each cell holds one name, one field or one band. */
export function normalizeLabels(block: Block, classifier: Classifier): Cell[] {
  return splitNamedFields(joinBandTimes(block, classifier), classifier);
}
