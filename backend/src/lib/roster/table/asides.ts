import {
  getCenterX,
  getCenterY,
  getCoverage,
  getGaps,
  getLength,
  getOverlap,
  getUnion,
  getWidth,
  getXRange,
  getYRange,
  mergeIntervals,
  type Interval,
} from "./geometry";
import { TEXT_HEIGHT, type Layout, type Rules, type TextBox } from "./layout";
import { getFraction, getQuantile } from "./statistics";
import { isLabel, isProse, isRange, isTime } from "./text-kinds";
import { groupTextRows, type TextRow } from "./text-rows";

const MIN_ASIDE_GAP = TEXT_HEIGHT;
const MIN_NAME_COUNT = 4;
const MAX_ASIDE_FRACTION = 0.3;

/** The fraction of `boxes` that are level with a row of `rows`. */
export function getLevelFraction(boxes: TextBox[], rows: TextRow[], tolerance: number): number {
  return getFraction(boxes, (box) =>
    rows.some((row) => Math.abs(row.y - getCenterY(box)) < tolerance),
  );
}

/** True if several labels stand to the left of all the times. */
function hasNameColumn(boxes: TextBox[]): boolean {
  const times = boxes.filter(isTime);
  const firstX = getQuantile(
    times.map(({ left }) => left),
    0.05,
  );
  return (
    times.length > 0 &&
    boxes.filter((box) => isLabel(box) && box.right < firstX).length >= MIN_NAME_COUNT
  );
}

/** True for labels that ignore the rows of a `body` which has names of its own. */
export function isMenu(margin: TextBox[], body: TextBox[]): boolean {
  return (
    getFraction(margin, isLabel) > 0.6 &&
    !margin.some(isRange) &&
    hasNameColumn(body) &&
    getLevelFraction(margin, groupTextRows(body), 0.25 * TEXT_HEIGHT) < 0.8
  );
}

/** True if `margin` has times and repeats the names in `body`. */
function continuesSchedule(margin: TextBox[], body: TextBox[]): boolean {
  const labels = new Set(body.filter(isLabel).map(({ text }) => text));
  return margin.some(isTime) && margin.filter(({ text }) => labels.has(text)).length >= 2;
}

/** Decides whether `margin`, which `gap` separates from `body`, is another notice or a side note. */
function isAside(margin: TextBox[], body: TextBox[], gap: Interval, rules: Rules): boolean {
  if (margin.length > MAX_ASIDE_FRACTION * body.length || continuesSchedule(margin, body))
    return false;
  const bodyBounds = getUnion(body);
  const marginBounds = getUnion(margin);

  const rowRules = rules.horizontal.filter(
    (rule) =>
      rule.position > bodyBounds.top &&
      rule.position < bodyBounds.bottom &&
      getOverlap(rule, getXRange(bodyBounds)) > 0.3 * getWidth(bodyBounds),
  );
  const isReachedByRows = (x: number) =>
    rowRules.filter((rule) => rule.start - TEXT_HEIGHT / 2 < x && x < rule.end + TEXT_HEIGHT / 2)
      .length >= 3;
  if (isReachedByRows(getCenterX(marginBounds))) return false;
  if (getFraction(margin, isProse) >= (rowRules.length >= 3 ? 0.5 : 0.8)) return true;

  const hasPaperEdge = rules.vertical.some(
    (rule) =>
      rule.position > gap.start &&
      rule.position < gap.end &&
      getOverlap(rule, getYRange(marginBounds)) > 0 &&
      getLength(rule) > 4 * TEXT_HEIGHT &&
      !isReachedByRows(rule.position),
  );
  const rows = groupTextRows(body);
  const levelFraction = getLevelFraction(margin, rows, 0.25 * TEXT_HEIGHT);
  if (hasPaperEdge && isMenu(margin, body)) return true;
  const coveredRanges = mergeIntervals(margin.map(getYRange), 5 * TEXT_HEIGHT);
  if (getCoverage(coveredRanges, getYRange(bodyBounds)) > 0.55) return false;
  // A short column of cards has an edge too, but its heading is level with the other headings.
  const widestCount = Math.max(...rows.map((row) => row.boxes.length));
  const headingRows = rows
    .filter((row) => row.boxes.length >= Math.max(3, 0.6 * widestCount))
    .slice(0, 1);
  if (getLevelFraction(groupTextRows(margin)[0]!.boxes, headingRows, 0.4 * TEXT_HEIGHT) > 0)
    return false;
  if (hasPaperEdge) return levelFraction < 0.9;
  // Without a visible edge, only one compact paragraph is an aside: a sparse column is spread out.
  return (
    margin.length >= 2 &&
    mergeIntervals(margin.map(getYRange), 1.5 * TEXT_HEIGHT).length === 1 &&
    getLength(gap) > 3 * TEXT_HEIGHT &&
    levelFraction < 0.7
  );
}

/** The boxes of `layout` without the neighboring notices on its left and right. */
export function removeAsides({ boxes, rules }: Layout): TextBox[] {
  const gaps = getGaps(mergeIntervals(boxes.map(getXRange), MIN_ASIDE_GAP));
  const asides = gaps.flatMap((gap) => {
    const left = boxes.filter((box) => box.right <= gap.start);
    const right = boxes.filter((box) => box.left >= gap.end);
    const [margin, body] = left.length < right.length ? [left, right] : [right, left];
    return isAside(margin, body, gap, rules) ? margin : [];
  });
  return boxes.filter((box) => !asides.includes(box));
}
