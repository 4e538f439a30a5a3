import { countDistinct, listGroups } from "../collections";
import { isRecognized } from "../grid";
import { type Block, getPageColumn } from "../layout/block";
import type { Item, Pair } from "./pairing";

interface Pairing {
  pairs: Pair[];
  unpaired: Item[];
}

const MIN_LIST_LENGTH = 3;

/** Pairs a column of names with an equally long column of times by their order. */
function pairByOrder(items: Item[], block: Block): Pair[] {
  const names = items.filter(({ entry }) => entry.kind === "name");
  const ranges = items.flatMap(({ rangeEntry }) => rangeEntry ?? []);
  const isColumn = (group: Item[]) =>
    group.length >= MIN_LIST_LENGTH &&
    group.length === items.length / 2 &&
    countDistinct(group, ({ entry }) => getPageColumn(block, entry.cell)) === 1;
  if (!isColumn(names) || !isColumn(ranges)) return [];
  return ranges.map((rangeEntry, index) => ({
    name: names[index]!.entry,
    rangeEntry,
    isCertain: false,
  }));
}

/**
 * In a photo of a curled list, times can be level with the wrong name, which leaves one time without
 * a name. The names and times of such a day are paired by order instead, as uncertain.
 */
export function realignPairs(pairing: Pairing, items: Item[], block: Block): Pairing {
  if (!block.isTransposed) return pairing;
  const suspectDays = new Set(
    pairing.unpaired
      .filter(({ entry, rangeEntry }) => rangeEntry && isRecognized(entry.line))
      .map(({ entry }) => entry.day),
  );
  const orderedPairs = listGroups(
    items.filter(({ entry }) => suspectDays.has(entry.day)),
    ({ entry }) => entry.day,
  ).flatMap((dayItems) => pairByOrder(dayItems, block));
  const realignedDays = new Set(orderedPairs.map(({ name }) => name.day));
  return {
    pairs: [
      ...pairing.pairs.filter(({ rangeEntry }) => !realignedDays.has(rangeEntry.entry.day)),
      ...orderedPairs,
    ],
    unpaired: pairing.unpaired.filter(({ entry }) => !realignedDays.has(entry.day)),
  };
}
