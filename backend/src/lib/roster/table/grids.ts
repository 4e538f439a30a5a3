import { splitStacked } from "./adjoining";
import { getLevelFraction } from "./asides";
import {
  containsPoint,
  getCenter,
  getCenterX,
  getHeight,
  getOverlap,
  getUnion,
  getYRange,
  type Rectangle,
} from "./geometry";
import { addGutters, getCrossedSeparators } from "./gutters";
import { TEXT_HEIGHT, type Layout, type Rule, type Rules, type TextBox } from "./layout";
import {
  comparePositions,
  getBandIndex,
  groupByBand,
  groupRules,
  type Separator,
} from "./separators";
import { getFraction, groupLinked } from "./statistics";
import { groupTextRows } from "./text-rows";

/** The text of one table, with its column boundaries. */
export interface Block {
  boxes: TextBox[];
  columns: Separator[];
  isRuled: boolean;
}

interface Grid extends Rectangle {
  columns: Separator[];
}

const MAX_JUNCTION_GAP = 0.8 * TEXT_HEIGHT;
const MIN_COLUMN_COVERAGE = 0.3;
const MAX_SECTION_GAP = 8 * TEXT_HEIGHT;
const MAX_ADJACENT_ROW_GAP = 2.5 * TEXT_HEIGHT;
const MAX_ENTRY_LENGTH = 28;

const selectInside = (boxes: TextBox[], area: Rectangle) =>
  boxes.filter((box) => containsPoint(area, getCenter(box)));

const getDistance = (first: Rectangle, second: Rectangle) =>
  Math.max(
    first.left - second.right,
    second.left - first.right,
    first.top - second.bottom,
    second.top - first.bottom,
  );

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
  const neighbors = bodyRows.flatMap((row) => {
    const indices = row.boxes.map((box) => getBandIndex(columns, getCenterX(box)));
    return indices.slice(1).map((columnIndex, index) => columnIndex !== indices[index]);
  });
  const ruledFraction = getFraction(neighbors, Boolean);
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

/** Extends `grid` over columns that stand outside its rules, such as names without borders. */
function includeAdjacentColumns<Area extends Rectangle>(grid: Area, boxes: TextBox[]): Area {
  const rows = groupTextRows(selectInside(boxes, grid));
  const sides = [
    { ...grid, left: -Infinity, right: grid.left },
    { ...grid, left: grid.right, right: Infinity },
  ];
  const adjacent = sides
    .map((side) => selectInside(boxes, side))
    .filter(
      (side) =>
        side.length >= Math.max(2, 0.12 * rows.length) &&
        getLevelFraction(side, rows, 0.9 * TEXT_HEIGHT) >= 0.75 &&
        getFraction(side, (box) => box.text.length <= MAX_ENTRY_LENGTH) >= 0.75,
    );
  return { ...grid, ...getUnion([grid, ...adjacent.flat()]) };
}

/** Extends `grid` over the rows above and below its rules that fill its columns, such as headings. */
function includeAdjacentRows(grid: Grid, boxes: TextBox[], gridBoxCount: number): Grid {
  const above = groupTextRows(
    selectInside(boxes, { ...grid, top: -Infinity, bottom: grid.top }),
  ).reverse();
  const below = groupTextRows(selectInside(boxes, { ...grid, top: grid.bottom, bottom: Infinity }));
  const isConfined = (box: TextBox) => getCrossedSeparators(box, grid.columns).length === 0;
  // Rules around only a header or one section leave the rest of the table outside the grid.
  const continuations = [above, below]
    .map((rows) => rows.flatMap((row) => row.boxes))
    .filter(
      (side) =>
        side.length > Math.max(8, 0.7 * gridBoxCount) && getFraction(side, isConfined) > 0.8,
    );
  let area = getUnion([grid, ...continuations.flat()]);
  for (const rows of [above, below]) {
    for (const row of rows) {
      const filledCount = groupByBand(
        row.boxes.filter(isConfined),
        grid.columns,
        getCenterX,
      ).filter((band) => band.length > 0).length;
      const fillsColumns =
        filledCount >= Math.max(3, 0.6 * (grid.columns.length - 1)) ||
        (rows === above && row.boxes.length >= 5);
      if (!fillsColumns || getDistance(area, getUnion(row.boxes)) > MAX_ADJACENT_ROW_GAP) break;
      area = getUnion([area, ...row.boxes]);
    }
  }
  return { ...grid, ...area };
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
      includeAdjacentColumns(grid, boxes),
      looseBoxes,
      selectInside(boxes, grid).length,
    ),
  );
  const areas = groupLinked(sections, areSections).map((group) =>
    includeAdjacentColumns(getUnion(group), looseBoxes),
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
