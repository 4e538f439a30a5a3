import { sumBy } from "@rotapin/core/collections";
import type { Point, PointTransform } from "../table/geometry";
import { maxBy } from "../table/statistics";

/**
 * Two points that have the same y on the flat sheet. Guides for the vertical direction are stored
 * transposed. Coordinates are in text heights from the center of the text.
 */
export interface Guide {
  from: Point;
  to: Point;
  /** The standard deviation of the measured difference in y. */
  deviation: number;
}

/** Lines through one vanishing point: the line with intercept c has slope `slope - convergence * c`. */
export interface Pencil {
  slope: number;
  convergence: number;
}

export interface InvertibleTransform {
  toSheet: PointTransform;
  toImage: PointTransform;
}

export const PARALLEL_PENCIL: Pencil = { slope: 0, convergence: 0 };
const SLOPE_TOLERANCE = 0.025;
const HYPOTHESIS_SAMPLE_SIZE = 16;
/** Keeps the convergence near zero when all guides lie on nearly one line. */
const CONVERGENCE_DAMPING = 2;

export function transformGuide(guide: Guide, transform: PointTransform): Guide {
  return { from: transform(guide.from), to: transform(guide.to), deviation: guide.deviation };
}

export const getSlope = ({ from, to }: Guide) => (to.y - from.y) / (to.x - from.x);

/** Fits by consensus, then by reweighted least squares, so guides off the sheet have no effect. */
export function fitPencil(guides: Guide[]): Pencil {
  if (guides.length === 0) return PARALLEL_PENCIL;
  const lines = guides.map((guide) => ({
    slope: getSlope(guide),
    intercept: guide.from.y - getSlope(guide) * guide.from.x,
    weight: Math.abs(guide.to.x - guide.from.x) / guide.deviation,
  }));
  type Line = (typeof lines)[number];
  const getInlierWeight = (line: Line, { slope, convergence }: Pencil) => {
    const residual = (line.slope - slope + convergence * line.intercept) / SLOPE_TOLERANCE;
    return line.weight / (1 + residual * residual);
  };

  const stride = Math.ceil(lines.length / HYPOTHESIS_SAMPLE_SIZE);
  const samples = lines
    .toSorted((a, b) => a.intercept - b.intercept)
    .filter((_, index) => index % stride === 0);
  const hypotheses = samples.flatMap((first) =>
    samples
      .filter((second) => second.intercept > first.intercept + 5)
      .map((second) => {
        const convergence = (first.slope - second.slope) / (second.intercept - first.intercept);
        return { slope: first.slope + convergence * first.intercept, convergence };
      }),
  );
  let pencil =
    maxBy([PARALLEL_PENCIL, ...hypotheses], (hypothesis) =>
      sumBy(lines, (line) => getInlierWeight(line, hypothesis)),
    ) ?? PARALLEL_PENCIL;

  for (let iteration = 0; iteration < 4; iteration++) {
    const inliers = lines.map((line) => ({ ...line, weight: getInlierWeight(line, pencil) }));
    const totalWeight = sumBy(inliers, (line) => line.weight);
    const getMean = (getValue: (line: Line) => number) =>
      sumBy(inliers, (line) => line.weight * getValue(line)) / totalWeight;
    const meanSlope = getMean((line) => line.slope);
    const meanIntercept = getMean((line) => line.intercept);
    const convergence =
      -getMean((line) => (line.slope - meanSlope) * (line.intercept - meanIntercept)) /
      (getMean((line) => (line.intercept - meanIntercept) ** 2) + CONVERGENCE_DAMPING);
    pencil = { slope: meanSlope + convergence * meanIntercept, convergence };
  }
  return pencil;
}

/** The homography that fixes the origin and makes `rows` horizontal and `columns` vertical. */
export function createHomography(rows: Pencil, columns: Pencil): InvertibleTransform {
  return {
    toImage({ x, y }) {
      const depth = rows.convergence * x + columns.convergence * y + 1;
      return { x: (x + columns.slope * y) / depth, y: (rows.slope * x + y) / depth };
    },
    toSheet({ x, y }) {
      const row = { x: 1 - rows.convergence * x, y: rows.slope - rows.convergence * y };
      const column = { x: columns.slope - columns.convergence * x, y: 1 - columns.convergence * y };
      // The lower bound keeps points near or beyond the horizon finite.
      const determinant = Math.max(0.2, row.x * column.y - column.x * row.y);
      return {
        x: (x * column.y - y * column.x) / determinant,
        y: (y * row.x - x * row.y) / determinant,
      };
    },
  };
}
