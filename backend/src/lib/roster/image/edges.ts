import type { Point } from "../table/geometry";
import { getFraction, getMedian } from "../table/statistics";
import type { GrayImage } from "./raster";

// Horizontal edges are traced and returned transposed, so the code speaks only of vertical ones.

export type EdgeDirection = "horizontal" | "vertical";

export interface EdgePoint extends Point {
  /** The signed horizontal gradient, in gray levels over two pixels. */
  gradient: number;
}

/** A near-vertical edge, top to bottom, with one point in each strip that it crosses. */
export type Edge = EdgePoint[];

/** A gradient peak in one strip, which is the last of a chain of `length` peaks. */
interface Peak {
  x: number;
  column: number;
  stripIndex: number;
  length: number;
  previous: Peak | null;
  isContinued: boolean;
}

/** Rows are summed in strips of this height, which suppresses noise but not vertical edges. */
export const STRIP_HEIGHT = 4;
const MIN_GRADIENT = 2.5 * STRIP_HEIGHT;
const NOISE_MULTIPLE = 3.5;
const RINGING_RADIUS = 5;
const FLANK_OFFSET = 3;
const MAX_STRIPE_GRADIENT = 30 * STRIP_HEIGHT;
const MAX_STRIPE_PERIOD = 12;
const SLOPE_WINDOW = 5;

function computeStripGradients(
  { width, height, pixels }: GrayImage,
  direction: EdgeDirection,
): Int16Array[] {
  const [columnCount, rowCount, columnStep, rowStep] =
    direction === "vertical" ? [width, height, 1, width] : [height, width, width, 1];
  const stripCount = Math.floor(rowCount / STRIP_HEIGHT);
  const buffer = new Int16Array(stripCount * columnCount);
  return Array.from({ length: stripCount }, (_, stripIndex) => {
    const gradients = buffer.subarray(stripIndex * columnCount, (stripIndex + 1) * columnCount);
    const strip = pixels.subarray(stripIndex * STRIP_HEIGHT * rowStep);
    fillGradients(gradients, strip, columnStep, rowStep);
    return gradients;
  });
}

function fillGradients(
  gradients: Int16Array,
  strip: Uint8Array,
  columnStep: number,
  rowStep: number,
): void {
  let leftSum = 0;
  let middleSum = 0;
  for (let column = 0, index = 0; column < gradients.length; column++, index += columnStep) {
    const rightSum =
      strip[index]! +
      strip[index + rowStep]! +
      strip[index + 2 * rowStep]! +
      strip[index + 3 * rowStep]!;
    if (column >= 2) gradients[column - 1] = rightSum - leftSum;
    leftSum = middleSum;
    middleSum = rightSum;
  }
}

function estimateNoise(strips: Int16Array[]): number {
  const samples: number[] = [];
  for (const gradients of strips) {
    for (let x = 1; x < gradients.length; x += 53) samples.push(Math.abs(gradients[x]!));
  }
  return getMedian(samples);
}

function findPeaks(gradients: Int16Array, stripIndex: number, threshold: number): Peak[] {
  const peaks: Peak[] = [];
  for (let column = 1; column < gradients.length - 1; column++) {
    const gradient = gradients[column]!;
    if (Math.abs(gradient) < threshold) continue;
    const rise = gradient - gradients[column - 1]!;
    const fall = gradient - gradients[column + 1]!;
    if (gradient > 0 ? rise <= 0 || fall < 0 : rise >= 0 || fall > 0) continue;
    // The vertex of the parabola through the three samples gives the subpixel position.
    const x = column + rise / (rise + fall);
    peaks.push({ x, column, stripIndex, length: 1, previous: null, isContinued: false });
  }
  return peaks;
}

/** True for a weak edge between two like it: the moiré in a photo of a screen. */
function isStripe(gradients: Int16Array, column: number): boolean {
  const gradient = gradients[column]!;
  if (Math.abs(gradient) > MAX_STRIPE_GRADIENT) return false;
  return [-1, 1].every((side) => {
    let ratio = 0;
    for (let offset = FLANK_OFFSET; offset <= MAX_STRIPE_PERIOD; offset++)
      ratio = Math.max(ratio, (gradients[column + side * offset] ?? 0) / gradient);
    return ratio > 0.6 && ratio < 1.7;
  });
}

/** False in moiré, in the ringing beside a far stronger edge, and on the soft edge of a shadow. */
function isDistinct(gradients: Int16Array, column: number): boolean {
  const gradient = gradients[column]!;
  const end = Math.min(gradients.length - 1, column + RINGING_RADIUS);
  for (let index = Math.max(0, column - RINGING_RADIUS); index <= end; index++) {
    if (Math.abs(gradients[index]!) >= 3.5 * Math.abs(gradient)) return false;
  }
  const flanks = (gradients[column - FLANK_OFFSET] ?? 0) + (gradients[column + FLANK_OFFSET] ?? 0);
  return flanks / gradient < 1.1 && !isStripe(gradients, column);
}

function predictNextX(last: Peak): number {
  if (last.length < 3) return last.x;
  let first = last;
  while (first.previous && last.length - first.length < SLOPE_WINDOW) first = first.previous;
  return last.x + (last.x - first.x) / (last.length - first.length);
}

function listChain(last: Peak): Peak[] {
  const chain = [];
  for (let peak: Peak | null = last; peak; peak = peak.previous) chain.push(peak);
  return chain.reverse();
}

/**
 * Traces the unbroken edges of at least `minLength` pixels: both sides of rules and the boundaries
 * of fills. An edge may deviate from its course by `tolerance` pixels per strip.
 */
export function traceEdges(
  image: GrayImage,
  direction: EdgeDirection,
  minLength: number,
  tolerance: number,
): Edge[] {
  const strips = computeStripGradients(image, direction);
  const threshold = Math.ceil(Math.max(MIN_GRADIENT, NOISE_MULTIPLE * estimateNoise(strips)));
  const getGradient = ({ stripIndex, column }: Peak) => strips[stripIndex]![column]!;
  const longChainPeaks: Peak[] = [];
  let previousPeaks: Peak[] = [];
  strips.forEach((gradients, stripIndex) => {
    const peaks = findPeaks(gradients, stripIndex, threshold);
    let firstIndex = 0;
    for (const last of previousPeaks) {
      const expectedX = predictNextX(last);
      while (firstIndex < peaks.length && peaks[firstIndex]!.x < last.x - STRIP_HEIGHT)
        firstIndex++;
      for (let index = firstIndex; index < peaks.length; index++) {
        const peak = peaks[index]!;
        if (peak.x > expectedX + tolerance) break;
        if (peak.x < expectedX - tolerance || getGradient(peak) * getGradient(last) < 0) continue;
        if (last.length >= peak.length) {
          peak.previous = last;
          peak.length = last.length + 1;
        }
        break;
      }
    }
    for (const peak of peaks) {
      if (peak.previous) peak.previous.isContinued = true;
      if (peak.length * STRIP_HEIGHT >= minLength) longChainPeaks.push(peak);
    }
    previousPeaks = peaks;
  });
  return longChainPeaks
    .filter((peak) => !peak.isContinued)
    .map(listChain)
    .filter(
      (chain) =>
        getFraction(chain, ({ stripIndex, column }) => isDistinct(strips[stripIndex]!, column)) >
        0.4,
    )
    .map((chain) =>
      chain.map((peak) => ({
        x: peak.x,
        y: (peak.stripIndex + 0.5) * STRIP_HEIGHT,
        gradient: getGradient(peak) / STRIP_HEIGHT,
      })),
    );
}
