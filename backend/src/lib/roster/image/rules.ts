import {
  getBounds,
  getHeight,
  getWidth,
  getXRange,
  padRectangle,
  type Rectangle,
} from "../table/geometry";
import { TEXT_HEIGHT, type Rule, type Rules } from "../table/layout";
import { getFraction, getMedian, groupLinked } from "../table/statistics";
import { STRIP_HEIGHT, traceEdges, type Edge, type EdgeDirection, type EdgePoint } from "./edges";
import type { GrayImage } from "./raster";
import { getFractionInside, measureSquaredPaper, selectRules, type EdgeGroup } from "./rule-filter";
import { createRuleMask, type RuleMask } from "./rule-mask";

export interface MaskedRules extends Rules {
  mask: RuleMask;
}

const MIN_EDGE_LENGTH = 1.5 * TEXT_HEIGHT;
const MAX_RULE_THICKNESS = 0.35 * TEXT_HEIGHT;
/** Shorter than a table row, so the gap at a merged cell stays open. */
const MAX_BRIDGED_GAP = 1.3 * TEXT_HEIGHT;
const MAX_CODE_WIDTH = 2.25 * TEXT_HEIGHT;
const STEADY_POINT_COUNT = 5;

const transposeRectangle = ({ left, top, right, bottom }: Rectangle): Rectangle => ({
  left: top,
  top: left,
  right: bottom,
  bottom: right,
});

function createEdgeGroup(unsortedPoints: EdgePoint[]): EdgeGroup {
  const points = unsortedPoints.toSorted((a, b) => a.y - b.y);
  return {
    points,
    position: getMedian(points.map((point) => point.x)),
    start: points[0]!.y - STRIP_HEIGHT / 2,
    end: points.at(-1)!.y + STRIP_HEIGHT / 2,
    strength: getMedian(points.map((point) => Math.abs(point.gradient))),
  };
}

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

/** True for a few short edges in a row: the feet of codes that the text detector missed. */
function isBaseline(edges: Edge[]): boolean {
  return (
    edges.every((edge) => edge.length * STRIP_HEIGHT <= MAX_CODE_WIDTH) &&
    getHeight(getBounds(edges.flat())) < 5 * MAX_CODE_WIDTH
  );
}

/** For the horizontal `direction`, `textAreas` and the result are transposed. */
function traceRules(
  image: GrayImage,
  direction: EdgeDirection,
  textAreas: Rectangle[],
): EdgeGroup[] {
  const paddedAreas = textAreas.map((area) => padRectangle(area, 2));
  const edges = traceEdges(image, direction, MIN_EDGE_LENGTH, 1).filter(
    (edge) =>
      Math.abs(edge.at(-1)!.x - edge[0]!.x) <= 1 + 0.08 * edge.length * STRIP_HEIGHT &&
      hasSteadyContrast(edge) &&
      (1 - getFractionInside(edge, paddedAreas)) * edge.length >= Math.max(1.5, 0.15 * edge.length),
  );
  return selectRules(
    groupLinked(edges, belongToOneRule, (edge) =>
      getXRange(padRectangle(getBounds(edge), MAX_RULE_THICKNESS / 2)),
    )
      .filter((group) => direction === "vertical" || !isBaseline(group))
      .map((group) => createEdgeGroup(group.flat())),
    textAreas,
  );
}

/** Removes a tall letter above or below a table that lines up with a column rule and so prolongs it. */
function trimOverhangs(
  group: EdgeGroup,
  horizontalRules: Rule[],
  textAreas: Rectangle[],
): EdgeGroup {
  const crossings = horizontalRules
    .filter(
      ({ start, end, position }) =>
        start < group.position &&
        group.position < end &&
        position > group.start - MAX_RULE_THICKNESS &&
        position < group.end + MAX_RULE_THICKNESS,
    )
    .map((rule) => rule.position);
  const [top, bottom] = [Math.min(...crossings), Math.max(...crossings)];
  const strays = [
    group.points.filter(({ y }) => y < top),
    group.points.filter(({ y }) => y > bottom),
  ]
    .filter(
      (points) =>
        getHeight(getBounds(points)) < 3 * TEXT_HEIGHT &&
        getFractionInside(points, textAreas) > 0.4,
    )
    .flat();
  const points = group.points.filter((point) => !strays.includes(point));
  return points.length > 0 ? createEdgeGroup(points) : group;
}

/** Rectangles that cover the pixels of a rule. */
function listLinks({ points }: EdgeGroup): Rectangle[] {
  return points
    .slice(1)
    .map((point, index) => getBounds([points[index]!, point]))
    .filter((link) => getWidth(link) <= MAX_RULE_THICKNESS)
    .map((link) => padRectangle(link, 0.5, STRIP_HEIGHT / 2));
}

/** Finds the rules of a rectified sheet. `textAreas` approximate the ink of its text lines. */
export function findRules(sheet: GrayImage, textAreas: Rectangle[]): MaskedRules {
  const transposedAreas = textAreas.map(transposeRectangle);
  // A line along the middle of text is a strikeout or a fold.
  const middleBands = transposedAreas.map((area) => padRectangle(area, -0.25 * getWidth(area), 0));
  const verticalLines = traceRules(sheet, "vertical", textAreas);
  const minStrength = measureSquaredPaper(verticalLines, textAreas);
  const horizontal = traceRules(sheet, "horizontal", transposedAreas).filter(
    ({ points, strength }) =>
      strength > minStrength && getFractionInside(points, middleBands) < 0.2,
  );
  const vertical = verticalLines
    .filter(({ strength }) => strength > minStrength)
    .map((group) => trimOverhangs(group, horizontal, textAreas));
  const mask = createRuleMask(
    sheet,
    horizontal.flatMap(listLinks).map(transposeRectangle),
    vertical.flatMap(listLinks),
  );
  return { horizontal, vertical, mask };
}
