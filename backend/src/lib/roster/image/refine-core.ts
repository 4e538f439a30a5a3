import { sumBy } from "@rotapin/core/collections";
import {
  getGaps,
  getHeight,
  getLength,
  getOverlap,
  getUnion,
  getWidth,
  getXRange,
  getYRange,
  mergeIntervals,
  padRectangle,
  type Interval,
  type Rectangle,
} from "../table/geometry";
import { TEXT_HEIGHT } from "../table/layout";
import { clamp, getMedian } from "../table/statistics";
import type { Component } from "./components";
import { findRuns } from "./profiles";
import { cropImage, getLevelQuantile, type GrayImage } from "./raster";
import type { RuleMask } from "./rule-mask";
import { isTall, type Segment } from "./segments";
import { findInkBounds, measurePeak, padUpToRules, projectStrokes } from "./strokes";

export const MIN_STROKE_LEVEL = 7;
/** Relative to the strongest strokes of the same line. */
const STROKE_THRESHOLD = 0.33;
/** In line heights: wider than a space, also in a monospaced font. */
const MAX_WORD_GAP = 1.3;
const MIN_CELL_GAP = 0.85;
export const MAX_GLYPH_HEIGHT = 4.2;

/** Splits `run` wherever `profile` has a deep valley between two peaks, as touching lines do. */
function splitAtValleys(profile: Uint16Array, run: Interval): Interval[] {
  if (getLength(run) < 1.35 * TEXT_HEIGHT) return [run];
  let valley = { index: -1, depth: 0.3 };
  for (let index = run.start + 2; index < run.end - 2; index++) {
    const lowerPeak = Math.min(
      Math.max(...profile.subarray(run.start, index)),
      Math.max(...profile.subarray(index, run.end)),
    );
    const depth = profile[index]! / lowerPeak;
    if (depth < valley.depth) valley = { index, depth };
  }
  if (valley.index < 0) return [run];
  return [
    { start: run.start, end: valley.index },
    { start: valley.index, end: run.end },
  ].flatMap((part) => splitAtValleys(profile, part));
}

/** The y range of each line of text that `core` covers; usually there is one. */
function findLineRanges(
  strokes: GrayImage,
  core: Rectangle,
  threshold: number,
  mask: RuleMask,
): Interval[] {
  const window = padUpToRules(
    core,
    { x: 3, y: 0.45 * TEXT_HEIGHT + 0.25 * Math.min(getHeight(core), getWidth(core)) },
    mask,
  );
  const { rows } = projectStrokes(cropImage(strokes, window), threshold);
  const runs = findRuns(rows, 0.03 * Math.max(...rows));
  // Letters of a rotated heading follow each other more closely than stacked lines do.
  const isOneLine = isTall(core) && getMedian(getGaps(runs).map(getLength)) < 0.3 * TEXT_HEIGHT;
  const ranges = runs
    .flatMap((run) => splitAtValleys(rows, run))
    .map(({ start, end }) => ({ start: window.top + start, end: window.top + end }))
    .filter(
      (range) =>
        getOverlap(range, getYRange(core)) > 0.25 * Math.min(getLength(range), getHeight(core)),
    );
  const fullLines = ranges.filter((range) => getLength(range) >= 0.7 * TEXT_HEIGHT);
  return !isOneLine && fullLines.length >= 2 && getHeight(core) > 1.4 * TEXT_HEIGHT
    ? fullLines
    : mergeIntervals(ranges, Infinity);
}

/** Splits a line at the gaps that are wider than any space, or much wider than its own spaces. */
function groupInkRuns(inkRuns: Interval[], lineHeight: number): Interval[] {
  const spaces = getGaps(inkRuns)
    .map((gap) => getLength(gap) / lineHeight)
    .filter((width) => width > 0.25 && width < MIN_CELL_GAP);
  const maxGap =
    spaces.length > 0 ? clamp(1.8 * getMedian(spaces), MIN_CELL_GAP, MAX_WORD_GAP) : MAX_WORD_GAP;
  return mergeIntervals(inkRuns, maxGap * lineHeight);
}

/** The bounds of large type, such as a day number in an app, of which the detector marks only a part. */
function findLargeGlyphs(
  strokes: GrayImage,
  core: Rectangle,
  threshold: number,
  mask: RuleMask,
): Rectangle | null {
  const window = padUpToRules(core, { x: 2 * TEXT_HEIGHT, y: 3 * TEXT_HEIGHT }, mask);
  const glyphs = findInkBounds(strokes, window, threshold).filter(
    (bounds) =>
      getOverlap(getXRange(bounds), getXRange(core)) > 0 &&
      getOverlap(getYRange(bounds), getYRange(core)) > 0,
  );
  const tallestHeight = Math.max(...glyphs.map(getHeight));
  const bounds = getUnion(glyphs);
  const isLarge =
    tallestHeight > 1.6 * TEXT_HEIGHT && tallestHeight < MAX_GLYPH_HEIGHT * TEXT_HEIGHT;
  return isLarge &&
    getHeight(bounds) < 1.15 * tallestHeight &&
    getWidth(bounds) < 1.8 * tallestHeight
    ? bounds
    : null;
}

/** Fits segments to the ink around a text core. */
export function refineCore(
  strokes: GrayImage,
  { bounds: core, angle }: Component,
  mask: RuleMask,
): Segment[] {
  const peak = measurePeak(strokes, core);
  if (peak < MIN_STROKE_LEVEL) return [];
  // Faint text on moiré or a halftone fill barely exceeds its background.
  const texture =
    3 * getLevelQuantile(cropImage(strokes, padRectangle(core, 0, TEXT_HEIGHT / 2)), 0.25);
  const threshold = clamp(texture, STROKE_THRESHOLD * peak, 2 * STROKE_THRESHOLD * peak);
  const lineRanges = findLineRanges(strokes, core, threshold, mask);
  const mayBeLarge =
    sumBy(lineRanges, getLength) > 1.4 * TEXT_HEIGHT && getWidth(core) < 2.5 * getHeight(core);
  const large = mayBeLarge && findLargeGlyphs(strokes, core, threshold, mask);
  if (large) return [{ ...large, inkRuns: [getXRange(large)], isDetected: true, angle: 0 }];
  return lineRanges.flatMap(({ start: top, end: bottom }) => {
    const height = isTall(core) ? TEXT_HEIGHT : Math.max(bottom - top, 0.8 * TEXT_HEIGHT);
    const window = padUpToRules({ ...core, top, bottom }, { x: height, y: 0 }, mask);
    const inkRuns = findRuns(projectStrokes(cropImage(strokes, window), threshold).columns, 0)
      .map(({ start, end }) => ({ start: window.left + start, end: window.left + end }))
      .filter(
        (run) => getOverlap(run, getXRange(core)) > (getLength(run) > 2 ? -0.15 * height : 0),
      );
    return groupInkRuns(inkRuns, Math.min(height, Math.max(TEXT_HEIGHT, 0.8 * height))).map(
      (range) => ({
        left: range.start,
        right: range.end,
        top,
        bottom,
        inkRuns: inkRuns.filter((run) => getOverlap(run, range) > 0),
        isDetected: true,
        angle,
      }),
    );
  });
}
