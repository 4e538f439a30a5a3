import type { PageRegion } from "@rotapin/core/schemas/roster";
import type { Sheet, Table, TextLine } from "../sheet";
import { splitSideBySide } from "./adjoining";
import { removeAsides } from "./asides";
import { createGridCells, getCellBounds, getPositionConfidence, type Axis } from "./cells";
import { addSharedGutters, addUnruledColumns, findRuledColumns } from "./columns";
import { convertDashedRules } from "./dashed-rules";
import { separateDayColumns, splitAtShiftedHeadings } from "./day-headings";
import {
  getCenterX,
  getCenterY,
  getHeight,
  getUnion,
  getXRange,
  getYRange,
  padRectangle,
  type Interval,
  type Rectangle,
} from "./geometry";
import { findRuledBlocks, type Block } from "./grids";
import { joinBoxes, TEXT_HEIGHT, type Layout, type Rules, type TextBox } from "./layout";
import { removeStrayMarks } from "./marks";
import { findRowSeparators } from "./rows";
import { groupByBand, type Separator } from "./separators";
import { joinSpanningWords, splitAcrossColumns, splitCellRuns, splitCodeRuns } from "./split";
import { groupConsecutive } from "./statistics";
import { MAX_DASH_GAP, meetAtDash } from "./text-kinds";
import { groupTextRows } from "./text-rows";
import { findUnruledBlocks } from "./unruled";

type RegionLocator = (rectangle: Rectangle) => PageRegion;

/** In line heights. Boxes further apart on one line stay separate lines of their cell. */
const MAX_JOINED_GAP = 1.3;
const MIN_UNRULED_ROW_COUNT = 3;

/** The lines that `boxes` form, in reading order. */
function createLines(boxes: TextBox[], getRegion: RegionLocator): TextLine[] {
  const isContinuation = (previous: TextBox, box: TextBox) =>
    previous.isStruckOut === box.isStruckOut &&
    box.left - previous.right <=
      (meetAtDash(previous, box) ? MAX_DASH_GAP : MAX_JOINED_GAP) *
        Math.max(getHeight(previous), getHeight(box));
  return groupTextRows(boxes)
    .flatMap((row) => groupConsecutive(row.boxes, isContinuation))
    .map(joinBoxes)
    .map((box) => {
      const { text, confidence, alternatives, isStruckOut } = box;
      return { text, confidence, alternatives, isStruckOut, region: getRegion(box) };
    });
}

/** Drops the empty bands before the first and after the last of `centers`. */
function createAxis(separators: Separator[], centers: number[], text: Interval): Axis {
  const first = Math.min(...centers);
  const last = Math.max(...centers);
  return {
    separators: separators.filter(({ position }) => position > first && position <= last),
    extent: {
      start: separators.findLast(({ position }) => position <= first)?.position ?? text.start,
      end: separators.find(({ position }) => position > last)?.position ?? text.end,
    },
  };
}

function createTable(block: Block, rules: Rules, getRegion: RegionLocator): Table {
  const knownColumns = block.isRuled ? findRuledColumns(block, rules.vertical) : block.columns;
  const rows = findRowSeparators(block.boxes, knownColumns, rules.horizontal, block.isRuled);
  const rowBoxes = groupByBand(block.boxes, rows, getCenterY);
  const addColumns = block.isRuled ? addUnruledColumns : addSharedGutters;
  const columns = separateDayColumns(block.boxes, addColumns(rowBoxes, knownColumns));
  const boxes = joinSpanningWords(splitAcrossColumns(block.boxes, columns), columns);
  const text = padRectangle(getUnion(boxes), TEXT_HEIGHT / 4);
  const axes = {
    rows: createAxis(rows, boxes.map(getCenterY), getYRange(text)),
    columns: createAxis(columns, boxes.map(getCenterX), getXRange(text)),
  };
  return {
    rowCount: axes.rows.separators.length + 1,
    columnCount: axes.columns.separators.length + 1,
    hasInferredRows: axes.rows.separators.some((separator) => separator.rules.length === 0),
    cells: createGridCells(boxes, axes).map((cell) => {
      const bounds = getCellBounds(cell, axes);
      return {
        rowIndex: cell.rows.start,
        columnIndex: cell.columns.start,
        rowSpan: cell.rows.end - cell.rows.start,
        columnSpan: cell.columns.end - cell.columns.start,
        lines: createLines(cell.boxes, getRegion),
        positionConfidence: getPositionConfidence(cell, bounds),
        region: getRegion(getUnion([bounds, ...cell.boxes])),
        cellReference: null,
      };
    }),
  };
}

/** Groups the boxes that lie on the same side of every table in `areas`. */
function groupBySide(boxes: TextBox[], areas: Rectangle[]): TextBox[][] {
  const getSide = (box: TextBox, area: Rectangle) => {
    if (getCenterY(box) < area.top) return "above";
    if (getCenterY(box) > area.bottom) return "below";
    return getCenterX(box) < getCenterX(area) ? "left" : "right";
  };
  const groups = new Map<string, TextBox[]>();
  for (const box of boxes) {
    const sides = areas.map((area) => getSide(box, area)).join();
    if (!groups.has(sides)) groups.set(sides, []);
    groups.get(sides)!.push(box);
  }
  return [...groups.values()];
}

/** Recovers the tables of a page from its text boxes and rules. */
export function recoverSheet(page: Layout, getRegion: RegionLocator): Sheet {
  const selectOutside = (boxes: TextBox[], blocks: Block[]) => {
    const members = new Set(blocks.flatMap((block) => block.boxes));
    return boxes.filter((box) => !members.has(box));
  };
  const layout = convertDashedRules(page);
  const { rules } = layout;
  const pageBoxes = splitCellRuns(splitCodeRuns(removeStrayMarks(layout)));
  const bodyBoxes = removeAsides({ boxes: pageBoxes, rules });
  const ruledBlocks = findRuledBlocks({ boxes: bodyBoxes, rules });
  const unruledBlocks = groupBySide(
    selectOutside(bodyBoxes, ruledBlocks),
    ruledBlocks.map((block) => getUnion(block.boxes)),
  )
    .flatMap((boxes) => splitAtShiftedHeadings(groupTextRows(boxes)))
    .flatMap(findUnruledBlocks)
    .filter(
      ({ boxes, columns }) =>
        boxes.length > 0.3 * bodyBoxes.length ||
        (columns.length > 0 && groupTextRows(boxes).length >= MIN_UNRULED_ROW_COUNT),
    );
  const blocks = [...ruledBlocks, ...unruledBlocks].sort(
    (a, b) => getUnion(a.boxes).top - getUnion(b.boxes).top,
  );
  return {
    name: null,
    tables: blocks
      .flatMap((block) => splitSideBySide(block, rules.horizontal))
      .map((block) => createTable(block, rules, getRegion)),
    captions: createLines(selectOutside(pageBoxes, blocks), getRegion),
  };
}
