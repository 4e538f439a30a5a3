import {
  getCenterX,
  getCenterY,
  getCoverage,
  getHeight,
  getLength,
  getMidpoint,
  getOverlap,
  getUnion,
  getXRange,
  getYRange,
  type Interval,
  type Rectangle,
} from "./geometry";
import { TEXT_HEIGHT, type TextBox } from "./layout";
import { getBandIndex, type Separator } from "./separators";
import { clamp } from "./statistics";
import { isTime, isValue } from "./text-kinds";

/** The boxes of one cell. `rows` and `columns` are ranges of band indices. */
export interface GridCell {
  rows: Interval;
  columns: Interval;
  boxes: TextBox[];
}

/** The bands along one axis of a table. */
export interface Axis {
  separators: Separator[];
  /** Limits the first and the last band. */
  extent: Interval;
}

export type Axes = Record<"rows" | "columns", Axis>;

/** Headings in this many leading rows or columns may be aligned to the start of a merged cell. */
const HEADING_BAND_COUNT = 2;

/** The coordinates that a range of bands covers. */
function getBandExtent({ separators, extent }: Axis, bands: Interval): Interval {
  return {
    start: separators[bands.start - 1]?.position ?? extent.start,
    end: separators[bands.end - 1]?.position ?? extent.end,
  };
}

/** The bands around `bands` up to the nearest boundaries that are drawn along `crossExtent`. */
function findOpenRange({ separators }: Axis, bands: Interval, crossExtent: Interval): Interval {
  const isOpen = (separator?: Separator) =>
    separator !== undefined &&
    separator.rules.length > 0 &&
    getCoverage(separator.rules, crossExtent) < 0.35;
  let { start, end } = bands;
  while (isOpen(separators[start - 1])) start--;
  while (isOpen(separators[end - 1])) end++;
  return { start, end };
}

/** The bands of which `text` covers a substantial part. */
function findCoveredRange({ separators }: Axis, text: Interval): Interval {
  const margin = Math.min(1.5 * TEXT_HEIGHT, 0.3 * getLength(text));
  return {
    start: getBandIndex(separators, text.start + margin),
    end: getBandIndex(separators, text.end - margin) + 1,
  };
}

/** The first line of the paragraph of `box`, which lies in an earlier row if its cell is merged. */
function findFirstLine(box: TextBox, boxes: TextBox[], axes: Axes): TextBox {
  const { separators } = axes.rows;
  const rowIndex = getBandIndex(separators, getCenterY(box));
  const row = { start: rowIndex, end: rowIndex + 1 };
  const open = findOpenRange(axes.rows, row, getXRange(box));
  if (open.start === rowIndex) return box;
  // A fill hides the rule above a time or code that is level with others like it in its row.
  const isPeer = (other: TextBox) =>
    Math.abs(getCenterY(other) - getCenterY(box)) < 0.3 * TEXT_HEIGHT &&
    isValue(other) &&
    findOpenRange(axes.rows, row, getXRange(other)).start === rowIndex;
  if ((isTime(box) || /^\p{L}\d{1,2}$/u.test(box.text)) && boxes.some(isPeer)) return box;
  const extent = getBandExtent(axes.rows, open);
  const rowPitch = Math.min(
    ...[row, { start: rowIndex - 1, end: rowIndex }].map((band) =>
      getLength(getBandExtent(axes.rows, band)),
    ),
  );
  const maxPitch = Math.min(2.2 * TEXT_HEIGHT, 0.85 * rowPitch);
  const previous = boxes.find((other) => {
    const pitch = getCenterY(box) - getCenterY(other);
    return (
      pitch > 0 &&
      pitch < maxPitch &&
      getCenterY(other) > extent.start &&
      getOverlap(getXRange(box), getXRange(other)) > 0
    );
  });
  return previous ? findFirstLine(previous, boxes, axes) : box;
}

/** Places each box in the cell that contains its center, then widens merged cells. */
export function createGridCells(boxes: TextBox[], axes: Axes): GridCell[] {
  const columnCount = axes.columns.separators.length + 1;
  const occupants = new Map<number, GridCell>();
  for (const box of boxes) {
    const rowIndex = getBandIndex(
      axes.rows.separators,
      getCenterY(findFirstLine(box, boxes, axes)),
    );
    const columnIndex = getBandIndex(axes.columns.separators, getCenterX(box));
    const slot = rowIndex * columnCount + columnIndex;
    const cell = occupants.get(slot) ?? {
      rows: { start: rowIndex, end: rowIndex + 1 },
      columns: { start: columnIndex, end: columnIndex + 1 },
      boxes: [],
    };
    cell.boxes.push(box);
    occupants.set(slot, cell);
  }
  const cells = [...occupants].sort(([a], [b]) => a - b).map(([, cell]) => cell);

  const listSlots = ({ rows, columns }: GridCell) =>
    Array.from(
      { length: getLength(rows) * getLength(columns) },
      (_, index) =>
        (rows.start + Math.floor(index / getLength(columns))) * columnCount +
        columns.start +
        (index % getLength(columns)),
    );
  for (const direction of ["columns", "rows"] as const) {
    for (const cell of cells) {
      const span = listCandidateSpans(cell, axes, direction).find((range) =>
        listSlots({ ...cell, [direction]: range }).every(
          (slot) => (occupants.get(slot) ?? cell) === cell,
        ),
      );
      cell[direction] = span ?? cell[direction];
      for (const slot of listSlots(cell)) occupants.set(slot, cell);
    }
  }
  return cells;
}

/** The ranges that `cell` may span in `direction`, most likely first. */
function listCandidateSpans(cell: GridCell, axes: Axes, direction: keyof Axes): Interval[] {
  const crossDirection = direction === "rows" ? "columns" : "rows";
  const axis = axes[direction];
  const text = (direction === "rows" ? getYRange : getXRange)(getUnion(cell.boxes));
  const open = findOpenRange(
    axis,
    cell[direction],
    getBandExtent(axes[crossDirection], cell[crossDirection]),
  );
  // Glare and fills hide rules too, so a missing rule alone does not make a merged cell.
  const isCentered =
    Math.abs(getMidpoint(getBandExtent(axis, open)) - getMidpoint(text)) < 0.6 * TEXT_HEIGHT;
  // A wrong span would copy a shift to other days or people, so times need more evidence.
  const hasTime = cell.boxes.some(isTime);
  const isHeading =
    cell[crossDirection].start < (hasTime ? 1 : HEADING_BAND_COUNT) &&
    open.start === cell[direction].start;
  const isShift = hasTime && cell[crossDirection].start >= HEADING_BAND_COUNT;
  const isMerged = getLength(open) > 1 && !isShift && (isCentered || isHeading);
  const covered = findCoveredRange(axis, text);
  const isUnruled = axis.separators
    .slice(covered.start, covered.end - 1)
    .every(({ rules }) => rules.length === 0);
  const isCoverable =
    (direction === "columns" && isUnruled) ||
    (covered.start >= open.start && covered.end <= open.end);
  return [...(isMerged ? [open] : []), ...(isCoverable ? [covered] : [])];
}

export function getCellBounds(cell: GridCell, axes: Axes): Rectangle {
  const { start: left, end: right } = getBandExtent(axes.columns, cell.columns);
  const { start: top, end: bottom } = getBandExtent(axes.rows, cell.rows);
  return { left, top, right, bottom };
}

/** Falls from 1 as the text of a cell protrudes into the row above or below. */
export function getPositionConfidence(cell: GridCell, bounds: Rectangle): number {
  const protrusions = cell.boxes.map(
    (box) => Math.max(bounds.top - box.top, box.bottom - bounds.bottom) / getHeight(box),
  );
  return clamp(1.4 - 2.4 * Math.max(...protrusions), 0.2, 1);
}
