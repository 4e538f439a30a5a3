import { findTextCores } from "../ocr/detect";
import {
  getCenterY,
  getHeight,
  getOverlap,
  getUnion,
  getWidth,
  getYRange,
  mergeIntervals,
  padRectangle,
  type Interval,
  type Rectangle,
} from "../table/geometry";
import { checkTextCount, TEXT_HEIGHT, type Rules } from "../table/layout";
import { getMedian, groupLinked, maxBy } from "../table/statistics";
import { removeLeadingIcons } from "./icons";
import { findRuns, findTextBand } from "./profiles";
import { cropImage, fillRectangle, snapToPixels, type GrayImage } from "./raster";
import { refineCore } from "./refine-core";
import { eraseRules, type RuleMask } from "./rule-mask";
import type { MaskedRules } from "./rules";
import { completeSidewaysHeadings } from "./sideways";
import { isSpeckled, trimSpecks } from "./specks";
import { computeStrokeMap, measurePeak, padUpToRules, projectStrokes } from "./strokes";
import { enclosesText, findMarks, selectUndetectedSegments } from "./undetected";

/** The ink of a run of text that crosses no rule and has no wide gap. */
export interface Segment extends Rectangle {
  /** The x ranges that hold ink, ascending. */
  inkRuns: Interval[];
  /** False for ink that the text detector did not mark. */
  isDetected: boolean;
  /** The slant that remains after rectification, in radians clockwise. */
  angle: number;
}

const MAX_DESCENDER_LENGTH = 0.625 * TEXT_HEIGHT;

/** True for the shape of a heading that is turned by a right angle to fit a narrow column. */
export const isTall = (bounds: Rectangle) =>
  getHeight(bounds) > Math.max(2 * TEXT_HEIGHT, 1.8 * getWidth(bounds));

export const SIDEWAYS_ANGLE = -Math.PI / 2;

export const isSideways = (segment: Segment) => segment.angle === SIDEWAYS_ANGLE || isTall(segment);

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

/** Extends writing that rests on a rule over the descenders that hang below the rule. */
function includeDescenders(segment: Segment, strokes: GrayImage, rules: Rules): Segment {
  const rule = rules.horizontal.find(
    ({ position, start, end }) =>
      Math.abs(position - segment.bottom) <= 4 && start < segment.left && end > segment.right,
  );
  if (!rule) return segment;
  const top = Math.round(rule.position) + 3;
  const below = cropImage(strokes, { ...segment, top, bottom: top + MAX_DESCENDER_LENGTH });
  const [run] = findRuns(projectStrokes(below, 0.4 * measurePeak(strokes, segment)).rows, 0);
  const isDescender = run?.start === 0 && run.end >= 3 && run.end < MAX_DESCENDER_LENGTH;
  return isDescender ? { ...segment, bottom: top + run.end } : segment;
}

/** True for overlapping segments and for a fragment, such as a dash, next to the rest of its line. */
function belongToOneSegment(first: Segment, second: Segment, mask: RuleMask): boolean {
  const gap = Math.max(first.left, second.left) - Math.min(first.right, second.right);
  if (gap > 0.7 * TEXT_HEIGHT) return false;
  const overlapY = getOverlap(getYRange(first), getYRange(second));
  if (overlapY < 0.6 * Math.min(getHeight(first), getHeight(second))) return false;
  const offsetY = Math.abs(getCenterY(first) - getCenterY(second));
  // A tall mark must not chain the lines beside it together.
  const [shorter, taller] =
    getHeight(first) < getHeight(second) ? [first, second] : [second, first];
  const isLine = shorter.isDetected && getWidth(shorter) > 2 * TEXT_HEIGHT && !isDash(shorter);
  if (isLine && (offsetY > 0.75 * TEXT_HEIGHT || getHeight(taller) > 1.8 * getHeight(shorter)))
    return false;
  if (gap < 0) return true;
  if (offsetY > 0.3 * Math.max(getHeight(first), getHeight(second))) return false;
  if (gap > 2 && Math.min(getWidth(first), getWidth(second)) > 1.6 * TEXT_HEIGHT) return false;
  const leftSegment = first.left < second.left ? first : second;
  return padUpToRules(leftSegment, { x: gap, y: 0 }, mask).right === leftSegment.right + gap;
}

/** Locates the text of a rectified sheet, cutting the detector's lines at the rules. */
export function findSegments(sheet: GrayImage, textMap: GrayImage, rules: MaskedRules): Segment[] {
  const { mask } = rules;
  const strokes = computeStrokeMap(sheet, mask);
  const candidates = findTextCores(eraseRules(textMap, mask)).flatMap((core) =>
    refineCore(strokes, core, mask),
  );
  const peaks = candidates.map((segment) => measurePeak(strokes, segment));
  const typicalPeak = getMedian(peaks);
  // Cutting leaves slivers of a core beside a rule, which hold only noise.
  const detected = candidates
    .filter(
      (segment, index) =>
        getWidth(segment) > 3 &&
        (getHeight(segment) > 0.45 * TEXT_HEIGHT || isDash(segment)) &&
        (getWidth(segment) > TEXT_HEIGHT || peaks[index]! > 0.25 * typicalPeak),
    )
    .map((segment) => includeDescenders(segment, strokes, rules));
  const remainder = { ...strokes, pixels: strokes.pixels.slice() };
  for (const segment of detected) fillRectangle(remainder, padRectangle(segment, 1, 3), 0);
  const marks = findMarks(remainder, typicalPeak).filter((mark) => !enclosesText(mark, detected));
  const segments = [...detected, ...selectUndetectedSegments(marks, remainder, typicalPeak, rules)];
  checkTextCount(segments.length);
  const joined = groupLinked(
    completeSidewaysHeadings(segments, strokes, mask),
    (first, second) => belongToOneSegment(first, second, mask),
    getYRange,
  ).map((group) => ({
    ...getUnion(group),
    inkRuns: mergeIntervals(group.flatMap((segment) => segment.inkRuns)),
    isDetected: group.some((segment) => segment.isDetected),
    angle: maxBy(group, getWidth)?.angle ?? 0,
  }));
  const trimmed = isSpeckled(marks, getUnion(detected))
    ? joined.flatMap((segment) => trimSpecks(segment, strokes) ?? [])
    : joined;
  return removeLeadingIcons(trimmed, sheet, strokes);
}
