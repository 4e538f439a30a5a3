import {
  getCenterX,
  getGaps,
  getMidpoint,
  getUnion,
  getWidth,
  getXRange,
  mergeIntervals,
  type Interval,
} from "./geometry";
import { TEXT_HEIGHT, type TextBox } from "./layout";
import { comparePositions, getBandIndex, groupByBand, type Separator } from "./separators";
import { getFraction, getMedian, maxBy, sumBy } from "./statistics";
import { MAX_DASH_GAP, mayBeSpeck, meetAtDash } from "./text-kinds";
import { groupTextRows, type TextRow } from "./text-rows";

// A gutter is a column boundary that only white space marks.

const SEARCH_STEP = TEXT_HEIGHT / 8;
const CROSSING_VOTE = -1.5;
/** Titles, section headings and notes run across columns without refuting them. */
const LONE_CROSSING_VOTE = -0.25;
const WEAK_VOTE = 0.3;
const WORD_GAP_VOTE = 0.1;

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
  // The detector sometimes splits a line at an ordinary space, and spaces beside a dash look wide.
  const isSpace =
    next.left - previous.right < (meetAtDash(previous, next) ? MAX_DASH_GAP : 0.7) * TEXT_HEIGHT;
  const hasSpeck = [previous, next].some(mayBeSpeck);
  const areCodes = [previous, next].every(({ text }) => /^[\p{L}\d]{1,3}$/u.test(text));
  return (isSpace && !areCodes) || hasSpeck ? WEAK_VOTE : 1;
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

/** Adds gutters to `known`, best supported first, while their votes reach `minScore`. */
export function addGutters(rows: TextRow[], known: Separator[], minScore: number): Separator[] {
  const separators = [...known];
  const scorePosition = (x: number) => {
    const votes = rows.map((row) => getVote(row, x, separators));
    const clearCount = votes.filter((vote) => vote === 1).length;
    const weakVotes = votes.filter((vote) => vote > 0 && vote < 1);
    // Aligned spaces, as in "9:00 AM - 5:00 PM" on every row, are not a column boundary.
    if (clearCount < Math.max(1, 0.15 * weakVotes.length)) return 0;
    return sumBy(votes, (vote) => vote);
  };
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
  const confined = boxes.filter((box) => getCrossedSeparators(box, known).length === 0);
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

function selectWideBands(bands: TextBox[][]): TextBox[][] {
  const typicalWidth = getMedian(bands.map(getUnion).map(getWidth));
  return bands.filter((band) => getWidth(getUnion(band)) > 1.7 * typicalWidth);
}

/** Adds the boundaries that have no rule to the `ruled` columns. `rows` holds the boxes of each row. */
export function addUnruledColumns(rows: TextBox[][], ruled: Separator[]): Separator[] {
  const boxes = rows.flat();
  const bands = groupByBand(boxes, ruled, getCenterX).filter((band) => band.length > 0);
  const wideBands = selectWideBands(bands);
  // Apps draw each person's initials in an avatar beside the name.
  const hasAvatars = (band: TextBox[]) =>
    getFraction(band, ({ text }) => /^\W?\p{Lu}{2}\W?$/u.test(text)) > 0.2;
  const divisibleBands = bands.filter(
    (band, index) => wideBands.includes(band) || (index === 0 && hasAvatars(band)),
  );
  // Gaps inside multi-line cells, as between a name and a time in a calendar, are not columns.
  const lineGroups = rows.map(groupTextRows).filter((lines) => lines.length > 0);
  const singleLines = lineGroups.filter((lines) => lines.length === 1).flat();
  return addClearGutters(
    divisibleBands.flat(),
    addGutters(singleLines, ruled, Math.max(3, 0.4 * lineGroups.length)),
  );
}

/** The wide gap that most of `rows` have within `band`, even if a banner above them crosses it. */
function findSharedGutter(rows: TextBox[][], band: Set<TextBox>): Separator | null {
  const cells = rows
    .map((row) => row.filter((box) => band.has(box)))
    .filter((cell) => cell.length > 0);
  const gaps = cells.flatMap((cell) =>
    getGaps(mergeIntervals(cell.map(getXRange), 2 * TEXT_HEIGHT)),
  );
  const countGaps = (x: number) => gaps.filter((gap) => gap.start < x && x < gap.end).length;
  const position = maxBy(
    gaps.map((gap) => gap.end - TEXT_HEIGHT),
    countGaps,
  );
  return position !== undefined && countGaps(position) >= Math.max(4, 0.5 * cells.length)
    ? { position, rules: [] }
    : null;
}

/** Divides each unusually wide column at the gap that its `rows` share, as between names and times. */
export function addSharedGutters(rows: TextBox[][], known: Separator[]): Separator[] {
  const bands = groupByBand(rows.flat(), known, getCenterX).filter((band) => band.length > 0);
  const gutters = selectWideBands(bands).flatMap(
    (band) => findSharedGutter(rows, new Set(band)) ?? [],
  );
  return [...known, ...gutters].sort(comparePositions);
}
