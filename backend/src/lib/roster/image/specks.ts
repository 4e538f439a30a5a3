import {
  getHeight,
  getLength,
  getWidth,
  selectInside,
  type Interval,
  type Rectangle,
} from "../table/geometry";
import { TEXT_HEIGHT } from "../table/layout";
import { findRuns } from "./profiles";
import { cropImage, type GrayImage } from "./raster";
import type { Segment } from "./segments";
import { measurePeak, projectStrokes } from "./strokes";

// Toner and dirt leave dots that pass for punctuation at the ends of a line and for dashes.

const MAX_SPECK_SIZE = 0.55 * TEXT_HEIGHT;
const TILES_PER_SIDE = 8;

/** `marks` are the bounds of the ink that lies outside the detected text. */
export function isSpeckled(marks: Rectangle[], textBounds: Rectangle): boolean {
  const dots = selectInside(marks, textBounds).filter((mark) =>
    [getWidth(mark), getHeight(mark)].every((size) => size >= 4 && size <= MAX_SPECK_SIZE),
  );
  // Specks are scattered all over, unlike the dots of a border or a fill.
  const tiles = dots.map(({ left, top }) =>
    [
      (left - textBounds.left) / getWidth(textBounds),
      (top - textBounds.top) / getHeight(textBounds),
    ]
      .map((fraction) => Math.trunc(fraction * TILES_PER_SIDE))
      .join(),
  );
  return new Set(tiles).size > 0.7 * TILES_PER_SIDE ** 2;
}

/** Cuts the specks from both ends of `segment`. Returns null if it holds nothing else. */
export function trimSpecks(segment: Segment, strokes: GrayImage): Segment | null {
  const threshold = 0.25 * measurePeak(strokes, segment);
  const isGlyph = ({ start: left, end: right }: Interval) => {
    const { rows } = projectStrokes(cropImage(strokes, { ...segment, left, right }), threshold);
    return (
      Math.max(...rows) > 1.3 * MAX_SPECK_SIZE ||
      findRuns(rows, 0).some((run) => getLength(run) > MAX_SPECK_SIZE)
    );
  };
  const firstIndex = segment.inkRuns.findIndex(isGlyph);
  if (firstIndex < 0) return null;
  const inkRuns = segment.inkRuns.slice(firstIndex, segment.inkRuns.findLastIndex(isGlyph) + 1);
  return { ...segment, inkRuns, left: inkRuns[0]!.start, right: inkRuns.at(-1)!.end };
}
