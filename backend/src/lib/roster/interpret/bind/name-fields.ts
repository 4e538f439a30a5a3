import { groupBy } from "@rotapin/core/collections";
import { splitWords } from "@rotapin/core/names/normalize";
import { countDistinct, getShare, listGroups } from "../collections";
import { type Classifier, isMemberName } from "../fragments";
import { type Cell, replaceText } from "../grid";
import { type Block, getPageColumn, getPageRow } from "../layout/block";
import type { Entry } from "./draft";
import { readPersonName } from "./person-name";

const isNameField = ({ heading, kind }: Entry) =>
  heading.field === "name" && kind !== "struckOut" && kind !== "unassigned";
const removeNumber = (cell?: Cell) => cell?.text.replace(/\d|\b\p{Lu}$/gu, "").trim();

/**
 * Ignores the "Name" columns that hold no people: ids beside names, and a column such as "Site
 * name" that stands apart from the first and has a different heading.
 */
function ignoreOtherNameFields(entries: Entry[], block: Block): Entry[] {
  const columns = groupBy(entries.filter(isNameField), ({ cell }) => getPageColumn(block, cell));
  if (!block.isTransposed || columns.size < 2) return entries;
  const nameColumns = [...columns].filter(
    ([, column]) =>
      column.some(isMemberName) || getShare(column, ({ cell }) => /[\d@]/.test(cell.text)) < 0.9,
  );
  const [main] = nameColumns.filter(([, column]) => column.some(isMemberName)).concat(nameColumns);
  if (!main) return entries;
  const [mainIndex, [mainEntry]] = main;
  const kept = new Set(
    nameColumns
      .filter(
        ([index, column]) =>
          Math.abs(index - mainIndex) <= 2 ||
          column.some(isMemberName) ||
          removeNumber(column[0].heading.title?.cell) ===
            removeNumber(mainEntry.heading.title?.cell),
      )
      .flatMap(([, column]) => column),
  );
  return entries.map((entry) =>
    isNameField(entry) && !kept.has(entry)
      ? { ...entry, heading: { ...entry.heading, field: "ignored" } }
      : entry,
  );
}

/** "Staff 1" and "Staff 2" are two people, whereas "First name" and "Last name" are one. */
function hasPersonInEachColumn(entries: Entry[], block: Block): boolean {
  const titles = [
    ...new Set(entries.filter(isNameField).map(({ heading }) => heading.title?.cell)),
  ];
  const times = entries.filter(({ kind, heading }) => kind === "range" && heading.field === "time");
  const hasTimeForEach =
    block.isTransposed && countDistinct(times, ({ cell }) => cell.row) === titles.length;
  return hasTimeForEach || countDistinct(titles, removeNumber) < titles.length;
}

function listsSeveralPeople(cell: Cell, isSurnameFirst: boolean, classifier: Classifier): boolean {
  const names = classifier.readCell(cell).filter(({ kind }) => kind === "name");
  if (names.length < 2) return false;
  const exactNames = names.filter(({ text }) => classifier.findMembers(text).isExact);
  if (exactNames.length === names.length || exactNames.some(({ text }) => text.includes(" ")))
    return true;
  const memberCount = countDistinct(names.filter(isMemberName), ({ text }) =>
    classifier.findMembers(text).memberIds.join(),
  );
  return (
    !isSurnameFirst &&
    (/[,;&/+]/.test(cell.text) || (memberCount > 1 && !classifier.isMember(cell.text)))
  );
}

/** Joins a first name and a surname. Ids, e-mail addresses and repeats of the name are skipped. */
function mergeNameCells(firstCell: Cell, cells: Cell[], classifier: Classifier): Cell {
  const [first = "", second = ""] = cells
    .map(({ text }) => text)
    .filter((text) => !/[\d@]/.test(text));
  const isRepeat = splitWords(second).some((word) => splitWords(first).includes(word));
  const joined = replaceText(firstCell, isRepeat ? first : `${first} ${second}`.trim());
  const candidates = cells.length > 1 && first ? [joined, ...cells] : cells;
  return (
    candidates.find(({ text }) => classifier.findMembers(text).isExact) ??
    candidates[0] ??
    firstCell
  );
}

/** Replaces the entries under "Name" headings with one name for each record. */
export function readNameFields(
  blockEntries: Entry[],
  block: Block,
  classifier: Classifier,
): Entry[] {
  const entries = ignoreOtherNameFields(blockEntries, block);
  const isCellRecord = hasPersonInEachColumn(entries, block);
  const records = listGroups(entries.filter(isNameField), ({ day }) => day).flatMap((group) =>
    listGroups(group, ({ cell }) => (isCellRecord ? cell : getPageRow(block, cell))),
  );
  // One comma in nearly every cell means "Surname, First"; otherwise commas separate people.
  const isSurnameFirst =
    getShare(records, ([first]) => /^[^, ]+(?: \S+)?, ?[^,]+$/.test(first?.cell.text ?? "")) > 0.8;

  const replacements = new Map<Entry, Entry[]>();
  for (const record of records) {
    const [first] = record;
    const cells = [...new Set(record.map(({ cell }) => cell))];
    if (!first || record.some((entry) => entry.kind === "range" && !entry.isCode)) continue;
    if (cells.length === 1 && listsSeveralPeople(first.cell, isSurnameFirst, classifier)) continue;

    const cell = mergeNameCells(first.cell, cells, classifier);
    const isBlankOrFooter =
      first.kind === "dayOff" ||
      /\d:\d\d/.test(cell.text) ||
      classifier.findField(cell.text) === "hours";
    const text = readPersonName(cell, classifier)?.text ?? (isBlankOrFooter ? "" : cell.text);
    for (const entry of record) replacements.set(entry, []);
    if (!text) continue;
    replacements.set(first, [
      { ...first, kind: "name", text, isMember: classifier.isMember(text) },
    ]);
  }
  return entries.flatMap((entry) => replacements.get(entry) ?? entry);
}
