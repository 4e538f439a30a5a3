import { sumBy } from "@rotapin/core/collections";
import { getHeight, getWidth, type Point, type Rectangle } from "../table/geometry";
import { clamp } from "../table/statistics";
import type { Guide } from "./perspective";

/** A linear combination of node values. */
type Terms = { node: number; factor: number }[];

/** The shapes that a sheet is expected to take. */
export interface ShapePrior {
  /** The standard deviation of the finite difference between nodes, of order `x` and `y`. */
  differences: { x: 0 | 1 | 2 | 3; y: 0 | 1 | 2; deviation: number }[];
  /** A guide that is much steeper than this is an outlier. */
  maxSlope: number;
}

export const NEARLY_FLAT: ShapePrior = {
  differences: [
    { x: 0, y: 0, deviation: 10 },
    { x: 0, y: 1, deviation: 1 },
    { x: 2, y: 0, deviation: 0.06 },
    { x: 1, y: 1, deviation: 0.06 },
  ],
  maxSlope: 0.12,
};

export const FOLDED: ShapePrior = { ...NEARLY_FLAT, maxSlope: 0.48 };

/** Bends far, but the bend changes slowly along and across the rows. */
export const CURLED: ShapePrior = {
  differences: [
    { x: 0, y: 0, deviation: 20 },
    { x: 0, y: 1, deviation: 4 },
    { x: 2, y: 0, deviation: 0.6 },
    { x: 1, y: 1, deviation: 0.6 },
    { x: 3, y: 0, deviation: 0.1 },
    { x: 2, y: 1, deviation: 0.1 },
    { x: 1, y: 2, deviation: 0.02 },
  ],
  maxSlope: 0.48,
};

// Lengths are in text heights. Curl and folds bend a row quickly along its length, while adjacent
// rows bend alike, so nodes are denser along x.
const NODE_SPACING = { x: 4, y: 8 };
const MAX_NODE_COUNT = { x: 32, y: 16 };
/** The factors of the finite difference of each order. */
const DIFFERENCES = [[1], [1, -1], [1, -2, 1], [1, -3, 3, -1]] as const;
/** The slope error at which a guide loses most of its weight in the last reweighting pass. */
const MIN_OUTLIER_SLOPE = 0.03;

/** Normal equations with a symmetric band matrix, of which the upper half is stored. */
class BandedSystem {
  private readonly matrix: Float64Array;
  private readonly vector: Float64Array;

  constructor(
    private readonly size: number,
    private readonly bandwidth: number,
  ) {
    this.matrix = new Float64Array(size * bandwidth);
    this.vector = new Float64Array(size);
  }

  clone(): BandedSystem {
    const copy = new BandedSystem(this.size, this.bandwidth);
    copy.matrix.set(this.matrix);
    copy.vector.set(this.vector);
    return copy;
  }

  addEquation(terms: Terms, target: number, deviation: number): void {
    const weight = 1 / deviation ** 2;
    for (const row of terms) {
      this.vector[row.node]! += weight * row.factor * target;
      for (const column of terms) {
        if (column.node < row.node) continue;
        this.matrix[row.node * this.bandwidth + column.node - row.node]! +=
          weight * row.factor * column.factor;
      }
    }
  }

  /** Gaussian elimination in place; the matrix is positive definite, so it needs no pivoting. */
  solve(): Float64Array {
    const { matrix, vector, size, bandwidth } = this;
    for (let pivot = 0; pivot < size; pivot++) {
      // Only a few long guides need the whole band.
      let width = Math.min(bandwidth, size - pivot);
      while (matrix[pivot * bandwidth + width - 1] === 0) width--;
      for (let offset = 1; offset < width; offset++) {
        const factor = matrix[pivot * bandwidth + offset]! / matrix[pivot * bandwidth]!;
        if (factor === 0) continue;
        vector[pivot + offset]! -= factor * vector[pivot]!;
        for (let column = offset; column < width; column++) {
          matrix[(pivot + offset) * bandwidth + column - offset]! -=
            factor * matrix[pivot * bandwidth + column]!;
        }
      }
    }
    for (let row = size - 1; row >= 0; row--) {
      for (let offset = 1; offset < Math.min(bandwidth, size - row); offset++) {
        vector[row]! -= matrix[row * bandwidth + offset]! * vector[row + offset]!;
      }
      vector[row]! /= matrix[row * bandwidth]!;
    }
    return vector;
  }
}

function addPrior(
  system: BandedSystem,
  prior: ShapePrior,
  columnCount: number,
  rowCount: number,
): void {
  for (const { x, y, deviation } of prior.differences) {
    const stencil = DIFFERENCES[x].flatMap((factorX, column) =>
      DIFFERENCES[y].map((factorY, row) => ({
        offset: column * rowCount + row,
        factor: factorX * factorY,
      })),
    );
    for (let node = 0; node < (columnCount - x) * rowCount; node++) {
      if (node % rowCount >= rowCount - y) continue;
      const terms = stencil.map(({ offset, factor }) => ({ node: node + offset, factor }));
      system.addEquation(terms, 0, deviation);
    }
  }
}

/** Fits a smooth field d over `area` such that y + d is equal at both ends of each guide. */
export function fitDisplacement(
  guides: Guide[],
  area: Rectangle,
  prior: ShapePrior,
): (point: Point) => number {
  const columnCount = clamp(Math.ceil(getWidth(area) / NODE_SPACING.x), 2, MAX_NODE_COUNT.x);
  const rowCount = clamp(Math.ceil(getHeight(area) / NODE_SPACING.y), 2, MAX_NODE_COUNT.y);
  const interpolate = ({ x, y }: Point, sign: number): Terms => {
    const column = clamp((x - area.left) / getWidth(area), 0, 0.9999) * (columnCount - 1);
    const row = clamp((y - area.top) / getHeight(area), 0, 0.9999) * (rowCount - 1);
    const node = Math.floor(column) * rowCount + Math.floor(row);
    const weightX = column - Math.floor(column);
    const weightY = row - Math.floor(row);
    return [
      { node, factor: sign * (1 - weightX) * (1 - weightY) },
      { node: node + 1, factor: sign * (1 - weightX) * weightY },
      { node: node + rowCount, factor: sign * weightX * (1 - weightY) },
      { node: node + rowCount + 1, factor: sign * weightX * weightY },
    ];
  };
  const equations = guides.map((guide) => ({
    guide,
    terms: [...interpolate(guide.to, 1), ...interpolate(guide.from, -1)],
  }));
  const bandwidth = equations.reduce(
    (widest, { terms }) =>
      Math.max(widest, Math.abs(terms[0]!.node - terms[4]!.node) + rowCount + 2),
    3 * rowCount + 1,
  );

  let values: Float64Array = new Float64Array(columnCount * rowCount);
  const evaluate = (terms: Terms) => sumBy(terms, ({ node, factor }) => values[node]! * factor);
  const priorSystem = new BandedSystem(values.length, bandwidth);
  addPrior(priorSystem, prior, columnCount, rowCount);
  for (let outlierSlope = prior.maxSlope; outlierSlope >= MIN_OUTLIER_SLOPE; outlierSlope /= 2) {
    const system = priorSystem.clone();
    for (const { guide, terms } of equations) {
      const target = guide.from.y - guide.to.y;
      const tolerance = outlierSlope * Math.abs(guide.to.x - guide.from.x) + guide.deviation;
      const residual = (evaluate(terms) - target) / tolerance;
      system.addEquation(terms, target, guide.deviation * (1 + residual ** 2));
    }
    values = system.solve();
  }
  return (point) => evaluate(interpolate(point, 1));
}
