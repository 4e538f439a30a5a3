import { isOverlapping, type Interval } from "../time/intervals";

export function sortByStart<Item extends Interval>(items: Item[]): Item[] {
  return [...items].sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

/**
 * Pairs each interval with the one that ends last among those that start before it. Every interval
 * that overlaps another is in an overlapping pair, and the other pairs bound the gaps.
 */
export function listConsecutivePairs<Item extends Interval>(items: Item[]): [Item, Item][] {
  const pairs: [Item, Item][] = [];
  let previous: Item | undefined;
  for (const item of sortByStart(items)) {
    if (previous) pairs.push([previous, item]);
    if (!previous || item.end > previous.end) previous = item;
  }
  return pairs;
}

/** The items that overlap at least one other item. */
export function findOverlappingItems<Item extends Interval>(items: Item[]): Set<Item> {
  const pairs = listConsecutivePairs(items);
  return new Set(pairs.filter(([previous, next]) => isOverlapping(previous, next)).flat());
}
