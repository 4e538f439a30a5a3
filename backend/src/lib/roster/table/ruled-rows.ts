import { getCenterX, getCenterY, getCoverage, getHeight, getUnion, getXRange } from "./geometry";
import { TEXT_HEIGHT, type Rule, type TextBox } from "./layout";
import {
  dropEmptyMargins,
  getBandIndex,
  groupByBand,
  groupRules,
  type Separator,
} from "./separators";
import { getFraction } from "./statistics";
import { isDayNumber, isLabel, isTime } from "./text-kinds";

const MIN_ROW_COVERAGE = 0.35;
const MAX_BORDER_DISTANCE = 8 * TEXT_HEIGHT;
const MAX_HEADING_HEIGHT = 3 * TEXT_HEIGHT;
/** Names and dates stand in this many leading columns. */
export const STUB_COLUMN_COUNT = 3;

/** Apps draw a line between the weekday and the number of one date. */
const isDateBadge = (boxes: TextBox[]) =>
  boxes.length <= 3 && boxes.filter(isDayNumber).length === 1 && boxes.some(isLabel);

/**
 * True for a short rule that divides the labels of the leading columns, or any cell of the top band,
 * and whose extension passes between the lines of `band`. Cell fills hide the rest of a gridline.
 */
function dividesBand(
  { position, rules }: Separator,
  band: TextBox[],
  columns: Separator[],
  isTopBand: boolean,
): boolean {
  const isCrossed = (box: TextBox) => Math.abs(getCenterY(box) - position) < 0.3 * getHeight(box);
  const isBelow = (box: TextBox) => getCenterY(box) > position;
  if (band.every(isBelow) || getFraction(band, isCrossed) > 0.1) return false;
  const cells = groupByBand(band, columns, getCenterX)
    .map((boxes, index) => ({
      boxes,
      start: columns[index - 1]?.position ?? getUnion(boxes).left,
      end: columns[index]?.position ?? Infinity,
    }))
    .filter(({ boxes }) => boxes.length > 0);
  const isUnderHeadings =
    isTopBand &&
    cells[0]!.boxes.every((box) => isBelow(box) || box.bottom < position - MAX_HEADING_HEIGHT);
  return cells.some(
    (cell, index) =>
      (isUnderHeadings || (index < STUB_COLUMN_COUNT && !cell.boxes.some(isTime))) &&
      !isDateBadge(cell.boxes) &&
      getCoverage(rules, cell) > (isUnderHeadings ? 0.7 : 0.95) &&
      cell.boxes.some(isBelow),
  );
}

/** The row boundaries that are drawn, in whole or in part. */
export function findRuledRows(
  boxes: TextBox[],
  columns: Separator[],
  horizontalRules: Rule[],
): Separator[] {
  const text = getUnion(boxes);
  const nearbyRules = horizontalRules.filter(
    (rule) =>
      rule.position > text.top - MAX_BORDER_DISTANCE &&
      rule.position < text.bottom + MAX_BORDER_DISTANCE &&
      rule.end > text.left &&
      rule.start < text.right,
  );
  const candidates = groupRules(nearbyRules, getXRange(text), 0);
  const long = candidates.filter(
    ({ rules }) => getCoverage(rules, getXRange(text)) >= MIN_ROW_COVERAGE,
  );
  const bands = groupByBand(boxes, long, getCenterY);
  const topBand = bands.find((band) => band.length >= Math.max(1, columns.length / 2));
  const drawn = candidates.filter((candidate) => {
    const band = bands[getBandIndex(long, candidate.position)]!;
    return long.includes(candidate) || dividesBand(candidate, band, columns, band === topBand);
  });
  return dropEmptyMargins(drawn, boxes.map(getCenterY));
}
