import { sumBy } from "@rotapin/core/collections";
import { splitStacked } from "./adjoining";
import {
  containsPoint,
  getCenter,
  getCenterX,
  getDistance,
  getHeight,
  getOverlap,
  getUnion,
  getYRange,
  selectInside,
  type Rectangle,
} from "./geometry";
import { addGutters } from "./gutters";
import { TEXT_HEIGHT, type Layout, type Rule, type Rules, type TextBox } from "./layout";
import { comparePositions, groupByBand, groupRules, type Separator } from "./separators";
import { groupLinked } from "./statistics";
import { includeAdjacentColumns, includeAdjacentRows, includeHeadingBar } from "./surroundings";
import { groupPhrases, groupTextRows } from "./text-rows";

/** The text of one table, with its column boundaries. */
export interface Block {
  boxes: TextBox[];
  columns: Separator[];
  isRuled: boolean;
}

export interface Grid extends Rectangle {
  columns: Separator[];
}

const MAX_JUNCTION_GAP = 0.8 * TEXT_HEIGHT;
const MIN_COLUMN_COVERAGE = 0.3;
const MAX_SECTION_GAP = 8 * TEXT_HEIGHT;

/** Groups the rules that touch each other. */
function findRuleNetworks({
  horizontal,
  vertical,
}: Rules): { area: Rectangle; vertical: Rule[] }[] {
  const lines = [
    ...horizontal.map((rule) => ({
      vertical: [],
      left: rule.start,
      right: rule.end,
      top: rule.position,
      bottom: rule.position,
    })),
    ...vertical.map((rule) => ({
      vertical: [rule],
      left: rule.position,
      right: rule.position,
      top: rule.start,
      bottom: rule.end,
    })),
  ];
  // Column rules alone never touch, but they start and end together.
  const areSiblings = (first: Rectangle, second: Rectangle) =>
    Math.min(getHeight(first), getHeight(second)) > 4 * TEXT_HEIGHT &&
    Math.max(Math.abs(first.top - second.top), Math.abs(first.bottom - second.bottom)) <
      MAX_JUNCTION_GAP;
  return groupLinked(
    lines,
    (first, second) => getDistance(first, second) < MAX_JUNCTION_GAP || areSiblings(first, second),
  ).map((group) => ({ area: getUnion(group), vertical: group.flatMap((line) => line.vertical) }));
}

/** Returns null unless vertical rules account for most of the columns of the text in `area`. */
function createGrid(area: Rectangle, allBoxes: TextBox[], verticalRules: Rule[]): Grid | null {
  const boxes = selectInside(allBoxes, area);
  if (boxes.length < 3) return null;
  const text = getUnion(boxes);
  const rows = groupTextRows(boxes);
  const bodyRows = rows.filter((row) => row.boxes.length > 1);
  const columnRules = verticalRules.filter(
    (rule) =>
      rule.position >= area.left &&
      rule.position <= area.right &&
      getOverlap(rule, getYRange(area)) > 0,
  );
  const columns = groupRules(
    columnRules,
    getYRange(getUnion(bodyRows.flatMap((row) => row.boxes))),
    MIN_COLUMN_COVERAGE,
  );
  const rowCells = bodyRows.map((row) =>
    groupByBand(row.boxes, columns, getCenterX).filter((cell) => cell.length > 0),
  );
  const ruledGapCount = sumBy(rowCells, (cells) => cells.length - 1);
  const unruledGapCount = sumBy(rowCells.flat(), (cell) => groupPhrases(cell).length - 1);
  const ruledFraction = ruledGapCount / Math.max(1, ruledGapCount + unruledGapCount);
  const innerCount = columns.filter(
    ({ position }) => position > text.left && position < text.right,
  ).length;
  const isGrid =
    innerCount >= 3
      ? ruledFraction >= 0.45
      : ruledFraction >= 0.8 && bodyRows.length >= 0.25 * rows.length;
  return isGrid ? { ...area, columns } : null;
}

/** True for parts of one table: grids that overlap, or that are stacked and share their columns. */
function areSections(first: Grid, second: Grid): boolean {
  const [fewer, more] =
    first.columns.length < second.columns.length ? [first, second] : [second, first];
  const sharedCount = fewer.columns.filter(({ position }) =>
    more.columns.some((other) => Math.abs(other.position - position) < 0.5 * TEXT_HEIGHT),
  ).length;
  const sharesColumns =
    sharedCount >= Math.max(0.8 * fewer.columns.length, 0.45 * more.columns.length);
  return getDistance(first, second) < (sharesColumns ? MAX_SECTION_GAP : 0);
}

/** Adds the gutters of the text that lies outside the first and the last ruled column boundary. */
function addOuterGutters(boxes: TextBox[], columns: Separator[]): Separator[] {
  const bands = groupByBand(boxes, columns, getCenterX);
  const [before = [], after = []] = [bands[0]!, bands.at(-1)!].map((band) =>
    addGutters(groupTextRows(band), [], 2),
  );
  return [...before, ...columns, ...after].sort(comparePositions);
}

/** The tables whose columns are ruled. */
export function findRuledBlocks({ boxes, rules }: Layout): Block[] {
  const grids = findRuleNetworks(rules).flatMap(({ area, vertical }) =>
    selectInside(boxes, area).length < 3
      ? []
      : splitStacked(area, vertical).flatMap((part) => createGrid(part, boxes, vertical) ?? []),
  );
  const looseBoxes = boxes.filter(
    (box) => !grids.some((grid) => containsPoint(grid, getCenter(box))),
  );
  const sections = grids.map((grid) =>
    includeAdjacentRows(
      includeHeadingBar(includeAdjacentColumns(grid, boxes, rules.horizontal), boxes),
      looseBoxes,
      selectInside(boxes, grid),
    ),
  );
  const areas = groupLinked(sections, areSections).map((group) =>
    includeAdjacentColumns(getUnion(group), looseBoxes, rules.horizontal),
  );
  let remaining = boxes;
  return areas
    .sort((a, b) => selectInside(boxes, b).length - selectInside(boxes, a).length)
    .flatMap((area) => {
      const members = selectInside(remaining, area);
      const grid = createGrid(area, members, rules.vertical);
      if (!grid || groupTextRows(members).length < (members.length > 0.5 * boxes.length ? 2 : 3))
        return [];
      remaining = remaining.filter((box) => !members.includes(box));
      return [{ boxes: members, columns: addOuterGutters(members, grid.columns), isRuled: true }];
    });
}
