export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `right` and `bottom` are exclusive. */
export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Interval {
  start: number;
  end: number;
}

export type PointTransform = (point: Point) => Point;

export const getWidth = (rectangle: Rectangle) => rectangle.right - rectangle.left;
export const getHeight = (rectangle: Rectangle) => rectangle.bottom - rectangle.top;
export const getCenterX = (rectangle: Rectangle) => (rectangle.left + rectangle.right) / 2;
export const getCenterY = (rectangle: Rectangle) => (rectangle.top + rectangle.bottom) / 2;
export const getLength = (interval: Interval) => interval.end - interval.start;
export const getMidpoint = (interval: Interval) => (interval.start + interval.end) / 2;
export const getXRange = ({ left, right }: Rectangle): Interval => ({ start: left, end: right });
export const getYRange = ({ top, bottom }: Rectangle): Interval => ({ start: top, end: bottom });
export const transposePoint: PointTransform = ({ x, y }) => ({ x: y, y: x });

export function getCenter(rectangle: Rectangle): Point {
  return { x: getCenterX(rectangle), y: getCenterY(rectangle) };
}

/** Negative for disjoint intervals, where its magnitude is the gap between them. */
export function getOverlap(first: Interval, second: Interval): number {
  return Math.min(first.end, second.end) - Math.max(first.start, second.start);
}

export function containsPoint(rectangle: Rectangle, { x, y }: Point): boolean {
  return x >= rectangle.left && x < rectangle.right && y >= rectangle.top && y < rectangle.bottom;
}

/** The `rectangles` whose centers lie in `area`. */
export function selectInside<Item extends Rectangle>(rectangles: Item[], area: Rectangle): Item[] {
  return rectangles.filter((rectangle) => containsPoint(area, getCenter(rectangle)));
}

/** The larger of the horizontal and the vertical gap; negative for overlapping rectangles. */
export function getDistance(first: Rectangle, second: Rectangle): number {
  return Math.max(
    first.left - second.right,
    second.left - first.right,
    first.top - second.bottom,
    second.top - first.bottom,
  );
}

export function getCorners({ left, top, right, bottom }: Rectangle): Point[] {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function getFrame({ width, height }: Size): Rectangle {
  return { left: 0, top: 0, right: width, bottom: height };
}

export function getBounds(points: Point[]): Rectangle {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

export function getUnion(rectangles: Rectangle[]): Rectangle {
  const union = getBounds([]);
  for (const { left, top, right, bottom } of rectangles) {
    union.left = Math.min(union.left, left);
    union.top = Math.min(union.top, top);
    union.right = Math.max(union.right, right);
    union.bottom = Math.max(union.bottom, bottom);
  }
  return union;
}

export function getIntersection(first: Rectangle, second: Rectangle): Rectangle {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function padRectangle(
  rectangle: Rectangle,
  paddingX: number,
  paddingY = paddingX,
): Rectangle {
  return {
    left: rectangle.left - paddingX,
    top: rectangle.top - paddingY,
    right: rectangle.right + paddingX,
    bottom: rectangle.bottom + paddingY,
  };
}

/** Rotates clockwise about the origin, with the y axis pointing down. */
export function rotatePoint({ x, y }: Point, radians: number): Point {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** The union of `intervals`, ascending, with gaps of up to `maxGap` closed. */
export function mergeIntervals(intervals: Interval[], maxGap = 0): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of intervals.toSorted((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && start - last.end <= maxGap) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** The fraction of `target` that `intervals` cover. */
export function getCoverage(intervals: Interval[], target: Interval): number {
  let coveredLength = 0;
  for (const interval of mergeIntervals(intervals)) {
    coveredLength += Math.max(0, getOverlap(interval, target));
  }
  return coveredLength / getLength(target);
}

/** The gaps between ascending, disjoint `intervals`. */
export function getGaps(intervals: Interval[]): Interval[] {
  return intervals
    .slice(1)
    .map((next, index) => ({ start: intervals[index]!.end, end: next.start }));
}
