import { groupBy, sumBy } from "@rotapin/core/collections";

/** The groups of `groupBy`, in order of first appearance. */
export function listGroups<Item>(items: Iterable<Item>, getKey: (item: Item) => unknown): Item[][] {
  return [...groupBy(items, getKey).values()];
}

/** The first item with the highest score. */
export function maxBy<Item>(
  items: Iterable<Item>,
  getScore: (item: Item) => number,
): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

export function countWhere<Item>(items: Item[], isMatch: (item: Item) => unknown): number {
  return sumBy(items, (item) => (isMatch(item) ? 1 : 0));
}

/** The fraction of `items` that match; 0 if there are none. */
export function getShare<Item>(items: Item[], isMatch: (item: Item) => unknown): number {
  return items.length === 0 ? 0 : countWhere(items, isMatch) / items.length;
}

export function countDistinct<Item>(items: Item[], getKey: (item: Item) => unknown): number {
  return new Set(items.map(getKey)).size;
}

export function getMedian(values: number[]): number {
  return (
    values.toSorted((first, second) => first - second)[Math.floor((values.length - 1) / 2)] ?? 0
  );
}

/** Each item with the one after it. */
export function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Value;
  };
}
