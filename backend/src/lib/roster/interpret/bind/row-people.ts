import { groupBy } from "@rotapin/core/collections";
import { countDistinct, countWhere, getShare, maxBy } from "../collections";
import { type Classifier, type Fragment, isMemberName, isName, isRange } from "../fragments";
import { type Cell, getConfidence, isRecognized, listRows } from "../grid";
import type { Block } from "../layout/block";
import type { NameLabel } from "./draft";
import { readPersonName } from "./person-name";
import { joinNameColumns, joinWrappedNames } from "./split-names";
import { removeSubLabels } from "./sub-labels";

const STAFF_ID_PATTERN = /^\p{L}{0,3}[ _#-]?\d{1,8}$/u;

const listNames = (labels: NameLabel[]) => labels.flatMap(({ person }) => person?.text ?? []);

/** True for a list that has names under a heading such as "Employee". */
function hasNameField(block: Block, body: Fragment[], classifier: Classifier): boolean {
  const namesByRow = groupBy(body.filter(isName), ({ cell }) => cell.row);
  return block.labelCells.some(
    ({ text, row }) =>
      (namesByRow.get(row)?.length ?? 0) >= block.days.length / 2 &&
      classifier.findField(text) === "name" &&
      !/\d/.test(text),
  );
}

/** Decides from their form alone whether labels are people, and not stations or a list's headings. */
function resemblePeople(
  labels: NameLabel[],
  block: Block,
  body: Fragment[],
  classifier: Classifier,
): boolean {
  const isIllegible = ({ text, lines }: Cell) => /^\P{Lu}/u.test(text) && lines.some(isRecognized);
  const isField = ({ text, person }: NameLabel) =>
    !person && /name|start|time/.test(classifier.findField(text) ?? "");
  if (block.isTransposed && labels.every(isIllegible)) return false;
  if (block.isTransposed && labels.some(isField)) {
    const rangeRows = new Set(body.filter(isRange).map(({ cell }) => cell.row));
    return countWhere(labels, ({ person, row }) => person && rangeRows.has(row)) > 1;
  }
  const [names, bodyNames] = [listNames(labels), body.filter(isName)];
  const bandShare = getShare(block.labelCells, (cell) => classifier.readCell(cell).some(isRange));
  const hasFullNames =
    names.length >= 0.7 * labels.length &&
    getShare(names, (name) => /^\p{Lu}\S+ \p{Lu}\p{L}/u.test(name)) > 0.8;
  if (bodyNames.length < body.length / 4 || (hasFullNames && bandShare === 0)) return true;
  // The side with more different names has the people.
  return (
    bandShare < 0.25 &&
    names.length >= labels.length / 2 &&
    countDistinct(bodyNames, ({ text }) => text) <= 1.5 * names.length
  );
}

/** Decides between people in the row labels and people in the cells. */
function arePeople(
  labels: NameLabel[],
  hasNameHeading: boolean,
  block: Block,
  body: Fragment[],
  classifier: Classifier,
): boolean {
  const minCount = block.isTransposed ? 2 : 1;
  if (listNames(labels).length < minCount) return false;
  if (block.isTransposed && hasNameField(block, body, classifier)) return false;
  const members = labels.filter(({ person }) => classifier.isMember(person?.text ?? ""));
  const memberCount = new Set(listNames(members)).size;
  if (memberCount > 1 && !block.isTransposed) {
    // A row such as "Keyholder" can name members too, but their own rows rarely do.
    const rows = new Set(members.flatMap(listRows));
    const rowBody = body.filter(({ cell }) => rows.has(cell.row));
    // Rows of nothing but numbers count the shifts that other rows give.
    const entryCount = countWhere(
      rowBody,
      ({ kind, text }) => kind === "range" || !/^[\d.,]{1,2}$/.test(text),
    );
    return (
      getShare(rowBody, isMemberName) < 0.25 &&
      countWhere(body, isMemberName) <= Math.max(2 * entryCount, rowBody.length / 2)
    );
  }
  if (countDistinct(body.filter(isMemberName), ({ text }) => text) > Math.max(memberCount, 1))
    return false;
  return (
    memberCount >= minCount || hasNameHeading || resemblePeople(labels, block, body, classifier)
  );
}

/** Reads the person of each cell. In a column without names, distinct ids stand for the people. */
function toNameLabels(
  cells: Cell[],
  hasNameHeading: boolean,
  body: Fragment[],
  classifier: Classifier,
): NameLabel[] {
  const isId = ({ text }: Cell) =>
    STAFF_ID_PATTERN.test(text) &&
    (hasNameHeading || /\p{L}/u.test(text)) &&
    !classifier.findCode(text);
  const idCount = countDistinct(cells.filter(isId), ({ text }) => text);
  const listsIds =
    idCount > Math.max(1, 0.7 * cells.length) &&
    countWhere(body, ({ kind, text }) => kind === "name" && text.length > 2) < body.length / 4;
  return cells.map((cell) => ({
    ...cell,
    person:
      listsIds && isId(cell)
        ? { text: cell.text, confidence: getConfidence(cell.lines) }
        : readPersonName(cell, classifier),
  }));
}

/** The cells after the last day that are in a column with a member or with a "Name" heading. */
function listTrailingNames({ trailingCells, cornerCells }: Block, classifier: Classifier): Cell[] {
  const nameCell =
    cornerCells.findLast(({ text }) => classifier.findField(text) === "name") ??
    trailingCells.find(({ text }) => classifier.isMember(text));
  return trailingCells.filter(({ column }) => column === nameCell?.column);
}

/** Finds the label column that names the person of each row; null if rows are not people. */
export function findNameLabels(block: Block, classifier: Classifier): NameLabel[] | null {
  const body = block.days.flatMap(({ label, cells }) =>
    label ? cells.flatMap(classifier.readCell) : [],
  );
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
  const nameCells = joinWrappedNames(
    joinNameColumns(cells, block, classifier),
    block,
    body,
    classifier,
  );
  const labels = toNameLabels(nameCells, hasNameHeading(column), body, classifier);
  return arePeople(labels, hasNameHeading(column), block, body, classifier)
    ? removeSubLabels(labels, body, classifier)
    : null;
}
