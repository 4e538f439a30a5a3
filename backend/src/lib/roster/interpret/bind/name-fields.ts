import { splitWords } from "@rotapin/core/names/normalize";
import { countDistinct, getShare, listGroups } from "../collections";
import { type Classifier, isMemberName } from "../fragments";
import { type Cell, replaceText } from "../grid";
import { type Block, getPageRow } from "../layout/block";
import type { Entry } from "./draft";
import { readPersonName } from "./person-name";

const isNameField = ({ heading, kind }: Entry) =>
  heading.field === "name" && kind !== "struckOut" && kind !== "unassigned";

/** "Staff 1" and "Staff 2" are two people, whereas "First name" and "Last name" are one. */
function hasPersonInEachColumn(entries: Entry[], block: Block): boolean {
  const titles = [
    ...new Set(entries.filter(isNameField).map(({ heading }) => heading.title?.cell)),
  ];
  const times = entries.filter(({ kind, heading }) => kind === "range" && heading.field === "time");
  const hasTimeForEach =
    block.isTransposed && countDistinct(times, ({ cell }) => cell.row) === titles.length;
  const removeNumber = (cell?: Cell) => cell?.text.replace(/\d|\b\p{Lu}$/gu, "").trim();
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
export function readNameFields(entries: Entry[], block: Block, classifier: Classifier): Entry[] {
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
