import { groupBy } from "@rotapin/core/collections";
import { splitWords } from "@rotapin/core/names/normalize";
import { ROLE } from "../../grammar/vocabulary";
import { countDistinct, countWhere, getShare, listGroups, maxBy, sumBy } from "../collections";
import { type Classifier, isDefiniteTime, isMemberName } from "../fragments";
import type { Block } from "../layout/block";
import type { Entry } from "./draft";
import { readNameFields } from "./name-fields";
import { isShiftContent } from "./shift-details";

const startsTimedLine = ({ line, text }: Entry) =>
  line.text.startsWith(text) && /\d/.test(line.text.slice(text.length));

/** Groups names by position: the column of a list, and the line relative to the cell's time. */
function groupByPosition(names: Entry[], block: Block, classifier: Classifier): Entry[][] {
  return listGroups(names, ({ cell, line }) => {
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
  if (names.some(isMemberName)) {
    return groups.flatMap((group) => (group.some(isMemberName) ? group : group.filter(isInBand)));
  }
  const best = maxBy(
    groups,
    (group) =>
      countDistinct(group, ({ text }) => text) *
      (1 + getShare(group, ({ text }) => text.includes(" "))),
  );
  const bestTexts = new Set(best?.map(({ text }) => text));
  // One text on every row of a personal schedule is the employer or the place.
  if (bestTexts.size === 1 && names.length > 2 && !names.some(startsTimedLine))
    return names.filter(isInBand);
  return groups.flatMap((group) =>
    group.some(
      ({ text, heading }) => bestTexts.has(text) || (heading.role && best?.[0]?.heading.role),
    )
      ? group
      : group.filter(isInBand),
  );
}

/** True if the text that resembles names is the places, tasks and remarks of one person's shifts. */
function isPersonalSchedule(
  entries: Entry[],
  allNames: Entry[],
  block: Block,
  hasTitleName: boolean,
): boolean {
  const isPerson = (name: Entry) =>
    isMemberName(name) ||
    name.heading.field === "name" ||
    name.heading.bands.length > 0 ||
    (!name.day.label && name.day !== block.days.at(-1));
  if (allNames.some(isPerson)) return false;
  const names = allNames.filter(({ day }) => day.label);
  const times = entries.filter(isDefiniteTime);
  const shiftCount = sumBy(times, ({ kind }) => (kind === "range" ? 1 : 0.5));
  const dayCount = countDistinct(times, ({ day }) => day);
  if (names.every((name) => /^\p{Ll}/u.test(name.text) && !name.line.text.startsWith(name.text)))
    return true;
  if (shiftCount > (hasTitleName ? 2 : 1.3) * dayCount || getShare(names, startsTimedLine) > 0.5)
    return false;
  return (
    countDistinct(names, ({ day }) => day) < 0.8 * dayCount ||
    countWhere(names, ({ text }) => ROLE.occursIn(splitWords(text))) > shiftCount / 2 ||
    (hasTitleName && countDistinct(names, ({ text }) => text) === 1)
  );
}

/** Returns `entries` with the kind "name" only on people, for a block that has names in its cells. */
export function markPeople(
  blockEntries: Entry[],
  block: Block,
  hasTitleName: boolean,
  classifier: Classifier,
): Entry[] {
  const entries = readNameFields(blockEntries, block, classifier);
  const names = entries.filter(
    (entry) =>
      entry.kind === "name" &&
      isShiftContent(entry) &&
      (entry.isMember || !/start|end|hours/.test(entry.heading.field ?? "")),
  );
  const linesWithNames = groupBy(names, ({ line }) => line);
  // In "Anna (Patio)", the text in brackets describes the person before it.
  // So does a path such as "Store 12/Grocery/Cashier".
  const isAnnotation = (entry: Entry) =>
    !isMemberName(entry) &&
    ((linesWithNames.get(entry.line)?.length !== 1 && entry.line.text.includes(`(${entry.text}`)) ||
      (/\S\/.+\/\S/.test(entry.line.text) &&
        classifier.tokenize(entry.line.text).some(({ kind }) => kind === "role")));
  const people = new Set(
    isPersonalSchedule(entries, names, block, hasTitleName)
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
