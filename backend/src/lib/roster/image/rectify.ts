import {
  containsPoint,
  getBounds,
  getCorners,
  getFrame,
  getIntersection,
  padRectangle,
  rotatePoint,
  transposePoint,
  type PointTransform,
} from "../table/geometry";
import { getFraction, getMedian, getQuantile } from "../table/statistics";
import { findColumnPencil, findRowPencil } from "./alignment";
import { hasDrawnFrames } from "./drawn-frames";
import { fitFlattening } from "./flatten";
import {
  determinesPencil,
  getEndpoints,
  isDirected,
  isReliableEdge,
  TEXT_DEVIATION,
  traceEdgeGuides,
  type EdgeGuides,
} from "./guides";
import {
  createHomography,
  fitPencil,
  getSlope,
  transformGuide,
  type Guide,
  type InvertibleTransform,
} from "./perspective";
import type { GrayImage } from "./raster";
import { isElongated, MIN_COMPLETE_LINE_COUNT, type TextSurvey } from "./survey";
import { getSheetScale, renderView, type View } from "./view";

// Lengths are in text heights.
const TRACING_MARGIN = { x: 100, y: 10 };
const SHEET_MARGIN = 4;
/** A survey with fewer lines may have found only the headings. */
const MIN_BODY_LINE_COUNT = 20;
/** In radians. Screenshots and scans within this of a right angle are not resampled at a slant. */
const SNAP_ANGLE = 0.01;
const NO_EDGES: EdgeGuides = { horizontal: [], vertical: [] };

/** Rotates the text upright, centers it and scales it to a text height of 1. */
function createDeskewTransform({ lines, angle, textHeight }: TextSurvey): InvertibleTransform {
  const rightAngle = (Math.round(angle / (Math.PI / 2)) * Math.PI) / 2;
  const rotation = Math.abs(angle - rightAngle) < SNAP_ANGLE ? rightAngle : angle;
  const centerX = getMedian(lines.map((line) => line.center.x));
  const centerY = getMedian(lines.map((line) => line.center.y));
  return {
    toSheet: ({ x, y }) =>
      rotatePoint({ x: (x - centerX) / textHeight, y: (y - centerY) / textHeight }, -rotation),
    toImage(point) {
      const { x, y } = rotatePoint(point, rotation);
      return { x: centerX + x * textHeight, y: centerY + y * textHeight };
    },
  };
}

/** The center line of each text line that runs in the reading direction, left to right. */
function createTextGuides(survey: TextSurvey, toSheet: PointTransform): Guide[] {
  return survey.lines
    .map((line) => {
      const offset = rotatePoint(
        { x: line.length / 2, y: 0 },
        isElongated(line) ? line.angle : survey.angle,
      );
      const first = toSheet({ x: line.center.x - offset.x, y: line.center.y - offset.y });
      const second = toSheet({ x: line.center.x + offset.x, y: line.center.y + offset.y });
      const [from, to] = first.x < second.x ? [first, second] : [second, first];
      return { from, to, deviation: TEXT_DEVIATION };
    })
    .filter((guide) => Math.abs(getSlope(guide)) < 0.7);
}

function fitSheetTransform(edges: EdgeGuides, lines: Guide[]): InvertibleTransform {
  const isAxisAligned = (guides: Guide[]) =>
    getFraction(guides.filter(isReliableEdge), (guide) => Math.abs(getSlope(guide)) < 0.001) > 0.6;
  if (
    isAxisAligned(edges.horizontal) &&
    (isAxisAligned(edges.vertical) || !determinesPencil(edges.vertical))
  ) {
    return { toSheet: (point) => point, toImage: (point) => point };
  }
  // Vertical edges that all lie around the text may be the grain of the wall.
  const starts = lines.map((line) => line.from);
  const interior = getBounds(
    [0.12, 0.88].map((fraction) => ({
      x: getQuantile(
        starts.map(({ x }) => x),
        fraction,
      ),
      y: getQuantile(
        starts.map(({ y }) => y),
        fraction,
      ),
    })),
  );
  const hasColumnRules = edges.vertical.some(
    (guide) =>
      isReliableEdge(guide) &&
      containsPoint(padRectangle(interior, 2, 0), transposePoint(guide.from)),
  );
  const edgePencil =
    hasColumnRules && determinesPencil(edges.vertical) ? fitPencil(edges.vertical) : undefined;
  const columnPencil = findColumnPencil(lines, edgePencil);
  const isRefuted = edgePencil !== undefined && columnPencil !== edgePencil;
  const verticalEdges = hasColumnRules && !isRefuted ? edges.vertical : [];
  const rowPencil = fitPencil([...edges.horizontal, ...lines.filter(isDirected)]);
  const isUnruledCodeGrid =
    getFraction(lines, isDirected) < 0.3 && !determinesPencil(edges.horizontal);
  const homography = createHomography(
    isUnruledCodeGrid ? findRowPencil(lines, rowPencil) : rowPencil,
    columnPencil,
  );
  const toTransposedSheet: PointTransform = (point) =>
    transposePoint(homography.toSheet(transposePoint(point)));
  const flattening = fitFlattening(
    edges.horizontal.map((guide) => transformGuide(guide, homography.toSheet)),
    verticalEdges.map((guide) => transformGuide(guide, toTransposedSheet)),
    lines.map((guide) => transformGuide(guide, homography.toSheet)),
  );
  return {
    toSheet: (point) => flattening.toSheet(homography.toSheet(point)),
    toImage: (point) => homography.toImage(flattening.toImage(point)),
  };
}

/** Renders the part of `source` that holds text with horizontal rows and vertical columns. */
export async function rectifySheet(source: GrayImage, survey: TextSurvey): Promise<View> {
  const deskew = createDeskewTransform(survey);
  const lines = createTextGuides(survey, deskew.toSheet);
  const corners = getCorners(getFrame(source)).map(deskew.toSheet);
  const tracingArea = getIntersection(
    padRectangle(getBounds(getEndpoints(lines)), TRACING_MARGIN.x, TRACING_MARGIN.y),
    getBounds(corners),
  );
  const tracedEdges = await traceEdgeGuides(source, deskew.toImage, tracingArea, lines);
  const isFramed = hasDrawnFrames(tracedEdges.horizontal, lines, deskew.toImage);
  const edges = isFramed ? NO_EDGES : tracedEdges;
  const { toSheet, toImage } = fitSheetTransform(edges, lines);

  // Rules extend the area to cells whose text the survey missed.
  const content = [
    ...getEndpoints([...lines, ...edges.horizontal.filter(isReliableEdge)]),
    ...getEndpoints(edges.vertical.filter(isReliableEdge)).map(transposePoint),
  ];
  // A sparse survey may have found only the names of a grid of single letters.
  const margin =
    lines.length < MIN_COMPLETE_LINE_COUNT ? TRACING_MARGIN : { x: SHEET_MARGIN, y: SHEET_MARGIN };
  const area = getIntersection(
    padRectangle(
      getBounds(content.map(toSheet)),
      margin.x,
      lines.length < MIN_BODY_LINE_COUNT ? margin.x : margin.y,
    ),
    getBounds([...corners, ...content].map(toSheet)),
  );
  return renderView(source, (point) => deskew.toImage(toImage(point)), area, getSheetScale(area));
}
