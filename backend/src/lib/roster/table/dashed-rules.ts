import {
  getCenterX,
  getCenterY,
  getGaps,
  getHeight,
  getLength,
  getUnion,
  getWidth,
  getXRange,
  getYRange,
  mergeIntervals,
} from "./geometry";
import { TEXT_HEIGHT, type Layout, type Rule, type TextBox } from "./layout";
import { getFraction, getMedian, groupConsecutive } from "./statistics";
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
  return (
    isThin ||
    countCharacters(box) < 0.35 * box.text.length ||
    (countCharacters(box) <= 1 && getWidth(box) > 3 * MIN_LINE_WIDTH)
  );
}

const isBar = (box: TextBox) =>
  box.text.length <= 1 &&
  getWidth(box) < Math.max(MAX_BAR_WIDTH, 0.4 * getHeight(box)) &&
  getHeight(box) > 1.3 * getWidth(box);

/** False for a column of the code "1", whose entries are legible and a whole row apart. */
function formsRule(bars: TextBox[], boxes: TextBox[]): boolean {
  const x = getCenterX(bars[0]!);
  const crossed = boxes.filter(
    (box) => box.left < x && x < box.right && !isLinePiece(box) && !isBar(box),
  );
  const isUnlikeDigit = (box: TextBox) =>
    box.text === "|" || box.confidence < 0.7 || getHeight(box) > 1.6 * TEXT_HEIGHT;
  const gaps = getGaps(mergeIntervals(bars.map(getYRange))).map(getLength);
  return (
    bars.length >= Math.max(MIN_BAR_COUNT, crossed.length) &&
    (getFraction(bars, isUnlikeDigit) > 0.7 || getMedian(gaps) < 0.35 * TEXT_HEIGHT)
  );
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
      row.every(
        (box) =>
          isLinePiece(box) || isBar(box) || (box.confidence < 0.7 && countCharacters(box) <= 1),
      ),
    );
  const barColumns = groupConsecutive(
    boxes.filter(isBar).sort((a, b) => getCenterX(a) - getCenterX(b)),
    (previous, box) => getCenterX(box) - getCenterX(previous) < 0.2 * TEXT_HEIGHT,
  ).filter((bars) => formsRule(bars, boxes));
  const pieces = new Set([...lines, ...barColumns].flat());
  return {
    boxes: boxes.filter(
      (box) => !pieces.has(box) && !(/= ?=/.test(box.text) && countCharacters(box) <= 1),
    ),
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
