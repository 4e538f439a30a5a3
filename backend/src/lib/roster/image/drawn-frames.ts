import type { PointTransform } from "../table/geometry";
import { getMedian, groupConsecutive } from "../table/statistics";
import { isReliableEdge } from "./guides";
import { getSlope, transformGuide, type Guide } from "./perspective";

// Lengths are in text heights.
const MIN_LINE_LENGTH = 5;
const MAX_FRAME_SLOPE = 0.003;
const MIN_TEXT_SLOPE = 0.025;
/** The slope of one text line is noisy, so this many successive lines must agree. */
const WINDOW_SIZE = 7;
/** A ruled table has a rule for each row, but a frame surrounds several rows. */
const MIN_ROWS_PER_EDGE = 2.5;

const sortByY = (guides: Guide[]) => guides.toSorted((a, b) => a.from.y - b.from.y);

/** The number of distinct y positions of `guides`. */
function countRows(guides: Guide[]): number {
  return groupConsecutive(
    sortByY(guides),
    (previous, guide) => guide.from.y - previous.from.y < 0.7,
  ).length;
}

/**
 * True if the edges were drawn on the photo afterwards and so do not show the shape of the paper:
 * they are few and parallel to the picture's border, while the text between them is slanted.
 */
export function hasDrawnFrames(
  horizontalEdges: Guide[],
  lines: Guide[],
  toImage: PointTransform,
): boolean {
  const getImageSlope = (guide: Guide) => getSlope(transformGuide(guide, toImage));
  const frames = horizontalEdges.filter(isReliableEdge);
  const longLines = sortByY(lines.filter(({ from, to }) => to.x - from.x >= MIN_LINE_LENGTH));
  if (frames.length === 0 || countRows(longLines) < MIN_ROWS_PER_EDGE * countRows(frames))
    return false;
  const sortedFrames = sortByY(frames);
  const middleIndex = frames.length >> 1;
  // Rules on the paper converge, so the upper and the lower half would differ in slope.
  const areFramesLevel = [
    sortedFrames.slice(0, middleIndex),
    sortedFrames.slice(middleIndex),
  ].every((half) => Math.abs(getMedian(half.map(getImageSlope))) < MAX_FRAME_SLOPE);
  const slopes = longLines.map(getImageSlope);
  const isTextSlanted = slopes
    .slice(WINDOW_SIZE - 1)
    .some(
      (_, index) => Math.abs(getMedian(slopes.slice(index, index + WINDOW_SIZE))) > MIN_TEXT_SLOPE,
    );
  return areFramesLevel && isTextSlanted;
}
