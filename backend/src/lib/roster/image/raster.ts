import sharp from "sharp";
import {
  getFrame,
  getIntersection,
  type Point,
  type PointTransform,
  type Rectangle,
  type Size,
} from "../table/geometry";

/** One byte a pixel, row by row. Pixel (x, y) covers the unit square whose top left is (x, y). */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

/** Red, green and blue bytes first in each pixel. */
export interface ColorImage extends Size {
  pixels: Uint8Array;
  channels: 3 | 4;
}

/** `warpImage` evaluates its transform at this pixel interval and interpolates in between. */
const WARP_BLOCK_SIZE = 16;
const OUTSIDE_LEVEL = 160;

// No image is processed twice, so the cache would only retain memory.
sharp.cache(false);

export function createImage({ width, height }: Size): GrayImage {
  return { width, height, pixels: new Uint8Array(width * height) };
}

export function getLevel({ width, pixels }: GrayImage, { x, y }: Point): number {
  return pixels[Math.floor(y) * width + Math.floor(x)] ?? 0;
}

/** `Math.max` for integers without its branch, which the CPU cannot predict on sensor noise. */
export function getMaxLevel(first: number, second: number): number {
  const difference = first - second;
  return first - (difference & (difference >> 31));
}

/**
 * Luma with a little of the brightest channel, which lightens highlighter and dark colored fills.
 * With more of it, red text would vanish on a gray fill.
 */
export function convertToGray(image: ColorImage): GrayImage {
  const { pixels, channels } = image;
  const gray = createImage(image);
  const output = gray.pixels;
  for (let index = 0, offset = 0; index < output.length; index++, offset += channels) {
    const red = pixels[offset]!;
    const green = pixels[offset + 1]!;
    const blue = pixels[offset + 2]!;
    const brightest = getMaxLevel(getMaxLevel(red, green), blue);
    output[index] = (65 * red + 127 * green + 24 * blue + 40 * brightest) >> 8;
  }
  return gray;
}

export function scaleImage(image: GrayImage, scale: number): Promise<GrayImage> {
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  return resizeImage(image, { width, height });
}

export async function resizeImage(image: GrayImage, { width, height }: Size): Promise<GrayImage> {
  if (width === image.width && height === image.height) return image;
  const buffer = await sharp(image.pixels, {
    raw: { width: image.width, height: image.height, channels: 1 },
  })
    .resize(width, height, { fit: "fill", kernel: "cubic" })
    .toColourspace("b-w")
    .raw()
    .toBuffer();
  return { width, height, pixels: new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length) };
}

function sampleBilinear({ width, height, pixels }: GrayImage, x: number, y: number): number {
  if (!(x >= 0 && y >= 0 && x <= width && y <= height)) return OUTSIDE_LEVEL;
  const sampleX = x < 0.5 ? 0 : x - 0.5;
  const sampleY = y < 0.5 ? 0 : y - 0.5;
  const column = sampleX | 0;
  const row = sampleY | 0;
  const upperIndex = row * width + column;
  const lowerIndex = row + 1 < height ? upperIndex + width : upperIndex;
  const step = column + 1 < width ? 1 : 0;
  const weightX = sampleX - column;
  const upper = pixels[upperIndex]! + (pixels[upperIndex + step]! - pixels[upperIndex]!) * weightX;
  const lower = pixels[lowerIndex]! + (pixels[lowerIndex + step]! - pixels[lowerIndex]!) * weightX;
  return (upper + (lower - upper) * (sampleY - row) + 0.5) | 0;
}

/** Renders an image of `size` whose point p shows `source` at `toSource(p)`. */
export function warpImage(source: GrayImage, size: Size, toSource: PointTransform): GrayImage {
  const output = createImage(size);
  const { width, height, pixels } = output;
  const nodeCount = Math.ceil(width / WARP_BLOCK_SIZE) + 1;
  const mapNodes = (y: number) =>
    Array.from({ length: nodeCount }, (_, index) => toSource({ x: index * WARP_BLOCK_SIZE, y }));
  const nodeXs = new Float64Array(nodeCount);
  const nodeYs = new Float64Array(nodeCount);
  let lowerNodes = mapNodes(0);
  let upperNodes = lowerNodes;
  for (let y = 0; y < height; y++) {
    if (y % WARP_BLOCK_SIZE === 0)
      [upperNodes, lowerNodes] = [lowerNodes, mapNodes(y + WARP_BLOCK_SIZE)];
    const weightY = ((y % WARP_BLOCK_SIZE) + 0.5) / WARP_BLOCK_SIZE;
    for (let node = 0; node < nodeCount; node++) {
      const upper = upperNodes[node]!;
      const lower = lowerNodes[node]!;
      nodeXs[node] = upper.x + (lower.x - upper.x) * weightY;
      nodeYs[node] = upper.y + (lower.y - upper.y) * weightY;
    }
    sampleRow(source, nodeXs, nodeYs, pixels.subarray(y * width, (y + 1) * width));
  }
  return output;
}

function sampleRow(
  source: GrayImage,
  nodeXs: Float64Array,
  nodeYs: Float64Array,
  row: Uint8Array,
): void {
  const { width, height, pixels } = source;
  const isInterior = (node: number) =>
    nodeXs[node]! > 1 &&
    nodeYs[node]! > 1 &&
    nodeXs[node]! < width - 1 &&
    nodeYs[node]! < height - 1;
  for (let node = 0, x = 0; x < row.length; node++) {
    const stepX = (nodeXs[node + 1]! - nodeXs[node]!) / WARP_BLOCK_SIZE;
    const stepY = (nodeYs[node + 1]! - nodeYs[node]!) / WARP_BLOCK_SIZE;
    let sourceX = nodeXs[node]! + stepX / 2;
    let sourceY = nodeYs[node]! + stepY / 2;
    const end = Math.min(row.length, x + WARP_BLOCK_SIZE);
    if (!isInterior(node) || !isInterior(node + 1)) {
      for (; x < end; x++, sourceX += stepX, sourceY += stepY)
        row[x] = sampleBilinear(source, sourceX, sourceY);
    }
    // Away from the border, 16.16 fixed point without bounds checks takes a third less time.
    let fixedX = ((sourceX - 0.5) * 65536) | 0;
    let fixedY = ((sourceY - 0.5) * 65536) | 0;
    const fixedStepX = (stepX * 65536) | 0;
    const fixedStepY = (stepY * 65536) | 0;
    for (; x < end; x++, fixedX += fixedStepX, fixedY += fixedStepY) {
      const index = (fixedY >> 16) * width + (fixedX >> 16);
      const weightX = (fixedX >> 8) & 255;
      const weightY = (fixedY >> 8) & 255;
      const upper = pixels[index]! * (256 - weightX) + pixels[index + 1]! * weightX;
      const lower = pixels[index + width]! * (256 - weightX) + pixels[index + width + 1]! * weightX;
      row[x] = (upper * (256 - weightY) + lower * weightY + 32768) >> 16;
    }
  }
}

/** Rounds `rectangle` to whole pixels inside an image of `size`. */
export function snapToPixels({ left, top, right, bottom }: Rectangle, size: Size): Rectangle {
  return getIntersection(getFrame(size), {
    left: Math.round(left),
    top: Math.round(top),
    right: Math.round(right),
    bottom: Math.round(bottom),
  });
}

export function cropImage(image: GrayImage, rectangle: Rectangle): GrayImage {
  const { left, top, right, bottom } = snapToPixels(rectangle, image);
  const crop = createImage({ width: Math.max(0, right - left), height: Math.max(0, bottom - top) });
  for (let y = 0; y < crop.height; y++) {
    const offset = (top + y) * image.width + left;
    crop.pixels.set(image.pixels.subarray(offset, offset + crop.width), y * crop.width);
  }
  return crop;
}

export function drawImage(
  target: GrayImage,
  { width, height, pixels }: GrayImage,
  origin: Point,
): void {
  for (let y = 0; y < height; y++) {
    target.pixels.set(
      pixels.subarray(y * width, (y + 1) * width),
      (origin.y + y) * target.width + origin.x,
    );
  }
}

/** Places two images of equal height side by side. */
export function joinImages(left: GrayImage, right: GrayImage): GrayImage {
  const joined = createImage({ width: left.width + right.width, height: left.height });
  drawImage(joined, left, { x: 0, y: 0 });
  drawImage(joined, right, { x: left.width, y: 0 });
  return joined;
}

export function fillRectangle(image: GrayImage, rectangle: Rectangle, level: number): void {
  const { left, top, right, bottom } = snapToPixels(rectangle, image);
  const { width, pixels } = image;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) pixels[y * width + x] = level;
  }
}

/** The level below which `fraction` of the pixels lie. Large images are subsampled. */
export function getLevelQuantile({ pixels }: GrayImage, fraction: number): number {
  const stride = pixels.length > 100_000 ? 7 : 1;
  const histogram = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index += stride) histogram[pixels[index]!]!++;
  let remainingCount = (fraction * pixels.length) / stride;
  for (let level = 0; level < 255; level++) {
    remainingCount -= histogram[level]!;
    if (remainingCount <= 0) return level;
  }
  return 255;
}
