import { countWhere, getShare, listGroups } from "../collections";
import { isMemberName } from "../fragments";
import { type Block, getPageColumn, getPageRow } from "../layout/block";
import type { Entry } from "./draft";
import type { RangeEntry } from "./ranges";

/** A name, an absence or a range, in the order in which a reader meets it. */
export interface Item {
  entry: Entry;
  rangeEntry?: RangeEntry;
}

export interface Pair {
  name: Entry;
  rangeEntry: RangeEntry;
  isCertain: boolean;
}

interface Run {
  names: Item[];
  values: Item[];
}

const MAX_SHARED_RANGES = 3;

const isName = ({ entry, rangeEntry }: Item) =>
  !rangeEntry && (entry.kind === "name" || entry.kind === "unassigned");

/** Pairs a cell of names with a cell of as many times, line by line. */
function splitParallelLines(run: Run): Run[] {
  const { names, values } = run;
  const fillsOneCell = (items: Item[]) =>
    items.every(
      ({ entry: { cell, line } }, index) =>
        cell.lines.length === names.length &&
        cell.lines[index] === line &&
        cell === items[0]?.entry.cell,
    );
  if (names.length !== values.length || ![names, values].every(fillsOneCell)) return [run];
  return names.map((name, index) => ({ names: [name], values: values.slice(index, index + 1) }));
}

/** Splits `items` into runs of names with the values that follow them, or that precede them. */
function listRuns(items: Item[], isNameFirst: boolean): Run[] {
  const runs: Run[] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    const startsRun =
      !previous || (isName(item) === isNameFirst && isName(previous) !== isNameFirst);
    if (startsRun) runs.push({ names: [], values: [] });
    runs.at(-1)?.[isName(item) ? "names" : "values"].push(item);
  });
  // Many names beside many times do not say who works when.
  return runs.flatMap(splitParallelLines).filter(({ names, values }) => {
    const shorterLength = Math.min(names.length, values.length);
    return shorterLength > 0 && shorterLength <= MAX_SHARED_RANGES;
  });
}

/** True if most sequences put a name before its time. Members outweigh text that resembles a name. */
function startsWithName(sequences: Item[][]): boolean {
  const firstItems = sequences
    .filter((items) => items.some(isName) && items.some(({ rangeEntry }) => rangeEntry))
    .flatMap((items) => {
      const relevant = items.filter((item) => item.rangeEntry ?? isName(item));
      const [first, last] = [relevant[0], relevant.at(-1)];
      // A sequence that also ends with a member starts with a heading, not with a person.
      const hasHeading = first && last && !isMemberName(first.entry) && isMemberName(last.entry);
      return (hasHeading ? relevant.find(({ rangeEntry }) => rangeEntry) : first) ?? [];
    });
  return getShare(firstItems, isName) >= 0.5;
}

/**
 * Returns a function that picks the people among the names of a run. Where a time has one person
 * almost everywhere, further text beside it is a role or a place.
 */
function createPeopleSelector(
  runs: Run[],
  block: Block,
  isWideScope: boolean,
  isNameFirst: boolean,
) {
  const isCard = isWideScope && isNameFirst;
  const nameLists = runs.map(({ names }) => names.map(({ entry }) => entry));
  const loneNames = new Set(
    nameLists.flatMap(([name, other]) => (name && !other ? name.text : [])),
  );
  // The columns of a list that hold no people have already been excluded.
  const fillsListCell = ({ text, cell }: Entry) =>
    block.isTransposed && !isWideScope && text === cell.text;
  const isPerson = (name: Entry) =>
    isMemberName(name) || fillsListCell(name) || (!isCard && loneNames.has(name.text));
  const hasOnePersonEach = getShare(nameLists, (names) => countWhere(names, isPerson) > 1) < 0.1;

  return (names: Entry[]): Entry[] => {
    const people = names.filter(isPerson);
    if (!hasOnePersonEach || (!isCard && people.length === 0)) return names;
    // Of several lines above a time, only the nearest is its card's name.
    const nearest = (people.length > 0 ? people : names).at(isNameFirst ? -1 : 0);
    const isListedWithNearest = ({ line }: Entry) =>
      line === nearest?.line && /[,&+/]| and /.test(line.text);
    return names.filter(
      (name) => name === nearest || isListedWithNearest(name) || (!isCard && isPerson(name)),
    );
  };
}

/**
 * Pairs names with ranges, trying the narrowest scope first: the line, the cell, the row, the day
 * and, for a list that is grouped by person, the whole block. Returns the items left over as well.
 */
export function pairItems(items: Item[], block: Block): { pairs: Pair[]; unpaired: Item[] } {
  const unpaired = new Set(items);
  const pairs: Pair[] = [];
  const listDayScopes = (getKey: (entry: Entry) => unknown) =>
    listGroups(unpaired, ({ entry }) => entry.day).flatMap((group) =>
      listGroups(group, ({ entry }) => getKey(entry)),
    );

  const pairRuns = (runs: Run[], isWideScope: boolean, isNameFirst: boolean) => {
    const selectPeople = createPeopleSelector(runs, block, isWideScope, isNameFirst);
    // Where most names stand beside their times, a distant one may only be left over.
    const isUnusual = isWideScope && runs.length < pairs.length / 2;
    for (const { names, values } of runs) {
      const people = selectPeople(names.map(({ entry }) => entry));
      for (const item of [...names, ...values]) unpaired.delete(item);
      for (const { rangeEntry } of values) {
        if (!rangeEntry) continue;
        for (const name of people) {
          const distance = Math.abs(
            getPageRow(block, name.cell) - getPageRow(block, rangeEntry.entry.cell),
          );
          pairs.push({
            name,
            rangeEntry,
            isCertain: !isUnusual || (distance <= 1 && isMemberName(name)),
          });
        }
      }
    }
  };

  for (const getKey of [
    (entry: Entry) => entry.line,
    (entry: Entry) => entry.cell,
    (entry: Entry) => getPageRow(block, entry.cell),
  ]) {
    const scopes = listDayScopes(getKey).filter(
      (scope) => scope.some(isName) && !scope.every(isName),
    );
    for (const isNameFirst of [true, false]) {
      const runs = scopes
        .filter((scope) => startsWithName([scope]) === isNameFirst)
        .flatMap((scope) =>
          countWhere(scope, isName) === 1
            ? { names: scope.filter(isName), values: scope.filter((item) => !isName(item)) }
            : listRuns(scope, isNameFirst),
        );
      pairRuns(runs, false, isNameFirst);
    }
    // A name in a time band needs no range from another line.
    for (const item of unpaired) {
      if (!isName(item) || item.entry.heading.bands.length === 0) continue;
      unpaired.delete(item);
      pairs.push(
        ...item.entry.heading.bands.map((range) => ({
          name: item.entry,
          rangeEntry: { range, entry: item.entry },
          isCertain: true,
        })),
      );
    }
  }

  const days = listDayScopes(() => null);
  const isNameFirst = startsWithName(block.isTransposed ? [[...unpaired]] : days);
  const pairScopes = (scopes: Item[][]) =>
    pairRuns(
      scopes.flatMap((scope) => listRuns(scope, isNameFirst)),
      true,
      isNameFirst,
    );
  const timedDays = days.filter((day) => day.some(({ rangeEntry }) => rangeEntry));
  const hasRuns = (scope: Item[]) => listRuns(scope, isNameFirst).length > 0;
  const getColumn = ({ cell }: Entry) => getPageColumn(block, cell);
  const hasPairs = (day: Item[]) =>
    hasRuns(day) || listGroups(day, ({ entry }) => getColumn(entry)).some(hasRuns);
  const isGroupedByPerson = block.isTransposed && getShare(timedDays, hasPairs) < 0.6;
  if (isGroupedByPerson) {
    // Names head their rows, unless the list starts with a time and ends with a name.
    const [first, ...others] = unpaired;
    const last = others.at(-1);
    const namesFollowRows = first?.rangeEntry && last && isMemberName(last.entry);
    if (countWhere([...unpaired], isName) > pairs.length)
      pairRuns(listRuns([...unpaired], !namesFollowRows), true, !namesFollowRows);
  } else {
    pairScopes(listDayScopes(getColumn));
    pairScopes(listDayScopes(() => null));
  }
  return { pairs, unpaired: [...unpaired] };
}
