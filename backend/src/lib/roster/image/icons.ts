import {
  getBounds,
  getHeight,
  getLength,
  getMidpoint,
  mergeIntervals,
  padRectangle,
  type Interval,
} from "../table/geometry";
import { findRuns } from "./profiles";
import { cropImage, getLevel, getLevelQuantile, type GrayImage } from "./raster";
import type { Segment } from "./segments";
import { projectStrokes } from "./strokes";

// Apps put a clock before a time and a dot before a name, which would be read as characters.

const MIN_ICON_COUNT = 3;
/** In pixels. */
const MAX_SIZE_DIFFERENCE = 2;

function measureInkRows(strokes: GrayImage, segment: Segment, columns: Interval): Interval {
  const top = Math.max(0, segment.top - 2);
  const patch = cropImage(strokes, {
    left: columns.start,
    right: columns.end,
    top,
    bottom: segment.bottom + 2,
  });
  const { rows } = projectStrokes(patch, 0.5 * getLevelQuantile(patch, 0.95));
  const { start = 0, end = 0 } = mergeIntervals(findRuns(rows, 1), Infinity)[0] ?? {};
  return { start: top + start, end: top + end };
}

/** Unlike a wide letter, an icon reaches both above and below the characters that follow it. */
function isOutline(
  first: Interval,
  second: Interval,
  segment: Segment,
  strokes: GrayImage,
): boolean {
  if (getLength(first) < 0.75 * getHeight(segment)) return false;
  const text = measureInkRows(strokes, segment, {
    start: second.start,
    end: second.start + getHeight(segment),
  });
  // Two touching characters, such as "4p" or "(9", protrude together but not each on its own.
  const middle = getMidpoint(first);
  const halves = [
    { start: first.start, end: middle - 2 },
    { start: middle + 2, end: first.end },
  ];
  return halves.every((half) => {
    const icon = measureInkRows(strokes, segment, half);
    const [above, below] = [text.start - icon.start, icon.end - text.end];
    return (
      Math.min(above, below) > 0 &&
      Math.abs(above - below) <= MAX_SIZE_DIFFERENCE &&
      getLength(text) > 0.65 * getLength(icon)
    );
  });
}

/** True for a filled circle or square, followed by a space. */
function isDot(
  first: Interval,
  second: Interval,
  segment: Segment,
  sheet: GrayImage,
  strokes: GrayImage,
): boolean {
  const size = getLength(first);
  if (second.start - first.end < 0.25 * size) return false;
  const rows = measureInkRows(strokes, segment, first);
  const y = getMidpoint(rows);
  const core = cropImage(
    sheet,
    padRectangle(getBounds([{ x: getMidpoint(first), y }]), 0.23 * size),
  );
  const [darkest, lightest] = [Math.min(...core.pixels), Math.max(...core.pixels)];
  const background = getLevel(sheet, { x: (first.end + second.start) / 2, y });
  return (
    Math.abs(getLength(rows) - size) <= MAX_SIZE_DIFFERENCE &&
    lightest - darkest < 0.2 * Math.abs(background - darkest)
  );
}

/** Cuts the icons that recur on the page from the start of `segments`. */
export function removeLeadingIcons(
  segments: Segment[],
  sheet: GrayImage,
  strokes: GrayImage,
): Segment[] {
  const marks = segments.flatMap((segment) => {
    const [first, second] = segment.inkRuns;
    if (!first || !second) return [];
    const [width, height] = [getLength(first), getHeight(segment)];
    if (width < 0.45 * height || width > 1.25 * height || segment.right - second.start < 2 * height)
      return [];
    const isSolid = isDot(first, second, segment, sheet, strokes);
    return {
      segment,
      width,
      isSolid,
      isIcon: isSolid || isOutline(first, second, segment, strokes),
    };
  });
  const icons = marks.filter(({ width, isSolid, isIcon }) => {
    if (!isIcon) return false;
    const alike = marks.filter((other) => Math.abs(other.width - width) <= MAX_SIZE_DIFFERENCE);
    const iconCount = alike.filter((other) => other.isIcon).length;
    // An outline protrudes by about a pixel, which noise does to a few letters too.
    return iconCount >= Math.max(MIN_ICON_COUNT, isSolid ? 0 : 0.5 * alike.length);
  });
  return segments.map((segment) => {
    if (!icons.some((icon) => icon.segment === segment)) return segment;
    const inkRuns = segment.inkRuns.slice(1);
    return { ...segment, inkRuns, left: inkRuns[0]!.start };
  });
}
