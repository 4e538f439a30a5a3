import { findTextCores } from "../ocr/detect";
import {
  getCenterY,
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
import { checkTextCount, TEXT_HEIGHT } from "../table/layout";
import { clamp, getMedian, groupLinked, maxBy } from "../table/statistics";
import { findComponents, type Component } from "./components";
import { findRuns, findTextBand } from "./profiles";
import { cropImage, fillRectangle, getLevelQuantile, snapToPixels, type GrayImage } from "./raster";
import type { RuleMasks } from "./rules";
import { computeStrokeMap, padUpToRules, projectStrokes } from "./strokes";

/** The ink of a run of text that crosses no rule and has no wide gap. */
export interface Segment extends Rectangle {
  /** The x ranges that hold ink, ascending. */
  inkRuns: Interval[];
  /** False for ink that the text detector did not mark. */
  isDetected: boolean;
  /** The slant that remains after rectification, in radians clockwise. */
  angle: number;
}

const MIN_STROKE_LEVEL = 7;
/** Relative to the strongest strokes of the same line. */
const STROKE_THRESHOLD = 0.33;
/** In line heights: wider than a space, also in a monospaced font. */
const MAX_WORD_GAP = 1.3;
const MIN_CELL_GAP = 0.85;

/** True for the shape of a heading that is turned by a right angle to fit a narrow column. */
export const isSideways = (bounds: Rectangle) =>
  getHeight(bounds) > Math.max(2 * TEXT_HEIGHT, 1.8 * getWidth(bounds));

/** The approximate ink of each detected line, for use before the rules are known. */
export function estimateTextAreas(sheet: GrayImage, textMap: GrayImage): Rectangle[] {
  return findTextCores(textMap).map(({ bounds }) => {
    const window = snapToPixels(
      padRectangle(bounds, 0.3 * TEXT_HEIGHT, 0.4 * TEXT_HEIGHT + 0.3 * getHeight(bounds)),
      sheet,
    );
    const band = findTextBand(cropImage(sheet, window));
    return {
      ...window,
      top: Math.min(bounds.top, window.top + band.start),
      bottom: Math.max(bounds.bottom, window.top + band.end),
    };
  });
}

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
  masks: RuleMasks,
): Interval[] {
  const window = padUpToRules(
    core,
    { x: 3, y: 0.45 * TEXT_HEIGHT + 0.25 * Math.min(getHeight(core), getWidth(core)) },
    masks,
  );
  const { rows } = projectStrokes(cropImage(strokes, window), threshold);
  const runs = findRuns(rows, 0.03 * Math.max(...rows));
  // Letters of a rotated heading follow each other more closely than stacked lines do.
  const isOneLine = isSideways(core) && getMedian(getGaps(runs).map(getLength)) < 0.3 * TEXT_HEIGHT;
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

/** Fits segments to the ink around a text core. */
function refineCore(
  strokes: GrayImage,
  { bounds: core, angle }: Component,
  masks: RuleMasks,
): Segment[] {
  const peak = getLevelQuantile(cropImage(strokes, core), 0.95);
  if (peak < MIN_STROKE_LEVEL) return [];
  const threshold = STROKE_THRESHOLD * peak;
  return findLineRanges(strokes, core, threshold, masks).flatMap(({ start: top, end: bottom }) => {
    const height = isSideways(core) ? TEXT_HEIGHT : Math.max(bottom - top, 0.8 * TEXT_HEIGHT);
    const window = padUpToRules({ ...core, top, bottom }, { x: height, y: 0 }, masks);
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

export const isDash = (bounds: Rectangle) =>
  getHeight(bounds) <= 0.45 * TEXT_HEIGHT && getWidth(bounds) >= 1.5 * getHeight(bounds);

const measurePeak = (strokes: GrayImage, bounds: Rectangle) =>
  getLevelQuantile(cropImage(strokes, bounds), 0.95);

/** Glyphs that the detector missed: it often skips single letters and dashes. */
function findUndetectedSegments(
  strokes: GrayImage,
  detected: Segment[],
  typicalPeak: number,
): Segment[] {
  const remainder = { ...strokes, pixels: strokes.pixels.slice() };
  for (const segment of detected) fillRectangle(remainder, padRectangle(segment, 1, 3), 0);
  return findComponents(remainder, Math.max(MIN_STROKE_LEVEL, 0.22 * typicalPeak))
    .map((component) => component.bounds)
    .filter((bounds) => {
      const height = getHeight(bounds) / TEXT_HEIGHT;
      const width = getWidth(bounds) / TEXT_HEIGHT;
      const hasGlyphSize = isDash(bounds)
        ? height > 0.15 && width > 0.3 && width < 1.8
        : height > 0.55 && height < 2 && width > 0.2 && width < 12;
      if (!hasGlyphSize) return false;
      // A glyph stands out from its surroundings, unlike the grain of a wall or a pinboard.
      const margin = TEXT_HEIGHT / 2;
      const surroundings = cropImage(remainder, padRectangle(bounds, margin));
      const peak = measurePeak(remainder, bounds);
      return peak > 0.3 * typicalPeak && getLevelQuantile(surroundings, 0.4) < 0.1 * peak;
    })
    .map((bounds) => ({ ...bounds, inkRuns: [getXRange(bounds)], isDetected: false, angle: 0 }));
}

/** True for overlapping segments and for a fragment, such as a dash, next to the rest of its line. */
function belongToOneSegment(first: Segment, second: Segment, masks: RuleMasks): boolean {
  const gap = Math.max(first.left, second.left) - Math.min(first.right, second.right);
  if (gap > 0.7 * TEXT_HEIGHT) return false;
  const overlapY = getOverlap(getYRange(first), getYRange(second));
  if (overlapY < 0.6 * Math.min(getHeight(first), getHeight(second))) return false;
  if (gap < 0) return true;
  if (
    Math.abs(getCenterY(first) - getCenterY(second)) >
    0.3 * Math.max(getHeight(first), getHeight(second))
  )
    return false;
  if (gap > 2 && Math.min(getWidth(first), getWidth(second)) > 1.6 * TEXT_HEIGHT) return false;
  const leftSegment = first.left < second.left ? first : second;
  return padUpToRules(leftSegment, { x: gap, y: 0 }, masks).right === leftSegment.right + gap;
}

/** Locates the text of a rectified sheet, cutting the detector's lines at the rules. */
export function findSegments(sheet: GrayImage, textMap: GrayImage, masks: RuleMasks): Segment[] {
  const strokes = computeStrokeMap(sheet, masks);
  const cutMap = { ...textMap, pixels: textMap.pixels.slice() };
  for (const { pixels } of [masks.horizontalMask, masks.verticalMask]) {
    for (let index = 0; index < pixels.length; index++)
      if (pixels[index] !== 0) cutMap.pixels[index] = 0;
  }
  const candidates = findTextCores(cutMap).flatMap((core) => refineCore(strokes, core, masks));
  const peaks = candidates.map((segment) => measurePeak(strokes, segment));
  const typicalPeak = getMedian(peaks);
  // Cutting leaves slivers of a core beside a rule, which hold only noise.
  const detected = candidates.filter(
    (segment, index) =>
      getWidth(segment) > 3 &&
      (getHeight(segment) > 0.45 * TEXT_HEIGHT || isDash(segment)) &&
      (getWidth(segment) > TEXT_HEIGHT || peaks[index]! > 0.25 * typicalPeak),
  );
  const segments = [...detected, ...findUndetectedSegments(strokes, detected, typicalPeak)];
  checkTextCount(segments.length);
  return groupLinked(segments, (first, second) => belongToOneSegment(first, second, masks)).map(
    (group) => ({
      ...getUnion(group),
      inkRuns: mergeIntervals(group.flatMap((segment) => segment.inkRuns)),
      isDetected: group.some((segment) => segment.isDetected),
      angle: maxBy(group, getWidth)?.angle ?? 0,
    }),
  );
}
