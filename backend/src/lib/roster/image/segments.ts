import { findTextCores } from "../ocr/detect";
import {
  getCenterY,
  getHeight,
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
import { checkTextCount, TEXT_HEIGHT, type Rule, type Rules } from "../table/layout";
import { getMedian, groupLinked, maxBy } from "../table/statistics";
import { findComponents } from "./components";
import { findTextBand } from "./profiles";
import { cropImage, fillRectangle, getLevelQuantile, snapToPixels, type GrayImage } from "./raster";
import { MAX_GLYPH_HEIGHT, MIN_STROKE_LEVEL, refineCore } from "./refine-core";
import { eraseRules } from "./rule-mask";
import type { RuleMasks } from "./rules";
import { computeStrokeMap, padUpToRules } from "./strokes";

/** The ink of a run of text that crosses no rule and has no wide gap. */
export interface Segment extends Rectangle {
  /** The x ranges that hold ink, ascending. */
  inkRuns: Interval[];
  /** False for ink that the text detector did not mark. */
  isDetected: boolean;
  /** The slant that remains after rectification, in radians clockwise. */
  angle: number;
}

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
        : height > 0.55 &&
          height < (width > 0.4 * height ? MAX_GLYPH_HEIGHT : 2) &&
          width > 0.2 &&
          width < 12;
      if (!hasGlyphSize) return false;
      // A glyph stands out from its surroundings, unlike the grain of a wall or a pinboard.
      const margin = TEXT_HEIGHT / 2;
      const surroundings = cropImage(remainder, padRectangle(bounds, margin));
      const peak = measurePeak(remainder, bounds);
      return peak > 0.3 * typicalPeak && getLevelQuantile(surroundings, 0.4) < 0.1 * peak;
    })
    .map((bounds) => ({ ...bounds, inkRuns: [getXRange(bounds)], isDetected: false, angle: 0 }));
}

/** True for the arc that joins the ends of two sides of a card. */
function isRoundCorner(bounds: Rectangle, { horizontal, vertical }: Rules): boolean {
  const area = padRectangle(bounds, 0.25 * TEXT_HEIGHT);
  const contains = ({ start, end }: Interval, value: number) => start <= value && value <= end;
  const hasEndWithin = (rules: Rule[], along: Interval, across: Interval) =>
    rules.some(
      ({ position, start, end }) =>
        contains(across, position) && contains(along, start) !== contains(along, end),
    );
  return (
    hasEndWithin(horizontal, getXRange(area), getYRange(area)) &&
    hasEndWithin(vertical, getYRange(area), getXRange(area)) &&
    getHeight(bounds) < 1.3 * getWidth(bounds)
  );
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
export function findSegments(
  sheet: GrayImage,
  textMap: GrayImage,
  masks: Rules & RuleMasks,
): Segment[] {
  const strokes = computeStrokeMap(sheet, masks);
  const candidates = findTextCores(eraseRules(textMap, masks.mask)).flatMap((core) =>
    refineCore(strokes, core, masks),
  );
  const peaks = candidates.map((segment) => measurePeak(strokes, segment));
  const typicalPeak = getMedian(peaks);
  // Cutting leaves slivers of a core beside a rule, which hold only noise.
  const detected = candidates.filter(
    (segment, index) =>
      getWidth(segment) > 3 &&
      (getHeight(segment) > 0.45 * TEXT_HEIGHT || isDash(segment)) &&
      (getWidth(segment) > TEXT_HEIGHT || peaks[index]! > 0.25 * typicalPeak),
  );
  const undetected = findUndetectedSegments(strokes, detected, typicalPeak);
  const segments = [...detected, ...undetected.filter((segment) => !isRoundCorner(segment, masks))];
  checkTextCount(segments.length);
  return groupLinked(
    segments,
    (first, second) => belongToOneSegment(first, second, masks),
    getYRange,
  ).map((group) => ({
    ...getUnion(group),
    inkRuns: mergeIntervals(group.flatMap((segment) => segment.inkRuns)),
    isDetected: group.some((segment) => segment.isDetected),
    angle: maxBy(group, getWidth)?.angle ?? 0,
  }));
}
