import { sumBy } from "@rotapin/core/collections";
import { getCoverage, getLength, mergeIntervals, type Interval } from "./geometry";
import { TEXT_HEIGHT, type Rule } from "./layout";
import { groupConsecutive, maxBy } from "./statistics";

/** The boundary between two rows or two columns. */
export interface Separator {
  position: number;
  /** The rules along the boundary; empty if it was inferred from white space. */
  rules: Rule[];
}

/** Parallel rules closer than this are one boundary: a double rule or the gutter between cards. */
const MAX_RULE_OFFSET = 0.7 * TEXT_HEIGHT;

/** The largest margin between a rule and an underline or the edge of a card. */
const MAX_MARGIN = 1.3 * TEXT_HEIGHT;

export const comparePositions = (first: Separator, second: Separator) =>
  first.position - second.position;

/** The boundaries whose rules cover at least `minCoverage` of `extent`, ascending. */
export function groupRules(rules: Rule[], extent: Interval, minCoverage: number): Separator[] {
  const separators: Separator[] = [];
  for (const rule of rules.toSorted((a, b) => getLength(b) - getLength(a))) {
    const separator = separators.find(
      ({ position }) => Math.abs(position - rule.position) <= MAX_RULE_OFFSET,
    );
    if (separator) separator.rules.push(rule);
    else separators.push({ position: rule.position, rules: [rule] });
  }
  return separators
    .filter((separator) => getCoverage(separator.rules, extent) >= minCoverage)
    .sort(comparePositions);
}

/** The index of the row or column that contains `position`; 0 lies before the first separator. */
export function getBandIndex(separators: Separator[], position: number): number {
  const index = separators.findIndex((separator) => separator.position > position);
  return index < 0 ? separators.length : index;
}

/** Distributes `items` over the bands that `separators` delimit. */
export function groupByBand<Item>(
  items: Item[],
  separators: Separator[],
  getPosition: (item: Item) => number,
): Item[][] {
  const bands = Array.from({ length: separators.length + 1 }, (): Item[] => []);
  for (const item of items) bands[getBandIndex(separators, getPosition(item))]!.push(item);
  return bands;
}

/** Of two close boundaries with no text between them, keeps the one with the longer rules. */
export function dropEmptyMargins(separators: Separator[], textCenters: number[]): Separator[] {
  return groupConsecutive(
    separators,
    (previous, { position }) =>
      position - previous.position < MAX_MARGIN &&
      !textCenters.some((center) => center >= previous.position && center < position),
  ).flatMap((group) => maxBy(group, ({ rules }) => sumBy(mergeIntervals(rules), getLength)) ?? []);
}
