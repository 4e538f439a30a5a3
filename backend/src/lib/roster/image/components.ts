import type { Point, Rectangle } from "../table/geometry";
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

/** The 4-connected components of the pixels whose level exceeds `threshold`. */
export function findComponents(image: GrayImage, threshold: number): Component[] {
  const { width } = image;
  const unvisited = image.pixels.slice();
  const queue = new Int32Array(unvisited.length);
  const components: Component[] = [];
  let queueLength = 0;
  const visit = (index: number) => {
    if (unvisited[index]! <= threshold) return;
    unvisited[index] = 0;
    queue[queueLength++] = index;
  };
  for (let seed = 0; seed < unvisited.length; seed++) {
    if (unvisited[seed]! <= threshold) continue;
    queueLength = 0;
    visit(seed);
    for (let head = 0; head < queueLength; head++) {
      const index = queue[head]!;
      const x = index % width;
      if (x > 0) visit(index - 1);
      if (x < width - 1) visit(index + 1);
      if (index >= width) visit(index - width);
      if (index + width < unvisited.length) visit(index + width);
    }
    components.push(measureComponent(image, queue.subarray(0, queueLength)));
  }
  return components;
}

function measureComponent({ width, height, pixels }: GrayImage, indices: Int32Array): Component {
  const bounds = { left: width, top: height, right: 0, bottom: 0 };
  const sums = { x: 0, y: 0, xx: 0, xy: 0, yy: 0, level: 0 };
  for (const index of indices) {
    const x = index % width;
    const y = (index - x) / width;
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x + 1);
    bounds.bottom = Math.max(bounds.bottom, y + 1);
    sums.x += x;
    sums.y += y;
    sums.xx += x * x;
    sums.xy += x * y;
    sums.yy += y * y;
    sums.level += pixels[index]!;
  }
  const area = indices.length;
  const meanX = sums.x / area;
  const meanY = sums.y / area;
  const varianceX = sums.xx / area - meanX * meanX;
  const varianceY = sums.yy / area - meanY * meanY;
  const covariance = sums.xy / area - meanX * meanY;
  const meanVariance = (varianceX + varianceY) / 2;
  const spread = Math.hypot((varianceX - varianceY) / 2, covariance);
  // A run of n pixels has the variance (n² - 1) / 12.
  return {
    bounds,
    meanLevel: sums.level / area,
    center: { x: meanX + 0.5, y: meanY + 0.5 },
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    length: Math.sqrt(12 * (meanVariance + spread) + 1),
    thickness: Math.sqrt(12 * Math.max(0, meanVariance - spread) + 1),
  };
}
