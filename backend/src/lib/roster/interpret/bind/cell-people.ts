import { groupBy } from "@rotapin/core/collections";
import { splitWords } from "@rotapin/core/names/normalize";
import { ROLE } from "../../grammar/vocabulary";
import {
  countDistinct,
  countWhere,
  getShare,
  listGroups,
  maxBy,
  memoize,
  sumBy,
} from "../collections";
import { type Classifier, isDefiniteTime, isMemberName, isTimed } from "../fragments";
import type { Cell } from "../grid";
import type { Block } from "../layout/block";
import type { Entry } from "./draft";
import { readNameFields } from "./name-fields";
import { isShiftContent } from "./shift-details";
import type { TitleName } from "./title-name";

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
  titleName: TitleName | null,
  classifier: Classifier,
): boolean {
  const isHeading = ({ day, cell, text }: Entry) =>
    !day.label &&
    day !== block.days.at(-1) &&
    !/notes|ignored/.test(classifier.findField(cell.text.split(":")[0] ?? text) ?? "");
  const isPerson = (name: Entry) =>
    isMemberName(name) ||
    name.heading.field === "name" ||
    name.heading.bands.length > 0 ||
    isHeading(name);
  if (allNames.some(isPerson)) return false;
  if (titleName?.isLabeled && isMemberName(titleName)) return true;
  const names = allNames.filter(({ day }) => day.label);
  const hasStartField = entries.some(({ heading }) => heading.field === "start");
  const times = entries.filter(
    (entry) =>
      isDefiniteTime(entry) && (!hasStartField || /start|end/.test(entry.heading.field ?? "")),
  );
  const shiftCount = sumBy(times, ({ kind }) => (kind === "range" ? 1 : 0.5));
  const dayCount = countDistinct(times, ({ day }) => day);
  if (names.every((name) => /^\p{Ll}/u.test(name.text) && !name.line.text.startsWith(name.text)))
    return true;
  if (
    shiftCount > (titleName ? 2 : 1.3) * dayCount ||
    (!hasStartField && getShare(names, startsTimedLine) > 0.5)
  )
    return false;
  return (
    (titleName !== null && isMemberName(titleName)) ||
    countDistinct(names, ({ day }) => day) < 0.8 * dayCount ||
    countWhere(names, ({ text }) => ROLE.occursIn(splitWords(text))) > shiftCount / 2 ||
    (titleName !== null && countDistinct(names, ({ text }) => text) === 1)
  );
}

/** The number of entries of a list up to the end of the last row that has a time. */
function countEntriesThroughLastTime(entries: Entry[]): number {
  const lastRow = entries.findLast(isTimed)?.cell.column ?? Infinity;
  const length = entries.findLastIndex(({ cell }) => cell.column <= lastRow) + 1;
  return entries.slice(0, length).some(isMemberName) ? entries.length : length;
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
  // Under the last shift of a message to one person, a name is the sender's.
  const bodyLength =
    titleName?.isLabeled && block.isTransposed
      ? countEntriesThroughLastTime(entries)
      : entries.length;
  const names = entries
    .slice(0, bodyLength)
    .filter(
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
  // In "Anna (Patio)", the text in brackets describes the person before it.
  // So does a path such as "Store 12/Grocery/Cashier".
  const isAnnotation = (entry: Entry) =>
    !isMemberName(entry) &&
    ((linesWithNames.get(entry.line)?.length !== 1 && entry.line.text.includes(`(${entry.text}`)) ||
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
