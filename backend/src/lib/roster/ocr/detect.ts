import { findComponents, type Component } from "../image/components";
import { createImage, getLevelQuantile, type GrayImage } from "../image/raster";
import { loadModels } from "./models";

/** The detector needs both input dimensions to be multiples of this. */
const INPUT_STRIDE = 32;
/** Larger images are detected in bands, which bounds the memory that inference needs. */
const MAX_BAND_PIXELS = 420_000;
const BAND_OVERLAP = 20;
/** Contrast is stretched, but no further than this range, so that noise does not become text. */
const MIN_LEVEL_RANGE = 80;
const CORE_THRESHOLD = 0.3 * 255;
const MIN_CORE_MEAN = 0.55 * 255;

const alignToStride = (length: number) => Math.ceil(length / INPUT_STRIDE) * INPUT_STRIDE;

function stretchContrast(image: GrayImage): GrayImage {
  const white = Math.max(MIN_LEVEL_RANGE, getLevelQuantile(image, 0.998));
  const black = Math.min(white - MIN_LEVEL_RANGE, getLevelQuantile(image, 0.002));
  const levels = Uint8ClampedArray.from(
    { length: 256 },
    (_, level) => (255 * (level - black)) / (white - black),
  );
  const pixels = image.pixels.slice();
  for (let index = 0; index < pixels.length; index++) pixels[index] = levels[pixels[index]!]!;
  return { ...image, pixels };
}

function writeLevels(
  probabilities: Float32Array,
  rowStride: number,
  { width, pixels }: GrayImage,
  top: number,
  bottom: number,
): void {
  for (let y = top; y < bottom; y++) {
    const offset = (y - top) * rowStride;
    for (let x = 0; x < width; x++) pixels[y * width + x] = probabilities[offset + x]! * 255;
  }
}

/** For each pixel, the probability (0 to 255) that it lies in the core of a text line. */
export async function detectText(image: GrayImage): Promise<GrayImage> {
  const { runDetector } = await loadModels();
  const stretched = stretchContrast(image);
  const width = alignToStride(image.width);
  const bandCount = Math.ceil((width * image.height) / MAX_BAND_PIXELS);
  const bandHeight = Math.ceil(image.height / bandCount);
  const textMap = createImage(image);
  for (let top = 0; top < image.height; top += bandHeight) {
    const bottom = Math.min(image.height, top + bandHeight);
    const inputTop = Math.max(0, top - BAND_OVERLAP);
    const height = alignToStride(Math.min(image.height, bottom + BAND_OVERLAP) - inputTop);
    const band = {
      width: image.width,
      height: image.height - inputTop,
      pixels: stretched.pixels.subarray(inputTop * image.width),
    };
    const values = await runDetector([band], { width, height });
    const probabilities = values.subarray((top - inputTop) * width);
    writeLevels(probabilities, width, textMap, top, bottom);
  }
  return textMap;
}

/** A core is the central band of a text line: shorter and thinner than its ink. */
export function findTextCores(textMap: GrayImage): Component[] {
  return findComponents(textMap, CORE_THRESHOLD).filter(
    (core) => core.meanLevel >= MIN_CORE_MEAN && core.length >= 3,
  );
}
