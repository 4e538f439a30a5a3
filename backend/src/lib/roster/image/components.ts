import type { Interval, Point, Rectangle } from "../table/geometry";
import type { GrayImage } from "./raster";

/** The rectangle that has the same second moments as a set of pixels. */
export interface OrientedBox {
  center: Point;
  /** The direction of the long side, in radians clockwise from the x axis. */
  angle: number;
  length: number;
  thickness: number;
}

export interface Component extends OrientedBox {
  bounds: Rectangle;
  meanLevel: number;
}

/** The pixels from `start` up to `end` in row `y`. */
interface Run extends Interval {
  y: number;
}

/** Clears the component of `pixels` that contains the index `seed`, and returns its runs. */
function removeComponent(
  pixels: Uint8Array,
  width: number,
  seed: number,
  threshold: number,
): Run[] {
  const runs: Run[] = [];
  const stack = [seed];
  const pushRunStarts = (start: number, end: number) => {
    for (let index = start; index < end; index++) {
      if (pixels[index]! > threshold && (index === start || pixels[index - 1]! <= threshold))
        stack.push(index);
    }
  };
  while (stack.length > 0) {
    let start = stack.pop()!;
    if (pixels[start]! <= threshold) continue;
    const y = Math.floor(start / width);
    const rowOffset = y * width;
    while (start > rowOffset && pixels[start - 1]! > threshold) start--;
    let end = start;
    while (end < rowOffset + width && pixels[end]! > threshold) pixels[end++] = 0;
    runs.push({ y, start: start - rowOffset, end: end - rowOffset });
    if (y > 0) pushRunStarts(start - width, end - width);
    if (end + width <= pixels.length) pushRunStarts(start + width, end + width);
  }
  return runs;
}

/** The 4-connected components of the pixels whose level exceeds `threshold`. */
export function findComponents(image: GrayImage, threshold: number): Component[] {
  const maxBackgroundLevel = Math.floor(threshold);
  const unvisited = image.pixels.slice();
  const components: Component[] = [];
  for (let seed = 0; seed < unvisited.length; seed++) {
    if (unvisited[seed]! <= maxBackgroundLevel) continue;
    const runs = removeComponent(unvisited, image.width, seed, maxBackgroundLevel);
    components.push(measureComponent(image, runs));
  }
  return components;
}

function measureComponent({ width, height, pixels }: GrayImage, runs: Run[]): Component {
  const bounds = { left: width, top: height, right: 0, bottom: 0 };
  const sums = { x: 0, y: 0, xx: 0, xy: 0, yy: 0, level: 0 };
  let area = 0;
  for (const { y, start, end } of runs) {
    const count = end - start;
    const x = (start + end - 1) / 2;
    bounds.left = Math.min(bounds.left, start);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, end);
    bounds.bottom = Math.max(bounds.bottom, y + 1);
    area += count;
    sums.x += count * x;
    sums.y += count * y;
    // A run of n pixels has the variance (n² - 1) / 12.
    sums.xx += count * x * x + (count * (count * count - 1)) / 12;
    sums.xy += count * x * y;
    sums.yy += count * y * y;
    for (let column = start; column < end; column++) sums.level += pixels[y * width + column]!;
  }
  const meanX = sums.x / area;
  const meanY = sums.y / area;
  const varianceX = sums.xx / area - meanX * meanX;
  const varianceY = sums.yy / area - meanY * meanY;
  const covariance = sums.xy / area - meanX * meanY;
  const meanVariance = (varianceX + varianceY) / 2;
  const spread = Math.hypot((varianceX - varianceY) / 2, covariance);
  return {
    bounds,
    meanLevel: sums.level / area,
    center: { x: meanX + 0.5, y: meanY + 0.5 },
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    length: Math.sqrt(12 * (meanVariance + spread) + 1),
    thickness: Math.sqrt(12 * Math.max(0, meanVariance - spread) + 1),
  };
}
