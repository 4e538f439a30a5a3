import {
  getCenterX,
  getCenterY,
  getHeight,
  getUnion,
  getWidth,
  getXRange,
  getYRange,
} from "./geometry";
import { TEXT_HEIGHT, type Layout, type Rule, type TextBox } from "./layout";
import { getMedian, groupConsecutive } from "./statistics";
import { groupTextRows } from "./text-rows";

// A dashed rule has no unbroken edge, so it arrives as text. A row of dots may arrive as a rule.

const MIN_LINE_WIDTH = 4 * TEXT_HEIGHT;
const MAX_BAR_WIDTH = 0.55 * TEXT_HEIGHT;
const MIN_BAR_COUNT = 5;
const MAX_LEADER_GAP = TEXT_HEIGHT;

const countCharacters = ({ text }: TextBox) => text.replace(/[^\p{L}\d]/gu, "").length;

/** True for a box such as "+------+" or "=======". */
function isLinePiece(box: TextBox): boolean {
  const isThin = getHeight(box) < 0.6 * TEXT_HEIGHT && box.confidence < 0.7;
  return isThin || countCharacters(box) < 0.2 * box.text.length;
}

/** True for a "|", and for a narrow mark that is too tall or too poor a match for "1" or "I". */
function isBar(box: TextBox): boolean {
  const [width, height] = [getWidth(box), getHeight(box)];
  if (box.text.length > 1 || height < 1.3 * width) return false;
  const isTall = height > Math.max(1.6 * TEXT_HEIGHT, 2.5 * width);
  return box.text === "|" || isTall || (box.confidence < 0.7 && width < MAX_BAR_WIDTH);
}

/** True for the dots that lead from a name to its time along their baseline. */
function isLeader({ position, start, end }: Rule, boxes: TextBox[]): boolean {
  const level = boxes.filter(
    (box) => position > getCenterY(box) + 0.1 * getHeight(box) && position < box.bottom,
  );
  return (
    level.some((box) => box.left < start - TEXT_HEIGHT && box.right > start - MAX_LEADER_GAP) &&
    level.some((box) => box.right > end + TEXT_HEIGHT && box.left < end + MAX_LEADER_GAP)
  );
}

/** Replaces the pieces of dashed and typed rules by rules, and drops the leaders. */
export function convertDashedRules({ boxes, rules }: Layout): Layout {
  const lines = groupTextRows(boxes)
    .map((row) => row.boxes)
    .filter((row) => row.some((box) => isLinePiece(box) && getWidth(box) > MIN_LINE_WIDTH))
    .filter((row) =>
      row.every((box) => isLinePiece(box) || (box.confidence < 0.7 && countCharacters(box) <= 1)),
    );
  const barColumns = groupConsecutive(
    boxes.filter(isBar).sort((a, b) => getCenterX(a) - getCenterX(b)),
    (previous, box) => getCenterX(box) - getCenterX(previous) < 0.2 * TEXT_HEIGHT,
  ).filter((bars) => {
    // Among the digits of a column of codes, some "1" are doubtful too.
    const x = getCenterX(bars[0]!);
    const crossedCount = boxes.filter(
      (box) => box.left < x && x < box.right && !isLinePiece(box) && !isBar(box),
    ).length;
    return bars.length >= Math.max(MIN_BAR_COUNT, crossedCount);
  });
  const pieces = new Set([...lines, ...barColumns].flat());
  return {
    boxes: boxes.filter((box) => !pieces.has(box)),
    rules: {
      horizontal: [
        ...rules.horizontal.filter((rule) => !isLeader(rule, boxes)),
        ...lines.map((line) => ({
          ...getXRange(getUnion(line)),
          position: getMedian(line.map(getCenterY)),
        })),
      ],
      vertical: [
        ...rules.vertical,
        ...barColumns.map((bars) => ({
          ...getYRange(getUnion(bars)),
          position: getMedian(bars.map(getCenterX)),
        })),
      ],
    },
  };
}
