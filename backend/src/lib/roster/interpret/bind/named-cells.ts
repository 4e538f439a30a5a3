import { sumBy } from "@rotapin/core/collections";
import { countDistinct, countWhere, getShare, listGroups } from "../collections";
import { type Classifier, isDefiniteTime, isMemberName } from "../fragments";
import { type Block, getPageRow } from "../layout/block";
import { markPeople } from "./cell-people";
import { isLeaveRange } from "./conflicts";
import {
  type BoundBlock,
  type Entry,
  type NeighborLookup,
  type ShiftDraft,
  toPerson,
} from "./draft";
import { pairWithPrevious } from "./omitted-repeats";
import { type Item, type Pair, pairItems } from "./pairing";
import { assembleRanges, pairTimes, preferPrintedRanges, type RangeEntry } from "./ranges";
import { realignPairs } from "./realignment";
import { createDraft, isShiftContent } from "./shift-details";
import type { TitleName } from "./title-name";
import { listUnreadCells } from "./unread-names";

// More entries than this in one row of one day are not one record; the limit keeps the cost linear.
const MAX_NEIGHBORS = 60;

/** Returns a lookup of the entries around an entry: its record in a list, and otherwise its cell. */
function indexNeighbors(entries: Entry[], block: Block): NeighborLookup {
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

function listItems(entries: Entry[], block: Block, getNeighbors: NeighborLookup): Item[] {
  const content = entries.filter(
    (entry) =>
      isShiftContent(entry) &&
      !(entry.kind === "range" && entry.isInSentence && !getNeighbors(entry).some(isMemberName)),
  );
  const allRanges = content.filter((entry) => entry.kind === "range");
  const printsSingleTimes =
    countWhere(content, ({ kind }) => kind === "time") >
    sumBy(allRanges, ({ isCode }) => (isCode ? 0.5 : 2));
  const hasStartField = content.some(
    ({ kind, heading }) => kind === "time" && heading.field === "start",
  );
  const rangeEntries = listGroups(content, ({ day }) => day).flatMap((dayEntries) => {
    const { ranges, unusedTimes } = assembleRanges(dayEntries, block, printsSingleTimes);
    const timedRows = new Set(ranges.map(({ entry }) => getPageRow(block, entry.cell)));
    const starts = unusedTimes.filter(
      (entry) =>
        !hasStartField &&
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

/** Pairs the names and ranges of `items`, and returns those that have no partner as well. */
function pairAllItems(
  items: Item[],
  block: Block,
  getNeighbors: NeighborLookup,
): { pairs: Pair[]; leftovers: Item[] } {
  const pairing = realignPairs(pairItems(items, block), items, block);
  // Where each time heads a row of names, a time without names is an empty band and not a shift.
  const rowPairs = pairing.pairs.filter(
    ({ name, rangeEntry: { entry } }) =>
      block.isTransposed && name.cell.column === entry.cell.column && name.cell !== entry.cell,
  );
  const hasBandRows = listGroups(rowPairs, ({ rangeEntry }) => rangeEntry).some(
    (group) => countDistinct(group, ({ name }) => name.cell) > 1,
  );
  const unpaired = pairing.unpaired.filter(({ rangeEntry }) => !(hasBandRows && rangeEntry));
  const isBesideBlank = ({ entry }: Item) =>
    !getNeighbors(entry).some(({ kind }) => kind === "struckOut" || kind === "illegible");
  const pairs = [
    ...pairing.pairs,
    ...pairWithPrevious(items, pairing.pairs, unpaired.filter(isBesideBlank), block),
  ];
  const pairedEntries = new Set(pairs.flatMap(({ name, rangeEntry }) => [name, rangeEntry.entry]));
  return { pairs, leftovers: unpaired.filter(({ entry }) => !pairedEntries.has(entry)) };
}

const listDetails = (neighbors: Entry[]) => neighbors.filter(({ kind }) => kind !== "name");

/** A name's own time takes precedence over its band. */
function createNamedShifts(pairs: Pair[], getNeighbors: NeighborLookup): ShiftDraft[] {
  const isBand = ({ name, rangeEntry }: Pair) => name === rangeEntry.entry;
  const namesWithOwnTime = new Set(pairs.filter((pair) => !isBand(pair)).map(({ name }) => name));
  return pairs.flatMap((pair) => {
    const { name, rangeEntry, isCertain } = pair;
    if (isBand(pair) && namesWithOwnTime.has(name)) return [];
    const details = listDetails(getNeighbors(rangeEntry.entry));
    const draft = createDraft(rangeEntry, toPerson(name), details);
    // "Anna (from 10)" in a band changes the band's times.
    if (isBand(pair) && details.some(({ line, text }) => line === name.line && /\d/.test(text)))
      draft.conflict = "unclearTime";
    return { ...draft, isPersonCertain: isCertain };
  });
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
  const names = entries.filter(({ kind }) => kind === "name");
  const hasNamesBesideTimes =
    getShare(
      names,
      (name) => name.heading.bands.length > 0 || getNeighbors(name).some(isDefiniteTime),
    ) > 0.3;
  const owner =
    !hasNamesBesideTimes && (block.isTransposed || names.length <= 1) ? titleName : null;

  let items = listItems(entries, block, getNeighbors);
  // Under a grid for one person, the only name is the heading of the next grid.
  if (owner)
    items = block.isTransposed
      ? [{ entry: owner }, ...items]
      : items.filter(({ rangeEntry }) => rangeEntry);
  const { pairs, leftovers } = pairAllItems(items, block, getNeighbors);
  const namedShifts = createNamedShifts(pairs, getNeighbors);

  const unnamedRanges = leftovers.flatMap(({ rangeEntry }) => rangeEntry ?? []);
  // Many shifts on one day belong to several people, whose names were not found.
  const hasOneShiftPerDay = listGroups(unnamedRanges, ({ entry }) => entry.day).every(
    (group) => group.length <= 2,
  );
  const isPersonal = pairs.length === 0 && (owner !== null || hasOneShiftPerDay);
  const allowsOpenShifts =
    pairs.length === 0 || entries.some(({ heading }) => heading.field === "name");
  const unnamedShifts = unnamedRanges.flatMap((rangeEntry) => {
    const details = listDetails(getNeighbors(rangeEntry.entry));
    if (names.length > 0 && details.some(({ kind }) => kind === "struckOut")) return [];
    const isPersonCertain = isPersonal || (allowsOpenShifts && rangeEntry.entry.confidence === 1);
    return { ...createDraft(rangeEntry, owner && toPerson(owner), details), isPersonCertain };
  });

  const pairedNames = new Set(pairs.map(({ name }) => name));
  const unpairedNames = leftovers
    .map(({ entry }) => entry)
    .filter((entry) => entry.kind === "name" && entry !== owner);
  return {
    block,
    shifts: [...namedShifts, ...unnamedShifts],
    unread: listUnreadCells(entries, unpairedNames, namedShifts, getNeighbors),
    people: [...names, ...(owner ? [owner] : [])]
      .filter((entry) => pairedNames.has(entry) || isMemberName(entry))
      .flatMap((entry) => toPerson(entry) ?? []),
  };
}
