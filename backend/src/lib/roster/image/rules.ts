import {
  containsPoint,
  getBounds,
  getWidth,
  padRectangle,
  type Rectangle,
} from "../table/geometry";
import { TEXT_HEIGHT, type Rule, type Rules } from "../table/layout";
import { getFraction, getMedian, groupLinked } from "../table/statistics";
import { STRIP_HEIGHT, traceVerticalEdges, type Edge } from "./edges";
import { createImage, fillRectangle, transposeImage, type GrayImage } from "./raster";

export interface RuleMasks {
  /** Nonzero on the pixels of horizontal rules. */
  horizontalMask: GrayImage;
  verticalMask: GrayImage;
}

/** The edges of one rule: both of its sides, in pieces. */
interface EdgeGroup extends Rule {
  points: Edge;
  strength: number;
}

const MIN_EDGE_LENGTH = 1.5 * TEXT_HEIGHT;
const MAX_RULE_THICKNESS = 0.35 * TEXT_HEIGHT;
/** Shorter than a table row, so the gap at a merged cell stays open. */
const MAX_BRIDGED_GAP = 1.3 * TEXT_HEIGHT;
const STEADY_POINT_COUNT = 5;

const transposeRectangle = ({ left, top, right, bottom }: Rectangle): Rectangle => ({
  left: top,
  top: left,
  right: bottom,
  bottom: right,
});

const getStrength = (points: Edge) => getMedian(points.map((point) => Math.abs(point.gradient)));

/** False for the strokes of stacked glyphs, whose contrast fades between the lines of text. */
function hasSteadyContrast(edge: Edge): boolean {
  const isSteady = new Array<boolean>(edge.length).fill(false);
  for (let start = 0; start + STEADY_POINT_COUNT <= edge.length; start++) {
    let weakest = Infinity;
    let strongest = 0;
    for (let index = start; index < start + STEADY_POINT_COUNT; index++) {
      weakest = Math.min(weakest, Math.abs(edge[index]!.gradient));
      strongest = Math.max(strongest, Math.abs(edge[index]!.gradient));
    }
    if (weakest >= 0.5 * strongest) isSteady.fill(true, start, start + STEADY_POINT_COUNT);
  }
  return getFraction(isSteady, Boolean) >= 0.5;
}

function getFractionInside(points: Edge, rectangles: Rectangle[]): number {
  const bounds = getBounds(points);
  const nearby = rectangles.filter(
    ({ left, top, right, bottom }) =>
      left <= bounds.right && right >= bounds.left && top <= bounds.bottom && bottom >= bounds.top,
  );
  return getFraction(points, (point) =>
    nearby.some((rectangle) => containsPoint(rectangle, point)),
  );
}

function getXNear(edge: Edge, y: number): number {
  const index = Math.round((y - edge[0]!.y) / STRIP_HEIGHT);
  return edge[Math.max(0, Math.min(edge.length - 1, index))]!.x;
}

function belongToOneRule(first: Edge, second: Edge): boolean {
  const start = Math.max(first[0]!.y, second[0]!.y);
  const end = Math.min(first[first.length - 1]!.y, second[second.length - 1]!.y);
  const y = (start + end) / 2;
  return (
    start - end <= MAX_BRIDGED_GAP &&
    Math.abs(getXNear(first, y) - getXNear(second, y)) <= MAX_RULE_THICKNESS
  );
}

/** The candidate vertical rules of `image`, without the edges that belong to `textAreas`. */
function findEdgeGroups(image: GrayImage, textAreas: Rectangle[]): EdgeGroup[] {
  const edges = traceVerticalEdges(image, MIN_EDGE_LENGTH, 1).filter(
    (edge) =>
      Math.abs(edge.at(-1)!.x - edge[0]!.x) <= 1 + 0.08 * edge.length * STRIP_HEIGHT &&
      getFraction(edge, (point) => point.isDominated) < 0.7 &&
      hasSteadyContrast(edge) &&
      (1 - getFractionInside(edge, textAreas)) * edge.length >= Math.max(1.5, 0.15 * edge.length),
  );
  return groupLinked(edges, belongToOneRule).map((group) => {
    const points = group.flat().sort((a, b) => a.y - b.y);
    return {
      points,
      position: getMedian(points.map((point) => point.x)),
      start: points[0]!.y - STRIP_HEIGHT / 2,
      end: points.at(-1)!.y + STRIP_HEIGHT / 2,
      strength: getStrength(points),
    };
  });
}

function drawMask(
  image: GrayImage,
  groups: EdgeGroup[],
  orient: (rectangle: Rectangle) => Rectangle,
): GrayImage {
  const mask = createImage(image);
  for (const { points } of groups) {
    points.slice(1).forEach((point, index) => {
      const link = getBounds([points[index]!, point]);
      if (getWidth(link) <= MAX_RULE_THICKNESS)
        fillRectangle(mask, orient(padRectangle(link, 0.5, STRIP_HEIGHT / 2)), 1);
    });
  }
  return mask;
}

/** Drops folds, shadow boundaries and moiré stripes: weak lines that run through the text. */
function rejectOverlays(groups: EdgeGroup[], textAreas: Rectangle[]): EdgeGroup[] {
  const interiors = textAreas.map((area) => padRectangle(area, -0.5 * TEXT_HEIGHT, 0));
  const longGroups = groups.filter((group) => group.end - group.start > 6 * TEXT_HEIGHT);
  const typicalStrength =
    longGroups.length >= 4 ? getMedian(longGroups.map((group) => group.strength)) : 40;
  return groups.filter(
    (group) =>
      group.strength >= 0.45 * typicalStrength || getFractionInside(group.points, interiors) < 0.1,
  );
}

/** Finds the rules of a rectified sheet. `textAreas` approximate the ink of its text lines. */
export function findRules(sheet: GrayImage, textAreas: Rectangle[]): Rules & RuleMasks {
  const paddedAreas = textAreas.map((area) => padRectangle(area, 2));
  // A line along the middle of text is a strikeout or a fold.
  const middleBands = textAreas
    .map(transposeRectangle)
    .map((area) => padRectangle(area, -0.2 * getWidth(area), 0));
  const horizontal = findEdgeGroups(
    transposeImage(sheet),
    paddedAreas.map(transposeRectangle),
  ).filter((group) => getFractionInside(group.points, middleBands) < 0.2);
  const vertical = rejectOverlays(findEdgeGroups(sheet, paddedAreas), textAreas);
  return {
    horizontal,
    vertical,
    horizontalMask: drawMask(sheet, horizontal, transposeRectangle),
    verticalMask: drawMask(sheet, vertical, (rectangle) => rectangle),
  };
}
