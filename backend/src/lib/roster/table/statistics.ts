import type { Interval } from "./geometry";

/** The first item with the highest score. */
export function maxBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) [best, bestScore] = [item, score];
  }
  return best;
}

/** The fraction of `items` that satisfy `predicate`; 0 for no items. */
export function getFraction<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Returns 0 for no values. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(sorted.length * fraction))] ?? 0;
}

export const getMedian = (values: ArrayLike<number>) => getQuantile(values, 0.5);

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Splits `items` wherever an item does not continue the one before it. */
export function groupConsecutive<Item>(
  items: readonly Item[],
  isContinuation: (previous: Item, item: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && isContinuation(items[index - 1]!, item)) groups.at(-1)!.push(item);
    else groups.push([item]);
  });
  return groups;
}

/**
 * The connected components of the graph whose edges the symmetric `areLinked` defines. Only items
 * whose ranges overlap are compared.
 */
export function groupLinked<Item>(
  items: readonly Item[],
  areLinked: (first: Item, second: Item) => boolean,
  getRange: (item: Item) => Interval = () => ({ start: 0, end: 0 }),
): Item[][] {
  interface Node extends Interval {
    item: Item;
    neighbors: Node[];
  }
  const nodes = items.map((item): Node => ({ ...getRange(item), item, neighbors: [] }));
  let active: Node[] = [];
  for (const node of nodes.toSorted((a, b) => a.start - b.start)) {
    active = active.filter((other) => other.end >= node.start);
    node.neighbors = active.filter((other) => areLinked(other.item, node.item));
    for (const neighbor of node.neighbors) neighbor.neighbors.push(node);
    active.push(node);
  }
  const unvisited = new Set(nodes);
  const groups: Item[][] = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const group = [seed];
    for (const { neighbors } of group)
      group.push(...neighbors.filter((node) => unvisited.delete(node)));
    groups.push(group.map(({ item }) => item));
  }
  return groups;
}
