import { groupBy } from "@rotapin/core/collections";
import { countDistinct, countWhere, getShare, maxBy } from "../collections";
import { type Classifier, type Fragment, isMemberName } from "../fragments";
import { type Cell, isRecognized, replaceText } from "../grid";
import type { Block } from "../layout/block";
import type { NameLabel } from "./draft";
import { readPersonName } from "./person-name";
import { removeSubLabels } from "./sub-labels";

const joinCells = (first: Cell, second: Cell): Cell =>
  replaceText(
    { ...first, rowEnd: Math.max(first.rowEnd, second.rowEnd), columnEnd: second.columnEnd },
    `${first.text} ${second.text}`.replace("- ", "-"),
  );

/** Joins first names and surnames that are in neighboring columns. */
function joinNameColumns(
  cells: Cell[],
  columns: Map<number, Cell[]>,
  hasNameHeading: (column: number) => boolean,
  classifier: Classifier,
): Cell[] {
  const column = cells[0]?.column ?? 0;
  const countExact = (candidates: Cell[]) =>
    countWhere(candidates, ({ text }) => classifier.findMembers(text).isExact);
  for (const otherColumn of [column + 1, column - 1]) {
    const others = new Map(columns.get(otherColumn)?.map((cell) => [cell.row, cell]));
    const joined = cells.map((cell) => {
      const other = others.get(cell.row);
      if (!other) return cell;
      return otherColumn > column ? joinCells(cell, other) : joinCells(other, cell);
    });
    const hasHeadings =
      hasNameHeading(column) &&
      hasNameHeading(otherColumn) &&
      getShare(joined, ({ text }) => /^\p{L}+ \p{L}+$/u.test(text)) > 0.5;
    if (countExact(joined) > countExact(cells) || hasHeadings) return joined;
  }
  return cells;
}

/** Joins a name that wraps onto the next row. A row of end times never starts a person. */
function joinWrappedNames(cells: Cell[], endRows: Set<number>, classifier: Classifier): Cell[] {
  const joined: Cell[] = [];
  for (const cell of cells) {
    const previous = joined.at(-1);
    const candidate =
      previous && cell.row - previous.rowEnd <= 1 ? joinCells(previous, cell) : null;
    const isWrapped =
      candidate &&
      ((endRows.has(cell.row) &&
        cell.text !== previous?.text &&
        readPersonName(cell, classifier)) ||
        /\p{L}[,-]$|^\p{Lu}\.$/u.test(previous?.text ?? "") ||
        (/\p{L}/u.test(cell.text) &&
          /\p{L}/u.test(previous?.text ?? "") &&
          classifier.findMembers(candidate.text).isExact));
    if (isWrapped) joined[joined.length - 1] = candidate;
    else joined.push(cell);
  }
  return joined;
}

/** Decides between people in the row labels and people in the cells, with stations as labels. */
function arePeople(
  labels: NameLabel[],
  hasNameHeading: boolean,
  block: Block,
  body: Fragment[],
  classifier: Classifier,
): boolean {
  const namesByRow = groupBy(
    body.filter(({ kind }) => kind === "name"),
    ({ cell }) => cell.row,
  );
  const hasNameColumn =
    block.isTransposed &&
    block.labelCells.some(
      ({ text, row }) =>
        (namesByRow.get(row)?.length ?? 0) >= block.days.length / 2 &&
        classifier.findField(text) === "name" &&
        !/\d/.test(text),
    );
  if (hasNameColumn) return false;
  const names = labels.flatMap(({ person }) => person?.text ?? []);
  const memberCount = countDistinct(names.filter(classifier.isMember), (name) => name);
  const bodyMemberCount = countDistinct(body.filter(isMemberName), ({ text }) => text);
  if (names.length < (block.isTransposed ? 2 : 1) || bodyMemberCount > Math.max(memberCount, 1))
    return false;
  if (memberCount > (block.isTransposed ? 1 : 0) || hasNameHeading) return true;
  if (
    block.isTransposed &&
    labels.every(({ text, lines }) => /^\P{Lu}/u.test(text) && lines.some(isRecognized))
  )
    return false;

  const isListHeader =
    block.isTransposed &&
    labels.some(
      ({ text, person }) => !person && /name|start|time/.test(classifier.findField(text) ?? ""),
    );
  const bandShare = getShare(block.labelCells, (cell) =>
    classifier.readCell(cell).some(({ kind }) => kind === "range"),
  );
  const bodyNames = body.filter(({ kind }) => kind === "name");
  const rangeRows = new Set(
    body.filter(({ kind }) => kind === "range").map(({ cell }) => cell.row),
  );
  if (isListHeader)
    return countWhere(labels, ({ person, row }) => person && rangeRows.has(row)) > 1;
  const hasFullNames =
    names.length >= 0.7 * labels.length &&
    getShare(names, (name) => /^\p{Lu}\S+ \p{Lu}\p{L}/u.test(name)) > 0.8;
  if (bodyNames.length < body.length / 4 || (hasFullNames && bandShare === 0)) return true;
  // Without a known name to decide, the side with more different names has the people.
  return (
    bandShare < 0.25 &&
    names.length >= labels.length / 2 &&
    countDistinct(bodyNames, ({ text }) => text) <= 1.5 * names.length
  );
}

/** The cells after the last day that are in a column with a member or with a "Name" heading. */
function listTrailingNames({ trailingCells, cornerCells }: Block, classifier: Classifier): Cell[] {
  const nameCell =
    cornerCells.findLast(({ text }) => classifier.findField(text) === "name") ??
    trailingCells.find(({ text }) => classifier.isMember(text));
  return trailingCells.filter(({ column }) => column === nameCell?.column);
}

/** Finds the label column that names the person of each row; null if rows are not people. */
export function findNameLabels(
  block: Block,
  body: Fragment[],
  classifier: Classifier,
): NameLabel[] | null {
  const firstBodyRow = body.reduce((first, { cell }) => Math.min(first, cell.row), Infinity);
  const leadingCells = block.labelCells.filter(
    ({ rowEnd }) => !block.isTransposed || rowEnd > firstBodyRow,
  );
  // The names can also stand after the last day.
  const hasLeadingNames = leadingCells.some((cell) => readPersonName(cell, classifier));
  const columns = groupBy(
    hasLeadingNames ? leadingCells : [...leadingCells, ...listTrailingNames(block, classifier)],
    ({ column }) => column,
  );
  const nameColumns = new Set(
    block.cornerCells
      .filter(({ text }) => classifier.findField(text) === "name")
      .map(({ column }) => column),
  );
  const hasNameHeading = (column: number) => nameColumns.has(column);

  const scoreColumn = ([column, cells]: [number, Cell[]]) => {
    const names = [
      ...new Set(cells.flatMap((cell) => readPersonName(cell, classifier)?.text ?? [])),
    ];
    const exactCount = countWhere(names, (name) => classifier.findMembers(name).isExact);
    return (
      (names.length + 3 * countWhere(names, classifier.isMember) + exactCount) *
      (hasNameHeading(column) ? 2 : 1)
    );
  };
  const [column, cells] = maxBy(columns, scoreColumn) ?? [0, []];
  const listFieldRows = (field: string) =>
    leadingCells.filter(({ text }) => classifier.findField(text) === field).map(({ row }) => row);
  const startRows = new Set(listFieldRows("start"));
  const endRows = new Set(listFieldRows("end").filter((row) => startRows.has(row - 1)));
  const labels = joinWrappedNames(
    joinNameColumns(cells, columns, hasNameHeading, classifier),
    endRows,
    classifier,
  ).map((cell) => ({
    ...cell,
    person: readPersonName(cell, classifier),
  }));
  return arePeople(labels, hasNameHeading(column), block, body, classifier)
    ? removeSubLabels(labels, body, classifier)
    : null;
}
