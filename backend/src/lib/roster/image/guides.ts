import { sumBy } from "@rotapin/core/collections";
import {
  containsPoint,
  getBounds,
  getFrame,
  getHeight,
  getWidth,
  padRectangle,
  transposePoint,
  type Point,
  type PointTransform,
  type Rectangle,
} from "../table/geometry";
import { getFraction, getQuantile } from "../table/statistics";
import { STRIP_HEIGHT, traceEdges, type EdgeDirection } from "./edges";
import { getSlope, type Guide } from "./perspective";
import {
  createImage,
  cropImage,
  fillRectangle,
  getLevel,
  getLevelQuantile,
  type GrayImage,
} from "./raster";
import { renderView } from "./view";

// Evidence of the sheet's row and column directions. Lengths are in text heights.

const TRACING_PIXELS_PER_UNIT = 10;
const MAX_TRACING_PIXELS = 2_500_000;
const MIN_EDGE_LENGTH = 4;
const EDGE_GUIDE_LENGTH = 2.4;
const EDGE_DEVIATION = 0.04;
/** Edges of at least this length are trusted fully; shorter ones may be parts of glyphs. */
const RELIABLE_EDGE_LENGTH = 16;
const TEXT_PROXIMITY = 3;
const MIN_PAPER_BRIGHTNESS = 0.75;
const MIN_GRID_CROSSING_COUNT = 12;
const MIN_DIRECTED_LINE_LENGTH = 3;
export const TEXT_DEVIATION = 0.2;

export interface EdgeGuides {
  horizontal: Guide[];
  /** Transposed. */
  vertical: Guide[];
}

/** Guides along the rules and fill boundaries near `lines`. */
export async function traceEdgeGuides(
  source: GrayImage,
  toSource: PointTransform,
  area: Rectangle,
  lines: Guide[],
): Promise<EdgeGuides> {
  const scale = Math.min(
    TRACING_PIXELS_PER_UNIT,
    Math.sqrt(MAX_TRACING_PIXELS / (getWidth(area) * getHeight(area))),
  );
  const view = await renderView(source, toSource, area, scale);
  const toPixels = ({ x, y }: Point) => ({ x: (x - area.left) * scale, y: (y - area.top) * scale });
  const toUnits = ({ x, y }: Point) => ({ x: area.left + x / scale, y: area.top + y / scale });

  const traceView = (direction: EdgeDirection) =>
    traceEdges(view.image, direction, MIN_EDGE_LENGTH * scale, 1.3);
  const horizontalEdges = traceView("horizontal").map((edge) => edge.map(transposePoint));
  const verticalEdges = traceView("vertical");

  // Near text, the mask holds the level of the paper, which tells it from the wall behind it.
  const sheetMask = createImage(view.image);
  const patches = lines
    .map(({ from, to }) => getBounds([from, to].map(toPixels)))
    .map((bounds) => ({
      bounds,
      level: getLevelQuantile(cropImage(view.image, padRectangle(bounds, scale)), 0.5),
    }));
  for (const { bounds, level } of patches.sort((a, b) => a.level - b.level)) {
    fillRectangle(sheetMask, padRectangle(bounds, TEXT_PROXIMITY * scale), Math.max(1, level));
  }
  const isOnSheet = (point: Point) => {
    const paperLevel = getLevel(sheetMask, point);
    const sideLevels = [-2, 2].map((offset) =>
      getLevel(view.image, { x: point.x + offset, y: point.y + offset }),
    );
    return paperLevel > 0 && Math.max(...sideLevels) > MIN_PAPER_BRIGHTNESS * paperLevel;
  };
  extendAlongGrid(
    sheetMask,
    horizontalEdges.filter(
      (edge) => edge.filter(isOnSheet).length * STRIP_HEIGHT > MIN_EDGE_LENGTH * scale,
    ),
    verticalEdges,
    scale,
  );
  const interior = padRectangle(getFrame(source), -0.005 * source.width);
  const step = Math.ceil((EDGE_GUIDE_LENGTH * scale) / STRIP_HEIGHT);

  const createGuides = (edge: Point[], orient: PointTransform): Guide[] => {
    if (getFraction(edge, isOnSheet) < 0.3) return [];
    // The boundary of the photo is an edge in the view, but not on the sheet.
    if (!containsPoint(interior, view.toSource(edge[edge.length >> 1]!))) return [];
    const length = (edge.length * STRIP_HEIGHT) / scale;
    const deviation = EDGE_DEVIATION * Math.max(1, RELIABLE_EDGE_LENGTH / length);
    const points = edge
      .filter((_, index) => index % step === 1)
      .map((point) => orient(toUnits(point)));
    return points.slice(1).map((to, index) => ({ from: points[index]!, to, deviation }));
  };
  return {
    horizontal: horizontalEdges.flatMap((edge) => createGuides(edge, (point) => point)),
    vertical: verticalEdges.flatMap((edge) => createGuides(edge, transposePoint)),
  };
}

/** Adds the grid rows that lead out of `mask`, since the survey misses cells of single letters. */
function extendAlongGrid(
  mask: GrayImage,
  horizontalEdges: Point[][],
  verticalEdges: Point[][],
  radius: number,
): void {
  const verticalMask = createImage(mask);
  const drawEdge = (image: GrayImage, edge: Point[], padding: number) => {
    for (const point of edge) fillRectangle(image, padRectangle(getBounds([point]), padding), 1);
  };
  for (const edge of verticalEdges) drawEdge(verticalMask, edge, STRIP_HEIGHT / 2);
  const gridRows = horizontalEdges.filter(
    (edge) => sumBy(edge, (point) => getLevel(verticalMask, point)) >= MIN_GRID_CROSSING_COUNT,
  );
  for (const edge of gridRows)
    drawEdge(
      mask,
      edge.filter((point) => getLevel(mask, point) === 0),
      radius,
    );
}

export const isReliableEdge = (guide: Guide) => guide.deviation <= 1.6 * EDGE_DEVIATION;

export const getEndpoints = (guides: Guide[]) => guides.flatMap(({ from, to }) => [from, to]);

export const isDirected = ({ from, to }: Guide) => to.x - from.x >= MIN_DIRECTED_LINE_LENGTH;

/** True if long edges lie far enough apart to locate their vanishing point. */
export function determinesPencil(guides: Guide[]): boolean {
  const intercepts = guides
    .filter(isReliableEdge)
    .map((guide) => guide.from.y - getSlope(guide) * guide.from.x);
  return (
    intercepts.length >= 20 && getQuantile(intercepts, 0.85) - getQuantile(intercepts, 0.15) > 12
  );
}
