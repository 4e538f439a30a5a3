import { groupBy } from "@rotapin/core/collections";
import { countDistinct, countWhere, getShare, listGroups, maxBy, memoize } from "../collections";
import { type Classifier, isMemberName, isTimed } from "../fragments";
import type { Cell } from "../grid";
import type { Block } from "../layout/block";
import type { Entry } from "./draft";
import { readNameFields } from "./name-fields";
import { isPersonalSchedule, removeSignature } from "./personal-schedule";
import { isShiftContent } from "./shift-details";
import type { TitleName } from "./title-name";

/** Groups names by position: between days, the column of a list, and the line relative to the cell's time. */
function groupByPosition(names: Entry[], block: Block, classifier: Classifier): Entry[][] {
  return listGroups(names, ({ cell, line, day }) => {
    if (!day.label) return "heading";
    const ranges =
      cell.lines.length <= 6
        ? classifier.readCell(cell).filter(({ kind }) => kind === "range")
        : [];
    const [range] = ranges;
    const lineOffset =
      range && ranges.length === 1 ? cell.lines.indexOf(line) - cell.lines.indexOf(range.line) : 0;
    return `${block.isTransposed && ranges.length === 0 ? cell.row : ""}:${lineOffset}`;
  });
}

/** Selects the names that are people, as opposed to places and roles that resemble names. */
function selectPeople(names: Entry[], block: Block, classifier: Classifier): Entry[] {
  const isInBand = ({ heading }: Entry) => heading.bands.length > 0;
  const fieldNames = names.filter(({ heading }) => heading.field === "name");
  const hasMembersElsewhere = countWhere(names, isMemberName) > 2 * fieldNames.length;
  if (
    fieldNames.length > 0 &&
    !hasMembersElsewhere &&
    (fieldNames.some(isMemberName) || !names.some(isMemberName))
  ) {
    return [...fieldNames, ...names.filter(isInBand)];
  }
  const groups = groupByPosition(names, block, classifier);
  const memberColumnCount = countDistinct(names.filter(isMemberName), ({ cell }) => cell.row);
  // With members in several columns, the columns are stations, and any of them can hold people.
  if (
    block.isTransposed &&
    memberColumnCount > 2 &&
    countDistinct(groups, ([name]) => name?.cell.row) === groups.length
  )
    return names;
  const countNames = (group: Entry[]) => countDistinct(group, ({ text }) => text);
  const getFullNameShare = (group: Entry[]) => getShare(group, ({ text }) => text.includes(" "));
  const memberGroups = groups.filter((group) => group.some(isMemberName));
  const best = maxBy(groups, (group) => countNames(group) * (1 + getFullNameShare(group))) ?? [];
  const known = memberGroups.length > 0 ? memberGroups.flat() : best;
  const knownTexts = new Set(known.map(({ text }) => text));

  // Further groups hold people if they repeat known names, or are columns of the same kind.
  const isHeaderless = block.isTransposed && block.labelCells.length === 0;
  const holdsPeople = (group: Entry[]) =>
    group.some(isMemberName) ||
    getShare(group, ({ text }) => knownTexts.has(text)) > (memberGroups.length > 0 ? 0.5 : 0) ||
    (Boolean(group[0]?.heading.role && known[0]?.heading.role) &&
      block.isTransposed &&
      group[0]?.cell.row !== known[0]?.cell.row) ||
    (isHeaderless &&
      getFullNameShare(group) === 1 &&
      group.every(({ text, cell }) => text === cell.text) &&
      countNames(group) >= Math.min(group.length / 2, 0.75 * countNames(best)));
  return groups.flatMap((group) => (holdsPeople(group) ? group : group.filter(isInBand)));
}

/** Returns `entries` with the kind "name" only on people, for a block that has names in its cells. */
export function markPeople(
  blockEntries: Entry[],
  block: Block,
  titleName: TitleName | null,
  classifier: Classifier,
): Entry[] {
  const entries = readNameFields(blockEntries, block, classifier);
  const timedRows = new Set(entries.filter(isTimed).map(({ cell }) => cell.row));
  const isAmongTimes = ({ heading, cell }: Entry) =>
    /start|end|hours/.test(heading.field ?? "") && timedRows.has(cell.row);
  const names = removeSignature(entries, block, titleName).filter(
    (entry) =>
      entry.kind === "name" && isShiftContent(entry) && (entry.isMember || !isAmongTimes(entry)),
  );
  const linesWithNames = groupBy(names, ({ line }) => line);
  const isPath = memoize((cell: Cell) => {
    const parts = classifier.readCell(cell).filter(({ line }) => /\S\/.+\/\S/.test(line.text));
    return parts.some(
      ({ kind, text }) => kind === "role" || (kind === "text" && /^\d+$/.test(text)),
    );
  });
  const capitalizedCells = new Set(
    names.filter(({ text }) => /^\p{Lu}/u.test(text)).map(({ cell }) => cell),
  );
  const isRemark = ({ text, cell, line }: Entry) =>
    /^\p{Ll}+$/u.test(text) &&
    capitalizedCells.has(cell) &&
    /^\d/.test(line.text) &&
    countWhere(classifier.readCell(cell), isTimed) === 1;
  // In "Anna (Patio)", the text in brackets describes the person before it.
  // So do a lower-case word after the time and a path such as "Store 12/Grocery/Cashier".
  const isAnnotation = (entry: Entry) =>
    !isMemberName(entry) &&
    ((linesWithNames.get(entry.line)?.length !== 1 && entry.line.text.includes(`(${entry.text}`)) ||
      isRemark(entry) ||
      (entry.line.text.includes("/") && isPath(entry.cell)));
  const people = new Set(
    isPersonalSchedule(entries, names, block, titleName, classifier)
      ? []
      : selectPeople(
          names.filter((entry) => !isAnnotation(entry)),
          block,
          classifier,
        ),
  );
  return entries.map((entry) =>
    entry.kind === "name" && !people.has(entry) ? { ...entry, kind: "role" } : entry,
  );
}
