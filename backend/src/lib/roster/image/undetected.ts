import {
  getHeight,
  getWidth,
  getXRange,
  getYRange,
  padRectangle,
  selectInside,
  type Interval,
  type Rectangle,
} from "../table/geometry";
import { TEXT_HEIGHT, type Rule, type Rules } from "../table/layout";
import { clamp } from "../table/statistics";
import { findComponents } from "./components";
import { cropImage, getLevelQuantile, type GrayImage } from "./raster";
import { MAX_GLYPH_HEIGHT, MIN_STROKE_LEVEL } from "./refine-core";
import { isDash, type Segment } from "./segments";
import { findInkBounds, measurePeak } from "./strokes";

// The detector often skips single letters and dashes.

/** Relative to the typical text. Print that shows through the paper is fainter. */
const MIN_CONTRAST = 0.22;
const MAX_LINE_HEIGHT = 1.6 * TEXT_HEIGHT;

/** The bounds of the ink in `remainder`. A mark's own contrast sets its threshold, as fills and glare dim it. */
export function findMarks(remainder: GrayImage, typicalPeak: number): Rectangle[] {
  const minLevel = Math.max(MIN_STROKE_LEVEL, 0.1 * typicalPeak);
  return findComponents(remainder, minLevel).flatMap(({ bounds }) => {
    if (Math.max(getWidth(bounds), getHeight(bounds)) < 4) return [];
    const peak = getLevelQuantile(cropImage(remainder, bounds), 0.995);
    if (peak < MIN_CONTRAST * typicalPeak) return [];
    return findInkBounds(
      remainder,
      bounds,
      clamp(0.3 * peak, minLevel, MIN_CONTRAST * typicalPeak),
    );
  });
}

function hasGlyphSize(bounds: Rectangle): boolean {
  const height = getHeight(bounds) / TEXT_HEIGHT;
  const width = getWidth(bounds) / TEXT_HEIGHT;
  if (isDash(bounds)) return height > 0.15 && width > 0.3 && width < 1.8;
  // A tall, thin mark is a piece of a fold or a color bar.
  const maxHeight = width > 0.36 * height ? MAX_GLYPH_HEIGHT : 1.55;
  return height > 0.55 && height < maxHeight && width > 0.2 && width < 12;
}

/** A glyph stands out from its surroundings, unlike the grain of a wall or a pinboard. */
function standsOut(bounds: Rectangle, remainder: GrayImage, typicalPeak: number): boolean {
  const surroundings = cropImage(remainder, padRectangle(bounds, TEXT_HEIGHT / 2));
  const peak = measurePeak(remainder, bounds);
  // Faint marks of other shapes are creases, watermarks and the lines of the paper.
  const hasLetterShape =
    Math.min(getWidth(bounds), getHeight(bounds)) > TEXT_HEIGHT / 2 &&
    getHeight(bounds) <= MAX_LINE_HEIGHT;
  const minContrast = hasLetterShape ? MIN_CONTRAST : 1.7 * MIN_CONTRAST;
  return peak > minContrast * typicalPeak && getLevelQuantile(surroundings, 0.4) < 0.1 * peak;
}

/** True for a hatched cell, which has strokes all over, unlike a large glyph. */
function isHatching(bounds: Rectangle, remainder: GrayImage): boolean {
  return (
    Math.min(getWidth(bounds), getHeight(bounds)) > 2 * TEXT_HEIGHT &&
    getLevelQuantile(cropImage(remainder, bounds), 0.35) > 0.15 * measurePeak(remainder, bounds)
  );
}

/** True for a circle or a frame around one of the `detected` segments. */
export function enclosesText(bounds: Rectangle, detected: Segment[]): boolean {
  return (
    getHeight(bounds) > MAX_LINE_HEIGHT &&
    selectInside(detected, bounds).some((segment) => getWidth(segment) > 1.5 * getHeight(segment))
  );
}

/** True for the arc that joins the ends of two sides of a card or a pill. */
function isRoundCorner(bounds: Rectangle, { horizontal, vertical }: Rules): boolean {
  const area = padRectangle(bounds, 0.25 * TEXT_HEIGHT);
  const contains = ({ start, end }: Interval, value: number) => start <= value && value <= end;
  const countEnds = (rules: Rule[], along: Interval, across: Interval) =>
    rules.filter(
      ({ position, start, end }) =>
        contains(across, position) && contains(along, start) !== contains(along, end),
    ).length;
  const horizontalCount = countEnds(horizontal, getXRange(area), getYRange(area));
  return getHeight(bounds) > 1.3 * getWidth(bounds)
    ? horizontalCount >= 2 && getHeight(bounds) > 1.3 * TEXT_HEIGHT
    : horizontalCount > 0 && countEnds(vertical, getYRange(area), getXRange(area)) > 0;
}

/** The glyphs among `marks`, the components of the stroke map's `remainder` outside detected text. */
export function selectUndetectedSegments(
  marks: Rectangle[],
  remainder: GrayImage,
  typicalPeak: number,
  rules: Rules,
): Segment[] {
  return marks
    .filter(
      (bounds) =>
        hasGlyphSize(bounds) &&
        standsOut(bounds, remainder, typicalPeak) &&
        !isHatching(bounds, remainder) &&
        !isRoundCorner(bounds, rules),
    )
    .map((bounds) => ({ ...bounds, inkRuns: [getXRange(bounds)], isDetected: false, angle: 0 }));
}
