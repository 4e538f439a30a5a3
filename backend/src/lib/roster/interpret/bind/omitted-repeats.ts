import { listGroups, listPairs } from "../collections";
import type { Block } from "../layout/block";
import { hasDay, listDaySteps } from "../layout/day-labels";
import type { Entry } from "./draft";
import type { Item, Pair } from "./pairing";

/** Pairs a range or a name with the one above it, in a list that does not repeat equal values. */
export function pairWithPrevious(
  items: Item[],
  pairs: Pair[],
  unpaired: Item[],
  block: Block,
): Pair[] {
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
      // A card that has details but no name is an open shift.
      const continuesPerson =
        !repeatsNames &&
        entry.cell.lines.length <= 2 &&
        (previousName.day === entry.day || isGroupedByPerson);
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
