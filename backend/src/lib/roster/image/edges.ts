import type { Point } from "../table/geometry";
import { getFraction, getMedian } from "../table/statistics";
import type { GrayImage } from "./raster";

export interface EdgePoint extends Point {
  /** The signed horizontal gradient, in gray levels over two pixels. */
  gradient: number;
  /** False in the ringing beside a far stronger edge, and on the soft edge of a shadow. */
  isDistinct: boolean;
}

/** A near-vertical edge, top to bottom, with one point in each strip that it crosses. */
export type Edge = EdgePoint[];

/** Rows are averaged in strips of this height, which suppresses noise but not vertical edges. */
export const STRIP_HEIGHT = 4;
const MIN_GRADIENT = 2.5;
const NOISE_MULTIPLE = 3.5;
const RINGING_RADIUS = 5;
const FLANK_OFFSET = 3;
const SLOPE_WINDOW = 5;

function computeStripGradients({ width, height, pixels }: GrayImage): Float32Array[] {
  return Array.from({ length: Math.floor(height / STRIP_HEIGHT) }, (_, stripIndex) => {
    const gradients = new Float32Array(width);
    const offset = stripIndex * STRIP_HEIGHT * width;
    for (let x = 1; x < width - 1; x++) {
      let sum = 0;
      for (let row = 0, index = offset + x; row < STRIP_HEIGHT; row++, index += width) {
        sum += pixels[index + 1]! - pixels[index - 1]!;
      }
      gradients[x] = sum / STRIP_HEIGHT;
    }
    return gradients;
  });
}

function estimateNoise(strips: Float32Array[]): number {
  const samples: number[] = [];
  for (const gradients of strips) {
    for (let x = 1; x < gradients.length; x += 53) samples.push(Math.abs(gradients[x]!));
  }
  return getMedian(samples);
}

function findPeaks(gradients: Float32Array, y: number, threshold: number): EdgePoint[] {
  const peaks: EdgePoint[] = [];
  for (let x = 1; x < gradients.length - 1; x++) {
    const gradient = gradients[x]!;
    if (Math.abs(gradient) < threshold) continue;
    const rise = gradient - gradients[x - 1]!;
    const fall = gradient - gradients[x + 1]!;
    if (rise * gradient <= 0 || fall * gradient < 0) continue;
    let strongest = 0;
    const end = Math.min(gradients.length - 1, x + RINGING_RADIUS);
    for (let index = Math.max(0, x - RINGING_RADIUS); index <= end; index++) {
      strongest = Math.max(strongest, Math.abs(gradients[index]!));
    }
    const flanks = (gradients[x - FLANK_OFFSET] ?? 0) + (gradients[x + FLANK_OFFSET] ?? 0);
    const isDistinct = strongest < 3.5 * Math.abs(gradient) && flanks / gradient < 1.1;
    // The vertex of the parabola through the three samples gives the subpixel position.
    peaks.push({
      x: x + rise / (rise + fall),
      y,
      gradient,
      isDistinct,
    });
  }
  return peaks;
}

function predictNextX(edge: Edge): number {
  const last = edge[edge.length - 1]!;
  const stepCount = Math.min(SLOPE_WINDOW, edge.length - 1);
  return stepCount < 2
    ? last.x
    : last.x + (last.x - edge[edge.length - 1 - stepCount]!.x) / stepCount;
}

/**
 * Traces the unbroken near-vertical edges of at least `minLength` pixels: both sides of rules and
 * the boundaries of fills. An edge may deviate from its course by `tolerance` pixels per strip.
 */
export function traceVerticalEdges(image: GrayImage, minLength: number, tolerance: number): Edge[] {
  const strips = computeStripGradients(image);
  const threshold = Math.max(MIN_GRADIENT, NOISE_MULTIPLE * estimateNoise(strips));
  const minPointCount = Math.ceil(minLength / STRIP_HEIGHT);
  const edges: Edge[] = [];
  let openEdges: Edge[] = [];
  strips.forEach((gradients, stripIndex) => {
    const peaks = findPeaks(gradients, (stripIndex + 0.5) * STRIP_HEIGHT, threshold);
    const predecessors = new Array<Edge | undefined>(peaks.length);
    let firstIndex = 0;
    for (const edge of openEdges) {
      const last = edge[edge.length - 1]!;
      const expectedX = predictNextX(edge);
      while (firstIndex < peaks.length && peaks[firstIndex]!.x < last.x - STRIP_HEIGHT)
        firstIndex++;
      for (let index = firstIndex; index < peaks.length; index++) {
        const peak = peaks[index]!;
        if (peak.x > expectedX + tolerance) break;
        if (peak.x < expectedX - tolerance || peak.gradient * last.gradient < 0) continue;
        if (edge.length > (predecessors[index]?.length ?? 0)) predecessors[index] = edge;
        break;
      }
    }
    openEdges = peaks.map((peak, index) => {
      const edge = predecessors[index] ?? [];
      if (edge.push(peak) === minPointCount) edges.push(edge);
      return edge;
    });
  });
  return edges.filter((edge) => getFraction(edge, (point) => point.isDistinct) > 0.4);
}
