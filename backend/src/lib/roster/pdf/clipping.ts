import {
  containsPoint,
  getBounds,
  getIntersection,
  padRectangle,
  type Point,
  type PointTransform,
  type Rectangle,
} from "../table/geometry";
import { getObjectBounds, readNumbers, type PdfHandle } from "./pdfium";

/** In points. */
const ORIGIN_TOLERANCE = 3;
const EDGE_INSET = 1;

function listClipBounds({ library, pointer }: PdfHandle): Rectangle[] {
  const clipPath = library.FPDFPageObj_GetClipPath(pointer);
  const readPoint = (pathIndex: number, segmentIndex: number): Point => {
    const segment = library.FPDFClipPath_GetPathSegment(clipPath, pathIndex, segmentIndex);
    const [x = 0, y = 0] = readNumbers(library, "float", 2, (address) =>
      library.FPDFPathSegment_GetPoint(segment, address, address + 4),
    );
    return { x, y };
  };
  return Array.from({ length: library.FPDFClipPath_CountPaths(clipPath) }, (_, pathIndex) => {
    const length = library.FPDFClipPath_CountPathSegments(clipPath, pathIndex);
    return getBounds(Array.from({ length }, (_, index) => readPoint(pathIndex, index)));
  });
}

/**
 * A spreadsheet clips text that is wider than its cell. The returned transform moves the clipped
 * part of `textObject`, which starts at `origin`, to the cell's edge and out of the next cell.
 */
export function createClipTransform(textObject: PdfHandle, origin: Point): PointTransform {
  const bounds = getObjectBounds(textObject);
  const { left, right } = listClipBounds(textObject).reduce(getIntersection, bounds);
  // Inside a form, the bounds and the clip path are not in page coordinates.
  const isOnPage = containsPoint(padRectangle(bounds, ORIGIN_TOLERANCE), origin);
  if (!isOnPage || right - left <= 2 * EDGE_INSET) return (point) => point;
  const minX = left > bounds.left ? left + EDGE_INSET : -Infinity;
  const maxX = right < bounds.right ? right - EDGE_INSET : Infinity;
  return ({ x, y }) => ({ x: Math.min(Math.max(x, minX), maxX), y });
}
