import { countDistinct, countWhere, getShare, listGroups, listPairs, sumBy } from "../collections";
import { type Classifier, isDefiniteTime, isMemberName } from "../fragments";
import { type Block, getPageRow } from "../layout/block";
import { hasDay, listDaySteps } from "../layout/day-labels";
import { markPeople } from "./cell-people";
import { isLeaveRange } from "./conflicts";
import type { BoundBlock, Entry, PrintedName, UnreadDraft } from "./draft";
import { type Item, type Pair, pairItems } from "./pairing";
import { assembleRanges, pairTimes, preferPrintedRanges, type RangeEntry } from "./ranges";
import { realignPairs } from "./realignment";
import { createDraft, isShiftContent } from "./shift-details";
import type { TitleName } from "./title-name";

// More entries than this in one row of one day are not one record; the limit keeps the cost linear.
const MAX_NEIGHBORS = 60;

const toPerson = ({ kind, text, confidence }: Entry): PrintedName | null =>
  kind === "name" ? { text, confidence } : null;

/** Returns a lookup of the entries around an entry: its record in a list, and otherwise its cell. */
function indexNeighbors(entries: Entry[], block: Block): (entry: Entry) => Entry[] {
  const neighbors = new Map<Entry, Entry[]>();
  const isOneRecord = (group: Entry[]) =>
    group.length <= MAX_NEIGHBORS && countWhere(group, ({ kind }) => kind === "name") <= 1;
  const scopes = [
    ({ cell }: Entry) => getPageRow(block, cell),
    ({ cell }: Entry) => cell,
    ({ line }: Entry) => line,
  ];
  let groups = listGroups(entries, ({ day }) => day);
  scopes.forEach((getKey, index) => {
    groups = groups.flatMap((group) =>
      index > 0 && isOneRecord(group) ? [group] : listGroups(group, getKey),
    );
  });
  for (const group of groups) for (const entry of group) neighbors.set(entry, group);
  return (entry) => neighbors.get(entry) ?? [];
}

function listItems(
  entries: Entry[],
  block: Block,
  getNeighbors: (entry: Entry) => Entry[],
): Item[] {
  const content = entries.filter(
    (entry) =>
      isShiftContent(entry) &&
      !(entry.kind === "range" && entry.isInSentence && !getNeighbors(entry).some(isMemberName)),
  );
  const allRanges = content.filter((entry) => entry.kind === "range");
  const printsSingleTimes =
    countWhere(content, ({ kind }) => kind === "time") >
    sumBy(allRanges, ({ isCode }) => (isCode ? 0.5 : 2));
  const rangeEntries = listGroups(content, ({ day }) => day).flatMap((dayEntries) => {
    const { ranges, unusedTimes } = assembleRanges(dayEntries, block, printsSingleTimes);
    const timedRows = new Set(ranges.map(({ entry }) => getPageRow(block, entry.cell)));
    const starts = unusedTimes.filter(
      (entry) =>
        isDefiniteTime(entry) &&
        entry.heading.field !== "end" &&
        entry.heading.bands.length === 0 &&
        !timedRows.has(getPageRow(block, entry.cell)) &&
        (printsSingleTimes ||
          (!/h$/.test(entry.text) && getNeighbors(entry).some(({ kind }) => kind === "name"))),
    );
    const records = listGroups(ranges, ({ entry }) => getNeighbors(entry));
    return [
      ...records.flatMap(preferPrintedRanges),
      ...starts.map((entry): RangeEntry => ({ range: pairTimes(entry), entry })),
    ];
  });
  const rangesByEntry = new Map(rangeEntries.map((rangeEntry) => [rangeEntry.entry, rangeEntry]));

  return content.flatMap((entry): Item | Item[] => {
    const rangeEntry = rangesByEntry.get(entry);
    if (rangeEntry)
      return isLeaveRange(rangeEntry, getNeighbors(entry)) ? { entry } : { entry, rangeEntry };
    const isAbsence =
      (entry.kind === "leave" || entry.kind === "dayOff") &&
      getNeighbors(entry).some(({ kind }) => kind === "name");
    return isAbsence || entry.kind === "name" || entry.kind === "unassigned" ? { entry } : [];
  });
}

/** Pairs a range or a name with the one above it, in a list that does not repeat equal values. */
function pairWithPrevious(items: Item[], pairs: Pair[], unpaired: Item[], block: Block): Pair[] {
  const pairsByEntry = new Map(
    pairs.flatMap((pair) => [
      [pair.name, pair],
      [pair.rangeEntry.entry, pair],
    ]),
  );
  const repeatsNames = listPairs(pairs).some(
    ([first, second]) => first.name !== second.name && first.name.text === second.name.text,
  );
  const isGroupedByPerson =
    block.isTransposed &&
    listGroups(pairs, ({ name }) => name.text).every((group) => group.length === 1);
  const unpairedItems = new Set(unpaired);
  const isConvention = unpaired.length >= pairs.length / 2;
  const labels = block.days.flatMap(({ label }) => label ?? []);
  const isSortedByDate = labels.every(hasDay) && listDaySteps(labels).every((step) => step <= 14);
  let previous: Pair | undefined;
  let previousName: Entry | undefined;
  return items.flatMap((item): Pair[] => {
    const { entry, rangeEntry } = item;
    const pair = pairsByEntry.get(entry);
    previousName = pair?.name ?? (entry.kind === "name" ? entry : previousName);
    if (!unpairedItems.has(item)) {
      previous = pair ?? (entry.kind === "name" ? undefined : previous);
      return [];
    }
    if (rangeEntry && previousName) {
      const isSameCell = previousName.cell === entry.cell;
      const continuesPerson =
        !repeatsNames && (previousName.day === entry.day || isGroupedByPerson);
      // An empty cell in a name column is an open shift, unless the list is grouped by person.
      const isOpenShift =
        previousName.heading.field === "name" && (!isConvention || isSortedByDate);
      if (isOpenShift || pairs.length === 0 || !(isSameCell || continuesPerson)) return [];
      return [{ name: previousName, rangeEntry, isCertain: isConvention || isSameCell }];
    }
    if (!previous) return [];
    const isSameDay = previous.rangeEntry.entry.day === entry.day;
    const hasTimeColumn =
      previous.rangeEntry.entry.cell.row < previous.name.cell.row && block.isTransposed;
    const isSameColumn = entry.kind === "name" && previous.name.cell.row === entry.cell.row;
    return isSameDay && hasTimeColumn && isSameColumn
      ? [{ name: entry, rangeEntry: previous.rangeEntry, isCertain: isConvention }]
      : [];
  });
}

/** Reports a person who has no time, with the text that may stand for one. */
function toUnread(entry: Entry, neighbors: Entry[], isWorkingDay: boolean): UnreadDraft[] {
  const { day, cell, heading } = entry;
  const person = toPerson(entry);
  const others = neighbors.filter(
    (other) => other !== entry && isShiftContent(other) && other.heading.field !== "hours",
  );
  const struckOut = others.find(({ kind }) => kind === "struckOut");
  if (struckOut)
    return [{ kind: "struckOut", person, day, text: struckOut.text, cell: struckOut.cell }];
  const unparsed = others.find(({ kind, text }) => kind === "illegible" || /\d.*\d/.test(text));
  const title = heading.field === null || heading.dayPart ? heading.title : null;
  const code =
    others.find((other) => other.heading.field === "time") ??
    (unparsed
      ? null
      : (title ?? (isMemberName(entry) ? others.find(({ kind }) => kind !== "name") : null)));
  if (code && code !== unparsed)
    return [{ kind: "unknownCode", person, day, text: code.text, cell }];
  return unparsed || (isMemberName(entry) && isWorkingDay)
    ? [
        {
          kind: "illegible",
          person,
          day,
          text: (unparsed ?? entry).cell.text,
          cell: (unparsed ?? entry).cell,
        },
      ]
    : [];
}

/** Binds the times of a block that has names in its cells, or no names: lists, bands and calendars. */
export function bindNamedCells(
  block: Block,
  blockEntries: Entry[],
  titleName: TitleName | null,
  classifier: Classifier,
): BoundBlock {
  const entries = markPeople(blockEntries, block, titleName, classifier);
  const getNeighbors = indexNeighbors(entries, block);
  const bodyItems = listItems(entries, block, getNeighbors);
  const names = entries.filter(({ kind }) => kind === "name");
  const hasNamesBesideTimes =
    getShare(
      names,
      (name) => name.heading.bands.length > 0 || getNeighbors(name).some(isDefiniteTime),
    ) > 0.3;
  const usesTitleName =
    titleName && !hasNamesBesideTimes && (block.isTransposed || names.length <= 1);
  // Under a grid for one person, the only name is the heading of the next grid.
  const titledItems: Item[] =
    block.isTransposed && titleName
      ? [{ entry: titleName }, ...bodyItems]
      : bodyItems.filter(({ rangeEntry }) => rangeEntry);
  const items = usesTitleName ? titledItems : bodyItems;

  const { pairs, unpaired: unpairedItems } = realignPairs(pairItems(items, block), items, block);
  // Where each time heads a row of names, a time without names is an empty band and not a shift.
  const rowPairs = pairs.filter(
    ({ name, rangeEntry }) =>
      block.isTransposed &&
      name.cell.column === rangeEntry.entry.cell.column &&
      name.cell !== rangeEntry.entry.cell,
  );
  const hasBandRows = listGroups(rowPairs, ({ rangeEntry }) => rangeEntry).some(
    (group) => countDistinct(group, ({ name }) => name.cell) > 1,
  );
  const unpaired = unpairedItems.filter(({ rangeEntry }) => !(hasBandRows && rangeEntry));
  const allPairs = [...pairs, ...pairWithPrevious(items, pairs, unpaired, block)];
  const pairedEntries = new Set(
    allPairs.flatMap(({ name, rangeEntry }) => [name, rangeEntry.entry]),
  );
  const namesWithOwnTime = new Set(
    allPairs.filter(({ name, rangeEntry }) => name !== rangeEntry.entry).map(({ name }) => name),
  );
  const leftovers = unpaired.filter(({ entry }) => !pairedEntries.has(entry));
  const getDetails = (entry: Entry) => getNeighbors(entry).filter(({ kind }) => kind !== "name");

  const namedShifts = allPairs.flatMap(({ name, rangeEntry, isCertain }) => {
    const isBand = name === rangeEntry.entry;
    if (isBand && namesWithOwnTime.has(name)) return [];
    const details = getDetails(rangeEntry.entry);
    const draft = createDraft(rangeEntry, toPerson(name), details);
    // "Anna (from 10)" in a band changes the band's times.
    if (isBand && details.some(({ line, text }) => line === name.line && /\d/.test(text)))
      draft.conflict = "unclearTime";
    return { ...draft, isPersonCertain: isCertain };
  });
  const workingDays = new Set(namedShifts.map(({ day }) => day));
  const unread = leftovers.flatMap(({ entry }) =>
    entry.kind === "name" && entry !== titleName
      ? toUnread(entry, getNeighbors(entry), workingDays.size === 0 || workingDays.has(entry.day))
      : [],
  );
  // Many shifts on one day belong to several people, whose names were not found.
  const hasOneShiftPerDay = listGroups(
    leftovers.filter(({ rangeEntry }) => rangeEntry),
    ({ entry }) => entry.day,
  ).every((group) => group.length <= 2);
  const hasNameField = entries.some(({ heading }) => heading.field === "name");
  const unnamedShifts = leftovers.flatMap(({ entry, rangeEntry }) => {
    const details = getDetails(entry);
    if (!rangeEntry || details.some(({ kind }) => kind === "struckOut" && names.length > 0))
      return [];
    const isEmptyName = hasNameField && entry.confidence === 1;
    const person = usesTitleName ? toPerson(titleName) : null;
    return {
      ...createDraft(rangeEntry, person, details),
      isPersonCertain:
        (allPairs.length === 0 &&
          (person !== null || entry.confidence === 1 || hasOneShiftPerDay)) ||
        isEmptyName,
    };
  });
  const reportedCells = new Set(unread.map(({ cell }) => cell));
  for (const { kind, day, text, cell } of entries) {
    if ((kind === "struckOut" || kind === "illegible") && !reportedCells.has(cell))
      unread.push({ kind, person: null, day, text, cell });
  }

  const people = [...names, ...(usesTitleName ? [titleName] : [])].filter(
    (entry) => pairedEntries.has(entry) || isMemberName(entry),
  );
  return {
    block,
    shifts: [...namedShifts, ...unnamedShifts],
    unread,
    people: people.flatMap((entry) => toPerson(entry) ?? []),
  };
}
