import { sumBy } from "@rotapin/core/collections";
import {
  getCenterX,
  getGaps,
  getLength,
  getMidpoint,
  getUnion,
  getWidth,
  getXRange,
  mergeIntervals,
  type Interval,
} from "./geometry";
import { TEXT_HEIGHT, type TextBox } from "./layout";
import { comparePositions, getBandIndex, groupByBand, type Separator } from "./separators";
import { maxBy } from "./statistics";
import { isRange, MAX_DASH_GAP, mayBeSpeck, meetAtDash } from "./text-kinds";
import type { TextRow } from "./text-rows";

// A gutter is a column boundary that only white space marks.

const SEARCH_STEP = TEXT_HEIGHT / 8;
const CROSSING_VOTE = -1.5;
/** Titles, section headings and notes run across columns without refuting them. */
const LONE_CROSSING_VOTE = -0.25;
const WEAK_VOTE = 0.3;
const WORD_GAP_VOTE = 0.1;
const MAX_HEADING_ROW_COUNT = 3;
const MAX_TOTAL_ROW_COUNT = 2;

/** How much `row` supports a new boundary at `x`, given the `separators` found so far. */
function getVote({ boxes }: TextRow, x: number, separators: Separator[]): number {
  const nextIndex = boxes.findIndex((box) => box.right > x);
  const [previous, next] = [boxes[nextIndex - 1], boxes[nextIndex]];
  if (!next) return 0;
  if (next.left < x) {
    if (boxes.length === 1) return LONE_CROSSING_VOTE;
    return next.wordGaps.some((gap) => gap.start <= x && x <= gap.end)
      ? WORD_GAP_VOTE
      : CROSSING_VOTE;
  }
  if (!previous) return 0;
  if (getBandIndex(separators, getCenterX(previous)) !== getBandIndex(separators, getCenterX(next)))
    return 0;
  // The detector sometimes splits a line at a space, which looks wide beside a dash or an initial.
  const looksWide = meetAtDash(previous, next) || /^\p{Lu}\.$/u.test(previous.text);
  const isSpace = next.left - previous.right < (looksWide ? MAX_DASH_GAP : 0.7) * TEXT_HEIGHT;
  const hasSpeck = [previous, next].some(mayBeSpeck);
  const areCodes = [previous, next].every(({ text }) => /^[\p{L}\d]{1,3}$/u.test(text));
  return (isSpace && !areCodes && ![previous, next].every(isRange)) || hasSpeck ? WEAK_VOTE : 1;
}

/** The contiguous rows with the highest sum of votes. */
function findBestRange(votes: number[]): Interval & { score: number } {
  let best = { start: 0, end: 0, score: 0 };
  let start = 0;
  let score = 0;
  votes.forEach((vote, index) => {
    if (score <= 0) [start, score] = [index, 0];
    score += vote;
    if (score > best.score) best = { start, end: index + 1, score };
  });
  return best;
}

function listCandidatePositions(rows: TextRow[]): number[] {
  const bounds = getUnion(rows.flatMap((row) => row.boxes));
  return Array.from(
    { length: Math.max(0, getWidth(bounds) / SEARCH_STEP) },
    (_, index) => bounds.left + index * SEARCH_STEP,
  );
}

/** The range of `rows` along the best supported gutter: the body of the largest table. */
export function findGutterRange(rows: TextRow[]): Interval {
  const ranges = listCandidatePositions(rows).map((x) =>
    findBestRange(rows.map((row) => getVote(row, x, []))),
  );
  return maxBy(ranges, (range) => range.score) ?? { start: 0, end: 0 };
}

/** The position within `range` that `rows` object to least. */
export function findBestBoundary(rows: TextRow[], range: Interval): number {
  const middle = getMidpoint(range);
  const positions = listCandidatePositions(rows).filter((x) => x > range.start && x < range.end);
  const scorePosition = (x: number) =>
    sumBy(rows, (row) => getVote(row, x, [])) -
    (WORD_GAP_VOTE * Math.abs(x - middle)) / getLength(range);
  return maxBy(positions, scorePosition) ?? middle;
}

/** How much `rows` together support a new boundary at `x`. */
export function scoreBoundary(rows: TextRow[], x: number, separators: Separator[]): number {
  const votes = rows.map((row) => getVote(row, x, separators));
  const clearCount = votes.filter((vote) => vote === 1).length;
  const weakCount = votes.filter((vote) => vote > 0 && vote < 1).length;
  // Aligned spaces, as in "9:00 AM - 5:00 PM" on every row, are not a column boundary.
  if (clearCount < Math.max(1, 0.15 * weakCount)) return 0;
  // Headings and totals span the columns of a body that no other text crosses.
  const bodyVotes = votes.slice(
    Math.min(votes.indexOf(1), MAX_HEADING_ROW_COUNT),
    -MAX_TOTAL_ROW_COUNT,
  );
  const isBodyClear = clearCount >= 2 && bodyVotes.every((vote) => vote >= 0);
  return Math.max(
    sumBy(votes, (vote) => vote),
    isBodyClear ? 1 : -Infinity,
  );
}

/** Adds gutters to `known`, best supported first, while their votes reach `minScore`. */
export function addGutters(rows: TextRow[], known: Separator[], minScore: number): Separator[] {
  const separators = [...known];
  const scorePosition = (x: number) => scoreBoundary(rows, x, separators);
  let candidates = listCandidatePositions(rows).map((x) => ({ x, score: scorePosition(x) }));
  for (;;) {
    candidates = candidates.filter(({ score }) => score >= minScore);
    const best = maxBy(candidates, ({ score }) => score);
    if (!best) return separators;
    // Scores only fall as separators are added, so only the best candidate needs rescoring.
    const previousScore = best.score;
    best.score = scorePosition(best.x);
    if (best.score < previousScore) continue;
    const plateau = { start: best.x, end: best.x };
    while (scorePosition(plateau.end + SEARCH_STEP) >= best.score) plateau.end += SEARCH_STEP;
    separators.push({ position: getMidpoint(plateau), rules: [] });
    separators.sort(comparePositions);
    best.score = 0;
  }
}

/** The separators that pass through `box`, not merely through one of its ends. */
export function getCrossedSeparators(box: TextBox, separators: Separator[]): Separator[] {
  const margin = Math.min(0.6 * TEXT_HEIGHT, 0.3 * getWidth(box));
  return separators.filter(
    ({ position }) => position > box.left + margin && position < box.right - margin,
  );
}

/** Adds the gaps that run through a whole column, where the text on both sides is never level. */
export function addClearGutters(boxes: TextBox[], known: Separator[]): Separator[] {
  const confined = boxes.filter(
    (box) => !mayBeSpeck(box) && getCrossedSeparators(box, known).length === 0,
  );
  const gutters = groupByBand(confined, known, getCenterX).flatMap((band) =>
    getGaps(mergeIntervals(band.map(getXRange), 0.7 * TEXT_HEIGHT))
      .filter((gap) => {
        const leftCount = band.filter((box) => box.right <= gap.start).length;
        return Math.min(leftCount, band.length - leftCount) >= 3;
      })
      .map((gap) => ({ position: getMidpoint(gap), rules: [] })),
  );
  return [...known, ...gutters].sort(comparePositions);
}
