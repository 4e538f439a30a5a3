import { getLevelFraction } from "./asides";
import { isDayRow } from "./day-headings";
import {
  getCenterX,
  getCenterY,
  getDistance,
  getUnion,
  getXRange,
  mergeIntervals,
  selectInside,
  type Rectangle,
} from "./geometry";
import type { Grid } from "./grids";
import { getCrossedSeparators } from "./gutters";
import { TEXT_HEIGHT, type Rule, type TextBox } from "./layout";
import { groupByBand, groupRules } from "./separators";
import { getFraction } from "./statistics";
import { isRange } from "./text-kinds";
import { groupTextRows, type TextRow } from "./text-rows";

// The parts of a table that lie outside its rules.

const MAX_ADJACENT_ROW_GAP = 2.5 * TEXT_HEIGHT;
const MAX_HEADING_GAP = 8 * TEXT_HEIGHT;
const MAX_ENTRY_LENGTH = 28;
const MAX_LABEL_LINE_COUNT = 3;

/** False for the menu or side panel of an app, whose lines ignore the rows of the grid beside it. */
export function followsRows(
  side: TextBox[],
  grid: Rectangle,
  boxes: TextBox[],
  horizontalRules: Rule[],
): boolean {
  const rows = groupTextRows(selectInside(boxes, grid));
  const bands = groupByBand(side, groupRules(horizontalRules, getXRange(grid), 0.5), getCenterY);
  const crowdedBands = bands.filter((band) => groupTextRows(band).length > MAX_LABEL_LINE_COUNT);
  const crowded = crowdedBands.flat();
  const strayCount = crowded.length * (1 - getLevelFraction(crowded, rows, 0.35 * TEXT_HEIGHT));
  return (
    side.length >= Math.max(2, 0.12 * rows.length) &&
    // Without row rules, a name may be centered between the lines of its row.
    strayCount < (crowdedBands.length > 1 ? 0.12 : 0.35) * side.length &&
    getLevelFraction(side, rows, 0.9 * TEXT_HEIGHT) >= 0.75 &&
    getFraction(side, (box) => box.text.length <= MAX_ENTRY_LENGTH) >= 0.75
  );
}

/** Extends `grid` over columns that stand outside its rules, such as names without borders. */
export function includeAdjacentColumns<Area extends Rectangle>(
  grid: Area,
  boxes: TextBox[],
  horizontalRules: Rule[],
): Area {
  const left = selectInside(boxes, { ...grid, left: -Infinity, right: grid.left });
  const right = selectInside(boxes, { ...grid, left: grid.right, right: Infinity });
  // A menu may stand to the left of the names, so the outer columns are left out one by one.
  const leftCandidates = mergeIntervals(left.map(getXRange), TEXT_HEIGHT).map(({ start }) =>
    left.filter((box) => box.left >= start),
  );
  const adjacent = [leftCandidates, [right]].flatMap(
    (candidates) =>
      candidates.find((side) => followsRows(side, grid, boxes, horizontalRules)) ?? [],
  );
  return { ...grid, ...getUnion([grid, ...adjacent]) };
}

const isConfined = (box: TextBox, grid: Grid) =>
  getCrossedSeparators(box, grid.columns).length === 0;

function countFilledColumns(boxes: TextBox[], grid: Grid): number {
  const confined = boxes.filter((box) => isConfined(box, grid));
  return groupByBand(confined, grid.columns, getCenterX).filter((band) => band.length > 0).length;
}

/** Extends `grid` to a row with one heading for each column, which apps draw in a separate bar. */
export function includeHeadingBar(grid: Grid, boxes: TextBox[]): Grid {
  const members = selectInside(boxes, grid);
  if (groupTextRows(members).slice(0, 2).some(isDayRow)) return grid;
  const columnCount = countFilledColumns(members, grid);
  const fillsColumns = (row: TextRow) =>
    row.boxes.length <= columnCount + 1 &&
    countFilledColumns(row.boxes, grid) >= Math.max(4, columnCount - 1);
  const above = groupTextRows(
    selectInside(boxes, { ...grid, top: grid.top - MAX_HEADING_GAP, bottom: grid.top }),
  );
  const headings = above.findLast(isDayRow) ?? above.slice(-1).find(fillsColumns);
  return headings ? { ...grid, ...getUnion([grid, ...headings.boxes]) } : grid;
}

/** Extends `grid` over the rows above and below its rules that fill its columns, such as headings. */
export function includeAdjacentRows(grid: Grid, boxes: TextBox[], members: TextBox[]): Grid {
  const hasRanges = getFraction(members, isRange) > 0.15;
  const above = groupTextRows(
    selectInside(boxes, { ...grid, top: -Infinity, bottom: grid.top }),
  ).reverse();
  const below = groupTextRows(selectInside(boxes, { ...grid, top: grid.bottom, bottom: Infinity }));
  // Rules around only a header or one section leave the rest of the table outside the grid.
  const continuations = [above, below]
    .map((rows) => rows.flatMap((row) => row.boxes))
    .filter(
      (side) =>
        side.length > Math.max(8, 0.7 * members.length) &&
        getFraction(side, (box) => isConfined(box, grid)) > 0.8,
    );
  let area = getUnion([grid, ...continuations.flat()]);
  for (const rows of [above, below]) {
    for (const row of rows) {
      const fillsColumns =
        countFilledColumns(row.boxes, grid) >= Math.max(3, 0.6 * (grid.columns.length - 1)) ||
        (rows === above && row.boxes.length >= 5);
      // The cards of a person with few shifts may touch no other card.
      const isPersonRow =
        row.boxes.every((box) => isConfined(box, grid)) &&
        row.boxes.some(isRange) &&
        countFilledColumns(row.boxes, grid) >= 2 &&
        hasRanges;
      const isAdjacent = getDistance(area, getUnion(row.boxes)) <= MAX_ADJACENT_ROW_GAP;
      if (!isAdjacent || !(fillsColumns || isPersonRow)) break;
      area = getUnion([area, ...row.boxes]);
    }
  }
  return { ...grid, ...area };
}
