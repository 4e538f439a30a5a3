import {
  getCenterY,
  getDistance,
  getHeight,
  getOverlap,
  getWidth,
  getYRange,
  mergeIntervals,
  type Rectangle,
} from "../table/geometry";
import { TEXT_HEIGHT } from "../table/layout";
import { findRuns } from "./profiles";
import { cropImage, type GrayImage } from "./raster";
import type { RuleMask } from "./rule-mask";
import { isTall, SIDEWAYS_ANGLE, type Segment } from "./segments";
import { measurePeak, padUpToRules, projectStrokes } from "./strokes";

// The detector cuts a heading that is turned by a right angle into pieces, as if they were lines.

const MAX_HEADING_WIDTH = 1.8 * TEXT_HEIGHT;
const MAX_HEADING_LENGTH = 14 * TEXT_HEIGHT;
/** Letters follow each other more closely than stacked lines do. */
const MAX_LETTER_GAP = 0.15 * TEXT_HEIGHT;
const MAX_WORD_GAP = 0.8 * TEXT_HEIGHT;
const MIN_HEADING_COUNT = 3;

/** Extends `bounds` up and down, within its cell, over the ink that has no gap above `maxGap`. */
function extendVertically(
  bounds: Rectangle,
  maxGap: number,
  strokes: GrayImage,
  mask: RuleMask,
): Rectangle {
  const window = padUpToRules(bounds, { x: 0, y: MAX_HEADING_LENGTH }, mask);
  const threshold = 0.33 * measurePeak(strokes, bounds);
  const runs = findRuns(projectStrokes(cropImage(strokes, window), threshold).rows, 0).map(
    ({ start, end }) => ({ start: window.top + start, end: window.top + end }),
  );
  const { start: top, end: bottom } = mergeIntervals([getYRange(bounds), ...runs], maxGap).find(
    (range) => getOverlap(range, getYRange(bounds)) > 0,
  )!;
  return { ...bounds, top, bottom };
}

/** In a row of sideways headings, extends each piece to its whole heading. */
export function completeSidewaysHeadings(
  segments: Segment[],
  strokes: GrayImage,
  mask: RuleMask,
): Segment[] {
  const isNarrow = (bounds: Rectangle) => getWidth(bounds) < MAX_HEADING_WIDTH;
  const lines = segments.filter((segment) => !isNarrow(segment));
  const overlapsLine = (bounds: Rectangle) => lines.some((line) => getDistance(line, bounds) < 0);
  const headings = segments
    .filter(
      (segment) =>
        isNarrow(segment) &&
        getWidth(segment) > 0.7 * TEXT_HEIGHT &&
        getHeight(segment) > 1.4 * TEXT_HEIGHT,
    )
    .map((segment) => extendVertically(segment, MAX_LETTER_GAP, strokes, mask))
    .filter((bounds) => isTall(bounds) && !overlapsLine(bounds));
  return segments.map((segment) => {
    if (headings.length < MIN_HEADING_COUNT || !isNarrow(segment)) return segment;
    const whole = extendVertically(segment, MAX_WORD_GAP, strokes, mask);
    const levelHeadings = headings.filter(
      (heading) => getCenterY(heading) > whole.top && getCenterY(heading) < whole.bottom,
    );
    const isTurned =
      levelHeadings.length >= MIN_HEADING_COUNT &&
      !overlapsLine(whole) &&
      getHeight(whole) > 1.4 * Math.max(TEXT_HEIGHT, getWidth(whole));
    return isTurned ? { ...segment, ...whole, angle: SIDEWAYS_ANGLE } : segment;
  });
}
