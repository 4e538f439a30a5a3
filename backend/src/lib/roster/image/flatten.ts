import { sumBy } from "@rotapin/core/collections";
import {
  getBounds,
  padRectangle,
  transposePoint,
  type Point,
  type Rectangle,
} from "../table/geometry";
import { linkRowNeighbors } from "./alignment";
import { determinesPencil, getEndpoints, isDirected, isReliableEdge } from "./guides";
import { CURLED, fitDisplacement, FOLDED, NEARLY_FLAT, type ShapePrior } from "./mesh";
import type { Guide, InvertibleTransform } from "./perspective";

// Lengths are in text heights.
const MESH_MARGIN = 4;
/** The mean difference in level between the ends of a line, on flat paper. */
const MAX_FLAT_ERROR = 0.07;
/** The flexible prior also fits noise, so it is used only if it leaves this fraction of the error. */
const MAX_CURLED_ERROR = 0.6;

/** Fits the offsets that level the rows of a sheet with few or no rules. */
function fitTextRows(edges: Guide[], lines: Guide[], area: Rectangle): (point: Point) => number {
  const directed = lines.filter(isDirected);
  const guides = [...edges, ...directed];
  const fitPrior = (prior: ShapePrior) => {
    const getOffset = fitDisplacement(guides, area, prior);
    const getY = (point: Point) => point.y + getOffset(point);
    const error =
      sumBy(directed, ({ from, to }) => Math.abs(getY(to) - getY(from))) / directed.length;
    return { prior, getOffset, error };
  };
  const flat = fitPrior(NEARLY_FLAT);
  const curled = flat.error > MAX_FLAT_ERROR ? fitPrior(CURLED) : flat;
  const best = curled.error < MAX_CURLED_ERROR * flat.error ? curled : flat;
  let { getOffset } = best;
  // Each fit brings more cells of a row level, and their links then constrain the next fit.
  for (let iteration = 0; iteration < 2; iteration++) {
    const links = linkRowNeighbors(lines, (point) => point.y + getOffset(point));
    getOffset = fitDisplacement([...guides, ...links], area, best.prior);
  }
  return getOffset;
}

/** Removes the curl and folds that remain after the homography. `verticalEdges` are transposed. */
export function fitFlattening(
  horizontalEdges: Guide[],
  verticalEdges: Guide[],
  lines: Guide[],
): InvertibleTransform {
  const points = getEndpoints([...horizontalEdges, ...lines]);
  const area = padRectangle(getBounds(points), MESH_MARGIN);
  // Many rules outvote a stray edge, so a ruled sheet may bend sharply.
  const getOffsetY = determinesPencil(horizontalEdges)
    ? fitDisplacement([...horizontalEdges, ...lines.filter(isDirected)], area, FOLDED)
    : fitTextRows(horizontalEdges, lines, area);
  const transposedArea = padRectangle(getBounds(points.map(transposePoint)), MESH_MARGIN);
  const getTransposedOffset = fitDisplacement(
    verticalEdges.filter(isReliableEdge),
    transposedArea,
    NEARLY_FLAT,
  );
  const getOffsetX = (point: Point) => getTransposedOffset(transposePoint(point));
  return {
    toSheet: (point) => ({ x: point.x + getOffsetX(point), y: point.y + getOffsetY(point) }),
    toImage(point) {
      // The offsets vary slowly, so two fixed-point iterations invert them.
      const estimate = { x: point.x - getOffsetX(point), y: point.y - getOffsetY(point) };
      return { x: point.x - getOffsetX(estimate), y: point.y - getOffsetY(estimate) };
    },
  };
}
