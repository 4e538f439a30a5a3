import { sumBy } from "@rotapin/core/collections";
import { getBounds, getHeight, getWidth, transposePoint, type Point } from "../table/geometry";
import { clamp, maxBy } from "../table/statistics";
import { TEXT_DEVIATION } from "./guides";
import { PARALLEL_PENCIL, type Guide, type Pencil } from "./perspective";

// Evidence of rows and columns from the positions of text lines alone. Lengths are in text heights.

function getMiddle({ from, to }: Guide): Point {
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

/** Guides from each text line to the next one on its right that is level with it under `getY`. */
export function linkRowNeighbors(lines: Guide[], getY: (point: Point) => number): Guide[] {
  const nodes = lines.map(getMiddle).map((point) => ({ point, y: getY(point) }));
  return nodes.flatMap(({ point, y }) => {
    const candidates = nodes.filter(
      (other) => other.point.x > point.x + 1 && Math.abs(other.y - y) < 0.5,
    );
    const nearest = maxBy(candidates, (other) => -other.point.x);
    return nearest ? [{ from: point, to: nearest.point, deviation: TEXT_DEVIATION }] : [];
  });
}

const ALIGNMENT_BIN_WIDTH = 0.4;
const ALIGNMENT_BIN_COUNT = 1024;

/** The number of pairs of `points` that lie on a common line of the column pencil. */
function countAlignedPairs(
  points: Point[],
  { slope, convergence }: Pencil,
  histogram: Float32Array,
): number {
  histogram.fill(0);
  let pairCount = 0;
  for (const { x, y } of points) {
    const intercept = (x - slope * y) / (1 - convergence * y);
    const position = intercept / ALIGNMENT_BIN_WIDTH + ALIGNMENT_BIN_COUNT / 2;
    const bin = Math.floor(position);
    if (!(bin >= 1 && bin < ALIGNMENT_BIN_COUNT - 2)) continue;
    const weight = position - bin;
    pairCount += histogram[bin]! * (1 - weight) + histogram[bin + 1]! * weight;
    histogram[bin - 1]! += (1 - weight) / 2;
    histogram[bin]! += 1 - weight / 2;
    histogram[bin + 1]! += (1 + weight) / 2;
    histogram[bin + 2]! += weight / 2;
  }
  return pairCount;
}

/** Of the pencils within `stepCount` steps of `initial`, the one that aligns the most points. */
function searchPencil(pointSets: Point[][], initial: Pencil, stepCount: number): Pencil {
  const bounds = getBounds(pointSets.flat());
  const extent = Math.max(getWidth(bounds), getHeight(bounds), 1);
  const histogram = new Float32Array(ALIGNMENT_BIN_COUNT);
  const scorePencil = (pencil: Pencil) => {
    const prior =
      1 -
      0.3 * Math.abs(pencil.slope - initial.slope) -
      0.15 * extent * Math.abs(pencil.convergence - initial.convergence);
    return prior * (1 + sumBy(pointSets, (points) => countAlignedPairs(points, pencil, histogram)));
  };
  // One coarse step moves the far ends of a line by about the width of a histogram peak.
  const coarseStep = clamp(1 / getHeight(bounds), 0.012, 0.02);
  let best = initial;
  for (const { step, radius } of [
    { step: coarseStep, radius: stepCount },
    { step: coarseStep / 5, radius: 5 },
  ]) {
    const offsets = Array.from({ length: 2 * radius + 1 }, (_, index) => (index - radius) * step);
    const { slope, convergence } = best;
    const candidates = offsets.flatMap((slopeOffset) =>
      offsets.map((offset) => ({
        slope: slope + slopeOffset,
        convergence: convergence + (2.5 * offset) / extent,
      })),
    );
    best = maxBy(candidates, scorePencil) ?? best;
  }
  return best;
}

/**
 * The pencil that best aligns the starts, middles or ends of `lines`. `edgePencil`, which comes from
 * vertical edges, is preferred unless it aligns them worse than no correction at all.
 */
export function findColumnPencil(lines: Guide[], edgePencil?: Pencil): Pencil {
  const pointSets = [
    lines.map((line) => line.from),
    lines.map(getMiddle),
    lines.map((line) => line.to),
  ];
  const histogram = new Float32Array(ALIGNMENT_BIN_COUNT);
  const countPairs = (pencil: Pencil) =>
    sumBy(pointSets, (points) => countAlignedPairs(points, pencil, histogram));
  return edgePencil && countPairs(edgePencil) >= 0.85 * countPairs(PARALLEL_PENCIL)
    ? edgePencil
    : searchPencil(pointSets, PARALLEL_PENCIL, 20);
}

/** For grids of short codes, which have no direction of their own: refines `estimate` to level them. */
export function findRowPencil(lines: Guide[], estimate: Pencil): Pencil {
  return searchPencil([lines.map(getMiddle).map(transposePoint)], estimate, 12);
}
