import {
  containsPoint,
  getCenter,
  getCenterX,
  getOverlap,
  getUnion,
  getYRange,
  type Rectangle,
} from "./geometry";
import { addGutters, findGutterRange, getCrossedSeparators } from "./gutters";
import { TEXT_HEIGHT, type Layout, type Rule, type Rules, type TextBox } from "./layout";
import { getBandIndex, groupByBand, groupRules, type Separator } from "./separators";
import { getFraction, groupLinked } from "./statistics";
import { groupTextRows, type TextRow } from "./text-rows";

/** The text of one table, with its column boundaries. */
export interface Block {
  boxes: TextBox[];
  columns: Separator[];
  isRuled: boolean;
}

interface Grid extends Rectangle {
  columns: Separator[];
}

const JUNCTION_TOLERANCE = 0.4 * TEXT_HEIGHT;
const MIN_COLUMN_COVERAGE = 0.3;
const MAX_SECTION_GAP = 8 * TEXT_HEIGHT;
const MAX_HEADER_GAP = 2.5 * TEXT_HEIGHT;
const MAX_STUB_WIDTH = 20 * TEXT_HEIGHT;

const selectInside = (boxes: TextBox[], area: Rectangle) =>
  boxes.filter((box) => containsPoint(area, getCenter(box)));

/** Groups the rules that touch each other. */
function findRuleNetworks({
  horizontal,
  vertical,
}: Rules): { area: Rectangle; vertical: Rule[] }[] {
  const members = [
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
  const touches = (first: Rectangle, second: Rectangle) =>
    Math.max(
      first.left - second.right,
      second.left - first.right,
      first.top - second.bottom,
      second.top - first.bottom,
    ) <
    2 * JUNCTION_TOLERANCE;
  return groupLinked(members, touches).map((group) => ({
    area: getUnion(group),
    vertical: group.flatMap((member) => member.vertical),
  }));
}

/** Returns null unless the vertical rules account for most of the columns of the text in `area`. */
function createGrid(area: Rectangle, vertical: Rule[], allBoxes: TextBox[]): Grid | null {
  const boxes = selectInside(allBoxes, area);
  if (boxes.length < 3) return null;
  const text = getUnion(boxes);
  const columns = groupRules(vertical, getYRange(text), MIN_COLUMN_COVERAGE);
  const innerCount = columns.filter(
    ({ position }) => position > text.left && position < text.right,
  ).length;
  const neighbors = groupTextRows(boxes).flatMap((row) =>
    row.boxes
      .slice(1)
      .map((box, index) =>
        [row.boxes[index]!, box].map((member) => getBandIndex(columns, getCenterX(member))),
      ),
  );
  const ruledFraction = getFraction(neighbors, ([first, second]) => first !== second);
  return ruledFraction >= (innerCount >= 3 ? 0.45 : 0.8) && columns.length >= 2
    ? { ...area, columns }
    : null;
}

/** True for sections of one table: grids that are stacked and share their columns. */
function areSections(first: Grid, second: Grid): boolean {
  const gap = -getOverlap(getYRange(first), getYRange(second));
  const [fewer, more] =
    first.columns.length < second.columns.length ? [first, second] : [second, first];
  const sharedCount = fewer.columns.filter(({ position }) =>
    more.columns.some((other) => Math.abs(other.position - position) < 0.5 * TEXT_HEIGHT),
  ).length;
  return (
    gap < MAX_SECTION_GAP &&
    sharedCount >= Math.max(0.8 * fewer.columns.length, 0.45 * more.columns.length)
  );
}

/** Extends `grid` over headings above it and names on its left that stand outside its rules. */
function includeUnruledHeadings(grid: Grid, boxes: TextBox[]): Rectangle {
  const area: Rectangle = { ...grid };
  const above = selectInside(boxes, { ...grid, top: -Infinity, bottom: grid.top });
  for (const row of groupTextRows(above).reverse()) {
    const confined = row.boxes.filter(
      (box) => getCrossedSeparators(box, grid.columns).length === 0,
    );
    const filledCount = groupByBand(confined, grid.columns, getCenterX).filter(
      (band) => band.length > 0,
    ).length;
    const isHeading =
      filledCount >= Math.max(3, 0.6 * (grid.columns.length - 1)) || row.boxes.length >= 5;
    if (!isHeading || area.top - row.y > MAX_HEADER_GAP) break;
    area.top = getUnion(row.boxes).top;
  }
  const gridRows = groupTextRows(selectInside(boxes, area));
  const stubRows = groupTextRows(
    selectInside(boxes, { ...area, left: grid.left - MAX_STUB_WIDTH, right: grid.left }),
  );
  const levelFraction = getFraction(stubRows, (row) =>
    gridRows.some((other) => Math.abs(other.y - row.y) < TEXT_HEIGHT),
  );
  const hasOwnStub = getFraction(gridRows, (row) => /\p{L}{4}/u.test(row.boxes[0]!.text)) > 0.6;
  if (!hasOwnStub && levelFraction >= 0.7 && stubRows.length >= 0.3 * gridRows.length)
    area.left -= MAX_STUB_WIDTH;
  return area;
}

/** The tables whose columns are ruled. */
export function findRuledBlocks({ boxes, rules }: Layout): Block[] {
  const sections = findRuleNetworks(rules).flatMap(
    ({ area, vertical }) => createGrid(area, vertical, boxes) ?? [],
  );
  const grids = groupLinked(sections, areSections).map((group): Grid => {
    const area = getUnion(group);
    const columnRules = group.flatMap((section) =>
      section.columns.flatMap((column) => column.rules),
    );
    return { ...area, columns: groupRules(columnRules, getYRange(area), 0) };
  });
  let remaining = boxes;
  return grids
    .sort((a, b) => selectInside(boxes, b).length - selectInside(boxes, a).length)
    .flatMap((grid) => {
      const members = selectInside(remaining, includeUnruledHeadings(grid, remaining));
      if (groupTextRows(members).length < 2) return [];
      remaining = remaining.filter((box) => !members.includes(box));
      return [{ boxes: members, columns: grid.columns, isRuled: true }];
    });
}

/** Splits `rows` into runs whose text shares the same gutters. */
export function findUnruledBlocks(rows: TextRow[]): Block[] {
  if (rows.length === 0) return [];
  let { start, end } = findGutterRange(rows);
  const body = rows.slice(start, end);
  const bodyColumns = body.length >= 2 ? addGutters(body, [], 1) : [];
  const fitsBody = (row?: TextRow) =>
    row !== undefined &&
    (row.boxes.length === 1 ||
      row.boxes.length >= 5 ||
      getFraction(row.boxes, (box) => getCrossedSeparators(box, bodyColumns).length > 0) < 0.5);
  while (fitsBody(rows[start - 1])) start--;
  while (fitsBody(rows[end])) end++;
  const blockRows = rows.slice(start, end);
  const block = {
    boxes: blockRows.flatMap((row) => row.boxes),
    columns: body.length >= 2 ? addGutters(blockRows, bodyColumns, 1) : [],
    isRuled: false,
  };
  return [...findUnruledBlocks(rows.slice(0, start)), block, ...findUnruledBlocks(rows.slice(end))];
}
